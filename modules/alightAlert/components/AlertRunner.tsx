import type { Trip } from '@ekimae/contract/live';
import { useQuery } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useBluetoothStatus } from '@/modules/beacons/hooks/useBluetoothStatus';
import { subscribeToBeacons } from '@/modules/beacons/services/subscribeToBeacons';
import { createTripQuery } from '@/modules/trains/services/tripQuery';

import { useAlertDispatch } from '../hooks/useAlertDispatch';
import { useLockReadiness } from '../hooks/useLockReadiness';
import { useTripWatch } from '../hooks/useTripWatch';
import { createBeaconTrainsQuery } from '../services/createBeaconTrainsQuery';
import { useActiveAlert } from '../store/useAlertStore';

const TICK_INTERVAL_MS = 5_000;
/** Half the usual interval: a stop can be only a minute or two from the next. */
const TRIP_REFRESH_INTERVAL_MS = 15_000;

/** Feeds events to the active alert, whichever screen is open. Mounted once, at the root. */
export function AlertRunner() {
  const alert = useActiveAlert();
  const dispatch = useAlertDispatch();
  useTripWatch();

  useEffect(() => {
    dispatch({ type: 'resumed' });
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') dispatch({ type: 'resumed' });
      if (state === 'background') dispatch({ type: 'suspended' });
    });
    return () => subscription.remove();
  }, [dispatch]);

  if (!alert) return null;
  return (
    <>
      <PhoneMonitor />
      {alert.journey ? (
        <TripMonitor trip={alert.journey.trip} />
      ) : (
        <BoardingMonitor lineId={alert.lineId} />
      )}
    </>
  );
}

function PhoneMonitor() {
  const dispatch = useAlertDispatch();
  const { status } = useBluetoothStatus();
  const canLock = useLockReadiness() === 'ready';

  useEffect(() => {
    if (status) dispatch({ type: 'bluetoothChanged', status });
  }, [dispatch, status]);

  useEffect(() => {
    const timer = setInterval(() => dispatch({ type: 'clockTicked' }), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch]);

  return canLock ? null : <WakeLock />;
}

function WakeLock() {
  useKeepAwake('alightAlert', { suppressDeactivateWarnings: true });
  return null;
}

function BoardingMonitor({ lineId }: { lineId: string }) {
  const services = useServices();
  const dispatch = useAlertDispatch();
  const trains = useQuery(createBeaconTrainsQuery(services, lineId)).data?.value.trains;

  useEffect(() => {
    if (trains) dispatch({ type: 'trainsLoaded', lineId, trains });
  }, [dispatch, lineId, trains]);

  useEffect(
    () =>
      subscribeToBeacons(services.beaconScanner, ({ beaconId }) =>
        dispatch({ type: 'beaconHeard', beaconId }),
      ),
    [dispatch, services],
  );

  return null;
}

function TripMonitor({ trip }: { trip: Trip }) {
  const dispatch = useAlertDispatch();
  const latestTrip = useQuery({
    ...createTripQuery(useServices(), trip.tripId, trip.serviceDate),
    refetchInterval: TRIP_REFRESH_INTERVAL_MS,
    refetchIntervalInBackground: true,
  }).data?.value;

  useEffect(() => {
    if (latestTrip) dispatch({ type: 'tripLoaded', trip: latestTrip });
  }, [dispatch, latestTrip]);

  return null;
}
