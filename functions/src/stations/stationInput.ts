import { directionSchema } from '@ekimae/contract/primitives';
import { FACILITY_KINDS, SHOP_CATEGORIES } from '@ekimae/contract/stationDetail';
import { z } from 'zod';

import {
  createYamlListSchema,
  yamlBooleanSchema,
  yamlNumberSchema,
  yamlTextSchema,
} from '../yaml/scalars';

const MAX_CAR_COUNT = 30;
const MAX_FLOOR_MAP_COUNT = 12;

/** A list in which no two items have the same `key`. */
function createUniqueListSchema<Key extends string, Item extends Record<Key, string>>(
  itemSchema: z.ZodType<Item>,
  key: Key,
) {
  return z.array(itemSchema).superRefine((items, context) => {
    const values = items.map((item) => item[key]);
    values.forEach((value, index) => {
      if (values.indexOf(value) === index) return;
      context.addIssue({
        code: 'custom',
        path: [index, key],
        message: `"${value}" is listed twice`,
      });
    });
  });
}

const facilitySchema = z.preprocess(
  (facility) => (typeof facility === 'string' ? { kind: facility } : facility),
  z
    .strictObject({ kind: z.enum(FACILITY_KINDS), note: yamlTextSchema.optional() })
    .refine(({ kind, note }) => kind !== 'other' || note, 'The kind "other" needs a note'),
);

const carSchema = yamlNumberSchema.pipe(z.int().min(1).max(MAX_CAR_COUNT));
const carListSchema = createYamlListSchema(carSchema).default([]);

const platformSchema = z
  .strictObject({
    platform: yamlTextSchema,
    lineId: yamlTextSchema.optional(),
    direction: directionSchema.optional(),
    towards: yamlTextSchema.optional(),
    cars: carSchema,
    frontCar: carSchema.optional(),
    lift: carListSchema,
    escalator: carListSchema,
    stairs: carListSchema,
  })
  .superRefine((platform, context) => {
    const { cars, frontCar = 1 } = platform;
    for (const kind of ['lift', 'escalator', 'stairs'] as const) {
      for (const car of platform[kind].filter((car) => car > cars)) {
        const message = `Car ${car} is beyond the platform's ${cars} cars`;
        context.addIssue({ code: 'custom', path: [kind], message });
      }
    }
    if (frontCar !== 1 && frontCar !== cars) {
      const message = `Expected 1 or ${cars}, not ${frontCar}`;
      context.addIssue({ code: 'custom', path: ['frontCar'], message });
    }
  });
export type PlatformInput = z.output<typeof platformSchema>;

const floorMapSchema = z.strictObject({
  level: yamlTextSchema,
  name: yamlTextSchema.optional(),
  image: yamlTextSchema,
});

const busStopSettingsSchema = z.strictObject({
  id: yamlTextSchema,
  walkMetres: yamlNumberSchema.pipe(z.int().min(0)).optional(),
  bay: yamlTextSchema.optional(),
  inForecourt: yamlBooleanSchema.optional(),
});

export const stationInputSchema = z.strictObject({
  id: yamlTextSchema,
  hasForecourt: yamlBooleanSchema.default(false),
  facilities: createYamlListSchema(facilitySchema).default([]),
  platforms: createUniqueListSchema(platformSchema, 'platform').default([]),
  floorMaps: createUniqueListSchema(floorMapSchema, 'level').max(MAX_FLOOR_MAP_COUNT).default([]),
  busStops: createUniqueListSchema(busStopSettingsSchema, 'id').default([]),
});
export type StationInput = z.output<typeof stationInputSchema>;

export const shopInputSchema = z.strictObject({
  id: yamlTextSchema,
  stationId: yamlTextSchema,
  name: yamlTextSchema,
  category: z.enum(SHOP_CATEGORIES),
  hours: yamlTextSchema,
  floor: yamlTextSchema,
});
