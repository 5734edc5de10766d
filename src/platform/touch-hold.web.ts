import type * as native from './touch-hold';

// Chromium takes a quick drag for a fling even where nothing scrolls, and spends the next tap on stopping it.
export const holdTouchMoves: typeof native.holdTouchMoves = (view, held) => {
  const element = view as unknown as HTMLElement | null;
  const hold = (event: TouchEvent): void => {
    if (held() && event.cancelable) event.preventDefault();
  };
  // React's own touch listeners are passive, and cannot do this.
  element?.addEventListener('touchmove', hold, { passive: false });
  return () => element?.removeEventListener('touchmove', hold);
};
