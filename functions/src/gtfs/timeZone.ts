import { tzOffset } from '@date-fns/tz';
import { formatInstant, getServiceDate } from '@ekimae/contract/serviceTime';
import type { UtcOffset } from '@ekimae/contract/timetable';
import {
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
  millisecondsInWeek,
} from 'date-fns/constants';

function getOffsetMinutes(timeZone: string, instantMs: number): number {
  return tzOffset(timeZone, new Date(instantMs));
}

/** Noon minus 12 hours. It differs from midnight on the dates when the clocks change. */
export function getServiceDayStartMs(date: string, timeZone: string): number {
  const wallClockNoonMs = Date.parse(date) + 12 * millisecondsInHour;
  const toInstant = (estimateMs: number) =>
    wallClockNoonMs - getOffsetMinutes(timeZone, estimateMs) * millisecondsInMinute;
  // The first estimate can fall on the other side of a clock change; the second cannot.
  return toInstant(toInstant(wallClockNoonMs)) - 12 * millisecondsInHour;
}

export function getServiceDateInZone(instantMs: number, timeZone: string): string {
  return getServiceDate(instantMs, listUtcOffsets(timeZone, instantMs, instantMs));
}

/** The offset at `fromMs`, then each change up to `toMs`. */
export function listUtcOffsets(timeZone: string, fromMs: number, toMs: number): UtcOffset[] {
  const readOffset = (instantMs: number): UtcOffset => ({
    from: formatInstant(instantMs),
    offsetMinutes: getOffsetMinutes(timeZone, instantMs),
  });
  const offsets = [readOffset(fromMs)];
  for (let startMs = fromMs; startMs < toMs; startMs += millisecondsInWeek) {
    const endMs = Math.min(startMs + millisecondsInWeek, toMs);
    if (getOffsetMinutes(timeZone, endMs) !== offsets.at(-1)?.offsetMinutes) {
      offsets.push(readOffset(findOffsetChangeMs(timeZone, startMs, endMs)));
    }
  }
  return offsets;
}

/** Bisects to the second. `tzScan` stops at whole hours, and some zones change at half past. */
function findOffsetChangeMs(timeZone: string, startMs: number, endMs: number): number {
  const offsetBefore = getOffsetMinutes(timeZone, startMs);
  let low = Math.floor(startMs / millisecondsInSecond);
  let high = Math.ceil(endMs / millisecondsInSecond);
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (getOffsetMinutes(timeZone, middle * millisecondsInSecond) === offsetBefore) low = middle;
    else high = middle;
  }
  return high * millisecondsInSecond;
}
