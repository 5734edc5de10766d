import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import type { HostInstance } from 'react-native';
import { shallow } from 'zustand/shallow';

import { moved } from '@/domain/data/order';
import type { Identified } from '@/domain/data/table';
import { rememberFocus } from '@/platform/focus';
import { View } from '@/platform/view';

import { type ListActions, RowsContext, type RowsProps } from './list-context';
import { RowFrame } from './row-frame';
import { useGestureRows } from './use-gesture-rows';

interface Props<Item> extends Pick<RowsProps, 'scrollRef'> {
  items: readonly Item[];
  nameOf: (item: Item) => string;
  /** The row's content, which the list follows with a drag handle. Memoise it, and only changed rows redraw. */
  renderItem: (item: Item) => ReactNode;
  onReorder: (items: Item[]) => void;
  /** Without it, rows cannot be swiped. */
  onDelete?: (item: Item) => void;
  /** A list on a screen waits for sheets to close before it gains its gestures. One inside a sheet must not. */
  inSheet?: boolean;
}

function useListActions<Item extends Identified>(props: Props<Item>): ListActions {
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });
  const removable = props.onDelete !== undefined;
  return useMemo(
    () => ({
      move: (id, places) => {
        const { items, onReorder } = latest.current;
        const from = items.findIndex((item) => item.id === id);
        if (places !== 0 && items[from] && items[from + places]) onReorder(moved(items, from, from + places));
      },
      remove: !removable
        ? undefined
        : (id) => {
            const item = latest.current.items.find((other) => other.id === id);
            if (item) latest.current.onDelete?.(item);
          },
    }),
    [removable],
  );
}

/** The same array for as long as the same rows stand in the same order. */
function useIds(items: readonly Identified[]): readonly string[] {
  const ids = items.map(({ id }) => id);
  const [kept, keep] = useState(ids);
  if (shallow(ids, kept)) return kept;
  keep(ids);
  return ids;
}

/** `onLeave` is called while the rows are still on the screen. */
function PlainRows({ ids, actions, onLeave }: RowsProps & { onLeave: () => void }): ReactElement[] {
  useLayoutEffect(() => onLeave, [onLeave]);
  return ids.map((id) => <RowFrame key={id} id={id} actions={actions} />);
}

/**
 * Rows to drag by a handle and swipe away. The handle offers both to keyboards and screen readers.
 * The gesture libraries are slow to start, so plain rows come first and gain their gestures when left alone.
 */
export function SortableList<Item extends Identified>(props: Props<Item>): ReactElement {
  const { items, nameOf, renderItem, scrollRef, inSheet = false } = props;
  const ids = useIds(items);
  const actions = useListActions(props);
  const list = useRef<HostInstance>(null);
  const [GestureRows, listProps] = useGestureRows(list, inSheet);
  const restoreFocus = useRef<() => void>(undefined);
  const noteFocus = useCallback(() => {
    restoreFocus.current = rememberFocus(list.current);
  }, []);
  useLayoutEffect(() => restoreFocus.current?.(), [GestureRows]);
  const rows = new Map(items.map((item) => [item.id, { name: nameOf(item), content: renderItem(item) }]));

  return (
    <View ref={list} testID={GestureRows ? 'gesture-rows' : 'plain-rows'} {...listProps}>
      <RowsContext value={rows}>
        {GestureRows ? (
          <GestureRows ids={ids} actions={actions} scrollRef={scrollRef} />
        ) : (
          <PlainRows ids={ids} actions={actions} onLeave={noteFocus} />
        )}
      </RowsContext>
    </View>
  );
}
