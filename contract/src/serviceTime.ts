import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  minutesInHour,
} from 'date-fns/constants';

import type { UtcOffset } from './timetable';

/** Trains before this hour belong to the previous service date. */
const SERVICE_DATE_ROLLOVER_HOUR = 2;

function getUtcOffsetMs(instantMs: number, utcOffsets: readonly UtcOffset[]): number {
  const applicable = utcOffsets.findLast((offset) => Date.parse(offset.from) <= instantMs);
  return ((applicable ?? utcOffsets[0])?.offsetMinutes ?? 0) * millisecondsInMinute;
}

/** `YYYY-MM-DDTHH:mm` on the railway's clocks. It does not depend on the device's time zone. */
function formatWallClock(instantMs: number, utcOffsets: readonly UtcOffset[]): string {
  return new Date(instantMs + getUtcOffsetMs(instantMs, utcOffsets)).toISOString().slice(0, 16);
}

/** `HH:mm` in the railway's time zone. */
export function formatClockTime(instantMs: number, utcOffsets: readonly UtcOffset[]): string {
  return formatWallClock(instantMs, utcOffsets).slice(11);
}

/** `YYYY-MM-DD` in the railway's time zone, changing at midnight. */
export function getCivilDate(instantMs: number, utcOffsets: readonly UtcOffset[]): string {
  return formatWallClock(instantMs, utcOffsets).slice(0, 10);
}

/** `YYYY-MM-DD` in the railway's time zone, changing at 02:00. */
export function getServiceDate(instantMs: number, utcOffsets: readonly UtcOffset[]): string {
  const wallClockMs = instantMs + getUtcOffsetMs(instantMs, utcOffsets);
  return formatUtcDate(wallClockMs - SERVICE_DATE_ROLLOVER_HOUR * millisecondsInHour);
}

/** Adds `dayCount` days to a `YYYY-MM-DD` date. */
export function shiftDate(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * millisecondsInDay);
}

function formatUtcDate(instantMs: number): string {
  return new Date(instantMs).toISOString().slice(0, 10);
}

/** The wire format of an instant: UTC, without milliseconds. */
export function formatInstant(instantMs: number): string {
  return `${new Date(instantMs).toISOString().slice(0, 19)}Z`;
}

/** The number of days from one `YYYY-MM-DD` date to another. Negative if `toDate` is earlier. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / millisecondsInDay;
}

/** 0 for Sunday to 6 for Saturday. */
export function getDayOfWeek(date: string): number {
  return new Date(date).getUTCDay();
}

export function isWeekendDate(date: string): boolean {
  return [0, 6].includes(getDayOfWeek(date));
}

/** Minutes from 02:00 to an `HH:mm` time, so that times after midnight sort last. */
export function getMinuteOfServiceDate(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return ((hours - SERVICE_DATE_ROLLOVER_HOUR + 24) % 24) * minutesInHour + minutes;
}
