import { useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SCREEN_PADDING, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { hideToast, type Toast, useToastStore } from '@/store/useToastStore';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 8_000;

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    // Always mounted: it learns of the keyboard only from events.
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.host]}>
      {toast && <ToastBar {...toast} />}
    </KeyboardAvoidingView>
  );
}

function ToastBar({ message, action }: Toast) {
  const { board, colours } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[
        styles.toast,
        {
          marginBottom: bottom + SPACING.lg,
          backgroundColor: board.fill,
          boxShadow: colours.shadow,
        },
      ]}
    >
      <AppText colour={board.text} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <AppText variant="label" colour={board.highlight} isCentred>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: {
    marginHorizontal: SCREEN_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  message: { flex: 1, paddingVertical: 14 },
});
