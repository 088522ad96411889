import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useServices } from '@/hooks/useServices';
import { useBluetoothStatus } from '@/modules/beacons/hooks/useBluetoothStatus';
import { useNotificationPermission } from '@/modules/push/hooks/useNotificationPermission';
import { showToast } from '@/store/useToastStore';
import { playHaptic } from '@/utils/haptics';

import { useAlertDispatch } from './useAlertDispatch';
import type { AlertRequest } from '../services/alertReducer';

type StartResult = 'started' | 'needsBluetooth' | 'needsNotifications';

/** Asks for Bluetooth, then for notifications. Unless both are available, the state stays `idle`. */
export function useStartAlert() {
  const { crashReporter } = useServices();
  const { requestAccess } = useBluetoothStatus();
  const { requestPermission } = useNotificationPermission('alightAlert');
  const dispatch = useAlertDispatch();

  return useMutation({
    async mutationFn(request: Omit<AlertRequest, 'id'>): Promise<StartResult> {
      if ((await requestAccess()) !== 'ready') return 'needsBluetooth';
      if ((await requestPermission()) !== 'granted') return 'needsNotifications';
      dispatch({ type: 'started', request: { ...request, id: randomUUID() } });
      playHaptic('success');
      return 'started';
    },
    onError(error) {
      crashReporter.recordError(error, 'Starting an alert');
      showToast("The alert couldn't start. Please try again.");
    },
  });
}
