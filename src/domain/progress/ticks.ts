import { type Change, editRow, inSequence, putRows } from '../data/change';
import { rowById } from '../data/table';
import { Problem } from '../problem';
import type { ProgressNode } from './schema';
import { leavesInScope } from './tree';

/** A change to a node that must exist. */
export function withNode(id: string, change: (node: ProgressNode) => Change): Change {
  return (data, context) => {
    const node = rowById(data.progressNodes, id);
    return node ? change(node)(data, context) : new Problem('missingReference');
  };
}

/** Ticks a leaf, or every leaf in scope under a parent. A leaf that was already done keeps its day. */
export function setNodeDone(id: string, done: boolean): Change {
  return withNode(id, (node) => (data, { today }) => {
    const turned = leavesInScope(data.progressNodes, node)
      .filter((leaf) => leaf.done !== done)
      .map((leaf) => ({ ...leaf, done, doneOn: done ? today : null }));
    return putRows(data, 'progressNodes', turned);
  });
}

/** 회독: counts one more pass and clears the ticks under the node. */
export function startNextPass(id: string): Change {
  return withNode(id, (node) =>
    inSequence(
      (data, { today }) => {
        const cleared = leavesInScope(data.progressNodes, node)
          .filter((leaf) => leaf.done)
          .map((leaf) => ({
            ...leaf,
            done: false,
            doneOn: null,
            earlierTicks: [...leaf.earlierTicks, { doneOn: leaf.doneOn, clearedOn: today }],
          }));
        return putRows(data, 'progressNodes', cleared);
      },
      (data) => editRow(data, 'progressNodes', id, { pass: node.pass + 1 }),
    ),
  );
}
