import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/layout';
import type { BoardColours } from '@/constants/themes';

interface StopHeaderProps {
  marker: ReactNode;
  title: string;
  subtitle: string;
  palette: BoardColours;
}

export function StopHeader({ marker, title, subtitle, palette }: StopHeaderProps) {
  return (
    <View accessible role="heading" aria-label={`${title}, ${subtitle}`} style={styles.header}>
      {marker}
      <View style={styles.texts}>
        <AppText variant="heading" colour={palette.text}>
          {title}
        </AppText>
        <AppText variant="caption" colour={palette.textMuted}>
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
