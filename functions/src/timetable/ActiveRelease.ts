import type { Line, Network, Station } from '@ekimae/contract/network';
import type { UtcOffset } from '@ekimae/contract/timetable';
import { millisecondsInDay } from 'date-fns/constants';

import type { Release, Trip } from './Release';
import type { ReleaseSettings, Stop } from './releaseData';
import { ServiceDay } from './ServiceDay';
import { findEntryForDate } from './timeline';
import { listUtcOffsets } from '../gtfs/timeZone';

const UTC_OFFSET_RANGE_MS = 130 * millisecondsInDay;
const MAX_CACHED_SERVICE_DAY_COUNT = 8;

export interface LoadedRelease {
  startDate: string;
  release: Release;
}

/**
 * The timetable as of one service date. The network and settings are those of the active release.
 * Each date's trains come from the release that covers it: the previous one for trains still
 * running after a switch, and a scheduled one for the dates from its start.
 */
export class ActiveRelease {
  readonly id: string;
  readonly network: Network;
  readonly settings: ReleaseSettings;
  /** Covers 130 days before and after `serviceDate`. */
  readonly utcOffsets: UtcOffset[];
  readonly release: Release;
  private readonly serviceDaysByDate = new Map<string, ServiceDay>();

  constructor(
    readonly timeline: readonly [LoadedRelease, ...LoadedRelease[]],
    /** Today. It changes at 02:00. */
    readonly serviceDate: string,
  ) {
    this.release = this.getReleaseForDate(serviceDate);
    this.id = this.release.id;
    this.network = this.release.network;
    this.settings = this.release.settings;
    const todayMs = Date.parse(serviceDate);
    this.utcOffsets = listUtcOffsets(
      this.network.timeZone,
      todayMs - UTC_OFFSET_RANGE_MS,
      todayMs + UTC_OFFSET_RANGE_MS,
    );
  }

  getStation(stationId: string): Station | undefined {
    return this.release.getStation(stationId);
  }

  getLine(lineId: string): Line | undefined {
    return this.release.getLine(lineId);
  }

  getStop(stopId: string): Stop | undefined {
    return this.release.getStop(stopId);
  }

  /** Cached, together with the departures that it has computed. */
  getServiceDay(date: string): ServiceDay {
    const cachedDay = this.serviceDaysByDate.get(date);
    if (cachedDay) return cachedDay;
    if (this.serviceDaysByDate.size >= MAX_CACHED_SERVICE_DAY_COUNT) this.serviceDaysByDate.clear();
    const serviceDay = new ServiceDay(this.getReleaseForDate(date), date);
    this.serviceDaysByDate.set(date, serviceDay);
    return serviceDay;
  }

  getReleaseForDate(date: string): Release {
    return (findEntryForDate(this.timeline, date) ?? this.timeline[0]).release;
  }

  isAlightAlertSupported(trip: Pick<Trip, 'lineId' | 'trainType'>): boolean {
    return this.settings.alightAlertLines.some(
      ({ lineId, trainTypes }) =>
        lineId === trip.lineId && (trainTypes?.some((name) => name === trip.trainType) ?? true),
    );
  }
}
