import type { Data } from '@/domain/data/data';
import { type Day, readDay } from '@/domain/day';
import type { ScoreEntry, SubjectEntry } from '@/domain/exams/entry';
import { latestPaperYear } from '@/domain/exams/papers';
import { examsInOrder, subjectResult } from '@/domain/exams/records';
import type { ExamKind, ExamRecord } from '@/domain/exams/schema';
import { numberFor } from '@/domain/fields';
import type { Profile } from '@/domain/fit/lines';
import { readNumber } from '@/domain/numbers';
import { settingsOf } from '@/domain/settings/settings';
import { allSubjects } from '@/domain/subjects/subjects';

export const USUAL_MAX = 100;

/** The score form, as typed. */
export interface ScoreValues {
  kind: ExamKind;
  date: string;
  schoolId: string | null;
  year: string;
  score: string;
  maxScore: string;
  percentile: string;
  minutes: string;
  name: string;
  leftOutOfFit: boolean;
  subjects: { subjectId: string; name: string; score: string; max: string }[];
  profile: Profile;
}

/** What is known of a new score before the form opens. */
export interface ScoreStart {
  readonly kind: ExamKind;
  readonly schoolId?: string;
  readonly year?: number;
  readonly bySubject?: boolean;
}

/** Latest first: the exams that a new one takes its defaults from. */
export function examsLike(data: Data, { kind, schoolId }: ScoreStart): ExamRecord[] {
  return examsInOrder(data.examRecords)
    .filter((exam) => exam.kind === kind && exam.schoolId === (schoolId ?? exam.schoolId))
    .reverse();
}

export function usualMax(data: Data, start: ScoreStart): string {
  return String(examsLike(data, start)[0]?.maxScore ?? USUAL_MAX);
}

const typed = (value: number | null | undefined): string => String(value ?? '');

export function startingValues(
  data: Data,
  start: ScoreStart,
  exam: ExamRecord | undefined,
  today: Day,
): ScoreValues {
  const earlier = examsLike(data, start);
  const [lastPaper] = examsLike(data, { kind: 'past' });
  const { track, stream } = settingsOf(data);
  const lastMax = (id: string): number => {
    const last = earlier.find((other) => subjectResult(other, id));
    return (last && subjectResult(last, id)?.max) ?? USUAL_MAX;
  };

  return {
    kind: start.kind,
    date: exam?.date ?? today,
    schoolId: exam?.schoolId ?? start.schoolId ?? lastPaper?.schoolId ?? null,
    year: typed(exam?.year ?? start.year ?? latestPaperYear(today)),
    score: typed(exam?.score),
    maxScore: exam ? typed(exam.maxScore) : usualMax(data, start),
    percentile: typed(exam?.percentile),
    minutes: typed(exam?.minutes),
    name: exam?.name ?? '',
    leftOutOfFit: exam?.leftOutOfFit ?? false,
    subjects: allSubjects(data).flatMap(({ id, name, archived }) => {
      const score = exam && numberFor(exam.subjectScores, id);
      if (archived && score === undefined) return [];
      const max = exam && score !== undefined ? numberFor(exam.subjectMax, id) : lastMax(id);
      return [{ subjectId: id, name, score: typed(score), max: typed(max) }];
    }),
    profile: { track, stream },
  };
}

export function readSubjects(subjects: ScoreValues['subjects']): SubjectEntry[] {
  return subjects.map(({ subjectId, score, max }) => ({
    subjectId,
    score: readNumber(score),
    max: readNumber(max),
  }));
}

export function readEntry({ kind, date, schoolId, name, leftOutOfFit, ...values }: ScoreValues): ScoreEntry {
  return {
    kind,
    date: readDay(date) ?? date,
    schoolId,
    name,
    leftOutOfFit,
    year: readNumber(values.year),
    score: readNumber(values.score),
    maxScore: readNumber(values.maxScore),
    percentile: readNumber(values.percentile),
    minutes: readNumber(values.minutes),
    subjects: readSubjects(values.subjects),
  };
}
