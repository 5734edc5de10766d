import * as v from 'valibot';

import { defineTable } from '../data/table';
import * as field from '../fields';
import { entryYear, type FitProblem, maximum, percentileLine, points } from '../fit/schema';

export type ExamProblem =
  | FitProblem
  | 'scoreOverMax'
  | 'scoreNegative'
  | 'maxNotPositive'
  | 'paperNeedsSchoolAndYear'
  | 'paperYear'
  | 'dateInFuture'
  | 'scoresDontAddUp'
  | 'maximaDontAddUp';

const examRecord = v.pipe(
  v.object({
    id: field.id,
    kind: v.picklist(['mock', 'past']),
    date: field.day,
    /** A catalogue id, or a custom target's id. */
    schoolId: field.orNull(field.id),
    /** The 학년도 of a past paper. */
    year: field.orNull(entryYear),
    score: points,
    maxScore: maximum,
    subjectScores: v.pipe(
      field.numberById,
      v.check((scores) => Object.values(scores).every((score) => score >= 0), field.refusal('scoreNegative')),
    ),
    subjectMax: v.pipe(
      field.numberById,
      v.check((maxima) => Object.values(maxima).every((max) => max > 0), field.refusal('maxNotPositive')),
    ),
    /** Its total covers a subject that was deleted, so a subject left alone was not its only one. */
    lostSubject: field.flag,
    percentile: field.orNull(field.between(0, 100)),
    name: field.optionalTitle,
    minutes: field.orNull(field.wholeBetween(1, 1440)),
    leftOutOfFit: field.flag,
    /** Entry order, which settles exams of the same day. */
    order: field.order,
  }),
  v.forward(
    v.check((exam) => exam.score <= exam.maxScore, field.refusal('scoreOverMax')),
    ['score'],
  ),
  v.forward(
    v.check(
      ({ subjectScores, subjectMax }) =>
        Object.entries(subjectScores).every(
          ([id, score]) => score <= (field.numberFor(subjectMax, id) ?? score),
        ),
      field.refusal('scoreOverMax'),
    ),
    ['subjectScores'],
  ),
  v.forward(
    v.check(
      (exam) => exam.kind === 'mock' || (exam.schoolId !== null && exam.year !== null),
      field.refusal('paperNeedsSchoolAndYear'),
    ),
    ['schoolId'],
  ),
);

export type ExamRecord = v.InferOutput<typeof examRecord>;

export type ExamKind = ExamRecord['kind'];

export const examTables = {
  percentileLines: defineTable({ schema: percentileLine }),
  examRecords: defineTable({
    schema: examRecord,
    references: {
      subjectScores: { table: 'subjects', onDelete: 'clear' },
      subjectMax: { table: 'subjects', onDelete: 'clear' },
    },
  }),
};
