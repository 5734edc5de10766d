import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const NAMES = { ko: '편입 플래너', en: 'Transfer Planner' };
const GRAPHITE = '#1C1D21';
const GROUND = { light: '#F6F6F3', dark: '#131417' };

// A development build has its own id, so that installing it never touches the records in the real app.
const isDevelopment = process.env.APP_VARIANT === 'development';
const appId = isDevelopment ? 'app.transferplanner.dev' : 'app.transferplanner';
const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

// Expo's template and the libraries ask for these, and the app uses none.
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

// Apple's reason codes for the system calls that React Native and its libraries make.
const API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: NAMES.en,
  slug: 'transfer-exam-study-planner',
  scheme: 'transferplanner',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: GROUND.light,
  locales: Object.fromEntries(
    Object.entries(NAMES).map(([language, name]) => [
      language,
      { ios: { CFBundleDisplayName: name }, android: { app_name: name } },
    ]),
  ),
  updates: { enabled: false },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: ['nmap'] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    permissions: ['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE'],
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/android-foreground.png',
      monochromeImage: './assets/android-monochrome.png',
      backgroundColor: GRAPHITE,
    },
  },
  web: { name: NAMES.ko, bundler: 'metro', output: 'single' },
  plugins: [
    // A plugin listed earlier edits the files later, and this one undoes part of expo-dev-client's work.
    ...(isDevelopment ? [] : ['./plugins/without-local-network-prompt']),
    './plugins/without-system-backups',
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    ['expo-localization', { supportedLocales: Object.keys(NAMES), supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: GROUND.light,
        dark: { image: './assets/splash.png', backgroundColor: GROUND.dark },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ],
  experiments: {
    baseUrl: process.env.WEB_BASE_PATH,
    // By default, code that any two screens share is loaded at start.
    chunking: { mode: 'granular' },
  },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
};

export default config;
