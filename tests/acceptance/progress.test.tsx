import { fireEvent, screen, within } from '@testing-library/react-native';

import { inOrder } from '@/domain/data/order';
import { allRows, countRows } from '@/domain/data/table';

import { ENGLISH, MATHS, NOW } from '../support/data';
import { mistakeOn, nodesOf, SLIP } from '../support/nodes';
import { currentData, openTab, press, renderApp, type } from '../support/render-app';

async function openProgress(...args: Parameters<typeof renderApp>) {
  await renderApp(...args);
  await openTab('Progress');
}
const row = (name: string) => within(screen.getByRole('button', { name: `Edit ${name}` }));
const GRAMMAR = nodesOf('english', 'Grammar', 'Grammar/Tenses', 'Grammar/Modals', 'Grammar/Gerunds');

test('2. Progress roll-up', async () => {
  await openProgress({
    subjects: [ENGLISH],
    progressNodes: [...GRAMMAR, ...nodesOf('english', 'Grammar/Articles')],
  });
  await press('Tenses', 'checkbox');
  for (const name of ['Grammar', '영어']) expect(row(name).getByText('1 of 4 · 25%')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Overall progress', value: { now: 25 } })).toBeOnTheScreen();
});

test('3. Cascade delete', async () => {
  await openProgress({ subjects: [ENGLISH], progressNodes: GRAMMAR });
  await press('Edit Grammar');
  await press('Delete');
  expect(await screen.findByText(/3 items/)).toBeOnTheScreen();
  expect(countRows(currentData().progressNodes)).toBe(4);
  await press('Delete');
  expect(screen.queryAllByRole('checkbox')).toEqual([]);
  expect(countRows(currentData().progressNodes)).toBe(0);

  await press('Undo');
  expect(screen.getAllByRole('checkbox')).toHaveLength(4);
});

test('a long list is reordered around the chosen item', async () => {
  const days = Array.from({ length: 300 }, (_, index) => `Day ${index + 1}`);
  await openProgress({ subjects: [ENGLISH], progressNodes: nodesOf('english', ...days) });
  await press('Edit Day 2');
  await press('Reorder');
  await press('Move to bottom');
  expect(screen.getAllByRole('button', { name: /^Reorder Day/ })).toHaveLength(9);
  expect(screen.getByText('Showing 292–300 of 300, around Day 2')).toBeOnTheScreen();
  await fireEvent(screen.getByRole('button', { name: 'Reorder Day 2' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  expect(inOrder(allRows(currentData().progressNodes)).map(({ title }) => title)).toEqual([
    'Day 1',
    ...days.slice(2, -1),
    'Day 2',
    'Day 300',
  ]);
});

test('a subject with no items says that it lowers the overall figure, and can be archived there', async () => {
  await openProgress({ subjects: [ENGLISH, MATHS], progressNodes: nodesOf('english', 'A*') });
  expect(screen.getByRole('progressbar', { value: { now: 50 } })).toBeOnTheScreen();
  expect(screen.getByText(/counts as 0% in the overall mean/)).toBeOnTheScreen();
  await press('Archive');
  expect(screen.getByRole('progressbar', { value: { now: 100 } })).toBeOnTheScreen();
});

test('a leaf becomes a task for today, once', async () => {
  await openProgress({ subjects: [ENGLISH], progressNodes: GRAMMAR });
  await press('Edit Tenses');
  await press('Add to today’s tasks');
  expect(allRows(currentData().tasks)).toMatchObject([
    { title: 'Tenses', subArea: 'Grammar', date: '2026-11-10', nodeId: 'Tenses' },
  ]);
  await press('Edit Tenses');
  expect(screen.getByRole('button', { name: 'On today’s list' })).toBeDisabled();
});

test('a refused series keeps what was typed, and adds once it is put right', async () => {
  await openProgress({ subjects: [ENGLISH] });
  await press('Add items to 영어');
  await press('Numbered', 'radio');
  await type('First item', 'Day 1');
  await type('Last item', 'Day');
  await press('Add');
  expect(await screen.findByRole('alert')).toHaveTextContent('Include a number, as in Day 1');
  await type('Last item', 'Day 60');
  await press('Add 60 items');
  expect(row('영어').getByText('0 of 60 · 0%')).toBeOnTheScreen();
});

test('a range typed as one title can be added as a series', async () => {
  await openProgress({ subjects: [ENGLISH] });
  await press('Add items to 영어');
  await type('New item', 'Day 1 to Day 60');
  await press('Make one item for each number');
  await press('Add 60 items');
  expect(countRows(currentData().progressNodes)).toBe(60);
});

test('deleting a subject states what goes with it, and offers to archive it', async () => {
  await openProgress({
    subjects: [ENGLISH, MATHS],
    progressNodes: GRAMMAR,
    studySessions: [{ id: 's', subjectId: 'english', start: NOW, blocks: 9 }],
  });
  await press('Edit 영어');
  await press('Delete');
  expect(screen.getByText(/4 syllabus items/)).toBeOnTheScreen();
  expect(screen.getByText(/1h 30m of study time/)).toBeOnTheScreen();
  await press('Archive instead');
  expect(screen.queryAllByRole('checkbox')).toEqual([]);
  await press('영어');
  await press('Restore');
  expect(screen.getAllByRole('checkbox')).toHaveLength(4);
});

test('with too little data the insights say so and show no figure', async () => {
  await openProgress({ subjects: [ENGLISH], progressNodes: GRAMMAR });
  await press('Pace and what to work on');
  expect(await screen.findByText('Not enough data for a finish date')).toBeOnTheScreen();
  expect(screen.getByText('Not enough data to compare')).toBeOnTheScreen();
  expect(screen.queryByText(/Done by|of your hours/)).toBeNull();
});

test('the insights set the finish date against the first exam, and hours against mistakes', async () => {
  const ticks = ['2026-10-27', '2026-11-01', '2026-11-05', '2026-11-09'].map(
    (doneOn, n): [string, object] => [`독해/Day ${n}*`, { doneOn }],
  );
  const exams = ['2026-12-20', '2026-12-13', '2025-12-13'].map((date) => ({ kind: 'exam' as const, date }));
  await openProgress({
    subjects: [ENGLISH, MATHS],
    progressNodes: [
      ...nodesOf('english', '독해', ...ticks),
      ...nodesOf('maths', '선형대수', '적분학', '미분학'),
    ],
    targetSchools: [{ id: 't', customName: 'A대', themeColor: '#123456', createdAt: NOW, dates: exams }],
    studySessions: [
      { id: 's1', subjectId: 'english', nodeId: '독해', start: '2026-11-08T06:00:00+09:00', blocks: 92 },
      { id: 's2', subjectId: 'maths', nodeId: '선형대수', start: '2026-11-09T06:00:00+09:00', blocks: 8 },
    ],
    mistakeReasons: [SLIP],
    mistakes: Array.from({ length: 13 }, (_, n) =>
      n < 4 ? mistakeOn(`m${n}`, 'maths', '선형대수') : mistakeOn(`m${n}`, 'english', '독해'),
    ),
  });
  await press('Pace and what to work on');
  expect(await screen.findByText('Done by 24 Nov')).toBeOnTheScreen();
  expect(screen.getByText('19 days before your first exam, on 13 Dec')).toBeOnTheScreen();
  expect(screen.getByText('선형대수: 8% of your hours, 31% of your mistakes')).toBeOnTheScreen();
  await press('Make a task for 선형대수');
  expect(allRows(currentData().tasks)).toMatchObject([
    { title: 'Review 선형대수', date: '2026-11-10', nodeId: null },
  ]);
});
