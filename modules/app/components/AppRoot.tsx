import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@/services/Services';

import { AppProviders } from './AppProviders';

void preventAutoHideAsync();

const routeContext = require.context('../../../app', true, /\.tsx$/);

/** The whole app. Each entry point renders it with its own services. */
export function AppRoot({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
