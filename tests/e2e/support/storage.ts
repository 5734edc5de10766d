import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { button, expect } from './app';

export function task(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true });
}

export async function addTask(page: Page, title: string) {
  const box = page.getByRole('textbox', { name: 'New task' });
  await box.fill(title);
  await box.press('Enter');
  await expect(task(page, title)).toBeVisible();
}

export async function downloadFrom(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await button(page, buttonName).tap();
  return readFile(await (await download).path(), 'utf8');
}

/** All the text in the planner's IndexedDB store, after overwriting the given keys. */
export function storedText(page: Page, overwrite: Record<string, string> = {}) {
  return page.evaluate(async (entries) => {
    const opening = indexedDB.open('transfer-planner');
    await new Promise((done) => (opening.onsuccess = done));
    const records = opening.result.transaction('records', 'readwrite').objectStore('records');
    for (const [key, text] of Object.entries(entries)) records.put(text, key);
    const all = records.getAll();
    await new Promise((done) => (records.transaction.oncomplete = done));
    opening.result.close();
    return all.result.join('\n');
  }, overwrite);
}
