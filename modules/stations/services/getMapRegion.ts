import type { Coordinates, MapRegion } from '@/services/MapComponent';

/** About 330 m from north to south. */
const MIN_SPAN_DEGREES = 0.003;
/** Leaves room for the pins at the edges. */
const MARGIN_FACTOR = 1.5;

function fitAxis(values: number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { centre: (min + max) / 2, span: Math.max((max - min) * MARGIN_FACTOR, MIN_SPAN_DEGREES) };
}

/** The region that shows all of `points`, of which there must be at least one. */
export function getMapRegion(points: readonly Coordinates[]): MapRegion {
  const lat = fitAxis(points.map((point) => point.lat));
  const lon = fitAxis(points.map((point) => point.lon));
  return { lat: lat.centre, lon: lon.centre, latSpan: lat.span, lonSpan: lon.span };
}
