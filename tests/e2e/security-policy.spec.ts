import { expect, test } from '@playwright/test';

const PIXEL = '<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>';

test('the page can load map tiles, and nothing else from another origin', async ({ page, baseURL }) => {
  const reached: string[] = [];
  await page.route(
    (url) => url.origin !== baseURL,
    (route) => {
      reached.push(route.request().url());
      return route.fulfill({ contentType: 'image/svg+xml', body: PIXEL });
    },
  );
  await page.goto('/');

  await page.evaluate(async () => {
    const load = (tag: 'img' | 'script', src: string) =>
      new Promise((done) =>
        document.head.append(
          Object.assign(document.createElement(tag), { src, onload: done, onerror: done }),
        ),
      );
    await Promise.allSettled([
      load('img', 'https://tile.openstreetmap.org/0/0/0.png'),
      load('img', 'https://elsewhere.invalid/picture.png'),
      load('script', 'https://elsewhere.invalid/script.js'),
      fetch('https://elsewhere.invalid/', { method: 'POST', mode: 'no-cors', body: 'records' }),
    ]);
  });
  expect(reached).toEqual(['https://tile.openstreetmap.org/0/0/0.png']);
});
