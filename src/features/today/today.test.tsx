import { act, fireEvent, screen } from '@testing-library/react-native';

import { rowById } from '@/domain/data/table';
import * as checkbox from '@/ui/checkbox';
import { ENGLISH, NOW } from '@tests/support/data';
import { currentData, passMinutes, press, renderApp, restartApp, type } from '@tests/support/render-app';

const TODAY = '2026-11-10';
const WORDS = { id: 'words', title: 'Words', weekdays: [0, 1, 2], from: '2026-11-01' };
const tasks = [...'ABC'].map((title, order) => ({ id: title, date: TODAY, title, order }));

function titles() {
  return screen
    .queryAllByRole('checkbox')
    .map((box) => box.props.accessibilityLabel ?? box.props['aria-label']);
}

async function addTask(title: string) {
  await type('New task', title);
  await fireEvent(screen.getByLabelText('New task'), 'submitEditing');
}

async function rowAction(title: string, actionName: string) {
  await fireEvent(screen.getByRole('button', { name: `Reorder ${title}` }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

test('a title alone makes a task, and one that is too long stays in the box', async () => {
  await renderApp();
  await addTask('  Words ');
  await addTask('가'.repeat(201));
  expect(titles()).toEqual(['Words']);
  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 200 characters');
  expect(screen.getByLabelText('New task')).toHaveDisplayValue('가'.repeat(201));
});

test('a screen reader reorders and deletes, and Undo brings the task back', async () => {
  await renderApp({ tasks });
  await rowAction('A', 'moveDown');
  await rowAction('B', 'moveUp');
  expect(titles()).toEqual(['B', 'A', 'C']);
  await rowAction('A', 'delete');
  expect(titles()).toEqual(['B', 'C']);
  await press('Undo');
  expect(titles()).toEqual(['B', 'A', 'C']);
});

test('a tick redraws its own row and no other', async () => {
  const drawn = jest.spyOn(checkbox, 'Checkbox');
  await renderApp({ tasks, routines: [WORDS] });
  drawn.mockClear();
  await press('B', 'checkbox');
  // The box shows the tick, lets go of it, and takes it from the data.
  expect(drawn.mock.calls.map(([{ label }]) => label)).toEqual(['B', 'B', 'B']);
  expect(screen.getByRole('button', { name: 'Tue, 10 Nov, studied' })).toBeOnTheScreen();
  drawn.mockRestore();
});

test('the day rolls over, unless another was picked', async () => {
  await renderApp({ tasks }, `${TODAY}T23:59:59+09:00`);
  await passMinutes(1);
  expect(screen.getByText('No tasks for this day')).toBeOnTheScreen();

  await press('Wed, 11 Nov: pick a date');
  await press('Tue, 10 Nov 2026');
  await passMinutes(24 * 60);
  await act(() => jest.advanceTimersByTime(60_000));
  expect(titles()).toEqual(['A', 'B', 'C']);
  await press('Today');
  await press('Bring in 3 unfinished tasks');
  expect(screen.getByRole('button', { name: 'Thu, 12 Nov: pick a date' })).toBeOnTheScreen();
  expect(titles()).toEqual(['A', 'B', 'C']);
});

test('a task is edited, and moved to tomorrow with the edit', async () => {
  await renderApp({ tasks });
  await press('Edit A');
  await type('Date', 'soon');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a date, such as 2026-12-04');
  await type('Title', 'Z');
  await press('Move to tomorrow');
  expect(titles()).toEqual(['B', 'C']);
  await press('Wed, 11 Nov');
  expect(titles()).toEqual(['Z']);
});

test('looking at days writes nothing, and an edited routine leaves yesterday alone', async () => {
  await renderApp({ routines: [WORDS] });
  const before = currentData();
  for (const name of ['Next week', 'Previous week', 'Mon, 9 Nov', 'Today']) {
    await press(name);
    expect(titles()).toEqual(['Words']);
  }
  expect(currentData()).toBe(before);

  await press('Edit Words');
  await press('Edit routine');
  await fireEvent.changeText(screen.getAllByLabelText('Title').at(-1)!, 'Idioms');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Save' }).at(0)!);
  await restartApp();
  expect(titles()).toEqual(['Idioms']);
  await press('Mon, 9 Nov');
  expect(titles()).toEqual(['Words']);
});

test('a task repeats on the weekdays chosen for it', async () => {
  await renderApp({ tasks });
  await press('Edit B');
  await press('Repeat');
  await press('Thu', 'checkbox');
  await press('Save');
  await press('Thu, 12 Nov');
  expect(titles()).toEqual(['B']);

  await press('Routines');
  await press(/^B/);
  await press('Delete');
  await press('Close');
  expect(titles()).toEqual([]);
});

test('leaves become tasks one tap each, once a day, and a task ticks its leaf', async () => {
  await renderApp({
    subjects: [ENGLISH],
    progressNodes: ['Tenses', 'Voice'].map((id) => ({
      id,
      subjectId: ENGLISH.id,
      title: id,
      createdAt: NOW,
    })),
  });
  await press('From the syllabus');
  for (const leaf of ['Tenses', 'Voice', 'Tenses']) await press(leaf, 'radio');
  expect(screen.getByRole('alert')).toHaveTextContent('That is already a task for this day');
  await press('Done');
  expect(titles()).toEqual(['Tenses', 'Voice']);
  await press('Tenses', 'checkbox');
  expect(rowById(currentData().progressNodes, 'Tenses')).toMatchObject({ done: true, doneOn: TODAY });
});

test('a very long area folds, keeps a new task in view, and reorders without losing the folded ones', async () => {
  const many = Array.from({ length: 70 }, (_, order) => ({
    id: `${order}`,
    date: TODAY,
    title: `T${order}`,
    order,
  }));
  const names = many.map(({ title }) => title);
  await renderApp({ tasks: many });
  expect(titles()).toEqual(names.slice(0, 40));

  await addTask('New');
  expect(titles()).toEqual([...names.slice(0, 39), 'New']);
  await rowAction('New', 'moveUp');
  await press('Show 20 more');
  await press('Show 11 more');
  expect(titles()).toEqual([...names.slice(0, 38), 'New', ...names.slice(39), 'T38']);
});
