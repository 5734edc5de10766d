import { useCallback } from 'react';

import { allTargets } from '@/domain/targets/list';
import type { TargetSchool } from '@/domain/targets/schema';
import { useData } from '@/store/use-data';
import { useSchoolIdentity } from '@/store/use-school-identity';

/** The short name, with the department where the same school is a target twice. */
export function useTargetName(): (target: TargetSchool) => string {
  const targets = useData(allTargets);
  const identify = useSchoolIdentity();
  return useCallback(
    (target) => {
      const { shortName } = identify(target);
      const twice = targets.some(
        (other) => other.id !== target.id && identify(other).shortName === shortName,
      );
      return twice ? `${shortName} ${target.department}`.trim() : shortName;
    },
    [targets, identify],
  );
}
