import AsyncStorage from '@react-native-async-storage/async-storage';
import * as firebaseAuth from 'firebase/auth';
import { Platform } from 'react-native';

import { HttpPushGateway } from '@/modules/push/services/HttpPushGateway';
import { ApiClient } from '@/services/api/ApiClient';
import { createServices } from '@/services/Services';

import { AdjustableClock } from './AdjustableClock';
import { devSettings } from './devSettings';
import { createDeviceFakes } from './fakes/createDeviceFakes';
import { FakePushGateway } from './fakes/FakePushGateway';
import { OfflineSwitch } from './OfflineSwitch';

function getAuthPersistence(): firebaseAuth.Persistence {
  return Platform.OS === 'web'
    ? firebaseAuth.browserLocalPersistence
    : firebaseAuth.getReactNativePersistence(AsyncStorage);
}

export function createDevServices() {
  const deviceClock = new AdjustableClock();
  if (devSettings.fixedTime) deviceClock.freezeAt(Date.parse(devSettings.fixedTime));
  const fakes = createDeviceFakes(deviceClock);
  const api = new ApiClient(devSettings.riderApiUrl, deviceClock);
  return createServices({
    ...fakes,
    api,
    firebase: {
      options: devSettings.firebase,
      authEmulatorUrl: devSettings.authEmulatorUrl,
      getAuthPersistence,
    },
    pushGateway: new FakePushGateway(new HttpPushGateway(api)),
    offlineSwitch: new OfflineSwitch(api),
  });
}

export type DevServices = ReturnType<typeof createDevServices>;
