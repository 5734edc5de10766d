import Constants from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import type { Coordinates } from '@/domain/schools/coordinates';
import { naverLinks } from '@/domain/schools/site';

/** In the in-app browser, which shows its own error when the page does not load. */
export async function openPage(url: string): Promise<void> {
  await openBrowserAsync(url);
}

/** In the Naver Map app, or on its web map where the app is not installed. */
export async function openInMapApp(pin: Coordinates, name: string): Promise<void> {
  const { app, web } = naverLinks(pin, name, Constants.expoConfig?.ios?.bundleIdentifier ?? '');
  await (app ? Linking.openURL(app).catch(() => openPage(web)) : openPage(web));
}
