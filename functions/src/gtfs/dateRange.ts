import { sumBy } from '@ekimae/contract/collections';
import { countDaysBetween, shiftDate } from '@ekimae/contract/serviceTime';

import { createFeedError } from './feedError';
import { listAddedDates, type Service } from './services';
import type { FeedInfo } from './tables';

/** Open-ended calendars, such as 2000 to 2099, are cut to this many days on each side of today. */
const HORIZON_DAY_COUNT = 5 * 366;

/**
 * The dates that a feed covers. Feeds list holidays for years before and after their calendars, and
 * counting those would activate next month's timetable today. So where most trips are in
 * calendar.txt, it sets the range, and added dates extend that only where they adjoin it.
 */
export function findDateRange(tripCountsByService: ReadonlyMap<Service, number>, today: string) {
  const services = [...tripCountsByService.keys()];
  const isMostlyWeekly =
    sumBy(tripCountsByService, ([{ weekly }, tripCount]) => (weekly ? tripCount : -tripCount)) >= 0;
  const bounds = services
    .flatMap((service) => {
      if (service.weekly) return [service.weekly.startDate, service.weekly.endDate];
      return isMostlyWeekly ? [] : listAddedDates(service);
    })
    .sort();
  const [earliestBound, latestBound] = [bounds[0], bounds.at(-1)];
  if (!earliestBound || !latestBound) throw createFeedError('No trip runs on any date.');

  const addedDates = new Set(services.flatMap(listAddedDates));
  function extendBound(date: string, step: number): string {
    while (addedDates.has(shiftDate(date, step))) date = shiftDate(date, step);
    return date;
  }
  const [firstDate, lastDate] = [extendBound(earliestBound, -1), extendBound(latestBound, 1)];

  const nearestCoveredDate = [firstDate, today, lastDate].sort()[1]!;
  const limitToHorizon = (date: string, step: number) =>
    step * countDaysBetween(nearestCoveredDate, date) > HORIZON_DAY_COUNT
      ? shiftDate(nearestCoveredDate, step * HORIZON_DAY_COUNT)
      : date;
  return { firstDate: limitToHorizon(firstDate, -1), lastDate: limitToHorizon(lastDate, 1) };
}

/** The date from which a feed replaces the previous one: `feed_start_date` if it is in the range. */
export function getStartDate(
  { firstDate, lastDate }: { firstDate: string; lastDate: string },
  info: FeedInfo | undefined,
): string {
  const declaredDate = info?.startDate ?? firstDate;
  return declaredDate > firstDate && declaredDate <= lastDate ? declaredDate : firstDate;
}
