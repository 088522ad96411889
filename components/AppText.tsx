import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  FONT_FAMILIES,
  type FontWeight,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/typography';
import { useAppTheme } from '@/hooks/useAppTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  /** A theme colour. The default is `colours.text`. */
  colour?: string;
  isMuted?: boolean;
  isCentred?: boolean;
  /** Gives digits equal widths, for times and countdowns. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  colour,
  isMuted,
  isCentred,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const { colours } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: colour ?? (isMuted ? colours.textMuted : colours.text) },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentred && styles.centred,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
