import type { Data } from '../data/data';
import { inOrder } from '../data/order';
import { allRows, bucketRows, rowById } from '../data/table';
import { type Day, monthOf, weekday } from '../day';
import { LIMITS } from '../limits';
import { labelKey } from '../text';
import type { Routine, Task } from './schema';

export type TaskTables = Pick<Data, 'tasks' | 'routines' | 'routineSkips'>;

export interface Area {
  /** Equal for names that differ only in case or spacing. */
  readonly key: string;
  readonly name: string;
  readonly tasks: readonly Task[];
}

export function runsOn(routine: Routine, day: Day): boolean {
  return day >= routine.from && day <= (routine.until ?? day) && routine.weekdays.includes(weekday(day));
}

export function occurrenceId(routineId: string, day: Day): string {
  return `${routineId}/${day}`;
}

function occurrence({ id, title, subArea, order }: Routine, date: Day): Task {
  return {
    id: occurrenceId(id, date),
    date,
    subArea,
    title,
    done: false,
    // Ahead of whatever is typed for the day, which counts up from zero.
    order: order - LIMITS.rows,
    nodeId: null,
    tickedLeaf: false,
    routineId: id,
  };
}

/** A day's tasks in order. A routine's task is listed here, and stored only once the student acts on it. */
export function tasksOn({ tasks, routines, routineSkips }: TaskTables, day: Day): Task[] {
  const onDay = ({ date }: { date: Day }): boolean => date === day;
  const stored = bucketRows(tasks, monthOf(day)).filter(onDay);
  const skips = bucketRows(routineSkips, monthOf(day)).filter(onDay);
  const settled = new Set([...stored, ...skips].map(({ routineId }) => routineId));
  const due = allRows(routines).filter((routine) => runsOn(routine, day) && !settled.has(routine.id));
  return inOrder([...stored, ...due.map((routine) => occurrence(routine, day))]);
}

/** A screen follows a tick a moment later, so the task that it hands back may be an earlier version. */
export function latest(tasks: Data['tasks'], drawn: Task): Task {
  return rowById(tasks, drawn.id) ?? drawn;
}

/** Areas stand in the order of their first tasks. */
export function byArea(tasks: readonly Task[]): Area[] {
  const areas = new Map<string, Area & { tasks: Task[] }>();
  for (const task of tasks) {
    const key = labelKey(task.subArea);
    const area = areas.get(key) ?? { key, name: task.subArea, tasks: [] };
    area.tasks.push(task);
    areas.set(key, area);
  }
  return [...areas.values()];
}
