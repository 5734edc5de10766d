import { useLocales } from 'expo-localization';

/** The device's language codes, the preferred one first. */
export function useLanguageCodes(): readonly string[] {
  return useLocales().flatMap(({ languageCode }) => languageCode ?? []);
}
