import { sum } from 'd3-array';

import type { Day } from '../day';
import { percentOf, subjectResult, totalOf } from '../exams/records';
import type { NumberById } from '../fields';
import { exact } from '../numbers';
import { ageCaveats, estimateCaveats, scoreCaveats } from './caveats';
import type { MockEvidence } from './evidence';
import type { MissingReading, MockPart, MockReading, Need } from './reading';
import {
  gapToMean,
  inPointsOf,
  isUsable,
  mainReference,
  pointsToNextLabel,
  type Reference,
} from './references';
import { SCORE_SCALE } from './z-score';

/** Empty when the totals can be averaged as they are. */
function subjectWeights({ latest }: MockEvidence, weights: NumberById): [string, number][] {
  const given = Object.entries(weights).filter(([, weight]) => weight > 0);
  if (given.length > 0) return given;

  const sat = latest.map((mock) => Object.keys(mock.subjectScores).filter((id) => subjectResult(mock, id)));
  const subjects = new Set(sat.flat());
  const mixed = sat.every(({ length }) => length > 0) && sat.some(({ length }) => length < subjects.size);
  return mixed ? [...subjects].map((subjectId) => [subjectId, 1]) : [];
}

function partsOf(evidence: MockEvidence, weights: NumberById): MockPart[] {
  const weighted = subjectWeights(evidence, weights);
  if (weighted.length === 0) return [{ subjectId: null, share: 1, results: evidence.latest.map(totalOf) }];
  const total = sum(weighted, ([, weight]) => weight);
  return weighted.map(([subjectId, weight]) => ({
    subjectId,
    share: weight / total,
    results: evidence.ofSubject(subjectId),
  }));
}

export function meanPercent({ results }: MockPart): number {
  return sum(results, percentOf) / results.length;
}

export function mockReading(
  evidence: MockEvidence,
  weights: NumberById,
  references: readonly Reference[],
  today: Day,
): MockReading | MissingReading {
  const parts = partsOf(evidence, weights);
  const needs = parts
    .filter(({ results }) => results.length === 0)
    .map(({ subjectId }): Need => (subjectId === null ? { what: 'mock' } : { what: 'subject', subjectId }));
  const missing = (...more: Need[]): MissingReading => ({
    kind: 'mocks',
    label: null,
    needs: [...needs, ...more],
  });

  const reference = mainReference(references);
  if (!reference) return missing({ what: 'figures' });
  const percent = sum(parts, (part) => part.share * meanPercent(part));
  const gap = gapToMean(reference, percent);
  if (!isUsable(reference))
    return missing({ what: 'sd', reference, gap: needs.length > 0 ? null : exact(gap) });
  if (needs.length > 0) return missing();

  const score = exact(inPointsOf(reference, percent));
  const value = exact(gap / reference.sdScore);
  const series = parts.map(({ results }) => results.map(({ exam }) => exam));
  return {
    kind: 'mocks',
    value,
    label: SCORE_SCALE.labelOf(value),
    scale: SCORE_SCALE,
    count: new Set(series.flat()).size,
    score,
    parts,
    reference,
    pointsToNext: pointsToNextLabel(value, reference.sdScore, reference.maxScore - score),
    caveats: [
      ...scoreCaveats(series, today),
      ...ageCaveats(reference, references, today),
      ...estimateCaveats([reference]),
    ],
  };
}
