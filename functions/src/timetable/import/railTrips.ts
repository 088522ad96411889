import { secondsInHour } from 'date-fns/constants';

import type { Feed } from '../../gtfs/Feed';
import { createFeedError, createFeedLimitError, createValueError } from '../../gtfs/feedError';
import type { FeedRow } from '../../gtfs/FeedRow';
import { formatFeedTime } from '../../gtfs/feedTime';
import { parseHeadsign } from '../../gtfs/headsign';
import type { Service } from '../../gtfs/services';
import type { FeedRoute, FeedStop } from '../../gtfs/tables';
import { CALL_FLAGS } from '../releaseData';

export const MAX_CALL_COUNT = 1_500_000;
const MAX_TRIP_COUNT = 300_000;
const MAX_CALLS_PER_TRIP = 500;
const BOARDING_TYPES = [0, 1, 2, 3];
const NO_BOARDING_TYPE = 1;

export interface FeedCall {
  rowNumber: number;
  stop: FeedStop;
  stopSequence: number;
  arrivalSeconds: number;
  departureSeconds: number;
  headsign: string;
  /** `CALL_FLAGS`. */
  flags: number;
}

export interface FeedTrip {
  id: string;
  shortName: string;
  route: FeedRoute;
  service: Service;
  directionId: number | null;
  headsign: string;
  /** Ascending by `stopSequence`. */
  calls: FeedCall[];
}

interface FeedTables {
  routes: ReadonlyMap<string, FeedRoute>;
  stops: ReadonlyMap<string, FeedStop>;
  services: ReadonlyMap<string, Service>;
  frequencies: ReadonlyMap<string, number[]>;
}

/** Trams, metros, railways, funiculars and monorails, as basic or extended route types. */
export function isRailRoute({ type }: FeedRoute): boolean {
  const extendedGroup = Math.floor(type / 100);
  return [0, 1, 2, 5, 7, 12].includes(type) || [1, 3, 4, 5, 6, 9, 14].includes(extendedGroup);
}

/** The calls at which a train stops. Its last call counts, since it is the destination. */
export function listStoppingCalls({ calls }: FeedTrip): FeedCall[] {
  return calls.filter((call, index) => isPassengerStop(call) || index === calls.length - 1);
}

/** Adds a warning that counts `tripIds`, unless there are none. */
export function warnOfTrips(warnings: string[], tripIds: string[], problem: string): void {
  if (tripIds.length === 0) return;
  warnings.push(`Trips ${problem}: ${tripIds.length}, such as "${tripIds[0]}".`);
}

/** The passenger trips of rail routes that have at least two stop times, one of them timed. */
export async function readRailTrips(
  feed: Feed,
  tables: FeedTables,
  warnings: string[],
): Promise<FeedTrip[]> {
  const tripsById = await readTrips(feed, tables);
  const unknownId = [...tables.frequencies.keys()].find((id) => !tripsById.has(id));
  if (unknownId)
    throw createFeedError(`frequencies.txt: trip_id "${unknownId}" is not in trips.txt.`);
  await readCalls(feed, tripsById, tables.stops);

  const trips: FeedTrip[] = [];
  const incompleteIds: string[] = [];
  const backwardIds: string[] = [];
  for (const trip of tripsById.values()) {
    if (!trip) continue;
    if (trip.calls.length < 2 || !trip.calls.some(isTimed)) {
      incompleteIds.push(trip.id);
      continue;
    }
    // An empty train's depot would otherwise become a station.
    if (!trip.calls.some(isPassengerStop)) continue;
    sortCalls(trip);
    interpolateTimes(trip.calls);
    if (!checkTimeOrder(trip)) backwardIds.push(trip.id);
    trips.push(trip);
  }
  warnOfTrips(warnings, incompleteIds, 'left out for having under two stop times or no times');
  warnOfTrips(warnings, backwardIds, 'whose times go backwards');
  return trips;
}

/** A trip that is not on a rail route maps to null. */
async function readTrips(feed: Feed, { routes, services }: FeedTables) {
  const tripsById = new Map<string, FeedTrip | null>();
  await feed.readTable('trips.txt', ['route_id', 'service_id', 'trip_id'], (row) => {
    if (tripsById.size === MAX_TRIP_COUNT) {
      throw createFeedLimitError('trips.txt has too many trips', MAX_TRIP_COUNT);
    }
    const id = row.getUniqueId('trip_id', tripsById);
    const route = row.getReference('route_id', routes, 'routes.txt');
    if (!isRailRoute(route)) {
      tripsById.set(id, null);
      return;
    }
    tripsById.set(id, {
      id,
      shortName: row.getText('trip_short_name'),
      route,
      service: row.getReference('service_id', services, 'calendar.txt or calendar_dates.txt'),
      directionId: row.getText('direction_id') ? row.getChoice('direction_id', [0, 1]) : null,
      headsign: parseHeadsign(row.getDisplayText('trip_headsign')),
      calls: [],
    });
  });
  return tripsById;
}

async function readCalls(
  feed: Feed,
  tripsById: ReadonlyMap<string, FeedTrip | null>,
  stops: FeedTables['stops'],
): Promise<void> {
  // Each distinct headsign is parsed and held once, however many rows repeat it.
  const headsigns = new Map([['', '']]);
  function getHeadsign(row: FeedRow): string {
    const text = row.getText('stop_headsign');
    if (!headsigns.has(text))
      headsigns.set(text, parseHeadsign(row.getDisplayText('stop_headsign')));
    return headsigns.get(text)!;
  }

  let callCount = 0;
  const columns = ['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence'];
  await feed.readTable('stop_times.txt', columns, (row) => {
    const trip = row.getReference('trip_id', tripsById, 'trips.txt');
    if (!trip) return;
    if (++callCount > MAX_CALL_COUNT) {
      throw createFeedLimitError('stop_times.txt has too many rail stop times', MAX_CALL_COUNT);
    }
    if (trip.calls.length === MAX_CALLS_PER_TRIP) {
      throw createFeedLimitError(`Trip "${trip.id}" has too many stop times`, MAX_CALLS_PER_TRIP);
    }
    const arrivalSeconds = row.getSeconds('arrival_time');
    const departureSeconds = row.getSeconds('departure_time') ?? arrivalSeconds;
    const isAllowed = (column: string) =>
      row.getChoice(column, BOARDING_TYPES, 0) !== NO_BOARDING_TYPE;
    trip.calls.push({
      rowNumber: row.rowNumber,
      stop: row.getReference('stop_id', stops, 'stops.txt as a stop or station'),
      stopSequence: row.getInteger('stop_sequence'),
      arrivalSeconds: arrivalSeconds ?? departureSeconds ?? 0,
      departureSeconds: departureSeconds ?? 0,
      headsign: getHeadsign(row),
      flags:
        (departureSeconds === null ? 0 : CALL_FLAGS.isTimed) |
        (isAllowed('pickup_type') ? CALL_FLAGS.canBoard : 0) |
        (isAllowed('drop_off_type') ? CALL_FLAGS.canAlight : 0),
    });
  });
}

function isTimed({ flags }: FeedCall): boolean {
  return (flags & CALL_FLAGS.isTimed) !== 0;
}

function isPassengerStop({ flags }: FeedCall): boolean {
  return (flags & (CALL_FLAGS.canBoard | CALL_FLAGS.canAlight)) !== 0;
}

function sortCalls({ id, calls }: FeedTrip): void {
  calls.sort((left, right) => left.stopSequence - right.stopSequence);
  const duplicate = calls.find(
    (call, index) => index > 0 && call.stopSequence === calls[index - 1]!.stopSequence,
  );
  if (!duplicate) return;
  const value = String(duplicate.stopSequence);
  throw createCallError(duplicate, 'stop_sequence', value, `appears twice in trip "${id}"`);
}

/** Spaces untimed calls evenly between the timed ones around them. */
function interpolateTimes(calls: FeedCall[]): void {
  calls.forEach((call, index) => {
    if (isTimed(call)) return;
    const nextIndex = calls.findIndex((other, otherIndex) => otherIndex > index && isTimed(other));
    const toSeconds = calls[nextIndex]?.arrivalSeconds ?? calls[index - 1]!.departureSeconds;
    const fromSeconds = calls[index - 1]?.departureSeconds ?? toSeconds;
    const stepCount = Math.max(nextIndex - index, 0) + 1;
    call.arrivalSeconds = fromSeconds + Math.round((toSeconds - fromSeconds) / stepCount);
    call.departureSeconds = call.arrivalSeconds;
  });
}

/**
 * Returns whether the trip's times never decrease. Published feeds have small slips, which are
 * tolerated; a clock that wraps at midnight would put trains on the wrong day, and is an error.
 */
function checkTimeOrder({ id, calls }: FeedTrip): boolean {
  let previousSeconds = 0;
  let isOrdered = true;
  for (const call of calls) {
    if (!isTimed(call)) continue;
    if (previousSeconds - call.departureSeconds > 12 * secondsInHour) {
      const problem = `is before the previous stop's time in trip "${id}"; write a time after midnight as 24:00:00 or later`;
      throw createCallError(call, 'departure_time', formatFeedTime(call.departureSeconds), problem);
    }
    isOrdered &&= previousSeconds <= call.departureSeconds;
    previousSeconds = call.departureSeconds;
  }
  return isOrdered;
}

function createCallError({ rowNumber }: FeedCall, column: string, value: string, problem: string) {
  return createValueError({ fileName: 'stop_times.txt', rowNumber, column, value }, problem);
}
