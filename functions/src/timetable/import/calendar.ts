import { getOrInsert } from '@ekimae/contract/collections';
import { getDayOfWeek, isWeekendDate, shiftDate } from '@ekimae/contract/serviceTime';
import type { DayType } from '@ekimae/contract/timetable';

import { findDateRange } from '../../gtfs/dateRange';
import { createFeedLimitError } from '../../gtfs/feedError';
import { isServiceRunning, listAddedDates, type Service } from '../../gtfs/services';
import type { ReleaseCalendar, Schedule } from '../releaseData';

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
  const { firstDate, lastDate } = findDateRange(tripCountsByService, today);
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
    const dayOfWeek = getDayOfWeek(date);
    let weekendScore = 0;
    services.forEach((service, index) => {
      if (!isServiceRunning(service, date, dayOfWeek)) return;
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

/** 1 for a weekend service, -1 for a weekday service, and 0 for one that is regularly both. */
function classifyService(service: Service): number {
  if (service.weekly) {
    const { days } = service.weekly;
    return Number(days[0] || days[6]) - Number(days.slice(1, 6).includes(true));
  }
  // A list of dates mixes in holidays, so the majority decides. A daily service has 2 in 7.
  const dates = listAddedDates(service);
  const weekendShare = dates.filter(isWeekendDate).length / dates.length;
  if (weekendShare > 1 / 2) return 1;
  return weekendShare < 1 / 7 ? -1 : 0;
}
