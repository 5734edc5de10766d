import type { Page } from '@playwright/test';

import { ENGLISH, MATHS } from '../support/data';
import { at, sessionAt } from '../support/time';
import { button, expect, openApp, test } from './support/app';
import { expectAccessible } from './support/axe';
import { centreOf, touchDrag } from './support/touch';

const subjects = [ENGLISH, MATHS];
const grid = (page: Page, filled: number) => button(page, `Time grid: ${filled} of 144 cells filled`);
const cells = (page: Page) => page.getByRole('slider', { name: 'Cells' });

async function cellAt(page: Page, hour: number, column: number) {
  const box = (await cells(page).boundingBox())!;
  return { x: box.x + (box.width * (column + 0.5)) / 6, y: box.y + (box.height * (hour + 0.5)) / 24 };
}

/** Opens the enlarged grid at 08:00, and waits until it is at rest. */
async function openPainter(page: Page) {
  await openApp(page, '/timer', { rows: { subjects }, now: at('08:00') });
  await button(page, 'Paint cells').tap();
  await button(page, 'Done').tap({ trial: true });
}

test('one tap on Today starts the timer on the last subject', async ({ page }) => {
  await openApp(page, '/today', {
    rows: { subjects, settings: [{ id: 'settings', lastSubjectId: 'maths' }] },
  });
  await button(page, 'Start').tap();
  await expect(page.getByRole('region', { name: 'Timer' })).toContainText(/수학\s*00:0[1-9]/);
});

test('the timer outlives a killed page, and Stop saves once', async ({ page, context }) => {
  await openApp(page, '/timer', { now: at('10:00') });
  await button(page, 'Start').tap();
  await page.clock.fastForward('12:00');
  await button(page, 'Pause').tap();
  await page.clock.fastForward('18:00');
  await button(page, 'Resume').tap();
  await page.clock.fastForward('05:00');
  await expect(page.getByRole('timer')).toHaveText(/^17:/);
  await page.close({ runBeforeUnload: false });

  await context.clock.fastForward('10:00');
  const reopened = await context.newPage();
  await reopened.goto('/timer');
  await expect(reopened.getByRole('timer')).toHaveText(/^27:/);
  await button(reopened, 'Stop').tap();
  await expect(grid(reopened, 2)).toBeVisible();
  await reopened.reload();
  await expect(grid(reopened, 2)).toBeVisible();
  await expect(button(reopened, 'Start')).toBeVisible();
});

test('a running clock leaves Hangul that is being composed alone', async ({ page }) => {
  await openApp(page, '/today');
  await button(page, 'Start').tap();
  const field = page.getByRole('textbox', { name: 'New task' });
  await field.tap();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.imeSetComposition', { text: '여', selectionStart: 1, selectionEnd: 1 });
  await page.clock.runFor(3000);
  await session.send('Input.insertText', { text: '영' });
  await expect(field).toHaveValue('영');
});

test('a finger paints and erases, and a swipe up only scrolls', async ({ page }) => {
  await openPainter(page);
  const start = await cellAt(page, 8, 2);
  const finger = await page.context().newCDPSession(page);
  const path = [start, await cellAt(page, 8, 3), await cellAt(page, 9, 3), await cellAt(page, 10, 1)];
  for (const point of path) {
    await finger.send('Input.dispatchTouchEvent', {
      type: point === start ? 'touchStart' : 'touchMove',
      touchPoints: [point],
    });
  }
  await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(page.getByText('Saved 2h (12 blocks). That time is still to come')).toBeVisible();
  expect(await cellAt(page, 8, 2)).toEqual(start);

  await page.getByRole('radio', { name: 'Erase' }).tap();
  await touchDrag(page, await cellAt(page, 9, 2), await cellAt(page, 9, 0));
  await page.getByRole('dialog').getByRole('radio', { name: '수학' }).tap();
  const { x, y } = await cellAt(page, 9, 1);
  await page.touchscreen.tap(x, y);

  await touchDrag(page, await cellAt(page, 13, 4), await cellAt(page, 7, 5));
  expect((await cellAt(page, 8, 2)).y).toBeLessThan(start.y - 150);

  await button(page, 'Done').tap();
  await expect(grid(page, 10)).toBeVisible();
  await expect(button(page, /\d\d:\d\d–/)).toHaveText([
    /영어08:20–09:00/,
    /수학09:10–09:20/,
    /영어09:30–10:20/,
  ]);
});

test('the tap straight after a quick stroke is not lost', async ({ page }) => {
  await openPainter(page);
  const erase = page.getByRole('radio', { name: 'Erase' });
  const tool = await centreOf(erase);
  const start = await cellAt(page, 8, 0);
  const finger = await page.context().newCDPSession(page);
  // The touches carry their own times, so the stroke is as quick on a slow machine.
  let timestamp = Date.now() / 1000;
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: (typeof start)[]) =>
    finger.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: (timestamp += 0.012) });

  await touch('touchStart', start);
  for (let step = 1; step <= 6; step++) await touch('touchMove', { ...start, x: start.x + step * 45 });
  await touch('touchEnd');
  await touch('touchStart', tool);
  await touch('touchEnd');
  await expect(page.getByText('Saved 1h (6 blocks)')).toBeVisible();
  await expect(erase).toBeChecked();
});

test('the calendar keeps each figure on one line', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, '/time', { rows: { subjects, studySessions: [sessionAt('06:00', 75)] } });
  const tile = button(page, 'Tue, 10 Nov 2026: 12h 30m');
  expect((await tile.getByText('12.5').boundingBox())?.height).toBeLessThan(30);
});

test('a mouse paints in any direction, and so does the keyboard', async ({ page }) => {
  await openPainter(page);
  const [from, to] = [await cellAt(page, 10, 0), await cellAt(page, 11, 0)];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 4 });
  await page.mouse.up();

  await cells(page).focus();
  for (const key of ['ArrowUp', 'Space', 'ArrowRight', 'Enter']) await page.keyboard.press(key);
  await expect(cells(page)).toHaveAttribute('aria-valuetext', '07:10–07:20, 영어');
  await page.keyboard.press('Escape');
  await expect(button(page, /\d\d:\d\d–/)).toHaveText([/07:00–07:20/, /10:00–11:10/]);
});

test('a tap on the grid opens that hour, and a link with no real day opens today', async ({ page }) => {
  await openApp(page, '/timer?day=2026-02-30', {
    rows: { subjects, studySessions: [sessionAt('15:00', 6)] },
    now: at('06:00'),
  });
  const { width, height } = (await grid(page, 6).boundingBox())!;
  await grid(page, 6).tap({ position: { x: width / 2, y: (height * 15.5) / 24 } });
  await expect(cells(page)).toHaveAttribute('aria-valuetext', '15:00–15:10, 영어');
  await expect(page.getByRole('dialog').getByTestId('stroke')).toBeInViewport();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing in the timer's bar and sheets, in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openApp(page, '/today', {
      rows: { subjects, studySessions: [sessionAt('07:00', 9)] },
      now: at('09:00'),
    });
    await button(page, 'Start').tap();
    await page.clock.fastForward('05:00:00');
    await expectAccessible(page);
    await button(page, /Open the timer/).tap();
    for (const opener of [
      grid(page, 9),
      button(page, /07:00–/),
      page.getByRole('radio', { name: '수학' }),
      button(page, 'Stop'),
    ]) {
      await opener.tap();
      await button(page, 'Close').tap({ trial: true });
      await expectAccessible(page);
      await button(page, 'Close').tap();
    }
  });

  test(`axe finds nothing in study time with every shade, in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const studySessions = [6, 24, 42, 60].map((blocks, index) =>
      sessionAt('07:00', blocks, { date: 7 + index }),
    );
    await openApp(page, '/time', { rows: { subjects, studySessions } });
    await button(page, /^Mon, 9 Nov: /).tap();
    await expect(button(page, 'Tue, 10 Nov 2026: 10h')).toBeAttached();
    await expectAccessible(page);
    await button(page, /^Daily goal/).tap();
    await button(page, 'Save').tap({ trial: true });
    await expectAccessible(page);
  });
}
