import { useCallback, useMemo } from 'react';

import { identifySchool, type SchoolIdentity, schoolKey } from '@/domain/schools/identity';
import { allTargets, type TargetFacts } from '@/domain/targets/list';
import type { TargetSchool } from '@/domain/targets/schema';
import { useLanguage } from '@/i18n';

import { useSchools } from './catalogue';
import { useData } from './use-data';

/** Names and colours a target, or the school of a past paper. */
export function useSchoolIdentity(): (school: TargetSchool | string) => SchoolIdentity {
  const catalogue = useSchools();
  const targets = useData(allTargets);
  const language = useLanguage();
  return useCallback(
    (school) => {
      const key = typeof school === 'string' ? school : schoolKey(school);
      const target = typeof school === 'string' ? targets.find((other) => schoolKey(other) === key) : school;
      return identifySchool(key, target, catalogue, language);
    },
    [catalogue, targets, language],
  );
}

/** For one target, in a component that need not redraw when another changes. */
export function useTargetIdentity(target: TargetFacts): SchoolIdentity {
  const catalogue = useSchools();
  const language = useLanguage();
  return useMemo(
    () => identifySchool(schoolKey(target), target, catalogue, language),
    [target, catalogue, language],
  );
}
