import {
  countDaysBetween,
  getDayOfWeek,
  isWeekendDate,
  shiftDate,
} from '@ekimae/contract/serviceTime';
import type { DayType } from '@ekimae/contract/timetable';

import { getOrInsert } from '../../collections';
import { createFeedError, createFeedLimitError } from '../../gtfs/feedError';
import { isServiceRunning, type Service } from '../../gtfs/services';
import type { ReleaseCalendar, Schedule } from '../releaseData';

/** Open-ended calendars, such as 2000 to 2099, are cut to this many days on each side of today. */
const HORIZON_DAY_COUNT = 5 * 366;
const MAX_SERVICE_COUNT = 20_000;

export interface CalendarResult {
  calendar: ReleaseCalendar;
  /** Each service's index in a schedule's `serviceMask`, and how many dates it runs on. */
  serviceUsage: Map<Service, { index: number; dayCount: number }>;
}

export function buildCalendar(
  tripCountsByService: ReadonlyMap<Service, number>,
  { today, holidays }: { today: string; holidays: readonly string[] },
  warnings: string[],
): CalendarResult {
  const services = [...tripCountsByService.keys()];
  if (services.length > MAX_SERVICE_COUNT) {
    throw createFeedLimitError(`Rail trips use ${services.length} services`, MAX_SERVICE_COUNT);
  }
  const { firstDate, lastDate } = findDateRange(services, today);
  const weekendScores = services.map(
    (service) => classifyService(service) * tripCountsByService.get(service)!,
  );
  const usage = services.map((_, index) => ({ index, dayCount: 0 }));
  const schedules: Schedule[] = [];
  const scheduleIndexesByKey = new Map<string, number>();
  const scheduleIndexes: number[] = [];
  const listedHolidays = new Set(holidays);

  for (let date = firstDate; date <= lastDate; date = shiftDate(date, 1)) {
    const serviceMask = new Uint8Array(services.length);
    let weekendScore = 0;
    services.forEach((service, index) => {
      if (!isServiceRunning(service, date)) return;
      serviceMask[index] = 1;
      usage[index]!.dayCount += 1;
      weekendScore += weekendScores[index]!;
    });
    const isListed = listedHolidays.has(date) && !isWeekendDate(date);
    if (isListed && weekendScore < 0) {
      warnings.push(`${date} is listed as a holiday, but the feed runs weekday trains on it.`);
    }
    const dayType: DayType =
      isWeekendDate(date) || weekendScore > 0 || isListed ? 'holiday' : 'weekday';
    // Timetable entries state their day type, so it is part of what identifies a schedule.
    const key = dayType + serviceMask.join('');
    const addSchedule = () => schedules.push({ dayType, serviceMask }) - 1;
    scheduleIndexes.push(getOrInsert(scheduleIndexesByKey, key, addSchedule));
  }
  return {
    calendar: { firstDate, lastDate, schedules, scheduleIndexes },
    serviceUsage: new Map(services.map((service, index) => [service, usage[index]!])),
  };
}

/**
 * The dates that the feed covers. Feeds carry holiday exceptions for years before and after their
 * calendars, so a weekly service's exceptions extend the range only where they adjoin it.
 */
function findDateRange(services: Service[], today: string) {
  const bounds = services
    .flatMap((service) => {
      const { weekly } = service;
      const addedDates = weekly ? [] : listAddedDates(service).sort();
      return weekly
        ? [weekly.startDate, weekly.endDate]
        : [...addedDates.slice(0, 1), ...addedDates.slice(-1)];
    })
    .sort();
  const [earliestBound, latestBound] = [bounds[0], bounds.at(-1)];
  if (!earliestBound || !latestBound) throw createFeedError('No rail trip runs on any date.');

  const addedDates = new Set(services.flatMap(listAddedDates));
  function extendBound(date: string, step: number): string {
    while (addedDates.has(shiftDate(date, step))) date = shiftDate(date, step);
    return date;
  }
  const [firstDate, lastDate] = [extendBound(earliestBound, -1), extendBound(latestBound, 1)];
  const anchorDate = [firstDate, today, lastDate].sort()[1]!;
  const limitToHorizon = (date: string, step: number) =>
    step * countDaysBetween(anchorDate, date) > HORIZON_DAY_COUNT
      ? shiftDate(anchorDate, step * HORIZON_DAY_COUNT)
      : date;
  return { firstDate: limitToHorizon(firstDate, -1), lastDate: limitToHorizon(lastDate, 1) };
}

/** 1 for a weekend service, -1 for a weekday service, and 0 for one that is regularly both. */
function classifyService(service: Service): number {
  const runCounts = service.weekly?.days.map(Number) ?? [0, 0, 0, 0, 0, 0, 0];
  if (!service.weekly) for (const date of listAddedDates(service)) runCounts[getDayOfWeek(date)]!++;
  const weekendCount = Math.max(runCounts[0]!, runCounts[6]!);
  const weekdayCounts = runCounts.slice(1, 6);
  const weekdayCount = Math.max(...weekdayCounts);
  if (weekendCount === 0) return -1;
  if (weekdayCount > 2 * weekendCount) return -1;
  // A list of dates has no weekly pattern: a weekend service shows as having few weekdays.
  const weekdayTotal = weekdayCounts.reduce((total, count) => total + count);
  const isListedWeekend = !service.weekly && runCounts[0]! + runCounts[6]! > weekdayTotal;
  return weekdayCount === 0 || isListedWeekend ? 1 : 0;
}

function listAddedDates({ exceptions }: Service): string[] {
  return Object.keys(exceptions).filter((date) => exceptions[date]);
}
