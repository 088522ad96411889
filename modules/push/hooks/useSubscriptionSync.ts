import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';

import { useServices } from '@/hooks/useServices';

import { syncSubscriptions } from '../services/deviceRegistration';
import { selectIsSyncPending, usePushStore } from '../store/usePushStore';

const useSyncResultStore = create(() => ({ hasFailed: false }));

/** Syncs at launch, after each change, and on each return to the foreground or to the network. */
export function useSubscriptionSync(): void {
  const services = useServices();
  const revision = usePushStore((state) => state.revision);

  useEffect(() => {
    function startSync() {
      syncSubscriptions(services).then(
        () => useSyncResultStore.setState({ hasFailed: false }),
        () => useSyncResultStore.setState({ hasFailed: true }),
      );
    }
    // Reading the token emits it again, so only a new value may start a sync.
    let lastTokenValue: string | undefined;
    const unsubscribeFunctions = [
      focusManager.subscribe((isFocused) => isFocused && startSync()),
      onlineManager.subscribe((isOnline) => isOnline && startSync()),
      services.remoteMessaging.subscribeToTokenChanges(({ value }) => {
        if (value !== lastTokenValue) startSync();
        lastTokenValue = value;
      }),
    ];
    startSync();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [services, revision]);
}

/** Whether an opt-in or opt-out is waiting for a retry. */
export function useIsSyncDeferred(): boolean {
  const hasFailed = useSyncResultStore((state) => state.hasFailed);
  return usePushStore(selectIsSyncPending) && hasFailed;
}
