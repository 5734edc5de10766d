import { readFile } from 'node:fs/promises';

import { en } from '@/i18n/en';

import { button, expect, openApp, test } from './support/app';
import { expectAccessible } from './support/axe';

test('pasted scores are previewed, added, exported, and known when pasted again', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, '/exams');
  const rows = page.getByRole('textbox', { name: 'Rows from a spreadsheet' });
  const scanBothThemes = async () => {
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await expectAccessible(page);
    }
  };
  await button(page, 'Paste scores').tap();
  await rows.fill('날짜,점수\n2026-12-25,70');
  await expect(page.getByText(en.exams.form.dateAhead)).toBeVisible();
  await rows.fill(
    '모의고사 성적\n\n날짜\t시험명\t점수\n2026. 3. 5.\t=1+1\t72.5\n2026년 4월 5일\t4월\t80\n5/5\t5월\t90',
  );
  const maximum = page.getByRole('textbox', { name: 'Maximum, where a row has none' });
  await expect(page.getByText('72.5 / 100')).toBeVisible();
  await maximum.clear();
  await expect(page.getByText('3 unreadable')).toBeVisible();
  await maximum.fill('100');
  await expect(page.getByText('Row 6 · 날짜 “5/5”')).toBeVisible();
  await scanBothThemes();
  await button(page, 'Add 2 scores').tap();
  await expect(page.getByText('Added 2 scores. 1 row could not be read')).toBeVisible();

  await button(page, 'Settings').tap();
  await button(page, /^Export scores/).scrollIntoViewIfNeeded();
  await scanBothThemes();
  const download = page.waitForEvent('download');
  await button(page, /^Export scores/).tap();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFDate,.*\r\n2026-03-05,Mock,'=1\+1,,,72.5,100,/);

  await button(page, 'Back').tap();
  await button(page, 'Paste scores').tap();
  await rows.fill(csv);
  await expect(page.getByText('2 already entered')).toBeVisible();
  await button(page, 'Add').tap();
  await expect(page.getByRole('alert')).toHaveText('There is no new score to add');
});
