import { type Change, putRows } from '../data/change';
import type { Data } from '../data/data';
import { rowById } from '../data/table';
import type { Day } from '../day';
import { Problem } from '../problem';
import type { ProgressNode } from '../progress/schema';
import { setNodeDone } from '../progress/ticks';
import { isLeaf } from '../progress/tree';
import type { Subject } from '../subjects/schema';
import { activeSubjects } from '../subjects/subjects';
import { addTask } from './add-task';
import { latest, tasksOn } from './day-plan';
import type { Task } from './schema';

export function subjectsWithSyllabus(data: Data): Subject[] {
  return activeSubjects(data).filter(({ id }) => data.progressNodes.has(id));
}

/** A task may point at a topic, but one tick must not finish a whole topic. */
export function linkedLeaf(data: Data, task: Task): ProgressNode | undefined {
  const node = rowById(data.progressNodes, task.nodeId);
  return node && isLeaf(data.progressNodes, node) ? node : undefined;
}

/** The leaf's parent names the area, since a title such as "Day 3" says little alone. */
export function addTaskFromLeaf(nodeId: string, date: Day): Change {
  return (data, context) => {
    const leaf = rowById(data.progressNodes, nodeId);
    if (!leaf) return new Problem('missingReference');
    if (tasksOn(data, date).some((task) => task.nodeId === nodeId)) return new Problem('alreadyPlanned');
    const subArea =
      rowById(data.progressNodes, leaf.parentId)?.title ?? rowById(data.subjects, leaf.subjectId)?.name;
    return addTask({ date, title: leaf.title, subArea, nodeId })(data, context);
  };
}

export function setTaskDone(drawn: Task, done: boolean): Change {
  return (data, context) => {
    const task = latest(data.tasks, drawn);
    const leaf = linkedLeaf(data, task);
    const turnsLeaf = leaf !== undefined && (done ? !leaf.done : task.tickedLeaf);
    const ticked = putRows(data, 'tasks', [{ ...task, done, tickedLeaf: done && turnsLeaf }]);
    return turnsLeaf ? setNodeDone(leaf.id, done)(ticked, context) : ticked;
  };
}
