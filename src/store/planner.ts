import { createStore, useStore } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';

import { bytesAtMostFor } from '@/domain/backup/capacity';
import { withLookOf } from '@/domain/backup/keep-look';
import { type Data, EMPTY_DATA } from '@/domain/data/data';

import { dismissNotice } from './notice';
import { attachedSaveFile, save } from './saving';

export interface PlannerState {
  readonly data: Data;
  /** The data before the last change, for as long as that change can be undone. */
  readonly undoData: Data | null;
  /** A ceiling on the size of the data's backup. */
  readonly bytesAtMost: number;
  /** The student's own data, set aside while `data` is the sample. */
  readonly setAside: Data | null;
}

const FRESH: PlannerState = {
  data: EMPTY_DATA,
  undoData: null,
  bytesAtMost: bytesAtMostFor(0),
  setAside: null,
};

const storage: PersistStorage<Data> = {
  getItem: () => ({ state: attachedSaveFile()?.position.data ?? EMPTY_DATA }),
  setItem: (_name, { state }) => void save(state),
  removeItem: () => void save(EMPTY_DATA),
};

export const plannerStore = createStore<PlannerState>()(
  persist(() => FRESH, {
    name: 'planner',
    storage,
    skipHydration: true,
    partialize: ownData,
    merge: (data) => ({
      ...FRESH,
      data: data as Data,
      bytesAtMost: bytesAtMostFor(attachedSaveFile()?.position.characters ?? 0),
    }),
  }),
);

/** What is saved and exported: never the sample. */
export function ownData({ setAside, data }: PlannerState = plannerStore.getState()): Data {
  return setAside ?? data;
}

/** Shows and edits the sample in memory, in the student's language and theme. */
export function enterSample(sample: Data): void {
  const own = ownData();
  dismissNotice();
  plannerStore.setState({ data: withLookOf(own, sample), undoData: null, setAside: own });
}

export function leaveSample(): void {
  dismissNotice();
  plannerStore.setState({ data: ownData(), undoData: null, setAside: null });
}

export function useIsSample(): boolean {
  return useStore(plannerStore, ({ setAside }) => setAside !== null);
}
