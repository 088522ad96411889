import { getCapsuleDistance, type Point, type RouteMapTarget } from '@ekimae/contract/routeMap';

/** Half of the 44-point touch target, on screen. */
const TOUCH_RADIUS = 22;

export interface Size {
  width: number;
  height: number;
}

export type Region = Point & Size;

/** The station whose marker or name is nearest to a touch at `point` of a map shown at `scale`. */
export function findStationIdAt(
  targets: readonly RouteMapTarget[],
  point: Point,
  scale: number,
): string | null {
  let nearest: { stationId: string | null; distance: number } = {
    stationId: null,
    distance: TOUCH_RADIUS / scale,
  };
  for (const { stationId, areas } of targets) {
    const distance = Math.min(...areas.map((area) => getCapsuleDistance(point, area)));
    if (distance < nearest.distance) nearest = { stationId, distance };
  }
  return nearest.stationId;
}

/** The scale at which all of `content` fits `viewport`, without enlarging it. */
export function getFitScale(content: Size, viewport: Size): number {
  return Math.min(1, viewport.width / content.width, viewport.height / content.height);
}

/** `region` widened on each side by `ratio` of its size, and cut to `bounds`. */
export function expandRegion(region: Region, ratio: number, bounds: Size): Region {
  const x = Math.max(0, region.x - region.width * ratio);
  const y = Math.max(0, region.y - region.height * ratio);
  return {
    x,
    y,
    width: Math.min(bounds.width, region.x + region.width * (1 + ratio)) - x,
    height: Math.min(bounds.height, region.y + region.height * (1 + ratio)) - y,
  };
}

interface Zoom {
  containerSize: Size;
  scale: number;
  translateX: number;
  translateY: number;
}

/** The part of `map` in the viewport, when it is centred at `fitScale` and then zoomed. */
export function getVisibleRegion(map: Size, fitScale: number, zoom: Zoom): Region {
  const scale = fitScale * zoom.scale;
  const { width, height } = zoom.containerSize;
  return {
    x: map.width / 2 - (width / 2 + zoom.translateX) / scale,
    y: map.height / 2 - (height / 2 + zoom.translateY) / scale,
    width: width / scale,
    height: height / scale,
  };
}
