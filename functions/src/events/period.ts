import { tz } from '@date-fns/tz';
import { formatInstant } from '@ekimae/contract/serviceTime';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import type { ItemContext } from '../content/ContentSection';
import { yamlDateSchema, yamlTimeSchema } from '../yaml/scalars';

const BOUNDARY_MESSAGE =
  'Expected YYYY-MM-DD, YYYY-MM-DD HH:mm, or an ISO time with an offset such as 2027-01-31T18:00:00+09:00';

/** ISO 8601 text that may lack an offset. A date without a time gets `defaultTime`. */
function createBoundarySchema(defaultTime: string) {
  const dateAndTimeSchema = z
    .string()
    .trim()
    .transform((text): unknown => text.split(/[T\s]+/))
    .pipe(z.tuple([yamlDateSchema, yamlTimeSchema.optional()]))
    .transform(([date, time = defaultTime]) => `${date}T${time}`);
  return z.union(
    [z.iso.datetime({ offset: true, error: BOUNDARY_MESSAGE }), dateAndTimeSchema],
    BOUNDARY_MESSAGE,
  );
}

export const periodStartSchema = createBoundarySchema('00:00:00');
export const periodEndSchema = createBoundarySchema('23:59:59');

/** Converts two fields of `input` to instants, in the railway's time zone unless they name another. */
export function resolvePeriod<Key extends string>(
  input: Record<Key, string>,
  startKey: Key,
  endKey: Key,
  context: ItemContext,
): [start: string, end: string] {
  const parseMs = (text: string) => parseISO(text, { in: tz(context.network.timeZone) }).getTime();
  const [startMs, endMs] = [parseMs(input[startKey]), parseMs(input[endKey])];
  if (endMs <= startMs) {
    context.reportProblem([endKey], `Expected a time after ${startKey} (${input[startKey]})`);
  }
  return [formatInstant(startMs), formatInstant(endMs)];
}
