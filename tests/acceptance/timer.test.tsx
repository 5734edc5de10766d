import { screen } from '@testing-library/react-native';

import { ENGLISH } from '@tests/support/data';
import { currentData, passMinutes, press, renderApp } from '@tests/support/render-app';
import { at, sessionsOf } from '@tests/support/time';

async function runTimerFor(minutes: number) {
  await renderApp({ subjects: [ENGLISH] }, at('10:00'));
  await press(/Open the timer/);
  await screen.findByRole('heading', { name: 'Timer' });
  await press('Start');
  await passMinutes(minutes);
  await press('Stop');
}

test('4. Timer rounding', async () => {
  await runTimerFor(27);
  expect(sessionsOf(currentData())).toEqual(['english 11-10 10:00 ×2']);
  expect(screen.getByText('Saved 20m (2 blocks)')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Time grid: 2 of 144 cells filled' })).toBeOnTheScreen();
  expect(screen.getByTestId('stroke', { includeHiddenElements: true })).toHaveStyle({
    top: `${1000 / 24}%`,
    left: '0%',
    right: `${400 / 6}%`,
  });
});

test('5. Short session', async () => {
  await runTimerFor(6);
  expect(sessionsOf(currentData())).toEqual([]);
  expect(screen.getByText('Under 10 minutes, so nothing was saved')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});
