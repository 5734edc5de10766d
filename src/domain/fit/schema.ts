import * as v from 'valibot';

import * as field from '../fields';

export const TRACKS = ['general', 'graduate'] as const;
export const STREAMS = ['humanities', 'science'] as const;
export type Track = (typeof TRACKS)[number];
export type Stream = (typeof STREAMS)[number];

/** How a school's admitted students scored on one year's paper. */
export const yearlyStat = v.object({
  year: field.wholeBetween(2000, 2999),
  meanScore: field.amount,
  sdScore: field.orNull(field.amount),
  maxScore: v.pipe(field.amount, v.gtValue(0, field.refusal('maxNotPositive'))),
});

export type YearlyStat = v.InferOutput<typeof yearlyStat>;
