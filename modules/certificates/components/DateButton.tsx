import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { formatDate } from '@/utils/formatTime';
import { playHaptic } from '@/utils/haptics';

export interface DateChoiceProps {
  today: string;
  selectedDate: string;
  /** The dates that have a certificate. */
  markedDates: ReadonlySet<string>;
  onSelect(date: string): void;
}

interface DateButtonProps extends DateChoiceProps {
  date: string;
  /** Above the day of the month. */
  caption: string;
  isDisabled?: boolean;
  style: StyleProp<ViewStyle>;
}

const MAX_DATE_FONT_SCALE = 1.3;

export function DateButton({
  date,
  caption,
  selectedDate,
  markedDates,
  onSelect,
  isDisabled,
  style,
}: DateButtonProps) {
  const { colours } = useAppTheme();
  const isSelected = date === selectedDate;
  const isMarked = markedDates.has(date) && !isDisabled;
  const enabledColour = isSelected ? colours.onAccent : colours.text;
  const textProps = {
    colour: isDisabled ? colours.outline : enabledColour,
    maxFontSizeMultiplier: MAX_DATE_FONT_SCALE,
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'EEEE d MMMM')}${isMarked ? ', certificate issued' : ''}`}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onSelect(date);
      }}
      style={[
        styles.button,
        !isDisabled && { backgroundColor: isSelected ? colours.accent : colours.card },
        style,
      ]}
    >
      <AppText variant="micro" {...textProps}>
        {caption}
      </AppText>
      <AppText variant="heading" weight={isDisabled ? 'regular' : 'bold'} {...textProps}>
        {formatDate(date, 'd')}
      </AppText>
      <View
        style={[
          styles.mark,
          isMarked && { backgroundColor: isSelected ? colours.onAccent : colours.danger },
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', paddingVertical: SPACING.xs, borderRadius: RADIUS.tile },
  mark: { width: 6, height: 6, borderRadius: 3 },
});
