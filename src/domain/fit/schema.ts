import * as v from 'valibot';

import * as field from '../fields';

export type FitProblem =
  'meanOverMax' | 'sdNegative' | 'duplicateYear' | 'weightNegative' | 'cutNotBelowMean';

export const TRACKS = ['general', 'graduate'] as const;
export const STREAMS = ['humanities', 'science'] as const;
export type Track = (typeof TRACKS)[number];
export type Stream = (typeof STREAMS)[number];

/** The earliest 학년도 that a paper or a school's figures can have. */
export const FIRST_YEAR = 2000;

export const entryYear = field.wholeBetween(FIRST_YEAR, 2999);
export const points = v.pipe(field.amount, v.minValue(0, field.refusal('scoreNegative')));
export const maximum = v.pipe(field.amount, v.gtValue(0, field.refusal('maxNotPositive')));

/** How a school's admitted students scored on one year's paper. */
export const yearlyStat = v.pipe(
  v.object({
    year: entryYear,
    meanScore: points,
    sdScore: field.orNull(v.pipe(field.amount, v.minValue(0, field.refusal('sdNegative')))),
    maxScore: maximum,
    /** The SD was worked out from a cut-off score, not reported. */
    sdEstimated: v.nullish(v.boolean()),
  }),
  v.forward(
    v.check((stat) => stat.meanScore <= stat.maxScore, field.refusal('meanOverMax')),
    ['meanScore'],
  ),
);

export const yearlyStats = v.nullish(
  v.pipe(
    v.array(yearlyStat),
    v.check(
      (stats) => new Set(stats.map(({ year }) => year)).size === stats.length,
      field.refusal('duplicateYear'),
    ),
  ),
  () => [],
);

/** How much each subject counts, as a ratio: 40:60 and 2:3 are the same. */
export const weights = v.pipe(
  field.numberById,
  v.check((ratio) => Object.values(ratio).every((weight) => weight >= 0), field.refusal('weightNegative')),
);

/** The mock percentile that the student's own academy gives for a school. */
export const percentileLine = v.object({
  /** A catalogue id, or a custom target's id, so that a school has one line. */
  id: field.id,
  percentile: field.between(0, 100),
  source: field.optionalTitle,
});

export type YearlyStat = v.InferOutput<typeof yearlyStat>;
export type OwnLine = v.InferOutput<typeof percentileLine>;
