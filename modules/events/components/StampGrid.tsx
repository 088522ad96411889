import type { StampPoint } from '@ekimae/contract/events';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Stamp } from './Stamp';

const NARROW_WINDOW_WIDTH = 360;

/** For a card in the board's colours. */
export function StampGrid({ points }: { points: StampPoint[] }) {
  const { board } = useAppTheme();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const columnCount = Math.min(points.length, useIsLargeText() ? 2 : 5);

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
          <Stamp point={point} size={isNarrow ? 46 : 56} />
          <AppText variant="micro" weight="regular" colour={board.text} isCentred>
            {point.name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The cells are wider than their stamps, so this lines the outer stamps up with the card's text.
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginHorizontal: -6 },
  cell: { alignItems: 'center', gap: 6 },
});
