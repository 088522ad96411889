import { getDayOfWeek } from '@ekimae/contract/serviceTime';

import type { Feed } from './Feed';
import { createFeedError } from './feedError';

const DAY_COLUMNS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const ADDED_EXCEPTION_TYPE = 1;

/** The dates of one `service_id`. It survives JSON serialization. */
export interface Service {
  /** From calendar.txt. `days` starts with Sunday. */
  weekly: { days: boolean[]; startDate: string; endDate: string } | null;
  /** From calendar_dates.txt: whether the service runs, by `YYYY-MM-DD`. */
  exceptions: Record<string, boolean>;
}

export async function readServices(feed: Feed): Promise<Map<string, Service>> {
  if (!feed.hasTable('calendar.txt') && !feed.hasTable('calendar_dates.txt')) {
    throw createFeedError('The feed needs calendar.txt or calendar_dates.txt, and has neither.');
  }
  const services = new Map<string, Service>();

  const weeklyColumns = ['service_id', ...DAY_COLUMNS, 'start_date', 'end_date'];
  await feed.readOptionalTable('calendar.txt', weeklyColumns, (row) => {
    const id = row.getUniqueId('service_id', services);
    const days = DAY_COLUMNS.map((column) => row.getChoice(column, [0, 1]) === 1);
    const [startDate, endDate] = [row.getDate('start_date'), row.getDate('end_date')];
    if (endDate < startDate) throw row.createError('end_date', 'is before start_date');
    services.set(id, {
      weekly: days.includes(true) ? { days, startDate, endDate } : null,
      exceptions: {},
    });
  });

  const exceptionColumns = ['service_id', 'date', 'exception_type'];
  await feed.readOptionalTable('calendar_dates.txt', exceptionColumns, (row) => {
    const id = row.getRequiredText('service_id');
    const service = services.get(id) ?? { weekly: null, exceptions: {} };
    const date = row.getDate('date');
    const isAdded = row.getChoice('exception_type', [1, 2]) === ADDED_EXCEPTION_TYPE;
    if (service.exceptions[date] === !isAdded) {
      throw row.createError('date', `is both added to and removed from service "${id}"`);
    }
    service.exceptions[date] = isAdded;
    services.set(id, service);
  });
  return services;
}

/** Pass `dayOfWeek` when testing many services against one date. */
export function isServiceRunning(
  { weekly, exceptions }: Service,
  date: string,
  dayOfWeek = getDayOfWeek(date),
): boolean {
  const exception = exceptions[date];
  if (exception !== undefined) return exception;
  if (!weekly || date < weekly.startDate || date > weekly.endDate) return false;
  return weekly.days[dayOfWeek] === true;
}

export function listAddedDates({ exceptions }: Service): string[] {
  return Object.keys(exceptions).filter((date) => exceptions[date]);
}
