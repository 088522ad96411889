import { couponHoldingSchema } from '@ekimae/contract/events';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useServices } from '@/hooks/useServices';
import { requestAsMember } from '@/modules/auth/services/session';
import { playHaptic } from '@/utils/haptics';

import { reloadWallet, storeHolding } from '../services/eventQueries';

export function useRedeemCoupon(couponId: string) {
  const services = useServices();
  // Kept until an attempt succeeds, so that a retry after a lost response is not a second use.
  const idempotencyKey = useRef<string | null>(null);
  const url = `/v1/coupons/${encodeURIComponent(couponId)}/uses`;

  return useMutation({
    mutationFn() {
      const data = { idempotencyKey: (idempotencyKey.current ??= randomUUID()) };
      return requestAsMember(services, { method: 'POST', url, data }, couponHoldingSchema);
    },
    async onSuccess(holding) {
      idempotencyKey.current = null;
      playHaptic('success');
      await storeHolding(services, holding);
    },
    onError() {
      playHaptic('warning');
      void reloadWallet(services);
    },
  });
}
