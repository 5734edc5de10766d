import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import ICAL from 'ical.js';

import { en } from '@/i18n/en';

import { ENGLISH } from '../support/data';
import { SEASON, SEASON_TARGETS, type SeasonDate } from '../support/season';
import { button, expect, openApp, test } from './support/app';

const textbox = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function typeDate(page: Page, { kind, date, endDate, time, endTime }: SeasonDate) {
  await button(page, 'Add a date').tap();
  await page.getByRole('radio', { name: en.goals.dates.kinds[kind] }).tap();
  for (const [label, text] of Object.entries({
    Date: date,
    'End date': endDate,
    'Start time': time,
    'End time': endTime,
  })) {
    if (text) await textbox(page, label).fill(text);
  }
}

async function save(page: Page) {
  await button(page, 'Save').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function visit(page: Page, path: string, koreaTime: string) {
  await page.clock.setSystemTime(new Date(`${koreaTime}+09:00`));
  await page.goto(path);
}

async function setStatus(page: Page, status: string, waitingNumber?: string) {
  await button(page, /^Status/).tap();
  await page.getByRole('radio', { name: status, exact: true }).tap();
  if (waitingNumber) await textbox(page, 'Waiting number').fill(waitingNumber);
  await save(page);
}

test('twelve schools are entered and followed from December to February', async ({ page }) => {
  test.setTimeout(600_000);
  await openApp(page, '/goals', { now: '2025-11-28T20:00:00+09:00' });
  const paths = new Map<string, string>();

  for (const { schoolId, search, fee, dates } of SEASON) {
    await button(page, 'Add a school').tap();
    await textbox(page, 'Search schools').fill(search);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /University/ })
      .first()
      .tap();
    await button(page, 'Edit school').tap();
    paths.set(schoolId, page.url());
    await textbox(page, 'Fee (₩)').fill(`${fee.toLocaleString('en')}원`);
    await save(page);
    for (const date of dates) {
      await typeDate(page, date);
      if (schoolId === 'sogang' && date.kind === 'exam') {
        await expect(page.getByRole('dialog').getByRole('status')).toContainText(
          /Clash.*Hanyang · 09:30–11:40/,
        );
      }
      await save(page);
    }
    await button(page, 'Back').tap();
  }

  await test.step('the board names each conflict and totals the fees', async () => {
    const conflicts = page.getByRole('status').filter({ hasText: 'Clash' });
    await expect(conflicts.getByText(/^(Clash|Tight|Same day)$/)).toHaveText([
      'Clash',
      'Tight',
      'Same day',
      'Same day',
    ]);
    await expect(conflicts).toContainText('Sat, 13 Dec · 1h 20m apart');
    await expect(page.getByText('₩950,000')).toBeVisible();
  });

  await test.step('the calendar file has every date', async () => {
    const download = page.waitForEvent('download');
    await button(page, 'Export calendar').tap();
    const file = await readFile(await (await download).path(), 'utf8');
    const events = new ICAL.Component(ICAL.parse(file))
      .getAllSubcomponents('vevent')
      .map((one) => new ICAL.Event(one));
    expect(events).toHaveLength(SEASON.flatMap(({ dates }) => dates).length);
    const application = events.find(({ summary }) => summary === 'Korea University · Application');
    expect(application?.endDate.toJSDate()).toEqual(new Date('2025-12-04T17:00+09:00'));
  });

  await test.step('4 December: a window closes in hours, and drops out once applied', async () => {
    await visit(page, '/today', '2025-12-04T11:30');
    await expect(button(page, /^Korea Univ. · Written exam D-9/)).toBeVisible();
    await button(page, /^Korea Univ. · Application deadline 5 hours left/).tap();
    await setStatus(page, 'Applied');
    await button(page, 'Back').tap();
    await expect(button(page, /^Sookmyung · Application deadline 6 hours left/)).toBeVisible();
    await page.clock.fastForward('06:31:00');
    await expect(button(page, /^Ewha · Application deadline \d+ minutes left/)).toBeVisible();
  });

  await test.step('January: documents fall due 48 hours after a result', async () => {
    await visit(page, '/today', '2026-01-08T08:30');
    await expect(button(page, /^Konkuk · Documents deadline 5 hours left/)).toBeVisible();
    await page.goto(paths.get('sogang')!);
    await setStatus(page, 'Rejected');
    await button(page, 'Back').tap();
    await page.getByRole('tab', { name: 'Goals' }).tap();
    await expect(page.getByText(/^(Clash|Tight|Same day)$/)).toHaveText(['Same day']);
  });

  await test.step('February: a waiting number, a registration, and then nothing', async () => {
    await visit(page, paths.get('konkuk')!, '2026-02-06T09:30');
    await setStatus(page, 'Waiting', '7번');
    await button(page, 'Back').tap();
    await button(page, /^Hanyang · Registration deadline 6 hours left/).tap();
    await setStatus(page, 'Registered');
    await button(page, 'Back').tap();
    await expect(button(page, /deadline|Written exam/)).toHaveCount(0);
    await page.getByRole('tab', { name: 'Goals' }).tap();
    await expect(button(page, /^Konkuk University Waiting, no. 7 Additional offers/)).toBeVisible();
    await visit(page, '/goals', '2026-02-20T09:00');
    await expect(page.getByText('No dates ahead')).toHaveCount(SEASON.length);
  });
});

test('the night before an exam, Today offers its page', async ({ page }) => {
  await openApp(page, '/today', {
    now: '2025-12-22T21:00:00+09:00',
    rows: {
      targetSchools: SEASON_TARGETS.map((target) => ({ ...target, examSiteName: '새천년관 304호' })),
      subjects: [ENGLISH],
      mistakeReasons: [{ id: 'r', label: '단어 모름' }],
      mistakes: ['2024 건국대 12번', '2024 한양대 3번'].map((source) => ({
        id: source,
        source,
        subjectId: ENGLISH.id,
        reasonId: 'r',
        createdAt: '2025-11-01T10:00:00+09:00',
      })),
    },
  });
  await expect(button(page, /^Konkuk · Written exam D-2/)).toBeVisible();
  await page.clock.fastForward('24:00:00');
  await button(page, /^Konkuk · Written exam Time, site and what to bring D-1/).tap();

  for (const text of ['Wed, 24 Dec 09:30–10:30', '새천년관 304호', 'Admission slip', '2024 건국대 12번']) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await expect(page.getByText('2024 한양대 3번')).toHaveCount(0);
  await button(page, 'Add these to the checklist').tap();
  await page.getByRole('checkbox', { name: 'ID card' }).tap();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('ID card');
});

test.describe('for a student abroad', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('deadlines stay in Korea time', async ({ page }) => {
    await openApp(page, '/today', {
      now: '2025-12-03T21:30:00-05:00',
      rows: { targetSchools: SEASON_TARGETS },
    });
    await expect(button(page, /^Korea Univ. · Application deadline 5 hours left/)).toBeVisible();
  });
});
