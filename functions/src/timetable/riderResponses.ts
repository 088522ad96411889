import { shiftDate, formatInstant } from '@ekimae/contract/serviceTime';
import type { Calendar, Timetable } from '@ekimae/contract/timetable';
import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';

import type { ActiveRelease } from './ActiveRelease';
import { parseScheduleId } from './scheduleId';
import { ServiceDay } from './ServiceDay';
import { listUtcOffsets } from '../gtfs/timeZone';
import { HttpError } from '../http/HttpError';

const CALENDAR_DAY_COUNT = 120;
/** Delay certificates reach back 35 days. */
const DEFAULT_PAST_DAY_COUNT = 36;

export function buildCalendarResponse(
  active: ActiveRelease,
  fromDate = shiftDate(active.serviceDate, -DEFAULT_PAST_DAY_COUNT),
): Calendar {
  // `getServiceDay` is bypassed: this many dates would evict the ones that boards use.
  const days = Array.from({ length: CALENDAR_DAY_COUNT }, (_, index) => {
    const date = shiftDate(fromDate, index);
    return new ServiceDay(active.getReleaseForDate(date), date);
  });
  return {
    releaseId: active.id,
    days: days.map(({ date, dayType, scheduleId, startMs }) => ({
      date,
      dayType,
      scheduleId,
      serviceDayStartAt: formatInstant(startMs),
    })),
    // The last date's trains can run into the next.
    utcOffsets: listUtcOffsets(
      active.network.timeZone,
      days[0]!.startMs,
      days.at(-1)!.startMs + 2 * millisecondsInDay,
    ),
  };
}

export function buildTimetableResponse(
  active: ActiveRelease,
  stationId: string,
  scheduleId: string,
): Timetable {
  const { releaseId, scheduleIndex = -1 } = parseScheduleId(scheduleId) ?? {};
  const releases = active.timeline.map((entry) => entry.release);
  const release = releases.find(({ id }) => id === releaseId);
  const schedule = release?.data.calendar.schedules[scheduleIndex];
  if (!release || !schedule) {
    const message = `Schedule "${scheduleId}" is not in the current calendar.`;
    throw new HttpError(404, 'unknown_schedule', message);
  }
  // A station that the next release closes, or that this one opened, has no trains in the other.
  if (!releases.some((candidate) => candidate.getStation(stationId))) {
    throw new HttpError(404, 'unknown_station', `Station "${stationId}" does not exist.`);
  }

  const entries = release
    .listDepartures(stationId, schedule)
    .map(({ trip, departureSeconds, platform, destination }) => ({
      stationId,
      lineId: trip.lineId,
      direction: trip.direction,
      dayType: schedule.dayType,
      time: new Date(departureSeconds * millisecondsInSecond).toISOString().slice(11, 16),
      trainType: trip.trainType,
      destination,
      tripId: trip.id,
      platform,
      cars: trip.cars,
      departureSeconds,
    }));
  return { entries };
}
