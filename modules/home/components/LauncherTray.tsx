import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { TrayButtons } from './TrayButtons';
import { useIsTrayOpen } from '../hooks/useIsTrayOpen';
import { setTrayOpen } from '../store/useTrayStore';

const MAX_HEIGHT_RATIO = 0.32;
/** The buttons cover this much of the handle while the tray is open. */
const HANDLE_OVERLAP = 20;
const ESTIMATED_BUTTONS_HEIGHT = 164;
const TIMING = { duration: 220 };

export function LauncherTray() {
  const { colours } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isOpen = useIsTrayOpen();
  const [buttonsHeight, setButtonsHeight] = useState(ESTIMATED_BUTTONS_HEIGHT);
  const openHeight = Math.min(buttonsHeight, windowHeight * MAX_HEIGHT_RATIO);
  const isScrollable = isOpen && buttonsHeight > openHeight;

  const drawerStyle = useAnimatedStyle(() => ({
    height: withTiming(isOpen ? openHeight : 0, TIMING),
    marginTop: withTiming(isOpen ? -HANDLE_OVERLAP : 0, TIMING),
  }));
  const swipeGesture = useMemo(
    () =>
      Gesture.Pan()
        // With large text, a vertical drag must scroll the buttons.
        .enabled(!isScrollable)
        .activeOffsetY([-12, 12])
        .runOnJS(true)
        .onEnd(({ translationY }) => setTrayOpen(translationY < 0)),
    [isScrollable],
  );

  return (
    <GestureDetector gesture={swipeGesture}>
      <View
        style={[
          styles.tray,
          {
            backgroundColor: colours.card,
            boxShadow: colours.shadow,
            paddingBottom: Math.max(bottom, SPACING.sm),
          },
        ]}
      >
        <Touchable
          aria-label={isOpen ? 'Close menu' : 'Open menu'}
          aria-expanded={isOpen}
          hitSlop={{ top: HANDLE_OVERLAP }}
          onPress={() => setTrayOpen(!isOpen)}
          style={styles.handle}
        >
          {isOpen ? (
            <View style={[styles.grabber, { backgroundColor: colours.outline }]} />
          ) : (
            <>
              <Icon name="chevron-up" size={18} />
              <AppText variant="label">Menu</AppText>
            </>
          )}
        </Touchable>
        <Animated.View aria-hidden={!isOpen} style={[styles.drawer, drawerStyle]}>
          <ScrollView
            scrollEnabled={isScrollable}
            onContentSizeChange={(_width, height) => height > 0 && setButtonsHeight(height)}
          >
            <TrayButtons />
          </ScrollView>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tray: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  handle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  grabber: {
    alignSelf: 'flex-start',
    marginTop: SPACING.sm,
    width: 36,
    height: 5,
    borderRadius: 3,
  },
  drawer: { overflow: 'hidden' },
});
