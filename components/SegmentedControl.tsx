import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { playHaptic } from '@/utils/haptics';

import { AppText } from './AppText';
import type { ChoiceProps } from './Choice';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;

export function SegmentedControl<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
  label,
}: ChoiceProps<Value>) {
  const { colours } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colours.fill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.segment}
            onPress={() => {
              playHaptic('selection');
              onSelect(option.value);
            }}
          >
            <View
              style={[
                styles.thumb,
                isSelected && { backgroundColor: colours.raised, boxShadow: colours.shadow },
              ]}
            >
              <AppText
                variant="label"
                isMuted={!isSelected}
                isCentred
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.button },
  segment: { flex: 1, padding: THUMB_INSET },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.button - THUMB_INSET,
  },
  label: { fontSize: 14, lineHeight: 18 },
});
