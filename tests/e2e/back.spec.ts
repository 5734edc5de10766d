import type { Page } from '@playwright/test';

import { button, expect, openApp, test } from './support/app';

const sheet = (page: Page, name: string) => page.getByRole('dialog', { name, exact: true });
const score = (page: Page) => page.getByRole('textbox', { name: 'Score', exact: true });
const question = (page: Page) => page.getByRole('dialog').filter({ has: button(page, 'Keep editing') });

/** Presses the browser's Back, and waits until the history has come to rest on `path`. */
async function back(page: Page, path: string) {
  await page.evaluate(() => history.back());
  await expect(page).toHaveURL(path);
}

/** Back under a sheet is a step back and a step forward again: the next one has to wait for both. */
async function backInPlace(page: Page) {
  await page.evaluate(
    () =>
      new Promise<void>((resolve) => {
        const key = navigation.currentEntry?.key;
        navigation.addEventListener('currententrychange', () => {
          if (navigation.currentEntry?.key === key) resolve();
        });
        history.back();
      }),
  );
}

async function openScoreForm(page: Page) {
  await button(page, 'Add a score').tap();
  await expect(score(page)).toBeVisible();
}

test('Back closes a sheet first, and then leaves the screen', async ({ page }) => {
  await openApp(page, '/today');
  await button(page, /Open the timer$/).tap();
  await button(page, 'Enter times').tap();
  await expect(sheet(page, 'Enter times')).toBeVisible();

  await backInPlace(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Timer');

  await back(page, '/today');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Today');
});

test('on the first page, Back closes each new sheet and then leaves the app in one press', async ({
  page,
}) => {
  await openApp(page, '/exams');
  for (let round = 0; round < 2; round++) {
    await openScoreForm(page);
    await backInPlace(page);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Exams');
  }
  await back(page, 'about:blank');
});

test('with two sheets open, Back closes one at a time', async ({ page }) => {
  await openApp(page, '/today');
  await button(page, 'Routines').tap();
  await button(page, 'Add a routine').tap();
  await expect(sheet(page, 'Add a routine')).toBeVisible();

  await backInPlace(page);
  await expect(sheet(page, 'Add a routine')).toHaveCount(0);
  await expect(sheet(page, 'Routines')).toBeVisible();

  await backInPlace(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Today');
});

const WAYS_OUT: Record<string, (page: Page) => Promise<void>> = {
  Back: backInPlace,
  Close: (page) => button(page, 'Close').tap(),
  Escape: (page) => page.keyboard.press('Escape'),
  'a tap outside': (page) => page.touchscreen.tap(195, 8),
};

for (const [way, leave] of Object.entries(WAYS_OUT)) {
  test(`${way} asks before a half-filled form is lost`, async ({ page }) => {
    await openApp(page, '/exams');
    await openScoreForm(page);
    await score(page).fill('72.5');

    await leave(page);
    await button(page, 'Keep editing').tap();
    await expect(score(page)).toHaveValue('72.5');

    await leave(page);
    await button(page, 'Discard').tap();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page.getByText('Add your first score')).toBeVisible();
  });
}

test('Back pressed twice dismisses the question and keeps the form', async ({ page }) => {
  await openApp(page, '/exams');
  await openScoreForm(page);
  await score(page).fill('72.5');

  await backInPlace(page);
  await expect(question(page)).toBeVisible();
  await backInPlace(page);
  await expect(question(page)).toHaveCount(0);
  await expect(score(page)).toHaveValue('72.5');
});

test('closing the tab asks before a half-filled form is lost', async ({ page }) => {
  await openApp(page, '/exams');
  await openScoreForm(page);
  await score(page).fill('72.5');

  const asking = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  const prompt = await asking;
  expect(prompt.type()).toBe('beforeunload');
  await prompt.dismiss();
  await expect(score(page)).toHaveValue('72.5');
});

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`sheets, notices and screens ${moves ? 'move by default' : 'stay still with reduced motion'}`, async ({
    page,
    context,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openApp(page, '/exams');
    // The browser reports every animation and transition, however brief.
    const session = await context.newCDPSession(page);
    let started = 0;
    session.on('Animation.animationCreated', () => started++);
    await session.send('Animation.enable');

    await openScoreForm(page);
    await score(page).fill('72.5');
    await button(page, 'Save').tap();
    await expect(page.getByText('Score saved')).toBeVisible();
    await page.getByRole('tab', { name: 'Today' }).tap();
    await button(page, 'Help').tap();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Help');

    expect(started > 0).toBe(moves);
  });
}
