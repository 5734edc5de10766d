import { type ReactNode, useDeferredValue } from 'react';

/** For what lies below a phone's first screenful: it is drawn once the rest has been painted. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
