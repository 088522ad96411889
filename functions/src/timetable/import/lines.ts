import { getOrInsert, groupBy, listAdjacentPairs } from '@ekimae/contract/collections';
import type { Line, Station } from '@ekimae/contract/network';
import { directionSchema } from '@ekimae/contract/primitives';

import { labelDirection } from './directionLabels';
import { describeLines } from './lineAppearance';
import { LineGraph } from './LineGraph';
import type { LineSettings, NetworkFile } from './networkFile';
import { type Orientation, orientPatterns } from './orientation';
import type { Pattern } from './patterns';
import type { StationDetails } from './stations';
import { createFeedLimitError } from '../../gtfs/feedError';
import type { FeedRoute } from '../../gtfs/tables';

const MAX_STATIONS_PER_LINE = 500;
const MAX_PATTERN_STOPS_PER_LINE = 50_000;
const MAX_STOP_PAIRS_PER_LINE = 2000;

export interface LinePlan extends Orientation {
  settings: LineSettings;
  routes: FeedRoute[];
  graph: LineGraph;
  /** In the order of `down` travel. */
  stations: StationDetails[];
}

export function listRouteIds(line: LineSettings): string[] {
  return line.routes ?? [line.id];
}

/** The lines of the network file, then one for each other route. A line without trips is left out. */
export function planLines(
  file: NetworkFile,
  routes: ReadonlyMap<string, FeedRoute>,
  patterns: Pattern[],
): LinePlan[] {
  const patternsByRouteId = groupBy(patterns, (pattern) => pattern.routeId);
  const groupedRouteIds = new Set(file.lines.flatMap(listRouteIds));
  const otherLines = [...routes.keys()]
    .filter((id) => !groupedRouteIds.has(id))
    .map((id): LineSettings => ({ id, alightAlert: false }));

  return [...file.lines, ...otherLines].flatMap((settings) => {
    const routeIds = listRouteIds(settings).filter((id) => patternsByRouteId.has(id));
    if (routeIds.length === 0) return [];
    const linePatterns = routeIds.flatMap((id) => patternsByRouteId.get(id)!);
    checkLineSize(settings.id, linePatterns);
    const orientation = orientPatterns(linePatterns, settings);
    const graph = new LineGraph(orientation.patterns.map((pattern) => pattern.downStations));
    const listedIds = settings.stations ?? [];
    return {
      settings,
      routes: routeIds.map((id) => routes.get(id)!),
      ...orientation,
      graph,
      stations: graph
        .listStations()
        .sort((left, right) => listedIds.indexOf(left.id) - listedIds.indexOf(right.id)),
    };
  });
}

/** The time to order a line's stations grows faster than each of these counts. */
function checkLineSize(lineId: string, patterns: readonly Pattern[]): void {
  function checkCount(count: number, noun: string, limit: number): void {
    if (count > limit) throw createFeedLimitError(`Line "${lineId}" has ${count} ${noun}`, limit);
  }
  const sequences = patterns.map(({ stations }) => stations.map(({ id }) => id));
  const stopIds = sequences.flat();
  checkCount(new Set(stopIds).size, 'stations', MAX_STATIONS_PER_LINE);
  checkCount(stopIds.length, 'stops in its distinct stop patterns', MAX_PATTERN_STOPS_PER_LINE);
  const pairKeys = sequences.flatMap(listAdjacentPairs).map((pair) => pair.sort().join('\n'));
  checkCount(new Set(pairKeys).size, 'pairs of consecutive stops', MAX_STOP_PAIRS_PER_LINE);
}

export function toLines(plans: readonly LinePlan[]): Line[] {
  const appearances = describeLines(plans);
  return plans.map(({ settings, graph, stations }, index) => ({
    id: settings.id,
    ...appearances[index]!,
    stationIds: stations.map(({ id }) => id),
    segments: graph.listSegments().map(([from, to]) => [from.id, to.id]),
    alightAlertSupported: isAlightAlertEnabled(settings),
  }));
}

export function isAlightAlertEnabled(settings: LineSettings): boolean {
  return settings.alightAlert || Boolean(settings.alightAlertTrainTypes?.length);
}

/** In the order of the lines, and along each line. */
export function toStations(plans: readonly LinePlan[]): Station[] {
  const plansByStation = new Map<StationDetails, LinePlan[]>();
  for (const plan of plans) {
    for (const station of plan.stations) getOrInsert(plansByStation, station, () => []).push(plan);
  }
  const countLines = (station: StationDetails) => plansByStation.get(station)!.length;

  return [...plansByStation].map(([station, stationPlans]) => ({
    ...station,
    lineIds: stationPlans.map(({ settings }) => settings.id),
    directions: stationPlans.flatMap(({ settings, patterns, graph }) =>
      directionSchema.options.flatMap((direction) => {
        const directionPatterns = patterns.filter((pattern) => pattern.direction === direction);
        const label = labelDirection(station, directionPatterns, graph, countLines);
        if (label === null) return [];
        return { lineId: settings.id, direction, towards: settings.towards?.[direction] ?? label };
      }),
    ),
  }));
}
