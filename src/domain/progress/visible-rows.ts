import type { Subject } from '../subjects/schema';
import { nodeTally, subjectTally, type Tally } from './roll-up';
import type { ProgressNode } from './schema';
import { childrenOf, type Nodes, nodesAt } from './tree';

export interface NodeRow {
  readonly kind: 'node';
  readonly subject: Subject;
  readonly node: ProgressNode;
  readonly parentTitle: string;
  /** 1 for a topic. */
  readonly level: number;
  /** Null for a leaf. */
  readonly tally: Tally | null;
  /** Out of scope itself, or under a node that is. */
  readonly excluded: boolean;
}

export type TreeRow =
  | NodeRow
  | { readonly kind: 'subject'; readonly subject: Subject; readonly tally: Tally }
  | { readonly kind: 'end'; readonly subject: Subject };

/** The tree as a flat list, less what is collapsed. An open subject closes with an `end` row. */
export function visibleRows(nodes: Nodes, subjects: readonly Subject[]): TreeRow[] {
  const rows: TreeRow[] = [];
  const add = (subject: Subject, node: ProgressNode, parent?: NodeRow): void => {
    const children = childrenOf(nodes, node);
    const row: NodeRow = {
      kind: 'node',
      subject,
      node,
      parentTitle: parent?.node.title ?? subject.name,
      level: (parent?.level ?? 0) + 1,
      tally: children.length > 0 ? nodeTally(nodes, node) : null,
      excluded: node.outOfScope || (parent?.excluded ?? false),
    };
    rows.push(row);
    if (!node.collapsed) children.forEach((child) => add(subject, child, row));
  };

  for (const subject of subjects) {
    rows.push({ kind: 'subject', subject, tally: subjectTally(nodes, subject.id) });
    if (subject.collapsed) continue;
    nodesAt(nodes, { subjectId: subject.id, parentId: null }).forEach((topic) => add(subject, topic));
    rows.push({ kind: 'end', subject });
  }
  return rows;
}
