import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { clockTimeSchema, dateSchema, directionSchema, instantSchema } from './primitives';

export const MAX_BOARD_STATION_COUNT = 10;

/** Data older than this is no longer live. */
export const STALE_AGE_MS = 5 * millisecondsInMinute;

/** A prediction from a stale feed keeps its expected time, and is `scheduled`. */
const runningStateSchema = z.enum(['scheduled', 'live', 'cancelled']).catch('scheduled');

/** The realtime feed's timestamp. Null for a railway that has no realtime feed. */
const observedAtSchema = instantSchema.nullable();

export const departureSchema = z.object({
  stationId: z.string(),
  lineId: z.string(),
  direction: directionSchema,
  tripId: z.string(),
  serviceDate: dateSchema,
  platform: z.string().nullable(),
  /** The scheduled time. */
  time: clockTimeSchema,
  trainType: z.string().nullable(),
  destination: z.string(),
  cars: z.number().nullable(),
  /** Whole minutes late, rounded down. 0 for an early train. */
  delayMin: z.number(),
  scheduledAt: instantSchema,
  expectedAt: instantSchema,
  state: runningStateSchema,
  isLastTrain: z.boolean(),
});
export type Departure = z.infer<typeof departureSchema>;

/**
 * `departures` is ascending by `expectedAt`. For each line and direction it is a gapless prefix of
 * the trains yet to leave, ordered by the earlier of `scheduledAt` and `expectedAt`, so a client can
 * continue it from a stored timetable.
 */
export const boardSchema = z.object({
  stationId: z.string(),
  departures: z.array(departureSchema),
});
export type Board = z.infer<typeof boardSchema>;

/** A requested station that is not in the release has no board. */
export const boardsResponseSchema = z.object({
  releaseId: z.string(),
  observedAt: observedAtSchema,
  boards: z.array(boardSchema),
});
export type BoardsResponse = z.infer<typeof boardsResponseSchema>;

const trainPositionSchema = z.object({
  /** The trip id. */
  trainId: z.string(),
  serviceDate: dateSchema,
  /** The realtime feed's vehicle id. */
  vehicleId: z.string().nullable(),
  lineId: z.string(),
  direction: directionSchema,
  /** The station where the train stands, or the one that it last left. */
  fromStationId: z.string(),
  /** The train's next stop. Null while it stands at `fromStationId`. */
  toStationId: z.string().nullable(),
  /** Index of `fromStationId` in the trip's `stops`; a loop can call at one station twice. */
  fromStopIndex: z.number(),
  /** The estimated fraction of the run to `toStationId` that is complete, 0 to 1. */
  progress: z.number(),
  trainType: z.string().nullable(),
  destination: z.string(),
  delayMin: z.number(),
  observedAt: instantSchema,
});
export type TrainPosition = z.infer<typeof trainPositionSchema>;

export const positionsResponseSchema = z.object({
  observedAt: observedAtSchema,
  positions: z.array(trainPositionSchema),
});
export type PositionsResponse = z.infer<typeof positionsResponseSchema>;

const tripStopSchema = z.object({
  stationId: z.string(),
  platform: z.string().nullable(),
  scheduledArrivalAt: instantSchema,
  expectedArrivalAt: instantSchema,
  scheduledDepartureAt: instantSchema,
  expectedDepartureAt: instantSchema,
  state: runningStateSchema,
});
export type TripStop = z.infer<typeof tripStopSchema>;

/** `GET /v1/trips/{id}?serviceDate=`. Without `serviceDate`, the run nearest to now. */
export const tripSchema = z.object({
  observedAt: observedAtSchema,
  tripId: z.string(),
  serviceDate: dateSchema,
  lineId: z.string(),
  direction: directionSchema,
  trainType: z.string().nullable(),
  destination: z.string(),
  cars: z.number().nullable(),
  state: runningStateSchema,
  /** The stations where the train is timetabled to stop, in order. */
  stops: z.array(tripStopSchema),
  position: trainPositionSchema.nullable(),
});
export type Trip = z.infer<typeof tripSchema>;
