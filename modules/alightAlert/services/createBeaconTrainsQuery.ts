import { beaconTrainsResponseSchema } from '@ekimae/contract/alerts';

import { createLiveQuery } from '@/services/api/createCachedQuery';
import type { Services } from '@/services/Services';

export function createBeaconTrainsQuery(services: Services, lineId: string) {
  const path = `/v1/lines/${encodeURIComponent(lineId)}/beacon-trains`;
  return createLiveQuery(services, {
    queryKey: ['beaconTrains', lineId],
    schema: beaconTrainsResponseSchema,
    fetchValue: () => services.api.get(path, beaconTrainsResponseSchema),
  });
}
