import { useMemo } from 'react';

import { allTargets } from '@/domain/targets/list';
import type { TargetSchool } from '@/domain/targets/schema';
import { useData } from '@/store/use-data';
import { useSchoolIdentity } from '@/store/use-school-identity';

/** The short name, with the department where the same school is a target twice. */
export function useTargetName(): (target: TargetSchool) => string {
  const targets = useData(allTargets);
  const identify = useSchoolIdentity();
  return useMemo(() => {
    const names = targets.map((target) => identify(target).shortName);
    return (target) => {
      const { shortName } = identify(target);
      const twice = names.indexOf(shortName) !== names.lastIndexOf(shortName);
      return twice ? `${shortName} ${target.department}`.trim() : shortName;
    };
  }, [targets, identify]);
}
