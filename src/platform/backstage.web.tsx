import type { ReactElement } from 'react';

import type { BackstageProps } from './backstage';

const FILL = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
} as const;

/** On the web a hidden tab only moves behind the others. This keeps its layout and scroll, at no cost. */
export function Backstage({ hidden, children }: BackstageProps): ReactElement {
  return <div style={{ ...FILL, contentVisibility: hidden ? 'hidden' : 'visible' }}>{children}</div>;
}

/** After `display: none` the browser would style and lay it all out again. */
export function Stowed({ hidden, children }: BackstageProps): ReactElement {
  return (
    <div style={{ contain: 'content', contentVisibility: hidden ? 'hidden' : 'visible' }}>{children}</div>
  );
}
