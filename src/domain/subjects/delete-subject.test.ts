import { apply, dataWith, ENGLISH, MATHS, NOW, refusalOf } from '@tests/support/data';
import { mistakeOn, nodesOf } from '@tests/support/nodes';

import { allRows, countRows, rowById } from '../data/table';
import { subjectResult } from '../exams/records';
import { deleteSubject, subjectHistory } from './delete-subject';
import { addSubject, editSubject } from './subjects';

const ROWS = {
  subjects: [ENGLISH, MATHS],
  progressNodes: nodesOf('english', 'A', 'A/a1'),
  mistakeReasons: [
    { id: 'own', subjectId: 'english', label: 'Unknown word' },
    { id: 'lent', subjectId: 'english', label: 'Rushed' },
  ],
  mistakes: [mistakeOn('m1', 'english', 'a1', 'own'), mistakeOn('m2', 'maths', null, 'lent')],
  studySessions: [{ id: 's', subjectId: 'english', start: NOW, blocks: 9 }],
  examRecords: [
    {
      id: 'e',
      kind: 'mock' as const,
      date: '2026-11-01',
      score: 150,
      maxScore: 200,
      subjectScores: { english: 80, maths: 70 },
    },
  ],
  targetSchools: [
    {
      id: 't',
      customName: 'A대',
      themeColor: '#123456',
      createdAt: NOW,
      weights: { english: 40, maths: 60 },
    },
  ],
};

test('its history is what goes with it', () => {
  expect(subjectHistory(dataWith(ROWS), 'english')).toEqual({
    nodes: 2,
    mistakes: 1,
    reasons: 1,
    minutes: 90,
    timers: 0,
    exams: 1,
    weights: 1,
  });
});

test('it leaves exams and weights, and exam totals stay', () => {
  const data = apply(dataWith(ROWS), deleteSubject('english'));
  expect([data.progressNodes, data.studySessions, data.mistakes].map(countRows)).toEqual([0, 0, 1]);
  expect(rowById(data.examRecords, 'e')?.score).toBe(150);
  expect(rowById(data.examRecords, 'e')?.subjectScores).toEqual({ maths: 70 });
  expect(rowById(data.targetSchools, 't')?.weights).toEqual({ maths: 60 });
});

test('a subject that it leaves alone in an exam does not take the whole maximum', () => {
  const exam = rowById(apply(dataWith(ROWS), deleteSubject('english')).examRecords, 'e')!;
  expect(subjectResult(exam, 'maths')).toBeNull();
  expect(subjectResult({ ...exam, subjectMax: { maths: 100 } }, 'maths')).toMatchObject({
    score: 70,
    max: 100,
  });
});

test('its reason that another subject uses becomes shared', () => {
  const data = apply(dataWith(ROWS), deleteSubject('english'));
  expect(allRows(data.mistakeReasons)).toEqual([{ id: 'lent', subjectId: null, label: 'Rushed' }]);
});

test.each(['maths', null])('that reason takes in its namesake of subject %s', (subjectId) => {
  const before = dataWith({
    ...ROWS,
    mistakeReasons: [...ROWS.mistakeReasons, { id: 'twin', subjectId, label: 'rushed' }],
    mistakes: [...ROWS.mistakes, mistakeOn('m3', 'maths', null, 'twin')],
  });
  const data = apply(before, deleteSubject('english'));
  expect(allRows(data.mistakeReasons)).toEqual([{ id: 'lent', subjectId: null, label: 'Rushed' }]);
  expect(allRows(data.mistakes).map(({ reasonId }) => reasonId)).toEqual(['lent', 'lent']);
});

test('the name of an archived subject is refused with where to find it', () => {
  const data = apply(dataWith(ROWS), editSubject('maths', { archived: true }));
  expect(refusalOf(data, addSubject('new', ' 수학 ')).code).toBe('subjectArchived');
  expect(refusalOf(data, addSubject('new', '영어')).code).toBe('duplicateSubject');
});

test('either of two imported subjects with one name can be recoloured', () => {
  const data = dataWith({ subjects: [ENGLISH, { ...MATHS, name: ENGLISH.name }] });
  const recoloured = apply(data, editSubject('maths', { name: ENGLISH.name, colour: '#112233' }));
  expect(rowById(recoloured.subjects, 'maths')?.colour).toBe('#112233');
});
