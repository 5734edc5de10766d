import type { Page } from '@playwright/test';

/** Counts the fingers that touch the page from now on. */
export async function countTaps(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const count = { taps: 0 };
    window.addEventListener('touchstart', () => count.taps++, { capture: true });
    return count;
  });
  return () => counter.evaluate(({ taps }) => taps);
}
