import { putRows } from '../data/change';
import type { Data } from '../data/data';
import { settingsOf } from '../settings/settings';

/** The incoming data, in the language and theme of the current data. */
export function withLookOf(current: Data, incoming: Data): Data {
  const { language, theme } = settingsOf(current);
  const settings = settingsOf(incoming);
  return settings.language === language && settings.theme === theme
    ? incoming
    : putRows(incoming, 'settings', [{ ...settings, language, theme }]);
}
