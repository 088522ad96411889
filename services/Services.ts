import type { Clock } from '@ekimae/contract/clock';
import type { QueryClient } from '@tanstack/react-query';
import type { FirebaseOptions } from 'firebase/app';
import type { Persistence } from 'firebase/auth';

import { useClockOffsetStore } from '@/store/useClockOffsetStore';
import { showToast } from '@/store/useToastStore';

import type { ApiClient } from './api/ApiClient';
import { createQueryClient } from './api/createQueryClient';
import type { BackgroundScheduler } from './BackgroundScheduler';
import type { BeaconScanner } from './BeaconScanner';
import type { CrashReporter } from './CrashReporter';
import type { ImageExporter } from './ImageExporter';
import type { LocalNotifier } from './LocalNotifier';
import type { MapComponent } from './MapComponent';
import type { OfflineImageStore } from './OfflineImageStore';
import type { PhotoLibrary } from './PhotoLibrary';
import type { PushGateway } from './PushGateway';
import type { RemoteMessaging } from './RemoteMessaging';
import { loadDeviceState } from './storage/deviceState';
import { ResponseCache } from './storage/ResponseCache';

export interface FirebaseSettings {
  options: FirebaseOptions;
  authEmulatorUrl?: string;
  /** Asynchronous, so that an entry point need not load the Firebase SDK at launch. */
  getAuthPersistence(): Persistence | Promise<Persistence>;
}

/** What an entry point supplies. */
export interface Adapters {
  api: ApiClient;
  firebase: FirebaseSettings;
  /** The phone's clock, which can be wrong. */
  deviceClock: Clock;
  crashReporter: CrashReporter;
  notifier: LocalNotifier;
  pushGateway: PushGateway;
  remoteMessaging: RemoteMessaging;
  backgroundScheduler: BackgroundScheduler;
  beaconScanner: BeaconScanner;
  photoLibrary: PhotoLibrary;
  imageStore: OfflineImageStore;
  imageExporter: ImageExporter;
  /** Null when the build has no Google Maps key. */
  MapView: MapComponent | null;
  /** The generated route map asset, or null. */
  routeMap: unknown;
}

export interface Services extends Adapters {
  /** The server's time: `deviceClock` plus the last measured offset. */
  clock: Clock;
  queryClient: QueryClient;
  cache: ResponseCache;
  /** Hydrates the stores and the cache, once. The root and every background task await it. */
  loadStorage(): Promise<void>;
}

export function createServices<EntryAdapters extends Adapters>(
  adapters: EntryAdapters,
): Services & EntryAdapters {
  const cache = new ResponseCache();
  let pendingLoad: Promise<unknown> | undefined;

  const loadState = () =>
    loadDeviceState({
      freeSpace: () => cache.clear(),
      reportFailure(error) {
        adapters.crashReporter.recordError(error, 'Writing device state');
        showToast("Your change couldn't be saved. Free up some space on your phone.");
      },
    });

  return {
    ...adapters,
    cache,
    queryClient: createQueryClient(cache),
    clock: {
      getNowMs: () => adapters.deviceClock.getNowMs() + useClockOffsetStore.getState().offsetMs,
    },
    async loadStorage() {
      try {
        await (pendingLoad ??= Promise.all([loadState(), cache.load()]));
      } catch (error) {
        pendingLoad = undefined;
        throw error;
      }
    },
  };
}
