import fc from 'fast-check';

import { apply, dataWith, ENGLISH, MATHS } from '@tests/support/data';
import { mistake, mistakes, NOTEBOOK } from '@tests/support/mistakes';

import type { Data } from '../data/data';
import { rowById } from '../data/table';
import { addDays, type Day } from '../day';
import { type Answer, answerMistake } from './answer';
import { queueOn } from './queue';

const TODAY = '2026-11-10';
const on = (data: Data, today: Day, cap = 20, dayStartHour = 0) =>
  queueOn(today, dayStartHour, data.subjects)(data.mistakes, cap);
const answer = (data: Data, id: string, given: Answer, day: Day) =>
  apply(data, answerMistake(id, given), `${day}T09:00:00+09:00`);

/** Gives each answer on the day that the mistake comes back. */
function history(answers: Answer[]) {
  let data = dataWith({ ...NOTEBOOK, mistakes: [mistake('a')] });
  let day = TODAY;
  return answers.map((given) => {
    data = answer(data, 'a', given, day);
    const { review, resolved } = rowById(data.mistakes, 'a')!;
    day = review!.dueOn;
    return { ...review!, resolved };
  });
}

test('a mistake first comes back on the study day after it was logged', () => {
  const data = dataWith({
    ...NOTEBOOK,
    mistakes: [mistake('a', { createdAt: '2026-11-10T01:00:00+09:00' })],
  });
  expect(on(data, TODAY).left).toBe(0);
  expect(on(data, TODAY, 20, 4).left).toBe(1);
  expect(on(data, '2026-11-11').left).toBe(1);
});

test('resolved mistakes and those of an archived subject stay away', () => {
  const data = dataWith({
    ...NOTEBOOK,
    subjects: [ENGLISH, { ...MATHS, archived: true }],
    mistakes: [mistake('a', { resolved: true }), mistake('b', { subjectId: 'maths', reasonId: 'slip' })],
  });
  expect(on(data, TODAY).inOrder()).toEqual([]);
});

test('three solves, at widening gaps, resolve a mistake', () => {
  expect(history(['solved', 'solved', 'solved'])).toMatchObject([
    { dueOn: '2026-11-12', resolved: false },
    { dueOn: '2026-11-18', resolved: false },
    { resolved: true },
  ]);
});

test('a miss brings it back the next day and restarts the run', () => {
  const steps = history(['solved', 'solved', 'missed', 'solved']);
  expect(steps.map(({ streak }) => streak)).toEqual([1, 2, 0, 1]);
  expect(steps[2]?.dueOn).toBe(addDays(steps[2]!.answeredOn, 1));
});

test('whatever the answers, it returns on a later day and resolves only on three in a row', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom<Answer>('solved', 'missed'), { maxLength: 30 }), (all) => {
      const end = all.findIndex((_, at) => at >= 2 && !all.slice(at - 2, at + 1).includes('missed'));
      history(end < 0 ? all : all.slice(0, end + 1)).forEach(({ dueOn, answeredOn, resolved }, index) => {
        expect(dueOn > answeredOn).toBe(true);
        expect(resolved).toBe(index === end);
      });
    }),
  );
});

test('a backlog is served a day’s cap at a time, and answering does not refill it', () => {
  let data = dataWith({ ...NOTEBOOK, mistakes: mistakes(500) });
  expect(on(data, TODAY)).toMatchObject({ answered: 0, left: 20, capped: true });
  for (const { id } of on(data, TODAY).inOrder()) data = answer(data, id, 'solved', TODAY);
  expect(on(data, TODAY)).toMatchObject({ answered: 20, left: 0, capped: true });
  expect(on(data, TODAY, 25).inOrder()).toHaveLength(5);
  expect(on(data, TODAY, 5).inOrder()).toEqual([]);
  expect(on(data, addDays(TODAY, 8)).left).toBe(20);
});

test('mistakes under way come first, then the newest', () => {
  const review = { answeredOn: '2026-11-01', dueOn: '2026-11-03', streak: 1, stability: 2, difficulty: 5 };
  const old = '2025-03-01T10:00:00+09:00';
  const data = dataWith({
    ...NOTEBOOK,
    mistakes: [
      mistake('imported', { createdAt: old }),
      mistake('yesterday'),
      mistake('due', { createdAt: old, review: { ...review, dueOn: TODAY } }),
      mistake('overdue', { createdAt: old, review }),
      mistake('later', { createdAt: old, review: { ...review, dueOn: '2026-11-11' } }),
    ],
  });
  expect(
    on(data, TODAY)
      .inOrder()
      .map(({ id }) => id),
  ).toEqual(['overdue', 'due', 'yesterday', 'imported']);
});

test('one day’s mistakes come back book by book, in question order', () => {
  const typed = ['문법 12번', '독해 3번', '문법 9번', '문법 15번'];
  const data = dataWith({
    ...NOTEBOOK,
    mistakes: typed.map((source, minute) =>
      mistake(source, { source, createdAt: `2026-11-09T10:0${minute}:00+09:00` }),
    ),
  });
  expect(
    on(data, TODAY)
      .inOrder()
      .map(({ source }) => source),
  ).toEqual(['독해 3번', '문법 9번', '문법 12번', '문법 15번']);
});
