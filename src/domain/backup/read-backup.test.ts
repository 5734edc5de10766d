import fc from 'fast-check';

import { accepted, fileOf, fixture } from '@tests/support/backups';
import { ENGLISH, NOW } from '@tests/support/data';
import { rowsOf } from '@tests/support/memory-disk';

import { backupText } from '../../../scripts/backup-text';
import { inOrder } from '../data/order';
import { allRows } from '../data/table';
import { LIMITS } from '../limits';
import { CORE_TABLES, readBackup } from './read-backup';
import { Refusal } from './read-tables';

const TEXT = fixture('backup-v1.json');
const JSON_VALUE = JSON.parse(TEXT);

function backupWith(fields: object) {
  const empty = Object.fromEntries(CORE_TABLES.map((name) => [name, []]));
  return JSON.stringify({
    app: 'transfer-exam-study-planner',
    version: 1,
    exportedAt: NOW,
    ...empty,
    ...fields,
  });
}

async function refusalOf(content: string | Uint8Array) {
  const result = await readBackup(fileOf(content));
  if (!(result instanceof Refusal)) throw new Error('The file was accepted');
  return { code: result.problem.code, field: result.problem.field, ...result.place };
}

const mock = (id: string, score = 70) => ({
  id,
  kind: 'mock',
  date: '2026-10-18',
  schoolId: null,
  year: null,
  score,
  maxScore: 100,
  subjectScores: {},
});
const node = (id: string, parentId: string | null) => ({
  id,
  subjectId: 'english',
  parentId,
  title: id,
  createdAt: NOW,
});
const session = (id: string, start: string, blocks: number) => ({
  id,
  subjectId: 'english',
  start,
  blocks,
  note: null,
});

describe('a backup as editors and other systems save it again', () => {
  const sortedKeys = (_: string, value: unknown) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).sort())
      : value;

  test.each([
    ['with a BOM and CRLF', `\uFEFF${TEXT.replaceAll('\n', '\r\n')}`],
    ['on one line', JSON.stringify(JSON_VALUE)],
    ['indented with tabs', JSON.stringify(JSON_VALUE, null, '\t')],
    ['with sorted keys', JSON.stringify(JSON_VALUE, sortedKeys)],
    ['with nulls left out', JSON.stringify(JSON_VALUE, (_, value) => value ?? undefined)],
    [
      'with Hangul escaped',
      TEXT.replace(/[^\0-~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`),
    ],
    ['with Hangul decomposed', TEXT.normalize('NFD')],
    ['with a space in its times', TEXT.replace(/(\d)T(\d)/g, '$1 $2')],
    ['with no colon in its offsets', TEXT.replace(/([+-]\d\d):00"/g, (_, hours) => `${hours}00"`)],
    ['with slashes escaped', TEXT.replaceAll('/', '\\/')],
    ['with whole numbers as decimals', TEXT.replace(/":(\d+)([,}])/g, '":$1.0$2')],
  ])('%s gives the same records', async (_, text) => {
    const { data, ignored } = await accepted(text);
    expect(rowsOf(data)).toEqual(rowsOf((await accepted(TEXT)).data));
    expect(ignored).toEqual([]);
  });

  test.each([
    ['UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
    [
      'CP949',
      Buffer.concat([Buffer.from('{"name":"'), Buffer.from([0xbf, 0xb5, 0xbe, 0xee]), Buffer.from('"}')]),
    ],
  ])('in %s is refused for its encoding, not read as broken letters', async (_, bytes) => {
    expect(await refusalOf(bytes)).toMatchObject({ code: 'notUtf8' });
  });

  test('cut at any byte is refused as cut short', async () => {
    const bytes = Buffer.from(TEXT.trimEnd());
    for (let length = 1; length < bytes.length; length++) {
      expect((await refusalOf(bytes.subarray(0, length))).code).toBe('fileCutShort');
    }
  });
});

test.each([
  ['an empty file', '', 'fileEmpty'],
  ['only a BOM and spaces', '\uFEFF \r\n', 'fileEmpty'],
  ['{}', '{}', 'notABackup'],
  ['a list', '[]', 'notABackup'],
  ["another app's file", backupWith({ app: 'other' }), 'notABackup'],
  ['a spreadsheet', 'date,score\n2026-10-18,"70', 'notJson'],
  ['a newer version', backupWith({ version: 99 }), 'newerBackup'],
  ['no version', backupWith({ version: undefined }), 'invalid'],
  ['a missing list', backupWith({ tasks: undefined }), 'tableMissing'],
  ['a list of one written as its row', backupWith({ routines: { id: 'one' } }), 'tableMissing'],
  ['a list given twice', TEXT.replace('"tasks":', '"tasks":[],"tasks":'), 'repeatedKey'],
])('%s is refused', async (_, text, code) => {
  expect(await refusalOf(text)).toMatchObject({ code });
});

test.each([
  [
    { examRecords: [mock('a'), mock('b', 110)] },
    { code: 'scoreOverMax', table: 'examRecords', row: 2, id: 'b', field: 'score' },
  ],
  [{ examRecords: [mock('a'), mock('a')] }, { code: 'duplicateId', row: 2 }],
  [{ examRecords: [{ ...mock('a'), score: '70' }] }, { code: 'invalid', field: 'score' }],
  [{ examRecords: [{ ...mock('a'), date: '2026-02-30' }] }, { code: 'badDate', field: 'date' }],
  [
    { examRecords: [{ ...mock('a'), subjectScores: { gone: 5 } }] },
    { code: 'missingReference', field: 'subjectScores' },
  ],
  [{ tasks: [null] }, { code: 'invalid', table: 'tasks', row: 1, id: null }],
  [{ tasks: [{ id: 't', date: '2026-11-10', title: 'a'.repeat(201) }] }, { code: 'tooLong', field: 'title' }],
  [{ progressNodes: [node('a', 'gone')] }, { code: 'missingReference', id: 'a', field: 'parentId' }],
  [{ progressNodes: [node('a', null), node('b', 'c'), node('c', 'b')] }, { code: 'insideItself', row: 2 }],
  [
    { progressNodes: Array.from({ length: 13 }, (_, n) => node(`${n}`, n ? `${n - 1}` : null)) },
    { code: 'tooDeep', row: 13 },
  ],
  [
    {
      mistakeReasons: [
        { id: 'a', label: 'No time' },
        { id: 'b', label: 'no  TIME' },
      ],
    },
    { code: 'duplicateReason', row: 2 },
  ],
])('a bad row is refused with its cause and place (%#)', async (tables, refusal) => {
  expect(await refusalOf(backupWith({ subjects: [ENGLISH], ...tables }))).toMatchObject(refusal);
});

test.each([
  [2027, '2026-11-10', NOW, 'paperYear'],
  [2027, '2026-12-01', NOW, undefined],
  [2026, '2001-01-01', NOW, undefined],
  [2999, '2026-11-10', undefined, 'paperYear'],
])('a paper of %i, read on %s from a file of %s, gives %s', async (year, today, exportedAt, code) => {
  const examRecords = [mock('a'), { ...mock('b'), kind: 'past', schoolId: 'hanyang', year }];
  const result = await readBackup(fileOf(backupWith({ examRecords, exportedAt })), { today });
  const refusal = result instanceof Refusal ? [result.problem.code, result.place?.id] : undefined;
  expect(refusal).toEqual(code && [code, 'b']);
});

test('a letter or an escape that straddles two parts of a file is read whole', async () => {
  const text = backupWith({ subjects: [{ ...ENGLISH, name: '📚"]\\' }] });
  const start = Buffer.from(text).indexOf('📚');
  for (let inside = 1; inside <= 9; inside++) {
    const { data } = await accepted(' '.repeat(1_000_000 - start - inside) + text);
    expect(allRows(data.subjects)[0].name).toBe('📚"]\\');
  }
});

test('same-day exams with no order keep the order of the file', async () => {
  const { data } = await accepted(backupWith({ examRecords: [mock('z'), mock('a'), mock('m')] }));
  expect(inOrder(allRows(data.examRecords)).map(({ id }) => id)).toEqual(['z', 'a', 'm']);
});

test('sessions are read in the device zone, split at midnight, and count a cell once', async () => {
  const studySessions = [
    session('late', '2026-11-09T14:40:00Z', 5),
    session('under', '2026-11-10T00:20:00+09:00', 2),
  ];
  const { data } = await accepted(backupWith({ subjects: [ENGLISH], studySessions }));
  expect(allRows(data.studySessions).map(({ start, blocks }) => [start, blocks])).toEqual([
    ['2026-11-09T23:40:00+09:00', 2],
    ['2026-11-10T00:00:00+09:00', 3],
    ['2026-11-10T00:30:00+09:00', 1],
  ]);
});

test('any string is an id', async () => {
  const ids = ['__proto__', 'constructor', ' ', '0', '과목/1'];
  const subjectScores = Object.fromEntries(ids.map((id) => [id, 1]));
  const subjects = ids.map((id, order) => ({ ...ENGLISH, id, name: `${order}` }));
  const first = await accepted(backupWith({ subjects, examRecords: [{ ...mock('a'), subjectScores }] }));
  const { data } = await accepted(await backupText(first.data, NOW));
  expect(Object.keys(allRows(data.examRecords)[0].subjectScores).sort()).toEqual([...ids].sort());
});

test('lists and fields that the app does not know are named, not dropped in silence', async () => {
  const { ignored } = await accepted(backupWith({ diary: [], subjects: [{ ...ENGLISH, Archived: true }] }));
  expect(ignored).toEqual(['diary', 'subjects.Archived']);
});

test("an unknown field inside a target's date is named too, and a null there is a default", async () => {
  const target = {
    id: 't',
    themeColor: '#123456',
    createdAt: NOW,
    dates: [{ kind: 'apply', date: '2026-12-01', end_date: '2026-12-04' }],
    yearlyStats: [{ year: 2026, meanScore: 70, sdScore: null, maxScore: 100, sdEstimated: null }],
  };
  const { ignored } = await accepted(backupWith({ targetSchools: [target] }));
  expect(ignored).toEqual(['targetSchools.dates.end_date']);
});

test('any value in any field is refused, or gives records that export and import unchanged', async () => {
  const places = Object.entries(JSON_VALUE).flatMap(([table, rows]) =>
    Array.isArray(rows)
      ? rows.flatMap((row, index) => Object.keys(row).map((field) => ({ table, index, field })))
      : [],
  );
  const property = fc.asyncProperty(
    fc.constantFrom(...places),
    fc.jsonValue({ maxDepth: 2 }),
    async ({ table, index, field }, value) => {
      const json = JSON.parse(TEXT);
      json[table][index][field] = value;
      const result = await readBackup(fileOf(JSON.stringify(json)));
      if (result instanceof Refusal) expect(result.place).toBeDefined();
      else {
        const text = await backupText(result.data, NOW);
        expect(await backupText((await accepted(text)).data, NOW)).toBe(text);
      }
    },
  );
  await fc.assert(property, { numRuns: 1000 });
});

describe('past a limit', () => {
  test('a file that is too large is never read', async () => {
    const read = jest.fn();
    expect(await readBackup({ size: LIMITS.backupBytes + 1, read })).toMatchObject({
      problem: { code: 'fileTooLarge' },
    });
    expect(read).not.toHaveBeenCalled();
  });

  test('reading stops at the part in which a limit is passed', async () => {
    const file = fileOf(`{"tasks":[${'{},'.repeat(LIMITS.rows * 10)}{}]}`);
    const read = jest.spyOn(file, 'read');
    expect(await readBackup(file)).toMatchObject({ problem: { code: 'tooManyRows' } });
    expect(read.mock.calls).toEqual([[0, 1_000_000]]);
  });

  test.each([
    ['too many rows', () => `{"tasks":[${'{},'.repeat(LIMITS.rows * 3)}{}]}`, 'tooManyRows'],
    ['endless nesting', () => '['.repeat(1_000_000), 'fileTooComplex'],
    ['millions of parts in one row', () => `{"tasks":[[${'[],'.repeat(5_100_000)}[]]]}`, 'fileTooComplex'],
  ])('%s are refused before anything is built from them', async (_, make, code) => {
    const parse = jest.spyOn(JSON, 'parse');
    const refusal = await refusalOf(make());
    const parsed = parse.mock.calls.length;
    parse.mockRestore();
    expect([refusal.code, parsed]).toEqual([code, 0]);
  });
});
