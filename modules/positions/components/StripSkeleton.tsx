import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';

const ROW_COUNT = 7;

export function StripSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={18} height={18} radius={RADIUS.pill} />
          <SkeletonBlock width="28%" />
          <View style={[styles.markers, index % 3 === 0 && styles.downMarkers]}>
            {index % 3 !== 2 && (
              <SkeletonBlock width="48%" height={MIN_TOUCH_SIZE} radius={RADIUS.button} />
            )}
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { height: 72, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  markers: { flex: 1 },
  downMarkers: { alignItems: 'flex-end' },
});
