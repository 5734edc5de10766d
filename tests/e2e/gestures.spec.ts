import type { Page } from '@playwright/test';

import { button, expect, openApp, test } from './support/app';
import { gesturesReady } from './support/gestures';
import { centreOf, touchDrag } from './support/touch';

// A service worker would fetch the gestures' code past the route that holds it back.
test.use({ serviceWorkers: 'block' });

function dayOf(count: number) {
  const titles = [...'ABCDEFGHIJKLMNOPQRST'.slice(0, count)];
  return { rows: { tasks: titles.map((title, order) => ({ id: title, date: '2026-11-10', title, order })) } };
}

function box(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true });
}

/** The titles from top to bottom, as they are drawn. */
function shown(page: Page) {
  return page.getByRole('checkbox').evaluateAll((boxes) =>
    boxes
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((element) => element.ariaLabel)
      .join(''),
  );
}

async function swipe(page: Page, title: string, distance: number) {
  const from = await centreOf(button(page, `Edit ${title}`));
  await touchDrag(page, { x: 300, y: from.y }, { x: 300 + distance, y: from.y });
}

/** Keeps the gestures' code from arriving until the returned function is called. */
async function holdGesturesBack(page: Page) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/gesture-rows-*.js', (route) => released.then(() => route.continue()));
  return release;
}

test('a finger drags, swipes and scrolls in one list', async ({ page }) => {
  await openApp(page, '/', dayOf(20));
  await gesturesReady(page);

  await touchDrag(
    page,
    await centreOf(button(page, 'Reorder A')),
    await centreOf(button(page, 'Reorder C')),
    { holdMs: 0 },
  );
  await expect.poll(() => shown(page)).toMatch(/^BCAD/);

  await swipe(page, 'C', -200);
  await expect.poll(() => shown(page)).toMatch(/^BAD/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Undo').tap();
  await expect.poll(() => shown(page)).toMatch(/^BCAD/);

  const before = await centreOf(button(page, 'Edit D'));
  await touchDrag(page, before, { x: before.x - 15, y: before.y - 250 });
  expect((await button(page, 'Edit D').boundingBox())!.y).toBeLessThan(before.y - 200);

  await page.reload();
  await expect.poll(() => shown(page)).toBe('BCADEFGHIJKLMNOPQRST');
});

test('a row dragged to the edge scrolls a long list, from wherever it stood', async ({ page }) => {
  const release = await holdGesturesBack(page);
  await page.setViewportSize({ width: 390, height: 600 });
  await openApp(page, '/', dayOf(20));
  await button(page, 'Reorder T').evaluate((grip) => grip.scrollIntoView({ block: 'center' }));
  release();
  await gesturesReady(page);
  await expect(box(page, 'A')).not.toBeInViewport();

  const { x, y } = await centreOf(button(page, 'Reorder T'));
  const offsets = await page.evaluateHandle(() => {
    const seen: number[] = [];
    addEventListener('scroll', ({ target }) => seen.push((target as Element).scrollTop), true);
    return seen;
  });
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, 70, { steps: 20 });
  await expect.poll(() => shown(page), { timeout: 20_000 }).toMatch(/^TAB/);
  await page.mouse.up();

  await expect(page.getByText('Order changed')).toBeVisible();
  await expect.poll(() => shown(page)).toBe('TABCDEFGHIJKLMNOPQRS');
  // It passed through the middle of the list, and did not jump to the top.
  expect((await offsets.jsonValue()).filter((offset) => offset > 300 && offset < 600)).not.toEqual([]);
});

test('a swipe that stops short deletes nothing, and taps nothing', async ({ page }) => {
  await openApp(page, '/', dayOf(3));
  await gesturesReady(page);
  await swipe(page, 'A', -40);
  await swipe(page, 'B', 60);
  const tick = await centreOf(box(page, 'C'));
  await touchDrag(page, tick, { x: tick.x - 25, y: tick.y });

  const { x, y } = await centreOf(button(page, 'Edit B'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 40, y, { steps: 10 });
  await page.waitForTimeout(200);
  await page.mouse.up();

  await page.waitForTimeout(800);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(3);
  await button(page, 'Edit B').click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('the keyboard ticks, reorders and deletes', async ({ page }) => {
  await openApp(page, '/', dayOf(3));
  await gesturesReady(page);
  await box(page, 'A').focus();
  for (const key of ['Space', 'Tab', 'Tab', 'ArrowDown', 'ArrowDown', 'ArrowDown'])
    await page.keyboard.press(key);
  await expect.poll(() => shown(page)).toBe('BCA');
  await expect(box(page, 'A')).toBeChecked();
  await page.keyboard.press('ArrowUp');
  await expect.poll(() => shown(page)).toBe('BAC');
  await page.keyboard.press('Delete');
  await expect.poll(() => shown(page)).toBe('BC');
});

test('rows work before the gestures load, and keep their place and focus when they do', async ({ page }) => {
  const release = await holdGesturesBack(page);
  await openApp(page, '/', dayOf(5));
  await box(page, 'B').press('Space');
  await expect(box(page, 'B')).toBeChecked();
  await expect(page.getByTestId('plain-rows')).toBeVisible();

  // Records every place that the last row's grip takes, frame by frame.
  const places = await page.evaluateHandle(() => {
    const seen = new Set<string>();
    const look = () => {
      seen.add(JSON.stringify(document.querySelector('[aria-label="Reorder E"]')?.getBoundingClientRect()));
      requestAnimationFrame(look);
    };
    look();
    return seen;
  });
  release();
  await gesturesReady(page);
  await page.waitForTimeout(600);
  await expect(box(page, 'B')).toBeFocused();
  expect(await places.evaluate((seen) => [...seen])).toHaveLength(1);
});

test('the gestures wait for a finger that is down, and for an open sheet', async ({ page }) => {
  const release = await holdGesturesBack(page);
  const requested = page.waitForRequest('**/gesture-rows-*.js');
  await openApp(page, '/', dayOf(3));
  await requested;
  const { x, y } = await centreOf(button(page, 'Edit A'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  const loaded = page.waitForResponse('**/gesture-rows-*.js');
  release();
  await loaded;
  await page.waitForTimeout(1000);
  await page.mouse.up();

  await page.getByRole('textbox', { name: 'Title' }).fill('Z');
  await page.waitForTimeout(1000);
  await button(page, 'Save').tap();
  await gesturesReady(page);
  await expect.poll(() => shown(page)).toBe('ZBC');
});

test('a list that gained its gestures while hidden is laid out when shown', async ({ page }) => {
  const release = await holdGesturesBack(page);
  await openApp(page, '/', dayOf(3));
  await page.getByRole('tab', { name: 'Exams' }).tap();
  release();
  await gesturesReady(page);
  await page.getByRole('tab', { name: 'Today' }).tap();
  await page.setViewportSize({ width: 320, height: 700 });
  await expect(button(page, 'Reorder C')).toBeInViewport({ ratio: 1 });

  // The list measures itself some frames after it is shown, and nothing on the page says when.
  await expect(async () => {
    await touchDrag(
      page,
      await centreOf(button(page, 'Reorder C')),
      await centreOf(button(page, 'Reorder A')),
    );
    await expect.poll(() => shown(page), { timeout: 4000 }).toBe('CAB');
  }).toPass({ timeout: 20_000 });
});
