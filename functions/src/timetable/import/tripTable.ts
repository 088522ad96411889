import { getOrInsert, sumBy } from '@ekimae/contract/collections';

import { createFeedLimitError } from '../../gtfs/feedError';
import { formatFeedTime } from '../../gtfs/feedTime';
import type { FeedStop } from '../../gtfs/tables';
import type { CallTable, ReleaseData, TripRecord } from '../releaseData';
import type { CalendarResult } from './calendar';
import type { LinePlan } from './lines';
import { type FeedCall, type FeedTrip, MAX_CALL_COUNT } from './railTrips';
import type { StationDetails } from './stations';
import type { TripClassifier } from './trainTypes';

interface TripTableSources {
  plans: readonly LinePlan[];
  stationsByStop: ReadonlyMap<FeedStop, StationDetails>;
  frequencies: ReadonlyMap<string, number[]>;
  serviceUsage: CalendarResult['serviceUsage'];
  classifyTrip: TripClassifier;
}

/** Packs the trips into the stored form, with one trip for each run in frequencies.txt. */
export function buildTripTable(
  sources: TripTableSources,
): Pick<ReleaseData, 'stops' | 'trips' | 'calls' | 'headsigns'> {
  const { plans, stationsByStop, frequencies, serviceUsage, classifyTrip } = sources;
  const writer = new CallWriter(countCalls(sources), [...stationsByStop.keys()]);
  const trips: TripRecord[] = [];

  for (const { settings, patterns } of plans) {
    for (const { direction, stations, trips: feedTrips } of patterns) {
      for (const trip of feedTrips) {
        // Junctions and other timing points are not stations.
        const calls = trip.calls.filter((call) => stationsByStop.has(call.stop));
        const destination = getDestination(trip, stations.at(-1)!);
        const runStarts = frequencies.get(trip.id);
        for (const runStartSeconds of runStarts ?? [trip.calls[0]!.departureSeconds]) {
          const offsetSeconds = runStartSeconds - trip.calls[0]!.departureSeconds;
          trips.push({
            id: runStarts ? `${trip.id}@${formatFeedTime(runStartSeconds)}` : trip.id,
            feedTripId: trip.id,
            routeId: trip.route.id,
            lineId: settings.id,
            direction,
            directionId: trip.directionId,
            ...classifyTrip(trip, settings),
            destination,
            startSeconds: runStartSeconds,
            endSeconds: calls.at(-1)!.arrivalSeconds + offsetSeconds,
            serviceIndex: serviceUsage.get(trip.service)!.index,
            firstCallRow: writer.append(calls, offsetSeconds),
            callCount: calls.length,
          });
        }
      }
    }
  }
  const stops = [...stationsByStop].map(([stop, station]) => ({
    id: stop.id,
    stationId: station.id,
    platform: stop.platformCode,
  }));
  return { stops, trips, calls: writer.table, headsigns: [...writer.headsignIndexes.keys()] };
}

/** Feeds that omit `trip_headsign` may repeat one `stop_headsign` on every call instead. */
function getDestination({ headsign, calls }: FeedTrip, terminus: StationDetails): string {
  if (headsign) return headsign;
  return calls.slice(0, -1).every((call) => call.headsign) ? calls.at(-2)!.headsign : terminus.name;
}

function countCalls({ plans, frequencies }: TripTableSources): number {
  const callCount = sumBy(
    plans.flatMap((plan) => plan.patterns).flatMap((pattern) => pattern.trips),
    (trip) => trip.calls.length * (frequencies.get(trip.id)?.length ?? 1),
  );
  if (callCount <= MAX_CALL_COUNT) return callCount;
  throw createFeedLimitError(`frequencies.txt expands to ${callCount} stop times`, MAX_CALL_COUNT);
}

class CallWriter {
  readonly table: CallTable;
  readonly headsignIndexes = new Map<string, number>();
  private readonly stopIndexes: Map<FeedStop, number>;
  private rowCount = 0;

  constructor(capacity: number, stops: FeedStop[]) {
    this.stopIndexes = new Map(stops.map((stop, index) => [stop, index]));
    this.table = {
      stopIndexes: new Uint32Array(capacity),
      stopSequences: new Uint32Array(capacity),
      arrivalSeconds: new Int32Array(capacity),
      departureSeconds: new Int32Array(capacity),
      headsignIndexes: new Int32Array(capacity),
      flags: new Uint8Array(capacity),
    };
  }

  /** Returns the first row written. */
  append(calls: readonly FeedCall[], offsetSeconds: number): number {
    const { table, headsignIndexes } = this;
    const firstRow = this.rowCount;
    for (const call of calls) {
      const row = this.rowCount++;
      table.stopIndexes[row] = this.stopIndexes.get(call.stop)!;
      table.stopSequences[row] = call.stopSequence;
      table.arrivalSeconds[row] = call.arrivalSeconds + offsetSeconds;
      table.departureSeconds[row] = call.departureSeconds + offsetSeconds;
      table.headsignIndexes[row] = call.headsign
        ? getOrInsert(headsignIndexes, call.headsign, () => headsignIndexes.size)
        : -1;
      table.flags[row] = call.flags;
    }
    return firstRow;
  }
}
