import { type Data, EMPTY_DATA, specOf, TABLE_NAMES, type TableName, tableOf } from '../data/data';
import type { Identified } from '../data/table';

export const BATCH_ROWS = 500;

export type Batch = readonly [table: TableName, rows: readonly Identified[]];

/** Every row, table by table, in batches of at most `BATCH_ROWS`. */
export function batchesOf(data: Data): Batch[] {
  return TABLE_NAMES.flatMap((name) => {
    const rows = [...tableOf(data, name).values()].flatMap((bucket) => [...bucket.values()]);
    return Array.from({ length: Math.ceil(rows.length / BATCH_ROWS) }, (_, index): Batch => [
      name,
      rows.slice(index * BATCH_ROWS, (index + 1) * BATCH_ROWS),
    ]);
  });
}

/** Puts trusted rows with distinct ids into their buckets, in one pass. */
export function dataFrom(batches: readonly Batch[]): Data {
  const tables = new Map(TABLE_NAMES.map((name) => [name, new Map<string, Map<string, Identified>>()]));
  for (const [name, rows] of batches) {
    const table = tables.get(name);
    if (!table) throw new Error(`Unknown table: ${name}`);
    const spec = specOf(name);
    // Stored rows come bucket by bucket, so most need no look-up.
    let lastKey: string | undefined;
    let bucket = new Map<string, Identified>();
    for (const row of rows) {
      const key = spec.bucketOf?.(row) ?? '';
      if (key !== lastKey) {
        lastKey = key;
        bucket = table.get(key) ?? new Map();
        table.set(key, bucket);
      }
      bucket.set(row.id, row);
    }
  }
  return { ...EMPTY_DATA, ...Object.fromEntries(tables) };
}
