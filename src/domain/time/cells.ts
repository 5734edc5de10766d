import { addDays, type Day, daysBetween } from '../day';
import { type Instant, MINUTE_MS, type TimeOfDay, timeOfDay, toInstant } from '../instant';
import { BLOCK_MINUTES, CELLS_PER_DAY } from './schema';

/** Ten minutes of wall-clock time, numbered from 1970 on, so that neighbours differ by one across midnight too. */
export type Cell = number;

/** Adjacent cells. */
export interface Span {
  readonly first: Cell;
  readonly blocks: number;
}

export const BLOCK_MS = BLOCK_MINUTES * MINUTE_MS;
export const CELLS_PER_HOUR = 60 / BLOCK_MINUTES;

const EPOCH: Day = '1970-01-01';

/** The first cell of a day that starts at the given hour. */
export function firstCellOf(day: Day, dayStartHour = 0): Cell {
  return daysBetween(EPOCH, day) * CELLS_PER_DAY + dayStartHour * CELLS_PER_HOUR;
}

/** The cell of an instant, or of some time after it, on that instant's wall clock. */
export function cellOf(instant: Instant, laterMs = 0): Cell {
  return Math.floor((Date.parse(`${instant.slice(0, -6)}Z`) + laterMs) / BLOCK_MS);
}

/** Whether a cell has yet to begin. */
export function isAhead(cell: Cell, now: Instant): boolean {
  return cell > cellOf(now);
}

/** The day that a cell counts towards when days start at the given hour. */
export function dayOfCell(cell: Cell, dayStartHour = 0): Day {
  return addDays(EPOCH, Math.floor((cell - dayStartHour * CELLS_PER_HOUR) / CELLS_PER_DAY));
}

function nextMidnight(cell: Cell): Cell {
  return (Math.floor(cell / CELLS_PER_DAY) + 1) * CELLS_PER_DAY;
}

export function timeOfCell(cell: Cell): TimeOfDay {
  return timeOfDay((cell - nextMidnight(cell) + CELLS_PER_DAY) * BLOCK_MINUTES);
}

/** A span that ends at midnight ends at 24:00. */
export function timesOf(span: Span): [start: TimeOfDay, end: TimeOfDay] {
  return [timeOfCell(span.first), timeOfCell(endOf(span)).replace('00:00', '24:00')];
}

export function offsetOf(instant: Instant): string {
  return instant.slice(-6);
}

/** When a cell begins, at the given UTC offset or else the one that the device had on that day. */
export function startOfCell(cell: Cell, offset?: string): Instant {
  const wallClock = `${dayOfCell(cell)}T${timeOfCell(cell)}:00`;
  return wallClock + (offset ?? offsetOf(toInstant(Date.parse(wallClock))));
}

export function endOf({ first, blocks }: Span): Cell {
  return first + blocks;
}

export function spanBetween(one: Cell, other: Cell): Span {
  return { first: Math.min(one, other), blocks: Math.abs(one - other) + 1 };
}

export function cellsOf({ first, blocks }: Span): Cell[] {
  return Array.from({ length: blocks }, (_, index) => first + index);
}

export function splitAtMidnight(span: Span): Span[] {
  const midnight = nextMidnight(span.first);
  if (endOf(span) <= midnight) return [span];
  return [
    { first: span.first, blocks: midnight - span.first },
    ...splitAtMidnight({ first: midnight, blocks: endOf(span) - midnight }),
  ];
}

/** Joins adjacent cells, but never across midnight. */
export function spansOf(cells: Iterable<Cell>): Span[] {
  const spans: { first: Cell; blocks: number }[] = [];
  for (const cell of [...new Set(cells)].sort((a, b) => a - b)) {
    const last = spans.at(-1);
    if (last && endOf(last) === cell) last.blocks += 1;
    else spans.push({ first: cell, blocks: 1 });
  }
  return spans.flatMap(splitAtMidnight);
}
