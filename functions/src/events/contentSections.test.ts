import { type DirectBackend, startDirectBackend } from '@/dev/backend/directBackend';
import { publishContent } from '@/dev/backend/publishContent';
import { importFeed } from '@/dev/testing/buildFeed';

import { couponSection, stampPointSection } from './contentSections';

const UUID = '8b0ca750-e7a7-4e14-bd99-095477cb3e77';
const COUPON = { id: 'bath', title: 'Bath', validFrom: '2027-01-01', validTo: '2027-03-31' };
const POINT = { id: 'east', name: 'East', beacon: { uuid: UUID, major: 1, minor: 2 } };
const EVENT = {
  id: 'trail',
  title: 'Trail',
  startAt: '2027-01-01',
  endAt: '2027-02-28',
  stampPointIds: ['east'],
  rewardCouponId: 'bath',
};

let server: DirectBackend;
const publish = (content, options?) => publishContent(server.operator, content, options);

beforeAll(async () => {
  server = await startDirectBackend({ time: '2027-01-11T05:07:00Z' });
  await importFeed(server);
  await publish({ stampPoints: [POINT], coupons: [COUPON], events: [EVENT] });
});
afterAll(() => server.stop());

describe('a stamp point without major and minor', () => {
  const createContent = (id: string) => ({
    stampPoints: [{ id, name: 'Gate', beacon: { uuid: UUID } }],
  });

  test('gets generated values, which the result lists', async () => {
    const { notes } = await publish(createContent('listed'));

    const { beacon } = (await server.backend.content.getItems(stampPointSection)).get('listed')!;
    expect(notes).toEqual([
      expect.stringContaining(`major ${beacon.major}, minor ${beacon.minor}`),
    ]);
  });

  test('keeps its values when it is published again', async () => {
    const first = await publish(createContent('kept'));

    const second = await publish(createContent('kept'));

    expect(second).toMatchObject({ isChanged: false, notes: first.notes });
  });

  test('lists no values in a dry run', async () => {
    expect((await publish(createContent('draft'), { isDryRun: true })).notes).toEqual([]);
  });
});

test.each([
  ['2027-02-01', '2027-02-28', '2027-01-31T15:00:00Z', '2027-02-28T14:59:59Z'],
  ['2027/2/1 9:00', '2027-02-01T18:30', '2027-02-01T00:00:00Z', '2027-02-01T09:30:00Z'],
  [
    '2027-02-01T00:00:00Z',
    '2027-02-02T00:00:00+01:00',
    '2027-02-01T00:00:00Z',
    '2027-02-01T23:00:00Z',
  ],
])('a railway in Tokyo reads the period %s to %s', async (from, to, validFrom, validTo) => {
  await publish(`coupons:\n- {id: 7, title: Tea, validFrom: ${from}, validTo: ${to}}`);

  const { coupon } = (await server.backend.content.getItems(couponSection)).get('7')!;
  expect(coupon).toMatchObject({ validFrom, validTo });
});

test.each([
  [{ events: [{ ...EVENT, stampPointIds: ['west'] }] }, 'There is no stamp point "west"'],
  [{ events: [{ ...EVENT, stampPointIds: ['east', 'east'] }] }, '"east" is listed twice'],
  [{ events: [{ ...EVENT, rewardCouponId: 'tea' }] }, 'There is no coupon "tea"'],
  [{ events: [{ ...EVENT, endAt: '2027-04-30' }] }, 'before the event ends'],
  [{ events: [{ ...EVENT, endAt: '2026-12-31' }] }, 'Expected a time after startAt'],
  [{ events: [{ ...EVENT, endAt: 'next week' }] }, 'Expected YYYY-MM-DD'],
  [{ coupons: [{ ...COUPON, shopId: 'kiosk' }] }, 'There is no shop "kiosk"'],
  [{ coupons: [{ ...COUPON, id: 'a/b' }] }, 'Expected up to 64 letters'],
  [{ coupons: [{ id: 'bath', remove: true }] }, 'still used by event "trail"'],
  [{ stampPoints: [{ id: 'east', remove: true }] }, 'still used by event "trail"'],
  [{ stampPoints: [{ ...POINT, id: 'west' }] }, '"east" has the same beacon'],
  [{ stampPoints: [{ ...POINT, beacon: { uuid: UUID, major: 1 } }] }, 'both major and minor'],
])('invalid content %# is rejected with its cause', async (content, message) => {
  await expect(publish(content)).rejects.toThrow(message);
});
