import type { StampPoint } from '@ekimae/contract/events';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { useAppTheme } from '@/hooks/useAppTheme';

const PRESS_SPRING = { duration: 450, dampingRatio: 0.6 };

/** Decorative. It is pressed onto the card at the moment when it becomes collected. */
export function Stamp({ point, size = 52 }: { point: StampPoint; size?: number }) {
  const { colours } = useAppTheme();
  const isCollected = point.collectedAt !== null;
  const progress = useSharedValue(Number(isCollected));
  useEffect(
    () => progress.set(withSpring(Number(isCollected), PRESS_SPRING)),
    [isCollected, progress],
  );
  const pressStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { scale: 1.6 - 0.6 * progress.get() },
      { rotate: `${-20 * (1 - progress.get())}deg` },
    ],
  }));
  const getCircleStyle = (diameter: number) => [
    styles.circle,
    { width: diameter, height: diameter, borderRadius: diameter / 2 },
  ];

  if (!isCollected) {
    return (
      <View style={[getCircleStyle(size), styles.empty, { borderColor: colours.outline }]}>
        <Icon name={`${point.icon}-outline`} size={size * 0.44} colour={colours.outline} />
      </View>
    );
  }
  return (
    <Animated.View style={[getCircleStyle(size), { backgroundColor: colours.accent }, pressStyle]}>
      <View style={[getCircleStyle(size * 0.84), styles.ring, { borderColor: colours.onAccent }]}>
        <Icon name={point.icon} size={size * 0.44} colour={colours.onAccent} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
  empty: { borderWidth: 1.5, borderStyle: 'dashed' },
  ring: { borderWidth: 2 },
});
