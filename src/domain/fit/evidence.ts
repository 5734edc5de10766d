import { perObject, type Table } from '../data/table';
import { mocksInOrder, type Result, subjectResults } from '../exams/records';
import type { ExamRecord } from '../exams/schema';
import { RESULTS_USED } from './reading';

/** The latest mocks that count towards fit, each list oldest first. All schools share it. */
export interface MockEvidence {
  readonly latest: readonly ExamRecord[];
  readonly bySubject: ReadonlyMap<string, readonly Result[]>;
  readonly withPercentile: readonly ExamRecord[];
}

export const mockEvidence = perObject((table: Table<ExamRecord>): MockEvidence => {
  const mocks = mocksInOrder(table).filter(({ leftOutOfFit }) => !leftOutOfFit);
  const bySubject = new Map<string, Result[]>();
  for (const mock of [...mocks].reverse()) {
    for (const [subjectId, result] of subjectResults(mock)) {
      const later = bySubject.get(subjectId) ?? [];
      if (later.length < RESULTS_USED) bySubject.set(subjectId, [result, ...later]);
    }
  }
  return {
    latest: mocks.slice(-RESULTS_USED),
    bySubject,
    withPercentile: mocks.filter(({ percentile }) => percentile !== null).slice(-RESULTS_USED),
  };
});
