import { minutesInHour } from 'date-fns/constants';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFontScale } from '@/hooks/useFontScale';
import { useTimeSelector } from '@/hooks/useNow';
import { TrainTypeBadge } from '@/modules/network/components/TrainTypeBadge';
import { openTrain } from '@/modules/trains/services/openTrain';
import { getMinutesUntil } from '@/utils/formatTime';

import {
  COLUMN_GAP,
  COUNTDOWN_WIDTH,
  ROW_PADDING,
  type RowArrangement,
  TIME_WIDTH,
} from '../services/rowMetrics';
import type { ScheduledTrain } from '../services/timetableRows';

interface TrainRowProps {
  train: ScheduledTrain;
  /** `upcoming` also stands for every train of another date. */
  phase: 'departed' | 'next' | 'upcoming';
  hasCountdown: boolean;
  height: number;
  arrangement: RowArrangement;
  badgeWidth: number;
}

function formatCountdown(departureMs: number, nowMs: number): string | null {
  const minuteCount = getMinutesUntil(departureMs, nowMs);
  if (minuteCount >= minutesInHour) return null;
  return minuteCount < 1 ? 'Now' : `in ${minuteCount} min`;
}

export const TrainRow = memo(function TrainRow({
  train,
  phase,
  hasCountdown,
  height,
  arrangement,
  badgeWidth,
}: TrainRowProps) {
  const { colours } = useAppTheme();
  const fontScale = useFontScale();
  const { entry, serviceDate, departureMs, time, isLastTrain } = train;
  const isDeparted = phase === 'departed';
  const isNext = phase === 'next';
  const countdown = useTimeSelector((nowMs) =>
    hasCountdown && !isDeparted ? formatCountdown(departureMs, nowMs) : null,
  );
  const sentence = [
    `${time} ${entry.trainType ?? 'train'} to ${entry.destination}`,
    entry.platform !== null && `platform ${entry.platform}`,
    isDeparted ? 'departed' : countdown,
    isLastTrain && 'last train',
  ];

  const destination = (
    <View style={arrangement === 'inline' && styles.flexible}>
      <AppText variant="label" isMuted={isDeparted}>
        {entry.destination}
      </AppText>
      {isLastTrain && (
        <AppText
          variant="caption"
          weight="semibold"
          colour={isDeparted ? colours.textMuted : colours.accentText}
        >
          Last train
        </AppText>
      )}
    </View>
  );
  const countdownText = countdown !== null && (
    <AppText
      variant="caption"
      weight={isNext ? 'bold' : 'regular'}
      colour={isNext ? colours.accentText : colours.textMuted}
      isTabular
      style={
        arrangement !== 'column' && [styles.countdown, { minWidth: COUNTDOWN_WIDTH * fontScale }]
      }
    >
      {countdown}
    </AppText>
  );

  return (
    <Touchable
      aria-label={sentence.filter(Boolean).join(', ')}
      onPress={() => openTrain({ tripId: entry.tripId, serviceDate, stationId: entry.stationId })}
      style={[
        styles.row,
        { height, borderColor: colours.border },
        isNext && { backgroundColor: colours.accentSoft },
      ]}
    >
      <View style={[styles.line, arrangement === 'column' && styles.wrapping]}>
        <AppText
          variant="heading"
          isMuted={isDeparted}
          isTabular
          style={{ minWidth: TIME_WIDTH * fontScale }}
        >
          {time}
        </AppText>
        {badgeWidth > 0 && (
          <View style={{ minWidth: badgeWidth }}>
            <TrainTypeBadge trainType={entry.trainType} isGreyed={isDeparted} />
          </View>
        )}
        {arrangement === 'inline' && destination}
        {arrangement !== 'column' && countdownText}
      </View>
      {arrangement !== 'inline' && destination}
      {arrangement === 'column' && countdownText}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: ROW_PADDING, gap: 2, borderBottomWidth: 1 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: COLUMN_GAP },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
  countdown: { marginLeft: 'auto', textAlign: 'right' },
});
