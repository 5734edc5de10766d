import { perObject } from '../data/table';
import { daysBetween } from '../day';
import type { ChecklistItem, TargetSchool } from '../targets/schema';
import { isSettled } from './standing';
import { countsToEnd, type Dated, endOf, inDateOrder, isPast, isSitting, koreaDay, startOf } from './when';

export interface SeasonEvent extends Dated {
  /** Unique across targets, and the same for as long as the date or item lives. */
  readonly key: string;
  readonly target: TargetSchool;
}

export function dueDateOf({ id, text, dueDate, dueTime }: ChecklistItem): Dated | null {
  if (dueDate === null) return null;
  return { id, kind: 'checklist', label: text, date: dueDate, endDate: null, time: dueTime, endTime: null };
}

export function isOverdue(item: ChecklistItem, now: number): boolean {
  const due = dueDateOf(item);
  return !item.done && due !== null && isPast(due, now);
}

export function eventOf(dated: Dated, target: TargetSchool): SeasonEvent {
  const parts = [target.id, dated.kind === 'checklist' ? 'item' : 'date', dated.id];
  return { ...dated, target, key: parts.map(encodeURIComponent).join('/') };
}

// The same objects while the target is unchanged, so that only a changed target's rows redraw.
const unsettledDates = perObject((target: TargetSchool) =>
  target.dates.filter((date) => !isSettled(date, target)).map((date) => eventOf(date, target)),
);

/** Every date and unticked due date that still matters to its target, in date order. */
export function seasonEvents(
  targets: readonly TargetSchool[],
  items: readonly ChecklistItem[],
): SeasonEvent[] {
  const byId = new Map(targets.map((target) => [target.id, target]));
  const dues = items.flatMap((item) => {
    const due = !item.done && dueDateOf(item);
    const target = byId.get(item.targetSchoolId);
    return due && target && !isSettled(due, target) ? eventOf(due, target) : [];
  });
  return inDateOrder([...targets.flatMap(unsettledDates), ...dues]);
}

/** The exams and interviews that are still to come, the soonest first. */
export function sittingsAhead(targets: readonly TargetSchool[], now: number): SeasonEvent[] {
  return upcoming(targets.flatMap(unsettledDates).filter(isSitting), now);
}

/** What is not yet past, the most pressing first. */
export function upcoming(events: readonly SeasonEvent[], now: number): SeasonEvent[] {
  return events
    .filter((event) => !isPast(event, now))
    .map((event) => ({ event, dueAt: countsToEnd(event, now) ? endOf(event) : startOf(event) }))
    .sort((a, b) => a.dueAt - b.dueAt)
    .map(({ event }) => event);
}

/** From the day before a sitting until it ends. */
export function isImminent(event: Dated, now: number): boolean {
  return isSitting(event) && !isPast(event, now) && daysBetween(koreaDay(now), event.date) <= 1;
}

export function feeTotal(targets: readonly TargetSchool[]): { won: number; missing: number } {
  return {
    won: targets.reduce((sum, { fee }) => sum + (fee ?? 0), 0),
    missing: targets.filter(({ fee }) => fee === null).length,
  };
}
