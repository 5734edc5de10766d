import { expect, type Page } from '@playwright/test';

/** A virtualised list has no end, so a long screen is walked this far from each of its ends. */
const MOST_STOPS = 45;

/** Runs in the page. Gives what is wrong with the focused control, or null once focus has left the page. */
function inspectFocus(): { name: string; faults: string[] } | null {
  const control = document.activeElement;
  if (!control || control === document.body) return null;
  const box = control.getBoundingClientRect();
  // The browser does not scroll to a control that is partly in view, so one uncovered part is enough.
  const inView = [box.top + 2, box.top + box.height / 2, box.bottom - 2].some((y) =>
    [box.left + 4, box.left + box.width / 2, box.right - 4].some((x) =>
      control.contains(document.elementFromPoint(x, y)),
    ),
  );
  const { outlineStyle, outlineWidth } = getComputedStyle(control);
  const checks = {
    'on a hidden screen': control.closest('[aria-hidden="true"]') !== null,
    invisible: !control.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
    'covered or out of view': !inView,
    'no focus ring': outlineStyle === 'none' || parseFloat(outlineWidth) === 0,
  };
  return {
    name: control.ariaLabel ?? control.textContent.slice(0, 40),
    faults: Object.keys(checks).filter((fault) => checks[fault as keyof typeof checks]),
  };
}

async function walk(page: Page, key: 'Tab' | 'Shift+Tab') {
  await page.evaluate(() => {
    document.body.tabIndex = -1;
    document.body.focus();
  });
  const stops = [];
  for (let press = 0; press < MOST_STOPS; press++) {
    await page.keyboard.press(key);
    const stop = await page.evaluate(inspectFocus);
    if (stop) stops.push(stop);
    else if (stops.length > 0) return { stops, ended: true };
  }
  return { stops, ended: false };
}

/** Tab stops only on controls that can be seen, and each shows a ring. */
export async function expectVisibleTabStops(page: Page) {
  const { stops, ended } = await walk(page, 'Tab');
  if (!ended) stops.push(...(await walk(page, 'Shift+Tab')).stops);
  expect(stops.length).toBeGreaterThan(0);
  expect.soft(stops.filter(({ faults }) => faults.length > 0)).toEqual([]);
}
