import { screen } from '@testing-library/react-native';

import { ownData } from '@/store/planner';
import { currentData, press, renderApp } from '@tests/support/render-app';

test('Help works a z-score through and explains each reading', async () => {
  await renderApp();
  await press('Help');
  expect(await screen.findByText('z = 1.0')).toBeOnTheScreen();
  await press('3. Your percentile');
  expect(screen.getByText(/only among one academy/)).toBeOnTheScreen();
});

test('the sample can be changed and left, and the student’s records are as they were', async () => {
  await renderApp({ tasks: [{ id: 'mine', date: '2026-11-10', title: 'My own task' }] });
  const before = currentData();
  await press('Help');
  await press('Look around with sample data');

  expect(await screen.findByText('Sample: made-up figures')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'My own task' })).toBeNull();
  await press(/^Grammar drill/, 'checkbox');
  expect(ownData()).toBe(before);

  await press('Leave sample');
  expect(await screen.findByRole('checkbox', { name: 'My own task' })).toBeOnTheScreen();
  expect(currentData()).toBe(before);
});
