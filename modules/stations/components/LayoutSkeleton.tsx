import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';

export function LayoutSkeleton() {
  return (
    <Skeleton>
      <View style={styles.pills}>
        <SkeletonBlock width={104} height={36} radius={RADIUS.pill} />
        <SkeletonBlock width={104} height={36} radius={RADIUS.pill} />
      </View>
      <Card style={styles.card}>
        <SkeletonBlock width="55%" />
        <SkeletonBlock height={88} />
        <SkeletonBlock width="65%" height={20} />
        <SkeletonBlock width="85%" />
      </Card>
      <SkeletonBlock height={MIN_TOUCH_SIZE} radius={RADIUS.button} />
      <SkeletonBlock height={300} radius={RADIUS.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.xs },
  card: { gap: SPACING.md },
});
