import { apply, dataWith, ENGLISH, MATHS, refusalOf } from '@tests/support/data';
import { mock, paper } from '@tests/support/exams';

import { rowById } from '../data/table';
import { saveScore, type ScoreEntry } from './entry';
import { attemptNumber, attemptsAt } from './papers';
import { examsInOrder } from './records';

const data = dataWith({ subjects: [ENGLISH, MATHS] });
const entry = (more: Partial<ScoreEntry>): ScoreEntry => ({
  kind: 'mock',
  date: '2026-11-01',
  score: 80,
  maxScore: 100,
  subjects: [],
  ...more,
});
const past = (year: number | null, schoolId: string | null = 'hanyang') => ({
  kind: 'past' as const,
  schoolId,
  year,
});
const subjects = (english: number | null, maths: number | null, mathsMax: number | null = 50) => [
  { subjectId: 'english', score: english, max: 100 },
  { subjectId: 'maths', score: maths, max: mathsMax },
];
const saved = (more: Partial<ScoreEntry>, now?: string) =>
  rowById(apply(data, saveScore('new', entry(more)), now).examRecords, 'new');

test.each<[Partial<ScoreEntry>, string, string]>([
  [{ score: 110 }, 'scoreOverMax', 'score'],
  [{ score: -1 }, 'scoreNegative', 'score'],
  [{ score: null }, 'required', 'score'],
  [{ score: NaN }, 'notANumber', 'score'],
  [{ score: 0, maxScore: 0 }, 'maxNotPositive', 'maxScore'],
  [{ percentile: 101 }, 'outOfRange', 'percentile'],
  [{ date: '2026-02-30' }, 'badDate', 'date'],
  [{ date: '2062-11-01' }, 'dateInFuture', 'date'],
  [past(2025, null), 'paperNeedsSchoolAndYear', 'schoolId'],
  [past(null), 'paperNeedsSchoolAndYear', 'year'],
  [past(1999), 'paperYear', 'year'],
  [past(2027), 'paperYear', 'year'],
  [{ subjects: subjects(60, 51) }, 'scoreOverMax', 'subjects.1.score'],
  [{ subjects: subjects(60, 20, null) }, 'required', 'subjects.1.max'],
  [{ subjects: subjects(60, 30), maxScore: 150 }, 'scoresDontAddUp', 'score'],
  [{ subjects: subjects(60, 20) }, 'maximaDontAddUp', 'maxScore'],
])('%j is refused as %s', (more, code, field) => {
  expect(refusalOf(data, saveScore('new', entry(more)))).toMatchObject({ code, field });
});

test('a date in the coming months is saved', () => {
  expect(saved({ date: '2027-03-15' })).toMatchObject({ date: '2027-03-15' });
});

test('next year’s paper is allowed from December', () => {
  expect(saved(past(2027), '2026-12-01T00:10:00+09:00')).toMatchObject({ year: 2027 });
});

test('subjects supply an empty total, and one that was not sat is left out', () => {
  expect(saved({ score: null, maxScore: null, subjects: subjects(60.1, 20.2) })).toMatchObject({
    score: 80.3,
    maxScore: 150,
  });
  const { subjectScores, subjectMax } = saved({ subjects: subjects(80, null) })!;
  expect([subjectScores, subjectMax]).toEqual([{ english: 80 }, { english: 100 }]);
});

test('a mock keeps no school or year from the other half of the form', () => {
  expect(saved({ schoolId: 'hanyang', year: NaN })).toMatchObject({ schoolId: null, year: null });
});

test('a stored row that does not add up can be renamed, and keeps its total', () => {
  const figures = { score: 130, maxScore: 200 };
  const row = mock('2026-11-01', 0, {
    ...figures,
    subjectScores: { english: 85 },
    subjectMax: { english: 100 },
  });
  const before = dataWith({ subjects: [ENGLISH], examRecords: [row] });
  const after = apply(
    before,
    saveScore(row.id, entry({ ...figures, name: '11월', subjects: subjects(85, null) })),
  );
  expect(rowById(after.examRecords, row.id)).toMatchObject({ ...figures, name: '11월' });
});

test('exams of one day keep entry order, through an edit too', () => {
  const after = ['z', 'a', 'm', 'z'].reduce((before, id) => apply(before, saveScore(id, entry({}))), data);
  expect(examsInOrder(after.examRecords).map(({ id }) => id)).toEqual(['z', 'a', 'm']);
});

test('attempts are numbered by date, whenever they were entered', () => {
  const { examRecords } = dataWith({
    examRecords: [paper('2026-10-20', 2025, 90), paper('2026-10-10', 2025, 55)],
  });
  const attempts = attemptsAt(examRecords, 'hanyang', 2025);
  expect(attempts.map(({ score }) => score)).toEqual([55, 90]);
  expect(['2026-10-01', '2026-10-10', '2026-11-01'].map((date) => attemptNumber(attempts, date))).toEqual([
    1, 2, 3,
  ]);
  expect(attemptNumber(attempts, '2026-10-10', attempts[0])).toBe(1);
});
