import { type Data, LINKS, type RowOf, specOf, TABLE_NAMES, type TableName } from '../data/data';
import { pointsAtAny } from '../data/references';
import type { Identified } from '../data/table';
import { parse } from '../fields';
import { isProblem, Problem } from '../problem';
import { checkTree } from '../progress/check-tree';
import { labelKey } from '../text';
import { normaliseSessions } from '../time/normalise';
import { BATCH_ROWS, dataFrom } from './batches';
import type { RawTables } from './migrations';
import { type Pace, UNPACED } from './pace';

export interface RowPlace {
  readonly table: TableName;
  /** Counted from 1 within its table. */
  readonly row: number;
  readonly id: string | null;
  /** What the problem's field holds. */
  readonly value: unknown;
}

/** Why a whole set of records was refused, and the row that is the cause, if one is. */
export class Refusal {
  constructor(
    readonly problem: Problem,
    readonly place?: RowPlace,
  ) {}
}

export function isObject(value: unknown): value is Readonly<Record<string, unknown>> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function refusalAt(problem: Problem, table: TableName, index: number, row: unknown): Refusal {
  const id = isObject(row) && typeof row.id === 'string' ? row.id : null;
  const value = problem.field
    ?.split('.')
    .reduce<unknown>(
      (part, key) => (typeof part === 'object' && part ? Reflect.get(part, key) : undefined),
      row,
    );
  return new Refusal(problem, { table, row: index + 1, id, value });
}

function firstRepeat(keys: readonly string[]): number {
  const seen = new Set<string>();
  return keys.findIndex((key) => seen.size === seen.add(key).size);
}

/** Adds the path of each field that the schema left out, at any depth. A list's items share its path. */
function noteUnknownFields(raw: unknown, kept: unknown, path: string, found: Set<string>): void {
  if (Array.isArray(raw) && Array.isArray(kept)) {
    raw.forEach((item, index) => noteUnknownFields(item, kept[index], path, found));
  } else if (isObject(raw) && isObject(kept)) {
    for (const field in raw) {
      if (!Object.hasOwn(kept, field)) found.add(`${path}.${field}`);
      else if (typeof raw[field] === 'object' && raw[field] !== kept[field]) {
        noteUnknownFields(raw[field], kept[field], `${path}.${field}`, found);
      }
    }
  }
}

export interface CheckedTables {
  readonly data: Data;
  /** Fields that the app does not know and left out, as `table.field`. */
  readonly unknownFields: readonly string[];
}

/** Checks every row and reference of tables in the current version. An absent table is empty. */
export async function readTables(tables: RawTables, pace: Pace = UNPACED): Promise<CheckedTables | Refusal> {
  const lists = new Map<TableName, readonly unknown[]>();
  for (const name of TABLE_NAMES) {
    const list = tables[name] ?? [];
    if (!Array.isArray(list)) return new Refusal(new Problem('tableMissing', undefined, { table: name }));
    lists.set(name, list);
  }
  const total = [...lists.values()].reduce((sum, list) => sum + list.length, 0);
  const ids = new Map(
    [...lists].map(([name, list]) => [name, new Set(list.map((row) => isObject(row) && row.id))]),
  );

  const checked = new Map<TableName, readonly Identified[]>();
  const unknownFields = new Set<string>();
  let done = 0;
  for (const [name, list] of lists) {
    const links = LINKS.filter(({ from }) => from === name);
    const rows = new Map<string, Identified>();
    for (const [index, raw] of list.entries()) {
      if (!isObject(raw)) return refusalAt(new Problem('invalid'), name, index, raw);
      // Same-day exams keep their entry order, which a file without it gives by position.
      const input = name === 'examRecords' ? { ...raw, order: raw.order ?? index } : raw;
      const row = parse(specOf(name).schema, input);
      if (isProblem(row)) return refusalAt(row, name, index, raw);
      if (rows.has(row.id)) return refusalAt(new Problem('duplicateId', 'id'), name, index, raw);
      const broken = links.find((link) => pointsAtAny(row, link, (id) => !ids.get(link.to)?.has(id)));
      if (broken) return refusalAt(new Problem('missingReference', broken.field), name, index, raw);

      rows.set(row.id, row);
      noteUnknownFields(raw, row, name, unknownFields);
      if (++done % BATCH_ROWS === 0) await pace(done / total);
    }
    checked.set(name, [...rows.values()]);
  }

  const rowsOf = <Name extends TableName>(name: Name): readonly RowOf<Name>[] =>
    checked.get(name) as RowOf<Name>[];
  const fault = checkTree(rowsOf('progressNodes'));
  if (fault) {
    const index = rowsOf('progressNodes').findIndex(({ id }) => id === fault.id);
    return refusalAt(fault.problem, 'progressNodes', index, rowsOf('progressNodes')[index]);
  }
  const reasons = rowsOf('mistakeReasons');
  const repeat = firstRepeat(
    reasons.map(({ subjectId, label }) => JSON.stringify([subjectId, labelKey(label)])),
  );
  if (repeat >= 0)
    return refusalAt(new Problem('duplicateReason', 'label'), 'mistakeReasons', repeat, reasons[repeat]);

  checked.set('studySessions', normaliseSessions(rowsOf('studySessions')));
  return { data: dataFrom([...checked]), unknownFields: [...unknownFields] };
}
