import type { BusDeparture } from '@ekimae/contract/bus';
import { formatClockTime, formatInstant, shiftDate } from '@ekimae/contract/serviceTime';
import type { UtcOffset } from '@ekimae/contract/timetable';
import { millisecondsInSecond } from 'date-fns/constants';

import type { BusTimetable } from './busTimetable';
import { isServiceRunning } from '../gtfs/services';
import { getServiceDayStartMs } from '../gtfs/timeZone';
import { findEntryForDate } from '../timetable/timeline';

/** More than a screen shows, so that a stored copy stays useful offline. */
const DEPARTURE_COUNT = 10;
/** A week ahead reaches the next bus at a stop that is served on one day of the week. */
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

export interface BusServiceDay {
  date: string;
  startMs: number;
  timetable: BusTimetable;
}

/** From yesterday, whose buses can run past midnight. */
export function listBusServiceDays(timetables: BusTimetable[], today: string): BusServiceDay[] {
  return DAY_OFFSETS.map((offset) => shiftDate(today, offset)).flatMap((date) => {
    const timetable = findEntryForDate(timetables, date);
    if (!timetable) return [];
    return [{ date, timetable, startMs: getServiceDayStartMs(date, timetable.timeZone) }];
  });
}

function listDayBuses(stopId: string, { date, startMs, timetable }: BusServiceDay) {
  const patterns = timetable.stops.find(({ id }) => id === stopId)?.patterns ?? [];
  return patterns.flatMap(({ serviceId, route, destination, departureSeconds }) => {
    const service = timetable.services[serviceId];
    if (!service || !isServiceRunning(service, date)) return [];
    return departureSeconds.map((seconds) => ({
      departsAtMs: startMs + seconds * millisecondsInSecond,
      route,
      destination,
    }));
  });
}

export function listNextBuses(
  stopId: string,
  serviceDays: BusServiceDay[],
  { nowMs, utcOffsets }: { nowMs: number; utcOffsets: readonly UtcOffset[] },
): BusDeparture[] {
  let buses: ReturnType<typeof listDayBuses> = [];
  for (const serviceDay of serviceDays) {
    const lastBus = buses[DEPARTURE_COUNT - 1];
    if (lastBus && lastBus.departsAtMs < serviceDay.startMs) break;
    buses = [...buses, ...listDayBuses(stopId, serviceDay)]
      .filter(({ departsAtMs }) => departsAtMs >= nowMs)
      .sort((left, right) => left.departsAtMs - right.departsAtMs)
      .slice(0, DEPARTURE_COUNT);
  }
  return buses.map(({ departsAtMs, ...bus }) => ({
    stopId,
    time: formatClockTime(departsAtMs, utcOffsets),
    departsAt: formatInstant(departsAtMs),
    ...bus,
  }));
}
