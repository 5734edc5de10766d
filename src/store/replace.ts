import type { Pace } from '@/domain/backup/pace';
import type { Data } from '@/domain/data/data';
import { discardFileCopies } from '@/platform/files';
import { disk } from '@/storage/disk';
import { importInto, type KeptCopy, listCopies, readCopy } from '@/storage/kept-copies';
import type { SaveFile } from '@/storage/save-file';

import { noteBackup } from './backup-notes';
import { ownData, plannerStore } from './planner';
import { attachedSaveFile, attachSaveFile, save } from './saving';
import { runOn } from './start';

export type { KeptCopy };

/** Writes first and shows afterwards. Ordinary saving waits, so that it cannot bring the old data back. */
async function rewrite(job: (file: SaveFile) => Promise<void>): Promise<void> {
  const file = attachedSaveFile();
  if (!file) throw new Error('The save file is not open');
  attachSaveFile(null);
  const { generation } = await file.inTurn(async () => file.position).catch(() => file.position);
  try {
    await job(file);
  } finally {
    if (file.position.generation > generation) await runOn(file);
    else {
      attachSaveFile(file);
      void save(ownData());
    }
  }
}

/** Resolves once the new data is on disk, with the old kept as a copy. On failure nothing has changed. */
export async function replaceData(incoming: Data, pace: Pace, { undoable = true } = {}): Promise<void> {
  const outgoing = ownData();
  await rewrite((file) => importInto(file, outgoing, incoming, pace));
  if (undoable) plannerStore.setState({ undoData: outgoing });
}

export async function eraseAllData(): Promise<void> {
  await rewrite((file) => file.erase());
  noteBackup(null);
  discardFileCopies();
}

export function keptCopies(): Promise<KeptCopy[]> {
  return listCopies(disk);
}

export function dataOfCopy(copy: KeptCopy): Promise<Data | null> {
  return readCopy(disk, copy);
}

export function removeCopy(copy: KeptCopy): Promise<void> {
  return disk.wipe(copy.area);
}
