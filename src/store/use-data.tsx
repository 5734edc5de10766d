import {
  createContext,
  type ReactElement,
  type ReactNode,
  startTransition,
  use,
  useLayoutEffect,
  useState,
} from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { Data } from '@/domain/data/data';
import type { Settings } from '@/domain/settings/schema';
import { settingsOf } from '@/domain/settings/settings';
import { isGivingFeedback } from '@/platform/feedback-first';

import { type PlannerState, plannerStore } from './planner';

const StoreContext = createContext<StoreApi<PlannerState>>(plannerStore);

/** Holds its children at the data they last saw while it is not live, so that hidden screens compute nothing. */
export function DataScope({ live, children }: { live: boolean; children: ReactNode }): ReactElement {
  const [mirror] = useState(() => createStore<PlannerState>()(() => plannerStore.getState()));
  // A store's update cannot be a transition, so a count stands in for the ones that can wait.
  const [postponed, setPostponed] = useState(0);
  useLayoutEffect(() => {
    if (!live) return undefined;
    mirror.setState(plannerStore.getState(), true);
    return plannerStore.subscribe((state) => {
      if (isGivingFeedback()) startTransition(() => setPostponed((count) => count + 1));
      else mirror.setState(state, true);
    });
  }, [live, mirror, postponed]);
  return <StoreContext value={mirror}>{children}</StoreContext>;
}

/** The selector must give the same object for the same data: select a table or a row, then derive from it. */
export function useData<Selected>(selector: (data: Data) => Selected): Selected {
  return useStore(use(StoreContext), (state) => selector(state.data));
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useData((data) => settingsOf(data)[key]);
}

/** The data that Undo would bring back. */
export function useUndoData(): Data | null {
  return useStore(use(StoreContext), (state) => state.undoData);
}
