import type { BeaconId } from '@ekimae/contract/beacon';

import type { BeaconScanner } from '@/services/BeaconScanner';

import { parseEddystoneUid } from './eddystone';

interface BeaconSighting {
  beaconId: BeaconId;
  rssi: number | null;
}

/** Scans until the returned function is called. */
export function subscribeToBeacons(
  scanner: BeaconScanner,
  listener: (sighting: BeaconSighting) => void,
): () => void {
  return scanner.subscribeToAdvertisements(({ frame, rssi }) => {
    const beaconId = parseEddystoneUid(frame);
    if (beaconId) listener({ beaconId, rssi });
  });
}
