import { group, sort } from 'd3-array';
import { useMemo, useState } from 'react';

import { percentOf } from '@/domain/exams/records';
import type { Measure } from '@/domain/exams/trend';

import { mainReference } from '@/domain/fit/references';
import type { Yardstick } from '@/domain/fit/yardsticks';
import { useYardsticks } from '@/store/use-fits';
import { useSchoolIdentity } from '@/store/use-school-identity';
import type { Guide } from '@/ui/charts/line-layout';

const DRAWN_AT_FIRST = 4;

export interface SchoolGuide extends Guide {
  readonly id: string;
  readonly drawn: boolean;
}

/** A school's mean is for its whole paper, so a single subject has no level to compare with. */
function levelOf({ references, line }: Yardstick, measure: Measure): number | null {
  if (measure === 'percentile') return line?.percentile ?? null;
  const reference = measure === 'total' ? mainReference(references) : undefined;
  return reference ? percentOf({ score: reference.meanScore, max: reference.maxScore }) : null;
}

/** The schools' levels, highest first. Those nearest the latest score are drawn unless the student says otherwise. */
export function useGuides(
  measure: Measure,
  latest: number,
): [guides: SchoolGuide[], toggle: (guide: SchoolGuide) => void] {
  const identify = useSchoolIdentity();
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());

  const yardsticks = useYardsticks();
  const levels = useMemo(() => {
    const bySchool = group(yardsticks, ({ schoolKey }) => schoolKey);
    return yardsticks.flatMap((yardstick) => {
      const { id, target, schoolKey } = yardstick;
      const value = levelOf(yardstick, measure);
      if (value === null) return [];
      const { shortName, colour } = identify(target ?? schoolKey);
      const twice = bySchool.get(schoolKey)?.length !== 1;
      return [{ id, label: twice ? `${shortName} ${target?.department}`.trim() : shortName, value, colour }];
    });
  }, [yardsticks, measure, identify]);
  const guides = sort(levels, ({ value }) => Math.abs(value - latest)).map((level, nearness) => ({
    ...level,
    drawn: choices.get(level.id) ?? nearness < DRAWN_AT_FIRST,
  }));
  return [
    sort(guides, ({ value }) => -value),
    ({ id, drawn }) => setChoices(new Map(choices).set(id, !drawn)),
  ];
}
