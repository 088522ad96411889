import type { BusDeparture, BusStop, StationBuses } from '@ekimae/contract/bus';
import type { StationDetail } from '@ekimae/contract/stationDetail';

import { TEST_DATE } from './railwayFixture';

/** A station with no published content. */
export function createStationDetail(
  stationId: string,
  overrides: Partial<StationDetail> = {},
): StationDetail {
  return {
    stationId,
    hasForecourt: false,
    facilities: [],
    platforms: [],
    platformCars: [],
    layoutImages: [],
    shops: [],
    ...overrides,
  };
}

/** Route 11 to City Hall, at `time` (`HH:mm`) in Tokyo. */
export function createBusDeparture(time: string, date = TEST_DATE): BusDeparture {
  const departsAt = `${date}T${time}:00+09:00`;
  return { stopId: 'stop', time, departsAt, route: '11', destination: 'City Hall' };
}

export function createBusStop(name: string, overrides: Partial<BusStop> = {}): BusStop {
  return {
    id: name,
    stationId: 'wakaba',
    name,
    bay: null,
    lat: 35,
    lon: 139,
    walkMetres: 100,
    isWalkEstimated: false,
    departures: [],
    ...overrides,
  };
}

export function createStationBuses(overrides: Partial<StationBuses> = {}): StationBuses {
  const timetable = { publisher: 'Minato Bus', coversToday: true };
  return { timetable, hasForecourt: false, stops: [], ...overrides };
}
