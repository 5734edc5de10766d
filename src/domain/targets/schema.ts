import * as v from 'valibot';

import { defineTable } from '../data/table';
import * as field from '../fields';
import { STREAMS, TRACKS, yearlyStat } from '../fit/schema';

export type TargetProblem = 'endBeforeStart';

export const DATE_KINDS = [
  'apply',
  'exam',
  'stage1',
  'documents',
  'interview',
  'first',
  'extra',
  'register',
] as const;

const targetDate = v.object({
  label: field.optionalTitle,
  kind: v.picklist(DATE_KINDS),
  date: field.day,
  endDate: field.orNull(field.day),
  time: field.orNull(field.time),
  endTime: field.orNull(field.time),
});

const targetSchool = v.object({
  id: field.id,
  schoolId: field.orNull(field.id),
  customName: field.orNull(field.title),
  themeColor: field.colour,
  dates: v.nullish(v.array(targetDate), () => []),
  createdAt: field.instant,
  department: field.optionalTitle,
  yearlyStats: v.nullish(v.array(yearlyStat), () => []),
  weights: field.numberById,
  track: field.orNull(v.picklist(TRACKS)),
  stream: field.orNull(v.picklist(STREAMS)),
});

const checklistItem = v.object({
  id: field.id,
  targetSchoolId: field.id,
  text: field.title,
  done: field.flag,
  order: field.order,
});

export type TargetDate = v.InferOutput<typeof targetDate>;
export type TargetSchool = v.InferOutput<typeof targetSchool>;
export type ChecklistItem = v.InferOutput<typeof checklistItem>;

export const targetTables = {
  targetSchools: defineTable({
    schema: targetSchool,
    references: { weights: { table: 'subjects', onDelete: 'clear' } },
  }),
  checklistItems: defineTable({
    schema: checklistItem,
    references: { targetSchoolId: { table: 'targetSchools', onDelete: 'cascade' } },
  }),
};
