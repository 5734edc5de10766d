import type { Day } from '@/domain/day';
import { toInstant } from '@/domain/instant';
import { type Cell, cellOf, CELLS_PER_HOUR, firstCellOf } from '@/domain/time/cells';
import { useSetting } from '@/store/use-data';

import { useTicking } from '../use-ticking';

/** Where a day's grid begins, and the row of the present hour, which is off the grid on other days. */
export function useGrid(day: Day): { firstHour: number; gridStart: Cell; currentRow: number } {
  const firstHour = useSetting('dayStartHour');
  const gridStart = firstCellOf(day, firstHour);
  const currentRow = useTicking(true, (nowMs) =>
    Math.floor((cellOf(toInstant(nowMs)) - gridStart) / CELLS_PER_HOUR),
  );
  return { firstHour, gridStart, currentRow };
}
