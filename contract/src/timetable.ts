import { z } from 'zod';

import { clockTimeSchema, dateSchema, directionSchema, instantSchema } from './primitives';

const dayTypeSchema = z.enum(['weekday', 'holiday']).catch('holiday');
export type DayType = z.infer<typeof dayTypeSchema>;

const calendarDaySchema = z.object({
  date: dateSchema,
  dayType: dayTypeSchema,
  /** Shared by dates that run the same trains in one release. Null outside the timetable. */
  scheduleId: z.string().nullable(),
  /** Noon minus 12 hours, the origin of GTFS times. */
  serviceDayStartAt: instantSchema,
});
export type CalendarDay = z.infer<typeof calendarDaySchema>;

const utcOffsetSchema = z.object({ from: instantSchema, offsetMinutes: z.number() });
export type UtcOffset = z.infer<typeof utcOffsetSchema>;

export const calendarSchema = z.object({
  releaseId: z.string(),
  days: z.array(calendarDaySchema),
  /** Ascending by `from`. The first also applies to earlier instants. */
  utcOffsets: z.array(utcOffsetSchema).min(1),
});
export type Calendar = z.infer<typeof calendarSchema>;

export const timetableEntrySchema = z.object({
  stationId: z.string(),
  lineId: z.string(),
  direction: directionSchema,
  dayType: dayTypeSchema,
  time: clockTimeSchema,
  /** Null when the operator defines no train types. */
  trainType: z.string().nullable(),
  destination: z.string(),
  tripId: z.string(),
  platform: z.string().nullable(),
  cars: z.number().nullable(),
  /** Seconds from `serviceDayStartAt`. Can exceed 24 hours. */
  departureSeconds: z.number(),
});
export type TimetableEntry = z.infer<typeof timetableEntrySchema>;

/** One station's departures on one schedule, ascending by `departureSeconds`. */
export const timetableSchema = z.object({ entries: z.array(timetableEntrySchema) });
export type Timetable = z.infer<typeof timetableSchema>;
