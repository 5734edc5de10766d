import * as v from 'valibot';

import { migrate, MIGRATIONS, versionAfter } from '@/domain/backup/migrations';
import { type Pace, UNPACED } from '@/domain/backup/pace';
import { salvage, type SalvageContext } from '@/domain/backup/salvage';
import type { Data } from '@/domain/data/data';

import { AREAS, type Disk, type Keys, otherSlot, type Slot, SLOTS } from './areas';
import { type Chunk, fromChunk } from './chunk';
import { keepCopy } from './kept-copies';
import { readMark } from './mark';
import { NOTHING_SAVED, SaveFile } from './save-file';
import { HEAD, logKey, parseHead, parseStored, type SlotContent } from './slot';
import { rawTablesOf } from './upgrade';

const row = v.looseObject({ id: v.string() });
const BATCH = v.tuple([v.string(), v.array(row)]);
const LOG = v.array(v.tuple([v.string(), v.string(), v.nullable(row)]));

/** What a damaged save file still offers. */
export interface Wreck {
  /** The latest slot, less whatever is unreadable. */
  readonly readable: Data;
  /** The slot before the last checkpoint. */
  readonly previous: Data | null;
  readonly latestSlot: Slot;
  /** The highest that any head or the mark names. */
  readonly generation: number;
}

function parsedUnder(keys: Keys, prefix: string): unknown[] {
  return [...keys]
    .filter(([key]) => key.startsWith(prefix))
    .sort(([a], [b]) => Number(a.slice(prefix.length)) - Number(b.slice(prefix.length)))
    .map(([, text]) => parseStored(text));
}

function batchIfWhole(chunk: unknown): unknown {
  try {
    return fromChunk(chunk as Chunk);
  } catch {
    return null;
  }
}

function salvageSlot(keys: Keys, context: SalvageContext): Promise<Data> {
  const content = {
    batches: parsedUnder(keys, 'rows/')
      .map(batchIfWhole)
      .filter((batch) => v.is(BATCH, batch)),
    logs: parsedUnder(keys, 'log/').filter((log) => v.is(LOG, log)),
  };
  const version = parseHead(keys.get(HEAD))?.version ?? versionAfter(MIGRATIONS);
  return salvage(migrate(rawTablesOf(content as SlotContent), version, MIGRATIONS), context);
}

/** Reads what is left, and writes nothing. */
export async function surveyWreck(disk: Disk, context: Omit<SalvageContext, 'older'>): Promise<Wreck> {
  const mark = await readMark(disk);
  const keys = { 'slot-a': await disk.readAll('slot-a'), 'slot-b': await disk.readAll('slot-b') };
  const generationOf = (slot: Slot): number => parseHead(keys[slot].get(HEAD))?.generation ?? 0;
  const generation = Math.max(1, mark.generation, ...SLOTS.map(generationOf));
  // The slots take turns, odd generations first, which finds the latest even when its head is gone.
  const latestSlot = generation % 2 === 1 ? 'slot-a' : 'slot-b';

  const earlier = keys[otherSlot(latestSlot)];
  // Logs show that a slot was committed. With both its head and the mark lost, it is even the later one.
  const wasCommitted = earlier.has(HEAD) || earlier.has(logKey(0));
  const previous = wasCommitted ? await salvageSlot(earlier, { ...context, older: null }) : null;
  const readable = await salvageSlot(keys[latestSlot], { ...context, older: previous });
  return { readable, previous, latestSlot, generation };
}

/** Makes the chosen data the planner. What was readable and not chosen becomes a kept copy. */
export async function rebuild(
  disk: Disk,
  wreck: Wreck,
  chosen: Data,
  pace: Pace = UNPACED,
): Promise<SaveFile> {
  const { readable, previous, latestSlot } = wreck;
  // The slot that the choice came from is the last to go, so that a kill leaves it on offer.
  const source = chosen === readable ? latestSlot : otherSlot(latestSlot);
  // Skipping a generation keeps the slots taking turns.
  const generation = wreck.generation + (source === latestSlot ? 0 : 1);
  const file = new SaveFile(disk, versionAfter(MIGRATIONS), { ...NOTHING_SAVED, slot: source, generation });
  for (const other of [previous, readable]) {
    if (other && other !== chosen) await keepCopy(file, other, async () => undefined);
  }
  await file.checkpoint(chosen, pace);
  await disk.wipe(source);
  return file;
}

/** Every stored key as it stands, for repair by hand. */
export async function rawDump(disk: Disk): Promise<string> {
  const areas = await Promise.all(
    AREAS.map(async (area) => [area, Object.fromEntries(await disk.readAll(area))]),
  );
  return JSON.stringify(Object.fromEntries(areas), null, 1);
}
