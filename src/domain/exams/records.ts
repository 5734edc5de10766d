import { byOrder, compareText } from '../data/order';
import { allRows, perObject, type Table } from '../data/table';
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

export const mocksInOrder = perObject((table: Table<ExamRecord>): readonly ExamRecord[] =>
  examsInOrder(table).filter(({ kind }) => kind === 'mock'),
);

export function totalOf(exam: ExamRecord): Result {
  return { exam, score: exam.score, max: exam.maxScore };
}

export function percentOf({ score, max }: Pick<Result, 'score' | 'max'>): number {
  return (100 * score) / max;
}

/** The subject scores that have a maximum: their own, or the exam's for its only subject. */
export const subjectResults = perObject((exam: ExamRecord): ReadonlyMap<string, Result> => {
  const scores = Object.entries(exam.subjectScores);
  const results = new Map<string, Result>();
  for (const [subjectId, score] of scores) {
    // A lone score under the total is what is left after another subject was deleted.
    const isWholeExam = scores.length === 1 && score >= exam.score && score <= exam.maxScore;
    const max = numberFor(exam.subjectMax, subjectId) ?? (isWholeExam ? exam.maxScore : undefined);
    if (max !== undefined) results.set(subjectId, { exam, score, max });
  }
  return results;
});
