import { expect, type Page } from '@playwright/test';

const TITLES = {
  '/timer': 'Timer',
  '/progress': 'Progress',
  '/mistakes': 'Mistakes',
  '/exams': 'Exams',
  '/goals': 'Goals',
  '/settings': 'Settings',
  '/help': 'Help',
  '/today': 'Today',
  '/': 'Today',
};

/** Visits each public route, and ends on Today. */
export async function expectEveryRouteToOpen(page: Page, basePath = '') {
  for (const [path, title] of Object.entries(TITLES)) {
    await page.goto(basePath + path);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
  }
}
