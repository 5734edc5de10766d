import { pairs } from 'd3-array';

const LABEL_GAP = 6;
export const LABEL_SIZE = 11;
export const LABEL_HEIGHT = 14;

/** A generous guess, since text cannot be measured before it is drawn. Hangul is a full em wide. */
export function labelWidth(text: string): number {
  const ems = [...text].reduce(
    (total, character) =>
      total + (/[\u0000-\u10ff]/.test(character) && !/[%MWm]/.test(character) ? 0.64 : 1.02),
    0,
  );
  return Math.ceil(ems * LABEL_SIZE) + 2;
}

export interface PlacedLabel {
  readonly text: string;
  readonly left: number;
  readonly width: number;
}

/** As many evenly spaced labels as fit side by side within the bounds, counted back from the last. */
export function labelsThatFit(
  texts: readonly string[],
  centreOf: (index: number) => number,
  [min, max]: readonly [number, number],
): PlacedLabel[] {
  const all = texts.map((text, index): PlacedLabel => {
    const width = labelWidth(text);
    return { text, width, left: Math.max(min, Math.min(centreOf(index) - width / 2, max - width)) };
  });
  for (let stride = 1; ; stride++) {
    const placed = all.filter((_, index) => (all.length - 1 - index) % stride === 0);
    if (pairs(placed).every(([a, b]) => a.left + a.width + LABEL_GAP <= b.left)) return placed;
  }
}

/** Moves ascending positions apart, up and down alike, to keep a line of text between each two. */
export function spreadApart(positions: readonly number[], [min, max]: readonly [number, number]): number[] {
  // Less the room that the labels before it take, each need only be no higher than the one before.
  const packed = positions.map((position, index) => position - index * LABEL_HEIGHT);
  const lastStart = max - (positions.length - 1) * LABEL_HEIGHT;
  return packed.map((_, index) => {
    const start = (Math.max(...packed.slice(0, index + 1)) + Math.min(...packed.slice(index))) / 2;
    return Math.max(min, Math.min(lastStart, start)) + index * LABEL_HEIGHT;
  });
}

/** A stroke of no length with a round cap is a dot, so one path draws them all. */
export function dotsPath(dots: readonly { readonly x: number; readonly y: number }[]): string {
  return dots.map(({ x, y }) => `M${x},${y}h0.01`).join('');
}
