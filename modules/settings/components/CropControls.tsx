import type { RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CropZoomRefType } from 'react-native-zoom-toolkit';

import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';

const PAN_STEP = 40;
const ZOOM_STEP = 1.25;

interface CropAdjustment {
  icon: IconName;
  label: string;
  zoomFactor?: number;
  offsetX?: number;
  offsetY?: number;
}

const ADJUSTMENTS: CropAdjustment[] = [
  { icon: 'remove-circle-outline', label: 'Zoom out', zoomFactor: 1 / ZOOM_STEP },
  { icon: 'arrow-back', label: 'Move photo left', offsetX: -PAN_STEP },
  { icon: 'arrow-up', label: 'Move photo up', offsetY: -PAN_STEP },
  { icon: 'arrow-down', label: 'Move photo down', offsetY: PAN_STEP },
  { icon: 'arrow-forward', label: 'Move photo right', offsetX: PAN_STEP },
  { icon: 'add-circle-outline', label: 'Zoom in', zoomFactor: ZOOM_STEP },
];

/** The accessible alternative to dragging and pinching. */
export function CropControls({ cropRef }: { cropRef: RefObject<CropZoomRefType | null> }) {
  function applyAdjustment({ zoomFactor = 1, offsetX = 0, offsetY = 0 }: CropAdjustment): void {
    const state = cropRef.current?.getState();
    if (!state) return;
    cropRef.current?.setTransformState({
      ...state,
      scale: state.scale * zoomFactor,
      translateX: state.translateX * zoomFactor + offsetX,
      translateY: state.translateY * zoomFactor + offsetY,
    });
  }

  return (
    <View style={styles.row}>
      {ADJUSTMENTS.map((adjustment) => (
        <IconButton
          key={adjustment.label}
          icon={adjustment.icon}
          label={adjustment.label}
          onPress={() => applyAdjustment(adjustment)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
