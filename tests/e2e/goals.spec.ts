import type { Locator, Page } from '@playwright/test';

import { SEASON_TARGETS } from '../support/season';
import { button, expect, openApp, test } from './support/app';
import { expectAccessible } from './support/axe';
import { gesturesReady } from './support/gestures';
import { centreOf, touchDrag } from './support/touch';

const GREY_PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mO8ceXKfwAHyAMtjLKaVwAAAABJRU5ErkJggg==',
  'base64',
);
const CROWDED = ['02-06', '02-09', '02-10', '02-11', '02-12', '02-13', '02-16', '02-17', '02-18', '02-19'];

const season = {
  now: '2025-12-20T09:00:00+09:00',
  rows: {
    targetSchools: SEASON_TARGETS.map((target) =>
      target.id === 'hufs'
        ? { ...target, dates: CROWDED.map((day) => ({ kind: 'extra' as const, date: `2026-${day}` })) }
        : target,
    ),
    checklistItems: ['사진', '성적증명서', '수험표'].map((text, order) => ({
      id: text,
      text,
      order,
      targetSchoolId: 'hanyang',
    })),
  },
};

async function mockTiles(page: Page) {
  const requested: string[] = [];
  await page.route('https://tile.openstreetmap.org/**', (route) => {
    requested.push(route.request().url());
    return route.fulfill({ contentType: 'image/png', body: GREY_PIXEL });
  });
  return requested;
}

/** The texts within it that are cut short, leave the window or cover one another. */
function unreadableIn(area: Locator) {
  return area.evaluate((root) => {
    const texts = [...root.querySelectorAll('[dir=auto]')].map((element) => {
      const range = document.createRange();
      range.selectNodeContents(element);
      return { element, box: range.getBoundingClientRect() };
    });
    const meet = (a: DOMRect, b: DOMRect) =>
      a.left < b.right && b.left < a.right && a.top + 4 < b.bottom && b.top + 4 < a.bottom;
    return texts
      .filter(
        ({ element, box }) =>
          element.scrollWidth > element.clientWidth + 1 ||
          box.left < 0 ||
          box.right > innerWidth ||
          texts.some((other) => other.element !== element && meet(box, other.box)),
      )
      .map(({ element }) => element.textContent);
  });
}

for (const [locale, colorScheme] of [
  ['ko-KR', 'light'],
  ['en-GB', 'dark'],
] as const) {
  test.describe(`at 320 px in ${locale}, ${colorScheme}`, () => {
    test.use({ locale, colorScheme, viewport: { width: 320, height: 640 } });

    test('the board and a crowded February stay readable', async ({ page }) => {
      await openApp(page, '/goals', season);
      const scrolling = page.getByRole('main').locator('[tabindex="0"]', { has: page.getByRole('slider') });
      await expect(page.getByRole('slider')).toBeVisible();
      await expect.poll(() => unreadableIn(scrolling)).toEqual([]);
      await page.goto('/goals/hufs');
      await expect(page.getByRole('slider').getByText(/^2\/\d+$/)).toHaveCount(CROWDED.length);
      await expect.poll(() => unreadableIn(scrolling)).toEqual([]);
    });

    test('axe finds nothing on the screens and sheets', async ({ page }) => {
      test.slow();
      await mockTiles(page);
      await openApp(page, '/goals', {
        ...season,
        rows: { ...season.rows, settings: [{ id: 'settings', mapTilesAllowed: true }] },
      });
      for (const [path, ...taps] of [
        ['/goals'],
        ['/goals', /^(Add a school|학교 추가)$/],
        ['/goals', /^(Add a school|학교 추가)$/, /^(Add a custom school|직접 추가)$/],
        ['/goals/hanyang'],
        ['/goals/hanyang', /^(Delete school|학교 삭제)$/],
        ['/goals/hanyang', /^(Add a date|일정 추가)$/],
        ['/goals/hanyang', /^(Edit school|학교 정보 수정)$/, /^(Links|링크,)/],
        ['/goals/hanyang', /^(Status|지원 상태)/],
        ['/goals/hanyang', /^(Set the exam site|고사장 설정)$/],
        ['/goals/hanyang', /^(Edit 사진|사진 수정)$/],
        ['/goals/hanyang/exam-day'],
      ] as const) {
        await page.goto(path);
        await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
        for (const name of taps) await button(page, name).tap();
        if (taps.length > 0) await expect(page.getByRole('dialog').last()).toBeVisible();
        await page.waitForFunction(() => document.getAnimations().length === 0);
        await test.step(`${path} ${taps}`, () => expectAccessible(page));
      }
    });
  });
}

test('the slider and the timeline are scrubbed by touch and by keyboard', async ({ page }) => {
  await openApp(page, '/goals/hanyang', season);
  const slider = page.getByRole('slider', { name: 'Date slider' });
  await expect(slider).toHaveAttribute('aria-valuetext', /^Written exam.*D-21$/);
  const centre = await centreOf(slider);
  await touchDrag(page, centre, { x: 380, y: centre.y });
  await expect(slider).toHaveAttribute('aria-valuetext', /^Additional offers/);
  await slider.press('ArrowLeft');
  await expect(slider).toHaveAttribute('aria-valuetext', /^Registration/);
  await slider.press('Home');
  await expect(slider).toHaveAttribute('aria-valuetext', /^Application.*Past$/);

  await page.goto('/goals');
  const timeline = page.getByRole('slider', { name: 'Season timeline' });
  await expect(timeline).toHaveAttribute('aria-valuetext', 'Sun, 21 Dec, Kookmin · Written exam');
  const middle = await centreOf(timeline);
  await touchDrag(page, middle, { x: 10, y: middle.y });
  await expect(timeline).toHaveAttribute('aria-valuetext', /^Tue, 2 Dec, Korea Univ. · Application/);

  const before = await centreOf(timeline);
  await touchDrag(page, before, { x: before.x, y: before.y - 150 });
  const box = (await timeline.boundingBox())!;
  expect(box.y + box.height / 2).toBeLessThan(before.y - 100);
});

test('the map asks once, credits its tiles, and takes the pin by a tap', async ({ page }) => {
  const tiles = await mockTiles(page);
  await openApp(page, '/goals/hanyang', season);
  await expect(page.getByText('Campus', { exact: true })).toBeVisible();
  expect(tiles).toEqual([]);
  await button(page, 'Show map').tap();
  await expect(page.getByRole('link', { name: 'OpenStreetMap' })).toBeVisible();
  await expect.poll(() => tiles).toContain('https://tile.openstreetmap.org/15/27947/12690.png');

  await button(page, 'Set the exam site').tap();
  const map = page.getByRole('dialog').getByRole('group', { name: /^Map of/ });
  await map.tap({ position: { x: 280, y: 40 } });
  await expect(page.getByRole('textbox', { name: 'Coordinates' })).toHaveValue(/^37\.559\d+, 127\.049\d+$/);
  await button(page, 'Save').tap();
  await expect(page.getByText('Campus', { exact: true })).toHaveCount(0);

  await page.goto('/goals/korea');
  await expect(page.getByRole('group', { name: /^Map of Korea/ })).toBeVisible();
});

test('tiles that fail leave the name and coordinates as text', async ({ page }) => {
  await page.route('https://tile.openstreetmap.org/**', (route) => route.abort());
  await openApp(page, '/goals/hanyang', season);
  await button(page, 'Show map').tap();
  await expect(page.getByRole('group', { name: /^Map of/ })).toBeVisible();
  await page.clock.fastForward(8000);
  await expect(page.getByText('The map could not be loaded')).toBeVisible();
  await expect(page.getByText('37.55720, 127.04530')).toBeVisible();
});

test('the guideline and Naver’s map open in a tab that cannot reach the app', async ({ page, context }) => {
  await context.route(/^https:\/\/(go\.hanyang\.ac\.kr|map\.naver\.com)\//, (route) =>
    route.fulfill({ contentType: 'text/html', body: '' }),
  );
  await openApp(page, '/goals/hanyang', season);
  for (const [name, url] of [
    ['Open guideline', /^https:\/\/go\.hanyang\.ac\.kr\//],
    ['Open in map app', /^https:\/\/map\.naver\.com\/\?lng=127\.0453&lat=37\.5572&title=Hanyang/],
  ] as const) {
    const opening = context.waitForEvent('page');
    await button(page, name).tap();
    const tab = await opening;
    await expect(tab).toHaveURL(url);
    expect(await tab.evaluate(() => window.opener)).toBeNull();
    await tab.close();
  }
});

test('the checklist is reordered by dragging', async ({ page }) => {
  await openApp(page, '/goals/hanyang', season);
  await gesturesReady(page);
  const to = await centreOf(button(page, 'Reorder 수험표'));
  await touchDrag(page, await centreOf(button(page, 'Reorder 사진')), { x: to.x, y: to.y + 10 });
  await expect(button(page, 'Undo')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('checkbox').last()).toHaveAccessibleName('사진');
});

test('with the network off, the list shows its badge', async ({ page, context }) => {
  await openApp(page, '/goals');
  await button(page, 'Add a school').tap();
  await expect(button(page, /^Yonsei University/)).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(button(page, /^Yonsei University/)).toBeVisible();
});

test('today’s flag stands on a date that is today', async ({ page }) => {
  await openApp(page, '/goals/hanyang', { ...season, now: '2026-02-04T15:00:00+09:00' });
  const slider = page.getByRole('slider');
  const apart = async () =>
    (await centreOf(slider.getByText('Today'))).x - (await centreOf(slider.getByText('2/4'))).x;
  await expect.poll(apart).toBeCloseTo(0, 0);
});

test('a school is added, dated and given a checklist by keyboard alone', async ({ page }) => {
  const tabTo = async (control: Locator) => {
    await expect(control).toBeVisible();
    await expect(async () => {
      await page.keyboard.press('Tab');
      await expect(control).toBeFocused({ timeout: 50 });
    }).toPass({ intervals: [0] });
  };
  const enter = async (control: Locator, text = '') => {
    await tabTo(control);
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  };
  await openApp(page, '/goals');
  await enter(button(page, 'Add a school'));
  await enter(button(page, /^Yonsei University/));
  await enter(button(page, 'Add a date'));
  await tabTo(page.getByRole('textbox', { name: 'Date', exact: true }));
  await page.keyboard.type('20261204');
  await enter(page.getByRole('textbox', { name: 'End time' }), '1700');
  await tabTo(page.getByRole('slider'));
  await expect(page.getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    /^Application deadline, Fri, 4 Dec until 17:00/,
  );
  await expect(page.getByRole('slider')).not.toHaveCSS('outline-style', 'none');
  await enter(page.getByRole('textbox', { name: 'New checklist item' }), 'Photo');
  await tabTo(page.getByRole('checkbox', { name: 'Photo' }));
  await page.keyboard.press('Space');
  await expect(page.getByText('1 of 1')).toBeVisible();
});

test('bare targets with odd ids and far dates open, and survive a reload', async ({ page }) => {
  const ids = ['__proto__', 'a/b?c=%#', '한 양', '0'];
  const dates = (['1999-01-01', '2026-12-04', '2026-12-04', '2999-12-31'] as const).map((date) => ({
    label: '',
    kind: 'exam' as const,
    date,
  }));
  const targetSchools = ids.map((id) => ({
    id,
    schoolId: null,
    customName: `School ${id}`,
    themeColor: '#fff',
    dates,
    createdAt: '2026-03-01T00:00:00Z',
  }));
  await openApp(page, '/goals', { rows: { targetSchools } });
  for (const id of ids) {
    await page.goto('/goals');
    await page
      .getByRole('button', { name: `School ${id} Written exam` })
      .last()
      .tap();
    await expect(page.getByRole('slider', { name: 'Date slider' })).toBeVisible();
    await page.reload();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(`School ${id}`);
  }
});
