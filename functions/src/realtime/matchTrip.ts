import { findMinimum } from '@ekimae/contract/collections';
import { getServiceDate, shiftDate } from '@ekimae/contract/serviceTime';
import { millisecondsInHour } from 'date-fns/constants';

import { FeedError } from './FeedError';
import { parseStartDate, type TripDescriptor } from './feedMessage';
import { type CallReference, findCallIndex } from './matchCall';
import type { TripInstance } from './trainRun';
import { parseFeedTime } from '../gtfs/feedTime';
import type { ActiveRelease } from '../timetable/ActiveRelease';
import type { Trip } from '../timetable/Release';
import type { ServiceDay } from '../timetable/ServiceDay';

/** Running data about a run this near the feed's time overrules a `start_date` that differs. */
const CURRENT_RUN_DISTANCE_MS = millisecondsInHour;
/** Running data is not applied to a run further than this from the feed's time. */
const MAX_RUN_DISTANCE_MS = 24 * millisecondsInHour;
/** Feeds announce a run long before its start, and drop it soon after its end. */
const ENDED_RUN_WEIGHT = 4;

export interface MatchContext {
  timetable: ActiveRelease;
  /** The feed's timestamp. */
  observedAtMs: number;
}

interface MatchEvidence {
  /** The calls for which the entity gives an absolute time. */
  timedCalls?: CallReference[];
  /** Whether it reports a delay or a position, rather than a planned change. */
  isRunningData: boolean;
}

/** The previous, current and next service days at `instantMs`. */
export function listAdjacentDays(timetable: ActiveRelease, instantMs: number): ServiceDay[] {
  const date = getServiceDate(instantMs, timetable.utcOffsets);
  return [-1, 0, 1].map((dayCount) => timetable.getServiceDay(shiftDate(date, dayCount)));
}

/** How far the run is from being under way at `instantMs`. 0 while it is. */
export function getRunDistanceMs({ day, calls }: TripInstance, instantMs: number): number {
  const startMs = day.startMs + calls[0]!.departureSeconds * 1000;
  const endMs = day.startMs + calls.at(-1)!.arrivalSeconds * 1000;
  return Math.max(0, startMs - instantMs, (instantMs - endMs) * ENDED_RUN_WEIGHT);
}

/**
 * The timetabled run that `descriptor` names. Feeds omit `start_date`, or give the calendar date of
 * a train after midnight, so the entity's own times decide where it has any.
 */
export function matchTrip(
  { timetable, observedAtMs }: MatchContext,
  descriptor: TripDescriptor,
  { timedCalls = [], isRunningData }: MatchEvidence,
): TripInstance {
  const startDate = parseStartDate(descriptor.startDate);
  const days = new Set(listAdjacentDays(timetable, observedAtMs));
  if (startDate) days.add(timetable.getServiceDay(startDate));
  const instances = [...days].flatMap((day) => {
    const trip = findTripOnDay(day, descriptor);
    return trip ? [{ trip, day, calls: trip.getCalls() }] : [];
  });

  const nearest = findMinimum(instances, (instance) => getRunDistanceMs(instance, observedAtMs));
  if (!nearest) throw new FeedError('unknown_trip', 'no such trip runs on this date');
  if (timedCalls.length > 0) {
    return findMinimum(instances, (instance) => getDeviationMs(instance, timedCalls))!;
  }

  const distanceMs = getRunDistanceMs(nearest, observedAtMs);
  if (isRunningData && distanceMs <= CURRENT_RUN_DISTANCE_MS) return nearest;
  const stated = instances.find(({ day }) => day.date === startDate);
  if (stated) return stated;
  if (distanceMs <= MAX_RUN_DISTANCE_MS) return nearest;
  throw new FeedError('unknown_trip', `its nearest run is on ${nearest.day.date}`);
}

function findTripOnDay(day: ServiceDay, descriptor: TripDescriptor): Trip | undefined {
  const { tripId, routeId, directionId } = descriptor;
  const startSeconds = parseFeedTime(descriptor.startTime ?? '');
  const trip = tripId ? day.getTrip(tripId) : undefined;
  if (trip || startSeconds === null) return trip;
  if (tripId) {
    // A run from frequencies.txt without exact times can start off the timetabled minute.
    const runs = day.getTripsByFeedId(tripId);
    return findMinimum(runs, (run) => Math.abs(run.startSeconds - startSeconds));
  }
  const matches = day
    .listTrips()
    .filter((other) => other.routeId === routeId && other.startSeconds === startSeconds)
    .filter((other) => directionId === undefined || other.directionId === directionId);
  return matches.length === 1 ? matches[0] : undefined;
}

/** The difference between the first absolute time that matches a call, and that call's time. */
function getDeviationMs(instance: TripInstance, timedCalls: CallReference[]): number {
  for (const reference of timedCalls) {
    const call = instance.calls[findCallIndex(instance, reference) ?? -1];
    if (!call) continue;
    return Math.abs(instance.day.startMs + call.departureSeconds * 1000 - reference.timeMs!);
  }
  return Infinity;
}
