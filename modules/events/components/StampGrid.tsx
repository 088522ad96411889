import type { StampPoint } from '@ekimae/contract/events';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SCREEN_PADDING, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Stamp } from './Stamp';

const MAX_COLUMN_COUNT = 5;
const MAX_STAMP_SIZE = 56;
/** The cells are wider than their stamps, so this lines the outer stamps up with the card's text. */
const GRID_OUTSET = 6;
/** The average width of a character in a point's name, at the default text size. */
const CHARACTER_WIDTH = 6.5;

/** For a card in the board's colours. */
export function StampGrid({ points }: { points: StampPoint[] }) {
  const { board } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * (SCREEN_PADDING + SPACING.lg - GRID_OUTSET);
  // As many columns as leave every word of a name unbroken.
  const wordLengths = points.flatMap(({ name }) => name.split(' ').map((word) => word.length));
  const minCellWidth = Math.max(...wordLengths) * CHARACTER_WIDTH * fontScale;
  const fittingCount = Math.max(1, Math.floor(gridWidth / minCellWidth));
  const columnCount = Math.min(points.length, fittingCount, MAX_COLUMN_COUNT);
  const stampSize = Math.min(MAX_STAMP_SIZE, gridWidth / columnCount - SPACING.sm);

  return (
    <View style={styles.grid}>
      {points.map((point) => (
        <View
          key={point.id}
          accessible
          role="img"
          aria-label={`${point.name}, ${point.collectedAt ? 'collected' : 'not collected'}`}
          style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <Stamp point={point} size={stampSize} />
          <AppText variant="micro" weight="regular" colour={board.text} isCentred>
            {point.name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -GRID_OUTSET,
  },
  cell: { alignItems: 'center', gap: 6 },
});
