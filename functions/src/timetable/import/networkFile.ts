import { getMinuteOfServiceDate } from '@ekimae/contract/serviceTime';
import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';

import { parseStaffYaml, type StaffYaml } from '../../yaml/parseStaffYaml';
import {
  createYamlListSchema,
  yamlBooleanSchema,
  yamlColourSchema,
  yamlDateSchema,
  yamlNumberSchema,
  yamlTextSchema,
  yamlTimeSchema,
} from '../../yaml/scalars';
import type { TimeBand } from '../releaseData';

const DEFAULT_TIME_BANDS: TimeBand[] = [
  { start: '02:00', end: '07:00' },
  { start: '07:00', end: '10:00' },
  { start: '10:00', end: '16:00' },
  { start: '16:00', end: '21:00' },
  { start: '21:00', end: '02:00' },
];

const textListSchema = createYamlListSchema(yamlTextSchema);
const carCountSchema = yamlNumberSchema.pipe(z.int().min(1).max(30));

/** A trip matches if it satisfies each list that is given. With neither, every trip matches. */
const tripSelectorShape = {
  /** `route_id` values. */
  routes: textListSchema.optional(),
  /** `trip_id` or `trip_short_name` values, in which `*` stands for any text. */
  trips: textListSchema.optional(),
};

const lineSchema = z.strictObject({
  id: yamlTextSchema,
  /** Defaults to the route whose `route_id` is `id`. */
  routes: textListSchema.optional(),
  name: yamlTextSchema.optional(),
  code: yamlTextSchema.max(2).optional(),
  colour: yamlColourSchema.optional(),
  upDirectionId: z.enum(['0', '1']).optional(),
  /** Every station of the line, in the order of `down` travel. */
  stations: textListSchema.optional(),
  /** Replaces the computed labels at every station of the line. */
  towards: z.strictObject({ up: yamlTextSchema, down: yamlTextSchema }).partial().optional(),
  cars: carCountSchema.optional(),
  alightAlert: yamlBooleanSchema.default(false),
  /** Restricts the alert to these train types, and implies `alightAlert`. */
  alightAlertTrainTypes: textListSchema.optional(),
});

const trainTypeSchema = z.strictObject({
  name: yamlTextSchema,
  shortName: yamlTextSchema.max(12).optional(),
  colour: yamlColourSchema.optional(),
  cars: carCountSchema.optional(),
  ...tripSelectorShape,
});

const stationSchema = z.strictObject({
  id: yamlTextSchema,
  name: yamlTextSchema.optional(),
  reading: yamlTextSchema.optional(),
  codes: textListSchema.optional(),
});

const timeBandsSchema = z
  .array(z.strictObject({ start: yamlTimeSchema, end: yamlTimeSchema }))
  .min(1)
  .max(24)
  .superRefine((bands, context) => {
    let previousEndMinute = 0;
    bands.forEach(({ start, end }, index) => {
      const startMinute = getMinuteOfServiceDate(start);
      const endMinute = getMinuteOfServiceDate(end) || minutesInDay;
      if (startMinute < previousEndMinute || endMinute <= startMinute) {
        const message = `${start}-${end} must follow the previous band and lie within 02:00 to 02:00`;
        context.addIssue({ code: 'custom', path: [index], message });
      }
      previousEndMinute = endMinute;
    });
  });

const networkFileSchema = z.strictObject({
  name: yamlTextSchema.optional(),
  outingsUrl: z.url({ protocol: /^https?$/, error: 'Expected an http or https URL' }).optional(),
  /** In display order. A rail route that no line takes follows as a line of its own. */
  lines: z.array(lineSchema).default([]),
  /** The first entry that matches a trip applies. */
  trainTypes: z.array(trainTypeSchema).max(100).default([]),
  /** Car counts that override those of train types and lines. The first match applies. */
  formations: z
    .array(z.strictObject({ cars: carCountSchema, ...tripSelectorShape }))
    .max(100)
    .default([]),
  stations: z.array(stationSchema).default([]),
  holidays: createYamlListSchema(yamlDateSchema).default([]),
  certificates: z
    .strictObject({
      timeBands: timeBandsSchema.default(DEFAULT_TIME_BANDS),
      issueDeadlineMin: yamlNumberSchema.pipe(z.int().min(0).max(10_080)).default(60),
    })
    .prefault({}),
});

export type NetworkFile = z.output<typeof networkFileSchema>;
export type LineSettings = z.output<typeof lineSchema>;

/** Without `text`, every setting has its default. */
export function parseNetworkFile(text?: string): StaffYaml<NetworkFile> {
  const file = parseStaffYaml('Network file', text ?? '', networkFileSchema);
  // A failed export would otherwise reset every setting without notice.
  if (text?.trim() === '') file.rejectProblems([{ path: [], message: 'The file is empty' }]);
  return file;
}
