import type { TrainPosition } from '@ekimae/contract/live';
import type { Line } from '@ekimae/contract/network';

type LineShape = Pick<Line, 'stationIds' | 'segments'>;

export interface TrainMarker {
  position: TrainPosition;
  /** Set on a segment whose stations are not adjacent rows, where the row alone is ambiguous. */
  headingStationId: string | null;
}

/** The trains at one station, and those in the gap below it, each in top-to-bottom order. */
export interface RowMarkers {
  atStation: TrainMarker[];
  belowStation: TrainMarker[];
}

/** The shortest sequence of stations from `fromId` to `toId` along the directed `links`. */
function findPath(links: Line['segments'], fromId: string, toId: string): string[] | undefined {
  const paths = new Map([[fromId, [fromId]]]);
  // Iterating a Map visits the entries added on the way, which makes this breadth-first.
  for (const [stationId, path] of paths) {
    if (stationId === toId) return path;
    for (const [start, end] of links) {
      if (start === stationId && !paths.has(end)) paths.set(end, [...path, end]);
    }
  }
  return undefined;
}

/** The two adjacent stations that a running train is between. An express passes several such. */
function findCurrentSegment(line: LineShape, position: TrainPosition, toId: string) {
  const reversed = line.segments.map(([from, to]): [string, string] => [to, from]);
  const { fromStationId, direction, progress } = position;
  const path = findPath(direction === 'down' ? line.segments : reversed, fromStationId, toId) ??
    findPath([...line.segments, ...reversed], fromStationId, toId) ?? [fromStationId, toId];
  const index = Math.max(0, Math.min(path.length - 2, Math.floor(progress * (path.length - 1))));
  return { startId: path[index] ?? fromStationId, endId: path[index + 1] ?? toId };
}

function isJoinedToNextRow({ stationIds, segments }: LineShape, row: number): boolean {
  const pair = [stationIds[row], stationIds[row + 1]];
  return segments.some(([from, to]) => pair.includes(from) && pair.includes(to));
}

/** The row above the gap that stands for a segment. A long one uses a gap with no track of its own. */
function findGapRow(line: LineShape, upper: number, lower: number): number {
  if (lower === upper + 1) return upper;
  return [lower - 1, upper].find((row) => !isJoinedToNextRow(line, row)) ?? lower;
}

/** Assigns each train to a row of the strip. A train at a station not on the line is left out. */
export function placeMarkers(line: LineShape, positions: readonly TrainPosition[]): RowMarkers[] {
  const rows = line.stationIds.map((): RowMarkers => ({ atStation: [], belowStation: [] }));
  const getDescent = ({ direction, progress }: TrainPosition) =>
    direction === 'down' ? progress : 1 - progress;
  for (const position of [...positions].sort((a, b) => getDescent(a) - getDescent(b))) {
    if (position.toStationId === null) {
      const row = line.stationIds.indexOf(position.fromStationId);
      rows[row]?.atStation.push({ position, headingStationId: null });
      continue;
    }
    const { startId, endId } = findCurrentSegment(line, position, position.toStationId);
    const [start, end] = [line.stationIds.indexOf(startId), line.stationIds.indexOf(endId)];
    if (start < 0 || end < 0) continue;
    const headingStationId = Math.abs(start - end) > 1 ? endId : null;
    const row = findGapRow(line, Math.min(start, end), Math.max(start, end));
    rows[row]?.belowStation.push({ position, headingStationId });
  }
  return rows;
}
