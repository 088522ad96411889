import type { Trip } from '@ekimae/contract/live';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/hooks/useServices';
import { formatCount } from '@/utils/formatCount';

import { StopTimeline } from './StopTimeline';
import { openStation } from '../services/openStation';
import { findRiderStop, getFirstRelevantIndex, listTimelineStops } from '../services/stopProgress';

interface TrainStopsCardProps {
  trip: Trip;
  stationId?: string;
  isStale: boolean;
}

export function TrainStopsCard({ trip, stationId, isStale }: TrainStopsCardProps) {
  const { clock } = useServices();
  const stops = listTimelineStops(trip, clock.getNowMs());
  const riderStop = findRiderStop(stops, stationId);
  const relevantIndex = getFirstRelevantIndex(stops, riderStop);
  // Rows that are shown stay, so that the list does not move under the rider as the train advances.
  const [maxFirstIndex, setMaxFirstIndex] = useState(relevantIndex);
  const firstIndex = Math.min(maxFirstIndex, relevantIndex);

  return (
    <Card style={styles.card}>
      {firstIndex > 0 && (
        <ActionButton
          variant="text"
          icon="chevron-up"
          label={`Show ${formatCount(firstIndex, 'earlier stop')}`}
          onPress={() => setMaxFirstIndex(0)}
        />
      )}
      <StopTimeline
        trip={trip}
        firstIndex={firstIndex}
        highlightedIndex={riderStop?.index}
        isStale={isStale}
        onPressStop={openStation}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: SPACING.sm } });
