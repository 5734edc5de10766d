import type { Data } from '../data/data';
import { activeSubjects } from '../subjects/subjects';
import { newestFirst } from './newest-first';

const QUESTION_NUMBER = /(?:\d+(?:-\d+)?\s*번|(?:#|\bq\.?|\bno\.)\s*\d+(?:-\d+)?)$/i;

/** The book or paper that a source names, without its question: `2024 한양대 12번` gives `2024 한양대`. */
export function withoutQuestion(source: string): string {
  return source.replace(QUESTION_NUMBER, '').replace(/[\s,·]+$/, '');
}

/** A question number as typed, less the `번` or `Q` that the source will give it again. */
export function readQuestion(typed: string): string {
  return typed
    .normalize('NFKC')
    .trim()
    .replace(/^(?:#|q\.?|no\.)\s*|\s*번$/gi, '');
}

export interface LastUsed {
  readonly subjectId: string | null;
  readonly nodeId: string | null;
  readonly source: string;
}

/** Where the next mistake is likely from: wherever the last one was, in the given subject if there is one. */
export function lastUsed(data: Data, subjectId: string | null): LastUsed {
  const subjectIds = subjectId === null ? activeSubjects(data).map(({ id }) => id) : [subjectId];
  const [last] = newestFirst(data.mistakes, {
    limit: 1,
    test: (mistake) => subjectIds.includes(mistake.subjectId),
  });
  return {
    subjectId: last?.subjectId ?? subjectIds[0] ?? null,
    // A workbook stays on one type for pages, but an exam paper does not.
    nodeId: last?.examId === null ? last.nodeId : null,
    source: withoutQuestion(last?.source ?? ''),
  };
}
