import { screen } from '@testing-library/react-native';

import { allRows } from '@/domain/data/table';
import { mistake, mistakes, NOTEBOOK } from '@tests/support/mistakes';
import { currentData, openTab, passMinutes, press, renderApp, type } from '@tests/support/render-app';

const cards = () =>
  screen
    .getAllByRole('button', { name: /^\d\. / })
    .map((card) => card.props['aria-label'] ?? card.props.accessibilityLabel);

test('6. Top mistake reasons', async () => {
  await renderApp({ subjects: NOTEBOOK.subjects });
  await openTab('Mistakes');
  for (const label of ['A', 'A', 'A', 'B']) {
    await press('Add a mistake');
    if (screen.queryByRole('button', { name: 'New reason' })) await press('New reason');
    await type('New reason', label);
    await press('Save');
  }
  expect(cards()).toEqual(['1. A: 3 mistakes', '2. B: 1 mistake']);
});

test('a mistake with no reason is refused, and what was typed stays', async () => {
  await renderApp(NOTEBOOK);
  await openTab('Mistakes');
  await press('Add a mistake');
  await type('Source', '기출 1200제');
  await type('Question', '12번');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose a reason, or add a new one');
  await press('단어 모름', 'radio');
  await press('Save');
  expect(allRows(currentData().mistakes)).toMatchObject([{ source: '기출 1200제 Q12', reasonId: 'word' }]);
});

test('the subject, a card, a bar and the state each narrow the list', async () => {
  await renderApp({
    ...NOTEBOOK,
    mistakes: [
      mistake('a', { source: 'Source A', nodeId: 'tense' }),
      mistake('b', { source: 'Source B', reasonId: 'time', resolved: true }),
      mistake('c', { source: 'Source C', subjectId: 'maths', reasonId: 'slip' }),
    ],
  });
  await openTab('Mistakes');
  const listed = () =>
    screen
      .queryAllByText(/^Source [A-C]$/)
      .map(({ children }) => String(children).at(-1))
      .sort()
      .join('');

  await press('수학', 'radio');
  expect(listed()).toBe('C');
  await press('All', 'radio');
  await press(/^\d\. 시간 부족/);
  expect(listed()).toBe('B');
  await press('문법 (영어): 1 mistake');
  expect(listed()).toBe('A');
  await press('Remove filter: 문법');
  await press('Filters');
  await press('Unresolved', 'radio');
  await press('Show mistakes');
  expect(listed()).toBe('AC');
});

test('a longer period brings older mistakes into the cards', async () => {
  const createdAt = '2026-06-01T10:00:00+09:00';
  await renderApp({ ...NOTEBOOK, mistakes: [mistake('a'), ...mistakes(2, { reasonId: 'time', createdAt })] });
  await openTab('Mistakes');
  expect(cards()).toEqual(['1. 단어 모름: 1 mistake']);
  await press('Period: Last 30 days');
  await press('All time', 'radio');
  expect(cards()).toEqual(['1. 시간 부족: 2 mistakes', '2. 단어 모름: 1 mistake']);
});

test('a reason in use cannot be deleted, but can be merged, and the merge undone', async () => {
  await renderApp({ ...NOTEBOOK, mistakes: [mistake('a', { reasonId: 'time' }), mistake('b')] });
  const before = currentData();
  await openTab('Mistakes');
  await press('Manage reasons');
  await press(/^시간 부족\s*1 mistake$/);
  await press('Delete');
  expect(screen.getByRole('alert')).toHaveTextContent(/still use this reason/);
  await press('단어 모름', 'radio');
  await press('Merge');
  expect(allRows(currentData().mistakes).map(({ reasonId }) => reasonId)).toEqual(['word', 'word']);
  await press('Undo');
  expect(currentData()).toBe(before);
});

test('Today offers the day’s re-solves, up to a limit that can be changed', async () => {
  await renderApp({ ...NOTEBOOK, mistakes: mistakes(30) });
  await press('20 to re-solve');
  await press('Daily limit: 20');
  await type('Mistakes a day', '2');
  await press('Save');
  await press('Later');
  expect(screen.getByText('Workbook Q2')).toBeOnTheScreen();
  await press('Solved');
  expect(screen.getByText('It comes back on 12 Nov')).toBeOnTheScreen();
  // The second tap of a double tap.
  await press('Solved');
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  await passMinutes(1);
  await press('Missed again');
  expect(screen.getByText('Done for today')).toBeOnTheScreen();
  await press('Close');
  expect(screen.queryByText(/to re-solve$/)).toBeNull();
});

test('a paper review reopens the question that lacks a reason, and is undone in one step', async () => {
  await renderApp(NOTEBOOK);
  const before = currentData();
  await openTab('Mistakes');
  await press('Paper review');
  await press('Next');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose a school and a year');
  await press('Mock', 'radio');
  await press('Points, penalty and date');
  await type('Points per question', '2,5점');
  await press('Next');
  await press('Question 3', 'checkbox');
  await press('Blank', 'radio');
  await press('Question 8', 'checkbox');
  await press('Next');
  await press('단어 모름', 'radio');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose a reason for question 8');
  await press('시간 부족', 'radio');
  await press('Save');

  expect(allRows(currentData().examRecords)).toMatchObject([{ kind: 'mock', score: 95, maxScore: 100 }]);
  expect(await screen.findByText('Mock of 10 Nov Q8')).toBeOnTheScreen();
  await press('Undo');
  expect(currentData()).toBe(before);
});
