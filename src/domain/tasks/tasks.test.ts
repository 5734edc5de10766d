import fc from 'fast-check';

import { apply, dataWith, ENGLISH, NOW, refusalOf } from '@tests/support/data';

import type { Data } from '../data/data';
import { entriesBetween } from '../data/entries';
import { rowById } from '../data/table';
import { addDays, dayRange } from '../day';
import { addTask } from './add-task';
import { areasNear } from './areas';
import { bringInUnfinished, deleteTask, editTask, postponedDay, reorderArea } from './changes';
import { byArea, tasksOn } from './day-plan';
import { activeRoutines, addRoutine, deleteRoutine, editRoutine, repeatTask } from './routines';
import { wasStudied } from './studied';
import { addTaskFromLeaf, setTaskDone } from './syllabus';

// A Tuesday.
const TODAY = '2026-11-10';
const YESTERDAY = '2026-11-09';
const TOMORROW = '2026-11-11';
const WORDS = { id: 'words', title: 'Words', subArea: '', weekdays: [0, 1, 2], from: '2026-10-01' };

const titles = (data: Data, day = TODAY) => tasksOn(data, day).map(({ title }) => title);
const task = (data: Data, title: string, day = TODAY) =>
  tasksOn(data, day).find((row) => row.title === title)!;
const layout = (data: Data) =>
  byArea(tasksOn(data, TODAY)).map(
    ({ name, tasks }) => `${name}: ${tasks.map(({ title }) => title).join('')}`,
  );

describe('a day', () => {
  const day = dataWith({
    tasks: [
      { id: 'a', date: TODAY, title: 'A', subArea: 'Reading', order: 0 },
      { id: 'b', date: TODAY, title: 'B', subArea: 'Grammar', order: 1 },
      { id: 'c', date: TODAY, title: 'C', subArea: 'reading', order: 2 },
    ],
  });

  test('groups areas regardless of case, and reorders within one', () => {
    expect(layout(day)).toEqual(['Reading: AC', 'Grammar: B']);
    expect(layout(apply(day, reorderArea(TODAY, [task(day, 'C'), task(day, 'A')])))).toEqual([
      'reading: CA',
      'Grammar: B',
    ]);
  });

  test('keeps an area in place when its first task leaves', () => {
    const first = task(day, 'A');
    expect(layout(apply(day, deleteTask(first)))).toEqual(['reading: C', 'Grammar: B']);
    expect(layout(apply(day, editTask(first, { subArea: 'Grammar' })))).toEqual([
      'reading: C',
      'Grammar: BA',
    ]);
  });

  test('refuses an empty title', () => {
    expect(refusalOf(day, editTask(task(day, 'A'), { title: ' ' }))).toMatchObject({
      code: 'required',
      field: 'title',
    });
  });

  test('offers the default area, those in use and the subjects, once each', () => {
    const data = dataWith({
      subjects: [ENGLISH],
      tasks: ['어휘', '문법', '어휘'].map((subArea, index) => ({
        id: `t${index}`,
        date: '2026-10-30',
        title: 'A',
        subArea,
      })),
    });
    expect(areasNear(data, TODAY)).toEqual(['', '문법', '어휘', '영어']);
  });

  test('is studied once it has a tick or recorded time', () => {
    const data = dataWith({
      subjects: [ENGLISH],
      settings: [{ id: 'settings', dayStartHour: 4 }],
      studySessions: [{ id: 's', subjectId: ENGLISH.id, start: '2026-11-01T01:00:00+09:00', blocks: 1 }],
      tasks: [
        { id: 'a', date: '2026-11-02', title: 'A', done: true },
        { id: 'b', date: '2026-11-03', title: 'B' },
      ],
    });
    expect(dayRange('2026-10-30', TODAY).filter((other) => wasStudied(data, other))).toEqual([
      '2026-10-31',
      '2026-11-02',
    ]);
  });
});

describe('moving', () => {
  test.each([
    ['2026-11-01', TOMORROW],
    [TODAY, TOMORROW],
    ['2026-11-30', '2026-12-01'],
  ])('a task of %s is put off to %s', (date, expected) => {
    const before = dataWith({
      tasks: [
        { id: 'a', date, title: 'A' },
        { id: 'b', date: expected, title: 'B', order: 5 },
      ],
    });
    const moving = task(before, 'A', date);
    const after = apply(before, editTask(moving, { date: postponedDay(moving, TODAY) }));
    expect([titles(after, date), titles(after, expected)]).toEqual([[], ['B', 'A']]);
  });

  test('two weeks of unfinished tasks come in, oldest first, without routines', () => {
    const data = dataWith({
      routines: [{ ...WORDS, weekdays: [0] }],
      tasks: [
        { id: 'a', date: YESTERDAY, title: 'Yesterday' },
        { id: 'b', date: '2026-10-27', title: 'Two weeks ago', order: 3 },
        { id: 'c', date: '2026-10-26', title: 'Too old' },
        { id: 'd', date: YESTERDAY, title: 'Done', done: true },
        { id: 'e', date: YESTERDAY, title: 'Words', routineId: 'words' },
        { id: 'f', date: TODAY, title: 'Planned' },
      ],
    });
    expect(titles(apply(data, bringInUnfinished))).toEqual(['Planned', 'Two weeks ago', 'Yesterday']);
  });
});

describe('a routine', () => {
  const data = dataWith({ routines: [WORDS] });
  const routine = activeRoutines(data)[0]!;

  test('shows on its weekdays, ahead of typed tasks, and never before it was made', () => {
    const made = apply(dataWith({}), addRoutine('words', WORDS));
    expect(dayRange('2026-11-02', '2026-11-17').filter((day) => titles(made, day).length > 0)).toEqual([
      TODAY,
      TOMORROW,
      '2026-11-16',
      '2026-11-17',
    ]);
    expect(titles(apply(made, addTask({ date: TODAY, title: 'A' })))).toEqual(['Words', 'A']);
    expect(refusalOf(made, addRoutine('x', { ...WORDS, weekdays: [] }))).toMatchObject({
      code: 'noWeekday',
      field: 'weekdays',
    });
  });

  test('writes one row when its task is ticked', () => {
    const ticked = apply(data, setTaskDone(task(data, 'Words'), true));
    expect(entriesBetween(data, ticked)).toHaveLength(1);
    expect(tasksOn(ticked, TODAY)).toMatchObject([{ done: true }]);
    expect(tasksOn(ticked, TOMORROW)).toMatchObject([{ done: false }]);
  });

  test('does not bring back a task that was deleted or moved, even after an edit', () => {
    const moved = apply(data, editTask(task(data, 'Words'), { date: TOMORROW }));
    expect([titles(moved), titles(moved, TOMORROW)]).toEqual([[], ['Words', 'Words']]);
    const deleted = apply(data, deleteTask(task(data, 'Words')));
    const edited = apply(deleted, editRoutine(routine, { ...WORDS, title: 'Idioms' }));
    expect([titles(edited), titles(edited, TOMORROW)]).toEqual([[], ['Idioms']]);
  });

  test('keeps what was ticked or reworded, and takes along what was only stored', () => {
    const stored = dataWith({
      routines: [WORDS],
      tasks: [
        { id: 'a', date: TODAY, title: 'Words', done: true, routineId: 'words' },
        { id: 'b', date: TOMORROW, title: 'Words', routineId: 'words' },
        { id: 'c', date: '2026-11-16', title: 'Words, day 9', routineId: 'words' },
      ],
    });
    const week = (state: Data) =>
      [TODAY, TOMORROW, '2026-11-16', '2026-11-17'].map((day) => titles(state, day).join());
    expect(week(apply(stored, editRoutine(routine, { ...WORDS, title: 'Idioms' })))).toEqual([
      'Words',
      'Idioms',
      'Words, day 9',
      'Idioms',
    ]);
    expect(week(apply(stored, deleteRoutine(routine)))).toEqual(['Words', '', 'Words, day 9', '']);
  });

  test('made from a task does not double it', () => {
    const before = apply(dataWith({}), addTask({ date: TODAY, title: 'Words' }));
    const after = apply(before, repeatTask(task(before, 'Words'), { ...WORDS, date: TODAY }));
    expect([YESTERDAY, TODAY, TOMORROW].map((day) => titles(after, day))).toEqual([[], ['Words'], ['Words']]);
  });

  test('leaves every past day as it was, whatever came before the edit or deletion', () => {
    const step = fc.record({
      action: fc.constantFrom('tick', 'delete', 'postpone', 'edit', 'end'),
      wait: fc.nat(3),
      offset: fc.integer({ min: -3, max: 3 }),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    });
    fc.assert(
      fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
        let [state, today] = [data, TODAY];
        for (const [index, { action, wait, offset, weekdays }] of steps.entries()) {
          today = addDays(today, wait);
          const now = `${today}T09:00:00+09:00`;
          const [current] = activeRoutines(state);
          const [first] = tasksOn(state, addDays(today, offset));
          const past = () => dayRange('2026-11-01', addDays(today, -1)).map((day) => tasksOn(state, day));
          if (current && (action === 'edit' || action === 'end')) {
            const before = past();
            const fields = { title: `Version ${index}`, subArea: '', weekdays };
            state = apply(
              state,
              action === 'edit' ? editRoutine(current, fields) : deleteRoutine(current),
              now,
            );
            expect(past()).toEqual(before);
          } else if (first) {
            const later = editTask(first, { date: postponedDay(first, today) });
            state = apply(
              state,
              action === 'tick' ? setTaskDone(first, true) : action === 'delete' ? deleteTask(first) : later,
              now,
            );
          }
          const days = dayRange('2026-11-01', addDays(today, 7)).map((day) => tasksOn(state, day));
          expect(days.every((tasks) => tasks.filter(({ routineId }) => routineId !== null).length <= 1)).toBe(
            true,
          );
          expect(new Set(days.flat().map(({ id }) => id)).size).toBe(days.flat().length);
        }
      }),
    );
  });
});

describe('a task from the syllabus', () => {
  const syllabus = (done: boolean) =>
    dataWith({
      subjects: [ENGLISH],
      progressNodes: [
        { id: 'grammar', subjectId: ENGLISH.id, title: '문법', createdAt: NOW },
        { id: 'tense', subjectId: ENGLISH.id, parentId: 'grammar', title: '시제', done, createdAt: NOW },
      ],
    });
  const tick = (data: Data, done: boolean) => apply(data, setTaskDone(tasksOn(data, TODAY)[0]!, done));
  const leafDone = (data: Data) => rowById(data.progressNodes, 'tense')!.done;

  test('is changed as it is now, when the screen has yet to follow a tick', () => {
    const planned = apply(syllabus(false), addTaskFromLeaf('tense', TODAY));
    const drawn = tasksOn(planned, TODAY)[0]!;
    const ticked = tick(planned, true);

    expect(leafDone(apply(ticked, setTaskDone(drawn, false)))).toBe(false);
    for (const change of [editTask(drawn, { title: '완료 시제' }), reorderArea(TODAY, [drawn])]) {
      expect(tasksOn(apply(ticked, change), TODAY)).toMatchObject([{ done: true, tickedLeaf: true }]);
    }
  });

  test('ticks its leaf, and unticks it again', () => {
    const ticked = tick(apply(syllabus(false), addTaskFromLeaf('tense', TODAY)), true);
    expect(layout(ticked)).toEqual(['문법: 시제']);
    expect([leafDone(ticked), leafDone(tick(ticked, false))]).toEqual([true, false]);
  });

  test('cannot untick a leaf that was done before', () => {
    expect(leafDone(tick(tick(apply(syllabus(true), addTaskFromLeaf('tense', TODAY)), true), false))).toBe(
      true,
    );
  });

  test('does not finish a whole topic', () => {
    expect(
      leafDone(
        tick(apply(syllabus(false), addTask({ date: TODAY, title: '문법', nodeId: 'grammar' })), true),
      ),
    ).toBe(false);
  });
});
