import { isQuietTime } from './quietHours';

/** Without an offset, the time is in the process's time zone. */
const parseLocalTime = (time: string) => Date.parse(`2027-01-11T${time}`);

describe('isQuietTime', () => {
  test.each([
    ['22:59:59', false],
    ['23:00:00', true],
    ['00:00:00', true],
    ['05:59:59', true],
    ['06:00:00', false],
  ])('from 23:00 to 06:00, %s gives %s', (time, expected) => {
    expect(isQuietTime({ start: '23:00', end: '06:00' }, parseLocalTime(time))).toBe(expected);
  });

  test.each([
    ['08:59:59', false],
    ['09:00:00', true],
    ['16:59:59', true],
    ['17:00:00', false],
  ])('from 09:00 to 17:00, %s gives %s', (time, expected) => {
    expect(isQuietTime({ start: '09:00', end: '17:00' }, parseLocalTime(time))).toBe(expected);
  });

  test('is false when quiet hours are off', () => {
    expect(isQuietTime(null, parseLocalTime('03:00:00'))).toBe(false);
  });
});
