import type { Network } from '@ekimae/contract/network';
import type { Direction } from '@ekimae/contract/primitives';
import type { DayType } from '@ekimae/contract/timetable';

/** `HH:mm` bounds within a service date, which runs from 02:00 to 02:00. `end` is exclusive. */
export interface TimeBand {
  start: string;
  end: string;
}

/** The parts of the network file that riders do not download. */
export interface ReleaseSettings {
  /** In order, without overlaps. */
  certificateTimeBands: TimeBand[];
  /** Staff issue a time band's certificate at most this many minutes after the band ends. */
  certificateIssueDeadlineMin: number;
  /** The lines that support the alighting alert. Null `trainTypes` means every train of the line. */
  alightAlertLines: { lineId: string; trainTypes: string[] | null }[];
  /** The holidays that the operator lists. */
  holidays: string[];
}

/** A GTFS stop: a platform, or a station itself. */
export interface Stop {
  id: string;
  stationId: string;
  platform: string | null;
}

export interface TripRecord {
  /** `feedTripId`, followed by `@HH:MM:SS` for one run of a trip in frequencies.txt. */
  id: string;
  feedTripId: string;
  routeId: string;
  lineId: string;
  direction: Direction;
  /** The feed's `direction_id`. */
  directionId: number | null;
  trainType: string | null;
  cars: number | null;
  destination: string;
  /** The time of the first call, in seconds from the start of the service day. */
  startSeconds: number;
  /** The time of the last call. */
  endSeconds: number;
  serviceIndex: number;
  /** The trip's calls are rows `firstCallRow` to `firstCallRow + callCount - 1` of the call table. */
  firstCallRow: number;
  callCount: number;
}

export const CALL_FLAGS = { isTimed: 1, canBoard: 2, canAlight: 4 } as const;

/** One row per stop time, as parallel columns, grouped by trip and ascending by `stop_sequence`. */
export interface CallTable {
  stopIndexes: Uint32Array;
  stopSequences: Uint32Array;
  arrivalSeconds: Int32Array;
  departureSeconds: Int32Array;
  /** Indexes into `headsigns`, or -1 where the trip's destination applies. */
  headsignIndexes: Int32Array;
  flags: Uint8Array;
}

/** The trains of a set of dates. */
export interface Schedule {
  dayType: DayType;
  /** 1 at the index of each service that runs. */
  serviceMask: Uint8Array;
}

export interface ReleaseCalendar {
  firstDate: string;
  lastDate: string;
  schedules: Schedule[];
  /** An index into `schedules` for each date from `firstDate` to `lastDate`. */
  scheduleIndexes: number[];
}

/**
 * Everything that one import produces, as it is stored. Stored releases must stay readable: an
 * incompatible change needs a new `RELEASE_FORMAT_VERSION`, and a conversion from the earlier ones.
 */
export interface ReleaseData {
  network: Network;
  settings: ReleaseSettings;
  calendar: ReleaseCalendar;
  stops: Stop[];
  trips: TripRecord[];
  calls: CallTable;
  headsigns: string[];
}

export const RELEASE_FORMAT_VERSION = 1;
