import * as v from 'valibot';

import { defineTable } from '../data/table';
import { monthOf } from '../day';
import * as field from '../fields';

export type TaskProblem = 'noWeekday' | 'alreadyPlanned';

const task = v.object({
  id: field.id,
  date: field.day,
  /** Empty for the default area, whose name follows the language. */
  subArea: field.optionalTitle,
  title: field.title,
  done: field.flag,
  order: field.order,
  nodeId: field.orNull(field.id),
  /** Its tick is what ticked the leaf, so unticking it cannot undo earlier progress. */
  tickedLeaf: field.flag,
  routineId: field.orNull(field.id),
});

const routine = v.object({
  id: field.id,
  title: field.title,
  subArea: field.optionalTitle,
  /** 0 is Monday. */
  weekdays: v.pipe(v.array(field.wholeBetween(0, 6)), v.nonEmpty(field.refusal('noWeekday'))),
  from: field.day,
  /** A routine that was edited or deleted ends and stays, to keep showing on its past days. */
  until: field.orNull(field.day),
  order: field.order,
});

/** A day on which a routine's task was deleted or moved away. */
const routineSkip = v.object({ id: field.id, routineId: field.id, date: field.day });

export type Task = v.InferOutput<typeof task>;
export type Routine = v.InferOutput<typeof routine>;

export const taskTables = {
  tasks: defineTable({
    schema: task,
    bucketOf: ({ date }) => monthOf(date),
    references: {
      nodeId: { table: 'progressNodes', onDelete: 'clear' },
      routineId: { table: 'routines', onDelete: 'clear' },
    },
  }),
  routines: defineTable({ schema: routine }),
  routineSkips: defineTable({
    schema: routineSkip,
    bucketOf: ({ date }) => monthOf(date),
    references: { routineId: { table: 'routines', onDelete: 'cascade' } },
  }),
};
