import type { TrainPosition } from '@ekimae/contract/live';
import type { Line } from '@ekimae/contract/network';
import { useMemo, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '@/components/ScrollContent';
import { SCREEN_PADDING, SPACING } from '@/constants/layout';
import { AlertEntry } from '@/modules/alightAlert/components/AlertEntry';

import { StripSection } from './StripSection';
import { placeMarkers } from '../services/markerPlacement';
import { createStrip } from '../services/strip';
import { layOutStrip } from '../services/stripLayout';

/** The share of the window above the rider's station, where trains approach from that side. */
const OPENING_POSITION = 0.3;

interface LineStripProps {
  line: Line;
  positions: readonly TrainPosition[];
  riderStationId: string | undefined;
  isStale: boolean;
  onRefresh(): Promise<unknown>;
}

export function LineStrip({ line, positions, riderStationId, isStale, onRefresh }: LineStripProps) {
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const hasOpenedRef = useRef(false);
  const strip = useMemo(() => createStrip(line), [line]);
  const { rows, laneCount } = useMemo(() => layOutStrip(strip), [strip]);
  const markerRows = useMemo(
    () => placeMarkers(strip, line.segments, positions),
    [strip, line, positions],
  );
  const riderRow = rows.findIndex((row) => row.stationId === riderStationId);

  function scrollToRiderStation({ nativeEvent }: LayoutChangeEvent): void {
    if (hasOpenedRef.current) return;
    hasOpenedRef.current = true;
    const y = Math.max(0, nativeEvent.layout.y - height * OPENING_POSITION);
    // The layout event can precede the mounting of the content, when the offset would clamp to 0.
    requestAnimationFrame(() => scrollRef.current?.scrollTo({ y, animated: false }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.xl }]}
    >
      {rows.map((row, index) => (
        <StripSection
          key={index}
          line={line}
          row={row}
          laneCount={laneCount}
          markers={markerRows[index]}
          riderStationId={riderStationId}
          isStale={isStale}
          onLayout={index === riderRow ? scrollToRiderStation : undefined}
        />
      ))}
      <View style={styles.alertEntry}>
        <AlertEntry lineIds={[line.id]} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.xs },
  alertEntry: { marginTop: SPACING.xl },
});
