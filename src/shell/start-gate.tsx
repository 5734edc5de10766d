import { lazy, type ReactNode, Suspense, useEffect } from 'react';

import { startPlanner, useStartState } from '@/store/start';

const BlockedScreen = lazy(() => import('@/features/recovery/blocked-screen'));

/** No screen mounts, and so nothing is written, until the student's data has loaded. */
export function StartGate({ children }: { children: ReactNode }): ReactNode {
  const state = useStartState();
  useEffect(() => void startPlanner(), []);

  if (state === 'loading') return null;
  if (state === 'ready') return children;
  return (
    <Suspense>
      <BlockedScreen state={state} />
    </Suspense>
  );
}
