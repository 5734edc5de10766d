import { createStore } from 'zustand';

import { type Data, EMPTY_DATA } from '@/domain/data/data';

export interface PlannerState {
  readonly data: Data;
  /** The data before the last change, for as long as that change can be undone. */
  readonly undoData: Data | null;
}

export const plannerStore = createStore<PlannerState>()(() => ({ data: EMPTY_DATA, undoData: null }));
