import { migrate, type Migration, type RawTables } from '@/domain/backup/migrations';
import { readTables, Refusal } from '@/domain/backup/read-tables';
import type { Data } from '@/domain/data/data';
import type { Entry } from '@/domain/data/entries';

import type { SlotContent } from './slot';

/** Replays a slot without the current schemas, whose tables and buckets an older version may not share. */
export function rawTablesOf({ batches, logs }: SlotContent): RawTables {
  const tables = new Map<string, Map<string, unknown>>();
  const written = batches.flatMap(([name, rows]) => rows.map((row): Entry => [name, row.id, row]));
  for (const [name, id, row] of [...written, ...logs.flat()]) {
    const table = tables.get(name) ?? new Map<string, unknown>();
    tables.set(name, table);
    if (row) table.set(id, row);
    else table.delete(id);
  }
  return Object.fromEntries([...tables].map(([name, rows]) => [name, [...rows.values()]]));
}

/** Takes an older slot through the same migrations and checks as an older backup. */
export async function upgrade(
  content: SlotContent,
  from: number,
  migrations: readonly Migration[],
): Promise<Data> {
  const checked = await readTables(migrate(rawTablesOf(content), from, migrations));
  if (checked instanceof Refusal) throw new Error(`The migration was refused: ${JSON.stringify(checked)}`);
  return checked.data;
}
