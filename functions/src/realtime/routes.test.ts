import { boardsResponseSchema, positionsResponseSchema, tripSchema } from '@ekimae/contract/live';

import { startDirectBackend } from '@/dev/backend/directBackend';
import { createMessagePoster } from '@/dev/simulator/TrainSimulator';
import { importFeed } from '@/dev/testing/buildFeed';
import { buildMessage, toMs } from '@/dev/testing/liveFixture';

const TIME = '2027-01-11T14:05:00+09:00';
const TRIP_ID = '列車 1/a';
const STATION_IDS = ['瓦町 1', 'a,b', 'C'];
const silentLogger = { info() {}, warn() {}, error() {} };
let server;

beforeAll(async () => {
  server = await startDirectBackend({ time: TIME, logger: silentLogger });
  const calls = STATION_IDS.map((id, index) => {
    const time = `14:${index}0:00`;
    return { stop_id: id, arrival_time: time, departure_time: time };
  });
  await importFeed(server, { trips: [{ id: TRIP_ID, calls }] });
  const message = buildMessage(TIME, { tripUpdates: [{ trip: { tripId: TRIP_ID }, delay: 120 }] });
  await createMessagePoster(server.operator)(message, 'tripUpdates');
});
afterEach(() => {
  jest.restoreAllMocks();
  server.clock.freezeAt(toMs(TIME));
});
afterAll(() => server.stop());

function getBoards(stationIds, { client = server.rider, headers = {} } = {}) {
  const params = new URLSearchParams(stationIds.map((id) => ['stationIds', id]));
  return client.get('/v1/boards', { params, headers });
}

const listStationIds = ({ data }) => data.boards.map(({ stationId }) => stationId);

/** Ages every cached value, so that the next request reloads it. */
function expireCaches() {
  const getRealNow = performance.now.bind(performance);
  jest.spyOn(performance, 'now').mockImplementation(() => getRealNow() + 2_001);
}

describe('GET /v1/boards', () => {
  test('has the live departures of a station', async () => {
    const { data } = await getBoards(['a,b']);

    expect(boardsResponseSchema.parse(data)).toEqual(data);
    expect(data.observedAt).toBe('2027-01-11T05:05:00Z');
    expect(data.boards[0].departures[0]).toMatchObject({
      tripId: TRIP_ID,
      delayMin: 2,
      state: 'live',
    });
  });

  test('takes repeated ids that contain spaces, commas and Japanese', async () => {
    expect(listStationIds(await getBoards(STATION_IDS))).toEqual(STATION_IDS);
  });

  test('takes a comma-separated list, and leaves out unknown and repeated ids', async () => {
    expect(listStationIds(await getBoards(['C,unknown,瓦町 1,C']))).toEqual(['C', '瓦町 1']);
  });

  test.each([
    ['no id', [], 'stationIds'],
    ['11 ids', [...'abcdefghijk'], 'the limit is 10'],
  ])('refuses %s', async (_, stationIds, expectedText) => {
    const { status, data } = await getBoards(stationIds);

    expect([status, data.error.message]).toEqual([400, expect.stringContaining(expectedText)]);
  });

  test.each([
    ['gzip, br', 'gzip'],
    ['identity', null],
  ])('with Accept-Encoding %s, has Content-Encoding %s', async (accepted, expected) => {
    const url = `${server.riderApiUrl}/v1/boards?stationIds=C`;

    const response = await fetch(url, { headers: { 'Accept-Encoding': accepted } });

    expect(response.headers.get('content-encoding')).toBe(expected);
    expect(await response.json()).toMatchObject({ boards: [{ stationId: 'C' }] });
  });

  test('answers 304 with the server time while the board is unchanged', async () => {
    const first = await getBoards(['a,b']);
    server.clock.advanceBy(30_000);

    const second = await getBoards(['a,b'], { headers: { 'If-None-Match': first.headers.etag } });

    expect(second).toMatchObject({
      status: 304,
      headers: { 'cache-control': 'no-cache', 'x-server-time': String(toMs('14:05:30')) },
    });
  });

  test('answers 200 to the old ETag once the feed is stale', async () => {
    const first = await getBoards(['a,b']);
    server.clock.advanceBy(6 * 60_000);

    const second = await getBoards(['a,b'], { headers: { 'If-None-Match': first.headers.etag } });

    expect(second.data.boards[0].departures[0]).toMatchObject({ delayMin: 2, state: 'scheduled' });
  });
});

test("GET /v1/lines/{id}/positions has the line's trains", async () => {
  const { data } = await server.rider.get('/v1/lines/L1/positions');

  expect(positionsResponseSchema.parse(data).positions).toMatchObject([
    { trainId: TRIP_ID, fromStationId: '瓦町 1', toStationId: 'a,b', delayMin: 2 },
  ]);
});

test.each([
  [undefined, 'live'],
  ['2027-01-12', 'scheduled'],
])('GET /v1/trips/{id} with serviceDate %s is %s', async (serviceDate, state) => {
  const path = `/v1/trips/${encodeURIComponent(TRIP_ID)}`;

  const { data } = await server.rider.get(path, { params: { serviceDate } });

  expect(tripSchema.parse(data)).toMatchObject({ tripId: TRIP_ID, state });
});

test.each([
  ['/v1/lines/unknown/positions', 404, 'unknown_line'],
  ['/v1/trips/unknown', 404, 'unknown_trip'],
  ['/v1/trips/unknown?serviceDate=today', 400, 'invalid_request'],
])('GET %s answers %i %s', async (path, expectedStatus, expectedCode) => {
  const { status, data } = await server.rider.get(path);

  expect([status, data.error.code]).toEqual([expectedStatus, expectedCode]);
});

describe('while Firestore is unavailable', () => {
  const failFirestoreReads = () =>
    jest.spyOn(server.backend.firestore, 'getAll').mockRejectedValue(new Error('14 UNAVAILABLE'));

  test('a warm instance serves boards and status with their true age', async () => {
    const before = await Promise.all([getBoards(['a,b']), server.rider.get('/v1/status')]);
    const getAll = failFirestoreReads();
    expireCaches();
    server.clock.advanceBy(60_000);

    const after = await Promise.all([getBoards(['a,b']), server.rider.get('/v1/status')]);

    expect(getAll).toHaveBeenCalled();
    expect(after.map(({ data }) => data)).toEqual(before.map(({ data }) => data));
  });

  test('a cold instance answers 503', async () => {
    const { firestoreProjectId } = server;
    const cold = await startDirectBackend({ time: TIME, firestoreProjectId, logger: silentLogger });
    failFirestoreReads();

    const responses = await Promise.all([
      getBoards(['a,b'], { client: cold.rider }),
      cold.rider.get('/v1/status'),
    ]).finally(cold.stop);

    expect(responses.map(({ status }) => status)).toEqual([503, 503]);
  });
});
