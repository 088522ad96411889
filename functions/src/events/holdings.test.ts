import { randomUUID } from 'node:crypto';

import { type DirectBackend, startDirectBackend } from '@/dev/backend/directBackend';
import { publishContent } from '@/dev/backend/publishContent';
import { createTestMember, type TestMember } from '@/dev/backend/testMembers';
import { importFeed } from '@/dev/testing/buildFeed';

import { couponSection } from './contentSections';
import { grantCoupon } from './holdings';

const TIME = '2027-01-11T05:07:00Z';
const VALID_TO = '2027-01-31T00:00:00Z';

let server: DirectBackend;
let member: TestMember;
let couponId: string;

beforeAll(async () => {
  server = await startDirectBackend({ time: TIME });
  await importFeed(server);
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.freezeAt(Date.parse(TIME));
  member = await createTestMember(server.backend);
  couponId = randomUUID();
});

function publishCoupon(overrides = {}) {
  const coupon = { id: couponId, title: 'Coffee', validFrom: '2027-01-01', validTo: VALID_TO };
  return publishContent(server.operator, {
    coupons: [{ ...coupon, forAllMembers: true, ...overrides }],
  });
}

async function grantReward(holder: TestMember, overrides = {}) {
  await publishCoupon({ forAllMembers: false, ...overrides });
  const { coupon } = (await server.backend.content.getItems(couponSection)).get(couponId)!;
  await grantCoupon(server.backend.firestore, holder.userId, coupon);
}

function redeem(idempotencyKey = randomUUID()) {
  return server.rider.post(`/v1/coupons/${couponId}/uses`, { idempotencyKey }, member.config);
}

async function fetchHolding(holder = member) {
  const { holdings } = (await server.rider.get('/v1/wallet', holder.config)).data;
  return holdings.find((holding) => holding.couponId === couponId);
}

describe('the wallet', () => {
  test('holds a coupon that is offered to all members', async () => {
    await publishCoupon();

    expect(await fetchHolding()).toMatchObject({ state: 'active', usedAt: null, useCount: 0 });
  });

  test.each([
    ['has not started', { validFrom: '2027-01-20' }],
    ['ended before the member registered', { validTo: '2027-01-05' }],
  ])('leaves out an offer that %s', async (_reason, overrides) => {
    await publishCoupon(overrides);

    expect(await fetchHolding()).toBeUndefined();
  });

  test('shows a coupon as expired after validTo', async () => {
    await publishCoupon();
    server.clock.freezeAt(Date.parse(VALID_TO) + 1000);

    expect((await fetchHolding()).state).toBe('expired');
  });

  test('keeps a reward whose coupon is no longer published', async () => {
    await grantReward(member);

    await publishContent(server.operator, { coupons: [{ id: couponId, remove: true }] });

    expect(await fetchHolding()).toMatchObject({ state: 'active', coupon: { title: 'Coffee' } });
  });
});

describe('redemption', () => {
  test("marks the member's holding as used, and nobody else's", async () => {
    const otherMember = await createTestMember(server.backend);
    await publishCoupon();

    await redeem();

    expect(await fetchHolding()).toMatchObject({ state: 'used', usedAt: TIME });
    expect(await fetchHolding(otherMember)).toMatchObject({ state: 'active' });
  });

  test('succeeds for exactly one of 50 concurrent uses', async () => {
    await grantReward(member);

    const responses = await Promise.all(Array.from({ length: 50 }, () => redeem()));

    const outcomes = responses.map(({ data }) => data.error?.code ?? data.state);
    expect(outcomes.sort()).toEqual([...Array(49).fill('coupon_used'), 'used']);
  });

  test('returns the original usedAt to a retry with the same key', async () => {
    const idempotencyKey = randomUUID();
    await publishCoupon();
    await redeem(idempotencyKey);
    server.clock.advanceBy(30_000);

    const retry = await redeem(idempotencyKey);

    expect(retry.data).toMatchObject({ state: 'used', usedAt: TIME, useCount: 1 });
  });

  test('is not undone by publishing the coupon again', async () => {
    await publishCoupon();
    await redeem();

    await publishCoupon({ title: 'Tea', singleUse: false });

    expect((await redeem()).data.error.code).toBe('coupon_used');
  });

  test('records each use of a multi-use coupon, and keeps it active', async () => {
    await publishCoupon({ singleUse: false });
    await redeem();

    expect((await redeem()).data).toMatchObject({ state: 'active', useCount: 2 });
  });

  test("refuses another member's holding", async () => {
    await grantReward(await createTestMember(server.backend));

    expect((await redeem()).data.error.code).toBe('unknown_coupon');
  });

  test.each([
    ['coupon_not_started', { validFrom: '2027-01-20' }],
    ['coupon_expired', { validTo: '2027-01-10' }],
  ])('answers %s outside the dates', async (code, overrides) => {
    await grantReward(member, overrides);

    expect((await redeem()).data.error.code).toBe(code);
  });

  test('refuses an id that is a document path', async () => {
    couponId = 'a%2Fb';

    expect((await redeem()).data.error.code).toBe('invalid_request');
  });
});
