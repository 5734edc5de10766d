import type { Page } from '@playwright/test';

import { ENGLISH, NOW } from '../support/data';
import { NOTEBOOK } from '../support/mistakes';
import { button, expect, openApp, test } from './support/app';
import { expectAccessible } from './support/axe';
import { gesturesReady } from './support/gestures';
import { countTaps } from './support/taps';

const TODAY = '2026-11-10';

function newTask(page: Page) {
  return page.getByRole('textbox', { name: 'New task' });
}

test('a task takes one tap and typing, and the next takes none', async ({ page }) => {
  await openApp(page, '/');
  await expect(page.getByText('No tasks for this day')).toBeVisible();
  const taps = await countTaps(page);

  await newTask(page).tap();
  await page.keyboard.type('Words, day 3\nGrammar\n');

  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await expect(page.getByRole('checkbox', { name: 'Words, day 3' })).toBeVisible();
  expect(await taps()).toBe(1);
});

test('Enter during Hangul composition submits nothing, and no syllable is left behind', async ({ page }) => {
  await openApp(page, '/');
  await newTask(page).tap();
  const session = await page.context().newCDPSession(page);
  const compose = (text: string) =>
    session.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  const typeSyllable = async (...stages: string[]) => {
    for (const stage of stages) await compose(stage);
  };

  await typeSyllable('ㅇ', '여', '영');
  await page.keyboard.insertText('영');
  await typeSyllable('ㅇ', '어');
  await page.keyboard.insertText('어 ');
  await typeSyllable('ㄷ', '다', '단');
  await page.keyboard.insertText('단');
  await typeSyllable('ㅇ', '어');
  // An input method sends Enter twice: once to end the syllable, and once as itself.
  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await expect(newTask(page)).toHaveValue('영어 단어');
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await page.keyboard.insertText('어');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('checkbox')).toHaveAccessibleName('영어 단어');
  await expect(newTask(page)).toHaveValue('');

  await typeSyllable('ㅊ', '채', '책');
  await button(page, 'Add').tap();
  await expect(page.getByRole('checkbox', { name: '책' })).toBeVisible();
  await expect(newTask(page)).toHaveValue('');
});

test('a sub-area is named in place, keeps what was typed, and stays chosen', async ({ page }) => {
  await openApp(page, '/');
  await button(page, 'Add a task').tap();
  await page.keyboard.type('Day 1');
  await button(page, 'New sub-area').tap();
  await page.keyboard.type('Words\n');
  await expect(newTask(page)).toBeFocused();
  await page.keyboard.type('\nDay 2\n');
  await page.getByRole('radio', { name: 'General' }).tap();
  await page.keyboard.type('Print the paper\n');

  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Words', 'General']);
  await expect(page.getByText('0 of 2')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Day 1' }).tap();
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('a task added to a long day is scrolled into view', async ({ page }) => {
  const tasks = Array.from({ length: 20 }, (_, order) => ({
    id: `t${order}`,
    date: TODAY,
    title: `Task ${order}`,
    order,
  }));
  await openApp(page, '/', { rows: { tasks } });
  await gesturesReady(page);
  await newTask(page).tap();
  await page.keyboard.type('The last one\n');
  await expect(page.getByRole('checkbox', { name: 'The last one' })).toBeInViewport({ ratio: 1 });
});

test('a student with no subject is led to the syllabus templates', async ({ page }) => {
  await openApp(page, '/');
  await button(page, 'Set up a syllabus').tap();
  await expect(page).toHaveURL('/progress');
});

test('syllabus items hold still while they are added one after another', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, '/', { rows: NOTEBOOK });
  await button(page, 'From the syllabus').tap();
  await page.getByRole('radio', { name: '문법' }).tap();
  const next = page.getByRole('radio', { name: '관계사' });
  const place = await next.boundingBox();
  await page.getByRole('radio', { name: '시제' }).tap();
  await expect(page.getByText('Added as a task')).toBeVisible();
  expect(await next.boundingBox()).toEqual(place);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing on Today and its sheets in ${colorScheme}`, async ({ page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await openApp(page, '/', {
      rows: {
        subjects: [ENGLISH],
        progressNodes: [{ id: 'tense', subjectId: ENGLISH.id, title: 'Tenses', createdAt: NOW }],
        routines: [{ id: 'words', title: 'Words', weekdays: [1], from: TODAY }],
        tasks: [
          { id: 'a', date: TODAY, title: 'Grammar', done: true },
          { id: 'b', date: '2026-11-09', title: 'Reading' },
        ],
      },
    });
    await gesturesReady(page);
    await newTask(page).tap();
    await expectAccessible(page);

    for (const name of [/pick a date$/, 'Edit Grammar', 'Edit Words', 'From the syllabus', 'Routines']) {
      await button(page, name).tap();
      await expect(page.getByRole('dialog')).toBeVisible();
      if (name === 'Edit Grammar') await button(page, 'Repeat').tap();
      await expectAccessible(page);
      await button(page, 'Close').tap();
    }
    await button(page, 'Routines').tap();
    await button(page, 'Add a routine').tap();
    await button(page, 'Save').tap();
    await expect(page.getByRole('alert')).toBeVisible();
    await expectAccessible(page);
  });
}
