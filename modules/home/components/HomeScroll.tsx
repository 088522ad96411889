import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useRefreshControl } from '@/components/ScrollContent';
import { SCREEN_PADDING, SPACING } from '@/constants/layout';
import { useServices } from '@/hooks/useServices';

/** Only as tall as its content, so that what follows sits under the card and the wallpaper shows. */
export function HomeScroll({ children }: { children: ReactNode }) {
  const { queryClient } = useServices();
  const refreshControl = useRefreshControl(() =>
    queryClient.refetchQueries({
      type: 'active',
      predicate: ({ queryKey }) => queryKey[0] !== 'timetable',
    }),
  );
  return (
    <View style={styles.container}>
      <ScrollView refreshControl={refreshControl} showsVerticalScrollIndicator={false}>
        {children}
      </ScrollView>
    </View>
  );
}

export const homeStyles = StyleSheet.create({
  page: { paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
});

const styles = StyleSheet.create({ container: { flexShrink: 1 } });
