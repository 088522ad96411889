import { z } from 'zod';

import { colourSchema, directionSchema } from './primitives';

const stationDirectionSchema = z.object({
  lineId: z.string(),
  direction: directionSchema,
  /** Where trains in this direction go from this station, such as `Minato Central`. */
  towards: z.string(),
});
export type StationDirection = z.infer<typeof stationDirectionSchema>;

export const stationSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Empty when the operator supplies none. */
  reading: z.string(),
  /** The name in other languages. */
  translations: z.array(z.string()),
  /** Station numbers such as `M08`. A number starts with its line's `code` where it has one. */
  stationCodes: z.array(z.string()),
  lineIds: z.array(z.string()),
  /** Every line and direction that has departures here, in display order. */
  directions: z.array(stationDirectionSchema),
  lat: z.number(),
  lon: z.number(),
});
export type Station = z.infer<typeof stationSchema>;

export const lineSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** One or two characters for the line's badge. */
  code: z.string(),
  colour: colourSchema,
  /** Each station once, in the order of `down` travel. The stations of a branch are contiguous. */
  stationIds: z.array(z.string()),
  /** Pairs of adjacent stations in the order of `down` travel. They describe branches and loops. */
  segments: z.array(z.tuple([z.string(), z.string()])),
  alightAlertSupported: z.boolean(),
});
export type Line = z.infer<typeof lineSchema>;

const trainTypeSchema = z.object({
  /** The value of `trainType` in departures and positions. */
  name: z.string(),
  shortName: z.string(),
  colour: colourSchema,
});
export type TrainType = z.infer<typeof trainTypeSchema>;

export const networkSchema = z.object({
  releaseId: z.string(),
  name: z.string(),
  timeZone: z.string(),
  /** Who publishes the timetable data. */
  publisher: z.string(),
  outingsUrl: z.string().nullable(),
  stations: z.array(stationSchema),
  lines: z.array(lineSchema),
  trainTypes: z.array(trainTypeSchema),
});
export type Network = z.infer<typeof networkSchema>;
