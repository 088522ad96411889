import {
  type ServiceStatus,
  type StatusResponse,
  statusResponseSchema,
} from '@ekimae/contract/status';
import { millisecondsInMinute } from 'date-fns/constants';

import { createLiveQuery } from '@/services/api/createCachedQuery';
import type { Services } from '@/services/Services';
import type { Fetched } from '@/services/storage/ResponseCache';

export const STATUS_KEY = ['status'] as const;

/** The longest time by which a pushed change can follow the `observedAt` of a later response. */
const MAX_PUSH_LEAD_MS = millisecondsInMinute;

/** A push can overtake a response that the server prepared before the change. */
function keepLaterStatuses(response: StatusResponse, knownStatuses: readonly ServiceStatus[]) {
  const statusesByLineId = new Map(response.statuses.map((status) => [status.lineId, status]));
  for (const known of knownStatuses) {
    const updatedAtMs = Date.parse(known.updatedAt);
    const leadMs = updatedAtMs - Date.parse(response.observedAt);
    const received = statusesByLineId.get(known.lineId);
    const isLater = !received || updatedAtMs > Date.parse(received.updatedAt);
    if (isLater && leadMs >= 0 && leadMs <= MAX_PUSH_LEAD_MS) {
      statusesByLineId.set(known.lineId, known);
    }
  }
  return { ...response, statuses: [...statusesByLineId.values()] };
}

export function createStatusQuery(services: Services) {
  return createLiveQuery(services, {
    queryKey: STATUS_KEY,
    schema: statusResponseSchema,
    async fetchValue() {
      const response = await services.api.get('/v1/status', statusResponseSchema);
      const known = services.queryClient.getQueryData<Fetched<StatusResponse>>(STATUS_KEY);
      return keepLaterStatuses(response, known?.value.statuses ?? []);
    },
  });
}
