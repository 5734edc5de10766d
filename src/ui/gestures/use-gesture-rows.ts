import { type ComponentProps, type ComponentType, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { HostInstance, View } from 'react-native';

import { isTypingIn, rememberFocus } from '@/platform/focus';

import { useAnySheetOpen } from '../sheet-stack';
import type { RowsProps } from './list-context';

/** Long enough for a screen to be drawn, and for a lifted finger's tap to arrive. */
const QUIET_MS = 300;

interface Upgrade {
  readonly Rows: ComponentType<RowsProps>;
  readonly restoreFocus: () => void;
}

/**
 * Gives the rows with gestures once they have loaded, and the props for the view around the list.
 * The change remounts every row, so it waits for a finger, an open sheet or typing, and puts the focus back.
 */
export function useGestureRows(
  inSheet: boolean,
): [ComponentType<RowsProps> | undefined, ComponentProps<typeof View>] {
  const list = useRef<HostInstance>(null);
  const busyUntil = useRef(0);
  const covered = useAnySheetOpen() && !inSheet;
  const [upgrade, setUpgrade] = useState<Upgrade>();

  useEffect(() => {
    if (upgrade || covered) return undefined;
    let wanted = true;
    const attempt = async (): Promise<void> => {
      const { GestureRows } = await import('./gesture-rows');
      if (!wanted || performance.now() < busyUntil.current || isTypingIn(list.current)) return;
      // Not a transition: those of several lists would be joined into one long commit.
      setUpgrade({ Rows: GestureRows, restoreFocus: rememberFocus(list.current) });
    };
    const attempts = setInterval(() => {
      // The plain rows keep working when the code cannot be fetched.
      attempt().catch((error: unknown) => {
        clearInterval(attempts);
        console.warn(error);
      });
    }, QUIET_MS);
    return () => {
      wanted = false;
      clearInterval(attempts);
    };
  }, [upgrade, covered]);

  useLayoutEffect(() => upgrade?.restoreFocus(), [upgrade]);

  const hold = (): void => {
    busyUntil.current = Infinity;
  };
  const release = (): void => {
    busyUntil.current = performance.now() + QUIET_MS;
  };
  return [
    upgrade?.Rows,
    {
      ref: list,
      // Phones send only touch events, and a mouse only pointer events.
      onTouchStart: hold,
      onTouchEnd: release,
      onTouchCancel: release,
      onPointerDown: hold,
      onPointerUp: release,
      onPointerLeave: release,
    },
  ];
}
