import { bucketRows } from '@/domain/data/table';
import { type Day, monthOf } from '@/domain/day';
import type { Task } from '@/domain/tasks/schema';
import { useData } from '@/store/use-data';

/** Whether the day has such a task still to do, so that a second tap does not double it. */
export function useIsPlanned(day: Day, matches: (task: Task) => boolean): boolean {
  return useData((data) =>
    bucketRows(data.tasks, monthOf(day)).some((task) => task.date === day && !task.done && matches(task)),
  );
}
