import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { playHaptic } from '@/utils/haptics';

const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));
const MINUTE_OPTIONS = ['00', '15', '30', '45'].map((value) => ({ value, label: `:${value}` }));

interface TimeGridProps {
  /** `HH:mm`. */
  time: string;
  onChange(time: string): void;
  /** Called with the start of each hour. */
  isTimeShaded(time: string): boolean;
}

/** Picks a time of day in quarter hours, and shows a range of hours around it. */
export function TimeGrid({ time, onChange, isTimeShaded }: TimeGridProps) {
  const [selectedHour, selectedMinute] = time.split(':');
  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label="Hour" style={styles.grid}>
        {HOURS.map((hour) => (
          <HourCell
            key={hour}
            hour={hour}
            isSelected={hour === selectedHour}
            isShaded={isTimeShaded(`${hour}:00`)}
            onPress={() => {
              playHaptic('selection');
              onChange(`${hour}:${selectedMinute}`);
            }}
          />
        ))}
      </View>
      <SegmentedControl
        label="Minutes"
        options={MINUTE_OPTIONS}
        selectedValue={selectedMinute}
        onSelect={(minute) => onChange(`${selectedHour}:${minute}`)}
      />
    </Card>
  );
}

interface HourCellProps {
  hour: string;
  isSelected: boolean;
  isShaded: boolean;
  onPress(): void;
}

function HourCell({ hour, isSelected, isShaded, onPress }: HourCellProps) {
  const { colours } = useAppTheme();
  const unselectedColours = isShaded
    ? { background: colours.accentSoft, text: colours.accentText }
    : { background: undefined, text: colours.text };
  const { background, text } = isSelected
    ? { background: colours.accent, text: colours.onAccent }
    : unselectedColours;
  return (
    <Touchable
      role="radio"
      aria-label={`${hour} hours`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.cellFill, { backgroundColor: background }]}>
        <AppText variant="label" colour={text} isTabular isCentred maxFontSizeMultiplier={1.6}>
          {hour}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm, gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Six to a row. An exact sixth can round up and wrap.
  cell: { flexBasis: '16%', flexGrow: 1, padding: 2 },
  cellFill: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.button },
});
