import { formatInstant, shiftDate } from '@ekimae/contract/serviceTime';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import { getSampleLine, SAMPLE_RAILWAY_NAME, SAMPLE_TIME_ZONE, SAMPLE_TRAIN_TYPES } from './lines';
import { getRouteId, SERVICE_PATTERNS } from './servicePatterns';
import { getSampleStation, SAMPLE_STATIONS } from './stations';
import { createSampleTrips, formatGtfsTime, type SampleTrip } from './trips';

const VALID_DAYS_BEFORE = 60;
const VALID_DAYS_AFTER = 300;
const RAILWAY_URL = 'https://example.com/minato-railway';
const RAIL_ROUTE_TYPE = 2;

export type Row = Record<string, string | number>;

export function formatCsv(rows: Row[]): Uint8Array {
  return strToU8(Papa.unparse(rows));
}

const getPlatformStopId = (stationId: string, platform: string) => `${stationId}-${platform}`;

function createStopRows(): Row[] {
  return SAMPLE_STATIONS.flatMap(({ id, name, lat, lon, platforms }) => {
    const stationRow = {
      stop_id: id,
      stop_name: name,
      stop_lat: lat,
      stop_lon: lon,
      location_type: 1,
      parent_station: '',
      platform_code: '',
    };
    const platformRows = platforms.map(({ number }) => ({
      ...stationRow,
      stop_id: getPlatformStopId(id, number),
      location_type: 0,
      parent_station: id,
      platform_code: number,
    }));
    return [stationRow, ...platformRows];
  });
}

function createRouteRows(): Row[] {
  return SERVICE_PATTERNS.map((pattern) => {
    const line = getSampleLine(pattern.lineId);
    return {
      route_id: getRouteId(pattern),
      route_short_name: line.code,
      route_long_name: `${line.name} ${SAMPLE_TRAIN_TYPES[pattern.trainTypeId].name}`,
      route_type: RAIL_ROUTE_TYPE,
      route_color: line.colour.slice(1),
    };
  });
}

export function createCalendarRows(nowMs: number): Row[] {
  const today = formatInstant(nowMs).slice(0, 10);
  const createRow = (serviceId: string, weekday: number, weekend: number) => ({
    service_id: serviceId,
    monday: weekday,
    tuesday: weekday,
    wednesday: weekday,
    thursday: weekday,
    friday: weekday,
    saturday: weekend,
    sunday: weekend,
    start_date: shiftDate(today, -VALID_DAYS_BEFORE).replaceAll('-', ''),
    end_date: shiftDate(today, VALID_DAYS_AFTER).replaceAll('-', ''),
  });
  return [createRow('weekday', 1, 0), createRow('holiday', 0, 1)];
}

function createTripRow({ id, routeId, dayType, direction, calls }: SampleTrip): Row {
  return {
    route_id: routeId,
    service_id: dayType,
    trip_id: id,
    trip_headsign: getSampleStation(calls.at(-1)!.stationId).name,
    direction_id: direction === 'down' ? 0 : 1,
  };
}

function createStopTimeRows({ id, calls }: SampleTrip): Row[] {
  return calls.map((call, index) => ({
    trip_id: id,
    arrival_time: formatGtfsTime(call.arrivalSeconds),
    departure_time: formatGtfsTime(call.departureSeconds),
    stop_id: getPlatformStopId(call.stationId, call.platform),
    stop_sequence: index + 1,
  }));
}

/** The sample network's GTFS Schedule zip, valid around `nowMs`. */
export function createSampleFeed(nowMs: number): Buffer {
  const trips = createSampleTrips();
  const agencyRow = {
    agency_name: SAMPLE_RAILWAY_NAME,
    agency_url: RAILWAY_URL,
    agency_timezone: SAMPLE_TIME_ZONE,
    agency_lang: 'en',
  };
  const files = {
    'agency.txt': formatCsv([agencyRow]),
    'stops.txt': formatCsv(createStopRows()),
    'routes.txt': formatCsv(createRouteRows()),
    'calendar.txt': formatCsv(createCalendarRows(nowMs)),
    'trips.txt': formatCsv(trips.map(createTripRow)),
    'stop_times.txt': formatCsv(trips.flatMap(createStopTimeRows)),
  };
  return Buffer.from(zipSync(files, { level: 1 }));
}
