import type { Point, RouteMap } from '@ekimae/contract/routeMap';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { ZoomButtons } from '@/components/ZoomButtons';
import { SCREEN_PADDING } from '@/constants/layout';
import { useFontScale } from '@/hooks/useFontScale';

import { RouteMapDrawing } from './RouteMapDrawing';
import { SharpOverlay } from './SharpOverlay';
import { useSettledZoom } from '../hooks/useSettledZoom';
import { findStationIdAt, getFitScale, type Size } from '../services/mapGeometry';

/** Relative to the size at which the map was drawn, and multiplied by the rider's text size. */
const OPENING_SCALE = 0.85;
const MAX_SCALE = 1.5;

interface ZoomableMapProps {
  routeMap: RouteMap;
  viewport: Size;
  /** The map opens zoomed in on this station; without one, it opens whole. */
  riderStationId: string | undefined;
  onPressStation(stationId: string): void;
}

export function ZoomableMap({
  routeMap,
  viewport,
  riderStationId,
  onPressStation,
}: ZoomableMapProps) {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const { settledState, handleUpdate } = useSettledZoom();
  const fontScale = useFontScale();
  const fitScale = getFitScale(routeMap, viewport);
  const size = { width: routeMap.width * fitScale, height: routeMap.height * fitScale };
  const riderPoint = routeMap.targets.find(({ stationId }) => stationId === riderStationId)?.centre;
  const isMeasured = (settledState?.childSize.width ?? 0) > 1;

  useEffect(() => {
    if (!isMeasured || !riderPoint) return;
    const position = { x: riderPoint.x * fitScale, y: riderPoint.y * fitScale };
    zoomRef.current?.zoom((OPENING_SCALE * fontScale) / fitScale, position);
  }, [isMeasured, riderPoint, fitScale, fontScale]);

  /** `touch` is in the unzoomed viewport, in which the map is centred. */
  function handleTap(touch: Point): void {
    const point = {
      x: (touch.x - (viewport.width - size.width) / 2) / fitScale,
      y: (touch.y - (viewport.height - size.height) / 2) / fitScale,
    };
    const scale = fitScale * (zoomRef.current?.getState().scale ?? 1);
    const stationId = findStationIdAt(routeMap.targets, point, scale);
    if (stationId !== null) onPressStation(stationId);
  }

  const drawingProps = { routeMap, highlightedStationId: riderStationId };
  return (
    <>
      <ResumableZoom
        ref={zoomRef}
        extendGestures
        maxScale={(MAX_SCALE * fontScale) / fitScale}
        onUpdate={handleUpdate}
        onTap={handleTap}
      >
        <View
          accessible
          role="img"
          aria-label="Route map. To choose a station, use Stations by line."
          style={size}
        >
          <RouteMapDrawing
            {...drawingProps}
            region={{ x: 0, y: 0, width: routeMap.width, height: routeMap.height }}
            scale={fitScale}
          />
          {settledState && settledState.scale > 1 && (
            <SharpOverlay {...drawingProps} fitScale={fitScale} zoom={settledState} />
          )}
        </View>
      </ResumableZoom>
      <ZoomButtons zoomRef={zoomRef} style={styles.buttons} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', right: SCREEN_PADDING, bottom: SCREEN_PADDING },
});
