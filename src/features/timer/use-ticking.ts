import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { watchClock } from '@/platform/clock';

const watchSeconds = (onTick: () => void): (() => void) => watchClock(1000, onTick);
const watchNothing = (): (() => void) => () => undefined;

/** Reads the clock each second, and redraws only when the reading changes. A hidden screen does not tick. */
export function useTicking(running: boolean, read: (nowMs: number) => number): number {
  const watching = useIsFocused() && running;
  return useSyncExternalStore(watching ? watchSeconds : watchNothing, () => read(Date.now()));
}
