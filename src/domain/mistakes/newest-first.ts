import { compareText } from '../data/order';
import type { Table } from '../data/table';
import { ALL_TIME, isWithin, monthsWithin, type Span } from './period';
import type { Mistake } from './schema';

/** Shorter sources first puts question 9 before question 10. */
export function byQuestion(a: Mistake, b: Mistake): number {
  return a.source.length - b.source.length || compareText(a.source, b.source) || compareText(a.id, b.id);
}

/** One paper's mistakes share an instant. */
function byRecency(a: Mistake, b: Mistake): number {
  return compareText(b.createdAt, a.createdAt) || byQuestion(a, b);
}

interface Selection {
  readonly limit: number;
  readonly span?: Span;
  readonly test?: (mistake: Mistake) => boolean;
}

/**
 * Reads a month at a time and stops at the limit, so that a first page does not cost more with each year.
 * It pauses after each month, so that a caller can spread a long search over several frames.
 */
export function* scanNewestFirst(
  table: Table<Mistake>,
  { limit, span = ALL_TIME, test = () => true }: Selection,
): Generator<void, Mistake[]> {
  let found: Mistake[] = [];
  for (const month of monthsWithin(table, span)) {
    const matches: Mistake[] = [];
    month.forEach((mistake) => {
      if (test(mistake) && isWithin(mistake.createdAt, span)) matches.push(mistake);
    });
    found = found.concat(matches.sort(byRecency).slice(0, limit - found.length));
    if (found.length >= limit) break;
    yield;
  }
  return found;
}

export function newestFirst(table: Table<Mistake>, selection: Selection): Mistake[] {
  const scan = scanNewestFirst(table, selection);
  let step = scan.next();
  while (!step.done) step = scan.next();
  return step.value;
}
