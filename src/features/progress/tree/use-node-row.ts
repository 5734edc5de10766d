import { useShallow } from 'zustand/shallow';

import { rowById } from '@/domain/data/table';
import { nodeTally, type Tally } from '@/domain/progress/roll-up';
import type { ProgressNode } from '@/domain/progress/schema';
import { isLeaf, pathOf } from '@/domain/progress/tree';
import { useData } from '@/store/use-data';

interface NodeRowData extends Tally {
  readonly node: ProgressNode;
  readonly leaf: boolean;
  /** 1 for a topic. */
  readonly level: number;
  readonly parentTitle: string | undefined;
  readonly colour: string | undefined;
  /** False when it is out of scope, lies under a node that is, or holds nothing else. */
  readonly counts: boolean;
}

/** What a node's row shows. A tick redraws only the rows for which this changes. Null once the node is deleted. */
export function useNodeRow(id: string): NodeRowData | null {
  return useData(
    useShallow(({ progressNodes: nodes, subjects }) => {
      const path = pathOf(nodes, id);
      const node = path.at(-1);
      if (!node) return null;
      const tally = nodeTally(nodes, node);
      return {
        ...tally,
        node,
        leaf: isLeaf(nodes, node),
        level: path.length,
        parentTitle: path.at(-2)?.title,
        colour: rowById(subjects, node.subjectId)?.colour,
        counts: tally.total > 0 && !path.some(({ outOfScope }) => outOfScope),
      };
    }),
  );
}
