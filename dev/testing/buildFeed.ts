import type { ImportReport, ImportRequest } from '@ekimae/contract/releases';
import type { AxiosInstance, AxiosResponse } from 'axios';
import { strToU8, zipSync } from 'fflate';

type Row = Record<string, string | number | undefined>;

/** A table is a list of rows, or the file's exact text. Null leaves the file out. */
export type FeedTables = Record<string, Row[] | string | null>;

export interface TestTrip {
  id: string;
  /** Each is `stop_id HH:MM` or `stop_id HH:MM:SS`, or a row of stop_times.txt. */
  calls: (string | Row)[];
  routeId?: string;
  serviceId?: string;
  /** 0, the default, is `down`. Null leaves it empty. */
  directionId?: 0 | 1 | null;
  headsign?: string;
}

export interface TestFeed {
  trips?: TestTrip[];
  timeZone?: string;
  /** `YYYYMMDD`. */
  startDate?: string;
  endDate?: string;
  /** Replaces or adds files, such as `{ 'stops.txt': [...] }`. */
  tables?: FeedTables;
}

const DEFAULT_TRIPS: TestTrip[] = [
  { id: 'down-1', calls: ['A 14:00', 'B 14:10', 'C 14:20'] },
  { id: 'up-1', directionId: 1, calls: ['C 14:30', 'B 14:40', 'A 14:50'] },
];

const DAY_COLUMNS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const SERVICE_DAYS = { daily: '1111111', weekday: '1111100', weekend: '0000011' };

/**
 * The files of a small GTFS feed. Stops and routes are derived from `trips`: stop `A` is
 * `Station A`, about 1 km from the previous one, and the default route `L1` is `Line L1`. The
 * services are `daily` (the default), `weekday` and `weekend`.
 */
export function buildFeedFiles({
  trips = DEFAULT_TRIPS,
  timeZone = 'Asia/Tokyo',
  startDate = '20230101',
  endDate = '20301231',
  tables = {},
}: TestFeed = {}): Record<string, string> {
  const stopTimes = trips.flatMap(({ id, calls }) =>
    calls.map((call, index): Row => ({ trip_id: id, stop_sequence: index + 1, ...toRow(call) })),
  );
  const tripRows = trips.map(({ id, routeId = 'L1', serviceId = 'daily', ...trip }) => ({
    route_id: routeId,
    service_id: serviceId,
    trip_id: id,
    direction_id: trip.directionId === null ? '' : (trip.directionId ?? 0),
    trip_headsign: trip.headsign,
  }));
  const allTables: FeedTables = {
    'agency.txt': [
      {
        agency_name: 'Test Railway',
        agency_url: 'https://example.test',
        agency_timezone: timeZone,
      },
    ],
    'stops.txt': [...new Set(stopTimes.map((row) => row.stop_id))].map((id, index) => ({
      stop_id: id,
      stop_name: `Station ${id}`,
      stop_lat: 35,
      stop_lon: (139 + index / 100).toFixed(2),
    })),
    'routes.txt': [...new Set(tripRows.map((row) => row.route_id))].map((id) => ({
      route_id: id,
      route_long_name: `Line ${id}`,
      route_type: 2,
    })),
    'calendar.txt': Object.entries(SERVICE_DAYS).map(([id, days]) => ({
      service_id: id,
      ...Object.fromEntries(DAY_COLUMNS.map((column, index) => [column, days[index]])),
      start_date: startDate,
      end_date: endDate,
    })),
    'trips.txt': tripRows,
    'stop_times.txt': stopTimes,
    ...tables,
  };
  return Object.fromEntries(
    Object.entries(allTables).flatMap(([name, table]) =>
      table === null ? [] : [[name, typeof table === 'string' ? table : formatCsv(table)]],
    ),
  );
}

export function zipFiles(files: Record<string, string | Uint8Array>): Buffer {
  const entries = Object.entries(files).map(([name, content]) => [
    name,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

/** The zip of `buildFeedFiles`. */
export function buildFeed(feed: TestFeed = {}): Buffer {
  return zipFiles(buildFeedFiles(feed));
}

type ImportOptions = Omit<ImportRequest, 'feedBase64'>;

/** Posts a feed to operatorApi. */
export function postFeed(
  server: { operator: AxiosInstance },
  feed: TestFeed | Buffer = {},
  options: ImportOptions = {},
): Promise<AxiosResponse> {
  const feedBase64 = (Buffer.isBuffer(feed) ? feed : buildFeed(feed)).toString('base64');
  return server.operator.post('/v1/releases', { feedBase64, ...options });
}

/** Like `postFeed`, but rejects unless the import succeeds. */
export async function importFeed(...args: Parameters<typeof postFeed>): Promise<ImportReport> {
  const { status, data } = await postFeed(...args);
  if (status >= 300) throw new Error(`The import answered ${status}: ${JSON.stringify(data)}`);
  return data;
}

function toRow(call: string | Row): Row {
  if (typeof call !== 'string') return call;
  const [stopId, time = ''] = call.split(' ');
  const fullTime = time.replace(/^\d+:\d+$/, '$&:00');
  return { stop_id: stopId, arrival_time: fullTime, departure_time: fullTime };
}

function formatCsv(rows: Row[]): string {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const quote = (value: Row[string] = '') =>
    /[",\n]/.test(String(value)) ? `"${String(value).replaceAll('"', '""')}"` : value;
  const lines = rows.map((row) => columns.map((column) => quote(row[column])).join(','));
  return [columns.join(','), ...lines, ''].join('\n');
}
