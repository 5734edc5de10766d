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
  const widest = Math.max(0, ...texts.map(labelWidth));
  const stride = Math.max(1, Math.ceil((widest + 6) / (centreOf(1) - centreOf(0) || Infinity)));
  const placed: PlacedLabel[] = [];
  for (let index = texts.length - 1; index >= 0; index -= stride) {
    const text = texts[index] ?? '';
    const width = labelWidth(text);
    const left = Math.max(min, Math.min(centreOf(index) - width / 2, max - width));
    if (left + width <= (placed[0]?.left ?? max)) placed.unshift({ text, left, width });
  }
  return placed;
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
