import { stationDetailSchema } from '@ekimae/contract/stationDetail';
import { millisecondsInMinute } from 'date-fns/constants';

import { createCachedQuery } from '@/services/api/createCachedQuery';
import type { Services } from '@/services/Services';

export function getStationDetailKey(stationId: string) {
  return ['stationDetail', stationId] as const;
}

export function createStationDetailQuery(
  services: Services,
  stationId: string,
  staleTimeMs = 5 * millisecondsInMinute,
) {
  const path = `/v1/stations/${encodeURIComponent(stationId)}`;
  return createCachedQuery(services, {
    queryKey: getStationDetailKey(stationId),
    schema: stationDetailSchema,
    fetchValue: () => services.api.get(path, stationDetailSchema),
    staleTimeMs,
  });
}
