import * as Location from 'expo-location';
import { type Permission, PermissionsAndroid, Platform } from 'react-native';

import type { BluetoothStatus } from '../BeaconScanner';

const FIRST_API_LEVEL_WITH_BLUETOOTH_PERMISSIONS = 31;

/**
 * react-native-ble-plx reads the name of every scanned device, which needs BLUETOOTH_CONNECT. Both
 * permissions are granted by the one "Nearby devices" prompt.
 */
function getBluetoothPermissions(): Permission[] {
  if (Number(Platform.Version) < FIRST_API_LEVEL_WITH_BLUETOOTH_PERMISSIONS) return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT } = PermissionsAndroid.PERMISSIONS;
  return [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
}

async function hasBluetoothPermissions(): Promise<boolean> {
  const grants = await Promise.all(
    getBluetoothPermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return grants.every(Boolean);
}

/** Android reports beacons only with precise location permission and location services on. */
export async function getAndroidPermissionStatus(): Promise<BluetoothStatus> {
  if (!(await hasBluetoothPermissions())) return 'permissionDenied';
  const { granted, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return 'locationDenied';
  if (android?.accuracy !== 'fine') return 'locationImprecise';
  return (await Location.hasServicesEnabledAsync()) ? 'ready' : 'locationServicesOff';
}

export async function requestAndroidPermissions(): Promise<void> {
  if (!(await hasBluetoothPermissions())) {
    await PermissionsAndroid.requestMultiple(getBluetoothPermissions());
  }
  if (await hasBluetoothPermissions()) await Location.requestForegroundPermissionsAsync();
}
