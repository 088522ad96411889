import { Platform } from 'react-native';

import type { IconName } from '@/components/Icon';
import type { BluetoothStatus } from '@/services/BeaconScanner';

export interface Guidance {
  icon: IconName;
  title: string;
  message: string;
  steps: string[];
}

const PURPOSE = 'Ekimae listens for beacons on trains and at stamp points';
const LOCATION_PURPOSE =
  'Android only lets an app hear beacons with precise location on. Ekimae never reads where you are.';
const LOCATION_PERMISSION_STEP = 'Open settings, then Permissions, then Location.';

/** `summary` is the value of the row in Settings. */
export const BLUETOOTH_GUIDANCE: Record<BluetoothStatus, Guidance & { summary: string }> = {
  ready: {
    icon: 'checkmark-circle',
    summary: 'On',
    title: 'Bluetooth is ready',
    message: `${PURPOSE}, and only during an alighting alert or while you collect a stamp.`,
    steps: [],
  },
  notRequested: {
    icon: 'bluetooth',
    summary: 'Not set up',
    title: 'Set up Bluetooth',
    message: `${PURPOSE}, and only during an alighting alert or while you collect a stamp.`,
    steps: [],
  },
  poweredOff: {
    icon: 'bluetooth',
    summary: 'Off',
    title: 'Turn on Bluetooth',
    message: `${PURPOSE}. Alerts and stamps can't start without Bluetooth.`,
    steps: Platform.select({
      android: ['Open settings, or swipe down from the top.', 'Turn on Bluetooth.'],
      default: [
        'In Settings, go back to the first page and tap Bluetooth.',
        'Turn it on, or tap Allow New Connections.',
      ],
    }),
  },
  permissionDenied: {
    icon: 'bluetooth',
    summary: 'Not allowed',
    title: 'Allow Bluetooth',
    message: `${PURPOSE}. Alerts and stamps can't start without your permission.`,
    steps: Platform.select({
      android: ['Open settings, then Permissions, then Nearby devices.', 'Choose Allow.'],
      default: ["Open Ekimae's settings.", 'Turn on Bluetooth.'],
    }),
  },
  locationDenied: {
    icon: 'location',
    summary: 'Needs location',
    title: 'Allow location',
    message: LOCATION_PURPOSE,
    steps: [LOCATION_PERMISSION_STEP, 'Allow it while using the app, with precise location.'],
  },
  locationImprecise: {
    icon: 'locate',
    summary: 'Needs location',
    title: 'Use precise location',
    message: LOCATION_PURPOSE,
    steps: [LOCATION_PERMISSION_STEP, 'Turn on Use precise location.'],
  },
  locationServicesOff: {
    icon: 'location',
    summary: 'Needs location',
    title: 'Turn on location',
    message: LOCATION_PURPOSE,
    steps: ['Open settings.', 'Turn on Use location.'],
  },
  unsupported: {
    icon: 'close-circle',
    summary: 'Not available',
    title: "Bluetooth isn't available",
    message: "This phone has no Bluetooth Low Energy, so it can't use alerts or collect stamps.",
    steps: [],
  },
};
