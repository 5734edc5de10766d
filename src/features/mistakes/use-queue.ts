import { useMemo } from 'react';

import { type Queue, queueOn } from '@/domain/mistakes/queue';
import { useToday } from '@/store/use-clock';
import { useData, useSetting } from '@/store/use-data';

export function useQueue(): Queue {
  const mistakes = useData((data) => data.mistakes);
  const subjects = useData((data) => data.subjects);
  const today = useToday();
  const dayStartHour = useSetting('dayStartHour');
  const cap = useSetting('dailyReviewCap');
  const read = useMemo(() => queueOn(today, dayStartHour, subjects), [today, dayStartHour, subjects]);
  return useMemo(() => read(mistakes, cap), [read, mistakes, cap]);
}
