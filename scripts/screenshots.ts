// Draws the READMEs' pictures from the web build and its sample data.
import { mkdir } from 'node:fs/promises';

import { type Browser, chromium } from '@playwright/test';

import { LANGUAGES, type Language } from '@/domain/settings/schema';
import { en } from '@/i18n/en';
import { ko } from '@/i18n/ko';

import { chromiumLaunchOptions } from './chromium';
import { whileServing } from './while-serving';

const PORT = '4191';
const PHONE = { width: 390, height: 800 };
const GAP = 16;
const A_DECEMBER_AFTERNOON = new Date('2026-12-01T16:20:00+09:00');

async function captureScreens(browser: Browser, site: string, language: Language): Promise<Buffer[]> {
  const texts = { en, ko }[language];
  const page = await browser.newPage({
    viewport: PHONE,
    deviceScaleFactor: 2,
    locale: language,
    timezoneId: 'Asia/Seoul',
    reducedMotion: 'reduce',
  });
  const shots: Buffer[] = [];
  const capture = async (role: 'button' | 'tab', name: string): Promise<void> => {
    await page.getByRole(role, { name }).click();
    await page.waitForTimeout(1000);
    shots.push(await page.screenshot());
  };

  await page.clock.install({ time: A_DECEMBER_AFTERNOON });
  await page.goto(`${site}/help`);
  await capture('button', texts.help.sample.enter);
  await capture('button', texts.timer.openTimer);
  await page.goBack();
  await capture('tab', texts.common.tabs.exams);
  await page.emulateMedia({ colorScheme: 'dark' });
  await capture('tab', texts.common.tabs.goals);
  return shots;
}

async function saveSideBySide(browser: Browser, shots: Buffer[], path: string): Promise<void> {
  const viewport = { width: shots.length * (PHONE.width + GAP) - GAP, height: PHONE.height };
  const page = await browser.newPage({ viewport, deviceScaleFactor: 1.25 });
  const frame = `width:${PHONE.width}px;border-radius:20px;outline:1px solid #898c94;outline-offset:-1px`;
  const images = shots.map(
    (shot) => `<img style="${frame}" src="data:image/png;base64,${shot.toString('base64')}">`,
  );
  await page.setContent(`<body style="margin:0;display:flex;gap:${GAP}px">${images.join('')}</body>`);
  await page.screenshot({ path, omitBackground: true });
}

void whileServing(PORT, async (site) => {
  const browser = await chromium.launch(chromiumLaunchOptions());
  try {
    await mkdir('docs/images', { recursive: true });
    for (const language of LANGUAGES) {
      await saveSideBySide(
        browser,
        await captureScreens(browser, site, language),
        `docs/images/screens-${language}.png`,
      );
    }
  } finally {
    await browser.close();
  }
});
