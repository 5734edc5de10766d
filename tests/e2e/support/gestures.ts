import { expect, type Page } from '@playwright/test';

/** Lists are drawn plain at first: call this before a drag or a swipe. */
export async function gesturesReady(page: Page) {
  await expect(page.getByTestId('gesture-rows').first()).toBeAttached();
  await expect(page.getByTestId('plain-rows')).toHaveCount(0);
  // A list takes no drag until it has measured its rows, and placed them itself.
  for (const list of await page.getByTestId('gesture-rows').filter({ visible: true }).all())
    await expect(list.locator('[style*="position: absolute"]').first()).toBeAttached();
}
