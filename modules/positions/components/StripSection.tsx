import type { Line } from '@ekimae/contract/network';
import { directionSchema } from '@ekimae/contract/primitives';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, SCREEN_PADDING, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFontScale } from '@/hooks/useFontScale';
import { useRailway } from '@/modules/network/hooks/useRailway';
import { getTrackColour } from '@/modules/trains/services/trackColour';

import { StripStation } from './StripStation';
import { GapTracks, getTracksWidth, StationTracks } from './StripTracks';
import { TrainMarkerCard } from './TrainMarkerCard';
import type { RowMarkers, TrainMarker } from '../services/markerPlacement';
import type { StripRow } from '../services/stripLayout';

/** At the default text size, the width that the name and both directions need side by side. */
const MIN_THREE_COLUMN_WIDTH = 255;
const MIN_TWO_COLUMN_WIDTH = 160;
const MIN_REGULAR_MARKER_WIDTH = 300;

interface StripSectionProps {
  line: Line;
  row: StripRow;
  laneCount: number;
  markers: RowMarkers | undefined;
  riderStationId: string | undefined;
  isStale: boolean;
  onLayout?(event: LayoutChangeEvent): void;
}

/** A station and the gap below it. Trains stack in a column per direction, so none hides another. */
export function StripSection({
  line,
  row,
  laneCount,
  markers,
  riderStationId,
  isStale,
  onLayout,
}: StripSectionProps) {
  const theme = useAppTheme();
  const { colours } = theme;
  const station = useRailway().stationsById.get(row.stationId);
  const paddingLeft = getTracksWidth(laneCount) + SPACING.sm;
  const unscaledWidth =
    (useWindowDimensions().width - 2 * SCREEN_PADDING - paddingLeft) / useFontScale();
  const hasNameColumn = unscaledWidth >= MIN_THREE_COLUMN_WIDTH;
  const hasDirectionColumns = unscaledWidth >= MIN_TWO_COLUMN_WIDTH;
  const colour = isStale ? colours.outline : getTrackColour(line.colour, theme);
  const hasGap = row.outgoingLanes.length + row.passingLanes.length > 0;

  const renderMarker = (marker: TrainMarker) => (
    <TrainMarkerCard
      key={`${marker.position.serviceDate} ${marker.position.trainId}`}
      marker={marker}
      riderStationId={riderStationId}
      lineColour={line.colour}
      isCompact={unscaledWidth < MIN_REGULAR_MARKER_WIDTH}
      isStale={isStale}
    />
  );
  const renderMarkers = (rowMarkers: TrainMarker[] = [], hasRule = false) => (
    <View style={[styles.markers, hasNameColumn && styles.markersBesideName]}>
      {hasRule && <View style={[styles.rule, { backgroundColor: colours.border }]} />}
      {hasDirectionColumns ? (
        directionSchema.options.map((direction) => (
          <View key={direction} style={styles.column}>
            {rowMarkers
              .filter(({ position }) => position.direction === direction)
              .map(renderMarker)}
          </View>
        ))
      ) : (
        <View style={styles.column}>{rowMarkers.map(renderMarker)}</View>
      )}
    </View>
  );

  return (
    <View onLayout={onLayout}>
      <View style={[hasNameColumn && styles.row, { paddingLeft }]}>
        <StationTracks row={row} colour={colour} isHighlighted={row.stationId === riderStationId} />

        <View style={hasNameColumn && styles.name}>
          {station && <StripStation station={station} line={line} />}
        </View>
        {renderMarkers(markers?.atStation, hasNameColumn)}
      </View>
      <View style={[hasNameColumn && styles.row, hasGap && styles.gap, { paddingLeft }]}>
        <GapTracks row={row} colour={colour} />
        {hasNameColumn && <View style={styles.name} />}
        {renderMarkers(markers?.belowStation)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  gap: { minHeight: MIN_TOUCH_SIZE + SPACING.xs, justifyContent: 'center' },
  name: { flex: 1.1 },
  rule: { position: 'absolute', top: '50%', left: 0, right: 0, height: 1 },
  markers: { flexDirection: 'row', gap: 6, paddingVertical: 2 },
  markersBesideName: { flex: 2 },
  column: { flex: 1, justifyContent: 'center', gap: SPACING.xs },
});
