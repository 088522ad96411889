import { getOrInsert, groupBy } from '@ekimae/contract/collections';
import type { Station } from '@ekimae/contract/network';
import { secondsInMinute } from 'date-fns/constants';

import type { BusPattern, BusTimetable, ImportedStop } from './busTimetable';
import { type BusCall, type BusTrip, readBusTrips } from './readBusTrips';
import { IMPORT_RADIUS_METRES } from './stationStops';
import { findDateRange, getStartDate } from '../gtfs/dateRange';
import { getDistanceMetres } from '../gtfs/distance';
import { openFeed } from '../gtfs/Feed';
import { createFeedError, createFeedLimitError } from '../gtfs/feedError';
import { readServices } from '../gtfs/services';
import {
  type FeedStop,
  readAgency,
  readFeedInfo,
  readFrequencies,
  readStops,
} from '../gtfs/tables';

const MAX_DEPARTURE_COUNT = 2_000_000;

export async function readBusTimetable(
  zip: Buffer,
  stations: Station[],
  today: string,
): Promise<BusTimetable> {
  const feed = await openFeed(zip);
  const agency = await readAgency(feed);
  const feedInfo = await readFeedInfo(feed);
  const services = await readServices(feed);
  const feedStops = await readStops(feed);
  const nearbyStops = new Set(
    [...feedStops.values()].filter((stop) =>
      stations.some((station) => getDistanceMetres(station, stop) <= IMPORT_RADIUS_METRES),
    ),
  );
  const trips = await readBusTrips(feed, { stops: feedStops, nearbyStops, services });
  const stops = collectStops(trips, await readFrequencies(feed));
  if (stops.length === 0) {
    throw createFeedError(`No bus leaves from within ${IMPORT_RADIUS_METRES} m of any station.`);
  }
  const tripsByServiceId = [...groupBy(trips, ({ serviceId }) => serviceId)];
  const dateRange = findDateRange(
    new Map(tripsByServiceId.map(([id, serviceTrips]) => [services.get(id)!, serviceTrips.length])),
    today,
  );
  return {
    publisher: feedInfo?.publisher || agency.name,
    timeZone: agency.timeZone,
    startDate: getStartDate(dateRange, feedInfo),
    endDate: dateRange.lastDate,
    stationIds: stations.map(({ id }) => id),
    services: Object.fromEntries(tripsByServiceId.map(([id]) => [id, services.get(id)!])),
    stops,
  };
}

/** Spreads untimed stops evenly between the timed ones, rounding down so that no bus is missed. */
function getCallSeconds(calls: BusCall[], index: number): number | null {
  const timedSeconds = calls[index]?.seconds ?? null;
  if (timedSeconds !== null) return timedSeconds;
  const fromIndex = calls.findLastIndex(({ seconds }, other) => other < index && seconds !== null);
  const toIndex = calls.findIndex(({ seconds }, other) => other > index && seconds !== null);
  const fromSeconds = calls[fromIndex]?.seconds ?? null;
  const toSeconds = calls[toIndex]?.seconds ?? null;
  if (fromSeconds === null || toSeconds === null) return null;
  const fraction = (index - fromIndex) / (toIndex - fromIndex);
  const seconds = fromSeconds + (toSeconds - fromSeconds) * fraction;
  return Math.floor(seconds / secondsInMinute) * secondsInMinute;
}

/** Every call that riders can board, except the trip's last. */
function listBoardings({ calls, headsign }: BusTrip) {
  return calls.slice(0, -1).flatMap(({ stop, boardingHeadsign }, index) => {
    const seconds = boardingHeadsign === null ? null : getCallSeconds(calls, index);
    if (seconds === null) return [];
    const destination = boardingHeadsign || headsign || (calls.at(-1)?.stop.name ?? '');
    return [{ stop, seconds, destination }];
  });
}

function collectStops(trips: BusTrip[], runStartsByTripId: Map<string, number[]>): ImportedStop[] {
  const patternsByStop = new Map<FeedStop, Map<string, BusPattern>>();
  let departureCount = 0;
  for (const trip of trips) {
    const { serviceId, route } = trip;
    const firstSeconds = trip.calls[0]?.seconds ?? 0;
    const runOffsets = runStartsByTripId.get(trip.id)?.map((start) => start - firstSeconds) ?? [0];
    for (const { stop, seconds, destination } of listBoardings(trip)) {
      departureCount += runOffsets.length;
      if (departureCount > MAX_DEPARTURE_COUNT) {
        throw createFeedLimitError('Too many buses leave near the stations', MAX_DEPARTURE_COUNT);
      }
      const patterns = getOrInsert(patternsByStop, stop, () => new Map<string, BusPattern>());
      const key = [serviceId, route, destination].join('\n');
      const pattern = getOrInsert<string, BusPattern>(patterns, key, () => ({
        serviceId,
        route,
        destination,
        departureSeconds: [],
      }));
      for (const offset of runOffsets) pattern.departureSeconds.push(seconds + offset);
    }
  }
  return [...patternsByStop].map(([{ id, name, platformCode, lat, lon }, patterns]) => ({
    id,
    name,
    bay: platformCode,
    lat,
    lon,
    patterns: [...patterns.values()].map((pattern) => ({
      ...pattern,
      departureSeconds: [...new Set(pattern.departureSeconds)].sort((a, b) => a - b),
    })),
  }));
}
