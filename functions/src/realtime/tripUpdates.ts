import { secondsInHour } from 'date-fns/constants';

import { buildAddedTrip, buildDuplicatedTrip } from './addedTrips';
import { FeedError } from './FeedError';
import {
  STOP_RELATIONSHIP,
  type StopTimeEvent,
  type StopTimeUpdate,
  TRIP_RELATIONSHIP,
  type TripUpdate,
} from './feedMessage';
import { findCallIndex, toCallReference } from './matchCall';
import { type MatchContext, matchTrip } from './matchTrip';
import {
  createRun,
  createScheduledStop,
  type RunStop,
  type TrainRun,
  type TripInstance,
} from './trainRun';
import type { Call } from '../timetable/Release';

/** A delay outside this range means that the feed uses the trip's id for another train. */
const MIN_DEPARTURE_DELAY_SECONDS = -secondsInHour;
const MAX_DELAY_SECONDS = 12 * secondsInHour;

const { ADDED, CANCELED, DELETED, DUPLICATED, NEW, REPLACEMENT } = TRIP_RELATIONSHIP;

/** Throws a `FeedError` if `update` does not fit the timetable. */
export function resolveTripUpdate(context: MatchContext, update: TripUpdate): TrainRun {
  const relationship = update.trip.scheduleRelationship;
  const instance = findInstance(context, update);
  const stops = isCancellation(update) ? cancelStops(instance) : predictStops(instance, update);
  return {
    ...createRun(instance, stops),
    vehicleId: update.vehicle?.id || null,
    isDeleted: relationship === DELETED,
  };
}

function isCancellation({ trip }: TripUpdate): boolean {
  return trip.scheduleRelationship === CANCELED || trip.scheduleRelationship === DELETED;
}

function findInstance(context: MatchContext, update: TripUpdate): TripInstance {
  const { trip, delay, stopTimeUpdate = [] } = update;
  switch (trip.scheduleRelationship) {
    case ADDED:
    case NEW:
    case REPLACEMENT:
      return buildAddedTrip(context, update);
    case DUPLICATED:
      return buildDuplicatedTrip(context, update);
    default: {
      const hasDelay =
        delay !== undefined || stopTimeUpdate.some((stop) => stop.arrival ?? stop.departure);
      return matchTrip(context, trip, {
        timedCalls: stopTimeUpdate.map(toCallReference).filter(({ timeMs }) => timeMs),
        isRunningData: hasDelay && !isCancellation(update),
      });
    }
  }
}

function cancelStops({ calls, day }: TripInstance): RunStop[] {
  return calls.map((call) => ({ ...createScheduledStop(call, day), state: 'cancelled' }));
}

/**
 * A delay carries on to later stops, across `SKIPPED` ones, until the next delay or `NO_DATA`.
 * Stops before the first delay keep their timetabled times.
 */
function predictStops(instance: TripInstance, update: TripUpdate): RunStop[] {
  const updatesByCallIndex = indexStopUpdates(instance, update.stopTimeUpdate ?? []);
  let delaySeconds = update.delay;

  return instance.calls.map((call, callIndex): RunStop => {
    const stop = createScheduledStop(call, instance.day);
    const stopUpdate = updatesByCallIndex.get(callIndex) ?? {};
    const relationship = stopUpdate.scheduleRelationship;
    if (relationship === STOP_RELATIONSHIP.SKIPPED) return { ...stop, state: 'cancelled' };

    const platform = findAssignedPlatform(instance, stopUpdate) ?? stop.platform;
    const arrivalDelay =
      getDelaySeconds(stopUpdate.arrival, stop.scheduledArrivalMs) ?? delaySeconds;
    delaySeconds = getDelaySeconds(stopUpdate.departure, stop.scheduledDepartureMs) ?? arrivalDelay;
    if (relationship === STOP_RELATIONSHIP.NO_DATA) delaySeconds = undefined;
    if (delaySeconds === undefined) return { ...stop, platform };

    checkDelay(delaySeconds, call, MIN_DEPARTURE_DELAY_SECONDS);
    checkDelay(arrivalDelay ?? 0, call, -MAX_DELAY_SECONDS);
    const expectedDepartureMs = stop.scheduledDepartureMs + delaySeconds * 1000;
    const arrivalMs = stop.scheduledArrivalMs + (arrivalDelay ?? delaySeconds) * 1000;
    const expectedArrivalMs = Math.min(arrivalMs, expectedDepartureMs);
    return { ...stop, platform, expectedArrivalMs, expectedDepartureMs, state: 'live' };
  });
}

function checkDelay(delaySeconds: number, { stopId }: Call, minDelaySeconds: number): void {
  if (delaySeconds >= minDelaySeconds && delaySeconds <= MAX_DELAY_SECONDS) return;
  throw new FeedError('invalid_trip', `a delay of ${delaySeconds} s at "${stopId}" is implausible`);
}

function indexStopUpdates(instance: TripInstance, stopUpdates: StopTimeUpdate[]) {
  const updatesByCallIndex = new Map<number, StopTimeUpdate>();
  let startIndex = 0;
  for (const stopUpdate of stopUpdates) {
    const callIndex = findCallIndex(instance, toCallReference(stopUpdate), startIndex);
    if (callIndex === undefined) continue;
    updatesByCallIndex.set(callIndex, stopUpdate);
    startIndex = callIndex + 1;
  }
  if (stopUpdates.length > 0 && updatesByCallIndex.size === 0) {
    throw new FeedError('invalid_trip', 'none of its stops is a stop of this trip');
  }
  return updatesByCallIndex;
}

/** `time` overrules a `delay` that contradicts it. */
function getDelaySeconds(event: StopTimeEvent | undefined, scheduledMs: number) {
  return event?.time ? event.time - scheduledMs / 1000 : event?.delay;
}

function findAssignedPlatform({ day }: TripInstance, stopUpdate: StopTimeUpdate) {
  const stopId = stopUpdate.stopTimeProperties?.assignedStopId || stopUpdate.stopId;
  return stopId ? day.release.getStop(stopId)?.platform : undefined;
}
