import { useEffect, useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import { type Cell, CELLS_PER_HOUR, type Span, spanBetween } from '@/domain/time/cells';
import { GRID_ROWS } from '@/domain/time/strokes';
import { holdTouchMoves } from '@/platform/touch-hold';

// Under the 8 points at which Android begins to scroll.
const SLOP = 6;

interface Touch {
  readonly first: Cell;
  readonly start: { x: number; y: number };
  readonly origin: { x: number; y: number };
  kind: 'tap' | 'paint' | 'scroll';
}

function indexAt(share: number, count: number): number {
  return Math.min(count - 1, Math.max(0, Math.floor(share * count)));
}

/**
 * A tap takes one cell. A drag that sets off sideways takes every cell from its first to the one under
 * the finger, across rows too. A drag that sets off up or down is left to the page, which scrolls.
 */
export function usePaintGesture(
  gridStart: Cell,
  onSpan: (span: Span) => void,
  onPainting: (painting: boolean) => void,
): [dragged: Span | null, handlers: ViewProps] {
  const size = useRef({ width: 0, height: 0 });
  const touch = useRef<Touch>(null);
  const byMouse = useRef(false);
  const [dragged, setDragged] = useState<Span | null>(null);
  useEffect(() => holdTouchMoves(() => touch.current?.kind === 'paint'), []);

  const cellAt = (x: number, y: number): Cell =>
    gridStart +
    indexAt(y / size.current.height, GRID_ROWS) * CELLS_PER_HOUR +
    indexAt(x / size.current.width, CELLS_PER_HOUR);
  // Android reports locations against whatever lies under the finger, so moves use page coordinates.
  const spanTo = ({ first, origin }: Touch, { nativeEvent }: GestureResponderEvent): Span =>
    spanBetween(first, cellAt(nativeEvent.pageX - origin.x, nativeEvent.pageY - origin.y));
  const finish = (): void => {
    touch.current = null;
    setDragged(null);
    onPainting(false);
  };

  const handlers: ViewProps = {
    onLayout: ({ nativeEvent }) => (size.current = nativeEvent.layout),
    onPointerDown: ({ nativeEvent }) => (byMouse.current = nativeEvent.pointerType === 'mouse'),
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent: { locationX, locationY, pageX, pageY } }) => {
      touch.current = {
        first: cellAt(locationX, locationY),
        start: { x: pageX, y: pageY },
        origin: { x: pageX - locationX, y: pageY - locationY },
        kind: 'tap',
      };
    },
    onResponderMove: (event) => {
      const current = touch.current;
      if (!current) return;
      const across = Math.abs(event.nativeEvent.pageX - current.start.x);
      const down = Math.abs(event.nativeEvent.pageY - current.start.y);
      if (current.kind === 'tap' && Math.max(across, down) > SLOP) {
        current.kind = byMouse.current || across > down ? 'paint' : 'scroll';
        onPainting(current.kind === 'paint');
      }
      if (current.kind !== 'paint') return;
      const span = spanTo(current, event);
      setDragged((shown) => (shown?.first === span.first && shown.blocks === span.blocks ? shown : span));
    },
    onResponderRelease: (event) => {
      const current = touch.current;
      finish();
      if (current?.kind === 'tap') onSpan({ first: current.first, blocks: 1 });
      if (current?.kind === 'paint') onSpan(spanTo(current, event));
    },
    onResponderTerminationRequest: () => touch.current?.kind !== 'paint',
    onResponderTerminate: finish,
  };
  return [dragged, handlers];
}
