import { greatest } from 'd3-array';

import { byOrder, compareText } from '../data/order';
import { allRows, perObject, type Table } from '../data/table';
import { type Day, daysBetween } from '../day';
import { numberFor } from '../fields';
import type { ExamRecord } from './schema';

/** A total or one subject's score, with the exam that it is from. */
export interface Result {
  readonly exam: ExamRecord;
  readonly score: number;
  readonly max: number;
}

/** Oldest first; those of one day in entry order. */
export const examsInOrder = perObject((table: Table<ExamRecord>): readonly ExamRecord[] =>
  [...allRows(table)].sort((a, b) => compareText(a.date, b.date) || byOrder(a, b)),
);

export const lastEntered = perObject((table: Table<ExamRecord>): ExamRecord | undefined =>
  greatest(allRows(table), byOrder),
);

export const mocksInOrder = perObject((table: Table<ExamRecord>): readonly ExamRecord[] =>
  examsInOrder(table).filter(({ kind }) => kind === 'mock'),
);

/** Tomorrow does not count: it has already come for a student who starts the day late, or is west of Korea. */
export function isAhead(date: Day, today: Day): boolean {
  return date > today && daysBetween(today, date) > 1;
}

export function totalOf(exam: ExamRecord): Result {
  return { exam, score: exam.score, max: exam.maxScore };
}

export function percentOf({ score, max }: Pick<Result, 'score' | 'max'>): number {
  return (100 * score) / max;
}

/** A subject's score, if it has a maximum: its own, or the exam's for its only subject. */
export function subjectResult(exam: ExamRecord, subjectId: string): Result | null {
  const score = numberFor(exam.subjectScores, subjectId);
  if (score === undefined) return null;
  const max =
    numberFor(exam.subjectMax, subjectId) ??
    (Object.keys(exam.subjectScores).length === 1 && !exam.lostSubject ? exam.maxScore : null);
  // Stored rows need not add up, so a lone score can even be over the exam's maximum.
  return max !== null && score <= max ? { exam, score, max } : null;
}
