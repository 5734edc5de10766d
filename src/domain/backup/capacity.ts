import { type Data, TABLE_NAMES, tableOf } from '../data/data';
import { entriesBetween } from '../data/entries';
import { danglingReference } from '../data/references';
import { type Bucket, countRows, type Identified, perObject } from '../data/table';
import { LIMITS } from '../limits';
import { Problem } from '../problem';

/** Room for a backup's header and table names. */
const ENVELOPE_BYTES = 4096;
export const MEGABYTE_LIMIT = { limit: LIMITS.backupBytes / 1_000_000 };

/** What the student has recorded: every row but the settings. */
export function countRecords(data: Data): number {
  return TABLE_NAMES.reduce((sum, name) => sum + countRows(data[name]), 0) - countRows(data.settings);
}

/** In a backup each row is followed by a comma, as in a JSON list, and also has a line of its own. */
function bytesOf(rows: readonly unknown[]): number {
  return new TextEncoder().encode(JSON.stringify(rows)).length + rows.length;
}

const bucketBytes = perObject((bucket: Bucket<Identified>) => bytesOf([...bucket.values()]));

function backupBytes(data: Data): number {
  const buckets = TABLE_NAMES.flatMap((name) => [...tableOf(data, name).values()]);
  return buckets.reduce((sum, bucket) => sum + bucketBytes(bucket), ENVELOPE_BYTES);
}

/** A ceiling on the backup of rows whose JSON is this long: UTF-8 takes at most three bytes a character. */
export function bytesAtMostFor(characters: number): number {
  return ENVELOPE_BYTES + 3 * characters;
}

export function tooManyRows(): Problem {
  return new Problem('tooManyRows', undefined, { limit: LIMITS.rows });
}

/** Measures all of the data. */
export function exceededLimit(data: Data): Problem | null {
  if (countRecords(data) > LIMITS.rows) return tooManyRows();
  return backupBytes(data) > LIMITS.backupBytes
    ? new Problem('plannerTooLarge', undefined, MEGABYTE_LIMIT)
    : null;
}

/**
 * Refuses a change after which the planner's own backup could not be imported, and otherwise gives the
 * new ceiling on its size. Only the changed rows are looked at, until the ceiling reaches the limit.
 */
export function checkImportable(before: Data, after: Data, bytesAtMost: number): number | Problem {
  const entries = entriesBetween(before, after);
  for (const [name, , row] of entries) {
    // A screen can hand back a row that it drew before an undo or a delete took what the row points at.
    const dangling = row && danglingReference(after, name, row);
    if (dangling) return dangling;
  }

  const ceiling = bytesAtMost + bytesOf(entries.map(([, , row]) => row));
  if (ceiling <= LIMITS.backupBytes && countRecords(after) <= LIMITS.rows) return ceiling;
  const grows = countRecords(after) > countRecords(before) || backupBytes(after) > backupBytes(before);
  return (grows ? exceededLimit(after) : null) ?? backupBytes(after);
}
