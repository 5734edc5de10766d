import fc from 'fast-check';

import { apply, dataWith, ENGLISH, MATHS, NOW, refusalOf } from '@tests/support/data';

import { addDays } from '../day';
import { editRow, inSequence, removeRows, saveRows } from './change';
import { type Data, EMPTY_DATA, LINKS, TABLE_NAMES } from './data';
import { applyEntries, entriesBetween } from './entries';
import { allRows, countRows, rowById } from './table';

const task = (id: string, date: string, title = id) => ({ id, date, title });

test('every reference names a real table', () => {
  expect(LINKS.filter(({ to }) => !TABLE_NAMES.includes(to))).toEqual([]);
});

test('a row that changes month leaves its old bucket, and other buckets keep their identity', () => {
  const before = dataWith({ tasks: [task('a', '2026-10-31'), task('b', '2026-09-01')] });
  const after = apply(before, (data) => editRow(data, 'tasks', 'a', { date: '2026-11-01' }));
  expect([...after.tasks.keys()].sort()).toEqual(['2026-09', '2026-11']);
  expect(after.tasks.get('2026-09')).toBe(before.tasks.get('2026-09'));
  expect(entriesBetween(before, after)).toEqual([['tasks', 'a', rowById(after.tasks, 'a')]]);
});

test.each(['__proto__', 'constructor', ' '])('%p works as an id', (id) => {
  const data = dataWith({
    subjects: [{ ...ENGLISH, id }],
    examRecords: [
      { id, kind: 'mock', date: '2026-11-01', score: 5, maxScore: 10, subjectScores: { [id]: 5 } },
    ],
  });
  expect(Object.entries(rowById(data.examRecords, id)!.subjectScores)).toEqual([[id, 5]]);
});

test('a refusal names its field, and a sequence is all or nothing', () => {
  const problem = refusalOf(
    EMPTY_DATA,
    inSequence(
      (data) => saveRows(data, 'tasks', [task('a', '2026-11-10')]),
      (data) => saveRows(data, 'tasks', [task('b', '2026-11-10', '가'.repeat(201))]),
    ),
  );
  expect(problem).toEqual({ code: 'tooLong', field: 'title', params: { limit: 200 } });
});

test('a row cannot point at one that does not exist', () => {
  const session = { id: 's', subjectId: 'gone', start: NOW, blocks: 1 };
  expect(refusalOf(EMPTY_DATA, (data) => saveRows(data, 'studySessions', [session]))).toMatchObject({
    code: 'missingReference',
    field: 'subjectId',
  });
});

describe('removing', () => {
  const data = dataWith({
    subjects: [ENGLISH, MATHS],
    progressNodes: [{ id: 'n', subjectId: 'english', title: '문법', createdAt: NOW }],
    tasks: [{ ...task('t', '2026-11-10'), nodeId: 'n' }],
    mistakeReasons: [{ id: 'r', subjectId: 'english', label: '단어 모름' }],
    mistakes: [{ id: 'm', subjectId: 'english', reasonId: 'r', createdAt: NOW }],
    examRecords: [
      {
        id: 'e',
        kind: 'mock',
        date: '2026-11-01',
        score: 90,
        maxScore: 200,
        subjectScores: { english: 50, maths: 40 },
      },
    ],
  });

  test('a subject takes its own rows and is cleared from the rest', () => {
    const after = apply(data, (current) => removeRows(current, 'subjects', ['english']));
    expect([after.progressNodes, after.mistakeReasons, after.mistakes].map(countRows)).toEqual([0, 0, 0]);
    expect(rowById(after.tasks, 't')?.nodeId).toBeNull();
    expect(rowById(after.examRecords, 'e')).toMatchObject({ score: 90, subjectScores: { maths: 40 } });
  });

  test('a row that others need is refused', () => {
    expect(refusalOf(data, (current) => removeRows(current, 'mistakeReasons', ['r'])).code).toBe('inUse');
  });
});

test('the entries between two states turn one into the other', () => {
  const tasks = fc.uniqueArray(
    fc.record({
      id: fc.constantFrom(...'abcdefgh'),
      date: fc.nat(90).map((days) => addDays('2026-09-01', days)),
      title: fc.constantFrom('단어', '독해'),
    }),
    { selector: ({ id }) => id },
  );
  const listed = (data: Data) => [...allRows(data.tasks)].sort((a, b) => a.id.localeCompare(b.id));
  fc.assert(
    fc.property(tasks, tasks, (first, second) => {
      const [before, after] = [dataWith({ tasks: first }), dataWith({ tasks: second })];
      expect(listed(applyEntries(before, entriesBetween(before, after)))).toEqual(listed(after));
    }),
  );
});
