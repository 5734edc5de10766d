import { createHash } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { backupOf, button, chooseBackup, expect, openApp, test } from './support/app';
import { addTask, downloadFrom, storedText, task } from './support/storage';

const IMPORTED = 60_000;

test('a browser that is killed keeps what was typed, and an import whole or not at all', async ({
  launchOptions,
}) => {
  const profile = await mkdtemp(join(tmpdir(), 'planner-profile-'));
  const launch = async (path: string) => {
    const context = await chromium.launchPersistentContext(profile, launchOptions);
    const session = await context.browser()!.newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const page = await context.newPage();
    await page.goto(path);
    const kill = async () => {
      const closed = context.waitForEvent('close');
      process.kill(processInfo.find(({ type }) => type === 'browser')!.id, 'SIGKILL');
      await closed;
    };
    return { page, kill };
  };

  const first = await launch('/today');
  for (const title of ['하나', '둘', '셋']) await addTask(first.page, title);
  await expect.poll(() => storedText(first.page)).toContain('셋');
  await first.kill();

  const second = await launch('/today');
  for (const title of ['하나', '둘', '셋']) await expect(task(second.page, title)).toBeVisible();
  await button(second.page, 'Settings').tap();
  const tasks = Array.from({ length: IMPORTED }, (_, n) => ({
    id: `${n}`,
    date: '2025-01-01',
    title: `할 일 ${n}`,
  }));
  await chooseBackup(second.page, JSON.stringify(backupOf({ tasks })));
  await button(second.page, 'Replace my data').tap();
  await second.page.getByRole('progressbar', { name: 'Saving' }).waitFor();
  await second.kill();

  const third = await launch('/settings');
  expect([3, IMPORTED]).toContain(JSON.parse(await downloadFrom(third.page, 'Export backup')).tasks.length);
  await third.page.context().close();
  await rm(profile, { recursive: true, maxRetries: 5 });
});

test('with a full quota the change is flagged and exported, and saved when room returns', async ({
  page,
  baseURL,
}) => {
  const session = await page.context().newCDPSession(page);
  await openApp(page, '/today');
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 1 });
  await addTask(page, '자리가 없을 때');
  await expect(page.getByRole('alert')).toContainText('Not saved');
  expect(await downloadFrom(page, 'Export')).toContain('자리가 없을 때');

  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL! });
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.reload();
  await expect(task(page, '자리가 없을 때')).toBeVisible();
});

test('a second tab waits, and takes over with all that the first one saved', async ({ page, context }) => {
  await openApp(page, '/today');
  await addTask(page, '첫 탭');
  const second = await context.newPage();
  await second.goto('/today');
  await expect(second.getByRole('heading', { name: 'Already open in another tab' })).toBeVisible();
  await expect(second.getByRole('textbox')).toHaveCount(0);

  await addTask(page, '기다리는 동안');
  await page.close();
  await addTask(second, '둘째 탭');
  await second.reload();
  for (const title of ['첫 탭', '기다리는 동안', '둘째 탭']) await expect(task(second, title)).toBeVisible();
});

test('site data that is cleared under an open tab is written again with the next change', async ({
  page,
  baseURL,
}) => {
  await openApp(page, '/today');
  await addTask(page, '지워지기 전');
  await expect.poll(() => storedText(page)).toContain('"records":1');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin: baseURL!, storageTypes: 'indexeddb' });
  await addTask(page, '지워진 뒤');
  await expect.poll(() => storedText(page)).toContain('"records":2');
  await page.reload();
  for (const title of ['지워지기 전', '지워진 뒤']) await expect(task(page, title)).toBeVisible();
});

test("a value whose file has gone from the browser's profile leads to recovery with the rest", async ({
  launchOptions,
}) => {
  const profile = await mkdtemp(join(tmpdir(), 'planner-profile-'));
  const launch = async () => (await chromium.launchPersistentContext(profile, launchOptions)).newPage();
  // Text that does not compress, so that each chunk of 500 is large enough for a file of its own.
  const tasks = Array.from({ length: 1000 }, (_, n) => ({
    id: `${n}`,
    date: '2025-01-01',
    title: createHash('sha512').update(`${n}`).digest('hex'),
  }));
  const first = await launch();
  await openApp(first, '/today', { rows: { tasks } });
  await first.context().close();

  const files = await readdir(profile, { recursive: true, withFileTypes: true });
  const chunk = files.find((file) => file.isFile() && file.parentPath.includes('.indexeddb.blob'))!;
  await rm(join(chunk.parentPath, chunk.name));

  const second = await launch();
  await second.goto('/today');
  await expect(button(second, /^Keep what can be read.*500 records$/)).toBeVisible();
  await second.context().close();
  await rm(profile, { recursive: true, maxRetries: 5 });
});
