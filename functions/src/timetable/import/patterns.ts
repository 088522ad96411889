import { getOrInsert } from '@ekimae/contract/collections';

import { type FeedTrip, listStoppingCalls } from './railTrips';
import type { StationDetails } from './stations';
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
