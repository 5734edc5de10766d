import { expect, openApp, test } from './support/app';
import { expectEveryRouteToOpen } from './support/routes';

test('each public route opens its screen', async ({ page }) => {
  await expectEveryRouteToOpen(page);
});

test.describe('on a Korean device', () => {
  test.use({ locale: 'ko-KR' });

  test('the first screen is in Korean', async ({ page }) => {
    await openApp(page, '/');
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('오늘의 공부');
    await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
  });
});
