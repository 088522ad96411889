import { queryOptions } from '@tanstack/react-query';
import type { z } from 'zod';

import type { Services } from '../Services';
import type { CacheKey, Fetched } from '../storage/ResponseCache';

export const LIVE_REFRESH_INTERVAL_MS = 30_000;
const LIVE_STALE_TIME_MS = 25_000;

interface CachedQueryOptions<Value> {
  queryKey: CacheKey;
  /** Validates the stored copy. */
  schema: z.ZodType<Value>;
  fetchValue(): Promise<Value>;
  /** How long a copy is used without asking the server. */
  staleTimeMs: number;
}

/** A query that starts from its stored copy, and stores each good response. */
export function createCachedQuery<Value>(
  { cache, clock }: Services,
  { queryKey, schema, fetchValue, staleTimeMs }: CachedQueryOptions<Value>,
) {
  let stored: Fetched<Value> | undefined;
  return queryOptions({
    queryKey,
    staleTime: staleTimeMs,
    initialData: () => (stored = cache.read(queryKey, schema)),
    // react-query measures staleness by the phone's clock.
    initialDataUpdatedAt: () => stored && Date.now() - (clock.getNowMs() - stored.fetchedAtMs),
    async queryFn(): Promise<Fetched<Value>> {
      return { value: await fetchValue(), fetchedAtMs: clock.getNowMs() };
    },
    meta: { isStored: true },
  });
}

/** A cached query that refreshes every 30 s while it is observed in the foreground. */
export function createLiveQuery<Value>(
  services: Services,
  options: Omit<CachedQueryOptions<Value>, 'staleTimeMs'>,
) {
  return {
    ...createCachedQuery(services, { ...options, staleTimeMs: LIVE_STALE_TIME_MS }),
    refetchInterval: LIVE_REFRESH_INTERVAL_MS,
  };
}

/** Removes the queries under `keyPrefix` from memory and from storage. */
export function removeCachedQueries(
  { cache, queryClient }: Services,
  keyPrefix: CacheKey,
): Promise<void> {
  queryClient.removeQueries({ queryKey: keyPrefix });
  return cache.remove(keyPrefix);
}
