import { formatClockTime } from '@ekimae/contract/serviceTime';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTimeSelector } from '@/hooks/useNow';
import { TrainTypeBadge } from '@/modules/network/components/TrainTypeBadge';
import { useRailway } from '@/modules/network/hooks/useRailway';
import { getStationName } from '@/modules/trains/services/describeLocation';
import { getMinutesUntil } from '@/utils/formatTime';

import { DestinationHeading } from './DestinationHeading';
import { StatusStrip, type StatusStripProps } from './StatusStrip';
import { useLockReadiness } from '../hooks/useLockReadiness';
import type { LockReadiness } from '../services/lockReadiness';
import type { AlightAlert, Journey } from '../validation/alertSchema';

const LOCK_ADVICE: Record<LockReadiness, string> = {
  ready: 'You can lock your phone.',
  notificationsOff: 'The screen stays on, because notifications are off.',
  notBoarded: 'The screen stays on until you are on board.',
  notScheduled: 'The screen stays on until your reminder is set.',
  estimateDelivered: 'The screen stays on, because that should be any moment now.',
  exactAlarmUnconfirmed: 'The screen stays on until you allow alarms and reminders.',
};

interface JourneyCardProps {
  alert: AlightAlert;
  journey: Journey;
  isStale: boolean;
}

export function JourneyCard({ alert, journey: { trip, progress }, isStale }: JourneyCardProps) {
  const railway = useRailway();
  const isLargeText = useIsLargeText();
  const lockReadiness = useLockReadiness();
  const previousStationId = trip.stops[progress.previousStopIndex]?.stationId ?? '';

  const status: StatusStripProps =
    alert.state === 'approaching'
      ? {
          tone: 'urgent',
          icon: 'walk',
          text: `${alert.destinationName} is the next stop. Get ready to get off.`,
        }
      : {
          tone: lockReadiness === 'ready' ? 'highlight' : 'neutral',
          icon: 'notifications',
          text: `We'll alert you as the train leaves ${getStationName(railway, previousStationId)}. ${LOCK_ADVICE[lockReadiness]}`,
        };

  return (
    <Card isFlush>
      <View style={[styles.summary, isLargeText && styles.stacked]}>
        <View style={!isLargeText && styles.destination}>
          <DestinationHeading name={alert.destinationName} />
          <View style={styles.train}>
            <TrainTypeBadge trainType={trip.trainType} />
            <AppText variant="caption" isMuted>
              to {trip.destination}
            </AppText>
          </View>
        </View>
        <ArrivalCountdown arrivalAtMs={Date.parse(progress.arrivalAt)} isStale={isStale} />
      </View>
      <StatusStrip {...status} />
    </Card>
  );
}

function ArrivalCountdown({ arrivalAtMs, isStale }: { arrivalAtMs: number; isStale: boolean }) {
  const { utcOffsets } = useRailway();
  const minuteCount = useTimeSelector((nowMs) => getMinutesUntil(arrivalAtMs, nowMs));
  const arrival = `${isStale ? 'about' : 'arrives'} ${formatClockTime(arrivalAtMs, utcOffsets)}`;
  const label = `${minuteCount > 0 ? `${minuteCount} min` : 'Due'}, ${arrival}`;
  return (
    <View accessible aria-label={label} style={styles.countdown}>
      <View style={styles.minutes}>
        <AppText variant={minuteCount > 0 ? 'hero' : 'display'} isMuted={isStale} isTabular>
          {minuteCount > 0 ? minuteCount : 'Due'}
        </AppText>
        {minuteCount > 0 && <AppText isMuted={isStale}>min</AppText>}
      </View>
      <AppText variant="caption" isMuted isTabular>
        {arrival}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md, padding: SPACING.lg },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  destination: { flex: 1 },
  train: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  countdown: { alignItems: 'flex-end' },
  minutes: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
