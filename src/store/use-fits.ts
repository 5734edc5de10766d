import { useDeferredValue, useMemo } from 'react';

import { PERCENTILE_LINES } from '@/catalogue/percentile-lines';
import { type Fit, rankedFits } from '@/domain/fit/fit';
import type { Profile } from '@/domain/fit/lines';
import { type Yardstick, type YardstickInput, yardsticksOf } from '@/domain/fit/yardsticks';
import { allTargets } from '@/domain/targets/list';

import { useSchools } from './catalogue';
import { useToday } from './use-clock';
import { useData, useSetting } from './use-data';

export function useStudentProfile(): Profile {
  const track = useSetting('track');
  const stream = useSetting('stream');
  return useMemo(() => ({ track, stream }), [track, stream]);
}

function useYardstickInput(): YardstickInput {
  const percentileLines = useData((data) => data.percentileLines);
  const targets = useData(allTargets);
  const student = useStudentProfile();
  const catalogue = useSchools();
  return useMemo(
    () => ({ percentileLines, targets, student, catalogue, published: PERCENTILE_LINES }),
    [percentileLines, targets, student, catalogue],
  );
}

/** Each school's figures and line. They stay the same as scores are saved. */
export function useYardsticks(): readonly Yardstick[] {
  const input = useYardstickInput();
  return useMemo(() => yardsticksOf(input), [input]);
}

/** Every target and every other school with a reference, best standing first. */
export function useFits(): readonly Fit[] {
  const input = useYardstickInput();
  // A score's sheet closes first, and every school is ranked again in the next frame.
  const examRecords = useDeferredValue(useData((data) => data.examRecords));
  const today = useToday();
  return useMemo(() => rankedFits({ ...input, examRecords, today }), [input, examRecords, today]);
}

/** Each target's fit, by the target's id. */
export function useTargetFits(): ReadonlyMap<string, Fit> {
  const fits = useFits();
  return useMemo(() => new Map(fits.flatMap((fit) => (fit.target ? [[fit.target.id, fit]] : []))), [fits]);
}
