import type { Board, BoardsResponse, Departure } from '@ekimae/contract/live';
import { formatClockTime, formatInstant } from '@ekimae/contract/serviceTime';
import { millisecondsInMinute } from 'date-fns/constants';

import { groupBy } from '../collections';
import { type DepartureCandidate, toCandidate } from './departures';
import { formatObservedAt, getCurrentState, type LiveData } from './liveData';
import { getDelayMin, getRunKey, isServed } from './trainRun';
import type { ScheduledDeparture } from '../timetable/Release';
import type { ServiceDay } from '../timetable/ServiceDay';

/** A board has this many running trains for each line and direction, and for each platform. */
export const MIN_TRAIN_COUNT = 3;
/** A platform's trains extend a board only if they leave within this time. */
export const PLATFORM_HORIZON_MS = 30 * millisecondsInMinute;

export function buildBoards(live: LiveData, stationIds: readonly string[]): BoardsResponse {
  return {
    releaseId: live.timetable.id,
    observedAt: formatObservedAt(live.snapshot.predictedAtMs),
    boards: stationIds
      .filter((stationId) => live.timetable.getStation(stationId))
      .map((stationId) => buildBoard(live, stationId)),
  };
}

export function buildBoard(live: LiveData, stationId: string): Board {
  const candidates = (live.snapshot.departuresByStationId.get(stationId) ?? []).filter((row) =>
    live.days.some(({ date }) => date === row.serviceDate),
  );
  for (const day of live.days) {
    for (const { departures } of day.getDepartureGroups(stationId)) {
      const selected = selectScheduledDepartures(live, day, departures);
      candidates.push(...selected.map((departure) => toCandidate(stationId, day, departure)));
    }
  }

  const directions = groupBy(candidates, ({ trip }) => `${trip.direction} ${trip.lineId}`);
  const rows = [...directions.values()].flatMap((group) =>
    selectPrefix(group, live.nowMs).map((row) => ({ row, isLastTrain: isLastTrain(row, group) })),
  );
  rows.sort((left, right) => left.row.expectedMs - right.row.expectedMs);
  return {
    stationId,
    departures: rows.map(({ row, isLastTrain }) => describeDeparture(live, row, isLastTrain)),
  };
}

/**
 * Of one direction's departures that have no realtime data: all that `selectPrefix` could choose,
 * and the day's last, which `isLastTrain` needs.
 */
function selectScheduledDepartures(
  { snapshot, nowMs }: LiveData,
  day: ServiceDay,
  departures: readonly ScheduledDeparture[],
): ScheduledDeparture[] {
  const hasNoRealtimeData = ({ trip }: ScheduledDeparture) =>
    !snapshot.runs.has(getRunKey(day.date, trip.id));
  const nowSeconds = (nowMs - day.startMs) / 1000;
  let endSeconds = nowSeconds + PLATFORM_HORIZON_MS / 1000;

  const selected: ScheduledDeparture[] = [];
  for (const departure of departures) {
    if (departure.departureSeconds < nowSeconds) continue;
    if (selected.length >= MIN_TRAIN_COUNT && departure.departureSeconds > endSeconds) break;
    if (!hasNoRealtimeData(departure)) continue;
    selected.push(departure);
    endSeconds = Math.max(endSeconds, departure.departureSeconds);
  }
  const lastDeparture = departures.findLast(hasNoRealtimeData);
  if (lastDeparture && lastDeparture !== selected.at(-1)) selected.push(lastDeparture);
  return selected;
}

/**
 * The shortest prefix, by the earlier of scheduled and expected time, that holds the next running
 * trains of the direction and of each of its platforms. A late train stays in the prefix, and does
 * not displace the trains that will leave before it.
 */
function selectPrefix(candidates: DepartureCandidate[], nowMs: number): DepartureCandidate[] {
  const upcoming = candidates
    .filter(({ expectedMs, isPassed }) => expectedMs >= nowMs && !isPassed)
    .sort((left, right) => left.expectedMs - right.expectedMs);
  const running = upcoming.filter(isServed);
  let endMs = running[MIN_TRAIN_COUNT - 1]?.expectedMs ?? Infinity;

  const imminent = running.filter(({ expectedMs }) => expectedMs <= nowMs + PLATFORM_HORIZON_MS);
  for (const trains of groupBy(imminent, ({ platform }) => platform).values()) {
    endMs = Math.max(endMs, trains.slice(0, MIN_TRAIN_COUNT).at(-1)!.expectedMs);
  }
  return upcoming.filter(
    ({ scheduledMs, expectedMs }) => Math.min(scheduledMs, expectedMs) <= endMs,
  );
}

/** When the timetabled last train is cancelled, the one before it is the last. */
function isLastTrain(row: DepartureCandidate, direction: DepartureCandidate[]): boolean {
  const isLaterTrain = (other: DepartureCandidate) =>
    other.scheduledMs > row.scheduledMs && other.serviceDate === row.serviceDate && isServed(other);
  return isServed(row) && !direction.some(isLaterTrain);
}

/** Fields that repeat from row to row are adjacent, which makes the compressed body smaller. */
function describeDeparture(live: LiveData, row: DepartureCandidate, isLast: boolean): Departure {
  const { trip, scheduledMs, expectedMs } = row;
  return {
    delayMin: getDelayMin(scheduledMs, expectedMs),
    state: getCurrentState(live, row.state),
    isLastTrain: isLast,
    serviceDate: row.serviceDate,
    stationId: row.stationId,
    platform: row.platform,
    lineId: trip.lineId,
    direction: trip.direction,
    trainType: trip.trainType,
    cars: trip.cars,
    destination: row.destination,
    tripId: trip.id,
    time: formatClockTime(scheduledMs, live.timetable.utcOffsets),
    scheduledAt: formatInstant(scheduledMs),
    expectedAt: formatInstant(expectedMs),
  };
}
