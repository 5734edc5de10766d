import { screen } from '@testing-library/react-native';

import * as rollUp from '@/domain/progress/roll-up';
import { NOTEBOOK } from '@tests/support/mistakes';
import { openTab, press, renderApp } from '@tests/support/render-app';

test('the five tabs open, and Help and Settings open from the header', async () => {
  await renderApp();
  for (const tab of ['Progress', 'Mistakes', 'Exams', 'Goals', 'Today'] as const) {
    await openTab(tab);
    expect(screen.getByRole('tab', { name: tab })).toBeSelected();
  }
  for (const page of ['Help', 'Settings']) {
    await press(page);
    expect(await screen.findByRole('heading', { name: page })).toBeOnTheScreen();
    await press('Back');
  }
});

test('a hidden tab computes nothing, and catches up when it is shown', async () => {
  const task = { id: 'task', date: '2026-11-10', title: 'Tenses', nodeId: 'tense' };
  await renderApp({ ...NOTEBOOK, tasks: [task] });
  await openTab('Progress');
  await openTab('Today');
  const overall = jest.spyOn(rollUp, 'overallTally');

  await press('Tenses', 'checkbox');
  expect(overall).not.toHaveBeenCalled();

  await openTab('Progress');
  expect(overall).toHaveLastReturnedWith(expect.objectContaining({ done: 1, total: 4 }));
});
