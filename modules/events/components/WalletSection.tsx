import {
  type CouponHolding,
  getHoldingState,
  HOLDING_STATES,
  type HoldingState,
} from '@ekimae/contract/events';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SectionTitle } from '@/components/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useNowMs } from '@/hooks/useNow';

import { CouponRow } from './CouponRow';

const TABS = {
  active: { label: 'Active', emptyText: 'Rally rewards and member offers will appear here.' },
  used: { label: 'Used', emptyText: "You haven't used any coupons lately." },
  expired: { label: 'Expired', emptyText: 'None of your coupons has expired lately.' },
};

/** Active coupons keep the server's order, the soonest to expire first. History is newest first. */
function listHoldings(holdings: CouponHolding[], state: HoldingState, nowMs: number) {
  const matches = holdings.filter((holding) => getHoldingState(holding, nowMs) === state);
  const getEndMs = ({ usedAt, coupon }: CouponHolding) => Date.parse(usedAt ?? coupon.validTo);
  return state === 'active' ? matches : matches.sort((a, b) => getEndMs(b) - getEndMs(a));
}

export function WalletSection({ holdings }: { holdings: CouponHolding[] }) {
  const { colours } = useAppTheme();
  const nowMs = useNowMs();
  const [selectedState, setSelectedState] = useState<HoldingState>('active');
  const activeCount = listHoldings(holdings, 'active', nowMs).length;
  const visibleHoldings = listHoldings(holdings, selectedState, nowMs);
  const options = HOLDING_STATES.map((value) => ({
    value,
    label: value === 'active' && activeCount > 0 ? `Active ${activeCount}` : TABS[value].label,
  }));

  return (
    <>
      <SectionTitle>Your coupons</SectionTitle>
      <SegmentedControl
        label="Coupons"
        options={options}
        selectedValue={selectedState}
        onSelect={setSelectedState}
      />
      {visibleHoldings.map((holding) => (
        <CouponRow key={holding.couponId} holding={holding} nowMs={nowMs} />
      ))}
      {visibleHoldings.length === 0 && (
        <Card style={styles.empty}>
          <Icon name="ticket-outline" size={32} colour={colours.outline} />
          <AppText isMuted isCentred>
            {TABS[selectedState].emptyText}
          </AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl },
});
