import { useMemo } from 'react';

import { allRows } from '@/domain/data/table';
import { type SeasonEvent, seasonEvents, sittingsAhead } from '@/domain/season/events';
import { allTargets } from '@/domain/targets/list';
import { useData } from '@/store/use-data';

export function useSeasonEvents(): readonly SeasonEvent[] {
  const targets = useData(allTargets);
  const items = useData((data) => allRows(data.checklistItems));
  return useMemo(() => seasonEvents(targets, items), [targets, items]);
}

export function useSittingsAhead(now: number): readonly SeasonEvent[] {
  const targets = useData(allTargets);
  return useMemo(() => sittingsAhead(targets, now), [targets, now]);
}
