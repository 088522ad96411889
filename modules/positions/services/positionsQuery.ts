import { positionsResponseSchema } from '@ekimae/contract/live';

import { createLiveQuery } from '@/services/api/createCachedQuery';
import type { Services } from '@/services/Services';

export function createPositionsQuery(services: Services, lineId: string) {
  const path = `/v1/lines/${encodeURIComponent(lineId)}/positions`;
  return createLiveQuery(services, {
    queryKey: ['positions', lineId],
    schema: positionsResponseSchema,
    fetchValue: () => services.api.get(path, positionsResponseSchema),
  });
}
