import type { Trip } from '@ekimae/contract/live';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';
import { useNowMs } from '@/hooks/useNow';
import { useRailway } from '@/modules/network/hooks/useRailway';

import { StopRow } from './StopRow';
import { listTimelineStops } from '../services/stopProgress';
import { getTrackColour } from '../services/trackColour';

interface StopTimelineProps {
  trip: Trip;
  /** The index in `trip.stops` of the first row. */
  firstIndex?: number;
  /** The index in `trip.stops` of the last row, which shows the arrival time. */
  arrivalIndex?: number;
  /** The index in `trip.stops` of the rider's station. */
  highlightedIndex?: number;
  isStale?: boolean;
  renderAccessory?(stopIndex: number): ReactNode;
  onPressStop?(stationId: string): void;
}

/** A train's stops from top to bottom: passed ones muted, the next one accented. */
export function StopTimeline({
  trip,
  firstIndex = 0,
  arrivalIndex = trip.stops.length - 1,
  highlightedIndex,
  isStale = false,
  renderAccessory,
  onPressStop,
}: StopTimelineProps) {
  const theme = useAppTheme();
  const { colours } = theme;
  const lineColour = useRailway().linesById.get(trip.lineId)?.colour ?? colours.accent;
  const stops = listTimelineStops(trip, useNowMs(), arrivalIndex);
  const isGreyed = isStale || trip.state === 'cancelled';
  const colour = isGreyed ? colours.outline : getTrackColour(lineColour, theme);

  /** The colour of the track that leads to the stop at `index`; undefined beyond either end. */
  const getSegmentColour = (index: number) => {
    if (index === 0 || index > arrivalIndex) return undefined;
    return stops[index]?.phase === 'upcoming' ? colour : colours.border;
  };

  return (
    <View>
      {stops.slice(firstIndex, arrivalIndex + 1).map((item) => (
        <StopRow
          key={item.index}
          item={item}
          colour={colour}
          trackAbove={getSegmentColour(item.index)}
          trackBelow={getSegmentColour(item.index + 1)}
          isArrival={item.index === arrivalIndex}
          isHighlighted={item.index === highlightedIndex}
          isGreyed={isGreyed}
          accessory={renderAccessory?.(item.index)}
          onPress={onPressStop && (() => onPressStop(item.stop.stationId))}
        />
      ))}
    </View>
  );
}
