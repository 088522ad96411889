import type { Coordinates } from './distance';
import type { Feed } from './Feed';
import { createFeedError, createFeedLimitError, createValueError } from './feedError';
import type { FeedRow } from './FeedRow';

const MAX_FREQUENCY_RUN_COUNT = 200_000;
const STATION_LOCATION_TYPE = 1;

export interface Agency {
  name: string;
  timeZone: string;
}

export interface FeedInfo {
  publisher: string;
  version: string | null;
  startDate: string | null;
}

export interface FeedStop extends Coordinates {
  id: string;
  name: string;
  code: string;
  /** 0 for a stop or platform, 1 for a station. */
  locationType: number;
  parentId: string | null;
  platformCode: string | null;
}

export interface FeedRoute {
  id: string;
  shortName: string;
  longName: string;
  /** `#RRGGBB`. Null if empty or white, which is the GTFS default. */
  colour: string | null;
  type: number;
}

/** The first agency. GTFS requires all of them to share its time zone. */
export async function readAgency(feed: Feed): Promise<Agency> {
  let agency: Agency | undefined;
  await feed.readTable('agency.txt', ['agency_name', 'agency_timezone'], (row) => {
    agency ??= { name: row.getRequiredText('agency_name'), timeZone: getTimeZone(row) };
  });
  if (!agency) throw createFeedError('agency.txt has no rows.');
  return agency;
}

export async function readFeedInfo(feed: Feed): Promise<FeedInfo | undefined> {
  let info: FeedInfo | undefined;
  await feed.readOptionalTable('feed_info.txt', [], (row) => {
    info ??= {
      publisher: row.getText('feed_publisher_name'),
      version: row.getText('feed_version') || null,
      startDate: row.getText('feed_start_date') ? row.getDate('feed_start_date') : null,
    };
  });
  return info;
}

/** Stops and stations in file order. Entrances, nodes and boarding areas are left out. */
export async function readStops(feed: Feed): Promise<Map<string, FeedStop>> {
  const stops = new Map<string, FeedStop>();
  const parentReferences: { rowNumber: number; value: string }[] = [];
  await feed.readTable('stops.txt', ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'], (row) => {
    const locationType = row.getChoice('location_type', [0, 1, 2, 3, 4], 0);
    if (locationType > STATION_LOCATION_TYPE) return;
    const id = row.getUniqueId('stop_id', stops);
    const name = row.getDisplayText('stop_name');
    if (!name) throw row.createError('stop_name', 'must not be empty');
    const parentId = (locationType === 0 && row.getText('parent_station')) || null;
    if (parentId) parentReferences.push({ rowNumber: row.rowNumber, value: parentId });
    stops.set(id, {
      id,
      name,
      code: row.getText('stop_code'),
      lat: row.getCoordinate('stop_lat', 90),
      lon: row.getCoordinate('stop_lon', 180),
      locationType,
      parentId,
      platformCode: row.getText('platform_code') || null,
    });
  });
  const dangling = parentReferences.find(({ value }) => !stops.has(value));
  if (dangling) {
    const location = { fileName: 'stops.txt', column: 'parent_station', ...dangling };
    throw createValueError(location, 'is not a station in stops.txt');
  }
  return stops;
}

export async function readRoutes(feed: Feed): Promise<Map<string, FeedRoute>> {
  const routes = new Map<string, FeedRoute>();
  await feed.readTable('routes.txt', ['route_id', 'route_type'], (row) => {
    const id = row.getUniqueId('route_id', routes);
    routes.set(id, {
      id,
      shortName: row.getDisplayText('route_short_name'),
      longName: row.getDisplayText('route_long_name'),
      colour: getRouteColour(row),
      type: row.getInteger('route_type'),
    });
  });
  return routes;
}

/** The ascending start times of the runs of each trip in frequencies.txt. */
export async function readFrequencies(feed: Feed): Promise<Map<string, number[]>> {
  const startsByTripId = new Map<string, Set<number>>();
  let runCount = 0;
  const columns = ['trip_id', 'start_time', 'end_time', 'headway_secs'];
  await feed.readOptionalTable('frequencies.txt', columns, (row) => {
    const tripId = row.getRequiredText('trip_id');
    const startSeconds = row.getRequiredSeconds('start_time');
    const endSeconds = row.getRequiredSeconds('end_time');
    const headwaySeconds = row.getInteger('headway_secs');
    if (headwaySeconds === 0) throw row.createError('headway_secs', 'must be positive');
    if (endSeconds < startSeconds) throw row.createError('end_time', 'is before start_time');

    const starts = startsByTripId.get(tripId) ?? new Set();
    startsByTripId.set(tripId, starts);
    for (let seconds = startSeconds; seconds < endSeconds; seconds += headwaySeconds) {
      if (++runCount > MAX_FREQUENCY_RUN_COUNT) {
        throw createFeedLimitError('frequencies.txt has too many runs', MAX_FREQUENCY_RUN_COUNT);
      }
      starts.add(seconds);
    }
  });
  return new Map(
    [...startsByTripId].map(([tripId, starts]) => [tripId, [...starts].sort((a, b) => a - b)]),
  );
}

function getTimeZone(row: FeedRow): string {
  const timeZone = row.getRequiredText('agency_timezone');
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return timeZone;
  } catch {
    throw row.createError('agency_timezone', 'is not an IANA time zone such as Asia/Tokyo');
  }
}

function getRouteColour(row: FeedRow): string | null {
  const digits = row.getText('route_color').replace(/^#/, '').toUpperCase();
  if (digits === '' || digits === 'FFFFFF') return null;
  if (/^[0-9A-F]{6}$/.test(digits)) return `#${digits}`;
  throw row.createError('route_color', 'is not six hexadecimal digits');
}
