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
  // React Native draws strings as text, never as markup.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add('number', withSeparators);

const TRANSLATORS = { en: i18n.getFixedT('en'), ko: i18n.getFixedT('ko') };

export const LanguageContext = createContext<Language>('en');

export function useT(): TFunction {
  return TRANSLATORS[useLanguage()];
}

export function useLanguage(): Language {
  return use(LanguageContext);
}
