import { stationBusesSchema } from '@ekimae/contract/bus';
import { millisecondsInMinute } from 'date-fns/constants';

import { createCachedQuery } from '@/services/api/createCachedQuery';
import type { Services } from '@/services/Services';

/** The times are scheduled ones, so a refresh only replaces the buses that have left. */
const REFRESH_INTERVAL_MS = 2 * millisecondsInMinute;

export function createBusQuery(services: Services, stationId: string) {
  const path = `/v1/stations/${encodeURIComponent(stationId)}/buses`;
  const query = createCachedQuery(services, {
    queryKey: ['buses', stationId],
    schema: stationBusesSchema,
    fetchValue: () => services.api.get(path, stationBusesSchema),
    staleTimeMs: REFRESH_INTERVAL_MS,
  });
  return { ...query, refetchInterval: REFRESH_INTERVAL_MS };
}
