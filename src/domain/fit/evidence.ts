import { perObject, type Table } from '../data/table';
import { mocksInOrder, type Result, subjectResult } from '../exams/records';
import type { ExamRecord } from '../exams/schema';
import { RESULTS_USED } from './reading';

/** The latest mocks that count towards fit, each list oldest first. All schools share it. */
export interface MockEvidence {
  readonly latest: readonly ExamRecord[];
  readonly withPercentile: readonly ExamRecord[];
  ofSubject(subjectId: string): readonly Result[];
}

export const mockEvidence = perObject((table: Table<ExamRecord>): MockEvidence => {
  const mocks = mocksInOrder(table);
  // Read from the end, so that a long history costs nothing.
  const lastFew = <Item>(read: (mock: ExamRecord) => Item | null): Item[] => {
    const items: Item[] = [];
    for (let index = mocks.length - 1; index >= 0 && items.length < RESULTS_USED; index--) {
      const mock = mocks[index] as ExamRecord;
      const item = mock.leftOutOfFit ? null : read(mock);
      if (item !== null) items.unshift(item);
    }
    return items;
  };
  const bySubject = new Map<string, Result[]>();
  return {
    latest: lastFew((mock) => mock),
    withPercentile: lastFew((mock) => (mock.percentile === null ? null : mock)),
    ofSubject: (id) => {
      const results = bySubject.get(id) ?? lastFew((mock) => subjectResult(mock, id));
      bySubject.set(id, results);
      return results;
    },
  };
});
