import { BUNDLED_SCHOOLS } from '@/catalogue/source';
import type { School } from '@/domain/schools/school';

export function useSchools(): readonly School[] {
  return BUNDLED_SCHOOLS;
}
