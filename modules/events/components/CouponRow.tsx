import { type CouponHolding, getHoldingState } from '@ekimae/contract/events';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRailway } from '@/modules/network/hooks/useRailway';

import { Perforation } from './Perforation';
import { describeValidity } from '../services/eventWording';

export function CouponRow({ holding, nowMs }: { holding: CouponHolding; nowMs: number }) {
  const { colours } = useAppTheme();
  const { utcOffsets } = useRailway();
  const isLargeText = useIsLargeText();
  const { couponId, coupon } = holding;
  const isActive = getHoldingState(holding, nowMs) === 'active';
  const validity = describeValidity(holding, nowMs, utcOffsets);

  return (
    <Card isFlush>
      <Touchable
        aria-label={[coupon.title, coupon.venue, validity.text].filter(Boolean).join(', ')}
        onPress={() => router.push({ pathname: '/coupons/[couponId]', params: { couponId } })}
        style={styles.row}
      >
        <View
          style={[
            styles.stub,
            { width: isLargeText ? 44 : 68 },
            { backgroundColor: isActive ? colours.accentSoft : colours.fill },
          ]}
        >
          <Icon
            name={coupon.icon}
            size={26}
            colour={isActive ? colours.accentText : colours.textMuted}
          />
        </View>
        <Perforation isVertical colour={isActive ? colours.accent : colours.outline} />
        <View style={styles.texts}>
          <AppText variant="heading" isMuted={!isActive}>
            {coupon.title}
          </AppText>
          {!!coupon.venue && (
            <AppText variant="caption" isMuted>
              {coupon.venue}
            </AppText>
          )}
          <AppText
            variant="caption"
            weight="semibold"
            colour={validity.isUrgent ? colours.danger : colours.textMuted}
          >
            {validity.text}
          </AppText>
        </View>
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} colour={colours.textMuted} />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stub: { alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1, gap: 2, paddingVertical: SPACING.md, paddingLeft: 14 },
  chevron: { justifyContent: 'center', paddingLeft: SPACING.xs, paddingRight: SPACING.md },
});
