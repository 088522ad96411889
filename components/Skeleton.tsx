import { type ReactNode, useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Card } from './Card';

/** Announces "Loading" and pulses the `SkeletonBlock`s inside it. */
export function Skeleton({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  colour?: string;
}

export function SkeletonBlock({
  width = '100%',
  height = 16,
  radius = RADIUS.badge,
  colour,
}: SkeletonBlockProps) {
  const { colours } = useAppTheme();
  return (
    <View
      style={{ width, height, borderRadius: radius, backgroundColor: colour ?? colours.fill }}
    />
  );
}

export function SkeletonRows({ rowCount, colour }: { rowCount: number; colour?: string }) {
  return Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={styles.row}>
      <SkeletonBlock width={48} height={20} colour={colour} />
      <View style={styles.rowText}>
        <SkeletonBlock width={index % 2 ? '55%' : '80%'} colour={colour} />
      </View>
      <SkeletonBlock width={36} height={20} colour={colour} />
    </View>
  ));
}

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <Card>
        <SkeletonRows rowCount={rowCount} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
  row: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rowText: { flex: 1 },
});
