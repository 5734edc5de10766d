import * as v from 'valibot';

import { defineTable } from '../data/table';
import { monthOf } from '../day';
import * as field from '../fields';
import { LIMITS } from '../limits';
import { cleanText, fitsLength } from '../text';

export type MistakeProblem = 'reasonLength' | 'duplicateReason' | 'reasonInUse';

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
