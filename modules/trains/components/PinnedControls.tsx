import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_PADDING, SPACING } from '@/constants/layout';

/** Selectors and notices above a list. With large text they scroll, so that the list keeps room. */
export function PinnedControls({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, maxHeight: '42%' },
  content: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.md, gap: SPACING.sm },
});
