import { router, useLocalSearchParams } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { RADIUS } from '@/constants/layout';
import { MemberGate } from '@/modules/auth/components/MemberGate';
import { RailwayScreen } from '@/modules/network/components/RailwayScreen';

import { CouponRedemption } from './CouponRedemption';
import { useWallet } from '../hooks/useWallet';

const TITLE = 'Coupon';

export function CouponScreen() {
  return (
    <RailwayScreen title={TITLE}>
      <Screen title={TITLE}>
        <MemberGate>
          <ScrollContent>
            <CouponContent />
          </ScrollContent>
        </MemberGate>
      </Screen>
    </RailwayScreen>
  );
}

function CouponContent() {
  const { couponId } = useLocalSearchParams<{ couponId: string }>();
  const query = useWallet();
  const holding = query.data?.value.holdings.find((item) => item.couponId === couponId);

  if (holding) return <CouponRedemption holding={holding} />;
  if (!query.data || query.isFetching) {
    const skeleton = (
      <Skeleton>
        <SkeletonBlock height={400} radius={RADIUS.card} />
        <SkeletonBlock height={48} radius={RADIUS.button} />
      </Skeleton>
    );
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <EmptyState
      icon="ticket-outline"
      title="Coupon not found"
      message="It isn't in your wallet. The offer may have ended."
      action={{ label: 'See your coupons', onPress: () => router.dismissTo('/events') }}
    />
  );
}
