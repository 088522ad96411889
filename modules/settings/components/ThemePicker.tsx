import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/layout';
import { THEME_PRESETS } from '@/constants/themes';
import { useAppTheme } from '@/hooks/useAppTheme';
import { selectTheme, useAppearanceStore } from '@/store/useAppearanceStore';
import { playHaptic } from '@/utils/haptics';

const SWATCH_SIZE = 50;
/** The narrowest screen, at the default text size, on which six names fit side by side. */
const MIN_SINGLE_ROW_WIDTH = 360;

export function ThemePicker() {
  const selectedThemeId = useAppearanceStore((state) => state.themeId);
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= MIN_SINGLE_ROW_WIDTH ? 6 : 3;
  return (
    <View role="radiogroup" aria-label="Colour theme" style={styles.grid}>
      {THEME_PRESETS.map(({ name, swatch }, themeId) => {
        const isSelected = themeId === selectedThemeId;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            style={[styles.option, { flexBasis: `${Math.floor(100 / columnCount)}%` }]}
            onPress={() => {
              playHaptic('selection');
              selectTheme(themeId);
            }}
          >
            <Swatch halves={swatch} isSelected={isSelected} />
            <AppText
              variant="micro"
              weight={isSelected ? 'bold' : 'medium'}
              maxFontSizeMultiplier={1.7}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

function Swatch({ halves, isSelected }: { halves: [string, string]; isSelected: boolean }) {
  const { colours } = useAppTheme();
  return (
    <Svg width={SWATCH_SIZE} height={SWATCH_SIZE} viewBox="-25 -25 50 50">
      {/* The outline separates a dark half from a dark card. */}
      <Circle r={21} fill={colours.border} />
      <Circle r={20} fill={halves[0]} />
      <Path d="M14.14 -14.14 A20 20 0 0 1 -14.14 14.14 Z" fill={halves[1]} />
      {isSelected && <Circle r={23.5} fill="none" stroke={colours.text} strokeWidth={2} />}
    </Svg>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    marginHorizontal: -SPACING.sm,
  },
  option: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs },
});
