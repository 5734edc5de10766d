import type { Result } from '../exams/records';
import type { ExamRecord } from '../exams/schema';
import type { Line } from './lines';
import type { Reference, UsableReference } from './references';
import type { LineLabel, Scale, ScoreLabel } from './z-score';

/** How many of the latest results a reading averages. */
export const RESULTS_USED = 3;

type ReadingKind = 'mocks' | 'papers' | 'percentile';

/** What a reading lacks. Each has a form that supplies it. */
export type Need =
  | { readonly what: 'mock' | 'paper' | 'figures' | 'percentile' | 'line' | 'profile' }
  | { readonly what: 'subject'; readonly subjectId: string }
  | {
      readonly what: 'sd';
      readonly reference: Reference;
      /** The student's points less the mean, when there is a score to compare. */
      readonly gap: number | null;
    };

/** Why a figure deserves less trust. */
export type Caveat =
  | { readonly what: 'thin' | 'estimatedSd' | 'futureScore' }
  | { readonly what: 'staleScores' | 'oldScore'; readonly days: number }
  | { readonly what: 'oldFigures' | 'oldLine'; readonly year: number }
  | { readonly what: 'skippedYear'; readonly year: number; readonly skipped: number };

export interface MissingReading {
  readonly kind: ReadingKind;
  readonly label: null;
  readonly needs: readonly Need[];
}

interface Computed<Label extends ScoreLabel | LineLabel> {
  readonly value: number;
  readonly label: Label;
  readonly scale: Scale<Label>;
  /** How many exams stand behind it. */
  readonly count: number;
  readonly caveats: readonly Caveat[];
}

interface ScoreReading extends Computed<ScoreLabel> {
  /** The figures whose maximum the points are out of. */
  readonly reference: UsableReference;
  /** Null at the top label, and where full marks would not reach the next. */
  readonly pointsToNext: number | null;
}

/** The totals, or one subject's results. */
export interface MockPart {
  readonly subjectId: string | null;
  readonly share: number;
  readonly results: readonly Result[];
}

export interface MockReading extends ScoreReading {
  readonly kind: 'mocks';
  /** On the school's maximum. */
  readonly score: number;
  readonly parts: readonly MockPart[];
}

export interface PaperReading extends ScoreReading {
  readonly kind: 'papers';
  readonly attempts: readonly {
    readonly exam: ExamRecord;
    readonly reference: UsableReference;
    readonly z: number;
  }[];
}

export interface PercentileReading extends Computed<LineLabel> {
  readonly kind: 'percentile';
  readonly exams: readonly ExamRecord[];
  readonly line: Line;
  /** The mean of the percentiles, taken on the z scale. */
  readonly percentile: number;
  readonly percentileForNext: number | null;
}

export type ComputedReading = MockReading | PaperReading | PercentileReading;
export type Reading = ComputedReading | MissingReading;

export function isComputed(reading: Reading): reading is ComputedReading {
  return reading.label !== null;
}

/** 0 for Reach or below the line, up to 2 for Safe or above it. */
export function bandOf({ scale, label }: ComputedReading): number {
  return (scale as Scale).labels.indexOf(label);
}
