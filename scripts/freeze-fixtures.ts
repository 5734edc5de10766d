import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { MIGRATIONS, versionAfter } from '@/domain/backup/migrations';
import { applyEntries } from '@/domain/data/entries';
import { allRows } from '@/domain/data/table';
import { accepted, fixture, opened } from '@tests/support/backups';
import { NOW } from '@tests/support/data';
import { MemoryDisk } from '@tests/support/memory-disk';

import { backupText } from './backup-text';
import { PROJECT_ROOT } from './expo';

/** Puts the current version's backup fixture into the app's own form, and writes the save file to match. */
async function main(): Promise<void> {
  const version = versionAfter(MIGRATIONS);
  const write = (kind: string, text: string): Promise<void> =>
    writeFile(join(PROJECT_ROOT, `tests/fixtures/${kind}-v${version}.json`), text);
  const { data } = await accepted(fixture(`backup-v${version}.json`));
  await write('backup', await backupText(data, NOW));

  // Both slots are filled, and the log holds a changed row and a deleted one.
  const task = allRows(data.tasks).at(-1);
  if (!task) throw new Error('The backup fixture needs a task.');
  const extra = { ...task, id: 'deleted-later' };
  const moved = { ...task, date: '2026-11-01' };
  const disk = new MemoryDisk();
  const file = await opened(disk);
  await file.save(
    applyEntries(data, [
      ['tasks', task.id, moved],
      ['tasks', extra.id, extra],
    ]),
  );
  await file.checkpoint();
  await file.save(data);
  await write('save-file', `${JSON.stringify(disk.stored, null, 1)}\n`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
