// Answers a plain tap on a PressArea as the finger lifts, as a phone does, which is a frame or two before the
// browser's click. Any touch that is in doubt is left to the browser.

import { noteTouch } from './focus-ring.web';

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

function noteLanding({ touches: [finger, second], timeStamp }: TouchEvent): void {
  landing = finger && !second ? { x: finger.pageX, y: finger.pageY, at: timeStamp } : null;
}

function noteMove({ touches: [finger] }: TouchEvent): void {
  if (landing && finger && Math.hypot(finger.pageX - landing.x, finger.pageY - landing.y) > SLOP_PX)
    landing = null;
}

function forgetLanding(): void {
  landing = null;
}

function isPlainTap({ timeStamp, cancelable }: TouchEvent): boolean {
  return (
    landing !== null &&
    cancelable &&
    timeStamp - landing.at < LONG_PRESS_MS &&
    landing.at - scrolledAt > AFTER_SCROLL_MS &&
    // Only a real click is sure to end the syllable that is being composed.
    !composing
  );
}

function answerTap(event: TouchEvent, control: HTMLElement): void {
  const plain = isPlainTap(event) && control.ariaDisabled !== 'true';
  forgetLanding();
  if (!plain) return;
  event.preventDefault();
  noteTouch();
  // A sheet that closes would scroll back to whichever control still had the focus.
  (document.activeElement as HTMLElement | null)?.blur();
  control.click();
}

function closestTo({ target }: Event, selector: string): HTMLElement | null {
  return target instanceof Element ? target.closest(selector) : null;
}

// A tap sends eight events, and each costs React and the gesture libraries a millisecond or more on a slow
// phone. So those on a control stop here, but for the pointer events that a list's gestures need.
const TOUCH_HANDLERS = {
  touchstart: noteLanding,
  touchmove: noteMove,
  touchcancel: forgetLanding,
  touchend: answerTap,
};
const POINTER_EVENTS = [
  'pointerover',
  'pointerdown',
  'gotpointercapture',
  'pointerup',
  'lostpointercapture',
  'pointerout',
] as const;
const CONTROL = '[data-press-area]';
/** A swipe can start on a row's text, which is a button, but not on its checkbox. */
const APART_FROM_GESTURES = `${CONTROL}:not([data-swipes] [role=button], [data-awaits-gestures] *)`;

for (const type of Object.keys(TOUCH_HANDLERS) as (keyof typeof TOUCH_HANDLERS)[]) {
  const handle = (event: TouchEvent): void => {
    const control = closestTo(event, CONTROL);
    if (!control) return forgetLanding();
    event.stopPropagation();
    TOUCH_HANDLERS[type](event, control);
  };
  document.addEventListener(type, handle, { capture: true, passive: type !== 'touchend' });
}

for (const type of POINTER_EVENTS) {
  const stop = (event: PointerEvent): void => {
    if (event.pointerType === 'touch' && closestTo(event, APART_FROM_GESTURES)) event.stopPropagation();
  };
  document.addEventListener(type, stop, true);
}
