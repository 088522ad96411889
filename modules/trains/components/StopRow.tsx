import { formatClockTime } from '@ekimae/contract/serviceTime';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFontScale } from '@/hooks/useFontScale';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRailway } from '@/modules/network/hooks/useRailway';

import { getStationName } from '../services/describeLocation';
import type { StopPhase, TimelineStop } from '../services/stopProgress';

const TIME_WIDTH = 46;
const DOT_SIZE = 18;
const PHASE_LABELS: Partial<Record<StopPhase, string>> = { current: 'Here now', next: 'Next' };

interface StopRowProps {
  item: TimelineStop;
  /** The colour of the dot of an upcoming stop. */
  colour: string;
  trackAbove?: string;
  trackBelow?: string;
  isArrival: boolean;
  isHighlighted: boolean;
  isGreyed: boolean;
  accessory?: ReactNode;
  onPress?(): void;
}

export function StopRow({
  item,
  colour,
  trackAbove,
  trackBelow,
  isArrival,
  isHighlighted,
  isGreyed,
  accessory,
  onPress,
}: StopRowProps) {
  const { colours } = useAppTheme();
  const railway = useRailway();
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const { stop, phase, isCancelled, delayMin } = item;
  const name = getStationName(railway, stop.stationId);
  const scheduledTime = formatClockTime(item.scheduledMs, railway.utcOffsets);
  const time = delayMin > 0 ? formatClockTime(item.expectedMs, railway.utcOffsets) : scheduledTime;
  const isMuted = phase === 'passed' || isCancelled;
  const isLate = delayMin > 0 && !isMuted;
  const isAccented = phase === 'current' || phase === 'next';
  const platform = stop.platform !== null && !isMuted && `Platform ${stop.platform}`;
  const label = isCancelled ? 'Cancelled' : PHASE_LABELS[phase];
  const dangerColour = isGreyed ? colours.textMuted : colours.danger;
  const accentColour = isGreyed ? colours.textMuted : colours.accentText;
  const dotColour = isAccented && !isGreyed ? colours.accent : isMuted ? colours.outline : colour;
  const sentence = [
    name,
    time,
    isLate && `${delayMin} min late`,
    platform,
    label,
    phase === 'passed' && 'passed',
  ];

  const Container = onPress ? Touchable : View;
  const labelText = label && (
    <AppText variant="caption" weight="semibold" colour={isCancelled ? dangerColour : accentColour}>
      {label}
    </AppText>
  );

  return (
    <Container
      accessible
      aria-label={sentence.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.row,
        isHighlighted && { backgroundColor: isGreyed ? colours.fill : colours.accentSoft },
      ]}
    >
      <View style={[styles.cell, { minWidth: TIME_WIDTH * fontScale }]}>
        {isLate && (
          <AppText variant="caption" isMuted isTabular style={styles.struck}>
            {scheduledTime}
          </AppText>
        )}
        <AppText
          weight={isMuted ? 'regular' : isArrival || isLate ? 'bold' : 'medium'}
          colour={isLate ? dangerColour : undefined}
          isMuted={isMuted || isGreyed}
          isTabular
          style={isCancelled && styles.struck}
        >
          {time}
        </AppText>
      </View>
      <View style={styles.rail}>
        <View style={[styles.track, { backgroundColor: trackAbove }]} />
        <View
          style={[
            styles.dot,
            { borderColor: dotColour },
            isAccented && { backgroundColor: dotColour },
          ]}
        />
        <View style={[styles.track, { backgroundColor: trackBelow }]} />
      </View>
      <View style={[styles.cell, styles.names]}>
        <AppText weight={isMuted ? 'regular' : 'semibold'} isMuted={isMuted || isGreyed}>
          {name}
        </AppText>
        {platform && (
          <AppText variant="caption" isMuted>
            {platform}
          </AppText>
        )}
        {isLargeText && labelText}
      </View>
      {!isLargeText && labelText}
      {accessory}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  cell: { paddingVertical: SPACING.xs },
  names: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  track: { flex: 1, width: 4, marginVertical: -0.5 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, borderWidth: 4 },
});
