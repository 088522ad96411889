import { getServiceDate } from '@ekimae/contract/serviceTime';

import { useTimeSelector } from '@/hooks/useNow';

import { useRailway } from './useRailway';

/** The railway's "today", which changes at 02:00. */
export function useServiceDate(): string {
  const { utcOffsets } = useRailway();
  return useTimeSelector((nowMs) => getServiceDate(nowMs, utcOffsets));
}
