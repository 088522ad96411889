import type { RouteMap } from '@ekimae/contract/routeMap';
import { memo } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';

import { FONT_FAMILIES } from '@/constants/typography';
import { useAppTheme } from '@/hooks/useAppTheme';

import type { Region } from '../services/mapGeometry';

const HIGHLIGHT_WIDTH = 8;

interface RouteMapDrawingProps {
  routeMap: RouteMap;
  /** The part of the map to draw. */
  region: Region;
  /** Points of the view per point of the map. */
  scale: number;
  highlightedStationId: string | undefined;
}

export function RouteMapDrawing({
  routeMap,
  region,
  scale,
  highlightedStationId,
}: RouteMapDrawingProps) {
  const { colours } = useAppTheme();
  const highlight = routeMap.targets.find(({ stationId }) => stationId === highlightedStationId);
  const marker = highlight?.areas[0];
  return (
    <Svg
      width={region.width * scale}
      height={region.height * scale}
      viewBox={`${region.x} ${region.y} ${region.width} ${region.height}`}
      preserveAspectRatio="none"
    >
      {marker && (
        <Path
          d={`M${marker.start.x} ${marker.start.y}L${marker.end.x} ${marker.end.y}h0.01`}
          stroke={colours.accent}
          strokeWidth={2 * (marker.radius + HIGHLIGHT_WIDTH)}
          strokeLinecap="round"
          opacity={0.45}
        />
      )}
      <MapElements routeMap={routeMap} textColour={colours.text} />
    </Svg>
  );
}

/** Memoised, so that a change of region does not re-render several hundred elements. */
const MapElements = memo(function MapElements({
  routeMap,
  textColour,
}: {
  routeMap: RouteMap;
  textColour: string;
}) {
  const resolvePaint = (paint: string) => (paint === 'currentColor' ? textColour : paint);
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {routeMap.shapes.map((shape, index) => (
        <Path
          key={index}
          {...shape}
          fill={resolvePaint(shape.fill)}
          stroke={resolvePaint(shape.stroke)}
        />
      ))}
      {routeMap.texts.map(
        ({ text, x, y, fill, fontSize, isBold, anchor, rotationDegrees }, index) => (
          <Text
            key={index}
            transform={`translate(${x} ${y}) rotate(${rotationDegrees})`}
            fill={resolvePaint(fill)}
            fontSize={fontSize}
            fontFamily={isBold ? FONT_FAMILIES.bold : FONT_FAMILIES.medium}
            textAnchor={anchor}
          >
            {text}
          </Text>
        ),
      )}
    </G>
  );
});
