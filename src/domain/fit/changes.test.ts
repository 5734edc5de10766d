import { apply, dataWith, ENGLISH, MATHS, refusalOf } from '@tests/support/data';
import { stat, target } from '@tests/support/exams';

import { allTargets } from '../targets/list';
import { deleteYearlyStat, saveYearlyStat, setWeights } from './changes';
import { estimateSd } from './references';

const ID = 'target-hanyang';
const data = dataWith({
  subjects: [ENGLISH, MATHS],
  targetSchools: [target('hanyang', { yearlyStats: [stat(2026, 70, 10)] })],
});
const statsAfter = (change: Parameters<typeof apply>[1]) => allTargets(apply(data, change))[0]!.yearlyStats;

test('a year’s figures can be added, moved to another year and deleted', () => {
  expect(statsAfter(saveYearlyStat(ID, stat(2025, 60, null)))).toEqual([
    stat(2025, 60, null),
    stat(2026, 70, 10),
  ]);
  expect(statsAfter(saveYearlyStat(ID, stat(2024, 71, 9), 2026))).toEqual([stat(2024, 71, 9)]);
  expect(statsAfter(deleteYearlyStat(ID, 2026))).toEqual([]);
});

test.each([
  [stat(2025, 101, 10), 'meanOverMax', 'meanScore'],
  [stat(2025, -1, 10), 'scoreNegative', 'meanScore'],
  [{ ...stat(2025, 0, 10), meanScore: null }, 'required', 'meanScore'],
  [stat(2025, 70, -1), 'sdNegative', 'sdScore'],
  [stat(2025, 70, NaN), 'notANumber', 'sdScore'],
  [stat(2025, 0, 1, 0), 'maxNotPositive', 'maxScore'],
  [stat(2026, 70, 10), 'duplicateYear', 'year'],
  [stat(2028, 70, 10), 'paperYear', 'year'],
])('%j is refused as %s', (draft, code, field) => {
  expect(refusalOf(data, saveYearlyStat(ID, draft))).toMatchObject({ code, field });
});

test('a stored target cannot hold a year twice, or a negative weight', () => {
  const yearlyStats = [stat(2026, 70, 10), stat(2026, 60, 10)];
  expect(() => dataWith({ targetSchools: [target('cau', { yearlyStats })] })).toThrow('duplicateYear');
  expect(() =>
    dataWith({ subjects: [MATHS], targetSchools: [target('cau', { weights: { maths: -1 } })] }),
  ).toThrow('weightNegative');
});

test('weights leave out an empty subject and refuse a bad one by its row', () => {
  const withMaths = (weight: number | null) =>
    setWeights(ID, [
      { subjectId: 'english', weight: 40 },
      { subjectId: 'maths', weight },
    ]);
  expect(allTargets(apply(data, withMaths(null)))[0]!.weights).toEqual({ english: 40 });
  expect(refusalOf(data, withMaths(-5))).toMatchObject({ code: 'weightNegative', field: 'weights.1' });
  expect(refusalOf(data, withMaths(NaN))).toMatchObject({ code: 'notANumber', field: 'weights.1' });
});

test('mean 78 and a 70% cut-off of 72 give an SD of 11.44', () => {
  expect(estimateSd(78, 72)).toBe(11.44);
  expect(estimateSd(78, 78)).toMatchObject({ code: 'cutNotBelowMean' });
});
