import type { Data } from '../data/data';
import { allRows, rowById } from '../data/table';
import { schoolKey } from '../schools/identity';
import type { School } from '../schools/school';
import type { TargetSchool } from '../targets/schema';
import { type Line, lineFor, type Profile, type PublishedLines } from './lines';
import { type Reference, referencesOf } from './references';

export interface YardstickInput extends Pick<Data, 'percentileLines'> {
  readonly targets: readonly TargetSchool[];
  readonly student: Profile;
  readonly catalogue: readonly Pick<School, 'id' | 'yearlyStats'>[];
  readonly published: PublishedLines;
}

/** What scores are held against at one school. It does not depend on any score. */
export interface Yardstick {
  /** Unique: one school can be two targets. */
  readonly id: string;
  readonly schoolKey: string;
  /** Null for a school that has a reference but is not targeted. */
  readonly target: TargetSchool | null;
  readonly references: readonly Reference[];
  readonly line: Line | null;
  /** A published line might apply, once the track and stream are known. */
  readonly needsProfile: boolean;
}

function yardstickOf(key: string, target: TargetSchool | null, input: YardstickInput): Yardstick {
  const { student } = input;
  const school = input.catalogue.find(({ id }) => id === key);
  const line = lineFor(key, rowById(input.percentileLines, key), input.published, {
    track: target?.track ?? student.track,
    stream: target?.stream ?? student.stream,
  });
  return {
    id: target ? `target:${target.id}` : `school:${key}`,
    schoolKey: key,
    target,
    references: referencesOf(target?.yearlyStats ?? [], school?.yearlyStats ?? []),
    line: typeof line === 'string' ? null : line,
    needsProfile: line === 'profile',
  };
}

/** Every target, then every other school that has figures or a line. */
export function yardsticksOf(input: YardstickInput): Yardstick[] {
  const targeted = new Set(input.targets.map(schoolKey));
  const withReference = new Set([
    ...input.catalogue.filter(({ yearlyStats }) => yearlyStats.length > 0).map(({ id }) => id),
    ...input.published.schools.map(({ schoolId }) => schoolId),
    ...allRows(input.percentileLines).map(({ id }) => id),
  ]);
  return [
    ...input.targets.map((target) => yardstickOf(schoolKey(target), target, input)),
    ...[...withReference].filter((key) => !targeted.has(key)).map((key) => yardstickOf(key, null, input)),
  ];
}
