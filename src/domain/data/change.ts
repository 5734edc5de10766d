import type { Day } from '../day';
import { parse } from '../fields';
import type { Instant } from '../instant';
import { isProblem, Problem } from '../problem';
import { type Data, LINKS, type RowInput, type RowOf, specOf, type TableName, tableOf } from './data';
import { applyEntries, type Entry } from './entries';
import { danglingReference, pointsAtAny, withoutLinkTo } from './references';
import { allRows, type Identified, rowById } from './table';

export interface ChangeContext {
  readonly now: Instant;
  /** Follows the "Day starts at" setting. */
  readonly today: Day;
  readonly newId: () => string;
}

export type Outcome = Data | Problem;
/** One user action: it gives new data, or says why not. */
export type Change = (data: Data, context: ChangeContext) => Outcome;

/** Fields as a form has them: an empty one is null, and the schema decides whether it may be. */
export type Draft<Name extends TableName> = {
  readonly [Field in keyof RowInput<Name>]: RowInput<Name>[Field] | null;
};

/** Several changes as one, all or nothing. */
export function inSequence(...changes: Change[]): Change {
  return (data, context) =>
    changes.reduce<Outcome>(
      (outcome, change) => (isProblem(outcome) ? outcome : change(outcome, context)),
      data,
    );
}

/** Writes rows that are already valid, such as stored rows with a flag turned. */
export function putRows<Name extends TableName>(data: Data, name: Name, rows: readonly RowOf<Name>[]): Data {
  return applyEntries(
    data,
    rows.map((row): Entry => [name, row.id, row]),
  );
}

/** Checks and cleans input, then adds its rows or replaces those with the same ids. */
export function saveRows<Name extends TableName>(
  data: Data,
  name: Name,
  drafts: readonly Draft<Name>[],
): Outcome {
  const rows: Identified[] = [];
  for (const draft of drafts) {
    const row = parse(specOf(name).schema, draft);
    if (isProblem(row)) return row;
    rows.push(row);
  }
  const next = putRows(data, name, rows as RowOf<Name>[]);
  for (const row of rows) {
    const problem = danglingReference(next, name, row);
    if (problem) return problem;
  }
  return next;
}

export function editRow<Name extends TableName>(
  data: Data,
  name: Name,
  id: string,
  fields: Partial<Draft<Name>>,
): Outcome {
  const row = rowById(tableOf(data, name), id);
  return row ? saveRows(data, name, [{ ...row, ...fields } as Draft<Name>]) : new Problem('missingReference');
}

/** Removes rows, and treats whatever points at them as its table's references say. */
export function removeRows(data: Data, name: TableName, ids: readonly string[]): Outcome {
  let next = data;
  const refusing: [TableName, Identified][] = [];

  const remove = (table: TableName, gone: ReadonlySet<string>): void => {
    if (gone.size === 0) return;
    next = applyEntries(
      next,
      [...gone].map((id): Entry => [table, id, null]),
    );
    for (const link of LINKS.filter(({ to }) => to === table)) {
      const users = allRows(tableOf(next, link.from)).filter((row) =>
        pointsAtAny(row, link, (id) => gone.has(id)),
      );
      if (link.onDelete === 'cascade') remove(link.from, new Set(users.map((row) => row.id)));
      else if (link.onDelete === 'refuse') users.forEach((row) => refusing.push([link.from, row]));
      else {
        next = applyEntries(
          next,
          users.map((row): Entry => [link.from, row.id, withoutLinkTo(row, link, gone)]),
        );
      }
    }
  };

  remove(name, new Set(ids));
  // Judged last, since the same cascade may have taken the rows that would refuse.
  return refusing.some(([table, row]) => rowById(tableOf(next, table), row.id)) ? new Problem('inUse') : next;
}
