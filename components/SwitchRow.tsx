import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useAppTheme } from '@/hooks/useAppTheme';
import { playHaptic } from '@/utils/haptics';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 26;
const THUMB_INSET = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

type RowContentProps = Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'subtitle' | 'icon' | 'leading'
>;

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
  accessibilityLabel?: string;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, accessibilityLabel, ...rowProps }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={accessibilityLabel ?? rowProps.title}
      onPress={() => {
        playHaptic('selection');
        onChange(!isOn);
      }}
    >
      <ListRow {...rowProps} trailing={<SwitchIndicator isOn={isOn} />} />
    </Touchable>
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { colours, scheme } = useAppTheme();
  // The dark themes' accents are too pale for a white thumb.
  const darkThumbColour = isOn ? colours.onAccent : colours.textMuted;
  const thumbColour = scheme === 'dark' ? darkThumbColour : colours.paper;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colours.accent : colours.border }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: thumbColour, boxShadow: colours.shadow },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: THUMB_SIZE },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});
