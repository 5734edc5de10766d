import fc from 'fast-check';

import { apply, dataWith, ENGLISH, MATHS, NOW, refusalOf } from '@tests/support/data';
import { chainOf, mistakeOn, nodesOf, SLIP } from '@tests/support/nodes';

import type { Data } from '../data/data';
import { allRows, countRows, rowById } from '../data/table';
import { isProblem } from '../problem';
import { addNode } from './add-nodes';
import { deleteNode, moveNode } from './arrange';
import { checkTree } from './check-tree';
import { nodesAt, pathOf } from './tree';

const START = dataWith({
  subjects: [ENGLISH, MATHS],
  progressNodes: nodesOf('english', 'A', 'A/B', 'B/b1', 'B/b2', 'C*'),
  mistakeReasons: [{ ...SLIP, subjectId: 'english' }],
  mistakes: [mistakeOn('m', 'english', 'b1')],
  studySessions: [{ id: 's', subjectId: 'english', nodeId: 'b2', start: NOW, blocks: 3 }],
  tasks: [{ id: 't', date: '2026-11-10', title: 'b1', nodeId: 'b1' }],
});
const path = (data: Data, id: string) => pathOf(data.progressNodes, id).map(({ title }) => title);

describe('deleting', () => {
  test('takes the branch, and moves its mistakes and sessions to the nearest surviving parent', () => {
    const data = apply(START, deleteNode('B'));
    expect(countRows(data.progressNodes)).toBe(2);
    expect([rowById(data.mistakes, 'm')?.nodeId, rowById(data.studySessions, 's')?.nodeId]).toEqual([
      'A',
      'A',
    ]);
    // On the parent, the task's tick would tick the whole topic.
    expect(rowById(data.tasks, 't')?.nodeId).toBeNull();
  });

  test('a topic leaves its mistakes with no node', () => {
    expect(rowById(apply(START, deleteNode('A')).mistakes, 'm')).toMatchObject({
      nodeId: null,
      subjectId: 'english',
    });
  });

  test('the last child does not reveal a tick that a backup put on its parent', () => {
    const data = dataWith({ subjects: [ENGLISH], progressNodes: nodesOf('english', 'A*', 'A/a1') });
    expect(rowById(apply(data, deleteNode('a1')).progressNodes, 'A')?.done).toBe(false);
  });
});

describe('moving', () => {
  test('puts a branch last in its new place', () => {
    const data = apply(START, moveNode('B', { subjectId: 'english', parentId: null }));
    expect(nodesAt(data.progressNodes, { subjectId: 'english', parentId: null }).map(({ id }) => id)).toEqual(
      ['A', 'C', 'B'],
    );
    expect(path(data, 'b1')).toEqual(['B', 'b1']);
  });

  test('into another subject takes its records, and shares the reasons that they use', () => {
    const data = apply(START, moveNode('B', { subjectId: 'maths', parentId: null }));
    const rows = [
      rowById(data.progressNodes, 'b1'),
      rowById(data.mistakes, 'm'),
      rowById(data.studySessions, 's'),
    ];
    expect(rows.map((row) => row?.subjectId)).toEqual(['maths', 'maths', 'maths']);
    expect(rowById(data.mistakeReasons, 'slip')?.subjectId).toBeNull();
  });

  test.each(['A', 'b1'])('A into %s is refused', (parentId) => {
    expect(refusalOf(START, moveNode('A', { subjectId: 'english', parentId })).code).toBe('insideItself');
  });

  test('any run of moves keeps every node, in a sound tree', () => {
    const id = fc.constantFrom('A', 'B', 'C', 'b1', 'b2');
    const move = fc.tuple(id, fc.constantFrom('english', 'maths'), fc.option(id));
    fc.assert(
      fc.property(fc.array(move), (moves) => {
        const data = moves.reduce((current, [moved, subjectId, parentId]) => {
          const next = moveNode(moved, { subjectId, parentId })(current, {
            now: NOW,
            today: '2026-11-10',
            newId: () => '',
          });
          return isProblem(next) ? current : next;
        }, START);
        expect(countRows(data.progressNodes)).toBe(5);
        expect(checkTree(allRows(data.progressNodes))).toBeNull();
        expect(rowById(data.mistakes, 'm')?.subjectId).toBe(rowById(data.progressNodes, 'b1')?.subjectId);
      }),
    );
  });
});

test('twelve levels are the limit for adding and for moving', () => {
  const data = dataWith({
    subjects: [ENGLISH],
    progressNodes: [...chainOf('english', 12), ...nodesOf('english', 'A', 'A/a1')],
  });
  const under = (parentId: string) => ({ subjectId: 'english', parentId });
  expect(refusalOf(data, addNode(under('L12'), 'deeper')).code).toBe('tooDeep');
  expect(refusalOf(data, moveNode('A', under('L11'))).code).toBe('tooDeep');
  expect(path(apply(data, moveNode('A', under('L10'))), 'a1')).toHaveLength(12);
});

test.each([
  ['a cycle', nodesOf('english', 'B/A', 'A/B'), 'A', 'insideItself'],
  ['13 levels', chainOf('english', 13), 'L13', 'tooDeep'],
  [
    'a parent in another subject',
    [...nodesOf('english', 'A'), ...nodesOf('maths', 'A/a1')],
    'a1',
    'parentInOtherSubject',
  ],
])('checking rows with %s names the row', (_, progressNodes, id, code) => {
  const rows = allRows(dataWith({ subjects: [ENGLISH, MATHS], progressNodes }).progressNodes);
  expect(checkTree(rows)).toMatchObject({ id, problem: { code } });
});
