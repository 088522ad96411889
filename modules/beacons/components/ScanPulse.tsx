import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/Icon';
import { useAppTheme } from '@/hooks/useAppTheme';

const SIZE = 152;
const CORE_SIZE = 64;
const CYCLE_MS = 2_400;
const RING_OFFSETS = [0, 1 / 3, 2 / 3];

/** Rings that spread while the phone scans. With Reduce Motion they stand still. */
export function ScanPulse({ icon }: { icon: IconName }) {
  const { colours } = useAppTheme();
  const cycle = useSharedValue(0);
  useEffect(() => {
    cycle.set(withRepeat(withTiming(1, { duration: CYCLE_MS, easing: Easing.linear }), -1));
  }, [cycle]);

  return (
    <View aria-hidden style={styles.container}>
      {RING_OFFSETS.map((offset) => (
        <Ring key={offset} cycle={cycle} offset={offset} />
      ))}
      <View style={[styles.core, { backgroundColor: colours.accent }]}>
        <Icon name={icon} size={30} colour={colours.onAccent} />
      </View>
    </View>
  );
}

function Ring({ cycle, offset }: { cycle: SharedValue<number>; offset: number }) {
  const { colours } = useAppTheme();
  const animatedStyle = useAnimatedStyle(() => {
    const spread = (cycle.get() + offset) % 1;
    const scale = (CORE_SIZE + spread * (SIZE - CORE_SIZE)) / SIZE;
    return { opacity: 0.4 * (1 - spread), transform: [{ scale }] };
  });
  return (
    <Animated.View style={[styles.ring, { backgroundColor: colours.accent }, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  container: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', width: SIZE, height: SIZE, borderRadius: SIZE / 2 },
  core: {
    width: CORE_SIZE,
    height: CORE_SIZE,
    borderRadius: CORE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
