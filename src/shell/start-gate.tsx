import type { ReactNode } from 'react';

import { UpdateBanner } from '@/features/updates/update-banner';
import { useStartState } from '@/store/start';
import { onDemand } from '@/ui/on-demand';

const BlockedScreen = onDemand(() => import('@/features/recovery/blocked-screen'));

/** No screen mounts, and so nothing is written, until the student's data has loaded. */
export function StartGate({ children }: { children: ReactNode }): ReactNode {
  const state = useStartState();
  if (state === 'loading') return null;
  if (state === 'ready') return children;
  return (
    <>
      {/* An update restarts every tab, so a waiting tab leaves the choice to the one in use. */}
      {state !== 'otherTab' && <UpdateBanner />}
      <BlockedScreen state={state} />
    </>
  );
}
