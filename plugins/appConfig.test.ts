import { execFileSync } from 'node:child_process';

import { EXPO_ENVIRONMENT } from '@/dev/scripts/expoCli';
import { REPOSITORY_ROOT } from '@/dev/scripts/paths';

type Attributes = Record<string, string | undefined>;

const ENVIRONMENT = {
  ...process.env,
  ...EXPO_ENVIRONMENT,
  EXPO_NO_DOTENV: '1',
  GOOGLE_MAPS_IOS_KEY: '',
  GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
};

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: REPOSITORY_ROOT, env: ENVIRONMENT, encoding: 'utf8' },
  ),
);
const { ios, android } = config._internal.modResults;

describe('Android manifest', () => {
  const { manifest } = android.manifest;
  const permissions: Attributes[] = [
    ...manifest['uses-permission'],
    ...manifest['uses-permission-sdk-23'],
  ].map((element) => element.$);
  const getName = (permission: Attributes) =>
    permission['android:name']?.replace('android.permission.', '');
  const isRemoved = (permission: Attributes) => permission['tools:node'] === 'remove';
  const listNames = (selected: Attributes[]) => [...new Set(selected.map(getName))].sort();

  test('requests only the permissions that the app uses', () => {
    expect(listNames(permissions.filter((permission) => !isRemoved(permission)))).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes the permissions that libraries declare and the app does not use', () => {
    expect(listNames(permissions.filter(isRemoved))).toEqual([
      'CAMERA',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('replaces BLUETOOTH_SCAN with one that has no neverForLocation flag', () => {
    expect(permissions.filter((permission) => getName(permission) === 'BLUETOOTH_SCAN')).toEqual([
      {
        'android:name': 'android.permission.BLUETOOTH_SCAN',
        'tools:node': 'replace',
        'tools:targetApi': '31',
      },
    ]);
  });

  test('requests precise location on every API level', () => {
    const limitedPermissions = permissions.filter(
      (permission) => permission['android:maxSdkVersion'],
    );

    expect(listNames(limitedPermissions)).not.toContain('ACCESS_FINE_LOCATION');
  });

  test('carries the Maps key from the environment', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-maps-key' },
    });
  });
});

describe('Info.plist', () => {
  test("describes only the permissions that the app uses, in the rider's words", () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      NSBluetoothAlwaysUsageDescription: expect.stringMatching(/^Ekimae .*train/),
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Ekimae .*certificates/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Ekimae .*wallpaper/),
      // expo-dev-client removes this from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('has background modes for the status task and data-only messages, and none for Bluetooth', () => {
    expect([...ios.infoPlist.UIBackgroundModes].sort()).toEqual([
      'fetch',
      'processing',
      'remote-notification',
    ]);
  });
});

test('the iOS app may send time-sensitive notifications', () => {
  expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
});

test('the app learns which platforms have a Maps key', () => {
  expect(config.extra.hasGoogleMapsKey).toEqual({ ios: false, android: true });
});
