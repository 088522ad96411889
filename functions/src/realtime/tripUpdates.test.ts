import { createLive, createStop, DATE, loadTimetable, toSeconds } from '@/dev/testing/liveFixture';

import { buildBoard } from './boards';
import { STOP_RELATIONSHIP, TRIP_RELATIONSHIP } from './feedMessage';
import { findTrip } from './trips';

const { NO_DATA, SKIPPED } = STOP_RELATIONSHIP;
const { ADDED, CANCELED, DELETED, DUPLICATED, NEW, REPLACEMENT } = TRIP_RELATIONSHIP;

const FEED = {
  trips: [
    { id: 'day', calls: ['A 14:00', 'B1 14:10', 'C 14:20', 'D 14:30', 'E 14:40'] },
    { id: 'back', directionId: 1, calls: ['E 14:00', 'D 14:10', 'C 14:20', 'B2 14:30', 'A 14:40'] },
    { id: 'night', calls: ['A 24:30', 'E 25:00'] },
    { id: 'loop', routeId: 'L2', calls: ['X 14:00', 'Y 14:10', 'X 14:20', 'Z 14:30'] },
    { id: 'shuttle', routeId: 'L3', calls: ['P 00:00', 'Q 00:05'] },
  ],
  tables: {
    'stops.txt': [
      ...[...'ACDEXYZPQ'].map((id) => createStop(id)),
      createStop('B', { location_type: 1 }),
      createStop('B1', { parent_station: 'B', platform_code: '1' }),
      createStop('B2', { parent_station: 'B', platform_code: '2' }),
    ],
    'frequencies.txt': [
      { trip_id: 'shuttle', start_time: '14:00:00', end_time: '15:00:00', headway_secs: 600 },
    ],
  },
};
let timetable;

beforeAll(async () => {
  timetable = await loadTimetable(FEED);
});

const apply = (tripUpdate, now = '14:00') =>
  createLive(timetable, { now, tripUpdates: [tripUpdate] });
const updateDay = (...stopTimeUpdate) => apply({ trip: { tripId: 'day' }, stopTimeUpdate });
const departAt = (stopId, time) => ({ stopId, departure: { time: toSeconds(time) } });

/** For each stop, its departure delay in seconds if it is live, and else its state. */
function getDelays(live, tripId = 'day', serviceDate = DATE) {
  return findTrip(live, tripId, serviceDate).stops.map((stop) =>
    stop.state === 'live'
      ? (Date.parse(stop.expectedDepartureAt) - Date.parse(stop.scheduledDepartureAt)) / 1000
      : stop.state,
  );
}

describe('delays', () => {
  test('a delay carries on to later stops until the next one, and not to earlier stops', () => {
    const live = updateDay(
      { stopSequence: 2, departure: { delay: 300 } },
      { stopSequence: 4, departure: { delay: 60 } },
    );

    expect(getDelays(live)).toEqual(['scheduled', 300, 300, 60, 60]);
  });

  test('a delay of 0 is a prediction', () => {
    expect(getDelays(updateDay({ stopSequence: 4, arrival: { delay: 0 } })).slice(3)).toEqual([
      0, 0,
    ]);
  });

  test("the trip's delay applies until the first stop that has its own", () => {
    const stopTimeUpdate = [{ stopSequence: 3, arrival: { delay: 60 } }];

    const live = apply({ trip: { tripId: 'day' }, delay: 120, stopTimeUpdate });

    expect(getDelays(live)).toEqual([120, 120, 60, 60, 60]);
  });

  test('NO_DATA ends the delay until the next prediction', () => {
    const live = updateDay(
      { stopSequence: 1, departure: { delay: 300 } },
      { stopSequence: 2, scheduleRelationship: NO_DATA },
      { stopSequence: 5, arrival: { delay: 30 } },
    );

    expect(getDelays(live)).toEqual([300, 'scheduled', 'scheduled', 'scheduled', 30]);
  });

  test('a delay carries on across a SKIPPED stop, whose own times are ignored', () => {
    const live = updateDay(
      { stopSequence: 1, departure: { delay: 300 } },
      { stopSequence: 2, departure: { delay: 0 }, scheduleRelationship: SKIPPED },
    );

    expect(getDelays(live)).toEqual([300, 'cancelled', 300, 300, 300]);
  });

  test('time overrules a delay that contradicts it', () => {
    const live = updateDay({
      stopSequence: 1,
      departure: { time: toSeconds('14:02'), delay: 900 },
    });

    expect(getDelays(live)[0]).toBe(120);
  });

  test('a train that makes up time at a stop does not arrive after it departs', () => {
    const live = updateDay(departAt('A', '14:05'), departAt('B1', '14:11'));

    expect(findTrip(live, 'day').stops[1].expectedArrivalAt).toBe('2027-01-11T05:11:00Z');
  });

  test('an update whose times are hours early is for another train, and is skipped', () => {
    expect(findTrip(updateDay(departAt('A', '11:00')), 'day').state).toBe('scheduled');
  });
});

describe('stops', () => {
  test('stop_id overrules a stop_sequence that contradicts it', () => {
    const live = updateDay({ stopId: 'D', stopSequence: 2, departure: { delay: 60 } });

    expect(getDelays(live)).toEqual(['scheduled', 'scheduled', 'scheduled', 60, 60]);
  });

  test('an unknown stop is left out, and the other stops are used', () => {
    const live = updateDay(departAt('unknown', '14:09'), departAt('D', '14:31'));

    expect(getDelays(live)).toEqual(['scheduled', 'scheduled', 'scheduled', 60, 60]);
  });

  test.each([
    ['its time', [departAt('X', '14:21')], ['scheduled', 'scheduled', 60, 60]],
    [
      'its order',
      [departAt('Y', '14:10'), { stopId: 'X', departure: { delay: 60 } }],
      ['scheduled', 0, 60, 60],
    ],
  ])("a loop's second call at a station is identified by %s", (_, stopTimeUpdate, expected) => {
    const live = apply({ trip: { tripId: 'loop' }, stopTimeUpdate });

    expect(getDelays(live, 'loop')).toEqual(expected);
  });

  test.each([
    [
      'assigned_stop_id',
      {
        stopSequence: 2,
        stopTimeProperties: { assignedStopId: 'B2' },
        scheduleRelationship: NO_DATA,
      },
    ],
    ['another stop_id of the station', departAt('B2', '14:10')],
  ])('%s changes the platform', (_, stopUpdate) => {
    const [first] = buildBoard(updateDay(stopUpdate), 'B').departures;

    expect(first).toMatchObject({ tripId: 'day', platform: '2' });
  });
});

describe('the run that an update names', () => {
  test.each([
    ['a missing start_date', undefined],
    ['the calendar date as start_date', '20270112'],
    ['a malformed start_date', '2027-13'],
  ])('a delay after midnight with %s applies to the train under way', (_, startDate) => {
    const live = apply({ trip: { tripId: 'night', startDate }, delay: 60 }, '24:35');

    expect(getDelays(live, 'night', DATE)).toEqual([60, 60]);
  });

  test('absolute times overrule a wrong start_date', () => {
    const trip = { tripId: 'day', startDate: '20270110' };

    const live = apply({ trip, stopTimeUpdate: [departAt('A', '14:01')] }, '09:00');

    expect(getDelays(live)[0]).toBe(60);
  });

  test("tomorrow's cancellation does not affect today's train", () => {
    const live = apply({
      trip: { tripId: 'day', startDate: '20270112', scheduleRelationship: CANCELED },
    });

    const states = [DATE, '2027-01-12'].map((date) => findTrip(live, 'day', date).state);

    expect(states).toEqual(['scheduled', 'cancelled']);
  });

  test("a morning cancellation without start_date applies to that evening's train", () => {
    const live = apply({ trip: { tripId: 'night', scheduleRelationship: CANCELED } }, '07:00');

    expect(findTrip(live, 'night', DATE).state).toBe('cancelled');
  });

  test('start_time selects a run from frequencies.txt', () => {
    const live = apply({ trip: { tripId: 'shuttle', startTime: '14:20:00' }, delay: 60 });

    const { departures } = buildBoard(live, 'P');

    expect(departures.map(({ delayMin }) => delayMin)).toEqual([0, 0, 1]);
  });

  test('route, direction and start_time identify a trip without trip_id', () => {
    const live = apply({
      trip: { routeId: 'L1', directionId: 1, startTime: '14:00:00' },
      delay: 60,
    });

    expect([getDelays(live, 'day')[0], getDelays(live, 'back')[0]]).toEqual(['scheduled', 60]);
  });
});

describe('changes to the timetable', () => {
  const listTodaysRows = (live, stationId) =>
    buildBoard(live, stationId).departures.filter((row) => row.serviceDate === DATE);

  test('a DELETED trip is not shown', () => {
    const live = apply({ trip: { tripId: 'day', scheduleRelationship: DELETED } });

    expect(listTodaysRows(live, 'A')).toMatchObject([{ tripId: 'night' }]);
    expect(findTrip(live, 'day')).toBeNull();
  });

  test.each([
    ['ADDED', ADDED],
    ['NEW', NEW],
  ])(
    'an %s trip without a route takes its line and direction from its stations',
    (_, scheduleRelationship) => {
      const stopTimeUpdate = [
        departAt('D', '14:03'),
        departAt('B', '14:15'),
        departAt('outside', '14:30'),
      ];

      const live = apply({ trip: { tripId: 'extra', scheduleRelationship }, stopTimeUpdate });

      expect(listTodaysRows(live, 'D')[0]).toMatchObject({
        tripId: 'extra',
        lineId: 'L1',
        direction: 'up',
        time: '14:03',
        destination: 'B',
        state: 'live',
      });
    },
  );

  test("an added trip's scheduled time is its time less its delay", () => {
    const departure = { time: toSeconds('14:08'), delay: 180 };
    const stopTimeUpdate = [{ stopId: 'C', departure }, departAt('D', '14:20')];

    const live = apply({ trip: { tripId: 'extra', scheduleRelationship: ADDED }, stopTimeUpdate });

    expect(listTodaysRows(live, 'C')[0]).toMatchObject({ time: '14:05', delayMin: 3 });
  });

  test('an added trip on a route that is not a rail route is skipped', () => {
    const trip = { tripId: 'extra', routeId: 'bus', scheduleRelationship: ADDED };

    const live = apply({ trip, stopTimeUpdate: [departAt('C', '14:08'), departAt('D', '14:20')] });

    expect(findTrip(live, 'extra')).toBeNull();
  });

  test('a REPLACEMENT has only the stops of its update', () => {
    const trip = { tripId: 'day', scheduleRelationship: REPLACEMENT };

    const live = apply({ trip, stopTimeUpdate: [departAt('A', '14:01'), departAt('D', '14:20')] });

    expect(findTrip(live, 'day').stops.map(({ stationId }) => stationId)).toEqual(['A', 'D']);
  });

  test('a DUPLICATED trip runs at its new time, as well as the original', () => {
    const live = apply({
      trip: { tripId: 'day', scheduleRelationship: DUPLICATED },
      tripProperties: { tripId: 'copy', startDate: '20270111', startTime: '14:05:00' },
    });

    const rows = listTodaysRows(live, 'C').filter(({ direction }) => direction === 'down');

    expect(rows).toMatchObject([
      { tripId: 'day', time: '14:20' },
      { tripId: 'copy', time: '14:25' },
    ]);
  });
});
