import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import type { BluetoothStatus } from '@/services/BeaconScanner';

const QUERY_KEY = ['bluetoothStatus'];

/** Follows the radio, and reads the permissions again when the rider returns to the app. */
export function useBluetoothStatus() {
  const { beaconScanner, queryClient } = useServices();
  const { data: status } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => beaconScanner.getStatus(),
    networkMode: 'always',
    // A remembered status from before the last change could fail a new alert.
    gcTime: 0,
  });

  const setStatus = useCallback(
    async (next: BluetoothStatus) => {
      // A read that began during a permission prompt must not overwrite the answer.
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData(QUERY_KEY, next);
      return next;
    },
    [queryClient],
  );

  const requestAccess = useCallback(
    () => beaconScanner.requestAccess().then(setStatus),
    [beaconScanner, setStatus],
  );

  useEffect(() => beaconScanner.subscribeToStatus(setStatus), [beaconScanner, setStatus]);

  return { status, requestAccess };
}
