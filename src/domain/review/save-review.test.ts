import fc from 'fast-check';

import { apply, dataWith, refusalOf } from '@tests/support/data';
import { NOTEBOOK } from '@tests/support/mistakes';

import { allRows } from '../data/table';
import { type Mark, MARKS, type Score } from './marking';
import { nextWithoutReason, onPaper, type Question, toggleMark } from './questions';
import { type Paper, saveReview, scoreOf } from './save-review';

const data = dataWith(NOTEBOOK);
const PAPER: Paper = {
  kind: 'past',
  date: '2026-11-10',
  schoolId: 'hanyang',
  year: 2024,
  subjectId: 'english',
  mixed: false,
  questionCount: 40,
  points: null,
  maxScore: null,
  penalty: null,
};
const sourceOf = (number: number) => `한양대 ${number}번`;

function question(number: number, mark: Mark = 'wrong', fields: Partial<Question> = {}): Question {
  return {
    number,
    mark,
    subjectId: 'english',
    nodeId: null,
    reason: { id: 'word' },
    note: '',
    points: '',
    ...fields,
  };
}

const THREE = [question(1), question(2, 'blank'), question(3, 'guessed')];

test.each<[string, Partial<Paper>, Question[], number, number]>([
  ['one point each', {}, THREE, 38, 40],
  ['points per question', { points: 2.5 }, THREE, 95, 100],
  ['a maximum shared equally', { maxScore: 100 }, THREE, 95, 100],
  ['a penalty spares blanks', { points: 2.5, penalty: 0.5 }, THREE, 94.5, 100],
  ['a penalty with its minus sign', { points: 2.5, penalty: -0.5 }, THREE, 94.5, 100],
  ['a question’s own points', { maxScore: 100 }, [question(1, 'wrong', { points: '3,5점' })], 96.5, 100],
  ['own points with no maximum', { points: 2 }, [question(1, 'wrong', { points: '4' })], 78, 82],
  ['the total stops at 0', { questionCount: 3, penalty: 5 }, THREE, 0, 3],
  ['no floating-point dust', { questionCount: 3, points: 0.1 }, [], 0.3, 0.3],
])('%s', (_, paper, questions, score, maxScore) => {
  expect(scoreOf({ ...PAPER, ...paper }, questions)).toEqual({ score, maxScore });
});

test('a score stays within its maximum, and one more miss never raises it', () => {
  const amount = fc.option(fc.integer({ min: 1, max: 400 }).map((quarters) => quarters / 4));
  const scheme = fc.record({ points: amount, maxScore: amount, penalty: amount });
  fc.assert(
    fc.property(
      scheme,
      fc.array(fc.constantFrom(...MARKS), { minLength: 1, maxLength: 40 }),
      (paper, marks) => {
        const all = marks.map((mark, index) => question(index + 1, mark));
        const after = scoreOf({ ...PAPER, ...paper }, all) as Score;
        const before = scoreOf({ ...PAPER, ...paper }, all.slice(1)) as Score;
        expect(after.score).toBeGreaterThanOrEqual(0);
        expect(after.score).toBeLessThanOrEqual(before.score);
        expect(before.score).toBeLessThanOrEqual(before.maxScore);
      },
    ),
  );
});

test('one change writes the score, its mistakes and their new reasons', () => {
  const typed = { reason: { label: '숙어' } };
  const saved = apply(
    data,
    saveReview(PAPER, [question(7, 'wrong', typed), question(9, 'blank', typed)], sourceOf),
  );
  const [exam] = allRows(saved.examRecords);
  expect(exam).toMatchObject({
    year: 2024,
    score: 38,
    subjectScores: { english: 38 },
    subjectMax: { english: 40 },
  });
  expect(allRows(saved.mistakes)).toMatchObject([
    { source: '한양대 7번', examId: exam?.id },
    { source: '한양대 9번', examId: exam?.id },
  ]);
  expect(allRows(saved.mistakeReasons)).toHaveLength(NOTEBOOK.mistakeReasons.length + 1);
});

test('a mock of several subjects stores a total alone, and no school', () => {
  const saved = apply(
    data,
    saveReview({ ...PAPER, kind: 'mock', mixed: true, percentile: 91 }, THREE, sourceOf),
  );
  const [exam] = allRows(saved.examRecords);
  expect(exam).toMatchObject({ schoolId: null, year: null, percentile: 91 });
  expect(exam?.subjectScores).toEqual({});
});

test.each<[Partial<Paper>, Question[], string, string]>([
  [{ schoolId: null }, [], 'paperNeedsSchoolAndYear', 'schoolId'],
  [{ subjectId: null }, [], 'subjectNeeded', 'subjectId'],
  [{ questionCount: 0 }, [], 'outOfRange', 'questionCount'],
  [{ points: 0 }, [], 'pointsNotPositive', 'points'],
  [{ penalty: NaN }, [], 'notANumber', 'penalty'],
  [{}, [question(1), question(5, 'wrong', { reason: null })], 'questionNeedsReason', 'questions.1'],
  [{}, [question(1, 'wrong', { points: 'two' })], 'notANumber', 'questions.0.points'],
])('%j is refused, naming the cause', (paper, questions, code, field) => {
  expect(refusalOf(data, saveReview({ ...PAPER, ...paper }, questions, sourceOf))).toMatchObject({
    code,
    field,
  });
});

test('the same mark clears a question, and another keeps its reason', () => {
  expect(toggleMark([question(4)], 4, 'wrong')).toEqual([]);
  expect(toggleMark([question(4)], 4, 'blank')).toEqual([question(4, 'blank')]);
});

test('marks follow a paper that was shortened or given another subject', () => {
  const layout = { questionCount: 30, subjectId: 'maths', mixed: false };
  expect(onPaper(data.mistakeReasons, layout, [question(4), question(35)])).toEqual([
    question(4, 'wrong', { subjectId: 'maths', reason: null }),
  ]);
});

test('on a mixed paper a subject holds until the next one is chosen', () => {
  const marked = [null, 'maths', null].map((subjectId, index) => question(index + 1, 'wrong', { subjectId }));
  const placed = onPaper(data.mistakeReasons, { ...PAPER, mixed: true }, marked);
  expect(placed.map(({ subjectId }) => subjectId)).toEqual(['english', 'maths', 'maths']);
});

test('after the last question comes the first that was skipped', () => {
  const questions = [
    question(1),
    question(2, 'wrong', { reason: null }),
    question(3, 'wrong', { reason: null }),
  ];
  expect(nextWithoutReason(questions, 3)?.number).toBe(2);
});

test.each([
  ['2026-07-04', '2026-07-04T12:00:00+09:00'],
  ['2026-11-10', '2026-11-10T21:30:00.250+09:00'],
])('the mistakes of a paper sat on %s are dated by it', (date, createdAt) => {
  const saved = apply(
    data,
    saveReview({ ...PAPER, date }, [question(1)], sourceOf),
    '2026-11-10T21:30:00.250+09:00',
  );
  expect(allRows(saved.mistakes)).toMatchObject([{ createdAt }]);
});
