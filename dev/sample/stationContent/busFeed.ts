import { zipSync } from 'fflate';

import { SAMPLE_TIME_ZONE } from '../lines';
import { createCalendarRows, formatCsv, type Row } from '../sampleFeed';
import { SAMPLE_STATIONS } from '../stations';
import { formatGtfsTime } from '../trips';
import { createBusStops, type SampleBusStop } from './busStops';

const BUS_ROUTE_TYPE = 3;
const RUNNING_TIME_SECONDS = 1200;
/** Every route ends here, far from any station. The headsigns name the destinations. */
const TERMINUS = { id: 'bus-terminus', name: 'Bus Terminus', lat: 36.6, lon: 139.2 };
const SERVICES = [
  { serviceId: 'weekday', headwayMinutes: [15, 20, 30], endTime: '24:30:00' },
  { serviceId: 'holiday', headwayMinutes: [20, 30, 40], endTime: '22:30:00' },
];

function createStopRow({ id, name, lat, lon, bay = '' }: Omit<SampleBusStop, 'destinations'>): Row {
  return { stop_id: id, stop_name: name, stop_lat: lat, stop_lon: lon, platform_code: bay };
}

function createTrips(stops: SampleBusStop[]) {
  const routes = stops.flatMap(({ id, destinations }) =>
    destinations.map((destination) => ({ stopId: id, destination })),
  );
  return routes.flatMap((route, index) =>
    SERVICES.map(({ serviceId, headwayMinutes, endTime }) => ({
      ...route,
      id: `${index}-${serviceId}`,
      routeId: String(11 + (index % 79)),
      serviceId,
      startSeconds: (6 * 60 + ((index * 7) % 15)) * 60,
      headwaySeconds: headwayMinutes[index % headwayMinutes.length]! * 60,
      endTime,
    })),
  );
}

/** The GTFS zip of the buses around the sample network, valid around `nowMs`. */
export function createSampleBusFeed(nowMs: number): Buffer {
  const stops = SAMPLE_STATIONS.flatMap(createBusStops);
  const trips = createTrips(stops);
  const files = {
    'agency.txt': formatCsv([
      {
        agency_name: 'Minato Bus',
        agency_url: 'https://example.com/minato-bus',
        agency_timezone: SAMPLE_TIME_ZONE,
      },
    ]),
    'stops.txt': formatCsv([...stops, TERMINUS].map(createStopRow)),
    'routes.txt': formatCsv(
      [...new Set(trips.map(({ routeId }) => routeId))].map((routeId) => ({
        route_id: routeId,
        route_short_name: routeId,
        route_type: BUS_ROUTE_TYPE,
      })),
    ),
    'calendar.txt': formatCsv(createCalendarRows(nowMs)),
    'trips.txt': formatCsv(
      trips.map((trip) => ({
        route_id: trip.routeId,
        service_id: trip.serviceId,
        trip_id: trip.id,
        trip_headsign: trip.destination,
      })),
    ),
    'stop_times.txt': formatCsv(
      trips.flatMap((trip) =>
        [trip.stopId, TERMINUS.id].map((stopId, index) => ({
          trip_id: trip.id,
          departure_time: formatGtfsTime(index * RUNNING_TIME_SECONDS),
          stop_id: stopId,
          stop_sequence: index + 1,
        })),
      ),
    ),
    'frequencies.txt': formatCsv(
      trips.map((trip) => ({
        trip_id: trip.id,
        start_time: formatGtfsTime(trip.startSeconds),
        end_time: trip.endTime,
        headway_secs: trip.headwaySeconds,
      })),
    ),
  };
  return Buffer.from(zipSync(files, { level: 1 }));
}
