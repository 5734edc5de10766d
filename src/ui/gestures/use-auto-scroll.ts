import { useLayoutEffect, useState } from 'react';
import type { ScrollViewInstance } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import type { SortableGridProps } from 'react-native-sortables';

import type { RowsProps } from './list-context';

type AutoScrollProps = Pick<
  SortableGridProps<string>,
  'scrollableRef' | 'autoScrollEnabled' | 'autoScrollMaxVelocity' | 'onDragStart' | 'onActiveItemDropped'
>;

/** The library learns the offset from scroll events alone, and may have mounted after the last one. */
function announceOffset(scroll: ScrollViewInstance): void {
  scroll.getNativeScrollRef()?.measureInWindow((_x, windowTop) =>
    scroll.getInnerViewRef()?.measureInWindow((_left, contentTop) => {
      if (contentTop < windowTop) scroll.scrollTo({ y: windowTop - contentTop - 1, animated: false });
    }),
  );
}

/** The props that make a scroll view follow a row that is dragged to its edge. */
export function useAutoScroll(scrollRef: RowsProps['scrollRef']): AutoScrollProps {
  // The screen cannot make this ref itself without loading the animation library at start-up.
  const scrollableRef = useAnimatedRef<ScrollViewInstance>();
  const [dragging, setDragging] = useState(false);
  useLayoutEffect(() => {
    if (scrollRef?.current) scrollableRef(scrollRef.current);
  }, [scrollableRef, scrollRef]);

  if (!scrollRef) return {};
  return {
    scrollableRef,
    // Left on, it runs a callback on every frame from the moment that the list mounts.
    autoScrollEnabled: dragging,
    autoScrollMaxVelocity: 600,
    onDragStart: () => {
      if (scrollRef.current) announceOffset(scrollRef.current);
      setDragging(true);
    },
    onActiveItemDropped: () => setDragging(false),
  };
}
