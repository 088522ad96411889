import { getBeaconId } from '@ekimae/contract/beacon';

import { type DirectBackend, startDirectBackend } from '@/dev/backend/directBackend';
import { publishContent } from '@/dev/backend/publishContent';
import { createTestMember, type TestMember } from '@/dev/backend/testMembers';
import { importFeed } from '@/dev/testing/buildFeed';

import { addStamp } from './stamps';

const TIME = '2027-01-11T05:07:00Z';
const UUID = '8b0ca750-e7a7-4e14-bd99-095477cb3e77';
const MINORS = { east: 40_001, west: 40_002, north: 40_003, elsewhere: 40_004 };
type PointId = keyof typeof MINORS;
const getBeacon = (id: PointId) => ({ uuid: UUID, major: 51_234, minor: MINORS[id] });

let server: DirectBackend;
let member: TestMember;

beforeAll(async () => {
  server = await startDirectBackend({ time: TIME });
  await importFeed(server);
  const period = { startAt: '2027-01-01T00:00:00Z', endAt: '2027-02-01T00:00:00Z' };
  await publishContent(server.operator, {
    stampPoints: Object.keys(MINORS).map((id) => ({ id, name: id, beacon: getBeacon(id) })),
    coupons: [{ id: 'bath', title: 'Free bath', validFrom: '2027-01-01', validTo: '2027-03-31' }],
    events: [
      {
        id: 'trail',
        title: 'Trail',
        ...period,
        stampPointIds: ['east', 'west', 'north'],
        rewardCouponId: 'bath',
      },
      { id: 'walk', title: 'Walk', ...period, stampPointIds: ['east', 'elsewhere'] },
    ],
  });
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.freezeAt(Date.parse(TIME));
  member = await createTestMember(server.backend);
});

function reportBeacons(pointIds: PointId[], eventId = 'trail') {
  const beaconIds = pointIds.map((id) => getBeaconId(getBeacon(id)));
  return server.rider.post(`/v1/events/${eventId}/stamps`, { beaconIds }, member.config);
}

async function fetchEvents() {
  return (await server.rider.get('/v1/events', member.config)).data.events;
}

async function fetchCouponIds() {
  const { holdings } = (await server.rider.get('/v1/wallet', member.config)).data;
  return holdings.map(({ couponId }) => couponId);
}

describe('GET /v1/events', () => {
  test('shows a stamp only in the event that it was collected for', async () => {
    await reportBeacons(['east']);

    const events = await fetchEvents();

    expect(events.map(({ stampPoints }) => stampPoints[0].collectedAt)).toEqual([TIME, null]);
  });

  test('never contains beacon values', async () => {
    const responses = [await fetchEvents(), (await reportBeacons(['east'])).data];

    expect(JSON.stringify(responses)).not.toMatch(/beacon|8b0ca750|51234|4000\d/);
  });

  test('leaves out events that have ended', async () => {
    server.clock.freezeAt(Date.parse('2027-02-01T00:00:01Z'));

    expect(await fetchEvents()).toEqual([]);
  });

  test('answers 401 to a signed-out user', async () => {
    expect((await server.rider.get('/v1/events')).status).toBe(401);
  });
});

describe('collecting a stamp', () => {
  test('gives one stamp per point, and keeps its first time', async () => {
    const first = await reportBeacons(['east']);
    server.clock.advanceBy(60_000);

    const second = await reportBeacons(['east']);

    expect(first.data).toMatchObject({ stampPointId: 'east', isNewStamp: true });
    expect(second.data).toEqual({ ...first.data, isNewStamp: false });
  });

  test('stamps the first beacon in range that the member lacks', async () => {
    await reportBeacons(['east']);

    const response = await reportBeacons(['elsewhere', 'east', 'west']);

    expect(response.data).toMatchObject({ stampPointId: 'west', isNewStamp: true });
  });

  test("refuses the beacon of another event's point", async () => {
    expect((await reportBeacons(['elsewhere'])).data.error.code).toBe('beacon_not_recognised');
  });

  test('refuses an unknown event', async () => {
    expect((await reportBeacons(['east'], 'other')).data.error.code).toBe('unknown_event');
  });

  test.each([
    ['2026-12-31T23:59:59Z', 'event_not_started'],
    ['2027-02-01T00:00:01Z', 'event_ended'],
  ])('at %s answers %s', async (time, code) => {
    server.clock.freezeAt(Date.parse(time));

    expect((await reportBeacons(['east'])).data.error.code).toBe(code);
  });

  test('refuses even the right beacon after 20 guesses', async () => {
    for (let index = 0; index < 20; index += 1) await reportBeacons(['elsewhere']);

    expect((await reportBeacons(['east'])).data.error.code).toBe('rate_limited');
  });
});

describe('the reward', () => {
  test('is withheld while a stamp is missing', async () => {
    await reportBeacons(['east']);
    await reportBeacons(['west']);

    expect(await fetchCouponIds()).toEqual([]);
  });

  test('is granted exactly once for concurrent last stamps', async () => {
    await reportBeacons(['east']);
    const pointIds: PointId[] = ['west', 'north', 'west', 'north', 'west', 'north'];

    const responses = await Promise.all(pointIds.map((id) => reportBeacons([id])));

    expect(responses.filter(({ data }) => data.isNewStamp)).toHaveLength(2);
    expect(responses.filter(({ data }) => data.isRewardGranted)).toHaveLength(1);
    expect(await fetchCouponIds()).toEqual(['bath']);
  });

  test('reaches the wallet when the request died after the last stamp', async () => {
    for (const stampPointId of ['east', 'west', 'north']) {
      const stamp = { memberId: member.userId, eventId: 'trail', stampPointId, collectedAt: TIME };
      await addStamp(server.backend.firestore, stamp);
    }

    expect(await fetchCouponIds()).toEqual(['bath']);
  });
});
