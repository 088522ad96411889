import type { Trip } from '@ekimae/contract/live';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useNowMs } from '@/hooks/useNow';
import { TrainTypeBadge } from '@/modules/network/components/TrainTypeBadge';
import { useRailway } from '@/modules/network/hooks/useRailway';
import { formatCount } from '@/utils/formatCount';

import { findRiderStop, listTimelineStops } from '../services/stopProgress';
import { describeProgress, describeRiderStop, getCountdownMin } from '../services/trainSummary';

interface TrainSummaryCardProps {
  trip: Trip;
  stationId?: string;
  isStale: boolean;
  isSuspended: boolean;
}

export function TrainSummaryCard({ trip, stationId, isStale, isSuspended }: TrainSummaryCardProps) {
  const theme = useAppTheme();
  const railway = useRailway();
  const isLargeText = useIsLargeText();
  const nowMs = useNowMs();
  const board = isStale ? theme.staleBoard : theme.board;
  const stops = listTimelineStops(trip, nowMs);
  const isCancelled = trip.state === 'cancelled';
  const riderStop = isCancelled ? undefined : findRiderStop(stops, stationId);
  const countdownMin =
    riderStop && !isStale && !isSuspended ? getCountdownMin(riderStop, nowMs) : null;
  const upcomingStops = stops.filter((stop) => stop.phase !== 'passed' && !stop.isCancelled);
  const delayMin =
    (riderStop && upcomingStops.includes(riderStop) ? riderStop : upcomingStops[0])?.delayMin ?? 0;
  const details = [
    railway.linesById.get(trip.lineId)?.name,
    trip.cars !== null && formatCount(trip.cars, 'car'),
  ];
  const skippedStation =
    riderStop || isCancelled ? undefined : railway.stationsById.get(stationId ?? '');
  const progressColour = isCancelled ? board.danger : board.text;

  return (
    <Card accessible isFlush style={{ backgroundColor: board.background }}>
      <View style={styles.main}>
        <View style={styles.details}>
          <TrainTypeBadge trainType={trip.trainType} isGreyed={isStale || isCancelled} />
          <AppText variant="caption" colour={board.textMuted} style={styles.shrinkable}>
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <View style={!isLargeText && styles.row}>
          <AppText
            variant="display"
            colour={board.text}
            style={[!isLargeText && styles.flexible, isCancelled && styles.struck]}
          >
            {trip.destination}
          </AppText>
          {countdownMin !== null && (
            <AppText
              variant={countdownMin === 0 ? 'display' : 'hero'}
              colour={board.highlight}
              isTabular
            >
              {countdownMin === 0 ? 'Now' : countdownMin}
              {countdownMin > 0 && <AppText colour={board.highlight}> min</AppText>}
            </AppText>
          )}
        </View>
        {skippedStation && (
          <AppText colour={board.textMuted}>{`Doesn't stop at ${skippedStation.name}`}</AppText>
        )}
        {riderStop && (
          <AppText colour={riderStop.isCancelled ? board.danger : board.textMuted}>
            {describeRiderStop(railway, riderStop, riderStop === stops.at(-1))}
          </AppText>
        )}
      </View>
      <View style={[styles.progress, styles.row, { backgroundColor: board.fill }]}>
        <Icon name={isCancelled ? 'close-circle' : 'train'} colour={progressColour} />
        <View style={styles.flexible}>
          <AppText variant="label" colour={progressColour}>
            {describeProgress(railway, trip, stops)}
          </AppText>
          {delayMin > 0 && (
            <AppText variant="caption" weight="semibold" colour={board.danger}>
              {delayMin} min late
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  main: { padding: SPACING.lg, gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  flexible: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  struck: { textDecorationLine: 'line-through' },
  progress: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
