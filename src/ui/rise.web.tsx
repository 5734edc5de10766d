import { type ReactElement, useCallback } from 'react';
import type { HostInstance } from 'react-native';

import { View } from '@/platform/view';

import { RISE, type RiseProps } from './motion';

/** The browser runs the motion itself, off the main thread. */
export function Rise({ style, children }: RiseProps): ReactElement {
  const start = useCallback((view: HostInstance | null) => {
    if (!(view instanceof Element) || matchMedia('(prefers-reduced-motion: reduce)').matches) return;
    view.animate(
      { transform: [`translateY(${RISE.distance}px)`, 'none'] },
      { duration: RISE.durationMs, easing: 'ease-out' },
    );
  }, []);

  return (
    <View ref={start} style={style}>
      {children}
    </View>
  );
}
