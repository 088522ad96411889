import type { ExpoConfig } from 'expo/config';

const { env } = process;

const APPLICATION_ID = env.APPLICATION_ID || 'app.ekimae.rider';
const BRAND_COLOUR = '#FFD700';
const DARK_BACKGROUND_COLOUR = '#1C1C1E';

const toAndroidPermission = (name: string) => `android.permission.${name}`;

/** The Bluetooth and location permissions come from their plugins. */
const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

/** The template and libraries declare these. The wallpaper uses the system picker, which needs none. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'CAMERA',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
];

const PERMISSION_TEXTS = {
  bluetooth:
    'Ekimae uses Bluetooth to recognise your train for alighting alerts and to collect rally stamps.',
  choosePhoto: 'Ekimae uses the photo you choose as your Home wallpaper.',
  savePhoto: 'Ekimae saves the delay certificates you choose to your photos.',
};

const config: ExpoConfig = {
  name: 'Ekimae',
  slug: 'ekimae',
  scheme: 'ekimae',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOUR,
    },
    googleServicesFile: env.GOOGLE_SERVICES_FILE || undefined,
    permissions: ANDROID_PERMISSIONS.map(toAndroidPermission),
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map(toAndroidPermission),
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    './plugins/withBeaconScanPermission',
    [
      'react-native-ble-plx',
      { neverForLocation: false, bluetoothAlwaysPermission: PERMISSION_TEXTS.bluetooth },
    ],
    [
      // Only Android needs location, to scan for beacons.
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: '#A85400',
        defaultChannel: 'disruption',
        enableBackgroundRemoteNotifications: true,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PERMISSION_TEXTS.choosePhoto,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PERMISSION_TEXTS.choosePhoto,
        savePhotosPermission: PERMISSION_TEXTS.savePhoto,
        granularPermissions: [],
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 200,
        backgroundColor: BRAND_COLOUR,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOUR },
      },
    ],
  ],
  experiments: { typedRoutes: true },
  extra: {
    riderApiUrl: env.RIDER_API_URL || undefined,
    firebaseApiKey: env.FIREBASE_API_KEY || undefined,
    firebaseProjectId: env.FIREBASE_PROJECT_ID || undefined,
    authEmulatorUrl: env.AUTH_EMULATOR_URL || undefined,
    hasGoogleMapsKey: {
      ios: Boolean(env.GOOGLE_MAPS_IOS_KEY),
      android: Boolean(env.GOOGLE_MAPS_ANDROID_KEY),
    },
  },
};

export default config;
