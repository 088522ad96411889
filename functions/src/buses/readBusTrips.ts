import { getOrInsert } from '@ekimae/contract/collections';

import type { Feed } from '../gtfs/Feed';
import { createFeedError, createFeedLimitError } from '../gtfs/feedError';
import { parseHeadsign } from '../gtfs/headsign';
import type { Service } from '../gtfs/services';
import { type FeedStop, readRoutes } from '../gtfs/tables';

const MAX_CALL_COUNT = 3_000_000;
const NO_PICKUP_TYPE = 1;

export interface BusCall {
  sequence: number;
  stop: FeedStop;
  /** Null at a stop that the feed leaves untimed. */
  seconds: number | null;
  /** The `stop_headsign` of a call that riders can board at a nearby stop. Null for other calls. */
  boardingHeadsign: string | null;
}

export interface BusTrip {
  id: string;
  serviceId: string;
  route: string;
  headsign: string;
  /** Ascending by `sequence`. */
  calls: BusCall[];
}

interface FeedReferences {
  stops: ReadonlyMap<string, FeedStop>;
  nearbyStops: ReadonlySet<FeedStop>;
  services: ReadonlyMap<string, Service>;
}

/** Bus and trolleybus, and the extended types for coach, bus and trolleybus. */
function isBusRouteType(type: number): boolean {
  return type === 3 || type === 11 || (type >= 200 && type < 300) || (type >= 700 && type <= 800);
}

/** Trips of other modes map to null. */
async function readTrips(feed: Feed, { services }: FeedReferences) {
  const routes = await readRoutes(feed);
  if (![...routes.values()].some(({ type }) => isBusRouteType(type))) {
    throw createFeedError('routes.txt has no bus route (route_type 3, 11, 200-299 or 700-800).');
  }
  const trips = new Map<string, BusTrip | null>();
  await feed.readTable('trips.txt', ['route_id', 'service_id', 'trip_id'], (row) => {
    const id = row.getUniqueId('trip_id', trips);
    const route = row.getReference('route_id', routes, 'routes.txt');
    row.getReference('service_id', services, 'calendar.txt or calendar_dates.txt');
    const trip: BusTrip = {
      id,
      serviceId: row.getText('service_id'),
      // Japanese feeds write route numbers in full-width digits, which take twice the room.
      route: (route.shortName || route.longName).normalize('NFKC'),
      headsign: parseHeadsign(row.getText('trip_headsign')),
      calls: [],
    };
    trips.set(id, isBusRouteType(route.type) ? trip : null);
  });
  return trips;
}

/** The bus trips that riders can board at one of `nearbyStops`. */
export async function readBusTrips(feed: Feed, references: FeedReferences): Promise<BusTrip[]> {
  const trips = await readTrips(feed, references);
  // One string per distinct headsign: a field is a slice that keeps its part of the file in memory.
  const headsigns = new Map<string, string>();
  const getHeadsign = (text: string) => getOrInsert(headsigns, text, () => parseHeadsign(text));

  let callCount = 0;
  await feed.readTable('stop_times.txt', ['trip_id', 'stop_id', 'stop_sequence'], (row) => {
    const trip = row.getReference('trip_id', trips, 'trips.txt');
    // The rows of on-demand services name an area instead of a stop.
    if (!trip || !row.getText('stop_id')) return;
    if (++callCount > MAX_CALL_COUNT) {
      throw createFeedLimitError('stop_times.txt has too many bus rows', MAX_CALL_COUNT);
    }
    const stop = row.getReference('stop_id', references.stops, 'stops.txt');
    const canBoard =
      references.nearbyStops.has(stop) && row.getInteger('pickup_type', 0) !== NO_PICKUP_TYPE;
    trip.calls.push({
      sequence: row.getInteger('stop_sequence'),
      stop,
      seconds: row.getSeconds('departure_time') ?? row.getSeconds('arrival_time'),
      boardingHeadsign: canBoard ? getHeadsign(row.getText('stop_headsign')) : null,
    });
  });

  return [...trips.values()]
    .filter((trip) => trip !== null)
    .filter(({ calls }) => calls.some(({ boardingHeadsign }) => boardingHeadsign !== null))
    .map((trip) => ({ ...trip, calls: trip.calls.sort((a, b) => a.sequence - b.sequence) }));
}
