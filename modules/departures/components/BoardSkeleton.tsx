import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/Skeleton';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

/** The content of a `BoardCard` while it loads. */
export function BoardSkeleton({ sectionCount }: { sectionCount: number }) {
  const { board } = useAppTheme();
  return (
    <Skeleton>
      {Array.from({ length: sectionCount }, (_, index) => (
        <View key={index} style={styles.section}>
          <SkeletonBlock width="50%" height={14} colour={board.divider} />
          <SkeletonRows rowCount={3} colour={board.divider} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ section: { padding: SPACING.lg, gap: SPACING.sm } });
