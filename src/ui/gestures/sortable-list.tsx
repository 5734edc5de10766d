import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Sortable from 'react-native-sortables';

import { moved } from '@/domain/data/order';
import type { Identified } from '@/domain/data/table';
import { useT } from '@/i18n';

import { Icon } from '../icon';
import { onKeys } from '../keys';
import { themedStyles, TOUCH_TARGET } from '../theme';
import { SwipeToDelete } from './swipe-to-delete';

interface Props<Item> {
  items: readonly Item[];
  nameOf: (item: Item) => string;
  /** The row's content, which the list follows with a drag handle. */
  renderItem: (item: Item) => ReactNode;
  onReorder: (items: Item[]) => void;
  onDelete: (item: Item) => void;
}

/** Rows to drag by a handle and swipe away. The handle offers both to keyboards and screen readers. */
export function SortableList<Item extends Identified>({
  items,
  nameOf,
  renderItem,
  onReorder,
  onDelete,
}: Props<Item>): ReactElement {
  const t = useT();
  const styles = useStyles();

  const row = ({ item, index }: { item: Item; index: number }): ReactElement => {
    const actions = {
      moveUp: () => index > 0 && onReorder(moved(items, index, index - 1)),
      moveDown: () => index < items.length - 1 && onReorder(moved(items, index, index + 1)),
      delete: () => onDelete(item),
    };
    const names = Object.keys(actions) as (keyof typeof actions)[];
    return (
      <SwipeToDelete onDelete={actions.delete}>
        <View style={styles.row}>
          <View style={styles.content}>{renderItem(item)}</View>
          <Sortable.Handle>
            <View
              accessible
              role="button"
              tabIndex={0}
              aria-label={t('common.reorderItem', { name: nameOf(item) })}
              accessibilityActions={names.map((name) => ({ name, label: t(`common.${name}`) }))}
              onAccessibilityAction={({ nativeEvent }) =>
                actions[nativeEvent.actionName as keyof typeof actions]()
              }
              {...onKeys({ ArrowUp: actions.moveUp, ArrowDown: actions.moveDown, Delete: actions.delete })}
              style={styles.handle}
            >
              <Icon glyph={GripVertical} size={18} tone="muted" />
            </View>
          </Sortable.Handle>
        </View>
      </SwipeToDelete>
    );
  };

  return (
    <GestureHandlerRootView style={styles.root}>
      <Sortable.Grid
        customHandle
        data={[...items]}
        renderItem={row}
        dragActivationDelay={0}
        activeItemScale={1.02}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && onReorder(data)}
      />
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colours) => ({
  root: { flexGrow: 0 },
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colours.surface },
  content: { flex: 1 },
  handle: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
}));
