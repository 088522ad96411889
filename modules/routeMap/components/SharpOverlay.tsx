import type { RouteMap } from '@ekimae/contract/routeMap';
import { StyleSheet, View } from 'react-native';
import type { CommonZoomState } from 'react-native-zoom-toolkit';

import { useAppTheme } from '@/hooks/useAppTheme';

import { RouteMapDrawing } from './RouteMapDrawing';
import { expandRegion, getVisibleRegion } from '../services/mapGeometry';

/** The share of the viewport drawn beyond each edge, so that a short pan stays sharp. */
const OVERSCAN_RATIO = 0.3;

interface SharpOverlayProps {
  routeMap: RouteMap;
  fitScale: number;
  zoom: CommonZoomState<number>;
  highlightedStationId: string | undefined;
}

/**
 * A phone rasterises an SVG at its layout size, so zooming blurs it, and the whole map at full size
 * would not fit in memory. This draws only the visible region, at its size on screen, and undoes the
 * zoom on it.
 */
export function SharpOverlay({
  routeMap,
  fitScale,
  zoom,
  highlightedStationId,
}: SharpOverlayProps) {
  const { colours } = useAppTheme();
  const scale = fitScale * zoom.scale;
  const region = expandRegion(getVisibleRegion(routeMap, fitScale, zoom), OVERSCAN_RATIO, routeMap);
  const placement = {
    width: region.width * scale,
    height: region.height * scale,
    transform: [
      { translateX: region.x * fitScale },
      { translateY: region.y * fitScale },
      { scale: 1 / zoom.scale },
    ],
  };
  return (
    <View
      testID="route-map-overlay"
      style={[styles.overlay, placement, { backgroundColor: colours.background }]}
    >
      <RouteMapDrawing
        routeMap={routeMap}
        region={region}
        scale={scale}
        highlightedStationId={highlightedStationId}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});
