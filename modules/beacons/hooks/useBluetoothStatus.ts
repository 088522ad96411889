import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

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

  useEffect(
    () => beaconScanner.subscribeToStatus((next) => queryClient.setQueryData(QUERY_KEY, next)),
    [beaconScanner, queryClient],
  );

  async function requestAccess(): Promise<BluetoothStatus> {
    const next = await beaconScanner.requestAccess();
    queryClient.setQueryData(QUERY_KEY, next);
    return next;
  }

  return { status, requestAccess };
}
