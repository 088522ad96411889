import type { PushMessage } from '@ekimae/contract/push';
import { serviceStatusSchema } from '@ekimae/contract/status';
import { FieldPath, type Timestamp } from 'firebase-admin/firestore';

import { sendToDevices } from './delivery';
import { getDevices } from './devices';
import { MESSAGE_LIFETIME_SECONDS } from './gorush';
import type { Backend } from '../backend';
import type { StatusChange } from '../status/StatusStore';

export const DEVICE_PAGE_SIZE = 2_000;

/** A document of `pushDeliveries`. Its id is the change's `messageId`. */
interface DeliveryProgress {
  version: 1;
  lastDeviceId: string;
  expiresAt: Timestamp;
}

/**
 * Sends a change to its line's subscribers, a page at a time. It rejects while the relay is
 * unavailable, and a later call continues after the last page that was sent.
 */
export async function relayStatusChange(backend: Backend, change: StatusChange): Promise<void> {
  if (!backend.config.pushRelayUrl) return;
  const message: PushMessage = { type: 'status', status: serviceStatusSchema.parse(change) };
  const progressReference = backend.firestore.collection('pushDeliveries').doc(change.messageId);
  const firstPageQuery = getDevices(backend)
    .where('lineIds', 'array-contains', change.lineId)
    .orderBy(FieldPath.documentId())
    .select('token', 'expiresAt')
    .limit(DEVICE_PAGE_SIZE);

  let progress = (await progressReference.get()).data() as DeliveryProgress | undefined;
  while (!(await isObsolete(backend, change))) {
    const query = progress ? firstPageQuery.startAfter(progress.lastDeviceId) : firstPageQuery;
    const { docs } = await query.get();
    const lastDevice = docs.at(-1);
    if (!lastDevice) return;

    // Tokens that keep failing must not block later pages. Their phones still poll `/v1/status`.
    const failures = await sendToDevices(backend, docs, message);
    if (failures.length > 0) {
      backend.logger.warn(`Message ${change.messageId} failed for ${failures.length} tokens`, {
        errors: [...new Set(failures.map((failure) => failure.error))].slice(0, 5),
      });
    }
    progress = { version: 1, lastDeviceId: lastDevice.id, expiresAt: change.expiresAt };
    await progressReference.set(progress);
  }
}

/** A retry can run hours later, when the change is too old or the line has changed again. */
async function isObsolete(backend: Backend, change: StatusChange): Promise<boolean> {
  const changedAtMs = Date.parse(change.updatedAt);
  if (backend.clock.getNowMs() - changedAtMs > MESSAGE_LIFETIME_SECONDS * 1000) return true;
  const { value: statuses } = await backend.statuses.get();
  return statuses.some(
    ({ lineId, updatedAt }) => lineId === change.lineId && Date.parse(updatedAt) > changedAtMs,
  );
}
