import type { InferInput, InferOutput } from 'valibot';

import { examTables } from '../exams/schema';
import { mistakeTables } from '../mistakes/schema';
import { progressTables } from '../progress/schema';
import { settingsTables } from '../settings/schema';
import { subjectTables } from '../subjects/schema';
import { targetTables } from '../targets/schema';
import { taskTables } from '../tasks/schema';
import { timeTables } from '../time/schema';
import type { Identified, Reference, Table, TableSpec } from './table';

const TABLES = {
  ...subjectTables,
  ...progressTables,
  ...taskTables,
  ...timeTables,
  ...mistakeTables,
  ...examTables,
  ...targetTables,
  ...settingsTables,
};

export type TableName = keyof typeof TABLES;
export type RowOf<Name extends TableName> = InferOutput<(typeof TABLES)[Name]['schema']>;
/** A row before its defaults are filled in. */
export type RowInput<Name extends TableName> = InferInput<(typeof TABLES)[Name]['schema']>;
/** Everything that a student has recorded. Never changed in place. */
export type Data = { readonly [Name in TableName]: Table<RowOf<Name>> };

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
export const EMPTY_DATA = TABLE_NAMES.reduce((data, name) => ({ ...data, [name]: new Map() }), {} as Data);

/** A table's rules, for code that treats all tables alike. */
export function specOf(name: TableName): TableSpec<unknown, Identified> {
  return TABLES[name];
}

export function tableOf(data: Data, name: TableName): Table<Identified> {
  return data[name];
}

export interface Link {
  readonly from: TableName;
  readonly field: string;
  readonly to: TableName;
  readonly onDelete: Reference['onDelete'];
}

export const LINKS: readonly Link[] = TABLE_NAMES.flatMap((from) =>
  Object.entries(specOf(from).references ?? {}).map(([field, { table, onDelete }]) => ({
    from,
    field,
    to: table as TableName,
    onDelete,
  })),
);
