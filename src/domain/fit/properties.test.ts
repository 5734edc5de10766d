import fc from 'fast-check';

import { apply, dataWith, ENGLISH, MATHS } from '@tests/support/data';
import { mock, stat, target } from '@tests/support/exams';
import { fitsWith } from '@tests/support/fits';

import { allRows } from '../data/table';
import { addDays } from '../day';
import { addExam } from '../exams/changes';
import { isComputed } from './reading';
import { LINE_SCALE, SCORE_SCALE, zDigits } from './z-score';

const mark = fc.integer({ min: 0, max: 100 });
const sitting = fc.record({
  shape: fc.constantFrom('total', 'english', 'maths', 'both', 'paper'),
  first: mark,
  second: mark,
  year: fc.integer({ min: 2023, max: 2026 }),
  percentile: fc.option(mark),
});
const sittings = fc.array(sitting, { minLength: 1, maxLength: 10 });
const weights = fc.constantFrom<Record<string, number>>({}, { english: 40, maths: 60 }, { maths: 1 });
const scale = fc.constantFrom(0.3, 0.5, 1.5, 2, 7);
type Sitting = typeof sitting extends fc.Arbitrary<infer Value> ? Value : never;

function examOf({ shape, first, second, year, percentile }: Sitting, day: number, by = 1) {
  const base = mock(addDays('2026-10-01', day), first * by, { maxScore: 100 * by, percentile });
  if (shape === 'total') return base;
  if (shape === 'paper') return { ...base, kind: 'past' as const, schoolId: 'hanyang', year };
  if (shape !== 'both') return { ...base, subjectScores: { [shape]: first * by } };
  return {
    ...base,
    score: (first + second) * by,
    maxScore: 200 * by,
    subjectScores: { english: first * by, maths: second * by },
    subjectMax: { english: 100 * by, maths: 100 * by },
  };
}

function zScores(examRecords: ReturnType<typeof mock>[], ratio: Record<string, number>, by = 1) {
  const yearlyStats = [stat(2026, 66 * by, 8 * by, 100 * by), stat(2024, 30, 6, 50)];
  const [fit] = fitsWith({
    examRecords,
    targetSchools: [target('hanyang', { yearlyStats, weights: ratio })],
    percentileLines: [{ id: 'hanyang', percentile: 90 }],
  });
  return fit!.readings.map((reading) => (isComputed(reading) ? reading.value : null));
}

const examsOf = (list: Sitting[]) => list.map((one, day) => examOf(one, day));

test('rescaling an exam’s or the school’s maximum changes no z', () => {
  fc.assert(
    fc.property(sittings, weights, fc.array(scale, { minLength: 11, maxLength: 11 }), (list, ratio, by) => {
      const rescaled = zScores(
        list.map((one, day) => examOf(one, day, by[day])),
        ratio,
        by[10],
      );
      expect(rescaled).toEqual(
        zScores(examsOf(list), ratio).map((z) => (z === null ? null : expect.closeTo(z, 8))),
      );
    }),
  );
});

test('entering exams of different dates in another order changes no z', () => {
  const shuffled = sittings
    .map(examsOf)
    .chain((exams) => fc.tuple(fc.constant(exams), fc.shuffledSubarray(exams, { minLength: exams.length })));
  fc.assert(
    fc.property(shuffled, weights, ([exams, reordered], ratio) => {
      const data = reordered.reduce(
        (before, exam) => apply(before, addExam(exam.id, exam)),
        dataWith({ subjects: [ENGLISH, MATHS] }),
      );
      expect(zScores([...allRows(data.examRecords)], ratio)).toEqual(zScores(exams, ratio));
    }),
  );
});

test('a higher score never lowers a z', () => {
  fc.assert(
    fc.property(sittings, weights, fc.nat(), mark, (list, ratio, which, gain) => {
      const up = (value: number) => Math.min(100, value + gain);
      const raised = list.map((one, index) =>
        index === which % list.length
          ? { ...one, first: up(one.first), percentile: one.percentile === null ? null : up(one.percentile) }
          : one,
      );
      const after = zScores(examsOf(raised), ratio);
      zScores(examsOf(list), ratio).forEach((z, index) =>
        expect(after[index] ?? 0).toBeGreaterThanOrEqual(z ?? 0),
      );
    }),
  );
});

test('the points to the next label are enough, and a tenth fewer is not', () => {
  const tenths = (min: number, max: number) => fc.integer({ min, max }).map((value) => value / 10);
  fc.assert(
    fc.property(tenths(0, 700), tenths(700, 850), tenths(10, 250), (score, mean, sd) => {
      const read = (points: number) =>
        fitsWith({
          examRecords: [mock('2026-11-01', points)],
          targetSchools: [target('cau', { yearlyStats: [stat(2026, mean, sd)] })],
        })[0]!.headline!;
      const before = read(score);
      const needed = 'pointsToNext' in before ? before.pointsToNext! : NaN;
      expect(read(score + needed).label).not.toBe(before.label);
      expect(read(Math.max(0, score + needed - 0.1)).label).toBe(before.label);
    }),
  );
});

test('the figure shown is always in the band of the true one', () => {
  for (const bands of [SCORE_SCALE, LINE_SCALE]) {
    for (let thousandths = -700; thousandths <= 700; thousandths++) {
      const value = thousandths / 1000;
      const shown = Number(zDigits(value, bands).replace('−', '-'));
      expect(bands.labelOf(shown)).toBe(bands.labelOf(value));
      expect(Math.abs(shown - value)).toBeLessThan(0.01);
    }
  }
});
