import type { Data } from '../data/data';
import { compareText } from '../data/order';
import { allRows } from '../data/table';
import type { Day } from '../day';
import { newestFirst } from './newest-first';
import { startOfDay } from './period';
import type { Mistake } from './schema';

export interface QueueInput extends Pick<Data, 'mistakes' | 'subjects'> {
  readonly today: Day;
  readonly dayStartHour: number;
  readonly cap: number;
}

/** A new mistake is first due on the day after it was logged. An archived subject's mistakes rest. */
function dueTest({ subjects, today, dayStartHour }: QueueInput): (mistake: Mistake) => boolean {
  const todayStart = startOfDay(today, dayStartHour);
  const resting = new Set(allRows(subjects).flatMap(({ id, archived }) => (archived ? [id] : [])));
  return ({ resolved, review, createdAt, subjectId }) =>
    !resolved && (review ? review.dueOn <= today : createdAt < todayStart) && !resting.has(subjectId);
}

export interface QueueCount {
  readonly answered: number;
  /** What is due, as far as the day's cap allows. */
  readonly left: number;
  /** More is due than the cap lets through. */
  readonly capped: boolean;
}

/** One pass with no sorting or date parsing, since Today counts at start-up. */
export function countQueue(input: QueueInput): QueueCount {
  const { mistakes, today, cap } = input;
  const isDue = dueTest(input);
  let answered = 0;
  let due = 0;
  for (const month of mistakes.values()) {
    month.forEach((mistake) => {
      if (mistake.review?.answeredOn === today) answered++;
      else if (due <= cap && isDue(mistake)) due++;
    });
  }
  const room = Math.max(0, cap - answered);
  return { answered, left: Math.min(due, room), capped: due > room };
}

/**
 * Mistakes that are under way come first, the longest overdue at the front; then new ones, newest first.
 * So after an import, neither they nor yesterday's mistakes wait behind the backlog.
 */
export function resolveQueue(input: QueueInput): Mistake[] {
  const { left } = countQueue(input);
  const isDue = dueTest(input);
  const underWay: [dueOn: Day, mistake: Mistake][] = [];
  for (const month of input.mistakes.values()) {
    month.forEach((mistake) => {
      if (mistake.review && isDue(mistake)) underWay.push([mistake.review.dueOn, mistake]);
    });
  }
  const first = underWay
    .sort(([aDue, a], [bDue, b]) => compareText(aDue, bDue) || compareText(a.id, b.id))
    .slice(0, left)
    .map(([, mistake]) => mistake);
  const isNew = (mistake: Mistake): boolean => !mistake.review && isDue(mistake);
  return [...first, ...newestFirst(input.mistakes, { test: isNew, limit: left - first.length })];
}
