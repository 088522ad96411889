import { getDayOfWeek } from '@ekimae/contract/serviceTime';
import type { CalendarDay } from '@ekimae/contract/timetable';

const SUNDAY = 0;
const SATURDAY = 6;

export interface DayChoice {
  /** Also identifies the choice, so that a selection survives the change of date. */
  name: 'Weekday' | 'Holiday' | 'Saturday' | 'Sunday';
  day: CalendarDay;
}

function listHolidayChoices(holidays: CalendarDay[], today: string): DayChoice[] {
  const [next] = holidays;
  if (!next) return [];
  const saturday = holidays.find((day) => getDayOfWeek(day.date) === SATURDAY);
  const sunday = holidays.find((day) => getDayOfWeek(day.date) === SUNDAY);
  if (!saturday?.scheduleId || !sunday?.scheduleId || saturday.scheduleId === sunday.scheduleId) {
    return [{ name: 'Holiday', day: next }];
  }
  const weekend: DayChoice[] = [
    { name: 'Saturday', day: saturday },
    { name: 'Sunday', day: sunday },
  ];
  const isPublicHolidayToday = next.date === today && next !== saturday && next !== sunday;
  if (!isPublicHolidayToday) return weekend;
  const otherSchedules = weekend.filter(({ day }) => day.scheduleId !== next.scheduleId);
  return [{ name: 'Holiday', day: next }, ...otherSchedules];
}

/**
 * The timetables that a rider can choose on the service date `today`, each with its next date.
 * One of them is today's, if the calendar has today.
 */
export function listDayChoices(days: readonly CalendarDay[], today: string): DayChoice[] {
  const upcomingDays = days.filter((day) => day.date >= today);
  const weekday = upcomingDays.find((day) => day.dayType === 'weekday');
  const holidays = upcomingDays.filter((day) => day.dayType === 'holiday');
  const weekdayChoices: DayChoice[] = weekday ? [{ name: 'Weekday', day: weekday }] : [];
  return [...weekdayChoices, ...listHolidayChoices(holidays, today)];
}
