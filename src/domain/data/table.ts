import type { GenericSchema } from 'valibot';

export interface Identified {
  readonly id: string;
}

export type Bucket<Row> = ReadonlyMap<string, Row>;
/** Rows by bucket and then by id, so that a change copies one bucket and not the table. */
export type Table<Row> = ReadonlyMap<string, Bucket<Row>>;

/** A field that holds the id of another row, or a map keyed by such ids. */
export interface Reference {
  readonly table: string;
  readonly onDelete: 'cascade' | 'clear' | 'refuse';
}

export interface TableSpec<Input, Row> {
  readonly schema: GenericSchema<Input, Row>;
  readonly references?: { readonly [Field in keyof Row]?: Reference };
  bucketOf?(row: Row): string;
}

export function defineTable<Input, Row extends Identified>(
  spec: TableSpec<Input, Row>,
): TableSpec<Input, Row> {
  return spec;
}

/** Remembers a result for as long as its argument, a table or a bucket, lives unchanged. */
export function perObject<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const results = new WeakMap<Key, Value>();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key) as Value;
  };
}

const NO_ROWS: readonly never[] = [];
const listBucket = perObject((bucket: Bucket<unknown>) => [...bucket.values()]);
const listTable = perObject((table: Table<unknown>) => [...table.values()].flatMap(listBucket));

/** In no set order. The same array while the table is unchanged, so it is safe in a selector. */
export function allRows<Row>(table: Table<Row>): readonly Row[] {
  return listTable(table) as Row[];
}

/** In no set order. The same array while the bucket is unchanged. */
export function bucketRows<Row>(table: Table<Row>, key: string): readonly Row[] {
  const bucket = table.get(key);
  return bucket ? (listBucket(bucket) as Row[]) : NO_ROWS;
}

export function rowById<Row>(table: Table<Row>, id: string | null): Row | undefined {
  if (id === null) return undefined;
  for (const bucket of table.values()) {
    const row = bucket.get(id);
    if (row) return row;
  }
  return undefined;
}

export function countRows(table: Table<unknown>): number {
  let count = 0;
  for (const bucket of table.values()) count += bucket.size;
  return count;
}
