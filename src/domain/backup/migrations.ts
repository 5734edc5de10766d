/** Tables of rows as some version of the app wrote them, not yet checked. */
export type RawTables = Readonly<Record<string, unknown>>;
export type Migration = (tables: RawTables) => RawTables;

/**
 * Step n turns version n into version n + 1, for the save file and backups alike. Any change to a schema
 * needs a step, since rows are not checked on start. For a new field with a default, it returns its input.
 */
export const MIGRATIONS: readonly Migration[] = [];

export function versionAfter(migrations: readonly Migration[]): number {
  return migrations.length + 1;
}

export function migrate(tables: RawTables, from: number, migrations: readonly Migration[]): RawTables {
  return migrations.slice(from - 1).reduce((current, step) => step(current), tables);
}
