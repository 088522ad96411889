import { createLive, loadTimetable, toSeconds } from '@/dev/testing/liveFixture';

import { STOP_RELATIONSHIP, TRIP_RELATIONSHIP, VEHICLE_STOP_STATUS } from './feedMessage';
import { findTrip, listPositions, listVehicleTrips } from './trips';

const { INCOMING_AT, IN_TRANSIT_TO, STOPPED_AT } = VEHICLE_STOP_STATUS;
const trip = { tripId: 'local' };
let timetable;

beforeAll(async () => {
  const dwellingCall = { stop_id: 'B', arrival_time: '14:10:00', departure_time: '14:12:00' };
  const passingCall = { stop_id: 'B', pickup_type: 1, drop_off_type: 1 };
  timetable = await loadTimetable({
    trips: [
      { id: 'local', calls: ['A 14:00', dwellingCall, 'C 14:20', 'D 14:30'] },
      { id: 'express', calls: ['A 14:00', passingCall, 'C 14:10', 'D 14:15'] },
      { id: 'return', directionId: 1, calls: ['D 14:40', 'A 15:10'] },
    ],
  });
});

const getPositions = (options) => listPositions(createLive(timetable, options), 'L1').positions;
const getLocations = (options) =>
  getPositions(options).map((row) => [row.fromStationId, row.toStationId]);

test('a train with no realtime data has no position', () => {
  expect(listPositions(createLive(timetable, { now: '14:05' }), 'L1')).toEqual({
    observedAt: null,
    positions: [],
  });
});

describe('from a vehicle', () => {
  test.each([
    ['STOPPED_AT', STOPPED_AT, ['C', null]],
    ['INCOMING_AT', INCOMING_AT, ['B', 'C']],
    ['IN_TRANSIT_TO', IN_TRANSIT_TO, ['B', 'C']],
    ['no status', undefined, ['B', 'C']],
  ])('a stop with %s overrules the trip update', (_, currentStatus, expected) => {
    const vehicles = [{ trip, currentStopSequence: 3, currentStatus }];

    const locations = getLocations({ now: '14:05', vehicles, tripUpdates: [{ trip, delay: 0 }] });

    expect(locations).toEqual([expected]);
  });

  test('an express at a station that it passes is between its stops', () => {
    const vehicles = [{ trip: { tripId: 'express' }, stopId: 'B', currentStatus: STOPPED_AT }];

    expect(getLocations({ now: '14:05', vehicles })).toEqual([['A', 'C']]);
  });

  test('a train that is reported behind its timetable has that delay', () => {
    const vehicles = [{ trip, stopId: 'B', currentStatus: STOPPED_AT }];

    expect(getPositions({ now: '14:17', vehicles })).toMatchObject([{ delayMin: 5 }]);
  });

  test('a report that is 3 minutes older than the predictions gives way to them', () => {
    const vehicles = [{ trip, stopId: 'B', timestamp: toSeconds('14:12') }];

    const locations = getLocations({ now: '14:15', vehicles, tripUpdates: [{ trip, delay: 0 }] });

    expect(locations).toEqual([['B', 'C']]);
  });

  test('a vehicle that has not reported for 6 minutes is left out of a current feed', () => {
    const vehicles = [{ trip, stopId: 'B', timestamp: toSeconds('14:09') }];

    expect(getPositions({ now: '14:15', vehicles })).toEqual([]);
  });

  test('a vehicle with no stop stands at the first stop of a trip that has not started', () => {
    const options = { now: '13:45', vehicles: [{ trip }], tripUpdates: [{ trip, delay: 0 }] };

    expect(getLocations(options)).toEqual([['A', null]]);
  });

  test('a vehicle with no stop is placed by its trip update, and keeps its id', () => {
    const vehicles = [{ trip, vehicle: { id: 'unit-7' } }];

    const positions = getPositions({ now: '14:05', vehicles, tripUpdates: [{ trip, delay: 0 }] });

    expect(positions).toMatchObject([
      { fromStationId: 'A', toStationId: 'B', vehicleId: 'unit-7' },
    ]);
  });
});

describe('from a trip update', () => {
  test.each([
    ['14:02', []],
    ['14:04', [['A', null]]],
    ['14:10', [['A', 'B']]],
    ['14:16', [['B', null]]],
    ['14:17', [['B', 'C']]],
    ['14:36', [['D', null]]],
    ['14:38', []],
  ])('a train that is 5 minutes late is, at %s, at %j', (now, expected) => {
    expect(getLocations({ now, tripUpdates: [{ trip, delay: 300 }] })).toEqual(expected);
  });

  test('a feed that drops passed stops gives the progress and delay of the late train', () => {
    const stopTimeUpdate = [{ stopId: 'D', arrival: { time: toSeconds('14:40') } }];

    const positions = getPositions({ now: '14:35', tripUpdates: [{ trip, stopTimeUpdate }] });

    expect(positions).toMatchObject([
      { fromStationId: 'C', fromStopIndex: 2, progress: 0.5, delayMin: 10 },
    ]);
  });

  test('the next stop is not one that the train skips', () => {
    const stopTimeUpdate = [{ stopId: 'B', scheduleRelationship: STOP_RELATIONSHIP.SKIPPED }];

    const locations = getLocations({
      now: '14:11',
      tripUpdates: [{ trip, delay: 0, stopTimeUpdate }],
    });

    expect(locations).toEqual([['A', 'C']]);
  });

  test('a train does not move on after the feed has stopped', () => {
    const positions = getPositions({
      now: '14:25',
      observedAt: '14:05',
      tripUpdates: [{ trip, delay: 0 }],
    });

    expect(positions).toMatchObject([{ fromStationId: 'A', observedAt: '2027-01-11T05:05:00Z' }]);
  });

  test('a cancelled train has no position', () => {
    const tripUpdates = [{ trip: { ...trip, scheduleRelationship: TRIP_RELATIONSHIP.CANCELED } }];

    expect(getPositions({ now: '14:05', tripUpdates, vehicles: [{ trip, stopId: 'B' }] })).toEqual(
      [],
    );
  });
});

describe('trips', () => {
  test("a trip's stops leave out the stations that it passes", () => {
    const { stops } = findTrip(createLive(timetable, { now: '14:05' }), 'express');

    expect(stops.map(({ stationId }) => stationId)).toEqual(['A', 'C', 'D']);
  });

  test.each([
    ['14:35', '2027-01-11'],
    ['23:00', '2027-01-12'],
  ])('without a date, the trip at %s is the run of %s', (now, serviceDate) => {
    expect(findTrip(createLive(timetable, { now }), 'local').serviceDate).toBe(serviceDate);
  });

  test.each([
    ['14:25', 'local'],
    ['14:31', 'return'],
  ])("at %s, a vehicle's trip is %s", (now, tripId) => {
    const vehicle = { id: 'unit-7' };
    const tripUpdates = ['return', 'local'].map((id) => ({
      trip: { tripId: id },
      vehicle,
      delay: 0,
    }));

    const vehicleTrips = listVehicleTrips(createLive(timetable, { now, tripUpdates }));

    expect(vehicleTrips).toMatchObject([{ vehicleId: 'unit-7', tripId }]);
  });
});
