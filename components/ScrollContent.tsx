import { type ReactNode, type Ref, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsOnline } from '@/hooks/useIsOnline';

interface ScrollContentProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling body, with the standard padding and gaps, clear of the home bar. */
export function ScrollContent({ children, onRefresh, ref }: ScrollContentProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      ref={ref}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.xl }]}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
    >
      {children}
    </ScrollView>
  );
}

/** The `refreshControl` of a list. It spins for a pull only, not for the periodic refresh. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const { colours } = useAppTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const startRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      // Offline, the request stays paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={startRefresh}
      tintColor={colours.textMuted}
      colors={[colours.accentText]}
      progressBackgroundColor={colours.card}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SCREEN_PADDING, gap: SPACING.md },
});
