import { sum } from 'd3-array';
import * as v from 'valibot';

import { type Migration, MIGRATIONS, versionAfter } from '@/domain/backup/migrations';
import type { Data } from '@/domain/data/data';

import { type Disk, type Keys, type Slot, SLOTS } from './areas';
import { readMark } from './mark';
import { NOTHING_SAVED, SaveFile, SWEPT } from './save-file';
import { HEAD, type Head, isLogKey, logKey, parseHead, parseSlot, parseStored, replay } from './slot';

/** The data of a slot or a kept copy, or null when it is damaged. */
export async function readSlot(
  keys: Keys,
  head: Head,
  migrations: readonly Migration[],
): Promise<{ data: Data; logs: number } | null> {
  // Loaded outside the `try`: code that fails to arrive is not damaged data.
  const upgrade = head.version < versionAfter(migrations) ? (await import('./upgrade')).upgrade : null;
  try {
    const content = parseSlot(keys, head);
    const data = upgrade ? await upgrade(content, head.version, migrations) : replay(content);
    return { data, logs: content.logs.length };
  } catch (error) {
    console.warn('Stored records could not be read.', error);
    return null;
  }
}

async function inspect(disk: Disk, slot: Slot, version: number): Promise<Head | 'unused' | Unopened> {
  const text = await disk.get(slot, HEAD);
  // Chunks with no head are a checkpoint cut short, but a log is only ever written after a head.
  if (text === undefined) return (await disk.get(slot, logKey(0))) === undefined ? 'unused' : 'damaged';
  const newer = v.object({ version: v.pipe(v.number(), v.gtValue(version)) });
  return v.is(newer, parseStored(text)) ? 'newer' : (parseHead(text) ?? 'damaged');
}

export type Unopened = 'damaged' | 'newer';

/** Reads the planner and writes nothing. Rejects when the disk itself cannot be read. */
export async function openSaveFile(
  disk: Disk,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<SaveFile | Unopened> {
  const version = versionAfter(migrations);
  const [mark, found] = await Promise.all([
    readMark(disk),
    Promise.all(SLOTS.map(async (slot) => ({ slot, head: await inspect(disk, slot, version) }))),
  ]);
  const trouble = (['newer', 'damaged'] as const).find((kind) => found.some(({ head }) => head === kind));
  if (trouble) return trouble;

  const [latest] = found
    .flatMap(({ slot, head }) => (typeof head === 'string' ? [] : [{ slot, ...head }]))
    .sort((a, b) => b.generation - a.generation);
  if ((latest?.generation ?? 0) < mark.generation) return 'damaged';
  if (!latest) return new SaveFile(disk, version, NOTHING_SAVED);

  const { slot, generation } = latest;
  const keys = await disk.readAll(slot);
  const content = await readSlot(keys, latest, migrations);
  if (!content || (generation === mark.generation && content.logs < mark.logs)) return 'damaged';

  const characters = latest.characters + sum(keys, ([key, text]) => (isLogKey(key) ? text.length : 0));
  return new SaveFile(disk, version, {
    ...content,
    slot,
    generation,
    characters,
    version: latest.version,
    sweepDue: latest.erased && !keys.has(SWEPT),
  });
}
