import type { Trip, TripStop } from '@ekimae/contract/live';

/** `current`: the train stands there. `next`: it is the first stop that the train will reach. */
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
    return index === nextIndex && !train.isStanding ? 'next' : 'upcoming';
  }

  return trip.stops.map((stop, index) => ({
    stop,
    index,
    phase: getPhase(index),
    isCancelled: isCancelled(stop),
    scheduledMs: Date.parse(
      index === arrivalIndex ? stop.scheduledArrivalAt : stop.scheduledDepartureAt,
    ),
    expectedMs: Date.parse(
      index === arrivalIndex ? stop.expectedArrivalAt : stop.expectedDepartureAt,
    ),
  }));
}
