import { z } from 'zod';

/** An instant in ISO 8601, such as `2027-01-11T05:07:00Z`. */
export const instantSchema = z.iso.datetime({ offset: true });

/** A date in the railway's time zone, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date();

/** A time of day in the railway's time zone, `HH:mm`. */
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:mm');

export const colourSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'Expected #RRGGBB');

export const directionSchema = z.enum(['up', 'down']);
export type Direction = z.infer<typeof directionSchema>;
