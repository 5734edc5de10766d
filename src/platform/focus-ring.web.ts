let byTouch = false;

/** Only the focused control is marked, since a mark on the root would restyle the page at each turn. */
function markFocused(): void {
  document.activeElement?.toggleAttribute('data-touched', byTouch);
}

function noteKey(): void {
  byTouch = false;
  markFocused();
}

addEventListener('focusin', markFocused, true);
addEventListener('keydown', noteKey, true);

/**
 * After a tap with no real click, the browser would take the student for a keyboard user.
 * public/index.html hides the focus ring from here until the next key.
 */
export function noteTouch(): void {
  byTouch = true;
}
