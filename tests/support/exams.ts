import type { RowInput } from '@/domain/data/data';

type Exam = RowInput<'examRecords'>;
type Target = RowInput<'targetSchools'>;

let serial = 0;

export function mock(date: string, score: number, more: Partial<Exam> = {}): Exam {
  return { id: `exam-${++serial}`, kind: 'mock', date, score, maxScore: 100, order: serial, ...more };
}

/** A mock of one subject, out of 100. */
export function subjectMock(date: string, subjectId: string, score: number): Exam {
  return mock(date, score, { subjectScores: { [subjectId]: score } });
}

export function paper(date: string, year: number, score: number, more: Partial<Exam> = {}): Exam {
  return mock(date, score, { kind: 'past', schoolId: 'hanyang', year, ...more });
}

export function stat(year: number, meanScore: number, sdScore: number | null, maxScore = 100) {
  return { year, meanScore, sdScore, maxScore };
}

export function target(schoolId: string, more: Partial<Target> = {}): Target {
  return {
    id: `target-${schoolId}`,
    schoolId,
    themeColor: '#003C71',
    createdAt: '2026-03-02T09:00:00+09:00',
    ...more,
  };
}

export const THREE_EIGHTIES = [mock('2026-10-01', 80), mock('2026-10-15', 80), mock('2026-11-01', 80)];
