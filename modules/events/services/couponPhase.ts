import { type CouponHolding, getHoldingState } from '@ekimae/contract/events';
import { millisecondsInMinute } from 'date-fns/constants';

/** How long a use is shown to the cashier as accepted. */
const RECENT_USE_MS = 5 * millisecondsInMinute;

export type CouponPhase = 'notStarted' | 'usable' | 'justUsed' | 'alreadyUsed' | 'expired';

export function getCouponPhase(holding: CouponHolding, nowMs: number): CouponPhase {
  if (holding.usedAt && nowMs - Date.parse(holding.usedAt) < RECENT_USE_MS) return 'justUsed';
  const state = getHoldingState(holding, nowMs);
  if (state === 'used') return 'alreadyUsed';
  if (state === 'expired') return 'expired';
  return nowMs < Date.parse(holding.coupon.validFrom) ? 'notStarted' : 'usable';
}
