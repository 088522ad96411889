import { statusResponseSchema } from '@ekimae/contract/status';

import { createLiveQuery } from '@/services/api/createCachedQuery';
import type { Services } from '@/services/Services';

export const STATUS_KEY = ['status'] as const;

export function createStatusQuery(services: Services) {
  return createLiveQuery(services, {
    queryKey: STATUS_KEY,
    schema: statusResponseSchema,
    fetchValue: () => services.api.get('/v1/status', statusResponseSchema),
  });
}
