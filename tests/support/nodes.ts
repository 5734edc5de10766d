import type { RowInput } from '@/domain/data/data';

import { NOW } from './data';

type NodeInput = RowInput<'progressNodes'>;

/**
 * Nodes from paths such as `Grammar/Tenses`, each listed after its parent. A title is also its node's id,
 * and a trailing `*` ticks it.
 */
export function nodesOf(subjectId: string, ...paths: (string | [string, Partial<NodeInput>])[]): NodeInput[] {
  return paths.map((entry, order) => {
    const [path, fields] = typeof entry === 'string' ? [entry, {}] : entry;
    const [title = '', parentId = null] = path.replace(/\*$/, '').split('/').reverse();
    return {
      id: title,
      subjectId,
      parentId,
      title,
      done: path.endsWith('*'),
      order,
      createdAt: NOW,
      ...fields,
    };
  });
}

/** `L1` holds `L2`, and so on down. */
export function chainOf(subjectId: string, levels: number): NodeInput[] {
  const paths = Array.from({ length: levels }, (_, index) =>
    index === 0 ? 'L1' : `L${index}/L${index + 1}`,
  );
  return nodesOf(subjectId, ...paths);
}

export function mistakeOn(
  id: string,
  subjectId: string,
  nodeId: string | null,
  reasonId = 'slip',
  createdAt = NOW,
) {
  return { id, subjectId, nodeId, reasonId, createdAt };
}

export const SLIP = { id: 'slip', subjectId: null, label: 'Slip' };
