import type { CouponHolding } from '@ekimae/contract/events';
import { useState } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice, type NoticeProps } from '@/components/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTimeSelector } from '@/hooks/useNow';
import { getErrorCode } from '@/services/api/ApiError';
import { goBack } from '@/utils/navigation';

import { CouponCountdown } from './CouponCountdown';
import { CouponOutcome } from './CouponOutcome';
import { CouponTicket } from './CouponTicket';
import { useRedeemCoupon } from '../hooks/useRedeemCoupon';
import { getCouponPhase } from '../services/couponPhase';

const CONNECTION_NEEDED = {
  icon: 'cloud-offline-outline',
  title: 'Connection needed to use coupon',
} as const;

const REFUSAL_TITLES: Record<string, string> = {
  coupon_used: 'This coupon has already been used',
  coupon_expired: 'This coupon has expired',
  coupon_not_started: "This coupon isn't valid yet",
  unknown_coupon: 'This coupon is no longer available',
};

function describeFailure(error: Error): NoticeProps {
  const title = REFUSAL_TITLES[getErrorCode(error) ?? ''];
  if (title) return { icon: 'alert-circle-outline', title };
  return { ...CONNECTION_NEEDED, message: "We got no answer. Try again: it won't count twice." };
}

export function CouponRedemption({ holding }: { holding: CouponHolding }) {
  const { coupon, usedAt } = holding;
  const isOnline = useIsOnline();
  const redemption = useRedeemCoupon(holding.couponId);
  const [isConfirming, setIsConfirming] = useState(false);
  const storedPhase = useTimeSelector((nowMs) => getCouponPhase(holding, nowMs));
  // A recent use on another phone must not look like this attempt's success.
  const isRefused = getErrorCode(redemption.error) === 'coupon_used';
  const phase = isRefused && storedPhase === 'justUsed' ? 'alreadyUsed' : storedPhase;
  const isUsable = phase === 'usable';

  const redeemCoupon = () => {
    setIsConfirming(false);
    redemption.mutate();
  };

  return (
    <>
      <CouponTicket coupon={coupon} isGreyed={phase === 'expired' || phase === 'alreadyUsed'}>
        {phase === 'usable' && <CouponCountdown label="Expires in" endAt={coupon.validTo} />}
        {phase === 'notStarted' && <CouponCountdown label="Starts in" endAt={coupon.validFrom} />}
        {phase === 'expired' && <CouponOutcome outcome={phase} instant={coupon.validTo} />}
        {(phase === 'justUsed' || phase === 'alreadyUsed') && usedAt && (
          <CouponOutcome outcome={phase} instant={usedAt} />
        )}
      </CouponTicket>
      {isUsable && !isOnline && <Notice {...CONNECTION_NEEDED} />}
      {redemption.error && isOnline && phase !== 'justUsed' && (
        <Notice isError {...describeFailure(redemption.error)} />
      )}
      {isUsable ? (
        <ActionButton
          label="Use"
          isDisabled={!isOnline}
          isBusy={redemption.isPending}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <ActionButton label="Done" variant="outline" onPress={goBack} />
      )}
      <ConfirmDialog
        isVisible={isConfirming && isUsable}
        title="Use this coupon now?"
        message="Do this at the till, with the cashier watching. It can't be undone."
        confirmLabel="Use coupon"
        cancelLabel="Not yet"
        onConfirm={redeemCoupon}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
