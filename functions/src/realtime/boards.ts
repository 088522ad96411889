import { groupBy } from '@ekimae/contract/collections';
import type { Board, BoardsResponse, Departure } from '@ekimae/contract/live';
import { formatClockTime, formatInstant } from '@ekimae/contract/serviceTime';
import { millisecondsInMinute } from 'date-fns/constants';

import { type DepartureCandidate, toCandidate } from './departures';
import { formatObservedAt, getCurrentState, type LiveData } from './liveData';
import { getDelayMin, isServed } from './trainRun';
import type { ScheduledDeparture } from '../timetable/Release';

/** A board has this many running trains for each line and direction, and for each platform. */
const MIN_TRAIN_COUNT = 3;
/** A platform's trains extend a board only if they leave within this time. */
const PLATFORM_HORIZON_MS = 30 * millisecondsInMinute;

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
  const rows: { row: DepartureCandidate; isLast: boolean }[] = [];
  for (const lineCandidates of groupBy(listCandidates(live, stationId), getLineId).values()) {
    for (const candidates of groupBy(lineCandidates, getDirection).values()) {
      for (const row of selectPrefix(candidates, live.nowMs)) {
        rows.push({ row, isLast: isLastTrain(row, candidates) });
      }
    }
  }
  rows.sort((left, right) => left.row.expectedMs - right.row.expectedMs);
  return {
    stationId,
    departures: rows.map(({ row, isLast }) => describeDeparture(live, row, isLast)),
  };
}

const getLineId = ({ trip }: DepartureCandidate) => trip.lineId;
const getDirection = ({ trip }: DepartureCandidate) => trip.direction;

function listCandidates({ days, snapshot, nowMs }: LiveData, stationId: string) {
  const candidates: DepartureCandidate[] = [];
  for (const day of days) {
    const realtime = snapshot.daysByDate.get(day.date);
    candidates.push(...(realtime?.departuresByStationId.get(stationId) ?? []));
    const nowSeconds = (nowMs - day.startMs) / 1000;
    for (const { departures } of day.getDepartureGroups(stationId)) {
      const selected = selectScheduledDepartures(departures, nowSeconds, realtime?.tripIds);
      for (const departure of selected) candidates.push(toCandidate(stationId, day, departure));
    }
  }
  return candidates;
}

/**
 * Of one direction's departures that have no realtime data: all that `selectPrefix` could choose,
 * and the day's last, which `isLastTrain` needs.
 */
function selectScheduledDepartures(
  departures: readonly ScheduledDeparture[],
  nowSeconds: number,
  realtimeTripIds: ReadonlySet<string> | undefined,
): ScheduledDeparture[] {
  const selected: ScheduledDeparture[] = [];
  let endSeconds = nowSeconds + PLATFORM_HORIZON_MS / 1000;
  for (let index = findFirstIndexFrom(departures, nowSeconds); index < departures.length; index++) {
    const departure = departures[index]!;
    if (selected.length >= MIN_TRAIN_COUNT && departure.departureSeconds > endSeconds) break;
    if (realtimeTripIds?.has(departure.trip.id)) continue;
    selected.push(departure);
    endSeconds = Math.max(endSeconds, departure.departureSeconds);
  }
  const lastDeparture = departures.findLast(({ trip }) => !realtimeTripIds?.has(trip.id));
  if (lastDeparture && lastDeparture !== selected.at(-1)) selected.push(lastDeparture);
  return selected;
}

/** Binary search for the first departure at or after `seconds`. */
function findFirstIndexFrom(departures: readonly ScheduledDeparture[], seconds: number): number {
  let [low, high] = [0, departures.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (departures[middle]!.departureSeconds < seconds) low = middle + 1;
    else high = middle;
  }
  return low;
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
  const { scheduledMs, serviceDate } = row;
  return (
    isServed(row) &&
    !direction.some(
      (other) =>
        other.scheduledMs > scheduledMs && other.serviceDate === serviceDate && isServed(other),
    )
  );
}

/** Fields that repeat from row to row are adjacent, which makes the compressed body smaller. */
function describeDeparture(live: LiveData, row: DepartureCandidate, isLast: boolean): Departure {
  const { trip, scheduledMs, expectedMs } = row;
  const scheduledAt = formatInstant(scheduledMs);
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
    scheduledAt,
    expectedAt: expectedMs === scheduledMs ? scheduledAt : formatInstant(expectedMs),
  };
}
