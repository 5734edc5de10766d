import type { Table } from '../data/table';
import { addDays, addMonths, type Day, dayRange, daysOfMonth, monthOf, weekStart } from '../day';
import type { StudySession } from './schema';
import { minutesOnDay } from './totals';

export type PeriodUnit = 'week' | 'month';

/** From one day to another, both included. */
export interface Period {
  readonly from: Day;
  readonly to: Day;
}

export function periodAround(day: Day, unit: PeriodUnit): Period {
  if (unit === 'week') return { from: weekStart(day), to: addDays(weekStart(day), 6) };
  return { from: `${monthOf(day)}-01`, to: daysOfMonth(monthOf(day)).at(-1) ?? day };
}

/** A day in the period that lies some weeks or months away. */
export function stepPeriod(day: Day, unit: PeriodUnit, count: number): Day {
  return unit === 'week' ? addDays(day, 7 * count) : `${addMonths(monthOf(day), count)}-01`;
}

/** A week's days, or a month's weeks cut at its ends. */
export function partsOf({ from, to }: Period, unit: PeriodUnit): Period[] {
  const days = dayRange(from, to);
  if (unit === 'week') return days.map((day) => ({ from: day, to: day }));
  return days
    .filter((day) => day === from || day === weekStart(day))
    .map((day) => {
      const sunday = periodAround(day, 'week').to;
      return { from: day, to: sunday < to ? sunday : to };
    });
}

export interface PeriodSummary {
  readonly minutes: number;
  readonly daysStudied: number;
  /** Over the days studied, so that days off and days to come do not dilute it. */
  readonly averageMinutes: number;
  readonly daysAtGoal: number;
}

export function summarise(
  table: Table<StudySession>,
  { from, to }: Period,
  dayStartHour: number,
  goalMinutes: number | null,
): PeriodSummary {
  const totals = dayRange(from, to)
    .map((day) => minutesOnDay(table, day, dayStartHour))
    .filter((total) => total > 0);
  const minutes = totals.reduce((sum, total) => sum + total, 0);
  return {
    minutes,
    daysStudied: totals.length,
    averageMinutes: Math.round(minutes / Math.max(1, totals.length)),
    daysAtGoal: totals.filter((total) => goalMinutes !== null && total >= goalMinutes).length,
  };
}
