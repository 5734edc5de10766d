import { type Data, TABLE_NAMES } from '../data/data';
import type { Instant } from '../instant';
import { batchesOf } from './batches';
import { MIGRATIONS, versionAfter } from './migrations';
import { type Pace, UNPACED } from './pace';

export const BACKUP_APP = 'transfer-exam-study-planner';

export type Append = (text: string) => void;

/**
 * JSON with one row to a line, so that a person can find a row that an import names.
 * It is given out in pieces, since copying it as one string took longer than writing its rows.
 */
export async function writeBackup(
  data: Data,
  exportedAt: Instant,
  append: Append,
  pace: Pace = UNPACED,
): Promise<void> {
  const batches = batchesOf(data);
  let written = 0;
  append(JSON.stringify({ app: BACKUP_APP, version: versionAfter(MIGRATIONS), exportedAt }).slice(0, -1));
  for (const name of TABLE_NAMES) {
    append(`,\n"${name}":[`);
    for (const [index, [, rows]] of batches.filter(([table]) => table === name).entries()) {
      append(`${index > 0 ? ',' : ''}\n${rows.map((row) => JSON.stringify(row)).join(',\n')}`);
      await pace(written++ / batches.length);
    }
    append(']');
  }
  append('}\n');
}
