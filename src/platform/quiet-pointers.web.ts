const POINTER_EVENTS = [
  'pointerover',
  'pointerdown',
  'gotpointercapture',
  'pointerup',
  'lostpointercapture',
  'pointerout',
] as const;
/** A swipe can start on a row's text, which is a button, but not on its checkbox. */
const QUIET_CONTROL = '[data-press-area]:not([data-swipes] [role=button])';

function stopAtControl(event: PointerEvent): void {
  const { pointerType, target } = event;
  if (pointerType === 'touch' && target instanceof Element && target.closest(QUIET_CONTROL))
    event.stopPropagation();
}

// Beside its touch events, a tap sends these six. A control needs none, and each one costs React and the
// gesture library about a millisecond on a slow phone.
for (const type of POINTER_EVENTS) addEventListener(type, stopAtControl, true);
