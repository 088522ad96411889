import { z } from 'zod';

import { directionSchema } from './primitives';

export const FACILITY_KINDS = [
  'lift',
  'escalator',
  'stepFree',
  'toilet',
  'accessibleToilet',
  'babyCare',
  'ticketOffice',
  'waitingRoom',
  'lockers',
  'atm',
  'wifi',
  'aed',
  'bicycleParking',
  'carPark',
  'taxiRank',
  'lostProperty',
  'other',
] as const;

export const SHOP_CATEGORIES = ['food', 'retail', 'service'] as const;

const facilitySchema = z.object({
  kind: z.enum(FACILITY_KINDS).catch('other'),
  /** Where it is or when it is open. For the kind `other`, what it is. */
  note: z.string().nullable(),
});
export type Facility = z.infer<typeof facilitySchema>;

const shopSchema = z.object({
  id: z.string(),
  stationId: z.string(),
  name: z.string(),
  category: z.enum(SHOP_CATEGORIES).catch('service'),
  hours: z.string(),
  floor: z.string(),
});
export type Shop = z.infer<typeof shopSchema>;

const platformSchema = z.object({
  /** The value of `platform` in departures. */
  platform: z.string(),
  lineId: z.string().nullable(),
  direction: directionSchema.nullable(),
  /** Where trains from this platform go. */
  towards: z.string().nullable(),
  /** The car that leads when a train leaves: the first or the last. */
  frontCar: z.number().nullable(),
});
export type Platform = z.infer<typeof platformSchema>;

const platformCarSchema = z.object({
  platform: z.string(),
  car: z.number(),
  nearLift: z.boolean(),
  nearEscalator: z.boolean(),
  nearStairs: z.boolean(),
});
export type PlatformCar = z.infer<typeof platformCarSchema>;

const layoutImageSchema = z.object({
  level: z.string(),
  /** What is on the level, such as `Concourse`. */
  name: z.string().nullable(),
  /** Relative to the rider API. The last segment is a file name that changes with the image. */
  url: z.string(),
  width: z.number(),
  height: z.number(),
});
export type LayoutImage = z.infer<typeof layoutImageSchema>;

/** The lists are empty for a station that has no published content. */
export const stationDetailSchema = z.object({
  stationId: z.string(),
  hasForecourt: z.boolean(),
  facilities: z.array(facilitySchema),
  platforms: z.array(platformSchema),
  /** Every car position of every platform, ascending by `car` within a platform. */
  platformCars: z.array(platformCarSchema),
  layoutImages: z.array(layoutImageSchema),
  shops: z.array(shopSchema),
});
export type StationDetail = z.infer<typeof stationDetailSchema>;
