import { type Change, editRow, inSequence, putRows, removeRows } from '../data/change';
import type { Data } from '../data/data';
import { nextOrder, renumbered } from '../data/order';
import { allRows, rowById } from '../data/table';
import { Problem } from '../problem';
import { shareBorrowedReasons } from '../subjects/borrowed-reasons';
import { asOpenParent } from './add-nodes';
import { checkTree } from './check-tree';
import type { ProgressNode } from './schema';
import { withNode } from './ticks';
import { descendantsOf, isLeaf, nodesAt, type Place } from './tree';

export function editNode(
  id: string,
  fields: Partial<Pick<ProgressNode, 'title' | 'collapsed' | 'outOfScope'>>,
): Change {
  return (data) => editRow(data, 'progressNodes', id, fields);
}

export function reorderNodes(siblings: readonly ProgressNode[]): Change {
  return (data) => putRows(data, 'progressNodes', renumbered(siblings));
}

function branchOf(data: Data, node: ProgressNode): ProgressNode[] {
  return [node, ...descendantsOf(data.progressNodes, node)];
}

function recordsOn<Row extends { nodeId: string | null }>(
  rows: readonly Row[],
  branch: readonly ProgressNode[],
): Row[] {
  const ids = new Set<string | null>(branch.map(({ id }) => id));
  return rows.filter(({ nodeId }) => ids.has(nodeId));
}

/** Whether any mistake or study session is on the node or under it. */
export function hasRecords(data: Data, node: ProgressNode): boolean {
  const records = [...allRows(data.mistakes), ...allRows(data.studySessions)];
  return recordsOn(records, branchOf(data, node)).length > 0;
}

function refileRecords(
  branch: readonly ProgressNode[],
  fields: { nodeId: string | null } | { subjectId: string },
): Change {
  return (data) => {
    const mistakes = recordsOn(allRows(data.mistakes), branch).map((row) => ({ ...row, ...fields }));
    const sessions = recordsOn(allRows(data.studySessions), branch).map((row) => ({ ...row, ...fields }));
    return putRows(putRows(data, 'mistakes', mistakes), 'studySessions', sessions);
  };
}

/** A backup may tick a parent, where the tick means nothing. It must not show when the last child leaves. */
function untickIfEmptied(parentId: string | null): Change {
  return (data) => {
    const parent = rowById(data.progressNodes, parentId);
    const stale = parent?.done && isLeaf(data.progressNodes, parent);
    return stale ? putRows(data, 'progressNodes', [asOpenParent(parent)]) : data;
  };
}

/** Deletes a node and all under it. Its mistakes and sessions move to its parent, or to no node. */
export function deleteNode(id: string): Change {
  return withNode(id, (node) => (data, context) => {
    const branch = branchOf(data, node);
    const ids = branch.map((gone) => gone.id);
    return inSequence(
      refileRecords(branch, { nodeId: node.parentId }),
      (refiled) => removeRows(refiled, 'progressNodes', ids),
      untickIfEmptied(node.parentId),
    )(data, context);
  });
}

/** Puts a node last in another place. Its mistakes and sessions follow it into another subject. */
export function moveNode(id: string, { subjectId, parentId }: Place): Change {
  return withNode(id, (node) => (data, context) => {
    if (subjectId === node.subjectId && parentId === node.parentId) return data;
    const parent = rowById(data.progressNodes, parentId);
    if (!rowById(data.subjects, subjectId) || (parentId !== null && !parent)) {
      return new Problem('missingReference', 'parentId');
    }

    const branch = branchOf(data, node);
    const order = nextOrder(nodesAt(data.progressNodes, { subjectId, parentId }));
    const changesSubject = subjectId !== node.subjectId;
    const next = putRows(data, 'progressNodes', [
      ...(parent ? [asOpenParent(parent)] : []),
      ...(changesSubject ? branch.map((row) => ({ ...row, subjectId })) : []),
      { ...node, subjectId, parentId, order },
    ]);
    const fault = checkTree(allRows(next.progressNodes));
    if (fault) return fault.problem;

    const following = [refileRecords(branch, { subjectId }), shareBorrowedReasons(node.subjectId)];
    return inSequence(untickIfEmptied(node.parentId), ...(changesSubject ? following : []))(next, context);
  });
}
