import { bucketRows, perObject } from '../data/table';
import type { Subject } from '../subjects/schema';
import type { ProgressNode } from './schema';
import { childrenOf, type Nodes, nodesAt } from './tree';

export interface Tally {
  /** From 0 to 1: the mean of the children's shares, so it need not equal done over total. */
  readonly share: number;
  readonly done: number;
  /** Leaves in scope. */
  readonly total: number;
}

const NOTHING: Tally = { share: 0, done: 0, total: 0 };
const UNDONE: Tally = { share: 0, done: 0, total: 1 };
const DONE: Tally = { share: 1, done: 1, total: 1 };

function meanOf(parts: readonly Tally[]): Tally {
  if (parts.length === 0) return NOTHING;
  const sum = (field: keyof Tally): number => parts.reduce((all, part) => all + part[field], 0);
  return { share: sum('share') / parts.length, done: sum('done'), total: sum('total') };
}

// A tick changes one subject's rows, so the other subjects keep their tallies.
const parentTallies = perObject((_: readonly ProgressNode[]) => new Map<string | null, Tally>());

function tallyAt(nodes: Nodes, subjectId: string, parentId: string | null): Tally {
  const known = parentTallies(bucketRows(nodes, subjectId));
  const tally =
    known.get(parentId) ??
    meanOf(
      nodesAt(nodes, { subjectId, parentId })
        .map((node) => (node.outOfScope ? NOTHING : nodeTally(nodes, node)))
        .filter(({ total }) => total > 0),
    );
  known.set(parentId, tally);
  return tally;
}

/** What is out of scope does not count, and nor does a parent that holds nothing else. */
export function nodeTally(nodes: Nodes, node: ProgressNode): Tally {
  if (childrenOf(nodes, node).length > 0) return tallyAt(nodes, node.subjectId, node.id);
  return node.done ? DONE : UNDONE;
}

export function subjectTally(nodes: Nodes, subjectId: string): Tally {
  return tallyAt(nodes, subjectId, null);
}

/** A subject with no nodes counts as 0%. One that is wholly out of scope does not count. */
function countedSubjects(nodes: Nodes, subjects: readonly Subject[]): Subject[] {
  return subjects.filter(({ id }) => !nodes.has(id) || subjectTally(nodes, id).total > 0);
}

export function overallTally(nodes: Nodes, subjects: readonly Subject[]): Tally {
  return meanOf(countedSubjects(nodes, subjects).map(({ id }) => subjectTally(nodes, id)));
}

export interface WeightedLeaf {
  readonly leaf: ProgressNode;
  /** What its tick adds to the overall share. */
  readonly weight: number;
}

export function weightedLeaves(nodes: Nodes, subjects: readonly Subject[]): WeightedLeaf[] {
  const spread = (siblings: readonly ProgressNode[], whole: number): WeightedLeaf[] =>
    siblings
      .filter((node) => !node.outOfScope && nodeTally(nodes, node).total > 0)
      .flatMap((node, _, { length }) => {
        const children = childrenOf(nodes, node);
        return children.length > 0
          ? spread(children, whole / length)
          : { leaf: node, weight: whole / length };
      });
  return countedSubjects(nodes, subjects).flatMap(({ id }, _, { length }) =>
    spread(nodesAt(nodes, { subjectId: id, parentId: null }), 1 / length),
  );
}

/** Never 100 until all is done, nor 0 once anything is. */
export function percentOf({ share, done, total }: Tally): number {
  if (done === 0) return 0;
  if (done === total && share === 1) return 100;
  return Math.min(99, Math.max(1, Math.round(share * 100)));
}
