import type { Page } from '@playwright/test';

import { button, expect, openApp, test } from './support/app';
import { expectAccessible } from './support/axe';
import { expectVisibleTabStops } from './support/focus';

const WINDOWS = {
  'a phone': {},
  '1280 px': { viewport: { width: 1280, height: 800 }, isMobile: false },
};

type Check = (page: Page) => Promise<void>;

async function checkScreen(page: Page, title: string | RegExp, check: Check) {
  await test.step(String(title), async () => {
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
    await expect(page.getByTestId('plain-rows').filter({ visible: true })).toHaveCount(0);
    await check(page);
  });
}

/** Goes by taps, since a reload would end the sample and unmount the hidden tabs. */
async function tour(page: Page, sample: boolean, check: Check) {
  const openTab = async (name: string) => {
    await page.getByRole('tab', { name }).tap();
    await checkScreen(page, name, check);
  };
  const visit = async (opener: string | RegExp, title: string | RegExp, inside?: () => Promise<void>) => {
    await button(page, opener).first().tap();
    await checkScreen(page, title, check);
    await inside?.();
    await button(page, 'Back').tap();
  };

  await openApp(page, '/help');
  await button(page, sample ? 'Look around with sample data' : 'Back').tap();
  for (const tab of ['Progress', 'Mistakes', 'Exams']) await openTab(tab);
  await visit('Paper review', 'Paper review');
  await openTab('Goals');
  await openTab('Today');
  await visit(/Open the timer$/, 'Timer', () => visit('Study time', 'Study time'));
  await visit('Settings', 'Settings');
  await visit('Help', 'Help');

  if (sample) {
    await visit(/to re-solve$/, 'Re-solve');
    await visit(/Written exam/, /^Garam/);
    // The sample's first exam is 19 days ahead.
    await page.clock.fastForward(18 * 24 * 60 * 60_000);
    await visit(/Written exam.*D-1$/, 'Exam day');
  } else {
    for (const [path, title] of Object.entries({
      '/mistakes/re-solve': 'Re-solve',
      '/goals/unknown': 'School information',
      '/goals/unknown/exam-day': 'School information',
    })) {
      await page.goto(path);
      await checkScreen(page, title, check);
    }
  }
}

for (const [size, options] of Object.entries(WINDOWS)) {
  for (const sample of [false, true]) {
    test.describe(`${size}, ${sample ? 'with the sample data' : 'empty'}`, () => {
      test.use(options);
      test.slow();

      for (const colorScheme of ['light', 'dark'] as const) {
        test(`axe finds nothing on any route in the ${colorScheme} theme`, async ({ page }) => {
          await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
          await tour(page, sample, expectAccessible);
        });
      }

      test('Tab reaches only visible controls, each with a focus ring', ({ page }) =>
        tour(page, sample, expectVisibleTabStops));
    });
  }
}
