import type { TrainPosition } from '@ekimae/contract/live';
import type { Line } from '@ekimae/contract/network';

import type { Strip, StripLink } from './strip';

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
function findCurrentSegment(segments: Line['segments'], position: TrainPosition, toId: string) {
  const reversed = segments.map(([from, to]): [string, string] => [to, from]);
  const { fromStationId, direction, progress } = position;
  const path = findPath(direction === 'down' ? segments : reversed, fromStationId, toId) ??
    findPath([...segments, ...reversed], fromStationId, toId) ?? [fromStationId, toId];
  const index = Math.max(0, Math.min(path.length - 2, Math.floor(progress * (path.length - 1))));
  return { startId: path[index] ?? fromStationId, endId: path[index + 1] ?? toId };
}

/** Of a station's two rows, the first that the train can have reached after its stops so far. */
function findStationRow({ stationIds }: Strip, position: TrainPosition): number {
  const { fromStationId, fromStopIndex, direction } = position;
  const [upper, lower] = [stationIds.indexOf(fromStationId), stationIds.lastIndexOf(fromStationId)];
  if (direction === 'down') return fromStopIndex <= upper ? upper : lower;
  return fromStopIndex <= stationIds.length - 1 - lower ? lower : upper;
}

function findLink({ stationIds, links }: Strip, ids: string[]): StripLink | undefined {
  return links.find((link) =>
    [link.upper, link.lower].every((row) => ids.includes(stationIds[row] ?? '')),
  );
}

/** The row above the gap that stands for `link`. A long link uses a gap with no track of its own. */
function findGapRow({ links }: Strip, { upper, lower }: StripLink): number {
  const isFree = (row: number) =>
    !links.some((link) => link.upper === row && link.lower === row + 1);
  return isFree(lower - 1) ? lower - 1 : upper;
}

/** Assigns each train to a row of `strip`. A train off the line's track is left out. */
export function placeMarkers(
  strip: Strip,
  segments: Line['segments'],
  positions: readonly TrainPosition[],
): RowMarkers[] {
  const rows = strip.stationIds.map((): RowMarkers => ({ atStation: [], belowStation: [] }));
  const getVerticalProgress = ({ direction, progress }: TrainPosition) =>
    direction === 'down' ? progress : 1 - progress;
  for (const position of [...positions].sort(
    (a, b) => getVerticalProgress(a) - getVerticalProgress(b),
  )) {
    if (position.toStationId === null) {
      rows[findStationRow(strip, position)]?.atStation.push({ position, headingStationId: null });
      continue;
    }
    const { startId, endId } = findCurrentSegment(segments, position, position.toStationId);
    const link = findLink(strip, [startId, endId]);
    if (!link) continue;
    const headingStationId = link.lower - link.upper > 1 ? endId : null;
    rows[findGapRow(strip, link)]?.belowStation.push({ position, headingStationId });
  }
  return rows;
}
