import type { BeaconId } from '@ekimae/contract/beacon';
import { stampResponseSchema } from '@ekimae/contract/events';
import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { requestAsMember } from '@/modules/auth/services/session';
import { playHaptic } from '@/utils/haptics';

import { reloadWallet, storeEvent } from '../services/eventQueries';

/** Reports the beacons in range, strongest first. The server decides which stamp they earn. */
export function useCollectStamp(eventId: string) {
  const services = useServices();
  const url = `/v1/events/${encodeURIComponent(eventId)}/stamps`;
  return useMutation({
    mutationFn: (beaconIds: BeaconId[]) =>
      requestAsMember(services, { method: 'POST', url, data: { beaconIds } }, stampResponseSchema),
    async onSuccess({ event, isNewStamp }) {
      if (isNewStamp) playHaptic('success');
      if (event.stampPoints.every((point) => point.collectedAt)) void reloadWallet(services);
      await storeEvent(services, event);
    },
  });
}
