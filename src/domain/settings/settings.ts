import { type Change, type Draft, saveRows } from '../data/change';
import type { Data } from '../data/data';
import { rowById } from '../data/table';
import { DEFAULT_SETTINGS, type Settings, SETTINGS_ID } from './schema';

export function settingsOf(data: Data): Settings {
  return rowById(data.settings, SETTINGS_ID) ?? DEFAULT_SETTINGS;
}

export function changeSettings(fields: Partial<Draft<'settings'>>): Change {
  return (data) => saveRows(data, 'settings', [{ ...settingsOf(data), ...fields }]);
}
