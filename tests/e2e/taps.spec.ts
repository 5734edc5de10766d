import type { Page } from '@playwright/test';

import { button, expect, openApp, test } from './support/app';
import { gesturesReady } from './support/gestures';
import { centreOf, touchDrag } from './support/touch';

const tasks = Array.from({ length: 30 }, (_, order) => ({
  id: `t${order}`,
  date: '2026-11-10',
  title: `Task ${order}`,
  order,
}));

const box = (page: Page, order: number) => page.getByRole('checkbox', { name: `Task ${order}`, exact: true });
const ticked = (page: Page) => page.getByRole('checkbox', { checked: true });

test.beforeEach(async ({ page }) => {
  await openApp(page, '/', { rows: { tasks } });
  await gesturesReady(page);
});

test('a tap, a long press and a click each tick once', async ({ page }) => {
  await box(page, 0).tap();
  const held = await centreOf(box(page, 1));
  await touchDrag(page, held, held, { holdMs: 220, steps: 0 });
  await box(page, 2).click();

  await expect(ticked(page)).toHaveCount(3);
});

test('a scroll or a swipe that starts on a checkbox ticks nothing', async ({ page }) => {
  const quickly = { holdMs: 0, steps: 4 };
  const swiped = await centreOf(box(page, 2));
  await touchDrag(page, swiped, { ...swiped, x: swiped.x + 60 }, quickly);
  const scrolled = await centreOf(box(page, 5));
  await touchDrag(page, scrolled, { ...scrolled, y: scrolled.y - 200 }, quickly);

  await expect(button(page, 'Previous week')).not.toBeInViewport();
  await expect(ticked(page)).toHaveCount(0);
});

test('a tap while typing leaves the text box, and keeps its text', async ({ page }) => {
  const newTask = page.getByRole('textbox', { name: 'New task' });
  await newTask.fill('Grammar');
  await box(page, 0).tap();

  await expect(box(page, 0)).toBeChecked();
  await expect(newTask).not.toBeFocused();
  await expect(newTask).toHaveValue('Grammar');
});

test('a sheet opened by a finger shows a focus ring only once a key is pressed', async ({ page }) => {
  await button(page, /pick a date$/).tap();
  await expect(button(page, 'Close')).toBeFocused();
  await expect(button(page, 'Close')).toHaveCSS('outline-style', 'none');

  await page.keyboard.press('Tab');
  await expect(page.locator(':focus')).toHaveCSS('outline-style', 'auto');
});

test('a tap on Save keeps the syllable that is being composed', async ({ page }) => {
  await button(page, 'Edit Task 0').tap();
  await page.getByRole('dialog').getByRole('textbox').first().fill('문');
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Input.imeSetComposition', { text: '법', selectionStart: 1, selectionEnd: 1 });
  await button(page, 'Save').tap();

  await expect(page.getByRole('checkbox', { name: '문법' })).toBeVisible();
});

test('a tick is shown and sent to the disk at once, and its count follows with no flicker', async ({
  page,
}) => {
  const seen = await box(page, 0).evaluate(async (control: HTMLElement) => {
    const look = () => `${control.ariaChecked} ${document.querySelector('h2 + span')!.textContent}`;
    let logs = 0;
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (text, key) {
      logs += Number(String(key).includes('/log/'));
      return put.call(this, text, key);
    };

    control.click();
    for (let turn = 0; turn < 100; turn++) await Promise.resolve();
    const atOnce = [look(), logs];
    const frames = [];
    while (frames.length < 20) frames.push(await new Promise(requestAnimationFrame).then(look));
    return { atOnce, frames };
  });

  expect(seen.atOnce).toEqual(['true 0 of 30', 1]);
  expect(seen.frames.filter((frame) => frame.startsWith('false'))).toEqual([]);
  expect(seen.frames.at(-1)).toBe('true 1 of 30');
});

test('an unticked box shows no mark in high-contrast mode', async ({ page }) => {
  await page.emulateMedia({ forcedColors: 'active' });
  const frame = box(page, 0).locator('> div');
  const ground = await frame.evaluate((node) => getComputedStyle(node).backgroundColor);
  await expect(frame.locator('> div')).toHaveCSS('border-bottom-color', ground);
});
