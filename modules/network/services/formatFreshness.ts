import { formatClockTime } from '@ekimae/contract/serviceTime';
import type { UtcOffset } from '@ekimae/contract/timetable';

import type { DataAge } from '@/hooks/useDataAge';

/** `Live · updated 14:07`. Undefined for data that a `DataAgeNotice` describes. */
export function formatFreshness(
  age: DataAge,
  utcOffsets: readonly UtcOffset[],
): string | undefined {
  if (age.problem || age.freshness === 'stale') return undefined;
  const source = age.freshness === 'live' ? 'Live' : 'Scheduled';
  return `${source} · updated ${formatClockTime(age.updatedAtMs, utcOffsets)}`;
}
