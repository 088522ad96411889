import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

interface OverlayProps {
  isVisible: boolean;
  /** Called for a tap outside, Android's back button and the screen reader's escape gesture. */
  onClose(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrim behind a dialog or a sheet. */
export function Overlay({ isVisible, onClose, style, children }: OverlayProps) {
  const { colours } = useAppTheme();
  const { top } = useSafeAreaInsets();
  // A notification or a link can open another screen, which a native modal would cover.
  const isScreenFocused = useIsFocused();
  return (
    <Modal
      visible={isVisible && isScreenFocused}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[
          styles.scrim,
          { backgroundColor: colours.scrim, paddingTop: top + SPACING.lg },
          style,
        ]}
      >
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ scrim: { flex: 1 } });
