import { type Change, saveRows } from '@/domain/data/change';
import { type Data, EMPTY_DATA, type RowInput, TABLE_NAMES, type TableName } from '@/domain/data/data';
import { applyEntries } from '@/domain/data/entries';
import { isProblem, type Problem } from '@/domain/problem';

/** A Tuesday evening in Seoul. */
export const NOW = '2026-11-10T21:00:00+09:00';

export type Rows = { [Name in TableName]?: RowInput<Name>[] };

let ids = 0;

function outcomeOf(data: Data, change: Change, now: string) {
  return change(data, { now, today: now.slice(0, 10), newId: () => `id-${++ids}` });
}

/** Applies a change that must be accepted. */
export function apply(data: Data, change: Change, now = NOW): Data {
  const outcome = outcomeOf(data, change, now);
  if (isProblem(outcome)) throw new Error(`Refused: ${JSON.stringify(outcome)}`);
  return outcome;
}

/** Applies a change that must be refused. */
export function refusalOf(data: Data, change: Change, now = NOW): Problem {
  const outcome = outcomeOf(data, change, now);
  if (!isProblem(outcome)) throw new Error('The change was accepted');
  return outcome;
}

/** Data from rows as a backup has them, through the real schemas. */
export function dataWith(rows: Rows): Data {
  // Tables may point at one another in any order, so every row is there before any is checked.
  const unchecked = applyEntries(
    EMPTY_DATA,
    TABLE_NAMES.flatMap((name) => (rows[name] ?? []).map((row) => [name, row.id, row] as const)),
  );
  return TABLE_NAMES.reduce(
    (data, name) => apply(data, (current) => saveRows(current, name, rows[name] ?? [])),
    unchecked,
  );
}

export const ENGLISH = { id: 'english', name: '영어', colour: '#3D7BF0', order: 0 };
export const MATHS = { id: 'maths', name: '수학', colour: '#F0654F', order: 1 };
