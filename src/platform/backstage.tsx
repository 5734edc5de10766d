import type { ReactElement, ReactNode } from 'react';

import { View } from './view';

export interface BackstageProps {
  hidden: boolean;
  children: ReactNode;
}

/** Keeps a screen that is out of view from being drawn or focused. On phones the navigators do that. */
export function Backstage({ children }: BackstageProps): ReactNode {
  return children;
}

/** The same for a part of a screen, which takes no room while hidden and keeps its state. */
export function Stowed({ hidden, children }: BackstageProps): ReactElement {
  return <View style={{ display: hidden ? 'none' : 'flex' }}>{children}</View>;
}
