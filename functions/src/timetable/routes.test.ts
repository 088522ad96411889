import { networkSchema } from '@ekimae/contract/network';
import { calendarSchema } from '@ekimae/contract/timetable';

import { startDirectBackend } from '@/dev/backend/directBackend';
import { importFeed } from '@/dev/testing/buildFeed';

const STATION_ID = 'Stop Area:瓦町/1';
let server;

beforeAll(async () => {
  server = await startDirectBackend({ time: '2023-11-04T12:00:00-07:00' });
  const origin = { stop_id: STATION_ID, arrival_time: '8:00:00', departure_time: '8:00:00' };
  await importFeed(server, {
    timeZone: 'America/Los_Angeles',
    trips: [{ id: 't1', calls: [origin, 'B 08:10'] }],
  });
});
afterAll(() => server.stop());

async function getCalendar(from) {
  return calendarSchema.parse((await server.rider.get('/v1/calendar', { params: { from } })).data);
}

async function getTimetable(stationId, scheduleId) {
  const id = scheduleId ?? (await getCalendar('2023-11-05')).days[0].scheduleId;
  return server.rider.get(`/v1/stations/${encodeURIComponent(stationId)}/timetables/${id}`);
}

describe('GET /v1/network', () => {
  test('describes the stations and lines', async () => {
    const response = await server.rider.get('/v1/network');

    expect(networkSchema.parse(response.data)).toMatchObject({
      name: 'Test Railway',
      timeZone: 'America/Los_Angeles',
      lines: [{ id: 'L1', stationIds: [STATION_ID, 'B'] }],
    });
  });

  test('answers 304 to its own ETag', async () => {
    const { headers } = await server.rider.get('/v1/network');

    const response = await server.rider.get('/v1/network', {
      headers: { 'If-None-Match': headers.etag },
    });

    expect(response.status).toBe(304);
  });

  test('answers no_timetable before the first import', async () => {
    const emptyServer = await startDirectBackend();

    const response = await emptyServer.rider.get('/v1/network').finally(emptyServer.stop);

    expect([response.status, response.data.error.code]).toEqual([404, 'no_timetable']);
  });
});

describe('GET /v1/calendar', () => {
  test('lists 120 days from 36 days ago', async () => {
    const { days } = await getCalendar();

    expect([days.length, days[36].date]).toEqual([120, '2023-11-04']);
  });

  test('gives the start of the service day and the offsets around a clock change', async () => {
    const { days, utcOffsets } = await getCalendar('2023-11-04');

    expect(days.slice(0, 2).map((day) => day.serviceDayStartAt)).toEqual([
      '2023-11-04T07:00:00Z',
      '2023-11-05T08:00:00Z',
    ]);
    expect(utcOffsets).toEqual([
      { from: '2023-11-04T07:00:00Z', offsetMinutes: -420 },
      { from: '2023-11-05T09:00:00Z', offsetMinutes: -480 },
    ]);
  });

  test.each(['2023-02-30', '9999-12-31'])('refuses from=%s', async (from) => {
    const response = await server.rider.get('/v1/calendar', { params: { from } });

    expect([response.status, response.data.error.code]).toEqual([400, 'invalid_request']);
  });
});

describe('GET /v1/stations/{id}/timetables/{scheduleId}', () => {
  test("lists the station's departures, and can be cached for good", async () => {
    const response = await getTimetable(STATION_ID);

    expect(response.headers['cache-control']).toContain('immutable');
    expect(response.data.entries).toEqual([
      {
        stationId: STATION_ID,
        lineId: 'L1',
        direction: 'down',
        dayType: 'holiday',
        time: '08:00',
        trainType: null,
        destination: 'Station B',
        tripId: 't1',
        platform: null,
        cars: null,
        departureSeconds: 28_800,
      },
    ]);
  });

  test.each([
    ['unknown_station', 'Q', undefined],
    ['unknown_schedule', 'B', 'other-release-s0'],
  ])('answers %s, and is then not cached', async (code, stationId, scheduleId) => {
    const { status, data, headers } = await getTimetable(stationId, scheduleId);

    expect([status, data.error.code, headers['cache-control']]).toEqual([404, code, 'no-store']);
  });
});
