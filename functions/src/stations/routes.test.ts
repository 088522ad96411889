import { stationDetailSchema } from '@ekimae/contract/stationDetail';

import { type DirectBackend, startDirectBackend } from '@/dev/backend/directBackend';
import { publishContent } from '@/dev/backend/publishContent';
import { importFeed } from '@/dev/testing/buildFeed';
import { renderTestImage } from '@/dev/testing/renderTestImage';

const PLATFORM = { platform: 1, direction: 'down', cars: 3, frontCar: 3, lift: 2, stairs: [2, 3] };
let server: DirectBackend;

beforeAll(async () => {
  server = await startDirectBackend({ time: '2027-01-11T14:07:00+09:00' });
  await importFeed(server);
});
afterAll(() => server.stop());

const publishStation = (station: object, images = {}) =>
  publishContent(server.operator, { stations: [{ id: 'B', ...station }] }, { images });

const publishMap = (image: Buffer) =>
  publishStation({ floorMaps: [{ level: '1F', image: 'map' }] }, { map: image });

async function getDetail(stationId = 'B') {
  return stationDetailSchema.parse((await server.rider.get(`/v1/stations/${stationId}`)).data);
}

describe('station details', () => {
  test('are empty for a station with no content', async () => {
    expect(await getDetail('A')).toEqual({
      stationId: 'A',
      hasForecourt: false,
      facilities: [],
      platforms: [],
      platformCars: [],
      layoutImages: [],
      shops: [],
    });
  });

  test('answer 404 for a station that is not in the timetable', async () => {
    const { status, data } = await server.rider.get('/v1/stations/Z');

    expect([status, data.error.code]).toEqual([404, 'unknown_station']);
  });

  test('list every car with what it stops near', async () => {
    await publishStation({ platforms: [PLATFORM] });

    expect((await getDetail()).platformCars).toEqual([
      { platform: '1', car: 1, nearLift: false, nearEscalator: false, nearStairs: false },
      { platform: '1', car: 2, nearLift: true, nearEscalator: false, nearStairs: true },
      { platform: '1', car: 3, nearLift: false, nearEscalator: false, nearStairs: true },
    ]);
  });

  test("take a platform's line and destination from the timetable", async () => {
    await publishStation({ platforms: [PLATFORM] });

    expect((await getDetail()).platforms).toEqual([
      { platform: '1', lineId: 'L1', direction: 'down', towards: 'Station C', frontCar: 3 },
    ]);
  });

  test('accept a facility with or without a note', async () => {
    await publishStation({ facilities: ['lift', { kind: 'lockers', note: 'South exit' }] });

    expect((await getDetail()).facilities).toEqual([
      { kind: 'lift', note: null },
      { kind: 'lockers', note: 'South exit' },
    ]);
  });

  test('survive a timetable import', async () => {
    await publishStation({ facilities: ['wifi'] });

    await importFeed(server, { endDate: '20291231' });

    expect((await getDetail()).facilities).toEqual([{ kind: 'wifi', note: null }]);
  });

  test.each([
    [{ platforms: [{ ...PLATFORM, lift: 4 }] }, "Car 4 is beyond the platform's 3 cars"],
    [{ platforms: [{ ...PLATFORM, frontCar: 2 }] }, 'Expected 1 or 3, not 2'],
    [{ platforms: [{ ...PLATFORM, cars: 'eight' }] }, 'Expected a number (found "eight")'],
    [{ platforms: [{ ...PLATFORM, lineId: 'L9' }] }, 'Line "L9" does not call here'],
    [{ platforms: [PLATFORM, PLATFORM] }, 'platforms.1.platform: "1" is listed twice'],
    [{ facilities: ['other'] }, 'The kind "other" needs a note'],
    [{ busStops: [{ id: 's', inForecourt: true }] }, 'This needs hasForecourt: true'],
  ])('refuse %j', async (station, expectedMessage) => {
    await expect(publishStation(station)).rejects.toThrow(expectedMessage);
  });
});

describe('a floor map', () => {
  test('is listed with its size', async () => {
    await publishMap(renderTestImage({ width: 80, height: 50 }));

    expect((await getDetail()).layoutImages).toMatchObject([
      { level: '1F', width: 80, height: 50 },
    ]);
  });

  test('is served unchanged, as an immutable image', async () => {
    const image = renderTestImage();
    await publishMap(image);
    const { url } = (await getDetail()).layoutImages[0]!;

    const { data, headers } = await server.rider.get(url, { responseType: 'arraybuffer' });

    expect(image.equals(data)).toBe(true);
    expect(headers['content-type']).toBe('image/png');
    expect(headers['cache-control']).toContain('immutable');
  });

  test('is no longer served once it has been replaced', async () => {
    await publishMap(renderTestImage({ colour: 'red' }));
    const { url } = (await getDetail()).layoutImages[0]!;

    await publishMap(renderTestImage({ colour: 'blue' }));

    expect((await server.rider.get(url)).status).toBe(404);
  });
});
