import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { RADIUS, SCREEN_PADDING, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  /** Fills the screen's height, for a list whose length changes. */
  isFullHeight?: boolean;
  /** A `ScrollContent` or a list. */
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  isFullHeight,
  children,
}: BottomSheetProps) {
  const { colours } = useAppTheme();
  return (
    <Overlay isVisible={isVisible} onClose={onClose} style={styles.overlay}>
      <SlidingView
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { backgroundColor: colours.background },
        ]}
      >
        <View style={styles.header}>
          <AppText variant="title" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {children}
      </SlidingView>
    </Overlay>
  );
}

/** A transform, because a layout animation would target a frame that the modal can still change. */
function SlidingView({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const offsetY = useSharedValue(useWindowDimensions().height);
  useEffect(() => offsetY.set(withTiming(0, { duration: 240 })), [offsetY]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return <Animated.View style={[style, slideStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  fullHeight: { flexGrow: 1, flexBasis: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingLeft: SCREEN_PADDING,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
});
