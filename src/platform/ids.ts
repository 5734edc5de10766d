import { getRandomValues } from 'expo-crypto';

import { idFrom } from '@/domain/data/id';

export function newId(): string {
  return idFrom(getRandomValues(new Uint32Array(2)));
}
