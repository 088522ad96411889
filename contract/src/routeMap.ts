import { z } from 'zod';

import type { Network } from './network';
import { colourSchema } from './primitives';

export const ROUTE_MAP_VERSION = 1;

/** `currentColor` is the text colour of the rider's theme, so one drawing serves light and dark. */
const paintSchema = z.union([colourSchema, z.enum(['currentColor', 'none'])]);

const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

/** The attributes of an SVG `path` with round caps and joins. */
const shapeSchema = z.object({
  d: z.string(),
  fill: paintSchema,
  stroke: paintSchema,
  strokeWidth: z.number(),
  opacity: z.number().optional(),
});
export type RouteMapShape = z.infer<typeof shapeSchema>;

/** One line of text. `x` and `y` are its anchor on the baseline, and the centre of its rotation. */
const textSchema = pointSchema.extend({
  text: z.string(),
  fill: paintSchema,
  fontSize: z.number(),
  isBold: z.boolean(),
  anchor: z.enum(['start', 'middle', 'end']),
  rotationDegrees: z.number(),
});
export type RouteMapText = z.infer<typeof textSchema>;

/** The points within `radius` of the segment from `start` to `end`. */
const capsuleSchema = z.object({ start: pointSchema, end: pointSchema, radius: z.number() });
export type Capsule = z.infer<typeof capsuleSchema>;

const targetSchema = z.object({
  stationId: z.string(),
  centre: pointSchema,
  /** The area of the station's marker, and then those of its parts and label. */
  areas: z.array(capsuleSchema),
});
export type RouteMapTarget = z.infer<typeof targetSchema>;

/** Lengths are in points at the scale where the text has its intended size. */
export const routeMapSchema = z.object({
  version: z.literal(ROUTE_MAP_VERSION),
  networkFingerprint: z.string(),
  width: z.number().positive(),
  height: z.number().positive(),
  /** In painting order. Texts are painted over all shapes. */
  shapes: z.array(shapeSchema),
  texts: z.array(textSchema),
  targets: z.array(targetSchema),
});
export type RouteMap = z.infer<typeof routeMapSchema>;

/**
 * A canonical form of everything in `network` that a route map shows. A new timetable keeps it,
 * unless a station or line is added, removed, renamed, recoloured or reconnected.
 */
export function getNetworkFingerprint(network: Pick<Network, 'stations' | 'lines'>): string {
  const stations = network.stations.map(({ id, name, stationCodes }) =>
    [id, name, ...[...stationCodes].sort()].join(','),
  );
  const lines = network.lines.map(({ name, code, colour, segments }) => {
    const links = segments.map((segment) => [...segment].sort().join('-')).sort();
    return [name, code, colour, ...links].join(',');
  });
  return [...stations.sort(), ...lines.sort()].join(';');
}

export function getNearestSegmentPoint(point: Point, start: Point, end: Point): Point {
  const [dx, dy] = [end.x - start.x, end.y - start.y];
  const projection =
    ((point.x - start.x) * dx + (point.y - start.y) * dy) / (dx * dx + dy * dy || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return { x: start.x + dx * fraction, y: start.y + dy * fraction };
}

/** Negative when `point` is inside `capsule`. */
export function getCapsuleDistance(point: Point, { start, end, radius }: Capsule): number {
  const nearest = getNearestSegmentPoint(point, start, end);
  return Math.hypot(point.x - nearest.x, point.y - nearest.y) - radius;
}
