import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

const THICKNESS = 1.5;

/** A ticket's tear line. It is drawn, because iOS cannot dash a single border. */
export function Perforation({ colour, isVertical }: { colour: string; isVertical?: boolean }) {
  const line = isVertical
    ? { x1: '50%', y1: 0, x2: '50%', y2: '100%' }
    : { x1: 0, y1: '50%', x2: '100%', y2: '50%' };
  return (
    <View aria-hidden style={isVertical ? styles.vertical : styles.horizontal}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line {...line} stroke={colour} strokeWidth={THICKNESS} strokeDasharray="5 4" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  vertical: { width: THICKNESS },
  horizontal: { height: THICKNESS },
});
