import type { ReactElement, ReactNode } from 'react';

import { View } from './view';

export interface PaneProps {
  /** One scroll view or list. */
  children: ReactNode;
}

const FILL = { flex: 1 };

/** Fills the room that is left, whatever it holds. */
export function Pane({ children }: PaneProps): ReactElement {
  return <View style={FILL}>{children}</View>;
}
