import type { Data } from '@/domain/data/data';
import { readDay } from '@/domain/day';
import { examsInOrder } from '@/domain/exams/records';
import type { ExamRecord } from '@/domain/exams/schema';
import { lastUsed } from '@/domain/mistakes/source';
import { readNumber } from '@/domain/numbers';
import type { Paper } from '@/domain/review/save-review';

/** The fields behind "Points, penalty and date". */
export const OPTION_FIELDS = ['points', 'maxScore', 'penalty', 'minutes', 'percentile', 'date'] as const;

export interface PaperValues
  extends
    Pick<ExamRecord, 'kind' | 'schoolId' | 'year' | 'name'>,
    Pick<Paper, 'subjectId' | 'mixed'>,
    Record<(typeof OPTION_FIELDS)[number] | 'questionCount', string> {}

/** The kind can come from a link, so it may be anything. */
export function startingValues(data: Data, today: string, kind: string | undefined): PaperValues {
  return {
    kind: kind === 'mock' || kind === 'past' ? kind : (examsInOrder(data.examRecords).at(-1)?.kind ?? 'past'),
    schoolId: null,
    year: null,
    name: '',
    subjectId: lastUsed(data, null).subjectId,
    mixed: false,
    questionCount: '40',
    points: '',
    maxScore: '',
    penalty: '',
    minutes: '',
    percentile: '',
    date: today,
  };
}

export function readPaper(values: PaperValues): Paper {
  return {
    ...values,
    questionCount: readNumber(values.questionCount),
    points: readNumber(values.points),
    maxScore: readNumber(values.maxScore),
    penalty: readNumber(values.penalty),
    minutes: readNumber(values.minutes),
    percentile: readNumber(values.percentile),
    date: readDay(values.date) ?? values.date,
  };
}
