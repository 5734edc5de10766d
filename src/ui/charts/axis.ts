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

/** Moves ascending positions apart, as little as it takes to keep a line of text between each two. */
export function spreadApart(positions: readonly number[], max: number): number[] {
  let previous = -Infinity;
  const pushed = positions.map((position) => (previous = Math.max(position, previous + LABEL_HEIGHT)));
  return pushed.map((position, index) =>
    Math.min(position, max - (pushed.length - 1 - index) * LABEL_HEIGHT),
  );
}
