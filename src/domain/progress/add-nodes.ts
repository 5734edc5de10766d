import { type Change, type Draft, saveRows } from '../data/change';
import { nextOrder } from '../data/order';
import { rowById } from '../data/table';
import { LIMITS } from '../limits';
import { labelKey } from '../text';
import { tooDeep } from './check-tree';
import type { ProgressNode } from './schema';
import { type Nodes, nodesAt, pathOf, type Place } from './tree';

export interface OutlineItem {
  readonly title: string;
  readonly children: readonly OutlineItem[];
  /** The node that already stands for this item. It is kept, and takes the item's new children. */
  readonly existingId?: string;
  readonly collapsed?: boolean;
}

export interface OutlineRow {
  readonly item: OutlineItem;
  readonly depth: number;
}

/** Every item, in reading order. */
export function outlineRows(outline: readonly OutlineItem[], depth = 0): OutlineRow[] {
  return outline.flatMap((item) => [{ item, depth }, ...outlineRows(item.children, depth + 1)]);
}

/** Only leaves hold a tick, and a parent that gains a child opens to show it. */
export function asOpenParent(node: ProgressNode): ProgressNode {
  return { ...node, done: false, doneOn: null, collapsed: false };
}

/** Marks the items that the place already holds under the same titles, so that a second paste doubles nothing. */
export function matchOutline(nodes: Nodes, place: Place, outline: readonly OutlineItem[]): OutlineItem[] {
  const idByTitle = new Map(nodesAt(nodes, place).map(({ id, title }) => [labelKey(title), id]));
  return outline.map((item) => {
    const existingId = idByTitle.get(labelKey(item.title));
    if (existingId === undefined) return item;
    const children = matchOutline(nodes, { subjectId: place.subjectId, parentId: existingId }, item.children);
    return { ...item, existingId, children };
  });
}

/** Adds the items after what the place already holds. */
export function addOutline({ subjectId, parentId: top }: Place, outline: readonly OutlineItem[]): Change {
  return (data, { now, newId }) => {
    const nodes = data.progressNodes;
    const drafts: Draft<'progressNodes'>[] = [];
    let deepest = 0;

    const add = (parentId: string | null, level: number, items: readonly OutlineItem[]): void => {
      const parent = rowById(nodes, parentId);
      if (parent && items.some((item) => item.existingId === undefined)) drafts.push(asOpenParent(parent));
      let order = nextOrder(nodesAt(nodes, { subjectId, parentId }));
      for (const { title, children, existingId, collapsed } of items) {
        if (existingId !== undefined) {
          add(existingId, pathOf(nodes, existingId).length + 1, children);
          continue;
        }
        const id = newId();
        drafts.push({ id, subjectId, parentId, title, collapsed, order: order++, createdAt: now });
        deepest = Math.max(deepest, level);
        add(id, level + 1, children);
      }
    };

    add(top, pathOf(nodes, top).length + 1, outline);
    return deepest > LIMITS.treeDepth ? tooDeep() : saveRows(data, 'progressNodes', drafts);
  };
}

export function addNode(place: Place, title: string): Change {
  return addOutline(place, [{ title, children: [] }]);
}
