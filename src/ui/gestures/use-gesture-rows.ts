import {
  type ComponentProps,
  type ComponentType,
  startTransition,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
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
  const phase = useRef<'plain' | 'changing' | 'changed'>('plain');
  const covered = useAnySheetOpen() && !inSheet;
  const [upgrade, setUpgrade] = useState<Upgrade>();

  useEffect(() => {
    if (upgrade || covered) return undefined;
    let wanted = true;
    const attempt = async (): Promise<void> => {
      const { GestureRows } = await import('./gesture-rows');
      const busy = performance.now() < busyUntil.current || isTypingIn(list.current);
      if (!wanted || busy || phase.current !== 'plain') return;
      phase.current = 'changing';
      const restoreFocus = rememberFocus(list.current);
      // As a transition, so that the student's next tap goes first.
      startTransition(() => setUpgrade({ Rows: GestureRows, restoreFocus }));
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

  useLayoutEffect(() => {
    if (!upgrade) return;
    phase.current = 'changed';
    upgrade.restoreFocus();
  }, [upgrade]);

  const callOff = (): void => {
    if (phase.current !== 'changing') return;
    phase.current = 'plain';
    setUpgrade(undefined);
  };
  const hold = (): void => {
    callOff();
    busyUntil.current = Infinity;
  };
  const release = (): void => {
    busyUntil.current = performance.now() + QUIET_MS;
  };
  return [
    upgrade?.Rows,
    {
      ref: list,
      onFocus: callOff,
      onBlur: callOff,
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
