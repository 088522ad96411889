import type { BeaconId } from '@ekimae/contract/beacon';
import { MAX_REPORTED_BEACON_COUNT, type StampResponse } from '@ekimae/contract/events';

import { getErrorCode } from '@/services/api/ApiError';
import type { BeaconScanner } from '@/services/BeaconScanner';

import { subscribeToBeacons } from './subscribeToBeacons';

/** Long enough to hear every beacon in range once, so that one request usually settles it. */
const WINDOW_MS = 2_000;
const WINDOW_COUNT = 7;
const WEAKEST_RSSI = -127;

/**
 * Reports the beacons in range until the server recognises one. The phone is never told the ids of
 * stamp points, so it cannot decide this itself. Resolves with null after 14 s without a match.
 */
export async function scanForStamp(
  scanner: BeaconScanner,
  reportBeacons: (beaconIds: BeaconId[]) => Promise<StampResponse>,
  signal: AbortSignal,
): Promise<StampResponse | null> {
  const rssiByBeaconId = new Map<BeaconId, number>();
  const reportedIds = new Set<BeaconId>();
  const unsubscribe = subscribeToBeacons(scanner, ({ beaconId, rssi }) => {
    if (!reportedIds.has(beaconId)) rssiByBeaconId.set(beaconId, rssi ?? WEAKEST_RSSI);
  });

  try {
    for (let windowIndex = 0; windowIndex < WINDOW_COUNT; windowIndex++) {
      await new Promise((resolve) => setTimeout(resolve, WINDOW_MS));
      if (signal.aborted) break;
      const beaconIds = [...rssiByBeaconId]
        .sort(([, leftRssi], [, rightRssi]) => rightRssi - leftRssi)
        .slice(0, MAX_REPORTED_BEACON_COUNT)
        .map(([beaconId]) => beaconId);
      if (beaconIds.length === 0) continue;
      for (const beaconId of beaconIds) {
        reportedIds.add(beaconId);
        rssiByBeaconId.delete(beaconId);
      }
      try {
        return await reportBeacons(beaconIds);
      } catch (error) {
        if (getErrorCode(error) !== 'beacon_not_recognised') throw error;
      }
    }
    return null;
  } finally {
    unsubscribe();
  }
}
