import { useSyncExternalStore } from 'react';

import type { Day } from '@/domain/day';
import { MINUTE_MS, studyDay } from '@/domain/instant';
import { now, watchClock } from '@/platform/clock';

import { useSetting } from './use-data';

const watchMinutes = (onTick: () => void): (() => void) => watchClock(MINUTE_MS, onTick);

/** Rolls over at "Day starts at", while open and on resume. */
export function useToday(): Day {
  const dayStartHour = useSetting('dayStartHour');
  return useSyncExternalStore(watchMinutes, () => studyDay(now(), dayStartHour));
}

/** Epoch milliseconds, to the minute. */
export function useMinute(): number {
  return useSyncExternalStore(watchMinutes, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}
