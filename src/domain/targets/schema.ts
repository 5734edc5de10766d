import * as v from 'valibot';

import { defineTable } from '../data/table';
import * as field from '../fields';
import { STREAMS, TRACKS, weights, yearlyStats } from '../fit/schema';

export type TargetProblem = 'endBeforeStart' | 'badCoordinates';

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

export const STATUSES = [
  'interested',
  'applied',
  'sat',
  'stage1',
  'offer',
  'waiting',
  'lateOffer',
  'rejected',
  'registered',
  'withdrawn',
] as const;

/** Its days and times are Korea's. */
const targetDate = v.pipe(
  v.object({
    id: field.orNull(field.id),
    label: field.optionalTitle,
    kind: v.picklist(DATE_KINDS),
    date: field.day,
    endDate: field.orNull(field.day),
    time: field.orNull(field.time),
    endTime: field.orNull(field.time),
  }),
  v.forward(
    v.check(({ date, endDate }) => (endDate ?? date) >= date, field.refusal('endBeforeStart')),
    ['endDate'],
  ),
  v.forward(
    v.check(
      ({ date, endDate, time, endTime }) => (endDate ?? date) > date || !time || !endTime || endTime >= time,
      field.refusal('endBeforeStart'),
    ),
    ['endTime'],
  ),
);

export type TargetDate = Omit<v.InferOutput<typeof targetDate>, 'id'> & { id: string };

/** A calendar event follows its date by id, so a date that arrives without one gets the same one each time. */
function withIds(dates: v.InferOutput<typeof targetDate>[]): TargetDate[] {
  const taken = new Set<string>();
  return dates.map((date, index) => {
    let id = date.id ?? `${date.kind}-${index}`;
    while (taken.has(id)) id = `${id}-${index}`;
    taken.add(id);
    return { ...date, id };
  });
}

const targetSchool = v.object({
  id: field.id,
  schoolId: field.orNull(field.id),
  customName: field.orNull(field.title),
  themeColor: field.colour,
  dates: v.nullish(v.pipe(v.array(targetDate), v.transform(withIds)), () => []),
  createdAt: field.instant,
  department: field.optionalTitle,
  yearlyStats,
  weights,
  track: field.orNull(v.picklist(TRACKS)),
  stream: field.orNull(v.picklist(STREAMS)),
  status: v.nullish(v.picklist(STATUSES), 'interested'),
  waitingNumber: field.orNull(field.wholeBetween(1, 9999)),
  applicantNumber: field.optionalTitle,
  /** In won. */
  fee: field.orNull(field.wholeBetween(0, 10_000_000)),
  // The student's own facts. Each stands in for the catalogue's, unless it is empty.
  guidelineUrl: field.orNull(field.link),
  admissionHomeUrl: field.orNull(field.link),
  eligibility: field.note,
  selection: field.note,
  examSiteName: field.optionalTitle,
  address: field.optionalTitle,
  lat: field.orNull(field.between(-90, 90)),
  lng: field.orNull(field.between(-180, 180)),
});

const checklistItem = v.object({
  id: field.id,
  targetSchoolId: field.id,
  text: field.title,
  done: field.flag,
  order: field.order,
  dueDate: field.orNull(field.day),
  dueTime: field.orNull(field.time),
  /** Something to take to the exam. */
  bring: field.flag,
});

export type DateKind = (typeof DATE_KINDS)[number];
export type TargetStatus = (typeof STATUSES)[number];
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
