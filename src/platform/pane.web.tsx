import type { ReactElement } from 'react';

import type { PaneProps } from './pane';

/** public/index.html keeps the browser from laying out the whole page for each change inside. */
export function Pane({ children }: PaneProps): ReactElement {
  return <div className="view pane">{children}</div>;
}
