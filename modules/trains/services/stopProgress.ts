import type { Trip, TripStop } from '@ekimae/contract/live';
import { millisecondsInMinute } from 'date-fns/constants';

/** `current`: the train stands there. `next`: the train is running to it. */
export type StopPhase = 'passed' | 'current' | 'next' | 'upcoming';

export interface TimelineStop {
  stop: TripStop;
  /** Index in the trip's `stops`. */
  index: number;
  phase: StopPhase;
  isCancelled: boolean;
  /** The departure, except at the stop where the journey ends. */
  scheduledMs: number;
  expectedMs: number;
  /** Whole minutes late, rounded down. */
  delayMin: number;
}

/** The index of the last stop that the train has reached (-1 for none), and whether it is there. */
function locateTrain({ position, stops }: Trip, nowMs: number) {
  if (position) return { index: position.fromStopIndex, isStanding: position.toStationId === null };
  const index = stops.findLastIndex((stop) => Date.parse(stop.expectedDepartureAt) < nowMs);
  return { index, isStanding: false };
}

/**
 * Each stop of `trip` with its phase: from the reported position, else from the expected times.
 * `arrivalIndex` is the stop where the rider gets off.
 */
export function listTimelineStops(
  trip: Trip,
  nowMs: number,
  arrivalIndex = trip.stops.length - 1,
): TimelineStop[] {
  const train = locateTrain(trip, nowMs);
  const isCancelled = (stop: TripStop) => trip.state === 'cancelled' || stop.state === 'cancelled';
  const nextIndex = trip.stops.findIndex(
    (stop, index) => index > train.index && !isCancelled(stop),
  );

  function getPhase(index: number): StopPhase {
    if (index === train.index && train.isStanding) return 'current';
    if (index <= train.index) return 'passed';
    return index === nextIndex && train.index >= 0 && !train.isStanding ? 'next' : 'upcoming';
  }

  return trip.stops.map((stop, index) => {
    const isArrival = index === arrivalIndex;
    const scheduledMs = Date.parse(isArrival ? stop.scheduledArrivalAt : stop.scheduledDepartureAt);
    const expectedMs = Date.parse(isArrival ? stop.expectedArrivalAt : stop.expectedDepartureAt);
    return {
      stop,
      index,
      phase: getPhase(index),
      isCancelled: isCancelled(stop),
      scheduledMs,
      expectedMs,
      delayMin: Math.max(0, Math.floor((expectedMs - scheduledMs) / millisecondsInMinute)),
    };
  });
}

/** The rider's stop: of two calls at one station on a loop, the first that is still to come. */
export function findRiderStop(stops: readonly TimelineStop[], stationId: string | undefined) {
  const calls = stops.filter(({ stop }) => stop.stationId === stationId);
  return calls.find(({ phase }) => phase !== 'passed') ?? calls[0];
}

/** Fewer stops than this take no more room than the button that would reveal them. */
const MIN_COLLAPSED_STOP_COUNT = 3;

/** The first stop worth showing: the one before the train, or the rider's if that is earlier. */
export function getFirstRelevantIndex(stops: readonly TimelineStop[], riderStop?: TimelineStop) {
  const lastPassedIndex = stops.findIndex(({ phase }) => phase !== 'passed') - 1;
  const index = Math.min(lastPassedIndex, riderStop?.index ?? lastPassedIndex);
  return index >= MIN_COLLAPSED_STOP_COUNT ? index : 0;
}
