import { createHolding } from '@/dev/testing/memberFixture';

import { getCouponPhase } from './couponPhase';

const NOW_MS = Date.parse('2027-01-11T05:07:00Z');

test.each([
  ['usable', {}, {}],
  ['notStarted', { validFrom: '2027-01-11T05:07:01Z' }, {}],
  ['expired', { validTo: '2027-01-11T05:06:59Z' }, {}],
  ['justUsed', {}, { state: 'used', usedAt: '2027-01-11T05:02:01Z' }],
  ['alreadyUsed', {}, { state: 'used', usedAt: '2027-01-11T05:02:00Z' }],
  ['usable', { singleUse: false }, { usedAt: '2027-01-11T05:02:00Z' }],
])('the phase is %s for the coupon %j and the use %j', (expected, coupon, use) => {
  expect(getCouponPhase({ ...createHolding(coupon), ...use }, NOW_MS)).toBe(expected);
});
