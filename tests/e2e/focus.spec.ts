import { button, expect, openApp, test } from './support/app';

test('a sheet opened over another gives the focus to its first field', async ({ page }) => {
  await openApp(page, '/today', { rows: { tasks: [{ id: 'a', date: '2026-11-10', title: '단어' }] } });
  await button(page, 'Routines').tap();
  await button(page, 'Add a routine').tap();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
});
