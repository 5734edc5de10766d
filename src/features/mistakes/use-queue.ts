import { useMemo } from 'react';

import type { Data } from '@/domain/data/data';
import { perObject } from '@/domain/data/table';
import { type Queue, queueOn } from '@/domain/mistakes/queue';
import { useToday } from '@/store/use-clock';
import { useData, useSetting } from '@/store/use-data';

type Reader = ReturnType<typeof queueOn>;

const readersOf = perObject((_subjects: Data['subjects']) => new Map<string, Reader>());

/** Today, Mistakes and Re-solve share one reader, so that only the first of them reads the whole notebook. */
const sharedReader: typeof queueOn = (today, dayStartHour, subjects) => {
  const readers = readersOf(subjects);
  const key = `${today} ${dayStartHour}`;
  const reader = readers.get(key) ?? queueOn(today, dayStartHour, subjects);
  readers.set(key, reader);
  return reader;
};

export function useQueue(): Queue {
  const mistakes = useData((data) => data.mistakes);
  const subjects = useData((data) => data.subjects);
  const read = sharedReader(useToday(), useSetting('dayStartHour'), subjects);
  const cap = useSetting('dailyReviewCap');
  return useMemo(() => read(mistakes, cap), [read, mistakes, cap]);
}
