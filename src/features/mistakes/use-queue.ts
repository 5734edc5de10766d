import { useMemo } from 'react';

import { countQueue, type QueueCount, type QueueInput } from '@/domain/mistakes/queue';
import { useToday } from '@/store/use-clock';
import { useData, useSetting } from '@/store/use-data';

export function useQueue(): QueueInput & QueueCount {
  const mistakes = useData((data) => data.mistakes);
  const subjects = useData((data) => data.subjects);
  const today = useToday();
  const dayStartHour = useSetting('dayStartHour');
  const cap = useSetting('dailyReviewCap');
  return useMemo(() => {
    const input = { mistakes, subjects, today, dayStartHour, cap };
    return { ...input, ...countQueue(input) };
  }, [mistakes, subjects, today, dayStartHour, cap]);
}
