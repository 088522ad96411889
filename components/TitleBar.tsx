import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { goBack } from '@/utils/navigation';

import { AppText } from './AppText';
import { HeaderButton } from './IconButton';

/** The header does not scroll, so its text grows less than the content's. */
const MAX_HEADER_FONT_SCALE = 1.3;

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** `HeaderButton`s. */
  actions?: ReactNode;
  /** Null hides the back button. */
  onBack?: (() => void) | null;
}

export function TitleBar({ title, subtitle, actions, onBack = goBack }: TitleBarProps) {
  const { colours } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const textProps = { colour: colours.onHeader, maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE };
  return (
    <View
      style={[styles.header, { backgroundColor: colours.header, paddingTop: top + SPACING.xs }]}
    >
      {onBack && <HeaderButton icon="arrow-back" label="Back" onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.titlesAtEdge]}>
        <AppText variant="title" role="heading" numberOfLines={2} {...textProps}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" numberOfLines={2} {...textProps}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  titles: { flex: 1, minHeight: 44, justifyContent: 'center', paddingLeft: SPACING.xs },
  titlesAtEdge: { paddingLeft: SPACING.md },
});
