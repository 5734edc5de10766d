import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { chromiumLaunchOptions } from '../../scripts/chromium';
import { PROJECT_ROOT } from '../../scripts/expo';
import { writeServiceWorker } from '../../scripts/web/service-worker';
import { buildSite } from '../../scripts/web/site';
import { test as base, button, expect } from './support/app';
import { expectAccessible } from './support/axe';
import { expectEveryRouteToOpen } from './support/routes';
import { type StaticHost, withStaticHost } from './support/static-host';
import { addTask, storedText, task } from './support/storage';

const test = base.extend<{ basePath: string; host: StaticHost }>({
  basePath: ['', { option: true }],
  host: [
    ({ basePath }, run) =>
      withStaticHost(basePath, async (host) => {
        if (basePath) await buildSite(host.site, basePath);
        else await cp(join(PROJECT_ROOT, 'dist'), host.site, { recursive: true });
        await run(host);
      }),
    { timeout: 600_000 },
  ],
  baseURL: ({ host }, run) => run(host.origin),
  serviceWorkers: 'allow',
});

const newTask = (page: Page) => page.getByRole('textbox', { name: 'New task' });
const newVersionMark = (page: Page) => page.locator('meta[name=new-version]');

async function openUntilKeptOffline(page: Page, path: string) {
  await page.goto(path);
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
}

/** Changes the hosted site, then brings the student back to the app. */
async function publishNewVersion(page: Page, { site }: StaticHost) {
  const index = join(site, 'index.html');
  await writeFile(
    index,
    (await readFile(index, 'utf8')).replace('<title>', '<meta name="new-version"><title>'),
  );
  await writeServiceWorker(site, '');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(button(page, 'Update')).toBeVisible();
}

/** Needs a profile of its own, since Chromium installs nothing from a private window. */
async function expectInstallable(url: string) {
  const context = await chromium.launchPersistentContext('', chromiumLaunchOptions());
  const page = await context.newPage();
  await page.goto(url);
  const session = await context.newCDPSession(page);
  const { manifest, errors } = await session.send('Page.getAppManifest');
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  await context.close();
  expect([...errors, ...installabilityErrors]).toEqual([]);
  expect(manifest).toMatchObject({ startUrl: url, scope: url });
}

test('the app can be installed', ({ host }) => expectInstallable(`${host.origin}/`));

test('after one visit, every route opens with the network off', async ({ page, context, host }) => {
  await openUntilKeptOffline(page, '/');
  await addTask(page, 'Vocabulary day 12');
  host.stop();
  await context.setOffline(true);

  await expectEveryRouteToOpen(page);
  await expect(task(page, 'Vocabulary day 12')).toBeVisible();
});

test('an update waits to be accepted, and keeps records and typing', async ({ page, host }) => {
  await openUntilKeptOffline(page, '/today');
  await newTask(page).fill('Half a thought');
  await publishNewVersion(page, host);
  await expectAccessible(page);

  await button(page, 'Update').tap();
  await button(page, 'Keep editing').tap();
  await expect(newTask(page)).toHaveValue('Half a thought');
  await expect(newVersionMark(page)).toHaveCount(0);

  await newTask(page).press('Enter');
  await button(page, 'Update').tap();
  await expect(newVersionMark(page)).toHaveCount(1);
  await expect(task(page, 'Half a thought')).toBeVisible();
  await expect(button(page, 'Update')).toHaveCount(0);
});

test('a postponed update is offered again, and reaches a second tab too', async ({ page, context, host }) => {
  await openUntilKeptOffline(page, '/today');
  const second = await context.newPage();
  await second.goto('/today');
  await publishNewVersion(page, host);
  await button(page, 'Later').tap();
  await expect(button(page, 'Update')).toHaveCount(0);

  // The second tab takes over the records when the first lets go of them.
  await page.reload();
  await expect(newVersionMark(page)).toHaveCount(0);
  await button(second, 'Update').tap();
  await expect(newVersionMark(second)).toHaveCount(1);
  await expect(newVersionMark(page)).toHaveCount(1);
});

test('no update is offered while a change is unsaved', async ({ page, host }) => {
  await openUntilKeptOffline(page, '/today');
  await publishNewVersion(page, host);
  const repair = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await addTask(page, 'Not on disk yet');
  await expect(button(page, 'Update')).toHaveCount(0);

  await repair.evaluate((run) => run());
  await button(page, 'Update').tap();
  await expect(newVersionMark(page)).toHaveCount(1);
  await expect(task(page, 'Not on disk yet')).toBeVisible();
});

test('records from a newer version come with the offer of that version', async ({ page, host }) => {
  await openUntilKeptOffline(page, '/today');
  await storedText(page, { 'slot-a/head': '{"version":99}' });
  await publishNewVersion(page, host);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Update the app' })).toBeVisible();
  await button(page, 'Update').tap();
  await expect(newVersionMark(page)).toHaveCount(1);
});

test.describe('under a sub-path', () => {
  const basePath = '/study/planner';
  test.use({ basePath });

  test('routes, links, installing and offline use all stay inside it', async ({ page, context, host }) => {
    await expectEveryRouteToOpen(page, basePath);
    await expectInstallable(`${host.origin}${basePath}/`);

    await openUntilKeptOffline(page, `${basePath}/`);
    await page.getByRole('tab', { name: 'Exams' }).tap();
    await expect(page).toHaveURL(`${basePath}/exams`);

    host.stop();
    await context.setOffline(true);
    await expectEveryRouteToOpen(page, basePath);
  });
});
