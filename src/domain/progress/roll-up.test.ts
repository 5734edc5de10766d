import fc from 'fast-check';

import { apply, dataWith, ENGLISH, MATHS } from '@tests/support/data';
import { nodesOf } from '@tests/support/nodes';

import type { Data } from '../data/data';
import { rowById } from '../data/table';
import { activeSubjects } from '../subjects/subjects';
import { addNode } from './add-nodes';
import { nodeTally, overallTally, percentOf, subjectTally, weightedLeaves } from './roll-up';
import { setNodeDone, startNextPass } from './ticks';

const english = (...paths: Parameters<typeof nodesOf>[1][]) =>
  dataWith({ subjects: [ENGLISH], progressNodes: nodesOf('english', ...paths) });
const node = (data: Data, id: string) => rowById(data.progressNodes, id)!;
const overall = (data: Data) => overallTally(data.progressNodes, activeSubjects(data));

test('a parent is the mean of its children, not of its leaves', () => {
  const data = english('A*', 'B', 'B/b1*', 'B/b2', 'B/b3', 'B/b4');
  expect(subjectTally(data.progressNodes, 'english')).toEqual({ share: 0.625, done: 2, total: 5 });
});

test('a subject with no nodes is 0%, and an archived one does not count', () => {
  const progressNodes = nodesOf('english', 'A*');
  expect(percentOf(overall(dataWith({ subjects: [ENGLISH, MATHS], progressNodes })))).toBe(50);
  expect(
    percentOf(overall(dataWith({ subjects: [ENGLISH, { ...MATHS, archived: true }], progressNodes }))),
  ).toBe(100);
});

test('nothing shows 100% until all is done, nor 0% once anything is', () => {
  const leaves = (ticked: number) => Array.from({ length: 300 }, (_, n) => `n${n}${n < ticked ? '*' : ''}`);
  expect([0, 1, 299, 300].map((ticked) => percentOf(overall(english(...leaves(ticked)))))).toEqual([
    0, 1, 99, 100,
  ]);
});

test('what is out of scope does not count, nor does a topic or subject with nothing else', () => {
  const out = { outOfScope: true };
  const data = dataWith({
    subjects: [ENGLISH, MATHS],
    progressNodes: [
      ...nodesOf('english', 'A', 'A/a1*', ['A/a2', out], 'B', ['B/b1', out]),
      ...nodesOf('maths', ['C', out]),
    ],
  });
  expect(overall(data)).toEqual({ share: 1, done: 1, total: 1 });
});

test('ticking a parent ticks its leaves in scope, and keeps the day of an earlier tick', () => {
  const before = english('A', ['A/a1*', { doneOn: '2026-10-01' }], 'A/B', 'B/b1', [
    'A/a2',
    { outOfScope: true },
  ]);
  const data = apply(before, setNodeDone('A', true));
  expect(['a1', 'b1', 'a2', 'B'].map((id) => node(data, id).doneOn)).toEqual([
    '2026-10-01',
    '2026-11-10',
    null,
    null,
  ]);
  expect(overall(apply(data, setNodeDone('A', false))).done).toBe(0);
});

test('a done leaf that gets its first child has the progress of its children', () => {
  const data = apply(english('A*'), addNode({ subjectId: 'english', parentId: 'A' }, 'a1'));
  expect(nodeTally(data.progressNodes, node(data, 'A'))).toEqual({ share: 0, done: 0, total: 1 });
  expect(node(data, 'A').done).toBe(false);
});

test('the next pass clears one topic and counts up', () => {
  const data = apply(english('A', 'A/a1*', 'B*'), startNextPass('A'));
  expect(node(data, 'A').pass).toBe(2);
  expect([node(data, 'a1').done, node(data, 'B').done]).toEqual([false, true]);
});

test('in any tree the done leaves weigh as much as the roll-up, and a tick never lowers it', () => {
  const shape = fc.array(fc.tuple(fc.nat(), fc.boolean(), fc.nat(5)), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(shape, fc.nat(), (rows, pick) => {
      const data = english(
        ...rows.map(([parent, done, scope], index): [string, object] => [
          parent % (index + 1) === index ? `n${index}` : `n${parent % (index + 1)}/n${index}`,
          { done, outOfScope: scope === 0 },
        ]),
      );
      const done = weightedLeaves(data.progressNodes, activeSubjects(data)).filter(({ leaf }) => leaf.done);
      expect(done.reduce((sum, { weight }) => sum + weight, 0)).toBeCloseTo(overall(data).share, 9);
      expect(done).toHaveLength(overall(data).done);
      const ticked = apply(data, setNodeDone(`n${pick % rows.length}`, true));
      expect(overall(ticked).share).toBeGreaterThanOrEqual(overall(data).share);
    }),
  );
});
