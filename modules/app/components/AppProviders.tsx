import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ServicesContext, useServices } from '@/hooks/useServices';
import type { Services } from '@/services/Services';

import { CrashScreen } from './CrashScreen';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={(error) => {
              services.crashReporter.recordError(error, 'Rendering');
              SplashScreen.hide();
            }}
          >
            <LaunchGate>{children}</LaunchGate>
          </ErrorBoundary>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

/** Renders nothing until the first frame can have the rider's theme and stored trains. */
function LaunchGate({ children }: { children: ReactNode }) {
  const { loadStorage } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isStorageLoaded, setIsStorageLoaded] = useState(false);
  const isReady = isStorageLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    loadStorage().then(() => setIsStorageLoaded(true), showBoundary);
  }, [loadStorage, showBoundary]);

  return isReady ? children : null;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
