import { accepted } from '@tests/support/backups';
import { apply, dataWith, ENGLISH, NOW } from '@tests/support/data';

import { backupText } from '../../../scripts/backup-text';
import { type Change, putRows, removeRows } from '../data/change';
import { type Data, EMPTY_DATA } from '../data/data';
import { allRows } from '../data/table';
import { LIMITS } from '../limits';
import { isProblem } from '../problem';
import { addTask } from '../tasks/add-task';
import { bytesAtMostFor, checkImportable, countRecords } from './capacity';

jest.mock('../limits', () => ({
  LIMITS: { ...jest.requireActual('../limits').LIMITS, rows: 100, backupBytes: 40_000 },
}));

const removeOne: Change = (data) => removeRows(data, 'tasks', [allRows(data.tasks)[0].id]);

function fill(title: string) {
  let data: Data = EMPTY_DATA;
  let ceiling = bytesAtMostFor(0);
  for (;;) {
    const next = apply(data, addTask({ date: '2026-11-10', title }));
    const size = checkImportable(data, next, ceiling);
    if (isProblem(size)) return { data, ceiling, code: size.code };
    [data, ceiling] = [next, size];
  }
}

test('a planner takes exactly as many records as an import does', async () => {
  const { data, code } = fill('a');
  expect([countRecords(data), code]).toEqual([LIMITS.rows, 'tooManyRows']);
  expect(countRecords((await accepted(await backupText(data, NOW))).data)).toBe(LIMITS.rows);
});

test('a planner fills up just short of the largest backup, in bytes and not characters', async () => {
  const { data, ceiling, code } = fill('가'.repeat(200));
  const text = await backupText(data, NOW);
  expect(code).toBe('plannerTooLarge');
  expect(Buffer.byteLength(text)).toBeGreaterThan(LIMITS.backupBytes - 5000);
  expect(countRecords((await accepted(text)).data)).toBe(countRecords(data));
  expect(checkImportable(data, apply(data, removeOne), ceiling)).toEqual(expect.any(Number));
});

test('a ceiling that has only drifted up refuses nothing', () => {
  const next = apply(EMPTY_DATA, addTask({ date: '2026-11-10', title: 'a' }));
  expect(checkImportable(EMPTY_DATA, next, LIMITS.backupBytes)).toBeLessThan(5000);
});

test('a row that was drawn before its syllabus item was deleted cannot be written back', () => {
  const drawn = dataWith({
    subjects: [ENGLISH],
    progressNodes: [{ id: 'leaf', subjectId: ENGLISH.id, title: '시제', createdAt: NOW }],
    tasks: [{ id: 'task', date: '2026-11-10', title: '시제', nodeId: 'leaf' }],
  });
  const before = apply(drawn, (data) => removeRows(data, 'progressNodes', ['leaf']));
  const after = putRows(before, 'tasks', allRows(drawn.tasks));
  expect(checkImportable(before, after, 0)).toMatchObject({ code: 'missingReference', field: 'nodeId' });
});
