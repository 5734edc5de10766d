import * as v from 'valibot';

import { defineTable } from '../data/table';
import * as field from '../fields';

export type ExamProblem = 'scoreOverMax' | 'scoreNegative' | 'maxNotPositive' | 'paperNeedsSchoolAndYear';

const examRecord = v.pipe(
  v.object({
    id: field.id,
    kind: v.picklist(['mock', 'past']),
    date: field.day,
    /** A catalogue id, or a custom target's id. */
    schoolId: field.orNull(field.id),
    /** The 학년도 of a past paper. */
    year: field.orNull(field.wholeBetween(2000, 2999)),
    score: v.pipe(field.amount, v.minValue(0, field.refusal('scoreNegative'))),
    maxScore: v.pipe(field.amount, v.gtValue(0, field.refusal('maxNotPositive'))),
    subjectScores: field.numberById,
    subjectMax: field.numberById,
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
      (exam) => exam.kind === 'mock' || (exam.schoolId !== null && exam.year !== null),
      field.refusal('paperNeedsSchoolAndYear'),
    ),
    ['schoolId'],
  ),
);

export type ExamRecord = v.InferOutput<typeof examRecord>;

export const examTables = {
  examRecords: defineTable({
    schema: examRecord,
    references: {
      subjectScores: { table: 'subjects', onDelete: 'clear' },
      subjectMax: { table: 'subjects', onDelete: 'clear' },
    },
  }),
};
