const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Coordinates {
  lat: number;
  lon: number;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  const getHaversine = (degrees: number) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine =
    getHaversine(to.lat - from.lat) +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      getHaversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(haversine));
}
