import type { Day } from '../day';
import type { Stream, YearlyStat } from '../fit/schema';
import type { Language } from '../settings/schema';
import type { TargetDate } from '../targets/schema';

/** A fact from one 학년도's guideline, in both languages. */
export interface DatedNote extends Readonly<Record<Language, string>> {
  readonly year: number;
}

export interface Schedule {
  readonly year: number;
  readonly dates: readonly (Pick<TargetDate, 'kind' | 'label' | 'date'> & { readonly endDate?: Day })[];
}

/** A catalogue entry. Null means unknown. */
export interface School {
  readonly id: string;
  readonly name: string;
  readonly nameEn: string;
  /** The first is the everyday short name. */
  readonly aliases: readonly string[];
  readonly themeColor: string;
  readonly address: string;
  readonly campusName: string | null;
  readonly lat: number;
  readonly lng: number;
  readonly guidelineUrl: string;
  readonly admissionHomeUrl: string | null;
  readonly selection:
    (DatedNote & { readonly writtenExam: Record<Stream, readonly string[] | null> | null }) | null;
  readonly eligibility: DatedNote | null;
  readonly examSiteNote: string | null;
  readonly schedules: readonly Schedule[];
  readonly yearlyStats: readonly YearlyStat[];
  readonly updatedAt: Day;
}
