import { type Data, specOf, TABLE_NAMES, type TableName, tableOf } from './data';
import type { Bucket, Identified, Table } from './table';

/** One row written, or removed when it is null. */
export type Entry = readonly [table: TableName, id: string, row: Identified | null];

function applyToTable(name: TableName, table: Table<Identified>, entries: Entry[]): Table<Identified> {
  const spec = specOf(name);
  const next = new Map(table);
  const copies = new Map<string, Map<string, Identified>>();
  const writable = (key: string): Map<string, Identified> => {
    const copy = copies.get(key) ?? new Map(next.get(key));
    copies.set(key, copy);
    next.set(key, copy);
    return copy;
  };

  for (const [, id, row] of entries) {
    const home = row && (spec.bucketOf?.(row) ?? '');
    if (home === null || !next.get(home)?.has(id)) {
      for (const [key, bucket] of next) if (bucket.has(id)) writable(key).delete(id);
    }
    if (row && home !== null) writable(home).set(id, row);
  }
  for (const [key, copy] of copies) if (copy.size === 0) next.delete(key);
  return next;
}

/** Writes trusted entries in order. Tables and buckets that they do not touch keep their identity. */
export function applyEntries(data: Data, entries: readonly Entry[]): Data {
  if (entries.length === 0) return data;
  const next: Record<TableName, Table<Identified>> = { ...data };
  for (const name of TABLE_NAMES) {
    const own = entries.filter(([table]) => table === name);
    if (own.length > 0) next[name] = applyToTable(name, next[name], own);
  }
  return next as Data;
}

/** The rows of one table that the other lacks, or holds in another version. */
function rowsNotIn(table: Table<Identified>, other: Table<Identified>): Bucket<Identified> {
  const rows = new Map<string, Identified>();
  for (const [key, bucket] of table) {
    const counterpart = other.get(key);
    if (bucket === counterpart) continue;
    bucket.forEach((row, id) => {
      if (counterpart?.get(id) !== row) rows.set(id, row);
    });
  }
  return rows;
}

/** The entries that turn one state into another, found by reference in the buckets that differ. */
export function entriesBetween(before: Data, after: Data): Entry[] {
  return TABLE_NAMES.filter((name) => before[name] !== after[name]).flatMap((name) => {
    const written = rowsNotIn(tableOf(after, name), tableOf(before, name));
    const replaced = rowsNotIn(tableOf(before, name), tableOf(after, name));
    return [
      ...[...replaced.keys()].filter((id) => !written.has(id)).map((id): Entry => [name, id, null]),
      ...[...written].map(([id, row]): Entry => [name, id, row]),
    ];
  });
}
