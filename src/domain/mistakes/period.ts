import { compareText } from '../data/order';
import type { Bucket, Table } from '../data/table';
import { addDays, type Day, monthOf } from '../day';
import { type Instant, timeOfDay } from '../instant';

/** Days, counting today; Infinity is all time. */
export const PERIODS = [7, 30, 90, Infinity] as const;
export type Period = (typeof PERIODS)[number];
export const DEFAULT_PERIOD: Period = 30;

/** Wall-clock bounds that an instant is compared with as text, so that a scan parses no dates. */
export interface Span {
  readonly from: string;
  readonly until: string;
}

export const ALL_TIME: Span = { from: '0', until: '9' };

export function startOfDay(day: Day, dayStartHour: number): string {
  return `${day}T${timeOfDay(dayStartHour * 60)}`;
}

export function spanOf(period: Period, today: Day, dayStartHour: number): Span {
  if (period === Infinity) return ALL_TIME;
  return {
    from: startOfDay(addDays(today, 1 - period), dayStartHour),
    until: startOfDay(addDays(today, 1), dayStartHour),
  };
}

export function isWithin(instant: Instant, { from, until }: Span): boolean {
  return instant >= from && instant < until;
}

/** The months that a span touches, newest first, each with all of its rows. */
export function monthsWithin<Row>(table: Table<Row>, { from, until }: Span): Bucket<Row>[] {
  return [...table]
    .filter(([month]) => month >= monthOf(from) && month <= monthOf(until))
    .sort(([a], [b]) => compareText(b, a))
    .map(([, bucket]) => bucket);
}
