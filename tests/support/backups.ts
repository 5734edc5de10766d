import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Migration } from '@/domain/backup/migrations';
import { readBackup } from '@/domain/backup/read-backup';
import { Refusal } from '@/domain/backup/read-tables';
import { madeUpPlanner } from '@/domain/sample/made-up-planner';
import type { Disk } from '@/storage/areas';
import { openSaveFile } from '@/storage/open';

export function fixture(name: string) {
  return readFileSync(join(__dirname, '../fixtures', name), 'utf8');
}

export function fileOf(content: string | Uint8Array) {
  const bytes = Buffer.from(content);
  return { size: bytes.length, read: async (from: number, to: number) => bytes.subarray(from, to) };
}

/** Reads a backup that must be accepted. */
export async function accepted(content: string | Uint8Array, migrations?: Migration[]) {
  const result = await readBackup(fileOf(content), { migrations });
  if (result instanceof Refusal) throw new Error(`Refused: ${JSON.stringify(result)}`);
  return result;
}

/** Opens a save file that must be sound. */
export async function opened(disk: Disk, migrations?: Migration[]) {
  const file = await openSaveFile(disk, migrations);
  if (typeof file === 'string') throw new Error(`The save file is ${file}`);
  return file;
}

/** A planner with rows in most tables, and by default enough tasks to fill more than one chunk. */
export function plannerFrom(seed: number, tasks = 520) {
  const size = { days: 90, tasks, tasksToday: 3, sessions: 20, mistakes: 20, nodes: 0, exams: 8, targets: 2 };
  return madeUpPlanner({ today: '2026-11-10', language: 'ko', seed, size });
}
