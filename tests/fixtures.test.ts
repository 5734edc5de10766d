import { MIGRATIONS, versionAfter } from '@/domain/backup/migrations';
import { specOf, TABLE_NAMES } from '@/domain/data/data';
import { accepted, fixture, opened } from '@tests/support/backups';
import { NOW } from '@tests/support/data';
import { MemoryDisk, rowsOf } from '@tests/support/memory-disk';

import { backupText } from '../scripts/backup-text';

const CURRENT = versionAfter(MIGRATIONS);
const VERSIONS = Array.from({ length: CURRENT }, (_, index) => index + 1);

interface Schema {
  entries?: Record<string, Schema>;
  wrapped?: Schema;
  item?: Schema;
  default?: unknown;
}

/** The paths of a schema's fields for which the values hold nothing but the default. */
function unusedFields(schema: Schema, values: unknown[], path: string): string[] {
  const fallback = typeof schema.default === 'function' ? schema.default() : schema.default;
  const used = values.filter((value) => value != null && JSON.stringify(value) !== JSON.stringify(fallback));
  if (used.length === 0) return [path];
  if (schema.wrapped) return unusedFields(schema.wrapped, used, path);
  if (schema.item) return unusedFields(schema.item, used.flat(), path);
  return Object.entries(schema.entries ?? {}).flatMap(([field, inner]) =>
    unusedFields(
      inner,
      used.map((value) => Reflect.get(value as object, field)),
      `${path}.${field}`,
    ),
  );
}

test('the current fixture uses every table and field', () => {
  const backup = JSON.parse(fixture(`backup-v${CURRENT}.json`));
  const unused = TABLE_NAMES.flatMap((name) =>
    unusedFields(specOf(name).schema as Schema, backup[name] ?? [], name),
  );
  expect(unused).toEqual([]);
});

test('the current fixture exports again byte for byte', async () => {
  const text = fixture(`backup-v${CURRENT}.json`);
  expect(await backupText((await accepted(text)).data, NOW)).toBe(text);
});

// Stored rows are not checked on start, so this fails for a schema that changed without a migration.
test.each(VERSIONS)('the save file and the backup of version %i give the same records', async (version) => {
  const backup = await accepted(fixture(`backup-v${version}.json`));
  const file = await opened(new MemoryDisk(JSON.parse(fixture(`save-file-v${version}.json`))));
  expect(backup.ignored).toEqual([]);
  expect(rowsOf(file.position.data)).toEqual(rowsOf(backup.data));
});
