import * as v from 'valibot';

import { defineTable } from '../data/table';
import { monthOf } from '../day';
import * as field from '../fields';

export type TaskProblem = 'noWeekday';

const task = v.object({
  id: field.id,
  date: field.day,
  /** Empty for the default area, whose name follows the language. */
  subArea: field.optionalTitle,
  title: field.title,
  done: field.flag,
  order: field.order,
  nodeId: field.orNull(field.id),
});

export type Task = v.InferOutput<typeof task>;

export const taskTables = {
  tasks: defineTable({
    schema: task,
    bucketOf: ({ date }) => monthOf(date),
    references: { nodeId: { table: 'progressNodes', onDelete: 'clear' } },
  }),
};
