import type { RefObject } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { RADIUS } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Divider } from './Divider';
import { IconButton } from './IconButton';

const ZOOM_STEP_FACTOR = 1.6;

interface ZoomButtonsProps {
  zoomRef: RefObject<ResumableZoomRefType | null>;
  style?: StyleProp<ViewStyle>;
}

/** The alternative to pinching. */
export function ZoomButtons({ zoomRef, style }: ZoomButtonsProps) {
  const { colours } = useAppTheme();
  const zoomBy = (factor: number) =>
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  return (
    <View
      style={[styles.buttons, { backgroundColor: colours.card, boxShadow: colours.shadow }, style]}
    >
      <IconButton icon="add" label="Zoom in" onPress={() => zoomBy(ZOOM_STEP_FACTOR)} />
      <Divider />
      <IconButton icon="remove" label="Zoom out" onPress={() => zoomBy(1 / ZOOM_STEP_FACTOR)} />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { borderRadius: RADIUS.button } });
