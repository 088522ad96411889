import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useTimeSelector } from '@/hooks/useNow';
import { useRailway } from '@/modules/network/hooks/useRailway';

import { formatDayAndTime, formatUseAge } from '../services/eventWording';

const OUTCOMES = {
  justUsed: { icon: 'checkmark-circle', title: 'Coupon used' },
  alreadyUsed: { icon: 'close-circle', title: 'Already used' },
  expired: { icon: 'time', title: 'Expired' },
} as const;

interface CouponOutcomeProps {
  outcome: keyof typeof OUTCOMES;
  /** When the coupon was used, or expired. */
  instant: string;
}

/** What the cashier reads: green only for a use of the last few minutes. */
export function CouponOutcome({ outcome, instant }: CouponOutcomeProps) {
  const { colours } = useAppTheme();
  const { utcOffsets } = useRailway();
  const ageText = useTimeSelector((nowMs) => formatUseAge(Date.parse(instant), nowMs));
  const { icon, title } = OUTCOMES[outcome];
  useAnnouncement(title);
  const isAccepted = outcome === 'justUsed';
  const colour = isAccepted ? colours.success : colours.textMuted;

  return (
    <Animated.View
      entering={isAccepted ? ZoomIn.duration(220) : undefined}
      style={[styles.panel, { backgroundColor: isAccepted ? colours.successSoft : colours.fill }]}
    >
      <Icon name={icon} size={64} colour={colour} />
      <AppText variant="display" role="alert" colour={colour} isCentred>
        {title}
      </AppText>
      {outcome !== 'expired' && (
        <AppText variant="title" isCentred isTabular>
          {ageText}
        </AppText>
      )}
      <AppText isMuted isCentred>
        {formatDayAndTime(instant, utcOffsets)}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
});
