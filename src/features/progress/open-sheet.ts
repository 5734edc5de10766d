import { createContext } from 'react';

import type { Place } from '@/domain/progress/tree';

export type SheetRequest =
  | { readonly kind: 'node' | 'subject'; readonly id: string }
  | { readonly kind: 'add'; readonly place: Place }
  | { readonly kind: 'newSubject' | 'templates' | 'insights' };

/** Rows come and go as the list scrolls, so the screen holds the sheet that one of them asks for. */
export const OpenSheetContext = createContext<(request: SheetRequest) => void>(() => {});
