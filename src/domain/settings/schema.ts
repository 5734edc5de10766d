import * as v from 'valibot';

import { defineTable } from '../data/table';
import * as field from '../fields';
import { STREAMS, TRACKS } from '../fit/schema';

export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const SETTINGS_ID = 'settings';

const settings = v.object({
  id: v.literal(SETTINGS_ID),
  language: v.nullish(v.picklist(['system', ...LANGUAGES]), 'system'),
  theme: v.nullish(v.picklist(['system', 'light', 'dark']), 'system'),
  dayStartHour: v.nullish(field.wholeBetween(0, 6), 0),
  dailyGoalMinutes: field.orNull(field.wholeBetween(10, 1440)),
  keepAwake: field.flag,
  lastSubjectId: field.orNull(field.id),
  dailyReviewCap: v.nullish(field.wholeBetween(1, 200), 20),
  track: field.orNull(v.picklist(TRACKS)),
  stream: field.orNull(v.picklist(STREAMS)),
  mapTilesAllowed: field.flag,
});

export type Settings = v.InferOutput<typeof settings>;

export const DEFAULT_SETTINGS: Settings = v.parse(settings, { id: SETTINGS_ID });

export const settingsTables = {
  settings: defineTable({
    schema: settings,
    references: { lastSubjectId: { table: 'subjects', onDelete: 'clear' } },
  }),
};
