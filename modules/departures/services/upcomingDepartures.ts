import { getOrInsert } from '@ekimae/contract/collections';
import type { Departure } from '@ekimae/contract/live';
import { formatInstant } from '@ekimae/contract/serviceTime';
import type { CalendarDay, TimetableEntry } from '@ekimae/contract/timetable';

/** Enough to fill every platform's rows. */
const MAX_TIMETABLE_ROWS_PER_DIRECTION = 12;

/** A station's departures on one date. */
export interface DayTimetable {
  day: CalendarDay;
  entries: readonly TimetableEntry[];
}

export function getDirectionKey({
  lineId,
  direction,
}: Pick<Departure, 'lineId' | 'direction'>): string {
  return `${direction}:${lineId}`;
}

/** Identifies one call of one train. */
export function getDepartureKey({ tripId, scheduledAt }: Departure): string {
  return `${Date.parse(scheduledAt)}:${tripId}`;
}

/** Matches a board row to its timetable row. Not by `tripId`, which can change with the release. */
function getMatchKey(departure: Departure): string {
  const { scheduledAt, destination, trainType } = departure;
  return [Date.parse(scheduledAt), getDirectionKey(departure), destination, trainType].join();
}

/** For each direction, the time up to which the board lists every train. */
function getBoardEndTimes(board: readonly Departure[]): Map<string, number> {
  const boardEndTimes = new Map<string, number>();
  for (const departure of board) {
    const key = getDirectionKey(departure);
    const listedAtMs = Math.min(
      Date.parse(departure.scheduledAt),
      Date.parse(departure.expectedAt),
    );
    boardEndTimes.set(key, Math.max(listedAtMs, boardEndTimes.get(key) ?? 0));
  }
  return boardEndTimes;
}

function listScheduledDepartures(
  { day, entries }: DayTimetable,
  boardEndTimes: Map<string, number>,
  nowMs: number,
): Departure[] {
  const dayStartMs = Date.parse(day.serviceDayStartAt);
  const entriesByDirection = new Map<string, TimetableEntry[]>();
  for (const entry of entries) {
    const key = getDirectionKey(entry);
    if (dayStartMs + entry.departureSeconds * 1000 < Math.max(nowMs, boardEndTimes.get(key) ?? 0))
      continue;
    getOrInsert(entriesByDirection, key, () => []).push(entry);
  }
  return [...entriesByDirection.values()].flatMap((remaining) =>
    remaining
      .slice(0, MAX_TIMETABLE_ROWS_PER_DIRECTION)
      .map(({ departureSeconds, dayType, ...entry }, index): Departure => {
        const scheduledAt = formatInstant(dayStartMs + departureSeconds * 1000);
        return {
          ...entry,
          serviceDate: day.date,
          scheduledAt,
          expectedAt: scheduledAt,
          delayMin: 0,
          state: 'scheduled',
          isLastTrain: index === remaining.length - 1,
        };
      }),
  );
}

/**
 * The trains yet to leave, by expected time: the last board received, continued from the stored
 * timetables. The board's delays and cancellations hold however old it is.
 */
export function listUpcomingDepartures(
  board: readonly Departure[],
  timetables: readonly DayTimetable[],
  nowMs: number,
): Departure[] {
  const boardEndTimes = getBoardEndTimes(board);
  const boardKeys = new Set(board.map(getMatchKey));
  const scheduled = timetables
    .flatMap((timetable) => listScheduledDepartures(timetable, boardEndTimes, nowMs))
    .filter((departure) => !boardKeys.has(getMatchKey(departure)));
  return [...board, ...scheduled]
    .map((departure) => ({ departure, expectedAtMs: Date.parse(departure.expectedAt) }))
    .filter(({ expectedAtMs }) => expectedAtMs >= nowMs)
    .sort((first, second) => first.expectedAtMs - second.expectedAtMs)
    .map(({ departure }) => departure);
}
