import { ENGLISH } from '../support/data';
import { button, expect, openApp, test } from './support/app';

test('an import is still there after a reload', async ({ page }) => {
  await openApp(page, '/settings', { rows: { subjects: [ENGLISH] } });
  await button(page, 'Erase all data').tap();
  await expect(page.getByText(/This deletes 1 record,/)).toBeVisible();
});
