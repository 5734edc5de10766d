import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.transferplanner';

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
  web: { bundler: 'metro', output: 'single' },
};

export default config;
