import type { Coupon } from '@ekimae/contract/events';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useRailway } from '@/modules/network/hooks/useRailway';

import { Perforation } from './Perforation';
import { formatDayAndTime } from '../services/eventWording';

const EMBLEM_SIZE = 120;
/** Below this height, the emblem would push the outcome and the button off the screen. */
const MIN_HEIGHT_FOR_EMBLEM = 740;

interface CouponTicketProps {
  coupon: Coupon;
  isGreyed: boolean;
  /** The countdown or the outcome. */
  children: ReactNode;
}

/** The coupon at the full height of the screen. */
export function CouponTicket({ coupon, isGreyed, children }: CouponTicketProps) {
  const { colours } = useAppTheme();
  const { utcOffsets } = useRailway();
  const { height, fontScale } = useWindowDimensions();
  const tint = isGreyed
    ? { face: colours.fill, emblem: colours.neutral, icon: colours.onNeutral }
    : { face: colours.accentSoft, emblem: colours.accent, icon: colours.onAccent };
  const usageRule = coupon.singleUse ? 'One use' : 'Reusable';

  return (
    <Card isFlush style={styles.ticket}>
      <View style={[styles.face, { backgroundColor: tint.face }]}>
        {height / fontScale >= MIN_HEIGHT_FOR_EMBLEM && (
          <View style={[styles.emblem, { backgroundColor: tint.emblem }]}>
            <Icon name={coupon.icon} size={EMBLEM_SIZE / 2} colour={tint.icon} />
          </View>
        )}
        <AppText variant="display" role="heading" isCentred>
          {coupon.title}
        </AppText>
        {!!coupon.venue && (
          <AppText isMuted isCentred>
            {coupon.venue}
          </AppText>
        )}
      </View>
      <Perforation colour={tint.emblem} />
      <View style={styles.stub}>
        {children}
        <View>
          <AppText variant="caption" weight="semibold" isCentred>
            {usageRule} · until {formatDayAndTime(coupon.validTo, utcOffsets)}
          </AppText>
          {!!coupon.terms && (
            <AppText variant="caption" isMuted isCentred>
              {coupon.terms}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: { flexGrow: 1 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
  },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    borderRadius: EMBLEM_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.lg,
  },
  stub: { padding: SPACING.lg, gap: SPACING.md },
});
