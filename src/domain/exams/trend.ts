import { bisector } from 'd3-array';

import { addDays, addMonths, type Day, monthOf, weekStart } from '../day';
import { percentOf, subjectResult, totalOf } from './records';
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
  const result = measure === 'total' ? totalOf(exam) : subjectResult(exam, measure.subjectId);
  return result ? percentOf(result) : null;
}

const byDate = bisector(({ date }: ExamRecord) => date);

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
  // Read from the end, so that only the page's own scores are visited.
  let index = until === null ? mocks.length : byDate.right(mocks, until);
  const previous = (): { date: Day; value: number } | null => {
    while (index > 0) {
      const exam = mocks[--index] as ExamRecord;
      const value = measured(exam, measure);
      if (value !== null) return { date: exam.date, value };
    }
    return null;
  };

  const points: TrendPoint[] = [];
  let score = previous();
  while (score && points.length < pageLength) {
    const start = points[0] ? before(points[0].start) : startOf(score.date);
    let [total, count] = [0, 0];
    for (; score && score.date >= start; score = previous()) {
      total += score.value;
      count++;
    }
    points.unshift({ start, value: count > 0 ? total / count : null, count });
  }
  return { points, earlier: score?.date ?? null };
}

/** The finest period in which the latest scores mostly join up: monthly mocks would be stray dots by day. */
export function clearestPeriod(mocks: readonly ExamRecord[]): Period {
  const joinsUp = (period: Period): boolean => {
    const { points } = trendPage(mocks, 'total', period);
    return points.filter(({ count }) => count > 0).length >= 0.7 * points.length;
  };
  return PERIODS.find(joinsUp) ?? 'month';
}
