import type { ReactNode } from 'react';

export interface BackstageProps {
  hidden: boolean;
  children: ReactNode;
}

/** Keeps a screen that is out of view from being drawn or focused. On phones the navigators do that. */
export function Backstage({ children }: BackstageProps): ReactNode {
  return children;
}
