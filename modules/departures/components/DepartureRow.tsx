import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { NARROW_SCREEN_WIDTH, SPACING } from '@/constants/layout';
import { useBoardColours } from '@/hooks/useBoardColours';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { TrainTypeBadge } from '@/modules/network/components/TrainTypeBadge';
import { openTrain } from '@/modules/trains/services/openTrain';
import { formatCount } from '@/utils/formatCount';

import { CountdownLabel } from './CountdownLabel';
import { DepartureTime } from './DepartureTime';
import { type DepartureDisplay, describeDeparture } from '../services/departureDisplay';

interface DepartureRowProps {
  row: DepartureDisplay;
  /** `card` is one line where it fits. `board` is two, with the number of cars. */
  variant: 'card' | 'board';
  isGreyed: boolean;
}

export function DepartureRow({ row, variant, isGreyed }: DepartureRowProps) {
  const board = useBoardColours(isGreyed);
  const isLargeText = useIsLargeText();
  const { width } = useWindowDimensions();
  const { departure, replacedTime, countdown } = row;
  const { cars } = departure;
  const isBoard = variant === 'board';
  const isSingleLine = !isBoard && !isLargeText && width >= NARROW_SCREEN_WIDTH;
  const isCancelled = countdown.kind === 'cancelled';
  const punctualColour = isBoard ? board.highlight : board.text;

  const renderNote = (text: string, colour: string) => (
    <AppText
      variant="caption"
      weight={colour === board.textMuted ? 'regular' : 'semibold'}
      colour={colour}
      style={!isBoard && styles.cardNote}
    >
      {text}
    </AppText>
  );
  const badge = <TrainTypeBadge trainType={departure.trainType} isGreyed={isGreyed} />;
  const details = (
    <View style={!isLargeText && styles.details}>
      <AppText
        variant="label"
        colour={isCancelled ? board.textMuted : board.text}
        style={isBoard && styles.boardDestination}
      >
        {departure.destination}
      </AppText>
      <View style={styles.notes}>
        {!isSingleLine && badge}
        {isBoard && cars !== null && renderNote(formatCount(cars, 'car'), board.textMuted)}
        {replacedTime !== null && renderNote(`${departure.delayMin} min late`, board.danger)}
        {departure.isLastTrain && renderNote('Last train', board.highlight)}
        {row.isMarkedScheduled && renderNote('Scheduled', board.textMuted)}
      </View>
    </View>
  );

  return (
    <Touchable
      aria-label={describeDeparture(row)}
      onPress={() => openTrain(departure)}
      style={[styles.row, isBoard && styles.boardRow, { borderTopColor: board.divider }]}
    >
      <View style={styles.columns}>
        <DepartureTime
          time={row.time}
          replacedTime={replacedTime}
          isCancelled={isCancelled}
          colour={replacedTime === null ? punctualColour : board.danger}
          mutedColour={board.textMuted}
          fontSize={isBoard ? 19 : 16}
        />
        {isSingleLine && badge}
        {!isLargeText && details}
        <CountdownLabel countdown={countdown} isEmphasised={row.isNext} board={board} />
      </View>
      {isLargeText && details}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 3, borderTopWidth: 1 },
  boardRow: { minHeight: 60, paddingVertical: SPACING.sm },
  columns: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 10 },
  details: { flex: 1 },
  boardDestination: { fontSize: 16, marginBottom: 2 },
  notes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  cardNote: { fontSize: 12, lineHeight: 15 },
});
