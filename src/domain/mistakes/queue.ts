import type { Data } from '../data/data';
import { compareText } from '../data/order';
import { allRows, type Bucket, perObject, type Table } from '../data/table';
import type { Day } from '../day';
import { wallDay } from '../instant';
import { byQuestion } from './newest-first';
import { ALL_TIME, monthsWithin, startOfDay } from './period';
import type { Mistake } from './schema';
import { withoutQuestion } from './source';

interface MonthQueue {
  readonly answered: number;
  /** Due, and re-solved before. */
  readonly underWay: readonly Mistake[];
  /** Due for the first time. */
  readonly fresh: readonly Mistake[];
}

export interface Queue {
  readonly answered: number;
  /** What is due, as far as the day's cap allows. */
  readonly left: number;
  /** More is due than the cap lets through. */
  readonly capped: boolean;
  /** Apart from the counts, since Today needs only those. */
  inOrder(): Mistake[];
}

/** The latest day first, and within it each book or paper from its first question on. */
function asSat(a: Mistake, b: Mistake): number {
  return (
    compareText(wallDay(b.createdAt), wallDay(a.createdAt)) ||
    compareText(withoutQuestion(a.source), withoutQuestion(b.source)) ||
    byQuestion(a, b)
  );
}

function byDueDay(a: Mistake, b: Mistake): number {
  return compareText(a.review?.dueOn ?? '', b.review?.dueOn ?? '') || asSat(a, b);
}

function firstOf(rows: readonly Mistake[], count: number, order: typeof asSat): Mistake[] {
  return count > 0 ? [...rows].sort(order).slice(0, count) : [];
}

/**
 * Mistakes that are under way come first, the longest overdue at the front; then new ones, newest first.
 * So after an import, neither they nor yesterday's mistakes wait behind the backlog.
 */
function inOrder(months: readonly MonthQueue[], count: number): Mistake[] {
  const underWay = months.flatMap((month) => month.underWay);
  return months.reduce(
    (queue, { fresh }) => queue.concat(firstOf(fresh, count - queue.length, asSat)),
    firstOf(underWay, count, byDueDay),
  );
}

/**
 * Gives the reader of one day's queue. It reads each month once, with no sorting or date parsing, so that start-up
 * is one pass and an answer costs one month. A new mistake is first due on the day after it was logged, and an
 * archived subject's mistakes rest.
 */
export function queueOn(
  today: Day,
  dayStartHour: number,
  subjects: Data['subjects'],
): (mistakes: Table<Mistake>, cap: number) => Queue {
  const todayStart = startOfDay(today, dayStartHour);
  const resting = allRows(subjects).flatMap(({ id, archived }) => (archived ? [id] : []));

  const readMonth = perObject((bucket: Bucket<Mistake>): MonthQueue => {
    const month = { answered: 0, underWay: [] as Mistake[], fresh: [] as Mistake[] };
    bucket.forEach((mistake) => {
      const { review } = mistake;
      if (review?.answeredOn === today) month.answered++;
      else if (mistake.resolved || resting.includes(mistake.subjectId)) return;
      else if (review && review.dueOn <= today) month.underWay.push(mistake);
      else if (!review && mistake.createdAt < todayStart) month.fresh.push(mistake);
    });
    return month;
  });

  return (mistakes, cap) => {
    const months = monthsWithin(mistakes, ALL_TIME).map(readMonth);
    const answered = months.reduce((sum, month) => sum + month.answered, 0);
    const due = months.reduce((sum, { underWay, fresh }) => sum + underWay.length + fresh.length, 0);
    const left = Math.min(due, Math.max(0, cap - answered));
    return { answered, left, capped: due > left, inOrder: () => inOrder(months, left) };
  };
}
