import fc from 'fast-check';

import {
  countDaysBetween,
  formatClockTime,
  getCivilDate,
  getServiceDate,
  isWeekendDate,
  shiftDate,
} from './serviceTime';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const TOKYO = [{ from: '2027-01-01T00:00:00Z', offsetMinutes: 540 }];
const LOS_ANGELES = [
  { from: '2023-10-01T00:00:00Z', offsetMinutes: -420 },
  { from: '2023-11-05T09:00:00Z', offsetMinutes: -480 },
];

const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });
const dates = instants.map((instantMs) => new Date(instantMs).toISOString().slice(0, 10));
const fixedOffsets = fc
  .integer({ min: -48, max: 56 })
  .map((quarterHours) => [{ from: '2020-01-01T00:00:00Z', offsetMinutes: quarterHours * 15 }]);

test.each([
  ['2027-01-16T00:40:00+09:00', '2027-01-15'],
  ['2027-01-16T01:59:59+09:00', '2027-01-15'],
  ['2027-01-16T02:00:00+09:00', '2027-01-16'],
])('%s belongs to the service date %s', (time, expected) => {
  expect(getServiceDate(Date.parse(time), TOKYO)).toBe(expected);
});

test('the hour that repeats when the clocks go back shows the same time twice', () => {
  const times = ['2023-11-05T08:30:00Z', '2023-11-05T09:30:00Z'].map((time) =>
    formatClockTime(Date.parse(time), LOS_ANGELES),
  );

  expect(times).toEqual(['01:30', '01:30']);
});

test('the first offset applies to instants before it', () => {
  expect(formatClockTime(Date.parse('2020-06-01T00:00:00Z'), TOKYO)).toBe('09:00');
});

test('the service date is the civil date, or the day before until 02:00', () => {
  const property = fc.property(instants, fixedOffsets, (instantMs, offsets) => {
    const lagDayCount = countDaysBetween(
      getServiceDate(instantMs, offsets),
      getCivilDate(instantMs, offsets),
    );

    expect(lagDayCount).toBe(formatClockTime(instantMs, offsets) < '02:00' ? 1 : 0);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('countDaysBetween is the inverse of shiftDate', () => {
  const property = fc.property(dates, fc.integer({ min: -4000, max: 4000 }), (date, dayCount) => {
    expect(countDaysBetween(date, shiftDate(date, dayCount))).toBe(dayCount);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('Saturday and Sunday are the weekend', () => {
  const week = [0, 1, 2, 3, 4, 5, 6].map((index) => shiftDate('2027-01-11', index));

  expect(week.filter(isWeekendDate)).toEqual(['2027-01-16', '2027-01-17']);
});
