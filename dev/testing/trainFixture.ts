import type { TrainPosition, Trip, TripStop } from '@ekimae/contract/live';
import { formatInstant } from '@ekimae/contract/serviceTime';
import { millisecondsInMinute } from 'date-fns/constants';

import { TEST_DATE, TEST_TIME } from './railwayFixture';

/** A down train on the Main Line that has left Shiomi for Sakuragaoka. */
export function createPosition(overrides: Partial<TrainPosition> = {}): TrainPosition {
  return {
    trainId: 'express',
    serviceDate: TEST_DATE,
    vehicleId: null,
    lineId: 'main',
    direction: 'down',
    fromStationId: 'shiomi',
    toStationId: 'sakuragaoka',
    fromStopIndex: 1,
    progress: 0,
    trainType: 'Limited Express',
    destination: 'Takamine',
    delayMin: 0,
    observedAt: TEST_TIME,
    ...overrides,
  };
}

/** A call such as `shiomi 14:03`, on the test date. */
export function createTripStop(call: string, delayMin = 0): TripStop {
  const [stationId = '', time] = call.split(' ');
  const scheduledMs = Date.parse(`${TEST_DATE}T${time}:00+09:00`);
  const scheduledAt = formatInstant(scheduledMs);
  const expectedAt = formatInstant(scheduledMs + delayMin * millisecondsInMinute);
  return {
    stationId,
    platform: null,
    scheduledArrivalAt: scheduledAt,
    scheduledDepartureAt: scheduledAt,
    expectedArrivalAt: expectedAt,
    expectedDepartureAt: expectedAt,
    state: 'live',
  };
}

const CALLS = ['minato-central 13:52', 'shiomi 14:03', 'sakuragaoka 14:14', 'takamine 14:40'];

/** The trip of `createPosition`. */
export function createTrip(overrides: Partial<Trip> = {}, delayMin = 0): Trip {
  return {
    observedAt: TEST_TIME,
    tripId: 'express',
    serviceDate: TEST_DATE,
    lineId: 'main',
    direction: 'down',
    trainType: 'Limited Express',
    destination: 'Takamine',
    cars: 7,
    state: 'live',
    stops: CALLS.map((call) => createTripStop(call, delayMin)),
    position: createPosition({ delayMin }),
    ...overrides,
  };
}
