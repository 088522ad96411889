const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SCAN_PERMISSION = 'android.permission.BLUETOOTH_SCAN';

/**
 * A dependency of react-native-ble-plx declares BLUETOOTH_SCAN with `neverForLocation`, which makes
 * Android filter beacons out of scan results. `tools:node="replace"` drops that flag when the
 * manifests are merged. List this plugin before react-native-ble-plx, so that it runs after it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withBeaconScanPermission(expoConfig) {
  return withAndroidManifest(expoConfig, (config) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== SCAN_PERMISSION,
    );
    manifest['uses-permission'] = [
      ...otherPermissions,
      { $: { 'android:name': SCAN_PERMISSION, 'tools:node': 'replace', 'tools:targetApi': '31' } },
    ];
    return config;
  });
};
