import { LIMITS } from '../limits';
import { Problem } from '../problem';
import type { ProgressNode } from './schema';

export interface TreeFault {
  readonly id: string;
  readonly problem: Problem;
}

export function tooDeep(): Problem {
  return new Problem('tooDeep', 'parentId', { limit: LIMITS.treeDepth });
}

/** The first node that stops the rows from being a tree. A missing parent is left to the reference check. */
export function checkTree(nodes: readonly ProgressNode[]): TreeFault | null {
  const byId = new Map(nodes.map((node) => [node.id, node]));
  const parentOf = ({ parentId }: ProgressNode): ProgressNode | undefined =>
    parentId === null ? undefined : byId.get(parentId);

  for (const node of nodes) {
    const path = new Set<ProgressNode>();
    for (let step: ProgressNode | undefined = node; step; step = parentOf(step)) {
      if (path.has(step)) return { id: step.id, problem: new Problem('insideItself', 'parentId') };
      path.add(step);
    }
    if (path.size > LIMITS.treeDepth) return { id: node.id, problem: tooDeep() };
    const parent = parentOf(node);
    if (parent && parent.subjectId !== node.subjectId) {
      return { id: node.id, problem: new Problem('parentInOtherSubject', 'parentId') };
    }
  }
  return null;
}
