import { memo, type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Sortable from 'react-native-sortables';

import type { RowsProps } from './list-context';
import { RowFrame } from './row-frame';
import { SwipeToDelete } from './swipe-to-delete';
import { useAutoScroll } from './use-auto-scroll';

export const GestureRows = memo(function GestureRows({ ids, actions, scrollRef }: RowsProps): ReactElement {
  const autoScroll = useAutoScroll(scrollRef);
  const data = useMemo(() => [...ids], [ids]);
  const renderRow = useCallback(
    ({ item: id }: { item: string }) => {
      const { remove } = actions;
      const row = <RowFrame id={id} actions={actions} Handle={Sortable.Handle} />;
      return remove ? <SwipeToDelete onDelete={() => remove(id)}>{row}</SwipeToDelete> : row;
    },
    [actions],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <Sortable.Grid
        customHandle
        {...autoScroll}
        data={data}
        renderItem={renderRow}
        dragActivationDelay={0}
        // A finger on the grip means to drag, however fast it sets off.
        dragActivationFailOffset={Infinity}
        activeItemScale={1.02}
        enableActiveItemSnap={false}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
        onDragEnd={({ key, fromIndex, toIndex }) => actions.move(key, toIndex - fromIndex)}
      />
    </GestureHandlerRootView>
  );
});

const styles = StyleSheet.create({ root: { flexGrow: 0 } });
