import { EMULATOR_API_KEY, PROJECT_ID } from './backend/emulatorSettings';
import { getLocalUrls } from './backend/localUrls';

export interface DevSettings {
  riderApiUrl: string;
  authEmulatorUrl: string;
  /** The dev control server, which the panel calls. */
  controlUrl: string;
  firebase: { projectId: string; apiKey: string };
  /** An ISO time at which the app's clock starts frozen. Null for a running clock. */
  fixedTime: string | null;
  isPanelVisible: boolean;
  /** The text size that a browser reports to the app. Null on a phone, which has its own. */
  fontScale: number | null;
}

declare global {
  /** The browser harness sets this before the bundle loads. */
  var ekimaeDevSettings: Partial<DevSettings> | undefined;
}

const { riderApiUrl, authEmulatorUrl, controlUrl } = getLocalUrls(
  process.env.EXPO_PUBLIC_BACKEND_HOST,
);

export const devSettings: DevSettings = {
  riderApiUrl,
  authEmulatorUrl,
  controlUrl,
  firebase: { projectId: PROJECT_ID, apiKey: EMULATOR_API_KEY },
  fixedTime: null,
  isPanelVisible: true,
  fontScale: null,
  ...globalThis.ekimaeDevSettings,
};
