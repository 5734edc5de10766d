import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Runs every axe rule on the page as it stands. A failure lists each rule with the elements that break it. */
export async function expectAccessible(page: Page) {
  // Chromium keeps a tapped control dimmed for a moment after the finger lifts.
  await expect(page.locator('[data-press-area]:active')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect.soft(faults).toEqual([]);
}
