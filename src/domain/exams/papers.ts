import { group, max } from 'd3-array';

import { byOrder } from '../data/order';
import { perObject, type Table } from '../data/table';
import type { Day } from '../day';
import { examsInOrder } from './records';
import type { ExamRecord } from './schema';

export type Paper = ExamRecord & { readonly schoolId: string; readonly year: number };
/** One school's papers by 학년도, each as its attempts in order. */
export type Attempts = ReadonlyMap<number, readonly Paper[]>;

export function isPaper(exam: ExamRecord): exam is Paper {
  return exam.kind === 'past';
}

/** Schools, and each school's years, come in the order of their first attempts. */
export const papersBySchool = perObject((table: Table<ExamRecord>): ReadonlyMap<string, Attempts> =>
  group(
    examsInOrder(table).filter(isPaper),
    ({ schoolId }) => schoolId,
    ({ year }) => year,
  ),
);

export function attemptsAt(table: Table<ExamRecord>, schoolId: string, year: number): readonly Paper[] {
  return papersBySchool(table).get(schoolId)?.get(year) ?? [];
}

/** When a school's papers were last worked on, in epoch milliseconds, or 0 for never. */
export function lastSat(papers: Attempts | undefined): number {
  const latest = max(papers?.values() ?? [], (attempts) => attempts.at(-1)?.date);
  return latest === undefined ? 0 : Date.parse(latest);
}

/** The exams of December belong to the next 학년도. */
export function latestPaperYear(today: Day): number {
  return Number(today.slice(0, 4)) + (today.slice(5, 7) === '12' ? 1 : 0);
}

/** Which attempt a paper sat on this day would be, leaving aside the record that is being edited. */
export function attemptNumber(attempts: readonly Paper[], date: Day, stored?: ExamRecord): number {
  const comesFirst = (other: Paper): boolean =>
    other.date === date ? !stored || byOrder(other, stored) < 0 : other.date < date;
  return attempts.filter((other) => other.id !== stored?.id && comesFirst(other)).length + 1;
}
