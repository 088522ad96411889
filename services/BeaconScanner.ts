/** `ready`, or the first thing that prevents a scan. The location cases occur only on Android. */
export const BLUETOOTH_STATUSES = [
  'ready',
  'notRequested',
  'poweredOff',
  'permissionDenied',
  'locationDenied',
  'locationImprecise',
  'locationServicesOff',
  'unsupported',
] as const;
export type BluetoothStatus = (typeof BLUETOOTH_STATUSES)[number];

export interface Advertisement {
  /** The service data of the Eddystone service, of any frame type. */
  frame: Uint8Array;
  /** Signal strength in dBm. */
  rssi: number | null;
}

export interface BeaconScanner {
  /** Never shows a system prompt. */
  getStatus(): Promise<BluetoothStatus>;
  /** Shows the system prompts that the platform still allows, and returns the resulting status. */
  requestAccess(): Promise<BluetoothStatus>;
  /** Reports changes of the radio's state. Returns a function that removes `listener`. */
  subscribeToStatus(listener: (status: BluetoothStatus) => void): () => void;
  /** The radio scans while there is a listener. Returns a function that removes `listener`. */
  subscribeToAdvertisements(listener: (advertisement: Advertisement) => void): () => void;
  /** Opens the system screen on which the rider can resolve `status`. */
  openSystemSettings(status: BluetoothStatus): Promise<void>;
}
