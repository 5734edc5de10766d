import * as v from 'valibot';

import { defineTable } from '../data/table';
import * as field from '../fields';

const subject = v.object({
  id: field.id,
  name: field.title,
  colour: field.colour,
  order: field.order,
  archived: field.flag,
  collapsed: field.flag,
});

export type Subject = v.InferOutput<typeof subject>;

export const subjectTables = { subjects: defineTable({ schema: subject }) };
