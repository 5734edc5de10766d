import type * as native from './locales';

// expo-localization also works out calendars and currencies, which slows the start.
export const useLanguageCodes: typeof native.useLanguageCodes = () =>
  navigator.languages.map((tag) => tag.replace(/-.*/, ''));
