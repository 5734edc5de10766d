import { chromiumLaunchOptions } from '../../scripts/chromium';
import { ENGLISH } from '../support/data';
import { sessionAt } from '../support/time';
import { button, expect, openApp, test } from './support/app';
import { expectTidy } from './support/layout';
import { tour } from './support/tour';

const launch = chromiumLaunchOptions();

test.use({
  launchOptions: { ...launch, args: [...launch.args!, '--blink-settings=defaultFontSize=32'] },
  viewport: { width: 320, height: 568 },
  reducedMotion: 'reduce',
});

for (const language of ['en', 'ko'] as const) {
  test.describe(language, () => {
    test.use({ locale: language });

    test('no text is cut off or overlaps another at 200%, on the smallest phone', async ({ page }) => {
      test.slow();
      await tour(page, { language, sample: true, look: () => expectTidy(page) });
      await expect(page.getByRole('textbox')).toHaveCSS('font-size', '32px');
    });
  });
}

test('the calendar leaves its figures out at 200%', async ({ page }) => {
  await openApp(page, '/time', { rows: { subjects: [ENGLISH], studySessions: [sessionAt('06:00', 75)] } });
  await expect(button(page, 'Tue, 10 Nov 2026: 12h 30m')).toHaveText('10');
});
