import type { Page } from '@playwright/test';

import { ENGLISH, MATHS } from '../support/data';
import { mock, paper, stat, target } from '../support/exams';
import { button, expect, openApp, test } from './support/app';
import { expectAccessible } from './support/axe';
import { expectVisibleTabStops } from './support/focus';

const sheet = (page: Page) => page.getByRole('dialog').last();

async function save(page: Page, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) {
    await sheet(page).getByRole('textbox', { name, exact: true }).fill(text);
  }
  await button(page, 'Save').tap();
  await expect(button(page, 'Save')).toHaveCount(0);
}

test('from one percentile to a school’s three readings', async ({ page }) => {
  await openApp(page, '/exams');
  await button(page, 'Add a score').tap();
  await page.getByRole('textbox', { name: 'Percentile' }).fill('90');
  await page.getByRole('radio', { name: 'General' }).tap();
  await page.getByRole('radio', { name: 'Humanities' }).tap();
  await save(page, { Score: '40', Maximum: '50', Date: '2026. 10. 1.' });
  await expect(page.getByText('3 near the line')).toBeVisible();

  for (const [percentile, date] of [
    ['92', '2026-10-15'],
    ['94', '2026-11-01'],
  ] as const) {
    await button(page, 'Add a score').tap();
    await save(page, { Score: '80', Maximum: '100', Percentile: percentile, Date: date });
  }
  const hanyang = button(page, /^Hanyang University/);
  await expect(hanyang).toContainText('Δz = −0.03');

  await hanyang.tap();
  await expect(sheet(page)).toContainText('Kim Young academy, 2018–2022');
  await button(page, 'Add it and enter its figures: Hanyang').tap();
  await save(page, { 'Admitted mean': '70', 'Standard deviation': '10' });
  await expect(sheet(page)).toContainText('(80 − 70) ÷ 10 = 1.0');

  await button(page, 'Add a past paper: Hanyang').tap();
  await save(page, { Score: '55' });
  await expect(sheet(page)).toContainText('mocks say Safe, its own papers say Reach');
  await button(page, 'Close').tap();

  await button(page, 'Graphs').tap();
  await expect(page.getByRole('radio', { name: 'Past papers' })).toBeInViewport();
  await page.getByRole('radio', { name: 'Past papers' }).tap();
  await expect(page.getByText('4 unseen')).toBeVisible();
  await button(page, /^Hanyang 2026: 55/).tap();
  await save(page, { Score: '90' });
  await expect(page.getByText('2026: first attempt 55% · then 90% · admitted mean 70%')).toBeVisible();

  await page.reload();
  await expect(hanyang).toContainText(/Safe.*z = 1\.0.*Its own papers disagree: z = −1\.5, Reach/);
});

const rows = {
  subjects: [ENGLISH, MATHS],
  examRecords: [
    ...['03', '04', '06', '07', '08'].map((month, index) =>
      mock(`2026-${month}-15`, 60 + 5 * index, { percentile: 80 }),
    ),
    paper('2026-10-10', 2025, 55, { minutes: 70 }),
    paper('2026-10-20', 2025, 90, { maxScore: 120 }),
  ],
  targetSchools: [target('hanyang', { yearlyStats: [stat(2025, 70, 10)] }), target('cau')],
};

test('the graph gives a value on tap and by keyboard', async ({ page }) => {
  await openApp(page, '/exams', { rows });
  const values = page.getByRole('slider');
  await expect(values).toHaveAttribute('aria-valuetext', 'August 2026: 80%');
  await values.tap({ position: { x: 90, y: 60 } });
  await expect(values).toHaveAttribute('aria-valuetext', 'April 2026: 65%');
  await values.press('ArrowRight');
  await expect(values).toHaveAttribute('aria-valuetext', 'June 2026: 70%');
});

test('a paper is entered by keyboard alone', async ({ page }) => {
  await openApp(page, '/exams', { rows });
  await page.getByRole('radio', { name: 'Past papers' }).press('Space');
  await expect(button(page, /^Hanyang 2024/)).toBeAttached();
  await expectVisibleTabStops(page);
  await button(page, /^Hanyang 2024/).press('Enter');
  await expect(button(page, 'Close')).toBeFocused();
  const score = sheet(page).getByRole('textbox', { name: 'Score', exact: true });
  await expect(async () => {
    await page.keyboard.press('Tab');
    await expect(score).toBeFocused({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  await page.keyboard.type('64');
  await page.keyboard.press('Enter');
  await expect(button(page, /^Hanyang 2024: 64/)).toBeFocused();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing on Exams or its sheets in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openApp(page, '/exams', { rows });
    await button(page, /^Admitted means/).tap();
    await expectAccessible(page);
    for (const opener of [
      'See all 5',
      'Add a score',
      'Enter its figures: Chung-Ang',
      'Add my academy’s line',
      /^Hanyang University/,
    ]) {
      await button(page, opener).tap();
      await expectAccessible(page);
      await button(page, 'Close').tap();
    }
    await button(page, /^Hanyang University/).tap();
    await button(page, /^Subject weights/).tap();
    await expectAccessible(page);
    await button(page, 'Close').tap();
    await button(page, 'Close').tap();
    await page.getByRole('radio', { name: 'Past papers' }).tap();
    await expectAccessible(page);
    await button(page, /^Hanyang 2024/).tap();
    await expectAccessible(page);
  });
}
