import { clockTimeSchema, colourSchema } from '@ekimae/contract/primitives';
import { z } from 'zod';

// `parseStaffYaml` yields strings only. These schemas convert them, and accept the full-width
// digits and punctuation that a Japanese input method types.
const normalizedSchema = z.string().trim().normalize('NFKC');

/** Ids and names. */
export const yamlTextSchema = z.string().trim().min(1).max(200);

/** Add bounds with `.pipe(z.int().min(1))`. */
export const yamlNumberSchema = normalizedSchema
  .regex(/^[-+]?\d+(\.\d+)?$/, 'Expected a number')
  .transform(Number);

export const yamlBooleanSchema = normalizedSchema.pipe(z.stringbool('Expected true or false'));

/** `7:30` or `07:30`, as `HH:mm`. */
export const yamlTimeSchema = normalizedSchema
  .transform((time) => time.replace(/^(\d{1,2}:\d\d):00$/, '$1').replace(/^\d:/, '0$&'))
  .pipe(clockTimeSchema);

/** `2027-01-02`, `2027/1/2` or `20270102`, as `YYYY-MM-DD`. The year always comes first. */
export const yamlDateSchema = normalizedSchema
  .transform((date) =>
    date
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
      .replace(/^(\d{4})[/.](\d+)[/.](\d+)$/, '$1-$2-$3')
      .replace(/-(\d)\b/g, '-0$1'),
  )
  .pipe(z.iso.date('Expected a date as YYYY-MM-DD'));

/** With or without `#`, as `#RRGGBB`. */
export const yamlColourSchema = normalizedSchema
  .transform((colour) => colour.replace(/^#?/, '#').toUpperCase())
  .pipe(colourSchema);

/** A list, or a single value that stands for a list of one. */
export function createYamlListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.preprocess(
    (value) => (typeof value === 'string' ? [value] : value),
    z.array(itemSchema),
  );
}
