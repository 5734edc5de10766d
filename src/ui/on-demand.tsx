import { type ComponentType, type ReactElement, useEffect, useState } from 'react';

export interface OnDemand<Props> {
  (props: Props): ReactElement | null;
  preload(): Promise<void>;
}

/**
 * A component whose code loads on first use, or earlier through `preload`.
 * Not React.lazy, which holds its content back for 300 ms however soon the code arrives.
 */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): OnDemand<Props> {
  let loaded: ComponentType<Props> | undefined;
  const preload = async (): Promise<void> => {
    loaded ??= (await load()).default;
  };

  function Loader(props: Props): ReactElement | null {
    const [Content, setContent] = useState(() => loaded);
    useEffect(() => {
      if (Content) return;
      preload().then(
        () => setContent(() => loaded),
        // Thrown while rendering, so that it reaches the error boundary.
        (error: unknown) =>
          setContent(() => {
            throw error;
          }),
      );
    }, [Content]);
    return Content ? <Content {...props} /> : null;
  }

  return Object.assign(Loader, { preload });
}
