import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/shell/app';
import { dismissNotice } from '@/store/notice';
import { plannerStore } from '@/store/planner';

import { dataWith, NOW, type Rows } from './data';

/** Starts the whole app in English on the given rows, with a fake clock. */
export async function renderApp(rows: Rows = {}, now = NOW) {
  jest.useFakeTimers({ now: new Date(now) });
  dismissNotice();
  plannerStore.setState({ data: dataWith(rows), undoData: null });
  await render(<App />);
  await screen.findByRole('tab', { name: 'Today' });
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
