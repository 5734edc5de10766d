import type * as native from './touch-hold';

// Chromium takes a quick drag for a fling even where nothing scrolls, and spends the next tap on stopping it.
export const holdTouchMoves: typeof native.holdTouchMoves = (held) => {
  const hold = (event: TouchEvent): void => {
    if (held() && event.cancelable) event.preventDefault();
  };
  // Only the first move can be cancelled, so this listens on the window: after the responder has seen it.
  window.addEventListener('touchmove', hold, { passive: false });
  return () => window.removeEventListener('touchmove', hold);
};
