import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import { useBoardColours } from '@/hooks/useBoardColours';

import { DepartureRow } from './DepartureRow';
import type { SectionDisplay } from '../services/departureDisplay';
import { getDepartureKey } from '../services/upcomingDepartures';

interface SectionRowsProps {
  section: SectionDisplay;
  variant: 'card' | 'board';
  isGreyed: boolean;
}

export function SectionRows({ section, variant, isGreyed }: SectionRowsProps) {
  const { rows, firstTrainTime } = section;
  if (rows.length === 0)
    return <BoardMessage icon="moon-outline" text="No more trains today" isGreyed={isGreyed} />;
  // Overnight, the card gives only the first train, so that both directions stay in view.
  const visibleRows =
    firstTrainTime !== null && variant === 'card'
      ? rows.slice(0, rows.findIndex(({ isNext }) => isNext) + 1)
      : rows;
  return (
    <>
      {firstTrainTime !== null && (
        <BoardMessage
          icon="moon-outline"
          text={`Service has ended. First train ${firstTrainTime}`}
          isGreyed={isGreyed}
        />
      )}
      {visibleRows.map((row) => (
        <DepartureRow
          key={getDepartureKey(row.departure)}
          row={row}
          variant={variant}
          isGreyed={isGreyed}
        />
      ))}
    </>
  );
}

export function BoardMessage({
  icon,
  text,
  isGreyed,
}: {
  icon: IconName;
  text: string;
  isGreyed: boolean;
}) {
  const board = useBoardColours(isGreyed);
  return (
    <View style={[styles.message, { borderTopColor: board.divider }]}>
      <Icon name={icon} size={18} colour={board.highlight} />
      <AppText colour={board.text} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
  text: { flex: 1, fontSize: 14 },
});
