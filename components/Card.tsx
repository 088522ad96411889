import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

interface CardProps extends ViewProps {
  /** No padding, for rows that reach the card's edges. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...viewProps }: CardProps) {
  const { colours } = useAppTheme();
  return (
    <View
      style={[
        styles.card,
        isFlush ? styles.flush : styles.padded,
        { backgroundColor: colours.card, boxShadow: colours.shadow },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  flush: { overflow: 'hidden' },
});
