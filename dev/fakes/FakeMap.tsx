import { useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { Coordinates, MapProps, MapRegion } from '@/services/MapComponent';

const LIGHT_COLOURS = { land: '#ECEAE4', road: '#FFFFFF', park: '#CFE6C8', rail: '#A9A9AE' };
const DARK_COLOURS = { land: '#242426', road: '#3E3E42', park: '#22362A', rail: '#636366' };
const PIN_BOX_SIZE = 80;
const STREET_OFFSETS = [-215, -160, -112, -58, 34, 92, 140, 205];

/** Fits `region` into `size` without distortion, as a real map does. */
function projectPoint(point: Coordinates, region: MapRegion, size: LayoutRectangle) {
  const lonScale = Math.cos((region.lat * Math.PI) / 180);
  const pointsPerDegree = Math.min(
    size.height / region.latSpan,
    size.width / (region.lonSpan * lonScale),
  );
  return {
    left: (size.width - PIN_BOX_SIZE) / 2 + (point.lon - region.lon) * lonScale * pointsPerDegree,
    top: (size.height - PIN_BOX_SIZE) / 2 - (point.lat - region.lat) * pointsPerDegree,
  };
}

/** Places the markers to scale on an invented street plan. */
export function FakeMap({ region, markers, isDark }: MapProps) {
  const [size, setSize] = useState<LayoutRectangle>();
  const colours = isDark ? DARK_COLOURS : LIGHT_COLOURS;
  const streets = STREET_OFFSETS.map((offset) => `M${offset} -300V300M-300 ${offset}H300`).join('');
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-180 -100 360 200"
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect x={-300} y={-300} width={600} height={600} fill={colours.land} />
        <G transform="rotate(-12)" fill="none">
          <Rect x={-160} y={34} width={102} height={58} fill={colours.park} />
          <Rect x={92} y={-112} width={48} height={54} fill={colours.park} />
          <Path d={streets} stroke={colours.road} strokeWidth={4} />
          <Path d="M34 -300V300M-300 34H300" stroke={colours.road} strokeWidth={10} />
          <Path d="M-300 0H300" stroke={colours.rail} strokeWidth={5} />
          <Path d="M-300 0H300" stroke={colours.land} strokeWidth={2.5} strokeDasharray="9 9" />
        </G>
      </Svg>
      {size &&
        markers.map((marker) => (
          <View key={marker.id} style={[styles.pinBox, projectPoint(marker, region, size)]}>
            {marker.pin}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pinBox: {
    position: 'absolute',
    width: PIN_BOX_SIZE,
    height: PIN_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
