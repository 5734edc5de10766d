import type { Batch } from '@/domain/backup/batches';
import type { TableName } from '@/domain/data/data';
import type { Identified } from '@/domain/data/table';

type Fields = Record<string, unknown>;
/** A field's distinct values, and which of them each row has. Without picks, they are one to a row. */
type Column = readonly [field: string, values: readonly unknown[], picks?: readonly (number | null)[]];
/**
 * A batch as it is stored. With columns, only its first row is spelled out, and the others are that row with
 * each column's value put in. That is a third of the text, which start-up has to fetch and parse.
 */
export type Chunk = readonly [table: TableName, rows: readonly Identified[], columns?: readonly Column[]];

function columnOf(field: string, rows: readonly Fields[]): Column | null {
  const values: unknown[] = [];
  const places = { plain: new Map<unknown, number>(), nested: new Map<unknown, number>() };
  const picks = rows.map(({ [field]: value }) => {
    if (value === undefined) return null;
    const nested = typeof value === 'object' && value !== null;
    const known = nested ? places.nested : places.plain;
    const key = nested ? JSON.stringify(value) : value;
    const place = known.get(key) ?? values.push(value) - 1;
    known.set(key, place);
    return place;
  });
  if (picks.every((pick) => pick === picks[0])) return null;
  return values.length === rows.length ? [field, values] : [field, values, picks];
}

export function toChunk([table, rows]: Batch): Chunk {
  const fields = new Set<string>();
  for (const row of rows) for (const field in row) fields.add(field);
  const columns = [...fields]
    .map((field) => columnOf(field, rows as readonly object[] as Fields[]))
    .filter((column) => column !== null);
  return columns.length > 0 ? [table, rows.slice(0, 1), columns] : [table, rows];
}

/** Throws when the columns do not fit together. */
export function fromChunk([table, spelled, columns]: Chunk): Batch {
  if (!columns) return [table, spelled];
  const [first] = spelled;
  const ids = columns.find(([field]) => field === 'id')?.[1];
  if (!first || !ids) throw new Error(`A chunk of ${table} has no rows`);

  const rows: Fields[] = ids.map(() => ({ ...first }));
  for (const [field, values, picks] of columns) {
    if ((picks ?? values).length !== rows.length) throw new Error(`${table}.${field} has lost its length`);
    let index = 0;
    for (const row of rows) {
      const pick = picks ? picks[index] : index;
      index++;
      if (pick === null) delete row[field];
      else if ((row[field] = values[pick ?? NaN]) === undefined)
        throw new Error(`${table}.${field} has lost a value`);
    }
  }
  return [table, rows as object[] as Identified[]];
}
