import { readFileSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { button, chooseBackup, expect, openApp, test } from './support/app';
import { addTask, downloadFrom, storedText, task } from './support/storage';

const BACKUP = readFileSync('tests/fixtures/backup-v1.json', 'utf8');
const OWN = { tasks: [{ id: 'own', date: '2026-11-10', title: '내 할 일' }] };

async function expectAccessible(page: Page) {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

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
    await openApp(page, '/today', { rows: OWN });
    await addTask(page, '둘째');
    await button(page, 'Settings').tap();
    await chooseBackup(page, JSON.stringify({ ...JSON.parse(BACKUP), settings: [] }));
    await expect(page.getByRole('table')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Replace my data').tap();
    await expect(page.getByRole('heading', { name: 'Earlier data' })).toBeVisible();
    await expectAccessible(page);

    await storedText(page, { 'slot-b/rows/0': '["subj' });
    await page.goto('/today');
    await expect(button(page, /^Go back to the previous copy.*2 records$/)).toBeVisible();
    await expectAccessible(page);
    expect(await downloadFrom(page, 'Export raw data')).toContain('둘째');
    await chooseBackup(page, BACKUP);
    await button(page, 'Replace my data').tap();
    await expect(task(page, '단어 "Day 12" 📚')).toBeVisible();
  });
}
