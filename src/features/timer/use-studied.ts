import { useMemo } from 'react';

import type { Day } from '@/domain/day';
import { type Studied, studiedBetween } from '@/domain/time/totals';
import { useData, useSetting } from '@/store/use-data';

/** What was studied on a day, or from it to another. */
export function useStudied(from: Day, to: Day = from): readonly Studied[] {
  const sessions = useData((data) => data.studySessions);
  const dayStartHour = useSetting('dayStartHour');
  return useMemo(() => studiedBetween(sessions, from, to, dayStartHour), [sessions, from, to, dayStartHour]);
}
