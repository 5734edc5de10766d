import * as v from 'valibot';

import { type School, schoolSchema } from '@/domain/schools/school';

import type { CatalogueSource } from './source';

const TIME_LIMIT_MS = 8000;

/** The source's schools. Rejects when it fails, gives a malformed entry, or takes too long. */
export async function loadSchools(source: CatalogueSource): Promise<School[]> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeLimit = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error(`No answer within ${TIME_LIMIT_MS} ms`)), TIME_LIMIT_MS);
  });
  try {
    return v.parse(v.array(schoolSchema), await Promise.race([source.listSchools(), timeLimit]));
  } finally {
    clearTimeout(timer);
  }
}
