import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google Maps crashes an Android build that has no key. iOS has Apple Maps, and the web OpenStreetMap. */
export const CAN_SHOW_MAP =
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

export const MAP_PROVIDER = Platform.select({ ios: 'Apple', android: 'Google', default: 'OpenStreetMap' });
