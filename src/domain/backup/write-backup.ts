import { type Data, TABLE_NAMES } from '../data/data';
import type { Instant } from '../instant';
import { batchesOf } from './batches';
import { MIGRATIONS, versionAfter } from './migrations';
import { type Pace, UNPACED } from './pace';

export const BACKUP_APP = 'transfer-exam-study-planner';

/** JSON with one row to a line, so that a person can find a row that an import names. */
export async function writeBackup(data: Data, exportedAt: Instant, pace: Pace = UNPACED): Promise<string> {
  const batches = batchesOf(data);
  const written = new Map(TABLE_NAMES.map((name) => [name, [] as string[]]));
  for (const [index, [name, rows]] of batches.entries()) {
    written.get(name)?.push(rows.map((row) => `\n${JSON.stringify(row)}`).join(','));
    await pace(index / batches.length);
  }
  const header = JSON.stringify({ app: BACKUP_APP, version: versionAfter(MIGRATIONS), exportedAt });
  const tables = [...written].map(([name, parts]) => `"${name}":[${parts.join(',')}]`);
  return `${[header.slice(0, -1), ...tables].join(',\n')}}\n`;
}
