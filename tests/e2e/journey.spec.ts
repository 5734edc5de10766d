import type { Page } from '@playwright/test';

import { ko } from '@/i18n/ko';

import { button, expect, openApp, test } from './support/app';
import { gesturesReady } from './support/gestures';
import { storedText } from './support/storage';
import { centreOf, touchDrag } from './support/touch';

test.use({ locale: 'ko-KR' });

const named = (page: Page, role: 'radio' | 'checkbox' | 'textbox' | 'tab', name: string) =>
  page.getByRole(role, { name, exact: true });
const sheet = (page: Page) => page.getByRole('dialog').last();

async function openTab(page: Page, tab: keyof typeof ko.common.tabs) {
  await named(page, 'tab', ko.common.tabs[tab]).tap();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(ko[tab].title);
}

async function choose(page: Page, ...names: string[]) {
  for (const name of names) await sheet(page).getByRole('radio', { name, exact: true }).tap();
}

async function fillAndSave(page: Page, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) await named(page, 'textbox', name).fill(text);
  await button(page, ko.common.save).tap();
  await expect(button(page, ko.common.save)).toHaveCount(0);
}

async function expectDay(page: Page) {
  const tops = () =>
    Promise.all(
      ['문법 강의', '독해 지문', '단어 암기'].map(
        async (title) => (await centreOf(named(page, 'checkbox', title))).y,
      ),
    );
  await expect(async () => {
    const found = await tops();
    expect(found).toEqual([...found].sort((a, b) => a - b));
  }).toPass();
  await expect(named(page, 'checkbox', '문법 강의')).toBeChecked();
  await expect(named(page, 'checkbox', '단어 암기')).not.toBeChecked();
}

async function expectStudyTime(page: Page) {
  await button(page, /^오늘 순공 20분/).tap();
  await expect(button(page, /144칸 중 2칸/)).toBeVisible();
  await expect(button(page, /^편입영어 09:00.09:20/)).toBeVisible();
  await button(page, ko.common.back).tap();
}

async function expectProgress(page: Page) {
  await expect(button(page, '문법: 6%, 17개 중 1개')).toBeVisible();
  await expect(page.getByText('44개 중 1개 완료')).toBeVisible();
}

async function expectMistakes(page: Page) {
  await expect(button(page, '1위 단어 모름: 오답 2개')).toBeVisible();
  await expect(button(page, '2위 시간 부족: 오답 1개')).toBeVisible();
  await expect(page.getByText('문법 1000제 31번')).toBeAttached();
}

async function expectSchoolDates(page: Page) {
  await expect(button(page, /^원서접수.*12월 8일.*12월 10일.*17:00/)).toBeVisible();
  await expect(button(page, /^필기고사.*1월 9일.*09:30.*D-60/)).toBeVisible();
}

async function expectFitAndGraphs(page: Page) {
  // The mocks average 80 against a mean of 70 and an SD of 10. The school's own paper scored 55.
  await expect(button(page, /^한양대학교/)).toContainText(/안정.*z = 1\.0.*z = −1\.5/);
  await named(page, 'radio', ko.exams.kinds.mock).tap();
  await named(page, 'radio', ko.exams.mocks.periods.month).tap();
  await expect(page.getByRole('img', { name: /9월: 75%.*10월: 80%.*11월: 85%/ })).toBeVisible();
  await named(page, 'radio', ko.exams.kinds.past).tap();
  await expect(page.getByRole('img', { name: /^한양대학교.*2026학년도 1회독 55%.*70%/ })).toBeVisible();
}

test('a new student keeps a day, finds where they stand, and nothing leaves the device', async ({
  page,
  context,
  baseURL,
}) => {
  test.slow();
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => origins.add(new URL(socket.url()).origin));
  await openApp(page, '/', { now: '2026-11-10T08:00:00+09:00' });

  await test.step('plan the day, and reorder it by touch', async () => {
    await expect(page.getByText(ko.today.empty)).toBeVisible();
    for (const title of ['단어 암기', '문법 강의', '독해 지문']) {
      await named(page, 'textbox', ko.today.newTask).fill(title);
      await named(page, 'textbox', ko.today.newTask).press('Enter');
      await expect(named(page, 'checkbox', title)).toBeVisible();
    }
    await named(page, 'checkbox', '문법 강의').tap();
    await gesturesReady(page);
    await touchDrag(
      page,
      await centreOf(button(page, '단어 암기 순서 바꾸기')),
      await centreOf(button(page, '독해 지문 순서 바꾸기')),
    );
    await expect(page.getByText(ko.today.reordered)).toBeVisible();
    await expectDay(page);
  });

  await test.step('load a syllabus and tick a leaf', async () => {
    await openTab(page, 'progress');
    await button(page, new RegExp(`^${ko.progress.template.humanities}`)).tap();
    await button(page, /^문법: /).tap();
    await named(page, 'checkbox', '시제').tap();
    await expectProgress(page);
  });

  await test.step('time 27 minutes, which are saved as two blocks', async () => {
    await openTab(page, 'today');
    // The time is held still, so that a slow machine times the same minutes.
    await page.clock.setFixedTime(new Date('2026-11-10T09:00:00+09:00'));
    await button(page, ko.timer.start).tap();
    await expect(button(page, ko.timer.stop)).toBeVisible();
    await page.clock.setFixedTime(new Date('2026-11-10T09:27:00+09:00'));
    await expect(page.getByText('27:00', { exact: true })).toBeVisible();
    await button(page, ko.timer.stop).tap();
    await expect(page.getByText('20분(2칸)을 기록했어요')).toBeVisible();
    await page.clock.setSystemTime(new Date('2026-11-10T09:28:00+09:00'));
    await expectStudyTime(page);
  });

  await test.step('log three mistakes from one book', async () => {
    await openTab(page, 'mistakes');
    await button(page, ko.mistakes.add).tap();
    await choose(page, '단어 모름', '문법', '시제');
    await fillAndSave(page, { [ko.mistakes.source]: '문법 1000제', [ko.mistakes.question]: '12' });
    for (const [reason, question] of Object.entries({ '단어 모름': '15', '시간 부족': '31' })) {
      await button(page, ko.mistakes.add).tap();
      await choose(page, reason);
      await fillAndSave(page, { [ko.mistakes.question]: question });
    }
    await expectMistakes(page);
  });

  await test.step('add 한양대학교 from the catalogue, with its dates', async () => {
    const { dates } = ko.goals;
    await openTab(page, 'goals');
    await button(page, ko.goals.add.title).tap();
    await named(page, 'textbox', ko.goals.add.search).fill('ㅎㅇㄷ');
    await button(page, /^한양대학교 서울/).tap();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('한양대학교');

    await button(page, dates.add).tap();
    await choose(page, dates.kinds.apply);
    await fillAndSave(page, {
      [dates.date]: '2026-12-08',
      [dates.endDate]: '2026. 12. 10.',
      [dates.endTime]: '1700',
    });
    await button(page, dates.add).tap();
    await choose(page, dates.kinds.exam);
    await fillAndSave(page, { [dates.date]: '2027-01-09', [dates.time]: '9:30' });
    await expectSchoolDates(page);
    await button(page, ko.common.back).tap();
  });

  await test.step('enter its figures, three mocks and a past paper', async () => {
    const { form, references } = ko.exams;
    await openTab(page, 'exams');
    await button(page, `${ko.exams.fit.supply.figures}: 한양대`).tap();
    await fillAndSave(page, { [references.mean]: '70', [references.sd]: '10' });

    for (const [date, score] of Object.entries({
      '2026-09-20': '75',
      '2026-10-18': '80',
      '2026-11-08': '85',
    })) {
      await button(page, ko.exams.addScore).tap();
      await fillAndSave(page, { [form.score]: score, [form.date.mock]: date });
    }
    await button(page, ko.exams.addScore).tap();
    await choose(page, ko.exams.kinds.past, '한양대');
    await fillAndSave(page, { [form.year]: '2026', [form.score]: '55' });
  });

  await test.step('read the z-score and the graphs', async () => {
    await expectFitAndGraphs(page);
    await button(page, /^한양대학교/).tap();
    await expect(sheet(page)).toContainText('(80 − 70) ÷ 10 = 1.0');
    await button(page, ko.common.close).tap();
  });

  await test.step('reload, and find it all there', async () => {
    await expect.poll(() => storedText(page)).toContain('"kind":"past"');
    await page.reload();
    await expectFitAndGraphs(page);
    await openTab(page, 'today');
    await expectDay(page);
    await expect(button(page, /^한양대 · 필기고사.*D-60/)).toBeVisible();
    await expectStudyTime(page);
    await openTab(page, 'progress');
    await expectProgress(page);
    await openTab(page, 'mistakes');
    await expectMistakes(page);
    await openTab(page, 'goals');
    await button(page, /^한양대학교.*안정/).tap();
    await expectSchoolDates(page);
  });

  await test.step('no request went to any other origin', () => {
    expect([...origins]).toEqual([baseURL]);
  });
});
