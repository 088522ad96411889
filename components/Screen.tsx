import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** The header, and the area below it that stays above the keyboard. */
export function Screen({ children, ...headerProps }: ScreenHeaderProps & { children: ReactNode }) {
  const { colours } = useAppTheme();
  return (
    // Android draws edge to edge, so it does not resize the window for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colours.background }]}
    >
      <ScreenHeader {...headerProps} />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
