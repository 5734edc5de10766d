import { mock, stat, subjectMock, target, THREE_EIGHTIES } from '@tests/support/exams';
import { fitsWith, verdict } from '@tests/support/fits';

type Exams = ReturnType<typeof mock>[];

function read(examRecords: Exams, yearlyStats = [stat(2026, 70, 10)], weights = {}) {
  return fitsWith({ examRecords, targetSchools: [target('hanyang', { yearlyStats, weights })] })[0]!
    .readings[0];
}

const ENGLISH_MOCKS = [85, 82, 85].map((score, day) => subjectMock(`2026-10-0${day + 1}`, 'english', score));
const MATHS_MOCKS = [45, 45, 48].map((score, day) => subjectMock(`2026-10-1${day + 1}`, 'maths', score));
const WEIGHTS = { english: 40, maths: 60 };

test('takes the last three mocks, each on the school’s maximum', () => {
  const mocks = [
    mock('2026-10-01', 10),
    mock('2026-10-02', 40, { maxScore: 50 }),
    mock('2026-10-03', 80),
    mock('2026-10-04', 160, { maxScore: 200 }),
  ];
  expect(verdict(read(mocks))).toBe('z = 1.0 safe');
  expect(read(mocks, [stat(2026, 105, 15, 150)])).toMatchObject({ score: 120, value: 1, caveats: [] });
});

test.each([
  [75, 70, 10, 'z = 0.5 safe'],
  [65, 70, 10, 'z = −0.5 target'],
  [70.3, 70.2, 0.2, 'z = 0.5 safe'],
  [60.1, 60.2, 0.2, 'z = −0.5 target'],
  [74.96, 70, 10, 'z = 0.49 target'],
  [64.96, 70, 10, 'z = −0.51 reach'],
  [69.99, 70, 10, 'z = 0.0 target'],
  [82.5, 70, 10, 'z = 1.25 safe'],
])('%d against mean %d and SD %d reads %s', (score, mean, sd, expected) => {
  expect(verdict(read([mock('2026-11-01', score)], [stat(2026, mean, sd)]))).toBe(expected);
});

test('two mocks are computed, as thin evidence', () => {
  expect(read(THREE_EIGHTIES.slice(1))).toMatchObject({ value: 1, count: 2, caveats: [{ what: 'thin' }] });
});

test('a year with SD 0 is passed over, and the reading says so', () => {
  expect(read(THREE_EIGHTIES, [stat(2026, 90, 0), stat(2025, 72, 8)])).toMatchObject({
    value: 1,
    reference: { year: 2025 },
    caveats: [{ what: 'skippedYear', year: 2025, skipped: 2026 }],
  });
});

test('old scores, old figures and an estimated SD are each flagged', () => {
  const spring = ['2026-03-01', '2026-04-01', '2026-05-01'].map((date) => mock(date, 80));
  const estimated = { ...stat(2022, 70, 10), sdEstimated: true };
  expect(read(spring, [estimated])).toMatchObject({
    caveats: [
      { what: 'staleScores', days: 193 },
      { what: 'oldFigures', year: 2022 },
      { what: 'estimatedSd' },
    ],
  });
  expect(read([...spring, mock('2026-11-09', 80)])).toMatchObject({
    caveats: [{ what: 'oldScore', days: 223 }],
  });
});

test('weights combine each subject’s last three results', () => {
  const reading = read([...MATHS_MOCKS, ...ENGLISH_MOCKS], [stat(2026, 66, 8)], WEIGHTS);
  expect(verdict(reading)).toBe('z = −0.6 reach');
  expect(reading).toMatchObject({ score: 61.2, count: 6, pointsToNext: 0.8 });
});

test('a weighted subject with no result is named', () => {
  expect(read(ENGLISH_MOCKS, [stat(2026, 66, 8)], WEIGHTS)).toMatchObject({
    label: null,
    needs: [{ what: 'subject', subjectId: 'maths' }],
  });
});

test('a subject of weight 0 is not needed', () => {
  expect(read(ENGLISH_MOCKS, undefined, { english: 1, maths: 0 })).toMatchObject({ score: 84 });
});

test('with no weights, mocks in different subjects count equally by subject', () => {
  expect(read([...ENGLISH_MOCKS, ...MATHS_MOCKS.slice(0, 2)])).toMatchObject({ score: (84 + 45) / 2 });
});

test('with no weights, a total alone among the last three brings back the plain mean', () => {
  const mocks = [...ENGLISH_MOCKS, ...MATHS_MOCKS.slice(0, 1), mock('2026-11-01', 50)];
  expect(read(mocks)).toMatchObject({ score: (85 + 45 + 50) / 3 });
});

test('a subject’s score is not held against a maximum that covers other subjects too', () => {
  const both = mock('2026-11-01', 130, { maxScore: 200, subjectScores: { english: 85, maths: 45 } });
  expect(verdict(read([both], undefined, { english: 1 }))).toBe('needs subject');
  expect(read([{ ...both, subjectMax: { english: 100 } }], undefined, { english: 1 })).toMatchObject({
    score: 85,
  });
});

test('an exam’s only subject takes its maximum, whether or not the row adds up', () => {
  const englishOf = (english: number) =>
    read([mock('2026-11-01', 45, { maxScore: 50, subjectScores: { english } })], undefined, { english: 1 });
  expect(englishOf(40)).toMatchObject({ score: 80 });
  expect(englishOf(48)).toMatchObject({ score: 96 });
  expect(verdict(englishOf(60))).toBe('needs subject');
});

test('a mock dated in the future counts, with a warning', () => {
  expect(read([...THREE_EIGHTIES, mock('2027-03-15', 50)])).toMatchObject({
    score: 70,
    caveats: [{ what: 'futureScore' }],
  });
});

test('a mock that is left out gives its place to the one before', () => {
  expect(read([...THREE_EIGHTIES, mock('2026-11-05', 5, { leftOutOfFit: true })])).toMatchObject({
    value: 1,
    count: 3,
  });
});

test('mocks of one day count in entry order', () => {
  const sameDay = [10, 80, 80, 80].map((score, order) =>
    mock('2026-11-01', score, { id: `${9 - order}`, order }),
  );
  expect(read(sameDay.reverse())).toMatchObject({ value: 1 });
});

test('a mean with no SD gives the gap in points and no z', () => {
  expect(read(THREE_EIGHTIES, [stat(2026, 74.5, null)])).toMatchObject({
    label: null,
    needs: [{ what: 'sd', gap: 5.5 }],
  });
});

test('says all that is missing', () => {
  expect(verdict(read([]))).toBe('needs mock');
  expect(verdict(read(THREE_EIGHTIES, []))).toBe('needs figures');
  expect(verdict(read([], []))).toBe('needs mock, figures');
});

test('offers no next label that full marks would miss', () => {
  expect(read(THREE_EIGHTIES, [stat(2026, 95, 40)])).toMatchObject({ label: 'target', pointsToNext: null });
});
