import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import { expectVisibleTabStops } from './support/focus';
import { expectTidy } from './support/layout';
import { tour } from './support/tour';

const WINDOWS = {
  '320 px': { viewport: { width: 320, height: 568 } },
  '1280 px': { viewport: { width: 1280, height: 800 }, isMobile: false },
};

test.describe.configure({ timeout: 600_000 });
test.use({ reducedMotion: 'reduce' });

for (const [size, options] of Object.entries(WINDOWS)) {
  for (const sample of [true, false]) {
    test.describe(`${size}, ${sample ? 'with the sample data' : 'empty'}`, () => {
      test.use(options);

      test('every screen and sheet is tidy, passes axe in both themes, and shows its focus', ({ page }) =>
        tour(page, {
          language: 'en',
          sample,
          look: async ({ kind }) => {
            await expectTidy(page);
            // A sheet is the same in a wide window.
            if (kind === 'sheet' && size === '1280 px') return;
            for (const colorScheme of ['dark', 'light'] as const) {
              await page.emulateMedia({ colorScheme });
              await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
              await expectAccessible(page);
            }
            if (kind === 'screen') await expectVisibleTabStops(page);
          },
        }));
    });
  }
}
