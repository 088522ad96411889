import {
  type ServiceStatus,
  type StatusResponse,
  statusResponseSchema,
} from '@ekimae/contract/status';
import { millisecondsInMinute } from 'date-fns/constants';

import { STATUS_KEY } from '@/modules/status/services/statusQuery';
import { STATE_LABELS } from '@/modules/status/services/statusWording';
import type { Services } from '@/services/Services';
import type { Fetched } from '@/services/storage/ResponseCache';

import { isQuietTime } from './quietHours';
import {
  advanceSubscription,
  findSubscription,
  type Subscription,
  usePushStore,
} from '../store/usePushStore';

const CLOCK_TOLERANCE_MS = millisecondsInMinute;

/** Updates the banner, then notifies the rider if they subscribe and it is not a quiet time. */
export async function handleStatusChange(services: Services, status: ServiceStatus): Promise<void> {
  const { clock, deviceClock, notifier } = services;
  await updateStatusQuery(services, status);

  const state = usePushStore.getState();
  const subscription = findSubscription(state, status.lineId);
  if (!subscription || isOutdated(status, subscription, clock.getNowMs())) return;
  advanceSubscription(status.lineId, Date.parse(status.updatedAt));
  if (isQuietTime(state.quietHours, deviceClock.getNowMs())) return;
  if ((await notifier.getPermission('disruption')) !== 'granted') return;
  await notifier.show({
    // One id per line, so that a change replaces the notification that it makes wrong.
    id: `status-${status.lineId}`,
    channel: 'disruption',
    title: `${subscription.lineName}: ${STATE_LABELS[status.state]}`,
    body: status.cause || getDefaultBody(status),
    route: '/status',
  });
}

/** Whether the change precedes the opt-in, or arrives after a later change. */
function isOutdated({ updatedAt }: ServiceStatus, { notBeforeMs }: Subscription, nowMs: number) {
  // A bound in the future came from a wrong clock, and would silence the line until then.
  const isBoundValid = notBeforeMs <= nowMs + CLOCK_TOLERANCE_MS;
  return isBoundValid && Date.parse(updatedAt) < notBeforeMs;
}

function getDefaultBody({ state }: ServiceStatus): string {
  return state === 'normal' ? 'Trains are running normally again.' : 'Tap for the latest status.';
}

/** The copy keeps its fetch time, because the other lines' statuses are no newer than before. */
async function updateStatusQuery(services: Services, status: ServiceStatus): Promise<void> {
  const { queryClient, cache } = services;
  // In a background task there is no query, only the stored copy.
  const query = queryClient.getQueryState<Fetched<StatusResponse>>(STATUS_KEY);
  const data = query?.data ?? cache.read(STATUS_KEY, statusResponseSchema);
  if (!data) return;

  const { statuses } = data.value;
  const current = statuses.find(({ lineId }) => lineId === status.lineId);
  const isSuperseded = current && Date.parse(current.updatedAt) > Date.parse(status.updatedAt);
  if (isSuperseded || current?.messageId === status.messageId) return;

  const value = {
    ...data.value,
    statuses: [...statuses.filter((other) => other !== current), status],
  };
  const updated = { ...data, value };
  if (query) queryClient.setQueryData(STATUS_KEY, updated, { updatedAt: query.dataUpdatedAt });
  await cache.write(STATUS_KEY, updated);
}
