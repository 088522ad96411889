import AsyncStorage from '@react-native-async-storage/async-storage';
import { toByteArray } from 'base64-js';
import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';
import { BleManager, type Device, ScanMode, State } from 'react-native-ble-plx';

import type { Advertisement, BeaconScanner, BluetoothStatus } from '../BeaconScanner';
import { getAndroidPermissionStatus, requestAndroidPermissions } from './androidScanPermissions';

const EDDYSTONE_SERVICE_UUID = '0000feaa-0000-1000-8000-00805f9b34fb';
const ACCESS_REQUESTED_KEY = 'bluetoothAccessRequested.v1';

/** Android downgrades a long scan to one that reports almost nothing. */
const SCAN_RESTART_INTERVAL_MS = 5 * 60_000;
/** Android silently ignores a sixth scan start within 30 s. */
const MIN_SCAN_START_INTERVAL_MS = 6_500;

/** `Unknown` and `Resetting` are transient: another state always follows. */
const STATUS_BY_RADIO_STATE: Partial<Record<State, BluetoothStatus>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'poweredOff',
  [State.Unauthorized]: 'permissionDenied',
  [State.Unsupported]: 'unsupported',
};

const ANDROID_SETTINGS_ACTIONS: Partial<Record<BluetoothStatus, string>> = {
  poweredOff: 'android.settings.BLUETOOTH_SETTINGS',
  locationServicesOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export class BlePlxBeaconScanner implements BeaconScanner {
  private readonly statusListeners = new Set<(status: BluetoothStatus) => void>();
  private readonly advertisementListeners = new Set<(advertisement: Advertisement) => void>();
  private manager?: BleManager;
  private isAccessRequested = false;
  private scanTimer?: ReturnType<typeof setTimeout>;
  private scanStartedAtMs = -Infinity;

  async getStatus(): Promise<BluetoothStatus> {
    this.isAccessRequested ||= (await AsyncStorage.getItem(ACCESS_REQUESTED_KEY)) !== null;
    if (!this.isAccessRequested) return 'notRequested';
    const radioStatus = await this.getRadioStatus();
    if (radioStatus !== 'ready' || Platform.OS !== 'android') return radioStatus;
    return getAndroidPermissionStatus();
  }

  async requestAccess(): Promise<BluetoothStatus> {
    if (Platform.OS === 'android') await requestAndroidPermissions();
    this.isAccessRequested = true;
    // A full disk must not prevent a scan; the flag in memory lasts until the app closes.
    await AsyncStorage.setItem(ACCESS_REQUESTED_KEY, 'true').catch(() => undefined);
    return this.publishStatus();
  }

  subscribeToStatus(listener: (status: BluetoothStatus) => void): () => void {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  }

  subscribeToAdvertisements(listener: (advertisement: Advertisement) => void): () => void {
    this.advertisementListeners.add(listener);
    if (this.advertisementListeners.size === 1) this.scheduleScanStart();
    return () => {
      this.advertisementListeners.delete(listener);
      if (this.advertisementListeners.size > 0) return;
      clearTimeout(this.scanTimer);
      this.stopScan();
    };
  }

  async openSystemSettings(status: BluetoothStatus): Promise<void> {
    const action = Platform.OS === 'android' && ANDROID_SETTINGS_ACTIONS[status];
    await (action ? sendIntent(action) : openSettings());
  }

  /** Creating the manager shows the iOS permission prompt, so it is created on first use. */
  private getManager(): BleManager {
    if (this.manager) return this.manager;
    this.manager = new BleManager();
    this.manager.onStateChange((state) => {
      if (state === State.PoweredOn) this.scheduleScanStart();
      if (STATUS_BY_RADIO_STATE[state]) void this.publishStatus();
    });
    return this.manager;
  }

  /** On iOS this resolves only after the rider has answered the permission prompt. */
  private getRadioStatus(): Promise<BluetoothStatus> {
    return new Promise((resolve) => {
      const subscription = this.getManager().onStateChange((state) => {
        const status = STATUS_BY_RADIO_STATE[state];
        if (!status) return;
        subscription.remove();
        resolve(status);
      }, true);
    });
  }

  private async publishStatus(): Promise<BluetoothStatus> {
    const status = await this.getStatus();
    this.statusListeners.forEach((listener) => listener(status));
    return status;
  }

  private scheduleScanStart(): void {
    if (this.advertisementListeners.size === 0) return;
    const delayMs = this.scanStartedAtMs + MIN_SCAN_START_INTERVAL_MS - performance.now();
    clearTimeout(this.scanTimer);
    this.scanTimer = setTimeout(() => this.startScan(), Math.max(delayMs, 0));
  }

  private startScan(): void {
    this.scanStartedAtMs = performance.now();
    this.scanTimer = setTimeout(() => this.startScan(), SCAN_RESTART_INTERVAL_MS);
    // The library keeps the previous scan's listener unless that scan is stopped first.
    this.stopScan();
    this.getManager()
      .startDeviceScan(
        [EDDYSTONE_SERVICE_UUID],
        { allowDuplicates: true, scanMode: ScanMode.LowLatency },
        (_error, device) => (device ? this.publishAdvertisement(device) : this.handleScanFailure()),
      )
      .catch(() => this.handleScanFailure());
  }

  private stopScan(): void {
    // It rejects only when the manager has been destroyed, which also ends the scan.
    this.manager?.stopDeviceScan().catch(() => undefined);
  }

  /** A failure ends the scan. Listeners learn the cause from the status; the scan is retried. */
  private handleScanFailure(): void {
    this.scheduleScanStart();
    void this.publishStatus();
  }

  private publishAdvertisement({ serviceData, rssi }: Device): void {
    const base64Frame = serviceData?.[EDDYSTONE_SERVICE_UUID];
    if (!base64Frame) return;
    const frame = toByteArray(base64Frame);
    this.advertisementListeners.forEach((listener) => listener({ frame, rssi }));
  }
}
