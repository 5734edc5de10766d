import type { School } from '@/domain/schools/school';

import schools from './schools.json';

export interface CatalogueSource {
  listSchools(): Promise<School[]>;
}

export const BUNDLED_SCHOOLS = schools as School[];

export class BundledCatalogueSource implements CatalogueSource {
  async listSchools(): Promise<School[]> {
    return BUNDLED_SCHOOLS;
  }
}
