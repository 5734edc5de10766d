import './plural-rules';

import { createInstance, type TFunction } from 'i18next';
import { createContext, use } from 'react';

import type { Language } from '@/domain/settings/schema';

import { en } from './en';
import { ko } from './ko';
import { withSeparators } from './separators';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  lng: 'en',
  initAsync: false,
  // Both spare each look-up some work.
  nsSeparator: false,
  fallbackLng: false,
  // React Native draws strings as text, never as markup.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add('number', withSeparators);

/** Most texts have no values in them, so each of those is looked up once. */
function translatorFor(language: Language): TFunction {
  const translate = i18n.getFixedT(language) as (key: string, values?: object) => string;
  const fixed = new Map<string, string>();
  return ((key: string, values?: object) => {
    if (values) return translate(key, values);
    if (!fixed.has(key)) fixed.set(key, translate(key));
    return fixed.get(key);
  }) as TFunction;
}

const TRANSLATORS = { en: translatorFor('en'), ko: translatorFor('ko') };

export const LanguageContext = createContext<Language>('en');

export function useT(): TFunction {
  return TRANSLATORS[useLanguage()];
}

export function useLanguage(): Language {
  return use(LanguageContext);
}
