import { type ReactNode, useState } from 'react';

import { doubtfulRuns } from '@/domain/time/forgotten';
import type { Timer } from '@/domain/time/schema';
import { timerOf } from '@/domain/time/timer';
import { plannerStore } from '@/store/planner';
import { onDemand } from '@/ui/on-demand';

import { useStopAndSave } from './actions';

const ForgottenSheet = onDemand(() => import('./forgotten-sheet'));

/** Stops the timer, first asking about a timer that may have been left on. The caller mounts the question. */
export function useStop(): [stop: (nextSubjectId?: string) => void, question: ReactNode] {
  const stopAndSave = useStopAndSave();
  const [asking, setAsking] = useState<{ timer: Timer; nextSubjectId?: string } | null>(null);

  const stop = (nextSubjectId?: string): void => {
    const timer = timerOf(plannerStore.getState().data);
    if (!timer) return;
    if (doubtfulRuns(timer, Date.now()).length > 0) setAsking({ timer, nextSubjectId });
    else stopAndSave(timer, nextSubjectId);
  };

  return [stop, asking && <ForgottenSheet {...asking} onClose={() => setAsking(null)} />];
}
