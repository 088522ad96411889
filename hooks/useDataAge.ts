import type { UseQueryResult } from '@tanstack/react-query';

import type { Fetched } from '@/services/storage/ResponseCache';
import { type Freshness, getFreshness, getUpdatedAtMs } from '@/utils/freshness';

import { useIsOnline } from './useIsOnline';
import { useTimeSelector } from './useNow';

export interface DataAge {
  freshness: Freshness;
  updatedAtMs: number;
  /** Why the data is not being refreshed. `feed`: the server answers, but with old data. */
  problem: 'offline' | 'server' | 'feed' | null;
}

type LiveQueryResult = Pick<
  UseQueryResult<Fetched<{ observedAt: string | null }>>,
  'data' | 'isError'
>;

/** The age of a live query's data, or undefined while it has none. */
export function useDataAge({ data, isError }: LiveQueryResult): DataAge | undefined {
  const isOnline = useIsOnline();
  const times = data && { fetchedAtMs: data.fetchedAtMs, observedAt: data.value.observedAt };
  const freshness = useTimeSelector((nowMs) => times && getFreshness(times, nowMs));
  if (!times || !freshness) return undefined;

  const age = { freshness, updatedAtMs: getUpdatedAtMs(times) };
  if (!isOnline) return { ...age, problem: 'offline' };
  if (isError) return { ...age, problem: 'server' };
  const wasStaleOnArrival = getFreshness(times, times.fetchedAtMs) === 'stale';
  return { ...age, problem: wasStaleOnArrival ? 'feed' : null };
}
