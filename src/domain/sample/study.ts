import { type Change, type Draft, putRows, saveRows } from '../data/change';
import type { Data } from '../data/data';
import { allRows, bucketRows } from '../data/table';
import { addDays, type Day } from '../day';
import type { ProgressNode } from '../progress/schema';
import { allSubjects } from '../subjects/subjects';
import { BLOCK_MINUTES } from '../time/schema';
import { instantAt, type Scene, times } from './scene';
import { numbered, WORDING } from './wording';

const FIRST_CELL = 8 * 6;
const WAKING_CELLS = 15 * 6;

function leavesOf(nodes: readonly ProgressNode[]): ProgressNode[] {
  const parents = new Set(nodes.map(({ parentId }) => parentId));
  return nodes.filter(({ id }) => !parents.has(id));
}

function subjectsWithLeaves(data: Data): { id: string; leaves: ProgressNode[] }[] {
  return allSubjects(data).map(({ id }) => ({ id, leaves: leavesOf(bucketRows(data.progressNodes, id)) }));
}

/** Fills the syllabus up to its size with lessons under the template's items. */
export function addLessons(scene: Scene): Change {
  return (data) => {
    const nodes = allRows(data.progressNodes);
    const parents = leavesOf(nodes);
    const lessons = times(Math.max(0, scene.size.nodes - nodes.length), (index) => {
      const parent = parents[index % parents.length] as ProgressNode;
      const order = Math.floor(index / parents.length);
      return {
        ...parent,
        id: scene.newId(),
        parentId: parent.id,
        order,
        title: numbered(WORDING[scene.language].lesson, order + 1),
      };
    });
    return putRows(data, 'progressNodes', lessons);
  };
}

export function tickLeaves(scene: Scene): Change {
  return (data) => {
    const ticked = subjectsWithLeaves(data).flatMap(({ leaves }, place) => {
      const reached = leaves.slice(0, Math.round(leaves.length * (0.9 - place * 0.2)));
      return reached
        .map((leaf, index) => ({ ...leaf, done: true, doneOn: scene.dayAt(index / reached.length) }))
        .filter(() => scene.chance(0.9));
    });
    return putRows(data, 'progressNodes', ticked);
  };
}

export function addTasks(scene: Scene): Change {
  const { tasks, tasksToday } = scene.size;
  const kinds = WORDING[scene.language].tasks;
  const task = (date: Day, order: number, done: boolean): Draft<'tasks'> => {
    const [subArea, title] = kinds[order % kinds.length] as (typeof kinds)[number];
    return { id: scene.newId(), date, subArea, title: numbered(title, 1 + (order % 57)), done, order };
  };
  return (data) =>
    saveRows(data, 'tasks', [
      ...times(tasks, (index) => task(scene.dayAt(index / tasks), index, scene.chance(0.93))),
      ...times(tasksToday, (index) => task(scene.today, tasks + index, index < tasksToday / 3)),
    ]);
}

export function addSessions(scene: Scene): Change {
  const { sessions, days } = scene.size;
  const perDay = Math.ceil(sessions / (days + 0.5));
  const room = Math.floor(WAKING_CELLS / perDay);
  return (data) => {
    const subjects = subjectsWithLeaves(data);
    // Counted back from this morning, whose afternoon is still to come.
    const rows = times(sessions, (index) => {
      const place = index + Math.floor(perDay / 2);
      const slot = perDay - 1 - (place % perDay);
      const blocks = scene.whole(Math.ceil(room * 0.3), Math.ceil(room * 0.85));
      const cell = FIRST_CELL + slot * room + scene.whole(0, room - blocks);
      const subject = scene.favour(subjects);
      return {
        id: scene.newId(),
        subjectId: subject.id,
        nodeId: scene.pick(subject.leaves).id,
        start: instantAt(addDays(scene.today, -Math.floor(place / perDay)), cell * BLOCK_MINUTES),
        blocks,
      };
    });
    return saveRows(data, 'studySessions', rows);
  };
}

export function addMistakes(scene: Scene): Change {
  const { sources, notes } = WORDING[scene.language];
  return (data) => {
    const subjects = subjectsWithLeaves(data).map((subject, place) => ({
      id: subject.id,
      weakSpots: times(12, () => scene.pick(subject.leaves)),
      reasons: allRows(data.mistakeReasons).filter(
        ({ subjectId }) => (subjectId ?? subject.id) === subject.id,
      ),
      notes: notes[place] ?? [''],
    }));
    const rows = times(scene.size.mistakes, (index) => {
      const share = index / scene.size.mistakes;
      const subject = scene.pick(subjects);
      return {
        id: scene.newId(),
        subjectId: subject.id,
        nodeId: scene.favour(subject.weakSpots).id,
        reasonId: scene.favour(subject.reasons).id,
        source: numbered(scene.pick(sources), scene.whole(1, 40)),
        note: scene.pick(subject.notes),
        resolved: scene.chance(share < 0.93 ? 0.95 : 0.3),
        createdAt: instantAt(scene.dayAt(share), scene.whole(9 * 60, 23 * 60)),
      };
    });
    return saveRows(data, 'mistakes', rows);
  };
}
