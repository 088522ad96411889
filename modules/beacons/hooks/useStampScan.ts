import type { StampResponse } from '@ekimae/contract/events';
import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useCollectStamp } from '@/modules/events/hooks/useCollectStamp';
import { getErrorCode } from '@/services/api/ApiError';

import { scanForStamp } from '../services/scanForStamp';

type ScanOutcome =
  | { type: 'recognised'; response: StampResponse }
  | { type: 'notFound' }
  | { type: 'failed'; errorCode: string | undefined };

/** Scans while `canScan` is true and there is no outcome yet. */
export function useStampScan(eventId: string, canScan: boolean) {
  const { beaconScanner } = useServices();
  const { mutateAsync: reportBeacons } = useCollectStamp(eventId);
  const [outcome, setOutcome] = useState<ScanOutcome | null>(null);
  const isScanning = canScan && !outcome;

  useEffect(() => {
    if (!isScanning) return;
    const controller = new AbortController();
    scanForStamp(beaconScanner, reportBeacons, controller.signal).then(
      (response) => {
        if (response) setOutcome({ type: 'recognised', response });
        else if (!controller.signal.aborted) setOutcome({ type: 'notFound' });
      },
      (error: unknown) => setOutcome({ type: 'failed', errorCode: getErrorCode(error) }),
    );
    return () => controller.abort();
  }, [beaconScanner, isScanning, reportBeacons]);

  return { outcome, scanAgain: () => setOutcome(null) };
}
