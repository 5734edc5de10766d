import { daysBetween } from '../day';
import { type ChecklistItem, DATE_KINDS, type TargetSchool, type TargetStatus } from '../targets/schema';
import {
  countsToEnd,
  type Dated,
  endOf,
  type EventKind,
  inDateOrder,
  isDeadline,
  isPast,
  isSitting,
  koreaDay,
  startOf,
} from './when';

export interface SeasonEvent extends Dated {
  /** Unique across targets, and the same for as long as the date or item lives. */
  readonly key: string;
  readonly target: TargetSchool;
}

const UP_TO_RESULT = ['apply', 'exam', 'stage1', 'interview', 'first'] as const;

// Documents stay until a rejection, since originals are sent after an offer.
const SETTLED_KINDS: Record<TargetStatus, readonly EventKind[]> = {
  interested: [],
  applied: ['apply'],
  sat: ['apply', 'exam'],
  stage1: ['apply', 'exam', 'stage1'],
  waiting: UP_TO_RESULT,
  offer: [...UP_TO_RESULT, 'extra'],
  lateOffer: [...UP_TO_RESULT, 'extra'],
  registered: [...UP_TO_RESULT, 'extra', 'register'],
  rejected: [...DATE_KINDS, 'checklist'],
};

/** Whether the target's status has made the date pointless. */
export function isSettled(dated: Dated, { status, dates }: TargetSchool): boolean {
  // Where stage 1 is a review of documents, the written exam comes after it.
  const examFollows =
    status === 'stage1' &&
    dated.kind === 'exam' &&
    dates.some(({ kind, date }) => kind === 'stage1' && date < dated.date);
  return !examFollows && SETTLED_KINDS[status].includes(dated.kind);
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

/** Every date and unticked due date that still matters to its target, in date order. */
export function seasonEvents(
  targets: readonly TargetSchool[],
  items: readonly ChecklistItem[],
): SeasonEvent[] {
  const open = items.filter(({ done, dueDate }) => !done && dueDate !== null);
  return inDateOrder(
    targets.flatMap((target) => {
      const dues = open.flatMap((item) => (item.targetSchoolId === target.id && dueDateOf(item)) || []);
      return [...target.dates, ...dues]
        .filter((dated) => !isSettled(dated, target))
        .map((dated) => eventOf(dated, target));
    }),
  );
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

/** The next sitting, any other that is imminent, and the next deadline; the most pressing first. */
export function dueNext(events: readonly SeasonEvent[], now: number): SeasonEvent[] {
  const ahead = upcoming(events, now);
  const next = [ahead.find(isSitting), ahead.find(isDeadline)];
  return ahead.filter((event) => next.includes(event) || isImminent(event, now));
}

export function feeTotal(targets: readonly TargetSchool[]): { won: number; missing: number } {
  return {
    won: targets.reduce((sum, { fee }) => sum + (fee ?? 0), 0),
    missing: targets.filter(({ fee }) => fee === null).length,
  };
}
