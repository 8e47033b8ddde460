import type { ExpoConfig } from 'expo/config';

import englishStrings from './assets/locales/en.json';

const { NSCameraUsageDescription: cameraPermission, NSPhotoLibraryUsageDescription: photosPermission } =
  englishStrings.ios;
const BRAND_COLOR = '#0F766E';
const APPLICATION_ID = 'app.maksab';

const config: ExpoConfig = {
  name: 'Maksab',
  slug: 'maksab',
  scheme: 'maksab',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { ar: './assets/locales/ar.json', en: './assets/locales/en.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    // A restored backup would give two phones one device id and one sync cursor.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    './plugins/withAsyncStorageSize',
    ['expo-localization', { supportsRTL: true, supportedLocales: ['ar', 'en'] }],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#0B0D0F' },
      },
    ],
  ],
};

export default config;
