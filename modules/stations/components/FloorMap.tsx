import type { LayoutImage } from '@ekimae/contract/stationDetail';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
  type Size,
} from 'react-native-zoom-toolkit';

import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { ZoomButtons } from '@/components/ZoomButtons';
import { RADIUS, SCREEN_PADDING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';

import { createFloorMapQuery } from '../services/floorMapQuery';
import { formatLevel } from '../services/formatLevel';

const MAX_SCALE = 4;

interface FloorMapProps {
  image: LayoutImage;
  /** Fills a screen that does not scroll, and has zoom buttons. */
  isFullScreen?: boolean;
}

/** Within a scrolling screen, a map is at most square and never a thin strip. */
function getInlineAspectRatio({ width, height }: LayoutImage): number {
  return Math.min(Math.max(width / height, 1), 1.5);
}

/** A floor map with pinch, double tap and pan. */
export function FloorMap({ image, isFullScreen = false }: FloorMapProps) {
  const { colours } = useAppTheme();
  const query = useScreenQuery(createFloorMapQuery(useServices(), image));
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [frame, setFrame] = useState<Size<number>>({ width: 1, height: 1 });
  const [isZoomed, setIsZoomed] = useState(false);

  if (!query.data) {
    const skeleton = (
      <Skeleton>
        <SkeletonBlock height={260} radius={0} />
      </Skeleton>
    );
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <View
      style={[
        styles.frame,
        isFullScreen ? styles.fullScreen : { aspectRatio: getInlineAspectRatio(image) },
        { backgroundColor: colours.paper },
      ]}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <ResumableZoom
        ref={zoomRef}
        maxScale={MAX_SCALE}
        extendGestures
        // In a scrolling screen, a drag on a map that is not zoomed scrolls the screen.
        panEnabled={isFullScreen || isZoomed}
        onGestureEnd={() => setIsZoomed((zoomRef.current?.getState().scale ?? 1) > 1)}
      >
        <Image
          source={{ uri: query.data }}
          accessible
          accessibilityLabel={`Map of ${formatLevel(image)}`}
          // Downscaling to the view's size would blur the zoomed map.
          allowDownscaling={false}
          style={fitContainer(image.width / image.height, frame)}
        />
      </ResumableZoom>
      {isFullScreen && <ZoomButtons zoomRef={zoomRef} style={styles.zoomButtons} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  // The map reaches under the header's round corners.
  fullScreen: { flex: 1, marginTop: -RADIUS.card },
  zoomButtons: { position: 'absolute', right: SCREEN_PADDING, bottom: SCREEN_PADDING },
});
