import { createLive, createStop, loadTimetable, toSeconds } from '@/dev/testing/liveFixture';

import { buildBoard, buildBoards } from './boards';
import { STOP_RELATIONSHIP, TRIP_RELATIONSHIP } from './feedMessage';

const { CANCELED } = TRIP_RELATIONSHIP;

/** One train from A to Z at each time, with that time as its id. */
function loadDepartures(times, feed = {}) {
  const trips = times.map((time) => ({ id: time, calls: [`A ${time}`, `Z ${time}:50`] }));
  return loadTimetable({ trips, ...feed });
}

const getDepartures = (timetable, options) =>
  buildBoard(createLive(timetable, options), 'A').departures;
const getTripIds = (timetable, options) =>
  getDepartures(timetable, options).map((row) => row.tripId);
const cancel = (tripId) => ({ trip: { tripId, scheduleRelationship: CANCELED } });

describe('service days', () => {
  test('at 23:50, a train at 24:20 is listed as 00:20 and as the last train', async () => {
    const timetable = await loadDepartures(['05:00', '23:55', '24:20']);

    const departures = getDepartures(timetable, { now: '23:50' });

    expect(departures).toMatchObject([
      { time: '23:55', serviceDate: '2027-01-11', isLastTrain: false },
      {
        time: '00:20',
        serviceDate: '2027-01-11',
        isLastTrain: true,
        expectedAt: '2027-01-11T15:20:00Z',
      },
      { time: '05:00', serviceDate: '2027-01-12', isLastTrain: false },
    ]);
  });

  test('after the last train, the board has the first trains of the next service day', async () => {
    const timetable = await loadDepartures(['05:00', '05:20', '05:40', '06:00', '24:20']);

    const departures = getDepartures(timetable, { now: '25:30' });

    expect(departures.map(({ serviceDate, time }) => `${serviceDate} ${time}`)).toEqual([
      '2027-01-12 05:00',
      '2027-01-12 05:20',
      '2027-01-12 05:40',
    ]);
  });

  test('at 03:00, a train at 27:12 and the first train of the morning both appear', async () => {
    const timetable = await loadDepartures(['05:00', '05:20', '27:12']);

    const departures = getDepartures(timetable, { now: '03:00' });

    expect(departures.slice(0, 2)).toMatchObject([
      { time: '03:12', serviceDate: '2027-01-10' },
      { time: '05:00', serviceDate: '2027-01-11' },
    ]);
  });

  test("at 00:40 on Saturday, Friday's weekday trains still run", async () => {
    const timetable = await loadTimetable({
      trips: [
        { id: 'weekday', serviceId: 'weekday', calls: ['A 24:45', 'Z 24:55'] },
        { id: 'weekend', serviceId: 'weekend', calls: ['A 24:50', 'Z 24:59'] },
      ],
    });

    const [first] = getDepartures(timetable, { now: '2027-01-16T00:40:00+09:00' });

    expect(first).toMatchObject({ tripId: 'weekday', serviceDate: '2027-01-15' });
  });

  test('on the day that daylight saving ends, 08:00:00 is 08:00 and 16:00 UTC', async () => {
    const timetable = await loadTimetable(
      { timeZone: 'America/Los_Angeles', trips: [{ id: 't', calls: ['A 08:00', 'Z 08:30'] }] },
      '2023-11-05',
    );

    const [first] = getDepartures(timetable, { now: '2023-11-05T07:50:00-08:00' });

    expect(first).toMatchObject({ time: '08:00', scheduledAt: '2023-11-05T16:00:00Z' });
  });

  test('a board outside the timetable is empty', async () => {
    const timetable = await loadDepartures(['14:00'], { endDate: '20270120' });

    expect(getDepartures(timetable, { now: '2027-02-01T12:00:00+09:00' })).toEqual([]);
  });
});

describe('rows', () => {
  let timetable;

  beforeAll(async () => {
    timetable = await loadDepartures([
      '14:06',
      '14:09',
      '14:12',
      '14:15',
      '14:18',
      '23:00',
      '23:30',
    ]);
  });

  test('a board has the next three trains of a direction', () => {
    expect(getTripIds(timetable, { now: '14:08' })).toEqual(['14:09', '14:12', '14:15']);
  });

  test('a train that ends at the station is not a departure', () => {
    expect(buildBoard(createLive(timetable, { now: '14:00' }), 'Z').departures).toEqual([]);
  });

  test('a late train is listed after its scheduled time, in order of expected time', () => {
    const tripUpdates = [{ trip: { tripId: '14:06' }, delay: 240 }];

    const departures = getDepartures(timetable, { now: '14:08', tripUpdates });

    expect(departures).toMatchObject([
      { tripId: '14:09', state: 'scheduled' },
      { time: '14:06', expectedAt: '2027-01-11T05:10:00Z', delayMin: 4, state: 'live' },
      { tripId: '14:12' },
    ]);
  });

  test('a very late train does not displace the three that leave before it', () => {
    const tripUpdates = [{ trip: { tripId: '14:06' }, delay: 3600 }];

    const tripIds = getTripIds(timetable, { now: '14:08', tripUpdates });

    expect(tripIds).toEqual(['14:09', '14:12', '14:15', '14:06']);
  });

  test('an early train has no delay, and its earlier expected time', () => {
    const tripUpdates = [{ trip: { tripId: '14:12' }, delay: -148 }];

    const departures = getDepartures(timetable, { now: '14:08', tripUpdates });

    expect(departures[1]).toMatchObject({ delayMin: 0, expectedAt: '2027-01-11T05:09:32Z' });
  });

  test('a cancelled train is listed, in addition to three that run', () => {
    const departures = getDepartures(timetable, { now: '14:08', tripUpdates: [cancel('14:12')] });

    expect(departures.map(({ state }) => state)).toEqual([
      'scheduled',
      'cancelled',
      'scheduled',
      'scheduled',
    ]);
  });

  test('a train that skips the station is listed as cancelled', () => {
    const stopTimeUpdate = [{ stopId: 'A', scheduleRelationship: STOP_RELATIONSHIP.SKIPPED }];
    const tripUpdates = [{ trip: { tripId: '14:09' }, stopTimeUpdate }];

    const [first] = getDepartures(timetable, { now: '14:08', tripUpdates });

    expect(first).toMatchObject({ tripId: '14:09', state: 'cancelled' });
  });

  test('when the last train is cancelled, the one before it is the last train', () => {
    const departures = getDepartures(timetable, { now: '22:50', tripUpdates: [cancel('23:30')] });

    expect(departures.filter((row) => row.isLastTrain)).toMatchObject([{ tripId: '23:00' }]);
  });

  test('a feed that stopped 6 minutes ago keeps its delays and cancellations, and is not live', () => {
    const tripUpdates = [{ trip: { tripId: '14:06' }, delay: 150 }, cancel('14:09')];
    const live = createLive(timetable, { now: '14:08', observedAt: '14:02', tripUpdates });

    const { observedAt, boards } = buildBoards(live, ['A']);

    expect(observedAt).toBe('2027-01-11T05:02:00Z');
    expect(boards[0].departures.slice(0, 2)).toMatchObject([
      { tripId: '14:06', delayMin: 2, state: 'scheduled' },
      { tripId: '14:09', state: 'cancelled' },
    ]);
  });

  test('a railway with no realtime feed has no observedAt', () => {
    expect(buildBoards(createLive(timetable, { now: '14:08' }), ['A']).observedAt).toBeNull();
  });
});

describe('a train with several stops', () => {
  let timetable;
  const getRow = (stationId, options) =>
    buildBoard(createLive(timetable, options), stationId).departures.find(
      (row) => row.serviceDate === '2027-01-11',
    );

  beforeAll(async () => {
    timetable = await loadTimetable({
      trips: [{ id: 't', calls: ['A 14:00', 'B 14:02', 'C 14:04', 'D 14:06'] }],
    });
  });

  test('shows its last served stop as its destination when it is curtailed', () => {
    const stopTimeUpdate = [{ stopId: 'D', scheduleRelationship: STOP_RELATIONSHIP.SKIPPED }];
    const options = { now: '13:59', tripUpdates: [{ trip: { tripId: 't' }, stopTimeUpdate }] };

    const rows = [getRow('B', options), getRow('C', options)];

    expect(rows).toMatchObject([{ destination: 'Station C' }, { state: 'cancelled' }]);
  });

  test('is not listed at a stop behind one that it has left early', () => {
    const stopTimeUpdate = [{ stopId: 'C', departure: { time: toSeconds('14:01') } }];
    const tripUpdates = [{ trip: { tripId: 't' }, stopTimeUpdate }];

    expect(getRow('B', { now: '14:01:30', tripUpdates })).toBeUndefined();
  });

  test('is not listed at a stop that its vehicle has left', () => {
    const vehicles = [{ trip: { tripId: 't' }, stopId: 'C' }];

    expect(getRow('B', { now: '14:01:30', vehicles })).toBeUndefined();
  });
});

test('a board extends to the next trains of each platform in use within 30 minutes', async () => {
  const platforms = ['1', '1', '1', '1', '2', '1', '1', '3'];
  const trips = platforms.map((platform, index) => ({
    id: `t${index}`,
    calls: [`A${platform} 14:${10 + index * 5}`, 'Z 15:00'],
  }));
  const stops = [
    createStop('A', { location_type: 1 }),
    createStop('Z'),
    ...['1', '2', '3'].map((code) =>
      createStop(`A${code}`, { parent_station: 'A', platform_code: code }),
    ),
  ];
  const timetable = await loadTimetable({ trips, tables: { 'stops.txt': stops } });

  const departures = getDepartures(timetable, { now: '14:10' });

  expect(departures.map(({ platform }) => platform)).toEqual(['1', '1', '1', '1', '2']);
});
