import * as v from 'valibot';

import * as field from '../fields';
import { maximum } from '../fit/schema';
import { isProblem, type Problem } from '../problem';

/** A lucky guess keeps its points, but goes into the notebook like the others. */
export const MARKS = ['wrong', 'blank', 'guessed'] as const;
export type Mark = (typeof MARKS)[number];

const points = field.orNull(v.pipe(field.amount, v.gtValue(0, field.refusal('pointsNotPositive'))));

const marking = v.object({
  questionCount: field.wholeBetween(1, 200),
  points,
  maxScore: field.orNull(maximum),
  /** Taken off for each wrong answer, and not for a blank. People write it with or without its minus sign. */
  penalty: v.nullish(v.pipe(field.amount, v.transform(Math.abs)), 0),
  questions: v.array(v.object({ mark: v.picklist(MARKS), points })),
});

export interface Marking {
  readonly questionCount: number | null;
  readonly points: number | null;
  readonly maxScore: number | null;
  readonly penalty: number | null;
  /** The marked questions only. `points` is for one that is worth more or less than the rest. */
  readonly questions: readonly { readonly mark: Mark; readonly points: number | null }[];
}

export interface Score {
  readonly score: number;
  readonly maxScore: number;
}

function tidy(value: number): number {
  return Number(value.toFixed(4));
}

/** With no points given, questions share the maximum equally; with no maximum either, each is worth 1. */
export function markPaper(input: Marking): Score | Problem {
  const paper = field.parse(marking, input);
  if (isProblem(paper)) return paper;

  const usual = paper.points ?? (paper.maxScore ?? paper.questionCount) / paper.questionCount;
  let total = usual * paper.questionCount;
  let lost = 0;
  for (const { mark, points: own } of paper.questions) {
    const worth = own ?? usual;
    total += worth - usual;
    if (mark !== 'guessed') lost += worth;
    if (mark === 'wrong') lost += paper.penalty;
  }
  const maxScore = paper.maxScore ?? total;
  return { score: tidy(Math.max(0, maxScore - lost)), maxScore: tidy(maxScore) };
}
