import { useState } from 'react';

import type { Pace } from '@/domain/backup/pace';
import { paced } from '@/platform/pace';

export interface Job {
  readonly running: boolean;
  /** Null until the job has taken long enough to be worth showing. */
  readonly share: number | null;
  readonly failed: boolean;
  run(work: (pace: Pace) => Promise<void>): void;
}

/** The state of one piece of slow work that can fail, such as an import. */
export function useJob(): Job {
  const [state, setState] = useState<'idle' | 'running' | 'failed'>('idle');
  const [share, setShare] = useState<number | null>(null);

  const run: Job['run'] = (work) => {
    if (state === 'running') return;
    setState('running');
    work(paced(setShare))
      .then(
        () => setState('idle'),
        (error: unknown) => {
          console.warn(error);
          setState('failed');
        },
      )
      .finally(() => setShare(null));
  };

  return { running: state === 'running', failed: state === 'failed', share, run };
}
