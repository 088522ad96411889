import { systemClock } from '@ekimae/contract/clock';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import routeMap from '@/assets/routeMap.json';
import { AppRoot } from '@/modules/app/components/AppRoot';
import { HttpPushGateway } from '@/modules/push/services/HttpPushGateway';
import { registerBackgroundTasks } from '@/modules/push/services/registerBackgroundTasks';
import { ApiClient } from '@/services/api/ApiClient';
import { parseAppConfig } from '@/services/appConfig';
import { BlePlxBeaconScanner } from '@/services/native/BlePlxBeaconScanner';
import { consoleCrashReporter } from '@/services/native/consoleCrashReporter';
import { ExpoBackgroundScheduler } from '@/services/native/ExpoBackgroundScheduler';
import { expoImageExporter } from '@/services/native/expoImageExporter';
import { ExpoLocalNotifier } from '@/services/native/ExpoLocalNotifier';
import { ExpoPhotoLibrary } from '@/services/native/ExpoPhotoLibrary';
import { ExpoRemoteMessaging } from '@/services/native/ExpoRemoteMessaging';
import { fileImageStore } from '@/services/native/fileImageStore';
import { GoogleMap } from '@/services/native/GoogleMap';
import { syncSystemAppearance } from '@/services/native/syncSystemAppearance';
import { createServices } from '@/services/Services';

const config = parseAppConfig(Constants.expoConfig?.extra);
const api = new ApiClient(config.riderApiUrl, systemClock);

const services = createServices({
  api,
  firebase: {
    options: { apiKey: config.firebaseApiKey, projectId: config.firebaseProjectId },
    authEmulatorUrl: config.authEmulatorUrl,
    getAuthPersistence: async () =>
      (await import('firebase/auth')).getReactNativePersistence(AsyncStorage),
  },
  deviceClock: systemClock,
  crashReporter: consoleCrashReporter,
  notifier: new ExpoLocalNotifier(),
  pushGateway: new HttpPushGateway(api),
  remoteMessaging: new ExpoRemoteMessaging(),
  backgroundScheduler: new ExpoBackgroundScheduler(),
  beaconScanner: new BlePlxBeaconScanner(),
  photoLibrary: new ExpoPhotoLibrary(),
  imageStore: fileImageStore,
  imageExporter: expoImageExporter,
  MapView: config.hasGoogleMapsKey[Platform.OS] ? GoogleMap : null,
  routeMap,
});

syncSystemAppearance();
registerBackgroundTasks(services);
registerRootComponent(() => <AppRoot services={services} />);
