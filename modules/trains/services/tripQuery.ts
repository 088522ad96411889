import { tripSchema } from '@ekimae/contract/live';

import { createLiveQuery } from '@/services/api/createCachedQuery';
import type { Services } from '@/services/Services';

/** Without `serviceDate`, the server answers with the run nearest to now. */
export function createTripQuery(services: Services, tripId: string, serviceDate?: string) {
  return createLiveQuery(services, {
    queryKey: ['trip', tripId, serviceDate ?? 'nearest'],
    schema: tripSchema,
    fetchValue: () =>
      services.api.get(`/v1/trips/${encodeURIComponent(tripId)}`, tripSchema, {
        params: { serviceDate },
      }),
  });
}
