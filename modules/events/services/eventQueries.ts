import {
  type CouponHolding,
  type EventsResponse,
  eventsResponseSchema,
  type RallyEvent,
  type Wallet,
  walletSchema,
} from '@ekimae/contract/events';
import type { z } from 'zod';

import { MEMBER_KEY, requestAsMember } from '@/modules/auth/services/session';
import { createCachedQuery } from '@/services/api/createCachedQuery';
import type { Services } from '@/services/Services';
import type { CacheKey, Fetched } from '@/services/storage/ResponseCache';

const EVENTS_KEY = [...MEMBER_KEY, 'events'];
const WALLET_KEY = [...MEMBER_KEY, 'wallet'];
const STALE_TIME_MS = 10_000;

function createMemberQuery<Value>(
  services: Services,
  queryKey: CacheKey,
  url: string,
  schema: z.ZodType<Value>,
) {
  const fetchValue = () => requestAsMember(services, { url }, schema);
  return createCachedQuery(services, { queryKey, schema, fetchValue, staleTimeMs: STALE_TIME_MS });
}

export function createEventsQuery(services: Services) {
  return createMemberQuery(services, EVENTS_KEY, '/v1/events', eventsResponseSchema);
}

export function createWalletQuery(services: Services) {
  return createMemberQuery(services, WALLET_KEY, '/v1/wallet', walletSchema);
}

/** Applies a mutation's result in memory and in storage, so that it shows without another request. */
async function updateQuery<Value>(
  { queryClient, cache }: Services,
  queryKey: CacheKey,
  update: (value: Value) => Value,
): Promise<void> {
  // A request that started before the mutation would bring back the old state.
  await queryClient.cancelQueries({ queryKey });
  const fetched = queryClient.setQueryData<Fetched<Value>>(
    queryKey,
    (current) => current && { ...current, value: update(current.value) },
  );
  if (fetched) await cache.write(queryKey, fetched);
}

export function storeEvent(services: Services, event: RallyEvent) {
  return updateQuery<EventsResponse>(services, EVENTS_KEY, ({ events }) => ({
    events: events.map((item) => (item.id === event.id ? event : item)),
  }));
}

export function storeHolding(services: Services, holding: CouponHolding) {
  return updateQuery<Wallet>(services, WALLET_KEY, ({ holdings }) => ({
    holdings: holdings.map((item) => (item.couponId === holding.couponId ? holding : item)),
  }));
}

export function reloadWallet(services: Services): Promise<void> {
  return services.queryClient.prefetchQuery({ ...createWalletQuery(services), staleTime: 0 });
}
