import { group, sum } from 'd3-array';

import { addDays, addMonths, type Day, monthOf, weekStart } from '../day';
import { percentOf, subjectResults, totalOf } from './records';
import type { ExamRecord } from './schema';

export const PERIODS = ['day', 'week', 'month'] as const;
export type Period = (typeof PERIODS)[number];
export type Measure = 'total' | 'percentile' | { readonly subjectId: string };

export interface TrendPoint {
  /** The period's first day. */
  readonly start: Day;
  /** Null for a period with no score. */
  readonly value: number | null;
  readonly count: number;
}

interface Calendar {
  startOf(day: Day): Day;
  before(start: Day): Day;
  /** How many periods stay apart on a small phone. */
  readonly pageLength: number;
}

const CALENDARS: Record<Period, Calendar> = {
  day: { startOf: (day) => day, before: (start) => addDays(start, -1), pageLength: 45 },
  week: { startOf: weekStart, before: (start) => addDays(start, -7), pageLength: 30 },
  month: {
    startOf: (day) => `${monthOf(day)}-01`,
    before: (start) => `${addMonths(monthOf(start), -1)}-01`,
    pageLength: 24,
  },
};

/** A percent of the maximum, or the percentile. */
export function measured(exam: ExamRecord, measure: Measure): number | null {
  if (measure === 'percentile') return exam.percentile;
  const result = measure === 'total' ? totalOf(exam) : subjectResults(exam).get(measure.subjectId);
  return result ? percentOf(result) : null;
}

/**
 * One page of the mean of each period, oldest first. It ends at the last score up to `until`, and
 * `earlier` is the `until` of the page before it. The mocks must be in order.
 */
export function trendPage(
  mocks: readonly ExamRecord[],
  measure: Measure,
  period: Period,
  until: Day | null = null,
): { points: TrendPoint[]; earlier: Day | null } {
  const { startOf, before, pageLength } = CALENDARS[period];
  const scored = mocks.filter(
    (exam) => measured(exam, measure) !== null && exam.date <= (until ?? exam.date),
  );
  const [first, last] = [scored[0], scored.at(-1)];
  if (!first || !last) return { points: [], earlier: null };

  const firstStart = startOf(first.date);
  const starts: Day[] = [];
  for (
    let start = startOf(last.date);
    start >= firstStart && starts.length < pageLength;
    start = before(start)
  ) {
    starts.unshift(start);
  }
  const firstShown = scored.findIndex(({ date }) => date >= (starts[0] ?? date));
  const byPeriod = group(scored.slice(firstShown), ({ date }) => startOf(date));
  return {
    points: starts.map((start) => {
      const exams = byPeriod.get(start) ?? [];
      const total = sum(exams, (exam) => measured(exam, measure));
      return { start, value: exams.length > 0 ? total / exams.length : null, count: exams.length };
    }),
    earlier: scored[firstShown - 1]?.date ?? null,
  };
}

/** The finest period in which the latest scores mostly join up: monthly mocks would be stray dots by day. */
export function clearestPeriod(mocks: readonly ExamRecord[]): Period {
  const joinsUp = (period: Period): boolean => {
    const { points } = trendPage(mocks, 'total', period);
    return points.filter(({ count }) => count > 0).length >= 0.7 * points.length;
  };
  return PERIODS.find(joinsUp) ?? 'month';
}
