import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';

import { TitleBar, type TitleBarProps } from './TitleBar';

/** The header, and the area below it that stays above the keyboard. */
export function Screen({ children, ...headerProps }: TitleBarProps & { children: ReactNode }) {
  const { colours } = useAppTheme();
  return (
    // Android draws edge to edge, so it does not resize the window for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colours.background }]}
    >
      <TitleBar {...headerProps} />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
