import type { Language } from '../settings/schema';
import type { OwnLine, Stream, Track } from './schema';

/** A track and a stream. Null means not chosen yet. */
export interface Profile {
  readonly track: Track | null;
  readonly stream: Stream | null;
}

interface Audience {
  readonly track: Track;
  readonly stream: Stream;
}

export interface LineSource {
  readonly academy: Readonly<Record<Language, string>>;
  readonly firstYear: number;
  readonly lastYear: number;
  readonly url: string;
}

/** A group of schools, with one percentile or a range. */
export interface Band extends Audience {
  readonly name: Readonly<Record<Language, string>>;
  readonly from: number;
  readonly to: number;
}

/** The mock percentiles that 70% of the admitted reached, as one academy published them. */
export interface PublishedLines {
  readonly source: LineSource;
  readonly schools: readonly (Audience & { readonly schoolId: string; readonly percentile: number })[];
  readonly bands: readonly Band[];
}

export type Line =
  | { readonly origin: 'own'; readonly percentile: number; readonly source: string }
  | (Audience & { readonly origin: 'catalogue'; readonly percentile: number; readonly source: LineSource });

export function appliesTo({ track, stream }: Profile, audience: Audience): boolean {
  return audience.track === track && audience.stream === stream;
}

/** True while an answer about track or stream could still make it apply. */
export function awaitsProfile(profile: Profile, audience: Audience): boolean {
  const completed = { track: profile.track ?? audience.track, stream: profile.stream ?? audience.stream };
  return !appliesTo(profile, audience) && appliesTo(completed, audience);
}

/** A school's line, or what it would take to have one. */
export function lineFor(
  schoolKey: string,
  own: OwnLine | undefined,
  published: PublishedLines,
  profile: Profile,
): Line | 'profile' | 'line' {
  if (own) return { origin: 'own', percentile: own.percentile, source: own.source };
  const candidates = published.schools.filter(({ schoolId }) => schoolId === schoolKey);
  const line = candidates.find((candidate) => appliesTo(profile, candidate));
  if (line) return { ...line, origin: 'catalogue', source: published.source };
  return candidates.some((candidate) => awaitsProfile(profile, candidate)) ? 'profile' : 'line';
}

export function placeInBand(percentile: number, { from, to }: Band): 'under' | 'within' | 'over' {
  return percentile < from ? 'under' : percentile > to ? 'over' : 'within';
}
