import { screen } from '@testing-library/react-native';

import { AREAS } from '@/storage/areas';
import { disk } from '@/storage/disk';
import { dataWith } from '@tests/support/data';
import { currentData, launchApp, openTab } from '@tests/support/render-app';

const PROMPTS = [
  ['Today', 'No tasks for this day'],
  ['Progress', 'Add your first subject'],
  ['Mistakes', 'No mistakes logged yet'],
  ['Exams', 'Add your first score'],
  ['Goals', 'Add your first target school'],
] as const;

test('1. Empty state', async () => {
  jest.useFakeTimers();
  for (const area of AREAS) await disk.wipe(area);
  await launchApp();

  for (const [tab, prompt] of PROMPTS) {
    await openTab(tab);
    expect(await screen.findByText(prompt)).toBeVisible();
    expect(screen.queryAllByRole('checkbox')).toEqual([]);
    expect(screen.queryByText(/University|Sample|%|z =/)).toBeNull();
  }
  expect(currentData()).toEqual(dataWith({}));
});
