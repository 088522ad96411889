import { getDayOfWeek, shiftDate } from '@ekimae/contract/serviceTime';
import type { CalendarDay } from '@ekimae/contract/timetable';

import { listDayChoices } from './dayChoices';

const MONDAY = '2027-01-11';

/** Two weeks from `MONDAY`. Every schedule other than `weekday` is a holiday's. */
function buildDays(saturdayId: string, sundayId: string, overrides: Record<string, string> = {}) {
  return Array.from({ length: 14 }, (_, index): CalendarDay => {
    const date = shiftDate(MONDAY, index);
    const weekendIds: Record<number, string> = { 6: saturdayId, 0: sundayId };
    const scheduleId = overrides[date] ?? weekendIds[getDayOfWeek(date)] ?? 'weekday';
    const dayType = scheduleId === 'weekday' ? 'weekday' : 'holiday';
    return { date, dayType, scheduleId, serviceDayStartAt: `${date}T00:00:00+09:00` };
  });
}

function describeChoices(days: CalendarDay[], today: string): string[] {
  return listDayChoices(days, today).map(({ name, day }) => `${name} ${day.date}`);
}

describe('listDayChoices', () => {
  it('offers today and the next holiday on a weekday', () => {
    const choices = describeChoices(buildDays('weekend', 'weekend'), '2027-01-12');

    expect(choices).toEqual(['Weekday 2027-01-12', 'Holiday 2027-01-16']);
  });

  it('offers the next weekday and today on a holiday', () => {
    const choices = describeChoices(buildDays('weekend', 'weekend'), '2027-01-17');

    expect(choices).toEqual(['Weekday 2027-01-18', 'Holiday 2027-01-17']);
  });

  it('offers a public holiday that comes before the weekend', () => {
    const days = buildDays('weekend', 'weekend', { '2027-01-13': 'weekend' });

    expect(describeChoices(days, MONDAY)).toContain('Holiday 2027-01-13');
  });

  it('offers Saturday and Sunday where their trains differ', () => {
    const choices = describeChoices(buildDays('saturday', 'sunday'), MONDAY);

    expect(choices).toEqual(['Weekday 2027-01-11', 'Saturday 2027-01-16', 'Sunday 2027-01-17']);
  });

  it('offers a public holiday today in place of the weekend day with the same trains', () => {
    const choices = describeChoices(
      buildDays('saturday', 'sunday', { [MONDAY]: 'sunday' }),
      MONDAY,
    );

    expect(choices).toEqual(['Weekday 2027-01-12', 'Holiday 2027-01-11', 'Saturday 2027-01-16']);
  });

  it('offers nothing after the end of the calendar', () => {
    expect(describeChoices(buildDays('weekend', 'weekend'), '2027-03-01')).toEqual([]);
  });
});
