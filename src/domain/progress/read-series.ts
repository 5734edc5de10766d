import { LIMITS } from '../limits';
import { isProblem, Problem } from '../problem';
import { cleanText } from '../text';
import type { OutlineItem } from './add-nodes';
import { MAX_AT_ONCE } from './schema';

const DIGITS = /([\d０-９]+)/;

/**
 * Counts from one title to another: `Day 1` to `Day 60`, `01강` to `30`. The number that counts is the one
 * in which the two differ, else the last, so `Day 1 (2회독)` to `Day 60 (2회독)` works too.
 */
export function readSeries(first: string, last: string): OutlineItem[] | Problem {
  // Text and numbers alternate, with the numbers at the odd places.
  const parts = cleanText(first).split(DIGITS);
  const lastParts = cleanText(last).split(DIGITS);
  if (parts.length === 1) return new Problem('seriesNeedsNumber', 'first');
  if (lastParts.length === 1) return new Problem('seriesNeedsNumber', 'last');

  const digits = (from: string[], place: number): string => (from[place] ?? '').normalize('NFKC');
  const differing = parts.findIndex(
    (_, place) => place % 2 === 1 && Number(digits(parts, place)) !== Number(digits(lastParts, place)),
  );
  const alike = parts.length === lastParts.length && differing !== -1;
  const place = alike ? differing : parts.length - 2;
  const start = digits(parts, place);
  const count = Number(digits(lastParts, alike ? place : lastParts.length - 2)) - Number(start) + 1;
  if (count < 1) return new Problem('seriesRunsBackwards', 'last');
  if (!(count <= MAX_AT_ONCE)) return new Problem('tooManyAtOnce', 'last', { limit: MAX_AT_ONCE });

  return Array.from({ length: count }, (_, index) => {
    const number = String(Number(start) + index).padStart(start.length, '0');
    return { title: parts.map((part, at) => (at === place ? number : part)).join(''), children: [] };
  });
}

const RANGE = /^(.*\d.*?)(?:\s+to\s+|\s*(?:[~～〜]|부터)\s*)(.*\d.*?)(?:\s*까지)?$/i;

/** The two ends of a title that may mean a series: `Day 1 to Day 60`, `1강~30강`, `1강부터 30강까지`. */
export function rangeIn(title: string): { first: string; last: string } | null {
  const [, first, last] = (title.length <= LIMITS.title && RANGE.exec(cleanText(title))) || [];
  return first && last && !isProblem(readSeries(first, last)) ? { first, last } : null;
}
