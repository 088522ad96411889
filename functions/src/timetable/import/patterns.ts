import type { Direction } from '@ekimae/contract/primitives';

import type { LineSettings } from './networkFile';
import { type FeedTrip, listStoppingCalls } from './railTrips';
import type { StationDetails } from './stations';
import { getOrInsert, groupBy, listAdjacentPairs, sumBy } from '../../collections';
import type { FeedStop } from '../../gtfs/tables';
import { isDeparture } from '../Release';

/** The trips of a route that stop at the same stations in the same way. */
export interface Pattern {
  routeId: string;
  directionId: number | null;
  stations: StationDetails[];
  /** Whether each element of `stations` is a departure. */
  departureFlags: boolean[];
  trips: FeedTrip[];
  /** How many times the pattern runs over the whole calendar. */
  runCount: number;
}

export interface OrientedPattern extends Pattern {
  direction: Direction;
  /** `stations` in the order of `down` travel, even where the feed mislabels the direction. */
  downStations: StationDetails[];
}

/** Longest first. */
export function buildPatterns(
  trips: readonly FeedTrip[],
  stationsByStop: ReadonlyMap<FeedStop, StationDetails>,
  countRuns: (trip: FeedTrip) => number,
): Pattern[] {
  const patternsByKey = new Map<string, Pattern>();
  for (const trip of trips) {
    const { route, directionId } = trip;
    const calls = listStoppingCalls(trip);
    const stations = calls.map((call) => stationsByStop.get(call.stop)!);
    const departureFlags = calls.map(
      (call, index) => isDeparture(call.flags) && index < calls.length - 1,
    );
    const callKeys = stations.map(({ id }, index) => (departureFlags[index] ? id : `\t${id}`));
    const pattern = getOrInsert(
      patternsByKey,
      `${route.id}\n${directionId}\n${callKeys.join('\n')}`,
      () => ({ routeId: route.id, directionId, stations, departureFlags, trips: [], runCount: 0 }),
    );
    pattern.trips.push(trip);
    pattern.runCount += countRuns(trip);
  }
  return [...patternsByKey.values()].sort(
    (left, right) => right.stations.length - left.stations.length || right.runCount - left.runCount,
  );
}

/**
 * Gives each pattern of a line its direction. With `upDirectionId`, `direction_id` decides alone.
 * Otherwise it decides within a route that uses both values, and the order of stops settles the
 * rest: trips without it, routes with a single value, and routes that number directions oppositely.
 */
export function orientPatterns(
  patterns: Pattern[],
  settings: Pick<LineSettings, 'upDirectionId' | 'stations'>,
): OrientedPattern[] {
  const upDirectionId = Number(settings.upDirectionId ?? 1);
  const order = new StationOrder();
  order.add(settings.stations ?? []);

  return groupByFixedOrientation(patterns).flatMap((group) => {
    const getSign = (pattern: Pattern) => (pattern.directionId === upDirectionId ? -1 : 1);
    const agreement = sumBy(group, (pattern) => getSign(pattern) * order.compare(listIds(pattern)));
    return group.map((pattern): OrientedPattern => {
      const isFixed = settings.upDirectionId !== undefined && pattern.directionId !== null;
      const sign = agreement < 0 && !isFixed ? -getSign(pattern) : getSign(pattern);
      const isReversed = (order.compare(listIds(pattern)) || sign) < 0;
      const downStations = isReversed ? pattern.stations.toReversed() : pattern.stations;
      order.add(downStations.map(({ id }) => id));
      return { ...pattern, direction: sign > 0 ? 'down' : 'up', downStations };
    });
  });
}

/** The patterns of a route that uses both `direction_id` values form one group; others are alone. */
function groupByFixedOrientation(patterns: Pattern[]): Pattern[][] {
  const labelled = patterns.filter((pattern) => pattern.directionId !== null);
  const routeGroups = [...groupBy(labelled, (pattern) => pattern.routeId).values()].filter(
    (group) => new Set(group.map((pattern) => pattern.directionId)).size > 1,
  );
  const grouped = new Set(routeGroups.flat());
  const ungrouped = [...new Set([...labelled, ...patterns])].filter((item) => !grouped.has(item));
  return [...routeGroups, ...ungrouped.map((pattern) => [pattern])];
}

function listIds(pattern: Pattern): string[] {
  return pattern.stations.map(({ id }) => id);
}

/** The station sequences that are known to run `down`. */
export class StationOrder {
  private readonly sequences: Map<string, number>[] = [];

  add(stationIds: readonly string[]): void {
    const isKnown = (id: string) => this.sequences.some((indexes) => indexes.has(id));
    if (stationIds.every(isKnown)) return;
    this.sequences.push(new Map(stationIds.map((id, index) => [id, index])));
  }

  /** Positive if `stationIds` mostly run down, negative if up, and 0 if that is unknown. */
  compare(stationIds: readonly string[]): number {
    return sumBy(this.sequences, (indexes) => {
      const sharedIndexes = stationIds.flatMap((id) => indexes.get(id) ?? []);
      return sumBy(listAdjacentPairs(sharedIndexes), ([from, to]) => Math.sign(to - from));
    });
  }
}
