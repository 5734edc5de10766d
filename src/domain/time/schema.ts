import * as v from 'valibot';

import { defineTable } from '../data/table';
import { monthOf } from '../day';
import * as field from '../fields';
import { LIMITS } from '../limits';

export type TimeProblem =
  'cellsTaken' | 'underOneBlock' | 'endBeforeStart' | 'stopOutsideStretch' | 'badGoal';

export const BLOCK_MINUTES = 10;
export const CELLS_PER_DAY = 144;
export const DAY_MINUTES = CELLS_PER_DAY * BLOCK_MINUTES;

const studySession = v.object({
  id: field.id,
  subjectId: field.id,
  start: field.instant,
  blocks: field.wholeBetween(1, CELLS_PER_DAY),
  note: field.orNull(field.text(LIMITS.note)),
  nodeId: field.orNull(field.id),
});

const timer = v.object({
  id: field.id,
  subjectId: field.id,
  /** Stretches of running time. The last has no end while the timer runs. */
  runs: v.array(v.object({ start: field.instant, end: field.orNull(field.instant) })),
});

export type StudySession = v.InferOutput<typeof studySession>;
export type Timer = v.InferOutput<typeof timer>;
export type Run = Timer['runs'][number];

export const timeTables = {
  studySessions: defineTable({
    schema: studySession,
    bucketOf: ({ start }) => monthOf(start),
    references: {
      subjectId: { table: 'subjects', onDelete: 'cascade' },
      nodeId: { table: 'progressNodes', onDelete: 'clear' },
    },
  }),
  timers: defineTable({
    schema: timer,
    references: { subjectId: { table: 'subjects', onDelete: 'cascade' } },
  }),
};
