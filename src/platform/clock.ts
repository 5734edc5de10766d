import { AppState } from 'react-native';

import { type Instant, toInstant } from '@/domain/instant';

export function now(): Instant {
  return toInstant(Date.now());
}

/** Calls back on each whole period of the clock, and on resume, since timers sleep in the background. */
export function watchClock(periodMs: number, onTick: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout>;
  const schedule = (): void => {
    timeout = setTimeout(
      () => {
        schedule();
        onTick();
      },
      periodMs - (Date.now() % periodMs),
    );
  };
  schedule();
  const resumes = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timeout);
    resumes.remove();
  };
}
