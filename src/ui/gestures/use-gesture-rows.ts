import { type ComponentType, type RefObject, startTransition, useEffect, useRef, useState } from 'react';
import type { HostInstance, ViewProps } from 'react-native';

import { isTypingIn } from '@/platform/focus';

import { useAnySheetOpen } from '../sheet-stack';
import type { RowsProps } from './list-context';
import { useTurn } from './use-turn';

/** Long enough for a screen to be drawn, and for a lifted finger's tap to arrive. */
const QUIET_MS = 300;
const RETRY_MS = 60;
/** Without this mark, the web keeps a touch on a control from the views around it. */
const HEARS_POINTERS = { dataSet: { awaitsGestures: '' } };

type Rows = ComponentType<RowsProps>;

/**
 * Gives the rows with gestures once they have loaded, and the props for the view around the list.
 * They are built in the background, one list at a time, so that a tap never waits for more than one commit.
 * The change remounts every row, so it gives way to a finger, an open sheet or typing.
 */
export function useGestureRows(
  list: RefObject<HostInstance | null>,
  inSheet: boolean,
): [Rows | undefined, ViewProps] {
  const [rows, setRows] = useState<Rows>();
  const covered = useAnySheetOpen(!rows && !inSheet);
  const myTurn = useTurn(!rows && !covered);
  const busyUntil = useRef(0);
  const building = useRef(false);

  const release = (): void => {
    busyUntil.current = performance.now() + QUIET_MS;
  };
  const hold = (): void => {
    busyUntil.current = Infinity;
    // This later update overrules the one being built.
    if (building.current) setRows(undefined);
    building.current = false;
  };
  useEffect(release, []);

  useEffect(() => {
    if (!myTurn) return undefined;
    let wanted = true;
    const free = (): boolean =>
      wanted && !building.current && performance.now() >= busyUntil.current && !isTypingIn(list.current);
    const attempt = async (): Promise<void> => {
      const loaded = await (free() && import('./gesture-rows'));
      if (loaded && free()) {
        building.current = true;
        startTransition(() => setRows(() => loaded.GestureRows));
      }
      if (wanted) retry = tryLater();
    };
    // The plain rows keep working when the code cannot be fetched.
    const tryLater = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => void attempt().catch(console.warn), RETRY_MS);
    let retry = tryLater();
    return () => {
      wanted = false;
      building.current = false;
      clearTimeout(retry);
    };
  }, [myTurn, list]);

  if (rows) return [rows, {}];
  return [
    undefined,
    {
      ...HEARS_POINTERS,
      // Phones send only touch events, and the web only pointer events.
      onTouchStart: hold,
      onTouchEnd: release,
      onTouchCancel: release,
      onPointerDown: hold,
      onPointerUp: release,
      onPointerLeave: release,
    },
  ];
}
