import { useMemo } from 'react';

import { allRows } from '@/domain/data/table';
import { type SeasonEvent, seasonEvents } from '@/domain/season/events';
import { allTargets } from '@/domain/targets/list';
import { useData } from '@/store/use-data';

export function useSeasonEvents(): readonly SeasonEvent[] {
  const targets = useData(allTargets);
  const items = useData((data) => allRows(data.checklistItems));
  return useMemo(() => seasonEvents(targets, items), [targets, items]);
}

/** Without the checklists' due dates, for screens that need not redraw on a tick. */
export function useTargetDates(): readonly SeasonEvent[] {
  const targets = useData(allTargets);
  return useMemo(() => seasonEvents(targets, []), [targets]);
}
