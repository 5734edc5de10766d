import type { ReactElement } from 'react';

import type { BackstageProps } from './backstage';

const FILL = { display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0, contain: 'strict' } as const;

/** On the web a hidden tab only moves behind the others. This keeps its layout and scroll, at no cost. */
export function Backstage({ hidden, children }: BackstageProps): ReactElement {
  return <div style={{ ...FILL, contentVisibility: hidden ? 'hidden' : 'visible' }}>{children}</div>;
}
