import { Image } from 'expo-image';
import { type RefObject, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CropZoom, type CropZoomRefType } from 'react-native-zoom-toolkit';

import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { ImageSize, Photo } from '@/services/PhotoLibrary';

import { fitSize } from '../services/wallpaperGeometry';

const MAX_ZOOM = 5;
const FRAME_MARGIN = RADIUS.card + SPACING.md;

interface CropViewProps {
  photo: Photo;
  cropRef: RefObject<CropZoomRefType | null>;
}

/** The photo pans and zooms behind a fixed frame that has the screen's aspect ratio. */
export function CropView({ photo, cropRef }: CropViewProps) {
  const { board } = useAppTheme();
  const window = useWindowDimensions();
  const [viewSize, setViewSize] = useState<ImageSize | null>(null);
  const frameSize =
    viewSize &&
    fitSize(window, {
      width: viewSize.width - 2 * FRAME_MARGIN,
      height: viewSize.height - 2 * FRAME_MARGIN,
    });

  return (
    <View
      testID="crop-view"
      style={[styles.view, { backgroundColor: board.background }]}
      // The frame keeps its first size: a resize would move the photo from where the rider put it.
      onLayout={({ nativeEvent }) => setViewSize(viewSize ?? nativeEvent.layout)}
    >
      {frameSize && (
        <CropZoom
          ref={cropRef}
          cropSize={frameSize}
          resolution={photo}
          maxScale={MAX_ZOOM}
          panMode="clamp"
          OverlayComponent={() => <CropFrame size={frameSize} shadeWidth={window.height} />}
        >
          <Image
            source={{ uri: photo.uri }}
            alt="Your photo"
            allowDownscaling={false}
            cachePolicy="none"
            style={styles.photo}
          />
        </CropZoom>
      )}
    </View>
  );
}

/** A wide translucent border shades everything outside the frame. */
function CropFrame({ size, shadeWidth }: { size: ImageSize; shadeWidth: number }) {
  const { colours } = useAppTheme();
  return (
    <View style={{ borderWidth: shadeWidth, borderColor: colours.scrim }}>
      <View style={[size, styles.frame, { borderColor: colours.paper }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1 },
  frame: { borderWidth: 2 },
});
