import type { Identified } from './table';

interface Ordered extends Identified {
  readonly order: number;
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** Ties fall back on the id, so that a restart never reshuffles a list. */
export function byOrder(a: Ordered, b: Ordered): number {
  return a.order - b.order || compareText(a.id, b.id);
}

export function inOrder<Row extends Ordered>(rows: readonly Row[]): Row[] {
  return [...rows].sort(byOrder);
}

export function nextOrder(rows: readonly Ordered[]): number {
  return rows.reduce((next, row) => Math.max(next, row.order + 1), 0);
}

/** The rows whose order must change for the list to read as given. */
export function renumbered<Row extends Ordered>(rows: readonly Row[]): Row[] {
  return rows.flatMap((row, order) => (row.order === order ? [] : [{ ...row, order }]));
}

export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const next = [...items];
  next.splice(to, 0, ...next.splice(from, 1));
  return next;
}
