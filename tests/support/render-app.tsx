import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/shell/app';
import { AREAS } from '@/storage/areas';
import { disk } from '@/storage/disk';
import { openSaveFile } from '@/storage/open';
import { dismissNotice } from '@/store/notice';
import { plannerStore } from '@/store/planner';
import { attachSaveFile } from '@/store/saving';
import { startPlanner } from '@/store/start';

import { dataWith, NOW, type Rows } from './data';

/** Starts the whole app in English on the given rows, with a fake clock. */
export async function renderApp(rows: Rows = {}, now = NOW) {
  jest.useFakeTimers({ now: new Date(now) });
  attachSaveFile(null);
  for (const area of AREAS) await disk.wipe(area);
  const file = await openSaveFile(disk);
  if (typeof file === 'string') throw new Error(`A wiped disk is ${file}`);
  await file.save(dataWith(rows));
  await launchApp();
  await screen.findByRole('tab', { name: 'Today' });
}

/** Starts the app on whatever the disk holds, with nothing carried over in memory. */
export async function launchApp() {
  attachSaveFile(null);
  dismissNotice();
  plannerStore.setState(plannerStore.getInitialState(), true);
  await startPlanner();
  await render(<App />);
}

/** Kills the app and opens it again. */
export async function restartApp() {
  await screen.unmount();
  await launchApp();
  await screen.findAllByRole('tab');
}

export function currentData() {
  return plannerStore.getState().data;
}

export async function press(name: string | RegExp, role: 'button' | 'tab' | 'radio' | 'checkbox' = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function openTab(name: 'Today' | 'Progress' | 'Mistakes' | 'Exams' | 'Goals') {
  await press(name, 'tab');
  await screen.findByRole('heading', { name });
}

export async function type(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Jumps the clock, as when the screen was off, and lets the next tick come. */
export async function passMinutes(minutes: number) {
  await act(() => {
    jest.setSystemTime(Date.now() + minutes * 60_000 - 1000);
    jest.advanceTimersByTime(1000);
  });
}
