import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { useAppTheme } from '@/hooks/useAppTheme';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { colours } = useAppTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colours.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon="construct-outline"
        title="Something went wrong"
        message="Ekimae ran into a problem. Your stations and settings are safe."
        action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
