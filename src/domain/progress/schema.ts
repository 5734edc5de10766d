import * as v from 'valibot';

import { defineTable } from '../data/table';
import * as field from '../fields';

export type ProgressProblem = 'tooDeep';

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
  pass: v.nullish(field.wholeBetween(1, 99), 1),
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
