import type { Coupon, CouponHolding, RallyEvent } from '@ekimae/contract/events';
import type { Member } from '@ekimae/contract/member';

export const FIXTURE_MEMBER: Member = {
  userId: 'member-1',
  email: 'rider@example.test',
  nickname: 'Rider',
  birthYear: 1990,
  createdAt: '2027-01-01T00:00:00Z',
};
export const FIXTURE_PASSWORD = 'platform9';
export const FIXTURE_CODE = '042917';

export function createHolding(overrides: Partial<Coupon> = {}): CouponHolding {
  const coupon: Coupon = {
    id: 'coffee',
    title: 'Free small coffee',
    terms: null,
    icon: 'cafe',
    shopId: null,
    venue: 'Platform Coffee, Sakuragaoka',
    validFrom: '2027-01-01T00:00:00+09:00',
    validTo: '2027-01-14T23:59:59+09:00',
    singleUse: true,
    ...overrides,
  };
  return { couponId: coupon.id, coupon, state: 'active', usedAt: null, useCount: 0 };
}

/** A running rally whose first point is collected. */
export function createRallyEvent(overrides: Partial<RallyEvent> = {}): RallyEvent {
  return {
    id: 'trail',
    title: 'Hot Spring Trail',
    description: null,
    startAt: '2027-01-01T00:00:00+09:00',
    endAt: '2027-02-28T23:59:59+09:00',
    stampPoints: [
      {
        id: 'shiomi',
        name: 'Shiomi',
        hint: null,
        icon: 'boat',
        collectedAt: '2027-01-09T03:00:00Z',
      },
      {
        id: 'wakaba',
        name: 'Wakaba',
        hint: 'In the waiting room',
        icon: 'leaf',
        collectedAt: null,
      },
    ],
    rewardCouponId: 'baths',
    rewardTitle: 'Free entry to Yunohara Baths',
    ...overrides,
  };
}
