import type { Clock } from '@ekimae/contract/clock';
import { shiftDate } from '@ekimae/contract/serviceTime';

import { getServiceDateInZone } from '@/functions/src/gtfs/timeZone';

import { SAMPLE_TIME_ZONE } from './lines';

/** `YYYY-MM-DD`, `dayOffset` days from the sample railway's today. */
export function getSampleDate(clock: Clock, dayOffset: number): string {
  return shiftDate(getServiceDateInZone(clock.getNowMs(), SAMPLE_TIME_ZONE), dayOffset);
}
