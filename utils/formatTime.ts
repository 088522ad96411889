import { formatClockTime, getCivilDate } from '@ekimae/contract/serviceTime';
import type { UtcOffset } from '@ekimae/contract/timetable';
import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from './formatCount';

/** Formats a `YYYY-MM-DD` date with a date-fns pattern. The default gives `Mon 11 Jan`. */
export function formatDate(date: string, pattern = 'EEE d MMM'): string {
  return format(parseISO(date), pattern);
}

/** Whole minutes from `nowMs` to `instantMs`, rounded down. */
export function getMinutesUntil(instantMs: number, nowMs: number): number {
  return Math.floor((instantMs - nowMs) / millisecondsInMinute);
}

/** `just now`, `6 min ago`, `3 h ago` or `2 days ago`. */
export function formatAge(instantMs: number, nowMs: number): string {
  const minuteCount = getMinutesUntil(nowMs, instantMs);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < minutesInHour) return `${minuteCount} min ago`;
  if (minuteCount < minutesInDay) return `${Math.floor(minuteCount / minutesInHour)} h ago`;
  return `${formatCount(Math.floor(minuteCount / minutesInDay), 'day')} ago`;
}

/** `14:01` on the railway's current date, else `9 Jan 14:01`. */
export function formatTimeOrDate(
  instantMs: number,
  nowMs: number,
  utcOffsets: readonly UtcOffset[],
): string {
  const date = getCivilDate(instantMs, utcOffsets);
  const time = formatClockTime(instantMs, utcOffsets);
  return date === getCivilDate(nowMs, utcOffsets) ? time : `${formatDate(date, 'd MMM')} ${time}`;
}
