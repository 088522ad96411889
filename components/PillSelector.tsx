import { useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SCREEN_PADDING, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { playHaptic } from '@/utils/haptics';

import { AppText } from './AppText';
import type { ChoiceProps } from './Choice';
import { Touchable } from './Touchable';

/** One choice among pills that scroll sideways. It extends over its parent's screen padding. */
export function PillSelector<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
  label,
}: ChoiceProps<Value>) {
  const { colours } = useAppTheme();
  const scrollRef = useRef<ScrollView>(null);
  function revealPill({ nativeEvent }: LayoutChangeEvent): void {
    const x = Math.max(0, nativeEvent.layout.x - 120);
    // The layout event can precede the mounting of the content, when the offset would clamp to 0.
    requestAnimationFrame(() => scrollRef.current?.scrollTo({ x, animated: false }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        const pillColours = isSelected
          ? { backgroundColor: colours.accent, borderColor: colours.accent }
          : { backgroundColor: colours.card, borderColor: colours.border };
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onLayout={isSelected ? revealPill : undefined}
            onPress={() => {
              playHaptic('selection');
              onSelect(option.value);
            }}
          >
            <View style={[styles.pill, pillColours]}>
              <AppText
                variant="label"
                colour={isSelected ? colours.onAccent : colours.text}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  content: { paddingHorizontal: SCREEN_PADDING, gap: SPACING.sm },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { fontSize: 14 },
});
