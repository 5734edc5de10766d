import fc from 'fast-check';

import { dataWith, ENGLISH, MATHS } from '@tests/support/data';
import { mock, subjectMock } from '@tests/support/exams';

import { addDays } from '../day';
import { mocksInOrder } from './records';
import { clearestPeriod, type Measure, type Period, PERIODS, trendPage } from './trend';

type Exams = ReturnType<typeof mock>[];
const stored = (examRecords: Exams) =>
  mocksInOrder(dataWith({ subjects: [ENGLISH, MATHS], examRecords }).examRecords);
const values = (exams: Exams, period: Period, measure: Measure = 'total') =>
  trendPage(stored(exams), measure, period).points.map(({ value }) => value);

test('a period averages percents, not points', () => {
  expect(values([mock('2026-11-02', 40, { maxScore: 50 }), mock('2026-11-02', 60)], 'day')).toEqual([70]);
});

test('weeks start on Monday', () => {
  expect(values([mock('2026-11-07', 60), mock('2026-11-08', 80), mock('2026-11-09', 100)], 'week')).toEqual([
    70, 100,
  ]);
});

test('a period with no score is a gap, and a score of 0 is not', () => {
  expect(values([mock('2025-12-31', 0), mock('2026-02-01', 80)], 'month')).toEqual([0, null, 80]);
});

test('a subject and the percentile use only the mocks that have them', () => {
  const mocks = [
    subjectMock('2026-11-01', 'maths', 45),
    mock('2026-11-02', 70, { percentile: 91 }),
    subjectMock('2026-11-03', 'maths', 48),
  ];
  expect(values(mocks, 'day', { subjectId: 'maths' })).toEqual([45, null, 48]);
  expect(values(mocks, 'day', 'percentile')).toEqual([91]);
});

test.each([
  [1, 'day'],
  [7, 'week'],
  [30, 'month'],
])('mocks every %d days open by %s', (step, period) => {
  expect(
    clearestPeriod(stored([0, 1, 2, 3].map((index) => mock(addDays('2026-03-05', index * step), 70)))),
  ).toBe(period);
});

test('the pages show each mock once, and none is crowded', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(1100), { minLength: 1, maxLength: 40 }),
      fc.constantFrom(...PERIODS),
      (days, period) => {
        const mocks = stored(days.map((day) => mock(addDays('2023-01-01', day), 70)));
        const pages = [trendPage(mocks, 'total', period)];
        for (const { earlier } of pages) if (earlier) pages.push(trendPage(mocks, 'total', period, earlier));
        expect(pages.flatMap(({ points }) => points).reduce((total, { count }) => total + count, 0)).toBe(
          days.length,
        );
        expect(Math.max(...pages.map(({ points }) => points.length))).toBeLessThanOrEqual(45);
      },
    ),
  );
});
