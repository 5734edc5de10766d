import type { Data } from '../data/data';
import { allRows, rowById } from '../data/table';
import type { Day } from '../day';
import { papersBySchool } from '../exams/papers';
import { schoolKey } from '../schools/identity';
import type { School } from '../schools/school';
import type { TargetSchool } from '../targets/schema';
import { mockEvidence } from './evidence';
import { type Line, lineFor, type Profile, type PublishedLines } from './lines';
import { mockReading } from './mock-reading';
import { paperReading } from './paper-reading';
import { percentileReading } from './percentile-reading';
import { bandOf, type ComputedReading, isComputed, type Reading } from './reading';
import { type Reference, referencesOf } from './references';

export interface FitInput extends Pick<Data, 'examRecords' | 'percentileLines'> {
  readonly targets: readonly TargetSchool[];
  readonly student: Profile;
  readonly catalogue: readonly Pick<School, 'id' | 'yearlyStats'>[];
  readonly published: PublishedLines;
  readonly today: Day;
}

export interface Fit {
  /** Unique among fits: one school can be two targets. */
  readonly id: string;
  readonly schoolKey: string;
  /** Null for a school that has a reference but is not targeted. */
  readonly target: TargetSchool | null;
  readonly references: readonly Reference[];
  readonly line: Line | null;
  /** Mocks, the school's own papers, percentile. */
  readonly readings: readonly [Reading, Reading, Reading];
  /** The first reading that can be computed. */
  readonly headline: ComputedReading | null;
  /** The other computed readings that fall in another band. */
  readonly dissent: readonly ComputedReading[];
}

function fitOf(key: string, target: TargetSchool | null, input: FitInput): Fit {
  const { examRecords, student, today } = input;
  const evidence = mockEvidence(examRecords);
  const school = input.catalogue.find(({ id }) => id === key);
  const references = referencesOf(target?.yearlyStats ?? [], school?.yearlyStats ?? []);
  const line = lineFor(key, rowById(input.percentileLines, key), input.published, {
    track: target?.track ?? student.track,
    stream: target?.stream ?? student.stream,
  });
  const readings = [
    mockReading(evidence, target?.weights ?? {}, references, today),
    paperReading(papersBySchool(examRecords).get(key), references, today),
    percentileReading(evidence, line, today),
  ] as const;
  const [headline = null, ...others] = readings.filter(
    (reading): reading is typeof reading & ComputedReading => isComputed(reading),
  );
  return {
    id: target ? `target:${target.id}` : `school:${key}`,
    schoolKey: key,
    target,
    references,
    line: typeof line === 'string' ? null : line,
    readings,
    headline,
    dissent: others.filter((other) => headline !== null && bandOf(other) !== bandOf(headline)),
  };
}

/** By band. Within one, z and Δz are on different scales, so each is ranked among its own kind. */
function byStanding({ headline: a }: Fit, { headline: b }: Fit): number {
  if (!a || !b) return Number(!a) - Number(!b);
  return (
    bandOf(b) - bandOf(a) ||
    Number(a.kind === 'percentile') - Number(b.kind === 'percentile') ||
    b.value - a.value
  );
}

/** Every target, and every other school that has a reference. The best standing comes first. */
export function rankedFits(input: FitInput): Fit[] {
  const targeted = new Set(input.targets.map(schoolKey));
  const withReference = new Set([
    ...input.catalogue.filter(({ yearlyStats }) => yearlyStats.length > 0).map(({ id }) => id),
    ...input.published.schools.map(({ schoolId }) => schoolId),
    ...allRows(input.percentileLines).map(({ id }) => id),
  ]);
  const others = [...withReference]
    .filter((key) => !targeted.has(key))
    .map((key) => fitOf(key, null, input))
    .filter(({ headline, line }) => headline !== null || line?.origin === 'own');
  return [...input.targets.map((target) => fitOf(schoolKey(target), target, input)), ...others].sort(
    byStanding,
  );
}
