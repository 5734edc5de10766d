import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';

import { LANGUAGES } from '@/domain/settings/schema';
import { i18n, LanguageContext } from '@/i18n';
import { describeDocument } from '@/platform/document';
import { useLanguageCodes } from '@/platform/locales';
import { useSetting } from '@/store/use-data';
import { prepareStylesFor, SchemeContext } from '@/ui/theme';
import { COLOURS } from '@/ui/theme/tokens';

/** Applies the language and theme settings, each of which follows the device unless set. */
export function Appearance({ children }: { children: ReactNode }): ReactElement {
  const deviceLanguage =
    useLanguageCodes().flatMap((code) => LANGUAGES.filter((spoken) => spoken === code))[0] ?? 'en';
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const languageSetting = useSetting('language');
  const themeSetting = useSetting('theme');
  const language = languageSetting === 'system' ? deviceLanguage : languageSetting;
  const scheme = themeSetting === 'system' ? deviceScheme : themeSetting;

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    prepareStylesFor(scheme);
    describeDocument({ language, scheme, background: COLOURS[scheme].ground });
  }, [language, scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <LanguageContext value={language}>{children}</LanguageContext>
    </SchemeContext>
  );
}
