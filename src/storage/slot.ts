import * as v from 'valibot';

import { type Batch, batchesOf, dataFrom } from '@/domain/backup/batches';
import { countRecords } from '@/domain/backup/capacity';
import type { Pace } from '@/domain/backup/pace';
import type { Data } from '@/domain/data/data';
import { applyEntries, type Entry } from '@/domain/data/entries';

import type { Area, Disk, Keys } from './areas';
import { type Chunk, fromChunk, toChunk } from './chunk';

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const headSchema = v.object({
  generation: count,
  version: v.pipe(count, v.minValue(1)),
  chunks: count,
  records: count,
  /** The length of its rows as plain JSON. It only tells when to start measuring the backup's size. */
  characters: v.optional(count, 0),
  savedAt: v.number(),
  erased: v.boolean(),
});

export type Head = v.InferOutput<typeof headSchema>;

export const HEAD = 'head';
const chunkKey = (index: number): string => `rows/${index}`;
export const logKey = (index: number): string => `log/${index}`;
export const isLogKey = (key: string): boolean => key.startsWith('log/');

/** Undefined for text that is missing or is not JSON. */
export function parseStored(text: string | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

export function parseHead(text: string | undefined): Head | null {
  const head = v.safeParse(headSchema, parseStored(text));
  return head.success ? head.output : null;
}

/** Fills an area afresh. Its head comes last and commits it. Returns the characters of its rows. */
export async function writeSlot(
  disk: Disk,
  area: Area,
  data: Data,
  stamp: Pick<Head, 'generation' | 'version' | 'erased'>,
  pace: Pace,
): Promise<number> {
  await disk.wipe(area);
  const batches = batchesOf(data);
  let characters = 0;
  for (const [index, batch] of batches.entries()) {
    characters += JSON.stringify(batch).length;
    await disk.set(area, chunkKey(index), JSON.stringify(toChunk(batch)));
    await pace(index / batches.length);
  }
  const head: Head = {
    ...stamp,
    chunks: batches.length,
    records: countRecords(data),
    characters,
    savedAt: Date.now(),
  };
  await disk.set(area, HEAD, JSON.stringify(head));
  return characters;
}

export interface SlotContent {
  readonly batches: readonly Batch[];
  readonly logs: readonly (readonly Entry[])[];
}

/** Throws when a chunk or a log is missing or unparsable. */
export function parseSlot(keys: Keys, head: Head): SlotContent {
  const listsAt = (length: number, keyOf: (index: number) => string): unknown[] =>
    Array.from({ length }, (_, index) => {
      const list = parseStored(keys.get(keyOf(index)));
      if (!Array.isArray(list)) throw new Error(`${keyOf(index)} is missing or damaged`);
      return list;
    });
  const logCount = [...keys.keys()].filter(isLogKey).length;
  return {
    batches: (listsAt(head.chunks, chunkKey) as Chunk[]).map(fromChunk),
    logs: listsAt(logCount, logKey) as Entry[][],
  };
}

/** The data of a slot in the current version. Its rows were checked when they were written. */
export function replay({ batches, logs }: SlotContent): Data {
  return applyEntries(dataFrom(batches), logs.flat());
}
