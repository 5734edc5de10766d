import { createMMKV } from 'react-native-mmkv';
import * as v from 'valibot';

import { mergeSchools, newerSchools } from '@/domain/schools/catalogue';
import { type School, schoolSchema } from '@/domain/schools/school';

const KEY = 'schools';

// Public facts that can be loaded again, so one overwritten key will do, apart from the student's records.
const cache = createMMKV({ id: 'catalogue' });

/** The bundled list with whatever the cache has that is newer. A damaged cache counts as none. */
export function withCachedSchools(bundled: readonly School[]): readonly School[] {
  try {
    const cached = JSON.parse(cache.getString(KEY) ?? '[]') as School[];
    // Only entries that would be used are checked, which on most starts is none.
    const newer = newerSchools(bundled, cached).filter((school) => v.is(schoolSchema, school));
    return mergeSchools(bundled, newer);
  } catch (error) {
    console.warn('The cached school catalogue is unreadable', error);
    return bundled;
  }
}

export function cacheSchools(schools: readonly School[]): void {
  try {
    cache.set(KEY, JSON.stringify(schools));
  } catch (error) {
    console.warn('The school catalogue could not be cached', error);
  }
}
