import { type ReactNode, useDeferredValue } from 'react';

/** False until the caller has been painted once, and again for a frame whenever its subject changes. */
export function usePainted(subject = ''): boolean {
  return useDeferredValue<string | null>(subject, null) === subject;
}

/** For what lies below a phone's first screenful: it is drawn once the rest has been painted. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return usePainted() && children;
}
