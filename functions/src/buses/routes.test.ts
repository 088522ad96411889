import { stationBusesSchema } from '@ekimae/contract/bus';

import { type DirectBackend, startDirectBackend } from '@/dev/backend/directBackend';
import { publishContent } from '@/dev/backend/publishContent';
import { buildBusFeed, type TestBusStop } from '@/dev/testing/buildBusFeed';
import { buildFeed, importFeed, type TestFeed, type TestTrip } from '@/dev/testing/buildFeed';

/** A Monday. */
const TIME = '2027-01-11T14:07:00+09:00';
const STOP = { id: 's', metres: 80 };
let server: DirectBackend;

beforeAll(async () => {
  server = await startDirectBackend({ time: TIME });
  await importFeed(server);
});
beforeEach(async () => {
  setTime(TIME);
  await publishSettings({});
});
afterAll(() => server.stop());

const setTime = (time: string) => server.clock.freezeAt(Date.parse(time));

const publishSettings = (settings: object) =>
  publishContent(server.operator, { stations: [{ id: 'A', ...settings }] });

function postBuses(zip: Buffer, params = {}) {
  const headers = { 'Content-Type': 'application/octet-stream' };
  return server.operator.post('/v1/buses', zip, { headers, params });
}

async function importBuses(stops: TestBusStop[], feed?: TestFeed) {
  const { status, data } = await postBuses(buildBusFeed(stops, feed));
  if (status !== 200) throw new Error(data.error.message);
  return data;
}

const importTrips = (...trips: TestTrip[]) => importBuses([STOP], { trips });

const createTrip = (time: string, overrides = {}): TestTrip => ({
  id: time,
  calls: [`s ${time}`, 'far 30:00'],
  ...overrides,
});

async function getBuses(stationId = 'A') {
  return stationBusesSchema.parse((await server.rider.get(`/v1/stations/${stationId}/buses`)).data);
}

const getStopIds = async () => (await getBuses()).stops.map(({ id }) => id);

/** The first departures of the first stop, as `MM-DD HH:mm` in Tokyo. */
async function getNextTimes(count: number) {
  const departures = (await getBuses()).stops[0]?.departures.slice(0, count) ?? [];
  return departures.map(({ departsAt, time }) => {
    const date = new Date(departsAt).toLocaleDateString('sv', { timeZone: 'Asia/Tokyo' });
    return `${date.slice(5)} ${time}`;
  });
}

describe('nearby stops', () => {
  test('acceptance check 7: are those within a 600 m walk, nearest first', async () => {
    await importBuses([
      { id: 'beyond', metres: 490 },
      { id: 'limit', metres: 480 },
      { id: 'near', metres: 80 },
    ]);

    expect((await getBuses()).stops).toMatchObject([
      { id: 'near', walkMetres: 100, isWalkEstimated: true },
      { id: 'limit', walkMetres: 600, isWalkEstimated: true },
    ]);
  });

  test('are limited to the nearest 8', async () => {
    await importBuses([...'9876543210'].map((id) => ({ id, metres: 40 + Number(id) * 40 })));

    expect(await getStopIds()).toEqual([...'01234567']);
  });

  test("follow staff's walkMetres instead of the estimate, after an import too", async () => {
    const busStops = [
      { id: 'across-river', walkMetres: 900 },
      { id: 'by-exit', walkMetres: 50 },
    ];
    await publishSettings({ busStops });

    await importBuses([STOP, { id: 'across-river', metres: 60 }, { id: 'by-exit', metres: 700 }]);

    expect((await getBuses()).stops).toMatchObject([
      { id: 'by-exit', walkMetres: 50, isWalkEstimated: false },
      { id: 's' },
    ]);
  });

  test('are none for a station with no stop in range', async () => {
    await importBuses([STOP]);

    expect(await getBuses('C')).toMatchObject({ timetable: { coversToday: true }, stops: [] });
  });
});

describe('a forecourt', () => {
  const stops = [
    { id: 'ten', metres: 20, bay: '10' },
    { id: 'unnumbered', metres: 10 },
    { id: 'two', metres: 60, bay: '2' },
    { id: 'street', metres: 300 },
  ];

  test('has the stops beside the station, in bay order', async () => {
    await importBuses(stops);

    await publishSettings({ hasForecourt: true });

    expect(await getStopIds()).toEqual(['two', 'ten', 'unnumbered']);
  });

  test('has only the stops that staff name, with their bay numbers', async () => {
    await importBuses(stops);

    await publishSettings({
      hasForecourt: true,
      busStops: [{ id: 'street', inForecourt: true, bay: 'N1' }],
    });

    expect(await getBuses()).toMatchObject({
      hasForecourt: true,
      stops: [{ id: 'street', bay: 'N1' }],
    });
  });

  test('without bays gives way to the nearby stops', async () => {
    await importBuses([{ id: 'street', metres: 300 }]);

    await publishSettings({ hasForecourt: true });

    expect(await getBuses()).toMatchObject({ hasForecourt: false, stops: [{ id: 'street' }] });
  });
});

describe('departures', () => {
  test('start with the next bus and continue on the next day', async () => {
    await importTrips(createTrip('14:06'), createTrip('14:07'));

    expect(await getNextTimes(2)).toEqual(['01-11 14:07', '01-12 14:06']);
  });

  test("include Friday's buses past midnight, and then wait for Monday", async () => {
    await importTrips(createTrip('26:30', { serviceId: 'weekday' }));

    setTime('2027-01-16T02:10:00+09:00');

    expect(await getNextTimes(2)).toEqual(['01-16 02:30', '01-19 02:30']);
  });

  test("follow the bus feed's own holidays", async () => {
    const trips = [
      createTrip('15:00', { serviceId: 'weekday' }),
      createTrip('16:00', { serviceId: 'weekend' }),
    ];
    const exceptions = 'service_id,date,exception_type\nweekday,20270111,2\nweekend,20270111,1\n';

    await importBuses([STOP], { trips, tables: { 'calendar_dates.txt': exceptions } });

    expect(await getNextTimes(2)).toEqual(['01-11 16:00', '01-12 15:00']);
  });

  test('leave out buses that end at the stop or only set down', async () => {
    const setDownCall = { stop_id: 's', departure_time: '14:20:00', pickup_type: 1 };

    await importTrips(
      { id: 'ending', calls: ['far 14:00', 's 14:10'] },
      { id: 'setting-down', calls: [setDownCall, 'far 14:40'] },
      createTrip('15:00'),
    );

    expect(await getNextTimes(1)).toEqual(['01-11 15:00']);
  });

  test('are estimated at a stop that the feed leaves untimed', async () => {
    await importTrips({ id: 'untimed', calls: ['far 15:00', 's', 'far 15:11'] });

    expect(await getNextTimes(1)).toEqual(['01-11 15:05']);
  });

  test('are expanded from frequencies.txt', async () => {
    const trips = [{ id: 't', calls: ['far 00:00', 's 00:05', 'far 00:10'] }];
    const frequencies = 'trip_id,start_time,end_time,headway_secs\nt,15:00:00,15:40:00,1200\n';

    await importBuses([STOP], { trips, tables: { 'frequencies.txt': frequencies } });

    expect(await getNextTimes(3)).toEqual(['01-11 15:05', '01-11 15:25', '01-12 15:05']);
  });

  test("name the stop's headsign, else the trip's, else the last stop", async () => {
    const signedCall = { stop_id: 's', departure_time: '15:00:00', stop_headsign: 'Via Park' };

    await importTrips(
      { id: 'signed', headsign: 'Hospital', calls: [signedCall, 'far 16:00'] },
      createTrip('15:10', { headsign: 'Hospital' }),
      createTrip('15:20'),
    );

    expect((await getBuses()).stops[0]?.departures.slice(0, 3)).toMatchObject([
      { route: '11', destination: 'Via Park' },
      { destination: 'Hospital' },
      { destination: 'Stop far' },
    ]);
  });
});

describe('an import', () => {
  test('that starts in the future takes over on its first date', async () => {
    await importTrips(createTrip('15:00'));

    await importBuses([STOP], { trips: [createTrip('16:00')], startDate: '20270113' });

    expect(await getNextTimes(3)).toEqual(['01-11 15:00', '01-12 15:00', '01-13 16:00']);
  });

  test('that has run out is reported to riders', async () => {
    await importBuses([STOP], { endDate: '20270112' });

    setTime('2027-01-13T12:00:00+09:00');

    expect((await getBuses()).timetable?.coversToday).toBe(false);
  });

  test.each([
    ['a rail feed', buildFeed(), 'routes.txt has no bus route'],
    ['a feed for another area', buildBusFeed([{ id: 's', metres: 5000 }]), 'within 1000 m'],
    ['an expired feed', buildBusFeed([STOP], { endDate: '20261231' }), '--allow-expired'],
    ['a file that is not a zip', Buffer.from('text'), 'not a readable zip'],
    [
      'an unknown stop',
      buildBusFeed([STOP], { trips: [{ id: 't', calls: ['s 15:00', 'typo 15:10'] }] }),
      'stop_times.txt row 3: stop_id "typo"',
    ],
  ])('of %s names the cause and changes nothing', async (_description, zip, expectedMessage) => {
    await importBuses([{ id: 'before', metres: 80 }]);

    const { data } = await postBuses(zip);

    expect(data.error.message).toContain(expectedMessage);
    expect(await getStopIds()).toEqual(['before']);
  });

  test('changes nothing on a dry run', async () => {
    await importBuses([{ id: 'before', metres: 80 }]);

    const { data } = await postBuses(buildBusFeed([STOP]), { dryRun: true });

    expect([data.stopCount, await getStopIds()]).toEqual([1, ['before']]);
  });

  test('leaves one whole feed when two run at once', async () => {
    const createStops = (prefix: string) => [1, 2].map((n) => ({ id: prefix + n, metres: n * 80 }));

    await Promise.all([importBuses(createStops('x')), importBuses(createStops('y'))]);

    expect(['x1,x2', 'y1,y2']).toContain((await getStopIds()).join());
  });

  test("warns of staff's settings for a stop that it lacks", async () => {
    await publishSettings({ busStops: [{ id: 'closed', walkMetres: 50 }] });

    const { warnings } = await importBuses([STOP]);

    expect(warnings).toEqual([expect.stringContaining('bus stop "closed"')]);
  });

  test('gives no timetable to a station that opens later', async () => {
    await importBuses([STOP]);

    await importFeed(server, {
      trips: [{ id: 't', calls: ['A 14:00', 'B 14:10', 'C 14:20', 'D 14:30'] }],
    });

    expect(await getBuses('D')).toEqual({ timetable: null, hasForecourt: false, stops: [] });
  });
});

test('publishing settings for an unknown stop gives a warning', async () => {
  await importBuses([STOP]);

  const { notes } = await publishSettings({ busStops: [{ id: 'typo', walkMetres: 50 }] });

  expect(notes).toEqual([expect.stringContaining('bus stop "typo"')]);
});
