import type { ExpoConfig } from 'expo/config';

import englishSystemTexts from './assets/locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'ch.emberproof.app';
const BACKGROUND_COLOR = '#050A12';
const ACCENT_COLOR = '#D4AF37';
const LOCALES = ['en', 'de', 'fr', 'it'];

/** Permissions that libraries declare for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** iOS offers passkeys only for a domain that is associated with the app. */
function getAssociatedDomains(apiUrl: string | undefined): string[] {
  return apiUrl?.startsWith('https://') ? [`webcredentials:${new URL(apiUrl).hostname}`] : [];
}

const config: ExpoConfig = {
  name: 'Emberproof',
  slug: 'emberproof',
  scheme: 'emberproof',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  locales: Object.fromEntries(LOCALES.map((locale) => [locale, `./assets/locales/${locale}.json`])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: getAssociatedDomains(process.env.EXPO_PUBLIC_API_URL),
    infoPlist: { ...englishSystemTexts.ios, UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy property data and a stale outbox to another device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    permissions: ['android.permission.BLUETOOTH_CONNECT'],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    'expo-image-picker',
    'expo-sqlite',
    '@config-plugins/react-native-webrtc',
    ['expo-camera', { barcodeScannerEnabled: false }],
    ['expo-localization', { supportedLocales: LOCALES }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default config;
