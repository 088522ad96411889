import { formatClockTime, getServiceDate, shiftDate } from '@ekimae/contract/serviceTime';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import { getServiceDayStartMs, listUtcOffsets } from './timeZone';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const TIME_ZONES = [
  'Asia/Tokyo',
  'Asia/Kathmandu',
  'America/Los_Angeles',
  'America/Santiago',
  'America/St_Johns',
  'Europe/London',
  'Europe/Paris',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
];
const RANGE = [Date.UTC(2023, 0), Date.UTC(2028, 0)];

/** An instant within two days of one of a zone's clock changes, or of the start of the range. */
const instantsNearChanges = fc
  .constantFrom(
    ...TIME_ZONES.flatMap((timeZone) => {
      const offsets = listUtcOffsets(timeZone, ...RANGE);
      return offsets.map(({ from }) => ({ timeZone, offsets, changeMs: Date.parse(from) }));
    }),
  )
  .chain(({ changeMs, ...zone }) =>
    fc
      .integer({ min: -192, max: 192 })
      .map((quarterHours) => ({ ...zone, instantMs: changeMs + quarterHours * 900_000 })),
  );

function formatWithIntl(instantMs, timeZone) {
  return new Date(instantMs).toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
}

test('a train at 08:00:00 in Los Angeles on 2023-11-05 leaves at 16:00 UTC', () => {
  const startMs = getServiceDayStartMs('2023-11-05', 'America/Los_Angeles');

  expect(startMs + 8 * millisecondsInHour).toBe(Date.parse('2023-11-05T16:00:00Z'));
});

test('a clock change is listed at its exact instant, even at half past the hour', () => {
  const offsets = listUtcOffsets('America/St_Johns', Date.UTC(2027, 0), Date.UTC(2027, 5));

  expect(offsets).toEqual([
    { from: '2027-01-01T00:00:00Z', offsetMinutes: -210 },
    { from: '2027-03-14T05:30:00Z', offsetMinutes: -150 },
  ]);
});

test('clock times from the listed offsets equal those of the time zone database', () => {
  const property = fc.property(instantsNearChanges, ({ timeZone, offsets, instantMs }) => {
    expect(formatClockTime(instantMs, offsets)).toBe(formatWithIntl(instantMs, timeZone));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('12:00:00 of a service day is noon on that date', () => {
  const property = fc.property(instantsNearChanges, ({ timeZone, offsets, instantMs }) => {
    const date = getServiceDate(instantMs, offsets);

    const noonMs = getServiceDayStartMs(date, timeZone) + millisecondsInDay / 2;

    expect([getServiceDate(noonMs, offsets), formatWithIntl(noonMs, timeZone)]).toEqual([
      date,
      '12:00',
    ]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('the service date never goes back or skips a day', () => {
  const property = fc.property(instantsNearChanges, ({ offsets, instantMs }) => {
    const date = getServiceDate(instantMs, offsets);

    const laterDate = getServiceDate(instantMs + 900_000, offsets);

    expect([date, shiftDate(date, 1)]).toContain(laterDate);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
