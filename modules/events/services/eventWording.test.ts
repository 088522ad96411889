import { createHolding } from '@/dev/testing/memberFixture';

import { describeValidity, formatUseAge, splitDuration } from './eventWording';

const NOW_MS = Date.parse('2027-01-11T14:07:00+09:00');
const TOKYO = [{ from: '2026-01-01T00:00:00Z', offsetMinutes: 540 }];

describe('describeValidity', () => {
  test.each([
    ['2027-01-11T14:06:59+09:00', 'Expired 11 Jan', false],
    ['2027-01-11T23:59:59+09:00', 'Ends today', true],
    ['2027-01-12T00:30:00+09:00', 'Ends tomorrow', true],
    ['2027-01-18T23:59:59+09:00', 'Ends in 7 days', true],
    ['2027-01-19T23:59:59+09:00', 'Until 19 Jan', false],
    ['2028-01-01T08:00:00+09:00', 'Until 1 Jan 2028', false],
  ])('a coupon that is valid to %s reads "%s"', (validTo, text, isUrgent) => {
    expect(describeValidity(createHolding({ validTo }), NOW_MS, TOKYO)).toEqual({ text, isUrgent });
  });

  test('a coupon that has not started names its first day', () => {
    const holding = createHolding({ validFrom: '2027-01-13T00:00:00+09:00' });

    expect(describeValidity(holding, NOW_MS, TOKYO).text).toBe('From 13 Jan');
  });

  test('a used coupon stays used after its last day', () => {
    const coupon = createHolding({ validTo: '2027-01-10T00:00:00Z' });
    const holding = { ...coupon, state: 'used' as const, usedAt: '2027-01-09T03:30:00Z' };

    expect(describeValidity(holding, NOW_MS, TOKYO).text).toBe('Used 9 Jan 12:30');
  });
});

test.each([
  [-2, 'Used 0 seconds ago'],
  [1, 'Used 1 second ago'],
  [75, 'Used 1 min 15 s ago'],
  [7200, 'Used 2 h ago'],
])('formatUseAge reads %i s as "%s"', (ageSeconds, expected) => {
  expect(formatUseAge(NOW_MS - ageSeconds * 1000, NOW_MS)).toBe(expected);
});

test('splitDuration rounds down', () => {
  expect(splitDuration(90_061_999)).toEqual({ days: 1, hours: 1, minutes: 1, seconds: 1 });
});
