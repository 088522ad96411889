import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import type { AlightAlert } from '../validation/alertSchema';

const STEPS = [
  { state: 'waiting', label: 'Waiting' },
  { state: 'onBoard', label: 'On board' },
  { state: 'approaching', label: 'Approaching', minWidth: 86 },
  { state: 'done', label: 'Done' },
];

export function AlertSteps({ state }: Pick<AlightAlert, 'state'>) {
  const { colours } = useAppTheme();
  const isLargeText = useIsLargeText();
  const currentIndex = STEPS.findIndex((step) => step.state === state);
  const summary = `Step ${currentIndex + 1} of ${STEPS.length}: ${STEPS[currentIndex]?.label}`;
  return (
    <View accessible role="status" aria-label={summary} aria-live="polite" style={styles.steps}>
      <View style={styles.row}>
        {STEPS.map(({ label, minWidth }, index) => {
          const isCurrent = index === currentIndex;
          const backgroundColor = index <= currentIndex ? colours.accent : colours.border;
          return (
            <View key={label} style={[styles.step, { minWidth }]}>
              <View style={[styles.bar, { backgroundColor }]} />
              {!isLargeText && (
                <AppText
                  variant="caption"
                  weight={isCurrent ? 'bold' : 'medium'}
                  isMuted={!isCurrent}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {label}
                </AppText>
              )}
            </View>
          );
        })}
      </View>
      {isLargeText && <AppText variant="label">{summary}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.xs },
  step: { flex: 1, gap: SPACING.xs },
  bar: { height: 5, borderRadius: 3 },
});
