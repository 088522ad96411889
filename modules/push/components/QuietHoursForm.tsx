import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ScrollContent } from '@/components/ScrollContent';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { TimeGrid } from './TimeGrid';
import { DEFAULT_QUIET_HOURS, isInQuietHours, type QuietHours } from '../services/quietHours';

const BOUNDS = [
  { field: 'start', label: 'From' },
  { field: 'end', label: 'Until' },
] as const;

interface QuietHoursFormProps {
  savedQuietHours: QuietHours | null;
  onSubmit(quietHours: QuietHours | null): void;
}

export function QuietHoursForm({ savedQuietHours, onSubmit }: QuietHoursFormProps) {
  const { colours } = useAppTheme();
  const [draft, setDraft] = useState(savedQuietHours ?? DEFAULT_QUIET_HOURS);
  const [activeField, setActiveField] = useState<keyof QuietHours>('start');
  const isEmptyRange = draft.start === draft.end;

  return (
    <ScrollContent>
      <AppText variant="caption" isMuted>
        Silences disruption alerts, by your phone’s clock. Alighting alerts still sound.
      </AppText>
      <View role="tablist" style={styles.row}>
        {BOUNDS.map(({ field, label }) => (
          <BoundTab
            key={field}
            label={label}
            time={draft[field]}
            isSelected={field === activeField}
            onPress={() => setActiveField(field)}
          />
        ))}
      </View>
      <TimeGrid
        time={draft[activeField]}
        onChange={(time) => setDraft({ ...draft, [activeField]: time })}
        isTimeShaded={(time) => isInQuietHours(draft, time)}
      />
      {isEmptyRange && (
        <AppText role="alert" colour={colours.danger}>
          Choose two different times.
        </AppText>
      )}
      <View style={styles.row}>
        {savedQuietHours && (
          <ActionButton
            label="Turn off"
            variant="outline"
            onPress={() => onSubmit(null)}
            style={styles.button}
          />
        )}
        <ActionButton
          label={savedQuietHours ? 'Save' : 'Turn on'}
          isDisabled={isEmptyRange}
          onPress={() => onSubmit(draft)}
          style={styles.button}
        />
      </View>
    </ScrollContent>
  );
}

interface BoundTabProps {
  label: string;
  time: string;
  isSelected: boolean;
  onPress(): void;
}

function BoundTab({ label, time, isSelected, onPress }: BoundTabProps) {
  const { colours } = useAppTheme();
  return (
    <Touchable
      role="tab"
      aria-label={`${label} ${time}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tab,
        {
          backgroundColor: colours.card,
          borderColor: isSelected ? colours.accent : colours.border,
        },
      ]}
    >
      <AppText variant="caption" isMuted isCentred>
        {label}
      </AppText>
      <AppText
        variant="display"
        isTabular
        isCentred
        maxFontSizeMultiplier={1.4}
        colour={isSelected ? colours.accentText : undefined}
      >
        {time}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  tab: { flex: 1, padding: SPACING.sm, borderWidth: 2, borderRadius: RADIUS.tile },
  button: { flex: 1 },
});
