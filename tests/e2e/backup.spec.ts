import { readFileSync } from 'node:fs';

import { button, chooseBackup, expect, openApp, test } from './support/app';
import { expectAccessible } from './support/axe';
import { addTask, downloadFrom, storedText, task } from './support/storage';

const BACKUP = readFileSync('tests/fixtures/backup-v1.json', 'utf8');
const OWN = { tasks: [{ id: 'own', date: '2026-11-10', title: '내 할 일' }] };

test('a backup that an editor saved again imports, exports the same records, and is erased', async ({
  page,
}) => {
  await openApp(page, '/settings', { rows: OWN });
  await chooseBackup(page, `\uFEFF${BACKUP.replaceAll('\n', '\r\n')}`, '백업 (1).txt');
  await expect(page.getByRole('row', { name: 'Tasks 1 3' })).toBeVisible();
  await button(page, 'Replace my data').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.reload();

  const exported = JSON.parse(await downloadFrom(page, 'Export backup'));
  expect(exported).toEqual({ ...JSON.parse(BACKUP), exportedAt: expect.any(String) });

  expect(await storedText(page)).toContain('내 할 일');
  await button(page, 'Erase all data').tap();
  await button(page, 'Erase everything').tap();
  await expect(page.getByText('All data was erased')).toBeVisible();
  expect(await storedText(page)).not.toMatch(/[가-힣]/);
});

test('on a new device, Today leads to the import, which works by keyboard alone', async ({ page }) => {
  await openApp(page, '/today');
  const hint = page.getByRole('link', { name: 'Have records from another device?' });
  await hint.press('Enter');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import backup').press('Enter');
  await (await chooser).setFiles('tests/fixtures/backup-v1.json');
  await expect(button(page, 'Close')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(button(page, 'Replace my data')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByText('Records restored')).toBeVisible();
  await button(page, 'Back').press('Enter');
  await expect(task(page, '단어 "Day 12" 📚')).toBeVisible();
  await expect(hint).toHaveCount(0);
});

test('code that fails to load is offered again, and the records stay', async ({ page }) => {
  await openApp(page, '/today', { rows: OWN });
  await page.route('**/settings-page-*.js', (route) => route.abort());
  await page.goto('/settings');
  await expect(page.getByRole('heading', { name: 'This screen ran into a problem' })).toBeVisible();
  expect(await downloadFrom(page, 'Export backup')).toContain('내 할 일');
  await page.unroute('**/settings-page-*.js');
  await button(page, 'Try again').tap();
  await expect(button(page, 'Import backup')).toBeVisible();
});

test('half a file is refused, and the records stay', async ({ page }) => {
  await openApp(page, '/settings', { rows: OWN });
  await chooseBackup(page, BACKUP.slice(0, BACKUP.length / 2));
  await expect(page.getByRole('alert')).toContainText('The file ends before its records do');
  await page.goto('/today');
  await expect(task(page, '내 할 일')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Settings and recovery are accessible in ${colorScheme}, and a backup ends a recovery`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    // Small enough that the preview has to scroll.
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page, '/today', { rows: OWN });
    await addTask(page, '둘째');
    await button(page, 'Settings').tap();
    await chooseBackup(page, JSON.stringify({ ...JSON.parse(BACKUP), settings: [] }));
    await expect(page.getByRole('table')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Replace my data').tap();
    await expect(page.getByRole('heading', { name: 'Earlier data' })).toBeVisible();
    await expectAccessible(page);
    for (const opener of [/^Delete the copy from/, 'Erase all data']) {
      await button(page, opener).tap();
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectAccessible(page);
      await button(page, 'Cancel').tap();
    }

    await storedText(page, { 'slot-b/rows/0': '["subj' });
    await page.goto('/today');
    await expect(button(page, /^Go back to the previous copy.*2 records$/)).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Start fresh').tap();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Cancel').tap();
    expect(await downloadFrom(page, 'Export raw data')).toContain('둘째');
    await chooseBackup(page, BACKUP);
    await button(page, 'Replace my data').tap();
    await expect(task(page, '단어 "Day 12" 📚')).toBeVisible();
  });
}
