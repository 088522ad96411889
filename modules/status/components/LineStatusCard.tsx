import type { Line } from '@ekimae/contract/network';
import type { ServiceStatus } from '@ekimae/contract/status';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { LineBadge } from '@/components/LineBadge';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useTimeSelector } from '@/hooks/useNow';
import { useRailway } from '@/modules/network/hooks/useRailway';
import { LinePushSwitch } from '@/modules/push/components/LinePushSwitch';
import { formatTimeOrDate } from '@/utils/formatTime';

import { getStatusAppearance } from '../services/statusAppearance';
import { STATE_LABELS } from '../services/statusWording';

interface LineStatusCardProps {
  line: Line;
  status: ServiceStatus | undefined;
  isStale: boolean;
}

export function LineStatusCard({ line, status, isStale }: LineStatusCardProps) {
  const { colours } = useAppTheme();
  const { utcOffsets } = useRailway();
  const updatedTime = useTimeSelector(
    (nowMs) => status && formatTimeOrDate(Date.parse(status.updatedAt), nowMs, utcOffsets),
  );
  const appearance = getStatusAppearance(status?.state ?? null, isStale, colours, colours);
  return (
    <Card isFlush>
      <View accessible style={styles.status}>
        <View style={styles.heading}>
          <LineBadge line={line} isGreyed={isStale} />
          <View style={styles.names}>
            <AppText variant="heading">{line.name}</AppText>
            {updatedTime && (
              <AppText variant="caption" isMuted>
                Updated {updatedTime}
              </AppText>
            )}
          </View>
          <View style={[styles.state, { backgroundColor: appearance.background }]}>
            <Icon name={appearance.icon} size={16} colour={appearance.text} />
            <AppText
              variant="caption"
              weight="semibold"
              colour={appearance.text}
              style={styles.stateLabel}
            >
              {status ? STATE_LABELS[status.state] : 'No status published'}
            </AppText>
          </View>
        </View>
        {!!status?.cause && <AppText>{status.cause}</AppText>}
      </View>
      <Divider />
      <LinePushSwitch line={line} />
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  names: { flexGrow: 1, maxWidth: '80%' },
  state: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
  stateLabel: { flexShrink: 1 },
});
