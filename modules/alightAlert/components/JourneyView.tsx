import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDataAge } from '@/hooks/useDataAge';
import { DataAgeNotice } from '@/modules/network/components/DataAgeNotice';
import { StopTimeline } from '@/modules/trains/components/StopTimeline';
import { useTrip } from '@/modules/trains/hooks/useTrip';

import { ExactAlarmNotice } from './ExactAlarmNotice';
import { JourneyCard } from './JourneyCard';
import { NearestCars } from './NearestCars';
import type { AlightAlert, Journey } from '../validation/alertSchema';

const MAX_PASSED_STOP_COUNT = 2;

export function JourneyView({ alert, journey }: { alert: AlightAlert; journey: Journey }) {
  const { colours } = useAppTheme();
  const { trip, destinationStopIndex, progress } = journey;
  const { data, isError } = useTrip(trip.tripId, trip.serviceDate);
  // After boarding in a tunnel, the only data is the trip that came with the beacon mapping.
  const boardedAtMs = Date.parse(alert.lastBeaconAt ?? alert.startedAt);
  const age = useDataAge({ data: data ?? { value: trip, fetchedAtMs: boardedAtMs }, isError });
  const isStale = age?.freshness === 'stale';
  const reachedStopCount = (trip.position?.fromStopIndex ?? 0) + 1;

  function renderMarker(stopIndex: number) {
    if (stopIndex === destinationStopIndex) return <Icon name="flag" colour={colours.accentText} />;
    if (stopIndex !== progress.previousStopIndex || alert.state !== 'onBoard') return null;
    return <Icon name="notifications" size={18} colour={colours.textMuted} />;
  }

  return (
    <>
      <JourneyCard alert={alert} journey={journey} isStale={isStale} />
      <ExactAlarmNotice />
      {age && <DataAgeNotice age={age} />}
      <Card isFlush style={styles.timeline}>
        <StopTimeline
          // Without a recent position, the timeline follows the expected times.
          trip={isStale ? { ...trip, position: null } : trip}
          firstIndex={Math.max(reachedStopCount - MAX_PASSED_STOP_COUNT, 0)}
          arrivalIndex={destinationStopIndex}
          isStale={isStale}
          renderAccessory={renderMarker}
        />
      </Card>
      <NearestCars journey={journey} />
    </>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg },
});
