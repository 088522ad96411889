import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useNowMs } from '@/hooks/useNow';
import { formatCount } from '@/utils/formatCount';

import { splitDuration } from '../services/eventWording';

export function CouponCountdown({ label, endAt }: { label: string; endAt: string }) {
  const { board } = useAppTheme();
  const { days, hours, minutes, seconds } = splitDuration(Date.parse(endAt) - useNowMs(1000));
  const cellWidth = useIsLargeText() ? '50%' : '25%';
  const cells = { days, hours, min: minutes, sec: seconds };
  const spokenTime = [
    formatCount(days, 'day'),
    formatCount(hours, 'hour'),
    formatCount(minutes, 'minute'),
  ].join(', ');

  return (
    <View
      accessible
      role="timer"
      aria-label={`${label} ${spokenTime}`}
      style={[styles.panel, { backgroundColor: board.fill }]}
    >
      <AppText variant="caption" colour={board.textMuted} isCentred>
        {label}
      </AppText>
      <View style={styles.row}>
        {Object.entries(cells).map(([unit, value]) => (
          <View key={unit} style={[styles.cell, { width: cellWidth }]}>
            <AppText variant="display" colour={board.highlight} isTabular>
              {String(value).padStart(2, '0')}
            </AppText>
            <AppText variant="micro" colour={board.text}>
              {unit}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.md, gap: SPACING.xs, borderRadius: RADIUS.tile },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center' },
});
