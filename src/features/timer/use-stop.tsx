import { lazy, type ReactNode, Suspense, useState } from 'react';

import { doubtfulRuns } from '@/domain/time/forgotten';
import { timerOf } from '@/domain/time/timer';
import { useData } from '@/store/use-data';

import { useStopAndSave } from './actions';

const ForgottenSheet = lazy(() => import('./forgotten-sheet'));

/** Stops the timer, first asking about a timer that may have been left on. The caller mounts the question. */
export function useStop(): [stop: (nextSubjectId?: string) => void, question: ReactNode] {
  const timer = useData(timerOf);
  const stopAndSave = useStopAndSave();
  const [asking, setAsking] = useState<{ nextSubjectId?: string } | null>(null);

  const stop = (nextSubjectId?: string): void => {
    if (!timer) return;
    if (doubtfulRuns(timer, Date.now()).length > 0) setAsking({ nextSubjectId });
    else stopAndSave(timer, nextSubjectId);
  };

  return [
    stop,
    timer && asking && (
      <Suspense>
        <ForgottenSheet timer={timer} nextSubjectId={asking.nextSubjectId} onClose={() => setAsking(null)} />
      </Suspense>
    ),
  ];
}
