import type { DeviceToken } from '@ekimae/contract/push';
import { millisecondsInWeek } from 'date-fns/constants';

import type { Services } from '@/services/Services';

import { getDeviceHeaders } from '../store/deviceSecretStore';
import {
  type PushState,
  selectHasSubscriptions,
  selectIsSyncPending,
  usePushStore,
} from '../store/usePushStore';

/** Far shorter than the registration's lifetime, so that a rarely used phone stays registered. */
const RENEWAL_INTERVAL_MS = millisecondsInWeek;

let lastSync: Promise<unknown> = Promise.resolve();

/**
 * Registers the device's token, and resolves with the headers that authenticate the device.
 * Resolves with null when the device cannot receive remote messages.
 */
export async function registerDevice({
  remoteMessaging,
  pushGateway,
}: Services): Promise<Record<string, string> | null> {
  const token = await remoteMessaging.getToken();
  if (!token) return null;
  await pushGateway.register(token);
  return getDeviceHeaders();
}

/**
 * Brings the gateway and the background task in line with the stored subscriptions. It makes no
 * request if they already agree. After a rejection the change stays pending for the next call.
 */
export function syncSubscriptions(services: Services): Promise<void> {
  // One at a time, so that an older list of lines never overwrites a newer one.
  const sync = lastSync.then(() => runSync(services));
  lastSync = sync.catch(() => {});
  return sync;
}

async function runSync(services: Services): Promise<void> {
  const { backgroundScheduler, clock, pushGateway, remoteMessaging } = services;
  const state = usePushStore.getState();
  const hasSubscriptions = selectHasSubscriptions(state);
  const isPending = selectIsSyncPending(state);
  await backgroundScheduler.setEnabled(hasSubscriptions || isPending);
  if (!hasSubscriptions && !isPending) return;

  const token = hasSubscriptions ? await remoteMessaging.getToken() : null;
  if (!isPending && !isRenewalDue(state, token, clock.getNowMs())) return;
  if (token) await pushGateway.register(token);
  await pushGateway.setLines(state.subscriptions.map(({ lineId }) => lineId));
  usePushStore.setState({
    registration: {
      revision: state.revision,
      tokenValue: token?.value ?? null,
      acceptedAtMs: clock.getNowMs(),
    },
  });
  if (!hasSubscriptions) await backgroundScheduler.setEnabled(false);
}

function isRenewalDue(
  { registration }: PushState,
  token: DeviceToken | null,
  nowMs: number,
): boolean {
  if (!registration) return true;
  const hasNewToken = token !== null && token.value !== registration.tokenValue;
  return hasNewToken || nowMs - registration.acceptedAtMs >= RENEWAL_INTERVAL_MS;
}
