import { byOrder } from '../data/order';
import { bucketRows, perObject, rowById, type Table } from '../data/table';
import type { ProgressNode } from './schema';

export type Nodes = Table<ProgressNode>;

/** Somewhere that holds nodes: a node, or the top of a subject when the parent is null. */
export type Place = Pick<ProgressNode, 'subjectId' | 'parentId'>;

const NO_CHILDREN: readonly ProgressNode[] = [];

const byParent = perObject((nodes: readonly ProgressNode[]) => {
  const groups = new Map<string | null, ProgressNode[]>();
  for (const node of nodes) {
    const siblings = groups.get(node.parentId);
    if (siblings) siblings.push(node);
    else groups.set(node.parentId, [node]);
  }
  groups.forEach((siblings) => siblings.sort(byOrder));
  return groups;
});

export function inside(node: ProgressNode): Place {
  return { subjectId: node.subjectId, parentId: node.id };
}

/** In order. A node is a place too: the one that it shares with its siblings. */
export function nodesAt(nodes: Nodes, { subjectId, parentId }: Place): readonly ProgressNode[] {
  return byParent(bucketRows(nodes, subjectId)).get(parentId) ?? NO_CHILDREN;
}

export function childrenOf(nodes: Nodes, node: ProgressNode): readonly ProgressNode[] {
  return nodesAt(nodes, inside(node));
}

export function isLeaf(nodes: Nodes, node: ProgressNode): boolean {
  return childrenOf(nodes, node).length === 0;
}

export function descendantsOf(nodes: Nodes, node: ProgressNode): ProgressNode[] {
  return childrenOf(nodes, node).flatMap((child) => [child, ...descendantsOf(nodes, child)]);
}

/** From the topic down to the node itself. Empty for no node. */
export function pathOf(nodes: Nodes, id: string | null): ProgressNode[] {
  const node = rowById(nodes, id);
  return node ? [...pathOf(nodes, node.parentId), node] : [];
}

/** The top-level node that a node is, or belongs to. */
export function topicOf(nodes: Nodes, id: string | null): ProgressNode | undefined {
  return pathOf(nodes, id)[0];
}

/** The leaves under a node that are not out of scope. A leaf gives itself. */
export function leavesInScope(nodes: Nodes, node: ProgressNode): ProgressNode[] {
  const children = childrenOf(nodes, node);
  if (children.length === 0) return [node];
  return children.flatMap((child) => (child.outOfScope ? [] : leavesInScope(nodes, child)));
}
