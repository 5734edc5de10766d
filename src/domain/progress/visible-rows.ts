import type { Subject } from '../subjects/schema';
import type { ProgressNode } from './schema';
import { childrenOf, type Nodes, nodesAt } from './tree';

type RowKind = 'subject' | 'node' | 'end';

/** A row's kind and id. It holds no figure, so that a tick leaves the list as it was. */
export type RowKey = `${RowKind}/${string}`;

export function readRowKey(key: RowKey): { kind: RowKind; id: string } {
  const slash = key.indexOf('/');
  return { kind: key.slice(0, slash) as RowKind, id: key.slice(slash + 1) };
}

/** The tree as a flat list, less what is collapsed. An open subject closes with an `end` row. */
export function visibleRows(nodes: Nodes, subjects: readonly Subject[]): RowKey[] {
  const rows: RowKey[] = [];
  const add = (node: ProgressNode): void => {
    rows.push(`node/${node.id}`);
    if (!node.collapsed) childrenOf(nodes, node).forEach(add);
  };

  for (const { id, collapsed } of subjects) {
    rows.push(`subject/${id}`);
    if (collapsed) continue;
    nodesAt(nodes, { subjectId: id, parentId: null }).forEach(add);
    rows.push(`end/${id}`);
  }
  return rows;
}
