import type { Capsule, Point, RouteMapShape, RouteMapText } from '@ekimae/contract/routeMap';

/** Markers are white in both appearances, like the enamel signs that they imitate. */
export const MARKER_FILL = '#FFFFFF';
export const MARKER_INK = '#1C1C1E';

/** A part of the map, and the areas that it covers. */
export interface Drawing {
  shapes: RouteMapShape[];
  texts: RouteMapText[];
  areas: Capsule[];
}

export function mergeDrawings(drawings: readonly Drawing[]): Drawing {
  return {
    shapes: drawings.flatMap((drawing) => drawing.shapes),
    texts: drawings.flatMap((drawing) => drawing.texts),
    areas: drawings.flatMap((drawing) => drawing.areas),
  };
}

export function roundLength(length: number): number {
  return Math.round(length * 10) / 10;
}

export function formatPoint({ x, y }: Point): string {
  return `${roundLength(x)} ${roundLength(y)}`;
}

export function createStroke(d: string, stroke: string, strokeWidth: number): RouteMapShape {
  return { d, fill: 'none', stroke, strokeWidth };
}

export function createCapsuleShape({ start, end, radius }: Capsule, paint: string): RouteMapShape {
  // Android draws no caps on a path of zero length.
  return createStroke(`M${formatPoint(start)}L${formatPoint(end)}h0.01`, paint, radius * 2);
}

export function formatRoundedRectangle(
  centre: Point,
  width: number,
  height: number,
  radius: number,
): string {
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  const formatCorner = (x: number, y: number) =>
    `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  const start = formatPoint({ x: centre.x - innerWidth / 2, y: centre.y - height / 2 });
  return [
    `M${start}h${innerWidth}${formatCorner(1, 1)}v${innerHeight}${formatCorner(-1, 1)}`,
    `h${-innerWidth}${formatCorner(-1, -1)}v${-innerHeight}${formatCorner(1, -1)}z`,
  ].join('');
}

/** Text whose vertical middle, rather than its baseline, is at `point`. */
export function createText(
  text: string,
  point: Point,
  style: Pick<RouteMapText, 'fontSize'> & Partial<RouteMapText>,
): RouteMapText {
  const radians = ((style.rotationDegrees ?? 0) * Math.PI) / 180;
  const baselineOffset = style.fontSize * 0.36;
  return {
    text,
    x: point.x - Math.sin(radians) * baselineOffset,
    y: point.y + Math.cos(radians) * baselineOffset,
    fill: 'currentColor',
    isBold: false,
    anchor: 'start',
    rotationDegrees: 0,
    ...style,
  };
}
