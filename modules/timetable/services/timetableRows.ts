import type { Direction } from '@ekimae/contract/primitives';
import { formatClockTime, getServiceDate } from '@ekimae/contract/serviceTime';
import type { CalendarDay, TimetableEntry, UtcOffset } from '@ekimae/contract/timetable';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import type { DayTimetable } from '@/modules/departures/services/upcomingDepartures';

export interface LineDirection {
  lineId: string;
  direction: Direction;
}

export interface ScheduledTrain {
  entry: TimetableEntry;
  serviceDate: string;
  departureMs: number;
  /** `HH:mm`. It differs from `entry.time` on the night that the clocks change. */
  time: string;
  isLastTrain: boolean;
}

export type TimetableRow =
  | { kind: 'hour'; key: string; label: string }
  | { kind: 'train'; key: string; train: ScheduledTrain };

function getDepartureMs(day: CalendarDay, entry: TimetableEntry): number {
  return Date.parse(day.serviceDayStartAt) + entry.departureSeconds * millisecondsInSecond;
}

export function listTrains(
  { day, entries }: DayTimetable,
  { lineId, direction }: LineDirection,
  utcOffsets: readonly UtcOffset[],
): ScheduledTrain[] {
  return entries
    .filter((entry) => entry.lineId === lineId && entry.direction === direction)
    .map((entry, index, all) => {
      const departureMs = getDepartureMs(day, entry);
      const time = formatClockTime(departureMs, utcOffsets);
      return {
        entry,
        serviceDate: day.date,
        departureMs,
        time,
        isLastTrain: index === all.length - 1,
      };
    });
}

/**
 * The trains of `timetable`, and those that an adjacent date's timetable runs during its service
 * date: at 02:30, yesterday's 27:12 is still to come.
 */
export function mergeTrains(
  timetable: DayTimetable,
  adjacentTimetables: readonly DayTimetable[],
  lineDirection: LineDirection,
  utcOffsets: readonly UtcOffset[],
): ScheduledTrain[] {
  const isOnDate = (instantMs: number) =>
    getServiceDate(instantMs, utcOffsets) === timetable.day.date;
  // Most adjacent dates contribute nothing, which their first and last entries show.
  const overlappingTrains = adjacentTimetables
    .filter(({ day, entries }) =>
      [entries[0], entries.at(-1)].some((entry) => entry && isOnDate(getDepartureMs(day, entry))),
    )
    .flatMap((adjacent) => listTrains(adjacent, lineDirection, utcOffsets))
    .filter((train) => isOnDate(train.departureMs));
  return [...overlappingTrains, ...listTrains(timetable, lineDirection, utcOffsets)].sort(
    (a, b) => a.departureMs - b.departureMs,
  );
}

/** One row for each train, and a heading before the first train of each hour. */
export function buildRows(trains: readonly ScheduledTrain[]): TimetableRow[] {
  return trains.flatMap((train, index): TimetableRow[] => {
    const key = `${train.entry.tripId}@${train.departureMs}`;
    const hour = train.time.slice(0, 2);
    const trainRow = { kind: 'train', key, train } as const;
    if (trains[index - 1]?.time.startsWith(hour)) return [trainRow];
    return [{ kind: 'hour', key: `hour ${key}`, label: `${hour}:00` }, trainRow];
  });
}

/** A train is listed by its minute, so the 14:07 has not left until 14:08. */
export function hasDeparted({ departureMs }: ScheduledTrain, nowMs: number): boolean {
  return departureMs < nowMs - (nowMs % millisecondsInMinute);
}

/** The index of the first train at or after `nowMs`; -1 when all have left. */
export function findNextTrainIndex(rows: readonly TimetableRow[], nowMs: number): number {
  return rows.findIndex((row) => row.kind === 'train' && !hasDeparted(row.train, nowMs));
}

/** The time from an instant on `today` to the same time of day on `day`. */
export function getDayOffsetMs(today: CalendarDay, day: CalendarDay): number {
  return Date.parse(day.serviceDayStartAt) - Date.parse(today.serviceDayStartAt);
}
