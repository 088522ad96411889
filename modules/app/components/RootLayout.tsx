import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { ToastHost } from '@/components/ToastHost';
import { WHITE } from '@/constants/themes';
import { useAppTheme } from '@/hooks/useAppTheme';
import { AlertRunner } from '@/modules/alightAlert/components/AlertRunner';
import { RailwayProvider } from '@/modules/network/components/RailwayProvider';
import { PushEffects } from '@/modules/push/components/PushEffects';

export function RootLayout() {
  const { colours } = useAppTheme();

  useEffect(() => {
    void setBackgroundColorAsync(colours.background);
  }, [colours.background]);

  // On Android the navigator waits for the launch link, so any earlier frame would be blank.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <RailwayProvider>
      <StatusBar style={colours.onHeader === WHITE ? 'light' : 'dark'} />
      <Stack
        screenOptions={{
          headerShown: false,
          // iOS 26 goes back on a rightward drag anywhere, which competes with panning a map.
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: colours.background },
        }}
      />
      <PushEffects />
      <AlertRunner />
      <ToastHost />
    </RailwayProvider>
  );
}
