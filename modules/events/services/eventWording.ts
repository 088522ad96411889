import { type CouponHolding, getHoldingState } from '@ekimae/contract/events';
import { countDaysBetween, formatClockTime, getCivilDate } from '@ekimae/contract/serviceTime';
import type { UtcOffset } from '@ekimae/contract/timetable';
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

import { formatCount } from '@/utils/formatCount';
import { formatAge, formatDate, formatTimeOrDate } from '@/utils/formatTime';

const ENDING_SOON_DAY_COUNT = 7;

type UtcOffsets = readonly UtcOffset[];

/** `28 Feb`, with the year when it is not the current one. */
export function formatDay(instant: string, nowMs: number, utcOffsets: UtcOffsets): string {
  const date = getCivilDate(Date.parse(instant), utcOffsets);
  const isThisYear = date.slice(0, 4) === getCivilDate(nowMs, utcOffsets).slice(0, 4);
  return formatDate(date, isThisYear ? 'd MMM' : 'd MMM yyyy');
}

/** `28 Feb 2027, 23:59`. */
export function formatDayAndTime(instant: string, utcOffsets: UtcOffsets): string {
  const instantMs = Date.parse(instant);
  const day = formatDate(getCivilDate(instantMs, utcOffsets), 'd MMM yyyy');
  return `${day}, ${formatClockTime(instantMs, utcOffsets)}`;
}

/** The last line of a coupon in the wallet. */
export function describeValidity(
  holding: CouponHolding,
  nowMs: number,
  utcOffsets: UtcOffsets,
): { text: string; isUrgent: boolean } {
  const { validFrom, validTo } = holding.coupon;
  const state = getHoldingState(holding, nowMs);
  const lastDay = formatDay(validTo, nowMs, utcOffsets);
  if (state === 'used' && holding.usedAt) {
    const time = formatTimeOrDate(Date.parse(holding.usedAt), nowMs, utcOffsets);
    return { text: `Used ${time}`, isUrgent: false };
  }
  if (state !== 'active') return { text: `Expired ${lastDay}`, isUrgent: false };
  if (nowMs < Date.parse(validFrom)) {
    return { text: `From ${formatDay(validFrom, nowMs, utcOffsets)}`, isUrgent: false };
  }
  const dayCount = countDaysBetween(
    getCivilDate(nowMs, utcOffsets),
    getCivilDate(Date.parse(validTo), utcOffsets),
  );
  if (dayCount > ENDING_SOON_DAY_COUNT) return { text: `Until ${lastDay}`, isUrgent: false };
  const end = ['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`;
  return { text: `Ends ${end}`, isUrgent: true };
}

/** Whole units, rounded down and never negative. */
export function splitDuration(durationMs: number) {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  return {
    days: Math.floor(totalSeconds / secondsInDay),
    hours: Math.floor((totalSeconds % secondsInDay) / secondsInHour),
    minutes: Math.floor((totalSeconds % secondsInHour) / secondsInMinute),
    seconds: totalSeconds % secondsInMinute,
  };
}

/** Counts seconds for the first hour, so that a screenshot is visibly frozen. */
export function formatUseAge(usedAtMs: number, nowMs: number): string {
  const { days, hours, minutes, seconds } = splitDuration(nowMs - usedAtMs);
  if (days + hours > 0) return `Used ${formatAge(usedAtMs, nowMs)}`;
  if (minutes > 0) return `Used ${minutes} min ${seconds} s ago`;
  return `Used ${formatCount(seconds, 'second')} ago`;
}
