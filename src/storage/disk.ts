import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { Area, Disk } from './areas';

const FILLER_BYTES = 16 * 1024;
const files = new Map<Area, MMKV>();

function fileOf(area: Area): MMKV {
  // By default MMKV empties a damaged file, and tells no one.
  const file = files.get(area) ?? createMMKV({ id: `planner-${area}`, recoveryStrategy: 'recover-on-error' });
  files.set(area, file);
  return file;
}

/** One MMKV file to an area, so that a write to one can never damage another. */
export const disk: Disk = {
  get: async (area, key) => fileOf(area).getString(key),

  async readAll(area) {
    const file = fileOf(area);
    return new Map(file.getAllKeys().map((key) => [key, file.getString(key) ?? '']));
  },

  set: async (area, key, text) => fileOf(area).set(key, text),

  async wipe(area) {
    const file = fileOf(area);
    // Clearing shrinks the file to its first page but leaves the old text there.
    file.clearAll();
    file.set('filler', ' '.repeat(FILLER_BYTES));
    file.clearAll();
  },
};
