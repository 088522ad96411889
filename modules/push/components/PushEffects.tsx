import { useQuery } from '@tanstack/react-query';
import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { createStatusQuery } from '@/modules/status/services/statusQuery';

import { useSubscriptionSync } from '../hooks/useSubscriptionSync';
import { selectHasSubscriptions, usePushStore } from '../store/usePushStore';

/** The foreground half of push. The root layout renders it once, beside the navigator. */
export function PushEffects(): null {
  useSubscriptionSync();
  useStatusForwarding();
  useTapNavigation();
  return null;
}

/** Observers of one query share its requests, so this adds none on a screen that shows status. */
function useStatusForwarding(): void {
  const services = useServices();
  const enabled = usePushStore(selectHasSubscriptions);
  const { data: statuses } = useQuery({
    ...createStatusQuery(services),
    enabled,
    select: (fetched) => fetched.value.statuses,
  });

  useEffect(() => {
    if (statuses) void services.pushGateway.receiveStatuses(statuses);
  }, [services, statuses]);
}

function useTapNavigation(): void {
  const { notifier } = useServices();
  useEffect(() => notifier.subscribeToTaps((route) => router.navigate(route as Href)), [notifier]);
}
