import { millisecondsInHour } from 'date-fns/constants';

import { useTimeSelector } from '@/hooks/useNow';

import { useStatusQuery } from './useStatusQuery';

/** A suspension that could not be confirmed for this long no longer hides the timetable's countdowns. */
const MAX_SUSPENSION_AGE_MS = 3 * millisecondsInHour;

export function useSuspendedLineIds(): string[] {
  const { data } = useStatusQuery();
  const isRecent = useTimeSelector(
    (nowMs) => data && nowMs - data.fetchedAtMs < MAX_SUSPENSION_AGE_MS,
  );
  if (!data || !isRecent) return [];
  return data.value.statuses
    .filter(({ state }) => state === 'suspended')
    .map(({ lineId }) => lineId);
}
