import type { Coupon } from '@ekimae/contract/events';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useRailway } from '@/modules/network/hooks/useRailway';

import { Perforation } from './Perforation';
import { formatDayAndTime } from '../services/eventWording';

interface CouponTicketProps {
  coupon: Coupon;
  /** The countdown or the outcome. */
  children: ReactNode;
}

/** The coupon at the full height of the screen. */
export function CouponTicket({ coupon, children }: CouponTicketProps) {
  const { colours } = useAppTheme();
  const { utcOffsets } = useRailway();
  const useRule = coupon.singleUse ? 'One use only.' : 'Use it as often as you like.';

  return (
    <Card isFlush style={styles.ticket}>
      <View style={[styles.face, { backgroundColor: colours.accentSoft }]}>
        <Icon name={coupon.icon} size={56} colour={colours.accentText} />
        <AppText variant="display" role="heading" isCentred>
          {coupon.title}
        </AppText>
        {!!coupon.venue && (
          <AppText isMuted isCentred>
            {coupon.venue}
          </AppText>
        )}
      </View>
      <Perforation colour={colours.accent} />
      <View style={styles.stub}>
        {children}
        <AppText variant="caption" isMuted isCentred>
          Valid until {formatDayAndTime(coupon.validTo, utcOffsets)}. {useRule}
          {!!coupon.terms && `\n${coupon.terms}`}
        </AppText>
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
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  stub: { padding: SPACING.lg, gap: SPACING.md },
});
