import type { Page } from '@playwright/test';

import { NOW } from '../support/data';
import { NOTEBOOK } from '../support/mistakes';
import { button, expect, openApp, test } from './support/app';
import { expectAccessible } from './support/axe';
import { countTaps } from './support/taps';

const rows = {
  ...NOTEBOOK,
  targetSchools: [{ id: 'target', schoolId: 'hanyang', themeColor: '#0E4A84', createdAt: NOW }],
};
const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const question = (page: Page, number: number) =>
  page.getByRole('checkbox', { name: new RegExp(`^Question ${number}\\b`) });

async function pickPaper(page: Page) {
  await button(page, 'Paper review').tap();
  await radio(page, 'Hanyang').tap();
  await radio(page, '2024').tap();
  await radio(page, '40').tap();
  await button(page, 'Next').tap();
}

test('forty questions with ten wrong take at most 30 taps', async ({ page }) => {
  await openApp(page, '/mistakes', { rows });
  const taps = await countTaps(page);
  const wrong = [2, 5, 9, 12, 18, 23, 27, 31, 36, 40];

  await pickPaper(page);
  for (const number of wrong) await question(page, number).tap();
  await expect(page.getByText('30 / 40')).toBeVisible();
  await button(page, 'Next').tap();
  for (const number of wrong) await radio(page, number < 30 ? '단어 모름' : '시간 부족').tap();
  await button(page, 'Save').tap();

  await expect(page.getByText('Score and 10 mistakes saved')).toBeVisible();
  expect(await taps()).toBeLessThanOrEqual(30);
  await expect(button(page, '1. 단어 모름: 7 mistakes')).toBeVisible();
  await expect(button(page, '2. 시간 부족: 3 mistakes')).toBeVisible();
  await expect(page.getByText('Hanyang 2024 Q2', { exact: true })).toBeVisible();

  await button(page, 'Undo').tap();
  await expect(page.getByText('No mistakes logged yet')).toBeVisible();
});

test('a review from the past papers starts as one, and a lucky guess needs no further reason', async ({
  page,
}) => {
  const examRecords = [{ id: 'mock', kind: 'mock' as const, date: '2026-11-01', score: 70, maxScore: 100 }];
  await openApp(page, '/exams', { rows: { ...rows, examRecords } });
  await radio(page, 'Past papers').tap();
  await pickPaper(page);
  await radio(page, 'Lucky guess').tap();
  await question(page, 20).tap();
  await button(page, 'Next').tap();
  await button(page, 'Save').tap();

  await page.getByRole('tab', { name: 'Mistakes' }).tap();
  await expect(button(page, '1. Lucky guess: 1 mistake')).toBeVisible();
});

test('an unreadable penalty is shown beside its field, even from behind the closed options', async ({
  page,
}) => {
  await openApp(page, '/exams/review', { rows });
  await radio(page, 'Mock').tap();
  await button(page, 'Points, penalty and date').tap();
  await page.getByRole('textbox', { name: 'Penalty per wrong answer' }).fill('half');
  await button(page, 'Points, penalty and date').tap();
  await button(page, 'Next').tap();
  await expect(page.getByRole('alert')).toHaveText('Enter a number, such as 72.5');
  await expect(page.getByRole('alert')).toBeInViewport();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`marking and giving reasons work by keyboard, and axe finds nothing in ${colorScheme}`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await openApp(page, '/mistakes', { rows });
    await pickPaper(page);
    await question(page, 1).press('Space');
    await expectAccessible(page);
    await button(page, 'Next').press('Enter');
    await radio(page, '단어 모름').press('Space');
    await expectAccessible(page);
    await button(page, 'Save').press('Enter');
    await expect(page.getByText('Score and 1 mistake saved')).toBeVisible();
  });
}

for (const way of ['the arrow', 'the browser'] as const) {
  test(`going back by ${way} keeps a half-filled review until it is discarded`, async ({ page }) => {
    const back = () =>
      way === 'the arrow' ? button(page, 'Back').tap() : page.evaluate(() => history.back());
    await openApp(page, '/mistakes', { rows });
    await pickPaper(page);
    await question(page, 7).tap();

    await back();
    await expect(radio(page, '2024')).toBeChecked();
    await expect(page).toHaveURL('/exams/review');
    await back();
    await button(page, 'Keep editing').tap();
    await button(page, 'Next').tap();
    await expect(question(page, 7)).toBeChecked();

    await back();
    await expect(radio(page, '2024')).toBeChecked();
    await expect(page).toHaveURL('/exams/review');
    await back();
    await button(page, 'Discard').tap();
    await expect(page.getByText('No mistakes logged yet')).toBeVisible();
    await expect(page).toHaveURL('/mistakes');
  });
}
