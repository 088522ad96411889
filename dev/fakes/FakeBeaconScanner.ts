import type { BeaconId } from '@ekimae/contract/beacon';
import { createStore } from 'zustand/vanilla';

import type { Advertisement, BeaconScanner, BluetoothStatus } from '@/services/BeaconScanner';

const ADVERTISING_INTERVAL_MS = 500;
const RSSI = -60;
const TX_POWER_BYTE = 0xe7;
const TELEMETRY_FRAME = Uint8Array.of(0x20, 0, 0x0b, 0xb8, 0x18, 0, 0, 0, 0, 1, 0, 0, 0, 1);

export function encodeUidFrame(beaconId: BeaconId): Uint8Array {
  const idBytes = (beaconId.match(/../g) ?? []).map((digits) => parseInt(digits, 16));
  return Uint8Array.of(0x00, TX_POWER_BYTE, ...idBytes, 0x00, 0x00);
}

interface FakeRadioState {
  status: BluetoothStatus;
  beaconIdsInRange: BeaconId[];
}

/** Broadcasts raw Eddystone frames for the beacons in range, so that the app's parser runs. */
export class FakeBeaconScanner implements BeaconScanner {
  readonly store = createStore<FakeRadioState>(() => ({ status: 'ready', beaconIdsInRange: [] }));
  /** The argument of each `openSystemSettings` call. */
  readonly openedSettings: BluetoothStatus[] = [];
  private readonly listeners = new Set<(advertisement: Advertisement) => void>();
  private timer?: ReturnType<typeof setInterval>;

  get isScanning(): boolean {
    return this.listeners.size > 0;
  }

  setStatus(status: BluetoothStatus): void {
    this.store.setState({ status });
  }

  setBeaconsInRange(beaconIdsInRange: BeaconId[]): void {
    this.store.setState({ beaconIdsInRange });
  }

  async getStatus(): Promise<BluetoothStatus> {
    return this.store.getState().status;
  }

  async requestAccess(): Promise<BluetoothStatus> {
    if (this.store.getState().status === 'notRequested') this.setStatus('ready');
    return this.getStatus();
  }

  subscribeToStatus(listener: (status: BluetoothStatus) => void): () => void {
    return this.store.subscribe(({ status }, previous) => {
      if (status !== previous.status) listener(status);
    });
  }

  subscribeToAdvertisements(listener: (advertisement: Advertisement) => void): () => void {
    if (!this.isScanning) this.timer = setInterval(() => this.broadcast(), ADVERTISING_INTERVAL_MS);
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
      if (!this.isScanning) clearInterval(this.timer);
    };
  }

  async openSystemSettings(status: BluetoothStatus): Promise<void> {
    this.openedSettings.push(status);
  }

  private broadcast(): void {
    const { status, beaconIdsInRange } = this.store.getState();
    if (status !== 'ready') return;
    for (const frame of beaconIdsInRange.flatMap((id) => [encodeUidFrame(id), TELEMETRY_FRAME])) {
      this.listeners.forEach((listener) => listener({ frame, rssi: RSSI }));
    }
  }
}
