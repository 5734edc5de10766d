import { type Data, LINKS, type RowInput, specOf, TABLE_NAMES, type TableName, tableOf } from '../data/data';
import { pointsAtAny, withoutLinkTo } from '../data/references';
import { type Identified, rowById } from '../data/table';
import { parse } from '../fields';
import type { Instant } from '../instant';
import { nextColour } from '../palette';
import { isProblem } from '../problem';
import type { RawTables } from './migrations';
import { readTables, Refusal } from './read-tables';

type Rows = Record<TableName, Map<string, Identified>>;

export interface SalvageContext {
  /** Where a lost subject, reason or school is looked for first. */
  readonly older: Data | null;
  /** What to call one that is found nowhere. */
  readonly standInName: string;
  readonly now: Instant;
}

/** A year of records hangs from a few such rows, so a lost one is replaced and its records stay. */
const STAND_INS: { [Name in TableName]?: (id: string, name: string, now: Instant) => RowInput<Name> } = {
  subjects: (id, name) => ({ id, name, colour: nextColour([]) }),
  mistakeReasons: (id, label) => ({ id, label }),
  targetSchools: (id, customName, createdAt) => ({ id, customName, themeColor: nextColour([]), createdAt }),
};

function putIfValid(rows: Rows, name: TableName, raw: unknown): boolean {
  const row = parse(specOf(name).schema, raw);
  if (!isProblem(row)) rows[name].set(row.id, row);
  return !isProblem(row);
}

function mendReferences(rows: Rows, replacementFor: (name: TableName, id: string) => unknown): void {
  for (const link of LINKS) {
    for (const row of rows[link.from].values()) {
      const lost = new Set<string>();
      pointsAtAny(row, link, (id) => {
        if (!rows[link.to].has(id) && !putIfValid(rows, link.to, replacementFor(link.to, id))) lost.add(id);
        return false;
      });
      if (lost.size > 0 && !putIfValid(rows, link.from, withoutLinkTo(row, link, lost))) {
        rows[link.from].delete(row.id);
      }
    }
  }
}

/** The most that can be kept of damaged tables, as data that passes every check of an import. */
export async function salvage(tables: RawTables, { older, standInName, now }: SalvageContext): Promise<Data> {
  const rows = Object.fromEntries(TABLE_NAMES.map((name) => [name, new Map()])) as Rows;
  for (const name of TABLE_NAMES) {
    const list = tables[name];
    if (Array.isArray(list)) for (const raw of list) putIfValid(rows, name, raw);
  }

  const refused = new Set<string>();
  let standIns = 0;
  const replacementFor = (name: TableName, id: string): unknown => {
    const standIn = STAND_INS[name];
    if (!standIn) return null;
    const earlier = older && !refused.has(id) ? rowById(tableOf(older, name), id) : undefined;
    return earlier ?? standIn(id, `${standInName} ${++standIns}`, now);
  };

  // Lost changes can also leave rows that are sound alone but not together, such as a loop in a tree.
  for (;;) {
    mendReferences(rows, replacementFor);
    const checked = await readTables(
      Object.fromEntries(TABLE_NAMES.map((name) => [name, [...rows[name].values()]])),
    );
    if (!(checked instanceof Refusal)) return checked.data;
    if (!checked.place?.id) throw new Error(`Nothing can be salvaged: ${checked.problem.code}`);
    refused.add(checked.place.id);
    rows[checked.place.table].delete(checked.place.id);
  }
}
