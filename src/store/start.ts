import { create } from 'zustand';

import { holdTabLock } from '@/platform/tab-lock';
import { disk } from '@/storage/disk';
import { openSaveFile, type Unopened } from '@/storage/open';
import type { SaveFile } from '@/storage/save-file';

import { useBackupNotes } from './backup-notes';
import { ownData, plannerStore } from './planner';
import { attachSaveFile, save } from './saving';

export type StartState = 'loading' | 'otherTab' | 'unavailable' | Unopened | 'ready';

export const useStartState = create<StartState>()(() => 'loading');

/** Shows what the file holds, and saves to it from here on. */
export async function runOn(file: SaveFile): Promise<void> {
  attachSaveFile(file);
  await plannerStore.persist.rehydrate();
  // Writes only when there is a migration or an erase to finish.
  void save(ownData());
}

export async function startPlanner(): Promise<void> {
  const show = (state: StartState): void => useStartState.setState(state, true);
  attachSaveFile(null);
  show('loading');
  try {
    await holdTabLock(() => show('otherTab'));
    const [opened] = await Promise.all([openSaveFile(disk), useBackupNotes.persist.rehydrate()]);
    if (typeof opened === 'string') return show(opened);
    await runOn(opened);
    show('ready');
  } catch (error) {
    console.warn('Storage could not be opened.', error);
    show('unavailable');
  }
}
