import { percentOf, type Result } from '../exams/records';
import { exact } from '../numbers';
import { Problem } from '../problem';
import { zOfPercentile } from './normal';
import type { YearlyStat } from './schema';
import { SCORE_SCALE } from './z-score';

export interface Reference extends YearlyStat {
  readonly source: 'own' | 'catalogue';
}

export interface UsableReference extends Reference {
  readonly sdScore: number;
}

/** Latest year first. For a year that both have, the student's figures win. */
export function referencesOf(own: readonly YearlyStat[], catalogue: readonly YearlyStat[]): Reference[] {
  const byYear = new Map<number, Reference>();
  for (const stat of catalogue) byYear.set(stat.year, { ...stat, source: 'catalogue' });
  for (const stat of own) byYear.set(stat.year, { ...stat, source: 'own' });
  return [...byYear.values()].sort((a, b) => b.year - a.year);
}

export function isUsable(reference: Reference): reference is UsableReference {
  return (reference.sdScore ?? 0) > 0;
}

/** The year that mocks are held against: the latest with an SD, else the latest. */
export function mainReference(references: readonly Reference[]): Reference | undefined {
  return references.find(isUsable) ?? references[0];
}

/** A percent of any maximum, in the points of the school's paper. */
export function inPointsOf({ maxScore }: Reference, percent: number): number {
  return (percent * maxScore) / 100;
}

export function gapToMean(reference: Reference, percent: number): number {
  return inPointsOf(reference, percent) - reference.meanScore;
}

export function zOfResult(reference: UsableReference, result: Result): number {
  return gapToMean(reference, percentOf(result)) / reference.sdScore;
}

/** Rounded up to a tenth, so that gaining them is always enough. */
export function pointsToNextLabel(z: number, pointsPerZ: number, pointsLeft: number): number | null {
  const { threshold } = SCORE_SCALE;
  if (z >= threshold) return null;
  const points = exact(((z < -threshold ? -threshold : threshold) - z) * pointsPerZ);
  // The z was cut to nine decimals, and scaling it up brings that error back.
  const tenths = Math.max(1, Math.ceil(Number((points * 10).toFixed(5))));
  return points <= pointsLeft + 1e-6 ? tenths / 10 : null;
}

/** The SD of a normal curve with this mean, in which 70% of the admitted reached the cut-off. */
export function estimateSd(mean: number, cutOff: number): number | Problem {
  const sd = Number(((mean - cutOff) / zOfPercentile(70)).toFixed(2));
  if (Number.isNaN(cutOff)) return new Problem('notANumber', 'cutOff');
  if (cutOff < 0) return new Problem('scoreNegative', 'cutOff');
  return sd > 0 ? sd : new Problem('cutNotBelowMean', 'cutOff');
}
