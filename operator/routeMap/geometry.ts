import { type Capsule, getCapsuleDistance, type Point } from '@ekimae/contract/routeMap';

const addPoints = (a: Point, b: Point): Point => ({ x: a.x + b.x, y: a.y + b.y });
export const subtractPoints = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });
export const scalePoint = ({ x, y }: Point, factor: number): Point => ({
  x: x * factor,
  y: y * factor,
});
export const getDistance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** The unit vector from `from` to `to`; rightward where they coincide. */
export function getDirection(from: Point, to: Point): Point {
  const distance = getDistance(from, to);
  return distance === 0 ? { x: 1, y: 0 } : scalePoint(subtractPoints(to, from), 1 / distance);
}

export function movePoint(point: Point, direction: Point, distance: number): Point {
  return addPoints(point, scalePoint(direction, distance));
}

export function getCentroid(points: readonly Point[]): Point {
  return scalePoint(points.reduce(addPoints), 1 / points.length);
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getBounds(capsules: readonly Capsule[]): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { start, end, radius } of capsules) {
    bounds.left = Math.min(bounds.left, start.x - radius, end.x - radius);
    bounds.top = Math.min(bounds.top, start.y - radius, end.y - radius);
    bounds.right = Math.max(bounds.right, start.x + radius, end.x + radius);
    bounds.bottom = Math.max(bounds.bottom, start.y + radius, end.y + radius);
  }
  return bounds;
}

function getSide(point: Point, { start, end }: Capsule): number {
  return Math.sign(
    (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x),
  );
}

/** The distance between the outlines of `a` and `b`. Negative when they overlap. */
export function getClearance(a: Capsule, b: Capsule): number {
  const isCrossing =
    getSide(a.start, b) * getSide(a.end, b) < 0 && getSide(b.start, a) * getSide(b.end, a) < 0;
  if (isCrossing) return -a.radius - b.radius;
  return Math.min(
    getCapsuleDistance(a.start, b) - a.radius,
    getCapsuleDistance(a.end, b) - a.radius,
    getCapsuleDistance(b.start, a) - b.radius,
    getCapsuleDistance(b.end, a) - b.radius,
  );
}
