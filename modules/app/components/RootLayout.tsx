import { Stack } from 'expo-router';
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

  return (
    <RailwayProvider>
      <StatusBar style={colours.onHeader === WHITE ? 'light' : 'dark'} />
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: colours.background },
        }}
      />
      <PushEffects />
      <AlertRunner />
      <ToastHost />
    </RailwayProvider>
  );
}
