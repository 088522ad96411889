import type { BusDeparture } from '@ekimae/contract/bus';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import type { BoardColours } from '@/constants/themes';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useNowMs } from '@/hooks/useNow';
import { CountdownLabel } from '@/modules/departures/components/CountdownLabel';
import { useRailway } from '@/modules/network/hooks/useRailway';

import { type BusWait, describeBus, getBusWait } from '../services/busWording';

interface BusRowsProps {
  departures: BusDeparture[];
  rowCount: number;
  palette: BoardColours;
}

/** The buses that have not left yet. */
export function BusRows({ departures, rowCount, palette }: BusRowsProps) {
  const nowMs = useNowMs();
  const { utcOffsets } = useRailway();
  const upcoming = departures.filter(({ departsAt }) => Date.parse(departsAt) >= nowMs);
  if (upcoming.length === 0) {
    return (
      <View style={[styles.row, { borderTopColor: palette.divider }]}>
        <AppText colour={palette.textMuted}>
          {departures.length === 0 ? 'No buses in the next week' : "Later buses haven't loaded yet"}
        </AppText>
      </View>
    );
  }
  return upcoming
    .slice(0, rowCount)
    .map((departure, index) => (
      <BusRow
        key={index}
        departure={departure}
        wait={getBusWait(departure, nowMs, utcOffsets)}
        isNext={index === 0}
        palette={palette}
      />
    ));
}

interface BusRowProps {
  departure: BusDeparture;
  wait: BusWait;
  isNext: boolean;
  palette: BoardColours;
}

function BusRow({ departure, wait, isNext, palette }: BusRowProps) {
  const isLargeText = useIsLargeText();
  const details = (
    <View style={[styles.details, !isLargeText && styles.flexible]}>
      {!!departure.route && (
        <View style={[styles.route, { backgroundColor: palette.fill }]}>
          <AppText variant="caption" weight="bold" colour={palette.text} isCentred>
            {departure.route}
          </AppText>
        </View>
      )}
      <AppText variant="label" colour={palette.text} style={styles.destination}>
        {departure.destination}
      </AppText>
    </View>
  );
  return (
    <View
      accessible
      aria-label={describeBus(departure, wait)}
      style={[styles.row, { borderTopColor: palette.divider }]}
    >
      <View style={styles.columns}>
        <AppText variant="heading" isTabular colour={palette.text}>
          {departure.time}
        </AppText>
        {!isLargeText && details}
        <CountdownLabel countdown={wait.countdown} isEmphasised={isNext} board={palette} />
        {wait.day !== null && (
          <AppText variant="caption" colour={palette.textMuted}>
            {wait.day}
          </AppText>
        )}
      </View>
      {isLargeText && details}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
  columns: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  flexible: { flex: 1 },
  route: {
    minWidth: 32,
    flexShrink: 1,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
  },
  destination: { flexGrow: 1, flexBasis: 76 },
});
