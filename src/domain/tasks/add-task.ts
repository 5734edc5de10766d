import { type Change, saveRows } from '../data/change';
import { nextOrder } from '../data/order';
import { bucketRows } from '../data/table';
import { monthOf } from '../day';
import type { Task } from './schema';

export type NewTask = Pick<Task, 'date' | 'title'> & Partial<Pick<Task, 'subArea' | 'nodeId'>>;

export function addTask(task: NewTask): Change {
  return (data, { newId }) => {
    const sameDay = bucketRows(data.tasks, monthOf(task.date)).filter(({ date }) => date === task.date);
    return saveRows(data, 'tasks', [{ ...task, id: newId(), order: nextOrder(sameDay) }]);
  };
}
