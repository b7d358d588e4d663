import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'in.tarazu.app';
/** The stores require a higher number for each upload. */
const BUILD_NUMBER = 1;
const BRAND_COLOR = '#2563EB';

const FIREBASE_VARIABLES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
];

/** What iOS shows when it asks for a permission. assets/locales/hi.json has the Hindi. */
const EXPLANATIONS = {
  bluetooth: 'Tarazu uses Bluetooth to print receipts on your printer.',
  camera: 'Tarazu uses the camera to scan barcodes and to photograph payment proofs and your logo.',
  contacts: 'Tarazu fills in a customer’s or supplier’s name and number from the contact that you choose.',
  localNetwork: 'Tarazu uses the local network to print receipts on your WiFi printer.',
  photos: 'Tarazu uses the photos that you choose as payment proofs and as your shop’s logo.',
};

const ANDROID_PERMISSIONS = [
  'android.permission.BLUETOOTH_CONNECT', // Printing on a paired Bluetooth printer.
  'android.permission.CAMERA', // Barcodes, proofs and the logo.
  'android.permission.INTERNET', // Sync and WiFi printers.
  'android.permission.POST_NOTIFICATIONS', // Low-stock alerts.
  'android.permission.READ_CONTACTS', // Filling in a party from a contact.
  'android.permission.VIBRATE', // Haptics on scan and save.
  'android.permission.WRITE_EXTERNAL_STORAGE', // Before Android 10, expo-image-picker needs it to take a photo.
];

/** Libraries or the native template declare these for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.BLUETOOTH_ADMIN',
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.CHANGE_NETWORK_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CONTACTS',
  'com.google.android.c2dm.permission.RECEIVE',
];

const OPTIONAL_ANDROID_HARDWARE = [
  'android.hardware.bluetooth',
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.touchscreen',
  'android.hardware.wifi',
];

/** Without this check, a release with no Firebase settings would build and then crash at launch. */
function assertReleaseEnvironment(environment: NodeJS.ProcessEnv): void {
  const missingNames = FIREBASE_VARIABLES.filter((name) => !environment[name]);
  if (missingNames.length > 0) {
    throw new Error(`A release build requires these environment variables: ${missingNames.join(', ')}`);
  }
}

// Expo sets NODE_ENV to "production" when it bundles for a release, also inside Gradle and Xcode.
if (process.env.EAS_BUILD_PROFILE === 'production' || process.env.NODE_ENV === 'production') {
  assertReleaseEnvironment(process.env);
}

const config: ExpoConfig = {
  name: 'Tarazu',
  slug: 'tarazu',
  scheme: 'tarazu',
  version,
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  locales: { hi: './assets/locales/hi.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      LSApplicationQueriesSchemes: ['whatsapp'],
      NSBluetoothAlwaysUsageDescription: EXPLANATIONS.bluetooth,
      NSLocalNetworkUsageDescription: EXPLANATIONS.localNetwork,
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // A restored backup would duplicate the device's number suffix and replay an old outbox.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
    },
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    // The sitemap is a debugging screen that a deep link could open in a release.
    ['expo-router', { sitemap: false }],
    'expo-mail-composer',
    [
      'expo-build-properties',
      { android: { manifestQueries: { package: ['com.whatsapp', 'com.whatsapp.w4b'] } } },
    ],
    [
      'expo-camera',
      { cameraPermission: EXPLANATIONS.camera, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-contacts', { contactsPermission: EXPLANATIONS.contacts }],
    [
      'expo-image-picker',
      {
        cameraPermission: EXPLANATIONS.camera,
        photosPermission: EXPLANATIONS.photos,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#1E3A8A' },
      },
    ],
    ['./plugins/withAsyncStorageSize', { sizeMb: 512 }],
    ['./plugins/withOptionalHardware', { features: OPTIONAL_ANDROID_HARDWARE }],
  ],
};

export default config;
