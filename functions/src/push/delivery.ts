import { setTimeout as sleep } from 'node:timers/promises';

import type { DeviceToken, PushMessage } from '@ekimae/contract/push';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { getDevices, readActiveDevice } from './devices';
import { postToRelay, type TokenFailure } from './gorush';
import type { BackendContext } from '../context';

const RETRY_DELAYS_MS = [200, 1_000];

/** Does nothing without a relay or a valid token. Rejects if the message could not be sent. */
export async function sendToDevice(
  context: BackendContext,
  deviceId: string,
  message: PushMessage,
): Promise<void> {
  if (!context.config.pushRelayUrl) return;
  const snapshot = await getDevices(context).doc(deviceId).get();
  const [failure] = await sendToDevices(context, [snapshot], message);
  if (failure) throw new Error(`The push relay failed for device ${deviceId}: ${failure.error}`);
}

/**
 * Sends one batch and removes its invalid tokens. Resolves with the valid tokens that still failed
 * after the retries, and rejects if the relay itself is unavailable.
 */
export async function sendToDevices(
  context: BackendContext,
  snapshots: readonly DocumentSnapshot[],
  message: PushMessage,
): Promise<TokenFailure[]> {
  let tokens = listTokens(context, snapshots);
  for (let attemptIndex = 0; tokens.length > 0; attemptIndex++) {
    const retryDelayMs = RETRY_DELAYS_MS[attemptIndex];
    try {
      const failures = await postToRelay(context, tokens, message);
      await removeInvalidTokens(snapshots, failures);
      const retriable = failures.filter((failure) => !failure.isTokenInvalid);
      if (retriable.length === 0 || retryDelayMs === undefined) return retriable;
      tokens = retriable.map((failure) => failure.token);
    } catch (error) {
      if (retryDelayMs === undefined) throw error;
    }
    await sleep(retryDelayMs);
  }
  return [];
}

function listTokens(
  context: BackendContext,
  snapshots: readonly DocumentSnapshot[],
): DeviceToken[] {
  return snapshots.flatMap((snapshot) => readActiveDevice(context, snapshot)?.token ?? []);
}

/** The precondition keeps a token that the phone has registered since the snapshot was read. */
async function removeInvalidTokens(
  snapshots: readonly DocumentSnapshot[],
  failures: readonly TokenFailure[],
): Promise<void> {
  const invalidValues = new Set(
    failures.filter((failure) => failure.isTokenInvalid).map((failure) => failure.token.value),
  );
  await Promise.allSettled(
    snapshots
      .filter((snapshot) => invalidValues.has(snapshot.get('token.value')))
      .map((snapshot) =>
        snapshot.ref.update({ token: null }, { lastUpdateTime: snapshot.updateTime }),
      ),
  );
}
