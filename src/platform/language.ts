import { useLocales } from 'expo-localization';

import { type Language, LANGUAGES } from '@/domain/settings/schema';

/** The first of the device's languages that the app speaks. */
export function useDeviceLanguage(): Language {
  const spoken = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((code) => code === languageCode),
  );
  return spoken[0] ?? 'en';
}
