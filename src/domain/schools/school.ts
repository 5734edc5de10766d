import * as v from 'valibot';

import * as field from '../fields';
import { entryYear, yearlyStat } from '../fit/schema';
import { LIMITS } from '../limits';
import { DATE_KINDS } from '../targets/schema';

/** A fact from one 학년도's guideline, in both languages. */
const datedNote = { year: entryYear, ko: field.text(LIMITS.note), en: field.text(LIMITS.note) };
const papers = v.nullable(v.array(field.title));

const schedule = v.strictObject({
  year: entryYear,
  dates: v.array(
    v.strictObject({
      kind: v.picklist(DATE_KINDS),
      /** Only where the kind's own name would not say enough. */
      label: v.optional(field.title),
      date: field.day,
      endDate: v.optional(field.day),
      time: v.optional(field.time),
      endTime: v.optional(field.time),
    }),
  ),
});

/** A catalogue entry. Null means unknown. */
export const schoolSchema = v.strictObject({
  id: field.id,
  name: field.title,
  nameEn: field.title,
  shortNameEn: field.title,
  /** The first is the everyday short name. */
  aliases: v.pipe(v.array(field.title), v.nonEmpty()),
  themeColor: field.colour,
  address: field.title,
  campusName: v.nullable(field.title),
  lat: field.between(-90, 90),
  lng: field.between(-180, 180),
  guidelineUrl: field.link,
  admissionHomeUrl: v.nullable(field.link),
  selection: v.nullable(
    v.strictObject({
      ...datedNote,
      writtenExam: v.nullable(v.strictObject({ humanities: papers, science: papers })),
    }),
  ),
  eligibility: v.nullable(v.strictObject(datedNote)),
  examSiteNote: v.nullable(v.strictObject(datedNote)),
  schedules: v.array(schedule),
  yearlyStats: v.array(yearlyStat),
  updatedAt: field.day,
});

export type School = v.InferOutput<typeof schoolSchema>;
export type DatedNote = NonNullable<School['eligibility']>;
export type Schedule = v.InferOutput<typeof schedule>;
