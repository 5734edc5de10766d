import { create } from 'zustand';

import { BUNDLED_SCHOOLS } from '@/catalogue/source';
import { mergeSchools, newerSchools } from '@/domain/schools/catalogue';
import type { School } from '@/domain/schools/school';
import { cacheSchools, withCachedSchools } from '@/storage/catalogue-cache';

const useCatalogue = create(() => ({ schools: withCachedSchools(BUNDLED_SCHOOLS) }));

/** The newest known entry of each school. It is there at once, whatever the source is doing. */
export function useSchools(): readonly School[] {
  return useCatalogue((state) => state.schools);
}

/** Merges a source's list in, and says how many entries were new or newer. */
export function receiveSchools(incoming: readonly School[]): number {
  const current = useCatalogue.getState().schools;
  const schools = mergeSchools(current, incoming);
  useCatalogue.setState({ schools });
  cacheSchools(schools);
  return newerSchools(current, incoming).length;
}
