import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.transferplanner';
const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: '편입 플래너',
  slug: 'transfer-exam-study-planner',
  scheme: 'transferplanner',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { LSApplicationQueriesSchemes: ['nmap'] },
  },
  android: { package: APP_ID },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  web: { bundler: 'metro', output: 'single' },
};

export default config;
