import { PALETTE } from '../palette';
import type { Language } from '../settings/schema';
import type { TargetFacts } from '../targets/list';
import type { School } from './school';

/** How a school is shown, whether it comes from the catalogue, a target or only a past paper. */
export interface SchoolIdentity {
  /** What its past papers hold as `schoolId`. */
  readonly key: string;
  readonly name: string;
  readonly shortName: string;
  readonly colour: string;
  readonly school: School | undefined;
}

export function schoolKey(target: TargetFacts): string {
  return target.schoolId ?? target.id;
}

/** The target's own name and colour win over the catalogue's. An id that neither knows shows as itself. */
export function identifySchool(
  key: string,
  target: TargetFacts | undefined,
  catalogue: readonly School[],
  language: Language,
): SchoolIdentity {
  const school = catalogue.find(({ id }) => id === key);
  const name = language === 'ko' ? school?.name : school?.nameEn;
  const shortName = language === 'ko' ? school?.aliases[0] : school?.shortNameEn;
  return {
    key,
    name: target?.customName ?? name ?? key,
    shortName: target?.customName ?? shortName ?? key,
    colour: target?.themeColor ?? school?.themeColor ?? PALETTE.slate,
    school,
  };
}
