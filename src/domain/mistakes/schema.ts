import * as v from 'valibot';

import { defineTable } from '../data/table';
import { monthOf } from '../day';
import * as field from '../fields';
import { LIMITS } from '../limits';
import { cleanText, fitsLength } from '../text';

export type MistakeProblem =
  | 'reasonLength'
  | 'duplicateReason'
  | 'reasonInUse'
  | 'subjectNeeded'
  | 'reasonNeeded'
  | 'ofAnotherSubject'
  | 'pointsNotPositive'
  | 'questionNeedsReason';

export const SOLVES_TO_RESOLVE = 3;

const mistakeReason = v.object({
  id: field.id,
  /** Null for a reason that all subjects share. */
  subjectId: field.orNull(field.id),
  label: v.pipe(
    v.string(),
    v.transform(cleanText),
    v.check((label) => label !== '' && fitsLength(label, LIMITS.reasonLabel), field.refusal('reasonLength')),
  ),
});

const review = v.object({
  answeredOn: field.day,
  dueOn: field.day,
  /** Solves in a row. */
  streak: field.wholeBetween(0, SOLVES_TO_RESOLVE),
  /** The FSRS memory state, within the model's own bounds. */
  stability: field.between(0.001, 36_500),
  difficulty: field.between(1, 10),
});

const mistake = v.object({
  id: field.id,
  subjectId: field.id,
  nodeId: field.orNull(field.id),
  reasonId: field.id,
  source: field.optionalTitle,
  note: field.note,
  resolved: field.flag,
  createdAt: field.instant,
  /** The paper that it was made on, when it was logged in a paper review. */
  examId: field.orNull(field.id),
  /** Null until it is first re-solved. */
  review: field.orNull(review),
});

export type MistakeReason = v.InferOutput<typeof mistakeReason>;
export type Mistake = v.InferOutput<typeof mistake>;

export const mistakeTables = {
  mistakeReasons: defineTable({
    schema: mistakeReason,
    references: { subjectId: { table: 'subjects', onDelete: 'cascade' } },
  }),
  mistakes: defineTable({
    schema: mistake,
    bucketOf: ({ createdAt }) => monthOf(createdAt),
    references: {
      subjectId: { table: 'subjects', onDelete: 'cascade' },
      nodeId: { table: 'progressNodes', onDelete: 'clear' },
      reasonId: { table: 'mistakeReasons', onDelete: 'refuse' },
      examId: { table: 'examRecords', onDelete: 'clear' },
    },
  }),
};
