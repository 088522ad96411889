import type { Direction } from '@ekimae/contract/primitives';
import { countDaysBetween, isWeekendDate } from '@ekimae/contract/serviceTime';
import type { DayType } from '@ekimae/contract/timetable';

import type { Release, ScheduledDeparture, Trip } from './Release';
import type { Schedule } from './releaseData';
import { formatScheduleId } from './scheduleId';
import { getServiceDayStartMs } from '../gtfs/timeZone';

export interface DepartureGroup {
  lineId: string;
  direction: Direction;
  /** Ascending by time and never empty. The last element is the day's last train. */
  departures: readonly ScheduledDeparture[];
}

/** The trains of one service date. */
export class ServiceDay {
  /** Noon minus 12 hours in epoch milliseconds, the origin of the day's GTFS times. */
  readonly startMs: number;
  readonly dayType: DayType;
  /** Null outside the timetable, where no train runs. */
  readonly scheduleId: string | null;
  private readonly schedule: Schedule | undefined;
  private readonly groupsByStationId = new Map<string, DepartureGroup[]>();

  constructor(
    readonly release: Release,
    readonly date: string,
  ) {
    const { firstDate, schedules, scheduleIndexes } = release.data.calendar;
    const scheduleIndex = scheduleIndexes[countDaysBetween(firstDate, date)];
    const isHoliday = isWeekendDate(date) || release.settings.holidays.includes(date);
    this.startMs = getServiceDayStartMs(date, release.network.timeZone);
    this.schedule = scheduleIndex === undefined ? undefined : schedules[scheduleIndex];
    this.scheduleId =
      scheduleIndex === undefined ? null : formatScheduleId(release.id, scheduleIndex);
    this.dayType = this.schedule?.dayType ?? (isHoliday ? 'holiday' : 'weekday');
  }

  /** The trip with this id, if it runs on this date. */
  getTrip(tripId: string): Trip | undefined {
    const trip = this.release.getTrip(tripId);
    return trip && this.isRunning(trip) ? trip : undefined;
  }

  /** The trip with this GTFS `trip_id`, or its runs from frequencies.txt, if it runs on this date. */
  getTripsByFeedId(feedTripId: string): Trip[] {
    return this.release.getTripsByFeedId(feedTripId).filter((trip) => this.isRunning(trip));
  }

  listTrips(): Trip[] {
    return this.release.trips.filter((trip) => this.isRunning(trip));
  }

  /** A station's departures by line and direction. Computed once per station. */
  getDepartureGroups(stationId: string): readonly DepartureGroup[] {
    const cachedGroups = this.groupsByStationId.get(stationId);
    if (cachedGroups) return cachedGroups;
    const station = this.release.getStation(stationId);
    if (!station || !this.schedule) return [];

    const departures = this.release.listDepartures(stationId, this.schedule);
    const groups = station.directions
      .map(({ lineId, direction }) => ({
        lineId,
        direction,
        departures: departures.filter(
          ({ trip }) => trip.lineId === lineId && trip.direction === direction,
        ),
      }))
      .filter((group) => group.departures.length > 0);
    this.groupsByStationId.set(stationId, groups);
    return groups;
  }

  private isRunning(trip: Trip): boolean {
    return this.schedule?.serviceMask[trip.serviceIndex] === 1;
  }
}
