import { type Change, inSequence, type Outcome, putRows, removeRows, saveRows } from '../data/change';
import { compareText, inOrder, nextOrder, renumbered } from '../data/order';
import { bucketRows } from '../data/table';
import type { Data } from '../data/data';
import { addDays, type Day, monthOf } from '../day';
import { labelKey } from '../text';
import { byArea, latest, occurrenceId, tasksOn } from './day-plan';
import type { Task } from './schema';

const UNFINISHED_DAYS = 14;

function sameArea(a: Task, b: Task): boolean {
  return labelKey(a.subArea) === labelKey(b.subArea);
}

/** An area stands where its first task does, so that task hands its place to the next as it leaves. */
function keepAreaInPlace(leaving: Task): Change {
  return (data) => {
    const [first, next] = tasksOn(data, leaving.date).filter((task) => sameArea(task, leaving));
    return next && first?.id === leaving.id
      ? putRows(data, 'tasks', [{ ...next, order: leaving.order }])
      : data;
  };
}

export function deleteTask(task: Task): Change {
  const { id, routineId, date } = task;
  const skips = routineId === null ? [] : [{ id: occurrenceId(routineId, date), routineId, date }];
  return inSequence(
    keepAreaInPlace(task),
    (data) => removeRows(data, 'tasks', [id]),
    (data) => putRows(data, 'routineSkips', skips),
  );
}

function append(data: Data, tasks: readonly Task[], date: Day): Outcome {
  const first = nextOrder(tasksOn(data, date));
  return saveRows(
    data,
    'tasks',
    tasks.map((task, index) => ({ ...task, date, order: first + index })),
  );
}

type TaskFields = Partial<Pick<Task, 'title' | 'subArea' | 'date'>>;

/** A task that changes its day or area goes to the end. On another day it no longer stands for its routine. */
function replaceTask(task: Task, edited: Task): Change {
  if (edited.date !== task.date) {
    return inSequence(deleteTask(task), (data) =>
      append(data, [{ ...edited, routineId: null }], edited.date),
    );
  }
  return sameArea(task, edited)
    ? (data) => saveRows(data, 'tasks', [edited])
    : inSequence(keepAreaInPlace(task), (data) => append(data, [edited], task.date));
}

export function editTask(drawn: Task, fields: TaskFields): Change {
  return (data, context) => {
    const task = latest(data.tasks, drawn);
    return replaceTask(task, { ...task, ...fields })(data, context);
  };
}

/** The day that "Move to tomorrow" means: tomorrow, or the day after a task that is already ahead. */
export function postponedDay(task: Task, today: Day): Day {
  return addDays(task.date > today ? task.date : today, 1);
}

/** Takes tasks of one area in their new order. Those that are left out keep their places. */
export function reorderArea(day: Day, tasks: readonly Task[]): Change {
  return (data) => {
    const ids = new Set(tasks.map(({ id }) => id));
    const reordered = tasks.map((task) => latest(data.tasks, task)).values();
    const all = byArea(tasksOn(data, day))
      .flatMap((area) => area.tasks)
      .map((task) => (ids.has(task.id) && reordered.next().value) || task);
    return putRows(data, 'tasks', renumbered(all));
  };
}

/** What the last two weeks left undone, oldest first. Routines come round by themselves, so they stay out. */
export function unfinishedBefore(tasks: Data['tasks'], today: Day): Task[] {
  const since = addDays(today, -UNFINISHED_DAYS);
  const left = [...new Set([monthOf(since), monthOf(today)])].flatMap((month) =>
    bucketRows(tasks, month).filter(
      ({ date, done, routineId }) => !done && routineId === null && date >= since && date < today,
    ),
  );
  return inOrder(left).sort((a, b) => compareText(a.date, b.date));
}

export const bringInUnfinished: Change = (data, { today }) =>
  append(data, unfinishedBefore(data.tasks, today), today);
