import { Image } from 'expo-image';
import { type RefObject, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CropZoom, type CropZoomRefType } from 'react-native-zoom-toolkit';

import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { ImageSize, Photo } from '@/services/PhotoLibrary';

import { fitSize } from '../services/wallpaperGeometry';

const MAX_ZOOM = 5;
/** The view reaches this far under the header, to fill its round corners. */
const HEADER_OVERLAP = RADIUS.card;
const FRAME_MARGIN = SPACING.lg;

interface CropViewProps {
  photo: Photo;
  cropRef: RefObject<CropZoomRefType | null>;
}

/** The photo pans and zooms behind a fixed frame that has the screen's aspect ratio. */
export function CropView({ photo, cropRef }: CropViewProps) {
  const { board } = useAppTheme();
  const windowSize = useWindowDimensions();
  const [viewSize, setViewSize] = useState<ImageSize | null>(null);
  const frameSize =
    viewSize &&
    fitSize(windowSize, {
      width: viewSize.width - 2 * FRAME_MARGIN,
      height: viewSize.height - 2 * FRAME_MARGIN - HEADER_OVERLAP,
    });

  return (
    <View
      testID="crop-view"
      style={[styles.view, { backgroundColor: board.background }]}
      onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
    >
      {frameSize && (
        <>
          <CropZoom
            ref={cropRef}
            cropSize={frameSize}
            resolution={photo}
            maxScale={MAX_ZOOM}
            panMode="clamp"
          >
            <Image
              source={{ uri: photo.uri }}
              alt="Your photo"
              allowDownscaling={false}
              cachePolicy="none"
              style={styles.fill}
            />
          </CropZoom>
          <CropFrame size={frameSize} />
        </>
      )}
    </View>
  );
}

/** Shades everything outside the frame. */
function CropFrame({ size }: { size: ImageSize }) {
  const { colours } = useAppTheme();
  const shade = [styles.fill, { backgroundColor: colours.scrim }];
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[shade, styles.topShade]} />
      <View style={styles.row}>
        <View style={shade} />
        <View style={[size, styles.frame, { borderColor: colours.paper }]} />
        <View style={shade} />
      </View>
      <View style={shade} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden', marginTop: -HEADER_OVERLAP, paddingTop: HEADER_OVERLAP },
  fill: { flexGrow: 1 },
  overlay: { pointerEvents: 'none' },
  topShade: { flexBasis: HEADER_OVERLAP },
  row: { flexDirection: 'row' },
  frame: { borderWidth: 2 },
});
