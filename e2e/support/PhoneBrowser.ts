import { type Browser, chromium } from 'playwright-core';

import type { HttpServer } from '@/dev/backend/httpServer';
import type { DevSettings } from '@/dev/devSettings';
import { findChromium } from '@/dev/scripts/prerequisites';

import { startAppServer } from './appServer';
import { Phone } from './Phone';
import type { TestRailway } from './TestRailway';

const ACTION_TIMEOUT_MS = 20_000;

const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

/** Screen heights and safe areas in points, by width: an iPhone SE, 14 and 15 Pro Max. */
export const PHONE_SCREENS = {
  320: { height: 568, insets: { top: 20, bottom: 0 } },
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  430: { height: 932, insets: { top: 59, bottom: 34 } },
};
export type PhoneWidth = keyof typeof PHONE_SCREENS;

export interface PhoneOptions {
  /** The route that the app starts at. */
  path?: string;
  /** Station ids. */
  favourites?: string[];
  /** The state of persisted stores, by store name. */
  storedState?: Record<string, { version: number; state: object }>;
  width?: PhoneWidth;
  pixelRatio?: number;
  fontScale?: number;
  /** By default not the railway's zone, so that a use of the phone's zone shows up. */
  timeZone?: string;
  isPanelVisible?: boolean;
  /** Runs before the app starts, to publish data or to make requests fail or hang. */
  beforeLaunch?(phone: Phone): Promise<unknown>;
}

async function createStorageRows(railway: TestRailway, options: PhoneOptions) {
  const { network } = await railway.server.backend.releases.getActive();
  const favourites = options.favourites?.map((stationId, order) => {
    const name = network.stations.find(({ id }) => id === stationId)?.name ?? stationId;
    return { stationId, order, name, lineId: null };
  });
  const currentStationId = options.favourites?.[0] ?? null;
  const stores = {
    ...(favourites && { favourites: { version: 1, state: { favourites, currentStationId } } }),
    ...options.storedState,
  };
  return Object.entries(stores).map(([name, store]) => ({
    name: `state:${name}`,
    value: JSON.stringify(store),
  }));
}

/** One Chromium process, which opens the dev app once per simulated phone. */
export class PhoneBrowser {
  private constructor(
    readonly browser: Browser,
    private readonly appServer: HttpServer,
  ) {}

  static async launch(): Promise<PhoneBrowser> {
    const executablePath = findChromium();
    const appServer = await startAppServer();
    const browser = await chromium.launch({ executablePath, args: CHROMIUM_ARGUMENTS });
    return new PhoneBrowser(browser, appServer);
  }

  async openApp(railway: TestRailway, options: PhoneOptions = {}): Promise<Phone> {
    const { width = 390, pixelRatio = 1, isPanelVisible = false } = options;
    const { origin } = this.appServer;
    const localStorage = await createStorageRows(railway, options);
    const context = await this.browser.newContext({
      viewport: { width, height: PHONE_SCREENS[width].height },
      deviceScaleFactor: pixelRatio,
      hasTouch: true,
      isMobile: true,
      locale: 'en-GB',
      timezoneId: options.timeZone ?? 'Europe/London',
      storageState: { cookies: [], origins: [{ origin, localStorage }] },
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    // Metro's sockets would reload the page whenever a source file is saved.
    await context.routeWebSocket(/./, () => {});
    // On a machine that has only a loopback interface, Chromium reports that it is offline.
    await context.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: true }));
    const page = await context.newPage();
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: PHONE_SCREENS[width].insets,
    });
    const settings: Partial<DevSettings> = {
      riderApiUrl: railway.server.riderApiUrl,
      controlUrl: railway.controlUrl,
      isPanelVisible,
      fontScale: options.fontScale ?? null,
    };
    await page.addInitScript((overrides) => {
      globalThis.ekimaeDevSettings = { ...overrides, ...globalThis.ekimaeDevSettings };
    }, settings);

    const phone = new Phone(page, railway, session, origin);
    try {
      await options.beforeLaunch?.(phone);
      await phone.launch(options.path);
    } catch (error) {
      await phone.close();
      throw error;
    }
    return phone;
  }

  async close(): Promise<void> {
    await Promise.all([this.browser.close(), this.appServer.stop()]);
  }
}
