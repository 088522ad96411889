import { z } from 'zod';

import { clockTimeSchema, instantSchema } from './primitives';

export const MAX_WALK_METRES = 600;
export const MAX_NEARBY_STOP_COUNT = 8;

const busDepartureSchema = z.object({
  stopId: z.string(),
  time: clockTimeSchema,
  departsAt: instantSchema,
  route: z.string(),
  destination: z.string(),
});
export type BusDeparture = z.infer<typeof busDepartureSchema>;

const busStopSchema = z.object({
  id: z.string(),
  stationId: z.string(),
  name: z.string(),
  bay: z.string().nullable(),
  lat: z.number(),
  lon: z.number(),
  walkMetres: z.number(),
  /** True when `walkMetres` derives from the straight-line distance, not from staff. */
  isWalkEstimated: z.boolean(),
  /** The next scheduled buses, ascending by `departsAt`. */
  departures: z.array(busDepartureSchema),
});
export type BusStop = z.infer<typeof busStopSchema>;

export const stationBusesSchema = z.object({
  /** Null when no bus timetable has been imported for this station. */
  timetable: z.object({ publisher: z.string(), coversToday: z.boolean() }).nullable(),
  /** True when `stops` are forecourt bays in bay order. Otherwise they are nearest first. */
  hasForecourt: z.boolean(),
  stops: z.array(busStopSchema),
});
export type StationBuses = z.infer<typeof stationBusesSchema>;

const flagSchema = z.stringbool().default(false);

/** The query of `POST /v1/buses`, whose body is the GTFS zip. */
export const busImportOptionsSchema = z.object({ dryRun: flagSchema, allowExpired: flagSchema });

export interface BusImportReport {
  publisher: string;
  /** The first and last service dates. */
  startDate: string;
  endDate: string;
  /** True when the current bus timetable stays in use until `startDate`. */
  isScheduled: boolean;
  stopCount: number;
  departureCount: number;
  stationCount: number;
  stationsWithoutStops: string[];
  warnings: string[];
}

/** The response of `GET /v1/stations/{id}/bus-stops` on operatorApi, nearest first. */
export interface BusStopList {
  stops: (Omit<BusStop, 'departures'> & { isShown: boolean })[];
}
