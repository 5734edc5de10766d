import type { Locator, Page } from '@playwright/test';

import { mistake, mistakes, NOTEBOOK } from '../support/mistakes';
import { button, expect, openApp, test } from './support/app';
import { expectAccessible } from './support/axe';
import { countTaps } from './support/taps';

/** A row is not in the page until the list has been scrolled near it. */
async function scrollTo(page: Page, row: Locator) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
    expect(await row.count()).toBe(1);
    await row.scrollIntoViewIfNeeded({ timeout: 2000 });
  }).toPass({ intervals: [0] });
}

test('one more mistake from the same source takes at most four taps', async ({ page }) => {
  const last = mistake('last', { source: '문법 1000제 Q7', nodeId: 'tense' });
  await openApp(page, '/mistakes', { rows: { ...NOTEBOOK, mistakes: [last] } });
  const taps = await countTaps(page);

  await button(page, 'Add a mistake').tap();
  await page.getByRole('radio', { name: '개념 부족' }).tap();
  await page.getByRole('radio', { name: '관계사' }).tap();
  await button(page, 'Save').tap();

  await expect(button(page, /^개념 부족 문법 1000제 영어 · 관계사/)).toBeVisible();
  expect(await taps()).toBeLessThanOrEqual(4);
});

test('a large notebook draws few rows, scrolls on, and is searched by 초성', async ({ page }) => {
  const oldest = mistake('oldest', { source: '한양대 기출', createdAt: '2025-03-02T10:00:00+09:00' });
  await openApp(page, '/mistakes', { rows: { ...NOTEBOOK, mistakes: [...mistakes(2000), oldest] } });
  await expect(page.getByText('2,001 mistakes')).toBeVisible();

  await scrollTo(page, page.getByText('Workbook Q130', { exact: true }));
  expect(await page.getByText(/^Workbook Q/).count()).toBeLessThan(60);

  await page.getByRole('textbox', { name: 'Search mistakes' }).fill('ㅎㅇㄷ');
  await expect(page.getByText('한양대 기출')).toBeInViewport();
  await expect(page.getByText('1 mistake', { exact: true })).toBeVisible();
});

test('the list keeps its place behind another screen', async ({ page }) => {
  await openApp(page, '/mistakes', { rows: { ...NOTEBOOK, mistakes: mistakes(90) } });
  const row = page.getByText('Workbook Q40', { exact: true });
  await scrollTo(page, row);
  await button(page, 'Help').tap();
  await button(page, 'Back').tap();
  await expect(row).toBeInViewport();
});

test('a tapped card brings its mistakes into view', async ({ page }) => {
  const rows = [
    ...mistakes(30, { nodeId: 'tense' }),
    mistake('late', { reasonId: 'time', source: 'Mock Q40' }),
  ];
  await openApp(page, '/mistakes', { rows: { ...NOTEBOOK, mistakes: rows } });
  await button(page, '2. 시간 부족: 1 mistake').tap();
  await expect(page.getByText('Mock Q40')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/^Workbook Q/).filter({ visible: true })).toHaveCount(0);
});

test('a mistake comes back on Today until it is solved three times in a row', async ({ page }) => {
  await openApp(page, '/today', { rows: { ...NOTEBOOK, mistakes: mistakes(1) } });
  for (const day of ['2026-11-10', '2026-11-12', '2026-11-18']) {
    await page.clock.setSystemTime(`${day}T22:00:00+09:00`);
    await page.clock.fastForward('01:00');
    await button(page, '1 to re-solve').tap();
    await button(page, 'Solved').tap();
    await expect(page.getByText('Done for today')).toBeVisible();
    await button(page, 'Close').tap();
    await expect(button(page, '1 to re-solve')).toHaveCount(0);
  }
  await page.getByRole('tab', { name: 'Mistakes' }).tap();
  await expect(button(page, /^단어 모름 Resolved/)).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the notebook’s sheets open by keyboard, and axe finds nothing in ${colorScheme}`, async ({
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await openApp(page, '/mistakes', { rows: { ...NOTEBOOK, mistakes: mistakes(1, { nodeId: 'tense' }) } });
    const scan = async (name: string | RegExp) => {
      await button(page, name).press('Enter');
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectAccessible(page);
    };

    for (const name of ['Add a mistake', /^단어 모름 Workbook/, 'Filters']) {
      await scan(name);
      await page.keyboard.press('Escape');
      await expect(button(page, name)).toBeFocused();
    }
    await scan('Manage reasons');
    await scan(/^시간 부족 0/);

    await page.goto('/mistakes');
    await button(page, '1 to re-solve').press('Enter');
    await button(page, 'Why you missed it').press('Enter');
    await expectAccessible(page);
    await scan(/^Daily limit/);
  });
}

test('rows that no form would make are listed, edited and re-solved', async ({ page }) => {
  const mistakeReasons = [{ id: '__proto__', subjectId: 'maths', label: '계산 실수' }];
  const odd = [
    // A reason and a type of another subject, and a time in UTC.
    mistake('constructor', { reasonId: '__proto__', nodeId: 'algebra', createdAt: '2026-11-08T23:30:00Z' }),
    mistake('a/b c', { reasonId: '__proto__', source: 'Ahead', createdAt: '2027-03-01T10:00:00+09:00' }),
  ];
  await openApp(page, '/mistakes', { rows: { ...NOTEBOOK, mistakeReasons, mistakes: odd } });
  await expect(button(page, '1. 계산 실수: 1 mistake')).toBeVisible();
  await expect(page.getByText('2 mistakes', { exact: true })).toBeAttached();

  await button(page, '1 to re-solve').tap();
  await button(page, 'Edit mistake').tap();
  await page.getByRole('textbox', { name: 'Note' }).fill('Check the sign');
  await button(page, 'Save').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Solved').tap();
  await expect(page.getByText('Done for today')).toBeVisible();
});
