import { getOrInsert } from '@ekimae/contract/collections';
import { STALE_AGE_MS, type TrainPosition } from '@ekimae/contract/live';
import type { FeedKind } from '@ekimae/contract/realtimeFeed';
import { millisecondsInMinute } from 'date-fns/constants';

import { type DepartureCandidate, listRunDepartures } from './departures';
import type { Feed, VehiclePosition } from './feedMessage';
import { describePosition, locateByPredictions, locateVehicle, type Location } from './positions';
import { resolveTripUpdates, resolveVehicles } from './resolveFeed';
import type { TrainRun } from './trainRun';
import type { ActiveRelease } from '../timetable/ActiveRelease';

/** A vehicle's report gives way to predictions that are this much newer. */
const MAX_VEHICLE_LAG_MS = 2 * millisecondsInMinute;

/** The departures that replace the timetabled ones of `tripIds`, on one service date. */
interface RealtimeDay {
  tripIds: Set<string>;
  departuresByStationId: Map<string, DepartureCandidate[]>;
}

/** The realtime feeds applied to the timetable. It does not depend on the time, and is immutable. */
export interface Snapshot {
  /** The timestamp of the trip updates. */
  predictedAtMs: number | null;
  /** The timestamp of the newer feed. */
  locatedAtMs: number | null;
  /** The runs that have realtime data, by run key. */
  runs: ReadonlyMap<string, TrainRun>;
  daysByDate: ReadonlyMap<string, RealtimeDay>;
  /** By run key. */
  positions: ReadonlyMap<string, TrainPosition>;
}

export function buildSnapshot(
  timetable: ActiveRelease,
  feeds: Record<FeedKind, Feed | null>,
): Snapshot {
  const tripUpdates = resolveTripUpdates(timetable, feeds.tripUpdates);
  const vehicles = resolveVehicles(timetable, feeds.vehiclePositions, tripUpdates);
  const predictedAtMs = feeds.tripUpdates?.observedAtMs ?? null;
  const reportedAtMs = feeds.vehiclePositions?.observedAtMs ?? 0;
  const locatedAtMs = Math.max(predictedAtMs ?? 0, reportedAtMs);

  const runs = new Map<string, TrainRun>();
  const positions = new Map<string, TrainPosition>();
  const daysByDate = new Map<string, RealtimeDay>();
  for (const [key, match] of new Map([...tripUpdates.matches, ...vehicles.matches])) {
    const vehicle = vehicles.matches.get(key)?.entity.vehicle;
    const run = { ...match.run, vehicleId: vehicle?.vehicle?.id || match.run.vehicleId };
    runs.set(key, run);

    const reported = vehicle
      ? locateVehicle(run, vehicle, getReportMs(vehicle, reportedAtMs))
      : null;
    const predicted =
      predictedAtMs === null ? null : locateByPredictions(run, predictedAtMs, !!vehicle);
    const location = chooseLocation(reported, predicted);
    if (location && locatedAtMs - location.observedAtMs <= STALE_AGE_MS) {
      positions.set(key, describePosition(run, location));
    }
    addDepartures(daysByDate, run, countPassedStops(run, reported, predictedAtMs));
  }

  return { predictedAtMs, locatedAtMs: locatedAtMs || null, runs, daysByDate, positions };
}

function addDepartures(
  daysByDate: Map<string, RealtimeDay>,
  run: TrainRun,
  passedStopCount: number,
): void {
  const day = getOrInsert(daysByDate, run.day.date, (): RealtimeDay => ({
    tripIds: new Set(),
    departuresByStationId: new Map(),
  }));
  day.tripIds.add(run.trip.id);
  if (run.isDeleted) return;
  for (const departure of listRunDepartures(run, passedStopCount)) {
    getOrInsert(day.departuresByStationId, departure.stationId, () => []).push(departure);
  }
}

function getReportMs({ timestamp }: VehiclePosition, feedTimestampMs: number): number {
  return timestamp ? Math.min(timestamp * 1000, feedTimestampMs) : feedTimestampMs;
}

function chooseLocation(reported: Location | null, predicted: Location | null): Location | null {
  if (!reported || !predicted) return reported ?? predicted;
  return predicted.observedAtMs - reported.observedAtMs > MAX_VEHICLE_LAG_MS ? predicted : reported;
}

/** Feeds drop the stops behind a train, so an early one would otherwise still be listed there. */
function countPassedStops(run: TrainRun, reported: Location | null, predictedAtMs: number | null) {
  const lastDepartedIndex = run.stops.findLastIndex(
    (stop) => stop.state === 'live' && stop.expectedDepartureMs < (predictedAtMs ?? 0),
  );
  if (!reported) return lastDepartedIndex + 1;
  return Math.max(lastDepartedIndex + 1, reported.fromIndex + (reported.toIndex === null ? 0 : 1));
}
