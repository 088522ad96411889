import type { Line } from '@ekimae/contract/network';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useBoardColours } from '@/hooks/useBoardColours';
import { useDataAge } from '@/hooks/useDataAge';
import { useTimeSelector } from '@/hooks/useNow';
import { useRailway } from '@/modules/network/hooks/useRailway';
import { formatTimeOrDate } from '@/utils/formatTime';

import { useStatusQuery } from '../hooks/useStatusQuery';
import { getStatusAppearance, type StatusAppearance } from '../services/statusAppearance';
import { isDisrupted, summariseStatus } from '../services/summariseStatus';

function useStatusSummary(lines: Line[], selectedLineId?: string) {
  const { utcOffsets } = useRailway();
  const query = useStatusQuery();
  const age = useDataAge(query);
  const isStale = age?.freshness === 'stale';
  const updatedTime = useTimeSelector(
    (nowMs) => age && formatTimeOrDate(age.updatedAtMs, nowMs, utcOffsets),
  );
  const isChecking = query.isFetching && !query.isError && (!query.data || isStale);
  if (isChecking) return { state: null, text: 'Checking service status…', isStale };
  if (!query.data) return { state: null, text: 'Service status unavailable', isStale };
  const { state, text } = summariseStatus(lines, query.data.value.statuses, selectedLineId);
  return { state, text: isStale && state ? `${text} (as of ${updatedTime})` : text, isStale };
}

function Banner({ text, appearance }: { text: string; appearance: StatusAppearance }) {
  return (
    <Touchable
      aria-label={text}
      accessibilityHint="Opens service status"
      onPress={() => router.push('/status')}
    >
      <View style={[styles.banner, { backgroundColor: appearance.background }]}>
        <Icon name={appearance.icon} size={18} colour={appearance.text} />
        <AppText variant="label" colour={appearance.text} numberOfLines={3} style={styles.text}>
          {text}
        </AppText>
        <Icon name="chevron-forward" size={16} colour={appearance.text} />
      </View>
    </Touchable>
  );
}

interface StatusBannerProps {
  lines: Line[];
  selectedLineId: string | undefined;
  isGreyed: boolean;
}

/** The status of a station's lines, on its card. */
export const StatusBanner = memo(function StatusBanner({
  lines,
  selectedLineId,
  isGreyed,
}: StatusBannerProps) {
  const { colours } = useAppTheme();
  const board = useBoardColours(isGreyed);
  const { state, text, isStale } = useStatusSummary(lines, selectedLineId);
  return (
    <View style={styles.inCard}>
      <Banner text={text} appearance={getStatusAppearance(state, isStale, colours, board)} />
    </View>
  );
});

/** Renders nothing unless one of `lines` is disrupted. */
export function DisruptionBanner({ lines }: { lines: Line[] }) {
  const { colours } = useAppTheme();
  const { state, text, isStale } = useStatusSummary(lines);
  if (!isDisrupted(state)) return null;
  return <Banner text={text} appearance={getStatusAppearance(state, isStale, colours, colours)} />;
}

const styles = StyleSheet.create({
  inCard: { paddingHorizontal: SPACING.md },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
    borderRadius: RADIUS.button,
  },
  text: { flex: 1, fontSize: 14 },
});
