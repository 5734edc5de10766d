import { sum } from 'd3-array';

import type { Day } from '../day';
import type { Attempts } from '../exams/papers';
import { percentOf, totalOf } from '../exams/records';
import { exact } from '../numbers';
import { ageCaveats, estimateCaveats, scoreCaveats } from './caveats';
import { type MissingReading, type Need, type PaperReading, RESULTS_USED } from './reading';
import {
  gapToMean,
  inPointsOf,
  isUsable,
  mainReference,
  pointsToNextLabel,
  type Reference,
  zOfResult,
} from './references';
import { SCORE_SCALE } from './z-score';

export function paperReading(
  papers: Attempts | undefined,
  references: readonly Reference[],
  today: Day,
): PaperReading | MissingReading {
  // Leaving a first attempt out does not promote the second: the paper has still been seen.
  const exams = [...(papers?.values() ?? [])]
    .flatMap((attempts) => attempts.slice(0, 1))
    .filter(({ leftOutOfFit }) => !leftOutOfFit)
    .slice(-RESULTS_USED);
  const count = exams.length;
  const missing = (...more: Need[]): MissingReading => ({
    kind: 'papers',
    label: null,
    needs: count === 0 ? [{ what: 'paper' }, ...more] : more,
  });

  const latest = mainReference(references);
  if (!latest) return missing({ what: 'figures' });
  const percent = sum(exams, (exam) => percentOf(totalOf(exam))) / count;
  if (!isUsable(latest)) {
    return missing({
      what: 'sd',
      reference: latest,
      gap: count === 0 ? null : exact(gapToMean(latest, percent)),
    });
  }
  if (count === 0) return missing();

  const attempts = exams.map((exam) => {
    const reference = references.filter(isUsable).find(({ year }) => year === exam.year) ?? latest;
    return { exam, reference, z: zOfResult(reference, totalOf(exam)) };
  });
  const value = exact(sum(attempts, ({ z }) => z) / count);
  const zPerFullMarks = sum(attempts, ({ reference }) => reference.maxScore / reference.sdScore) / count;
  const borrowsFigures = attempts.some(({ exam, reference }) => exam.year !== reference.year);
  return {
    kind: 'papers',
    value,
    label: SCORE_SCALE.labelOf(value),
    scale: SCORE_SCALE,
    count,
    attempts: attempts.map((attempt) => ({ ...attempt, z: exact(attempt.z) })),
    reference: latest,
    pointsToNext: pointsToNextLabel(
      value,
      latest.maxScore / zPerFullMarks,
      inPointsOf(latest, 100 - percent),
    ),
    caveats: [
      ...scoreCaveats([exams], today),
      ...(borrowsFigures ? ageCaveats(latest, references, today) : []),
      ...estimateCaveats(attempts.map(({ reference }) => reference)),
    ],
  };
}
