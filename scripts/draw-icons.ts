import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { COLOURS } from '@/ui/theme/tokens';

import { chromiumLaunchOptions } from './chromium';
import { PROJECT_ROOT } from './expo';

// The cells of a 10-minute planner, highlighted to spell ㅍ, the first letter of 편입.
const CELLS = ['#####', '.#.#.', '.#.#.', '#####'];
const COLUMNS = 5;
const GAP = 0.14;
const CORNER = 0.17;

interface Drawing {
  /** The grid's share of the picture's width. */
  width: number;
  highlighted: string;
  empty?: string;
  ground?: string;
  groundCorner?: number;
}

function draw({ width, highlighted, empty = 'none', ground = 'none', groundCorner = 0 }: Drawing): string {
  const side = COLUMNS / width;
  const left = (side - COLUMNS + GAP) / 2;
  const top = (side - CELLS.length + GAP) / 2;
  const square = (x: number, y: number, size: number, corner: number, fill: string): string =>
    `<rect x="${x}" y="${y}" width="${size}" height="${size}" rx="${corner}" fill="${fill}"/>`;
  const cells = CELLS.flatMap((row, y) =>
    [...row].map((cell, x) => square(left + x, top + y, 1 - GAP, CORNER, cell === '#' ? highlighted : empty)),
  );
  const shapes = [square(0, 0, side, side * groundCorner, ground), ...cells];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}">${shapes.join('')}</svg>`;
}

const mark = { highlighted: COLOURS.light.accent, empty: COLOURS.dark.line };
const fullBleed: Drawing = { ...mark, width: 0.68, ground: COLOURS.light.ink };
const tile: Drawing = { ...fullBleed, groundCorner: 0.22 };
// Launchers crop to a circle of 66/108 on Android and 80% on the web, which the grid's diagonal must fit.
const ANDROID_WIDTH = 0.46;
const MASKABLE_WIDTH = 0.6;

const PICTURES: [file: string, pixels: number, drawing: Drawing][] = [
  ['assets/icon.png', 1024, fullBleed],
  ['assets/android-foreground.png', 1024, { ...mark, width: ANDROID_WIDTH }],
  ['assets/android-monochrome.png', 1024, { highlighted: '#FFFFFF', width: ANDROID_WIDTH }],
  ['assets/splash.png', 1024, tile],
  ['public/icons/favicon.png', 64, { ...tile, width: 0.8 }],
  ['public/icons/apple-touch.png', 180, fullBleed],
  ['public/icons/192.png', 192, tile],
  ['public/icons/512.png', 512, tile],
  ['public/icons/maskable-512.png', 512, { ...fullBleed, width: MASKABLE_WIDTH }],
];

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions());
  const page = await browser.newPage();
  for (const [file, pixels, drawing] of PICTURES) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(`<body style="margin: 0; display: grid">${draw(drawing)}</body>`);
    await writeFile(join(PROJECT_ROOT, file), await page.screenshot({ omitBackground: true }));
  }
  await browser.close();
}

void main();
