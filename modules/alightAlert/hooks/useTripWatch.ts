import type { AlertWatch } from '@ekimae/contract/alerts';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { registerDevice } from '@/modules/push/services/deviceRegistration';
import { ApiError } from '@/services/api/ApiError';
import type { Services } from '@/services/Services';

import { isAlertActive } from '../services/alertReducer';
import { useAlertStore } from '../store/useAlertStore';
import type { AlightAlert } from '../validation/alertSchema';

function getWatch(alert: AlightAlert | null): AlertWatch | null {
  if (!alert?.journey || !isAlertActive(alert)) return null;
  const { trip, destinationStopIndex } = alert.journey;
  const { tripId, serviceDate } = trip;
  return { alertId: alert.id, tripId, serviceDate, destinationStopIndex };
}

/** Reads the alert when it runs, so a call that waited for a signal never sends an old watch. */
async function syncWatch(services: Services): Promise<void> {
  const watch = getWatch(useAlertStore.getState().alert);
  const headers = await registerDevice(services);
  if (headers) {
    const request = watch ? { method: 'PUT', data: watch } : { method: 'DELETE' };
    await services.api.send({ ...request, url: '/v1/device/alert-watch', headers });
  }
  useAlertStore.setState({ watchedAlertId: watch?.alertId ?? null });
}

/** Asks the server for messages about the boarded trip, and withdraws that when the alert ends. */
export function useTripWatch(): void {
  const services = useServices();
  const boardedAlertId = useAlertStore(({ alert }) => getWatch(alert)?.alertId ?? null);
  const watchedAlertId = useAlertStore((stored) => stored.watchedAlertId);
  const { mutate } = useMutation({
    mutationFn: () => syncWatch(services),
    networkMode: 'online',
    retry: (_failureCount, error) => error instanceof ApiError && error.isTransient,
    scope: { id: 'alertWatch' },
    onError: (error) => services.crashReporter.recordError(error, 'Updating the alert watch'),
  });

  useEffect(() => {
    if (boardedAlertId !== watchedAlertId) mutate();
  }, [boardedAlertId, watchedAlertId, mutate]);
}
