import type { Locator, Page } from '@playwright/test';

import { ENGLISH, MATHS, NOW } from '../support/data';
import { chainOf, mistakeOn, nodesOf, SLIP } from '../support/nodes';
import { sessionAt } from '../support/time';
import { button, expect, openApp, test } from './support/app';
import { expectAccessible } from './support/axe';
import { gesturesReady } from './support/gestures';
import { centreOf, touchDrag } from './support/touch';

const checkbox = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const titles = (page: Page) =>
  page.getByRole('checkbox').evaluateAll((boxes) => boxes.map((box) => box.getAttribute('aria-label')));

/** Presses Tab until the control has the focus. */
async function tabTo(page: Page, control: Locator) {
  await expect(async () => {
    if (!(await control.evaluate((element) => element === document.activeElement)))
      await page.keyboard.press('Tab');
    await expect(control).toBeFocused({ timeout: 1 });
  }).toPass({ intervals: [0] });
}

test('a new student builds a syllabus, ticks it and finds it after a reload', async ({ page }) => {
  await openApp(page, '/progress');
  await button(page, 'Add a subject').tap();
  await page.getByLabel('Subject name').fill('영어');
  await button(page, 'Save').tap();

  await button(page, 'Add items to 영어').tap();
  await page.getByRole('textbox', { name: 'New item' }).fill('어휘');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'New item' })).toHaveValue('');
  await page.getByRole('radio', { name: 'Paste' }).tap();
  await page.getByRole('textbox', { name: 'Outline' }).fill('어휘\n- 숙어\n문법\n- 시제\n- 수동태');
  await expect(page.getByText('Already there')).toBeVisible();
  await button(page, 'Add 4 items').tap();
  await expect.poll(() => titles(page)).toEqual(['어휘', '숙어', '문법', '시제', '수동태']);

  await checkbox(page, '시제').tap();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '25');
  await button(page, '문법: 50%, 1 of 2').tap();
  await expect(checkbox(page, '시제')).toHaveCount(0);
  await page.reload();
  await expect(button(page, '문법: 50%, 1 of 2')).toHaveAttribute('aria-expanded', 'false');
});

test('a template is added on request, and a second one doubles nothing', async ({ page }) => {
  await openApp(page, '/progress');
  await button(page, /^Humanities template/).tap();
  await expect(page.getByText('0 of 44 done')).toBeVisible();
  await button(page, 'Start from a template').tap();
  await button(page, /^Science template/).tap();
  await expect(page.getByText('0 of 90 done')).toBeVisible();
});

test('items are reordered by touch and moved into another', async ({ page }) => {
  await openApp(page, '/progress', {
    rows: { subjects: [ENGLISH], progressNodes: nodesOf('english', 'A', 'B', 'C') },
  });
  await button(page, 'Edit A').tap();
  await button(page, 'Reorder').tap();
  await gesturesReady(page);
  await touchDrag(page, await centreOf(button(page, 'Reorder A')), await centreOf(button(page, 'Reorder C')));
  await expect(page.getByText('Order changed')).toBeVisible();
  await button(page, 'Done').tap();
  await expect.poll(() => titles(page)).toEqual(['B', 'C', 'A']);

  await button(page, 'Edit B').tap();
  await button(page, 'Move').tap();
  await page.getByRole('radio', { name: 'A', exact: true }).tap();
  await button(page, 'Move here').tap();
  await expect.poll(() => titles(page)).toEqual(['C', 'A', 'B']);
  await expect(button(page, 'A: 0%, 0 of 1')).toBeVisible();
});

test('twelve levels stay usable at 320 px', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, '/progress', { rows: { subjects: [ENGLISH], progressNodes: chainOf('english', 12) } });
  await page.mouse.move(160, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(checkbox(page, 'L12')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect((await button(page, 'Edit L11').boundingBox())?.width).toBeGreaterThanOrEqual(140);
  await expect(button(page, 'Edit L12')).toContainText('Level 12');
  await checkbox(page, 'L12').tap();
  await expect(button(page, 'L11: 100%, 1 of 1')).toBeVisible();
});

test('a long syllabus draws only the rows near the screen', async ({ page }) => {
  const days = Array.from({ length: 1500 }, (_, index) => `Day ${index + 1}`);
  await openApp(page, '/progress', {
    rows: { subjects: [ENGLISH], progressNodes: nodesOf('english', ...days) },
  });
  await checkbox(page, 'Day 1').tap();
  await expect(page.getByText('1 of 1,500 done')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
});

test('the keyboard walks the tree in reading order, and comes back from a sheet', async ({ page }) => {
  const progressNodes = nodesOf('english', ['A', { collapsed: true }], 'A/a1', 'A/a2', 'B');
  await openApp(page, '/progress', { rows: { subjects: [ENGLISH], progressNodes } });
  await tabTo(page, button(page, 'A: 0%, 0 of 2'));
  await page.keyboard.press('Enter');
  await expect.poll(() => titles(page)).toEqual(['A', 'a1', 'a2', 'B']);
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  await expect(button(page, 'A: 50%, 1 of 2')).toBeVisible();

  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await tabTo(page, button(page, 'Reorder'));
  await page.keyboard.press('Enter');
  await gesturesReady(page);
  await tabTo(page, button(page, 'Reorder a1'));
  await page.keyboard.press('ArrowDown');
  await tabTo(page, button(page, 'Done'));
  await page.keyboard.press('Enter');
  await expect.poll(() => titles(page)).toEqual(['A', 'a2', 'a1', 'B']);
  await expect(button(page, 'Edit a1')).toBeFocused();
});

test('a backup with odd ids and no optional field can be ticked, timed and pruned', async ({ page }) => {
  const subjectId = '__proto__';
  const node = (id: string, parentId: string | null, title: string) => ({
    id,
    subjectId,
    parentId,
    title,
    done: true,
    order: 0,
    createdAt: NOW,
  });
  await openApp(page, '/progress', {
    rows: {
      subjects: [{ ...ENGLISH, id: subjectId }],
      progressNodes: [
        node(subjectId, null, 'Topic'),
        node('node/a/', subjectId, 'Leaf'),
        node('constructor', subjectId, 'Other'),
      ],
      studySessions: [{ id: '0', subjectId, start: '2026-11-09T14:47:13Z', blocks: 144, note: null }],
    },
  });
  await checkbox(page, 'Leaf').tap();
  await expect(button(page, 'Topic: 50%, 1 of 2')).toBeVisible();
  await button(page, 'Edit Other').tap();
  await button(page, 'Delete').tap();
  await expect(button(page, 'Topic: 0%, 0 of 1')).toBeVisible();
  await page.goto('/timer');
  await expect(button(page, 'Time grid: 142 of 144 cells filled')).toBeVisible();
});

test('a long syllabus keeps its place while another tab is open', async ({ page }) => {
  const days = Array.from({ length: 200 }, (_, index) => `Day ${index + 1}`);
  await openApp(page, '/progress', {
    rows: { subjects: [ENGLISH], progressNodes: nodesOf('english', ...days) },
  });
  await page.mouse.move(160, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(checkbox(page, 'Day 60')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await page.getByRole('tab', { name: 'Today' }).tap();
  await expect(page.getByRole('textbox', { name: 'New task' })).toBeVisible();
  await page.getByRole('tab', { name: 'Progress' }).tap();
  await expect(checkbox(page, 'Day 60')).toBeInViewport();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing in the tree or its sheets, ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const progressNodes = nodesOf('english', 'A', 'A/a1*', 'A/a2', ['B', { outOfScope: true }]);
    await openApp(page, '/progress', { rows: { subjects: [ENGLISH], progressNodes } });
    const ways = [
      [],
      ['Edit A'],
      ['Edit A', 'Move'],
      ['Edit A', 'Reorder'],
      ['Edit 영어', 'Delete'],
      ['Add a subject'],
      ['Add items to 영어'],
      ['Start from a template'],
    ];
    for (const names of ways) {
      for (const name of names) await button(page, name).tap();
      await expect(page.getByRole('dialog')).toHaveCount(Math.min(1, names.length));
      await expectAccessible(page);
      if (names.length > 0) await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }
  });

  test(`axe finds nothing in the insights, ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const ticks = ['2026-10-27', '2026-11-01', '2026-11-05', '2026-11-09'].map((doneOn): [string, object] => [
      `A/${doneOn}*`,
      { doneOn },
    ]);
    await openApp(page, '/progress', {
      rows: {
        subjects: [ENGLISH, MATHS],
        progressNodes: [...nodesOf('english', 'A', ...ticks), ...nodesOf('maths', 'B')],
        studySessions: [sessionAt('07:00', 40, { nodeId: 'A' })],
        mistakeReasons: [SLIP],
        mistakes: Array.from({ length: 10 }, (_, index) => mistakeOn(`m${index}`, 'maths', 'B')),
      },
    });
    await button(page, 'Pace and what to work on').tap();
    await expect(page.getByText('B: 0% of your hours, 100% of your mistakes')).toBeVisible();
    await expect(page.getByText(/^Done by/)).toBeVisible();
    await expectAccessible(page);
  });
}
