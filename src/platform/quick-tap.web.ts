import type { GestureResponderEvent, ViewProps } from 'react-native';

const SLOP_PX = 8;
const LONG_PRESS_MS = 400;
/** A finger that lands this soon after a scroll may only mean to stop it. */
const AFTER_SCROLL_MS = 200;

let scrolledAt = -Infinity;
let landing: { x: number; y: number; at: number } | null = null;
let composing = false;

addEventListener('compositionstart', () => (composing = true), true);
addEventListener('compositionend', () => (composing = false), true);
addEventListener('scroll', ({ timeStamp }) => (scrolledAt = timeStamp), { capture: true, passive: true });

// With no click, the browser would take the student for a keyboard user. public/index.html hides the focus ring.
// Only the focused control is marked, since a mark on the root would restyle the page at each turn.
let byTouch = false;
const markFocused = (): void => void document.activeElement?.toggleAttribute('data-touched', byTouch);
addEventListener('focusin', markFocused, true);
addEventListener(
  'keydown',
  () => {
    byTouch = false;
    markFocused();
  },
  true,
);

function noteLanding({ nativeEvent: { touches }, timeStamp }: GestureResponderEvent): void {
  const [finger, second] = touches;
  landing = finger && !second ? { x: finger.pageX, y: finger.pageY, at: timeStamp } : null;
}

function noteMove({ nativeEvent: { touches } }: GestureResponderEvent): void {
  const [finger] = touches;
  if (landing && finger && Math.hypot(finger.pageX - landing.x, finger.pageY - landing.y) > SLOP_PX)
    landing = null;
}

function isPlainTap({ timeStamp, cancelable }: GestureResponderEvent): boolean {
  return (
    landing !== null &&
    cancelable === true &&
    timeStamp - landing.at < LONG_PRESS_MS &&
    landing.at - scrolledAt > AFTER_SCROLL_MS &&
    // Only a real click is sure to end the syllable that is being composed.
    !composing
  );
}

/**
 * Answers a plain tap as the finger lifts, as a phone does, which is a frame or two before the browser's click.
 * Any touch that is in doubt is left to the browser.
 */
export function quickTap(onTap: () => void): Pick<ViewProps, 'onTouchStart' | 'onTouchMove' | 'onTouchEnd'> {
  return {
    onTouchStart: noteLanding,
    onTouchMove: noteMove,
    onTouchEnd: (event) => {
      if (!isPlainTap(event)) return;
      // A control around this one must not take the same tap.
      landing = null;
      event.preventDefault();
      byTouch = true;
      // A sheet that closes would scroll back to whichever control still had the focus.
      (document.activeElement as HTMLElement | null)?.blur();
      onTap();
      // After a touch, react-native-web ignores the mouse until it has seen the mouseup that was just prevented.
      setTimeout(() => document.dispatchEvent(new MouseEvent('mouseup')));
    },
  };
}
