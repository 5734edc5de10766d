import { apply, dataWith, ENGLISH } from '@tests/support/data';
import { nodesOf } from '@tests/support/nodes';

import type { Data } from '../data/data';
import { addDays } from '../day';
import { activeSubjects } from '../subjects/subjects';
import { forecast, trend, weeklyPaceFor } from './pace';
import { weightedLeaves } from './roll-up';
import { startNextPass } from './ticks';

const TODAY = '2026-11-10';

/** One topic, with a leaf ticked so many days ago for each number, and more that are left. */
function syllabus(daysAgo: (number | null)[], left: number): Data {
  const done = daysAgo.map((ago, n): [string, object] => [
    `A/d${n}*`,
    { doneOn: ago === null ? null : addDays(TODAY, -ago) },
  ]);
  const undone = Array.from({ length: left }, (_, n) => `A/u${n}`);
  return dataWith({ subjects: [ENGLISH], progressNodes: nodesOf('english', 'A', ...done, ...undone) });
}
const leaves = (data: Data) => weightedLeaves(data.progressNodes, activeSubjects(data));

test('the finish date follows the last 28 days', () => {
  expect(forecast(leaves(syllabus([60, 28, 27, 20, 10, 0], 10)), TODAY)).toEqual({
    kind: 'pace',
    days: 28,
    perWeek: 1,
    left: 10,
    finishOn: '2027-01-19',
  });
});

test('catching up on the first day does not pass for pace', () => {
  const firstDay = Array.from({ length: 40 }, () => 14);
  expect(forecast(leaves(syllabus([...firstDay, 9, 5, 1], 3)), TODAY)).toMatchObject({
    days: 14,
    perWeek: 1.5,
    finishOn: '2026-11-24',
  });
});

test.each([
  ['no tick', [], 4],
  ['under a week of ticks', [6, 4, 2, 0], 0],
  ['ticks on two recent days', [40, 5, 5, 5, 1], 1],
  ['no recent tick', [60, 50, 40, 30], 3],
  ['ticks with no day', [null, null, null, null], 4],
])('%s gives no figure, and says what is missing', (_, daysAgo, tickDaysNeeded) => {
  expect(forecast(leaves(syllabus(daysAgo, 5)), TODAY)).toEqual({ kind: 'tooLittle', tickDaysNeeded });
});

test('a finished syllabus says so, and a very slow pace names no day', () => {
  expect(forecast(leaves(syllabus([1], 0)), TODAY)).toEqual({ kind: 'finished' });
  expect(forecast(leaves(syllabus([40, 3, 2, 1], 200)), TODAY)).toMatchObject({
    kind: 'pace',
    finishOn: null,
  });
});

test('the pace needed ends on the eve of the exam', () => {
  expect(weeklyPaceFor(21, TODAY, '2026-11-25')).toBe(11);
  expect(weeklyPaceFor(21, TODAY, '2026-11-13')).toBeNull();
});

test('the trend runs from the first tick, and counts a tick with no day from the start', () => {
  expect(trend(leaves(syllabus([null, 2, 0], 1)), TODAY, 75)).toEqual([
    { day: '2026-11-08', percent: 50 },
    { day: '2026-11-09', percent: 50 },
    { day: TODAY, percent: 75 },
  ]);
  expect(trend(leaves(syllabus([3, 3], 1)), TODAY, 67)).toEqual([]);
});

test('a new pass keeps the past trend and the pace', () => {
  const data = apply(syllabus([14, 9, 5, 1], 0), startNextPass('A'));
  expect(
    trend(leaves(data), TODAY, 0)
      .slice(-3)
      .map(({ percent }) => percent),
  ).toEqual([75, 100, 0]);
  expect(forecast(leaves(data), TODAY)).toMatchObject({ perWeek: 1.5, left: 4 });
});
