import { expect, openApp, test } from './support/app';

const TITLES = {
  '/': 'Today',
  '/today': 'Today',
  '/timer': 'Timer',
  '/progress': 'Progress',
  '/mistakes': 'Mistakes',
  '/exams': 'Exams',
  '/goals': 'Goals',
  '/settings': 'Settings',
  '/help': 'Help',
};

test('each public route opens its screen', async ({ page }) => {
  for (const [path, title] of Object.entries(TITLES)) {
    await page.goto(path);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
  }
});

test.describe('on a Korean device', () => {
  test.use({ locale: 'ko-KR' });

  test('the first screen is in Korean', async ({ page }) => {
    await openApp(page, '/');
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('오늘의 공부');
    await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
  });
});
