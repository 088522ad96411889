import type { AdjustableClock } from '../AdjustableClock';
import { FakeBackgroundScheduler } from './FakeBackgroundScheduler';
import { FakeBeaconScanner } from './FakeBeaconScanner';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeImageExporter } from './FakeImageExporter';
import { FakeImageStore } from './FakeImageStore';
import { FakeLocalNotifier } from './FakeLocalNotifier';
import { FakeMap } from './FakeMap';
import { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakeRemoteMessaging } from './FakeRemoteMessaging';
import routeMap from '../sample/routeMap.json';

/** The stand-ins that the dev app and the route tests share. */
export function createDeviceFakes(deviceClock: AdjustableClock) {
  return {
    deviceClock,
    crashReporter: new FakeCrashReporter(),
    notifier: new FakeLocalNotifier(deviceClock),
    remoteMessaging: new FakeRemoteMessaging(),
    backgroundScheduler: new FakeBackgroundScheduler(),
    beaconScanner: new FakeBeaconScanner(),
    photoLibrary: new FakePhotoLibrary(),
    imageStore: new FakeImageStore(),
    imageExporter: new FakeImageExporter(),
    MapView: FakeMap,
    routeMap: routeMap as unknown,
  };
}
