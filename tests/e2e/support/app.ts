import { test as base, expect, type Page } from '@playwright/test';

import { CORE_TABLES } from '@/domain/backup/read-backup';

import { NOW, type Rows } from '../../support/data';

export { expect };

/** Every test fails on a page error, a blocked resource, or a request to another origin that it has not mocked. */
export const test = base.extend({
  context: async ({ context, baseURL }, run) => {
    const faults: string[] = [];
    context.on('weberror', (error) => faults.push(String(error.error().stack)));
    context.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) faults.push(message.text());
    });
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await run(context);
    expect(faults).toEqual([]);
  },
});

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function backupOf(rows: Rows) {
  return {
    app: 'transfer-exam-study-planner',
    version: 1,
    exportedAt: NOW,
    ...Object.fromEntries(CORE_TABLES.map((table) => [table, []])),
    ...rows,
  };
}

export async function chooseBackup(page: Page, content: string | Buffer, name = 'backup.json') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^(Import backup|백업 파일 가져오기)$/).tap();
  await (await chooser).setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(content) });
}

/** Opens a path with the clock running from `now`. Rows go in as a student's would, by importing a backup. */
export async function openApp(
  page: Page,
  path: string,
  { rows, now = NOW }: { rows?: Rows; now?: string } = {},
) {
  await page.clock.install({ time: new Date(now) });
  if (rows) {
    await page.goto('/settings');
    await chooseBackup(page, JSON.stringify(backupOf(rows)));
    await button(page, /^(Replace my data|내 데이터 바꾸기)$/).tap();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await page.goto(path);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
}
