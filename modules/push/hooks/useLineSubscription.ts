import type { Line } from '@ekimae/contract/network';
import { startOfSecond } from 'date-fns/startOfSecond';

import { useServices } from '@/hooks/useServices';

import { useNotificationPermission } from './useNotificationPermission';
import {
  addSubscription,
  findSubscription,
  removeSubscription,
  usePushStore,
} from '../store/usePushStore';

/** A change is stored at once. `PushEffects` sends it to the gateway. */
export function useLineSubscription(line: Pick<Line, 'id' | 'name'>) {
  const { clock } = useServices();
  const { requestPermission } = useNotificationPermission('disruption');
  const isSubscribed = usePushStore((state) => findSubscription(state, line.id) !== undefined);

  function setSubscribed(shouldSubscribe: boolean): void {
    if (!shouldSubscribe) return removeSubscription(line.id);
    // The server's `updatedAt` has whole seconds.
    const notBeforeMs = startOfSecond(clock.getNowMs()).getTime();
    addSubscription({ lineId: line.id, lineName: line.name, notBeforeMs });
    void requestPermission();
  }

  return { isSubscribed, setSubscribed };
}
