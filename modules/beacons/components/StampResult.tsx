import type { StampPoint, StampResponse } from '@ekimae/contract/events';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { Stamp } from '@/modules/events/components/Stamp';
import { formatCount } from '@/utils/formatCount';
import { goBack } from '@/utils/navigation';

import { StampMessage } from './StampMessage';

const STAMP_SIZE = 128;
const LANDING_DELAY_MS = 150;

export function StampResult({ response }: { response: StampResponse }) {
  const { event, stampPointId, isNewStamp } = response;
  const point = event.stampPoints.find(({ id }) => id === stampPointId);
  const remainingCount = event.stampPoints.filter(({ collectedAt }) => !collectedAt).length;
  const couponId = remainingCount === 0 ? event.rewardCouponId : null;
  const progress =
    remainingCount === 0
      ? "You've completed the rally."
      : `${formatCount(remainingCount, 'more stamp')} to go.`;

  return (
    <StampMessage
      picture={point && <LandingStamp point={point} isNew={isNewStamp} />}
      title={isNewStamp ? `${point?.name} collected` : `You already have ${point?.name}`}
      message={progress}
    >
      {couponId !== null && (
        <>
          <Reward title={event.rewardTitle ?? 'A coupon'} />
          <ActionButton
            label="See your coupon"
            onPress={() =>
              router.replace({ pathname: '/coupons/[couponId]', params: { couponId } })
            }
          />
        </>
      )}
      <ActionButton label="Done" variant={couponId ? 'outline' : 'primary'} onPress={goBack} />
    </StampMessage>
  );
}

/** `Stamp` animates when its point becomes collected, so a new stamp starts out empty. */
function LandingStamp({ point, isNew }: { point: StampPoint; isNew: boolean }) {
  const [hasLanded, setHasLanded] = useState(!isNew);
  useEffect(() => {
    const timer = setTimeout(() => setHasLanded(true), LANDING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Stamp point={hasLanded ? point : { ...point, collectedAt: null }} size={STAMP_SIZE} />;
}

function Reward({ title }: { title: string }) {
  const { colours } = useAppTheme();
  return (
    <View accessible style={[styles.reward, { backgroundColor: colours.accentSoft }]}>
      <Icon name="gift" size={28} colour={colours.accentText} />
      <View style={styles.rewardTexts}>
        <AppText variant="caption" weight="semibold" colour={colours.accentText}>
          Your reward
        </AppText>
        <AppText variant="label">{title}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reward: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
  },
  rewardTexts: { flex: 1 },
});
