import { findMinimum } from '@ekimae/contract/collections';
import type { Line } from '@ekimae/contract/network';
import { getServiceDate } from '@ekimae/contract/serviceTime';
import { millisecondsInDay } from 'date-fns/constants';

import { FeedError } from './FeedError';
import { parseStartDate, type StopTimeEvent, type TripUpdate } from './feedMessage';
import type { MatchContext } from './matchTrip';
import type { TripInstance } from './trainRun';
import { parseFeedTime } from '../gtfs/feedTime';
import type { Call } from '../timetable/Release';
import type { ServiceDay } from '../timetable/ServiceDay';

const MAX_ADDED_TRIP_DISTANCE_MS = 7 * millisecondsInDay;

/**
 * Builds an `ADDED`, `NEW` or `REPLACEMENT` trip from its stop time updates. It takes the place of
 * a timetabled trip with the same id. Stops outside the network are left out.
 */
export function buildAddedTrip(context: MatchContext, update: TripUpdate): TripInstance {
  const { tripId, routeId } = update.trip;
  if (!tripId) throw new FeedError('invalid_trip', 'an added trip needs a trip_id');
  const day = findServiceDay(context, update);
  const calls = buildCalls(day, update);
  const replacedTrip = day.getTrip(tripId);
  const routeTrip = replacedTrip ?? day.release.trips.find((trip) => trip.routeId === routeId);
  if (routeId && !routeTrip) throw new FeedError('invalid_trip', `unknown rail route "${routeId}"`);

  const lines = day.release.network.lines.filter(({ id }) => !routeTrip || id === routeTrip.lineId);
  const line = findMinimum(lines, (other) => -listStationIndexes(other, calls).length);
  const [firstIndex, secondIndex] = line ? listStationIndexes(line, calls) : [];
  if (!line || firstIndex === undefined || secondIndex === undefined) {
    throw new FeedError('invalid_trip', 'it is added, and has no two timed stops on one line');
  }
  const destination = day.release.getStation(calls.at(-1)!.stationId)!.name;
  return {
    day,
    calls: calls.map((call) => ({ ...call, destination })),
    trip: {
      id: tripId,
      lineId: line.id,
      direction: firstIndex < secondIndex ? 'down' : 'up',
      trainType: routeTrip?.trainType ?? null,
      cars: replacedTrip?.cars ?? null,
      destination,
    },
  };
}

/** Builds a `DUPLICATED` trip: a timetabled one under a new id, at a new start time. */
export function buildDuplicatedTrip(context: MatchContext, update: TripUpdate): TripInstance {
  const { tripId, startDate, startTime } = update.tripProperties ?? {};
  const date = parseStartDate(startDate);
  const startSeconds = parseFeedTime(startTime ?? '');
  if (!tripId || !date || startSeconds === null) {
    throw new FeedError('invalid_trip', 'trip_properties needs trip_id, start_date and start_time');
  }
  const day = context.timetable.getServiceDay(date);
  const [original] = day.release.getTripsByFeedId(update.trip.tripId ?? '');
  if (!original) throw new FeedError('unknown_trip', 'the duplicated trip is not in the timetable');
  const calls = original.getCalls();
  const shiftSeconds = startSeconds - calls[0]!.departureSeconds;
  return {
    day,
    trip: { ...original, id: tripId },
    calls: calls.map((call) => ({
      ...call,
      arrivalSeconds: call.arrivalSeconds + shiftSeconds,
      departureSeconds: call.departureSeconds + shiftSeconds,
    })),
  };
}

function findServiceDay({ timetable, observedAtMs }: MatchContext, update: TripUpdate): ServiceDay {
  const timesMs = (update.stopTimeUpdate ?? [])
    .flatMap(({ arrival, departure }) => [arrival, departure])
    .flatMap((event) => (event?.time ? event.time * 1000 : []));
  if (timesMs.some((timeMs) => Math.abs(timeMs - observedAtMs) > MAX_ADDED_TRIP_DISTANCE_MS)) {
    throw new FeedError('invalid_trip', "its times are over a week from the feed's timestamp");
  }
  return timetable.getServiceDay(getServiceDate(timesMs[0] ?? observedAtMs, timetable.utcOffsets));
}

function buildCalls(day: ServiceDay, { stopTimeUpdate = [] }: TripUpdate): Call[] {
  const getScheduledSeconds = (event?: StopTimeEvent) =>
    event?.time ? event.time - (event.delay ?? 0) - day.startMs / 1000 : undefined;

  return stopTimeUpdate.flatMap(({ stopId, stopSequence, arrival, departure }, index) => {
    const stop = day.release.getStop(stopId ?? '');
    const departureSeconds = getScheduledSeconds(departure) ?? getScheduledSeconds(arrival);
    if (!stop || departureSeconds === undefined) return [];
    return {
      stopId: stop.id,
      stationId: stop.stationId,
      platform: stop.platform,
      stopSequence: stopSequence ?? index,
      arrivalSeconds: getScheduledSeconds(arrival) ?? departureSeconds,
      departureSeconds,
      isTimed: true,
      canBoard: true,
      canAlight: true,
      destination: '',
    };
  });
}

/** The indexes in `line.stationIds` of the calls that are on the line. */
function listStationIndexes(line: Line, calls: Call[]): number[] {
  return calls.map((call) => line.stationIds.indexOf(call.stationId)).filter((index) => index >= 0);
}
