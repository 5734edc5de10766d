import * as v from 'valibot';

import { defineTable } from '../data/table';
import * as field from '../fields';

export type ProgressProblem =
  | 'tooDeep'
  | 'insideItself'
  | 'parentInOtherSubject'
  | 'subjectArchived'
  | 'emptyOutline'
  | 'outlineLineTooLong'
  | 'outlineLineTooDeep'
  | 'tooManyAtOnce'
  | 'seriesNeedsNumber'
  | 'seriesRunsBackwards';

export const MAX_PASS = 99;
/** The most nodes that one paste or numbered series may add. */
export const MAX_AT_ONCE = 1000;

const progressNode = v.object({
  id: field.id,
  subjectId: field.id,
  parentId: field.orNull(field.id),
  title: field.title,
  done: field.flag,
  order: field.order,
  createdAt: field.instant,
  doneOn: field.orNull(field.day),
  outOfScope: field.flag,
  collapsed: field.flag,
  /** 회독: which time through this topic the student is on. */
  pass: v.nullish(field.wholeBetween(1, MAX_PASS), 1),
  /** Ticks that a new pass cleared. They keep the trend and the pace true. */
  earlierTicks: v.nullish(
    v.array(v.object({ doneOn: field.orNull(field.day), clearedOn: field.day })),
    () => [],
  ),
});

export type ProgressNode = v.InferOutput<typeof progressNode>;

export const progressTables = {
  progressNodes: defineTable({
    schema: progressNode,
    bucketOf: (node) => node.subjectId,
    references: {
      subjectId: { table: 'subjects', onDelete: 'cascade' },
      parentId: { table: 'progressNodes', onDelete: 'cascade' },
    },
  }),
};
