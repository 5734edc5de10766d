import { sort } from 'd3-array';
import { useState } from 'react';

import { percentOf } from '@/domain/exams/records';
import type { Measure } from '@/domain/exams/trend';
import type { Fit } from '@/domain/fit/fit';
import { mainReference } from '@/domain/fit/references';
import { useSchoolIdentity } from '@/store/use-school-identity';
import type { Guide } from '@/ui/charts/line-layout';

const DRAWN_AT_FIRST = 4;

export interface SchoolGuide extends Guide {
  readonly id: string;
  readonly drawn: boolean;
}

/** A school's mean is for its whole paper, so a single subject has no level to compare with. */
function levelOf({ references, line }: Fit, measure: Measure): number | null {
  if (measure === 'percentile') return line?.percentile ?? null;
  const reference = measure === 'total' ? mainReference(references) : undefined;
  return reference ? percentOf({ score: reference.meanScore, max: reference.maxScore }) : null;
}

/** The schools' levels, highest first. Those nearest the latest score are drawn unless the student says otherwise. */
export function useGuides(
  fits: readonly Fit[],
  measure: Measure,
  latest: number,
): [guides: SchoolGuide[], toggle: (guide: SchoolGuide) => void] {
  const identify = useSchoolIdentity();
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());

  const levels = fits.flatMap((fit) => {
    const value = levelOf(fit, measure);
    if (value === null) return [];
    const { shortName, colour } = identify(fit.target ?? fit.schoolKey);
    const twice = fits.some((other) => other !== fit && other.schoolKey === fit.schoolKey);
    const label = twice ? `${shortName} ${fit.target?.department}`.trim() : shortName;
    return [{ id: fit.id, label, value, colour }];
  });
  const guides = sort(levels, ({ value }) => Math.abs(value - latest)).map((level, nearness) => ({
    ...level,
    drawn: choices.get(level.id) ?? nearness < DRAWN_AT_FIRST,
  }));
  return [
    sort(guides, ({ value }) => -value),
    ({ id, drawn }) => setChoices(new Map(choices).set(id, !drawn)),
  ];
}
