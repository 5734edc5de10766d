import { compareText } from '../data/order';
import { type Day, daysBetween } from '../day';
import { MINUTE_MS, minutesOf, type TimeOfDay } from '../instant';
import type { DateKind, TargetDate } from '../targets/schema';

export type EventKind = DateKind | 'checklist';
/** A target's date, or a checklist item's due date. */
export type Dated = Omit<TargetDate, 'kind'> & { readonly kind: EventKind };

// Korea has one zone and no daylight saving.
const KOREA_OFFSET_MS = 9 * 60 * MINUTE_MS;

/** Epoch milliseconds of a time on Korea's clocks. */
export function koreaMoment(day: Day, time: TimeOfDay): number {
  return Date.parse(`${day}T00:00:00Z`) + minutesOf(time) * MINUTE_MS - KOREA_OFFSET_MS;
}

export function koreaDay(now: number): Day {
  return new Date(now + KOREA_OFFSET_MS).toISOString().slice(0, 10);
}

/** Something to be done before its end. */
export function isDeadline({ kind }: Pick<Dated, 'kind'>): boolean {
  return kind === 'apply' || kind === 'documents' || kind === 'register' || kind === 'checklist';
}

/** Something to attend. */
export function isSitting({ kind }: Pick<Dated, 'kind'>): boolean {
  return kind === 'exam' || kind === 'interview';
}

export function lastDay({ date, endDate }: Dated): Day {
  return endDate ?? date;
}

export function isRange(dated: Dated): boolean {
  return lastDay(dated) > dated.date;
}

/** A one-day deadline with a single time closes at that time. */
export function closingTime(dated: Dated): TimeOfDay | null {
  return dated.endTime ?? (isDeadline(dated) && !isRange(dated) ? dated.time : null);
}

export function startOf({ date, time }: Dated): number {
  return koreaMoment(date, time ?? '00:00');
}

export function endOf(dated: Dated): number {
  return koreaMoment(lastDay(dated), closingTime(dated) ?? '24:00');
}

export function isPast(dated: Dated, now: number): boolean {
  return endOf(dated) <= now;
}

export function inDateOrder<Item extends Dated>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, start: startOf(item), end: endOf(item) }))
    .sort((a, b) => a.start - b.start || a.end - b.end || compareText(a.item.id, b.item.id))
    .map(({ item }) => item);
}

/** Deadlines count down to their end, and so does a range that is under way. The rest count to their start. */
export function countsToEnd(dated: Dated, now: number): boolean {
  return isDeadline(dated) || (isRange(dated) && koreaDay(now) > dated.date);
}

export type Countdown =
  | { readonly unit: 'past' | 'today' }
  | { readonly unit: 'days' | 'hours' | 'minutes'; readonly count: number };

/** Hours are rounded down, and given only when the closing time is known: a guess could cost the deadline. */
export function countdown(dated: Dated, now: number): Countdown {
  if (isPast(dated, now)) return { unit: 'past' };
  const days = daysBetween(koreaDay(now), countsToEnd(dated, now) ? lastDay(dated) : dated.date);
  if (days > 0) return { unit: 'days', count: days };
  if (!isDeadline(dated) || closingTime(dated) === null) return { unit: 'today' };
  const minutes = Math.floor((endOf(dated) - now) / MINUTE_MS);
  return minutes < 60
    ? { unit: 'minutes', count: minutes }
    : { unit: 'hours', count: Math.floor(minutes / 60) };
}

/** On the last day of a deadline with no closing time: the hours to midnight, which it cannot outlast. */
export function hoursAtMost(dated: Dated, now: number): number | null {
  const untimed = isDeadline(dated) && countdown(dated, now).unit === 'today';
  return untimed ? Math.ceil((endOf(dated) - now) / (60 * MINUTE_MS)) : null;
}
