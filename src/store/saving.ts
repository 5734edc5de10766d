import { create } from 'zustand';

import type { Data } from '@/domain/data/data';
import { paced } from '@/platform/pace';
import type { SaveFile } from '@/storage/save-file';

const RETRY_MS = 5000;
const IDLE_MS = 3000;
/** Short enough that a tap during a checkpoint is not kept waiting. */
const BACKGROUND_SLICE_MS = 8;

/** True from a failed write until one succeeds. */
export const useSaveFailed = create<boolean>()(() => false);

let file: SaveFile | null = null;
let latestSave = 0;
let followUp: ReturnType<typeof setTimeout> | undefined;

/** Nothing is written while no file is attached, so a failed load can never be saved over. */
export function attachSaveFile(next: SaveFile | null): void {
  file = next;
  latestSave++;
  clearTimeout(followUp);
}

export function attachedSaveFile(): SaveFile | null {
  return file;
}

/** Gives way to the next change, which must not wait for it. The log holds everything, so nothing is lost. */
function checkpointWhileIdle(target: SaveFile, turn: number): void {
  const pace = paced(undefined, BACKGROUND_SLICE_MS);
  target
    .checkpoint(undefined, async (share) => {
      await pace(share);
      if (turn !== latestSave) throw new Error('The checkpoint gave way to a change');
    })
    .catch(() => undefined);
}

/** Never rejects: a failure raises the flag and is tried again by itself. */
export async function save(data: Data): Promise<void> {
  const target = file;
  if (!target) return;
  const turn = ++latestSave;
  clearTimeout(followUp);
  const failed = await target.save(data, paced(undefined, BACKGROUND_SLICE_MS)).then(
    () => false,
    (error: unknown) => {
      console.warn('The planner could not be saved.', error);
      return true;
    },
  );
  // A later save covers this one, and a retry of older data would undo it.
  if (turn !== latestSave) return;

  useSaveFailed.setState(failed, true);
  if (failed) followUp = setTimeout(() => void save(data), RETRY_MS);
  else if (target.wantsCheckpoint) followUp = setTimeout(() => checkpointWhileIdle(target, turn), IDLE_MS);
}
