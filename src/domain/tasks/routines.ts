import { type Change, editRow, inSequence, putRows, removeRows, saveRows } from '../data/change';
import type { Data } from '../data/data';
import { inOrder, nextOrder } from '../data/order';
import { allRows, perObject, rowById, type Table } from '../data/table';
import { addDays, type Day, monthOf } from '../day';
import { editTask } from './changes';
import { runsOn } from './day-plan';
import type { Routine, Task } from './schema';

export type RoutineFields = Pick<Routine, 'title' | 'subArea' | 'weekdays'>;

export const EVERY_DAY: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

export function isDaily(weekdays: readonly number[]): boolean {
  return EVERY_DAY.every((day) => weekdays.includes(day));
}

const running = perObject((table: Table<Routine>) =>
  inOrder(allRows(table).filter(({ until }) => until === null)),
);

export function activeRoutines(data: Data): readonly Routine[] {
  return running(data.routines);
}

function later(a: Day, b: Day): Day {
  return a > b ? a : b;
}

function rowsFrom<Row extends { date: Day; routineId: string | null }>(
  table: Table<Row>,
  routine: Routine,
  day: Day,
): Row[] {
  return [...table]
    .flatMap(([month, bucket]) => (month >= monthOf(day) ? [...bucket.values()] : []))
    .filter(({ date, routineId }) => routineId === routine.id && date >= day);
}

/** A stored task that was only reordered still belongs to its routine. One ticked or reworded is the student's. */
function isUntouched(task: Task, routine: Routine): boolean {
  return !task.done && task.title === routine.title && task.subArea === routine.subArea;
}

/** A routine never starts in the past, where it would show days as missed. */
export function addRoutine(id: string, fields: RoutineFields, from?: Day): Change {
  return (data, { today }) =>
    saveRows(data, 'routines', [
      { ...fields, id, from: later(from ?? today, today), order: nextOrder(allRows(data.routines)) },
    ]);
}

/** Makes a routine of a task, which then stands for it on its own day. */
export function repeatTask(task: Task, fields: RoutineFields & Pick<Task, 'date'>): Change {
  return (data, context) => {
    const { date, ...routine } = fields;
    const routineId = context.newId();
    return inSequence(
      editTask(task, { date, title: routine.title, subArea: routine.subArea }),
      addRoutine(routineId, routine, date),
      (edited) => editRow(edited, 'tasks', task.id, { routineId }),
    )(data, context);
  };
}

/** Ends a routine as of yesterday. Its past days keep their tasks. */
export function deleteRoutine(routine: Routine): Change {
  return (data, context) => {
    const { today } = context;
    const dropped = rowsFrom(data.tasks, routine, today).filter((task) => isUntouched(task, routine));
    return inSequence(
      (current) =>
        removeRows(
          current,
          'tasks',
          dropped.map(({ id }) => id),
        ),
      (current) =>
        routine.from < today
          ? putRows(current, 'routines', [{ ...routine, until: addDays(today, -1) }])
          : removeRows(current, 'routines', [routine.id]),
    )(data, context);
  };
}

/** Ends the routine and starts its successor today, which takes over what was stored or skipped from then on. */
export function editRoutine(routine: Routine, fields: RoutineFields): Change {
  return (data, context) => {
    const { today } = context;
    const id = context.newId();
    const inherit: Change = (current) => {
      const successor = rowById(current.routines, id) as Routine;
      const { title, subArea } = successor;
      const tasks = rowsFrom(data.tasks, routine, today).flatMap((task) => {
        if (!isUntouched(task, routine)) return [{ ...task, routineId: id }];
        return runsOn(successor, task.date) ? [{ ...task, title, subArea, routineId: id }] : [];
      });
      const skips = rowsFrom(data.routineSkips, routine, today).map((skip) => ({ ...skip, routineId: id }));
      return putRows(putRows(current, 'tasks', tasks), 'routineSkips', skips);
    };
    return inSequence(
      (current) =>
        saveRows(current, 'routines', [{ ...routine, ...fields, id, from: later(routine.from, today) }]),
      deleteRoutine(routine),
      inherit,
    )(data, context);
  };
}
