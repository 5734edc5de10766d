import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { earnedBlocks, isRunning, timerOf } from '@/domain/time/timer';
import { watchClock } from '@/platform/clock';
import { useData } from '@/store/use-data';

const watchSeconds = (onTick: () => void): (() => void) => watchClock(1000, onTick);
const watchNothing = (): (() => void) => () => undefined;

/** Reads the clock each second, and redraws only when the reading changes. A hidden screen does not tick. */
export function useTicking(running: boolean, read: (nowMs: number) => number): number {
  const watching = useIsFocused() && running;
  return useSyncExternalStore(watching ? watchSeconds : watchNothing, () => read(Date.now()));
}

/** The whole blocks on the timer. */
export function useEarnedBlocks(): number {
  const timer = useData(timerOf);
  return useTicking(isRunning(timer), (nowMs) => (timer ? earnedBlocks(timer, nowMs) : 0));
}
