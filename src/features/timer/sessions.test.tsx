import { fireEvent, screen } from '@testing-library/react-native';

import { allRows } from '@/domain/data/table';
import { ENGLISH, MATHS, NOW, type Rows } from '@tests/support/data';
import { currentData, press, renderApp, type } from '@tests/support/render-app';
import { at, sessionAt, sessionsOf } from '@tests/support/time';

async function openTimer(rows: Rows = {}, now = NOW) {
  await renderApp({ subjects: [ENGLISH, MATHS], ...rows }, now);
  await press(/Open the timer/);
  await screen.findByRole('heading', { name: 'Timer' });
}

test('a session is entered by its times, edited, deleted and brought back', async () => {
  await openTimer({
    progressNodes: [{ id: 'grammar', subjectId: 'english', title: '문법', createdAt: NOW }],
  });
  await press('Enter times');
  await type('Start time', '11');
  await type('End time', '1');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/The end is before the start/);
  await type('End time', '오후 1시 5분');
  expect(screen.getByText('Fills 11:00–13:00 on 10 Nov: 2h')).toBeOnTheScreen();
  await press('Save');

  await press(/11:00–13:00/);
  await press('문법', 'radio');
  await type('Note', ' 가정법 ');
  await press('Save');
  expect(allRows(currentData().studySessions)).toMatchObject([
    { blocks: 12, nodeId: 'grammar', note: '가정법' },
  ]);

  await press(/영어 · 문법/);
  await press('Delete');
  expect(sessionsOf(currentData())).toEqual([]);
  await press('Undo');
  expect(sessionsOf(currentData())).toEqual(['english 11-10 11:00 ×12']);
});

test('the night just ended, typed after midnight, is questioned and then named by its two days', async () => {
  await openTimer({}, at('01:35', 11));
  await press('Enter times');
  await type('Start time', '2300');
  await type('End time', '0130');
  expect(screen.getByText('That time is still to come')).toBeOnTheScreen();
  await press('Use the day before');
  expect(screen.getByText('Fills 23:00 on 10 Nov to 01:30 the next day: 2h 30m')).toBeOnTheScreen();
  expect(screen.queryByText('That time is still to come')).toBeNull();
  await press('Save');
  expect(sessionsOf(currentData())).toEqual(['english 11-10 23:00 ×6', 'english 11-11 00:00 ×9']);
  expect(screen.getByText('Saved 2h 30m (15 blocks). 10 Nov 1h · 11 Nov 1h 30m')).toBeOnTheScreen();
});

test('a screen reader paints and erases through the actions of the grid', async () => {
  await openTimer();
  await press('Previous day');
  await press('Paint cells');
  const cells = () => screen.getByRole('slider', { name: 'Cells' });
  const perform = async (...names: string[]) => {
    for (const actionName of names)
      await fireEvent(cells(), 'accessibilityAction', { nativeEvent: { actionName } });
  };

  await perform('previousHour', 'activate', 'increment', 'activate');
  expect(cells()).toHaveAccessibilityValue({ text: '09:10–09:20, 영어' });
  expect(sessionsOf(currentData())).toEqual(['english 11-09 09:00 ×2']);
  await press('Erase', 'radio');
  await perform('decrement', 'activate');
  expect(sessionsOf(currentData())).toEqual(['english 11-09 09:10 ×1']);
});

test('the week and month add up by subject, and a day of the calendar opens its grid', async () => {
  await openTimer({
    studySessions: [
      sessionAt('09:00', 18),
      sessionAt('09:00', 6, { date: 9, subjectId: 'maths' }),
      sessionAt('09:00', 12, { date: 8 }),
    ],
  });
  await press('Study time');
  expect(await screen.findByText('9 Nov – 15 Nov · 4h')).toBeOnTheScreen();
  expect(screen.getByText(/^3h\s+75%$/)).toBeOnTheScreen();
  await press('Mon, 9 Nov: 1h, 수학 1h');
  expect(screen.getByText(/^1h\s+100%$/)).toBeOnTheScreen();

  await press('Month', 'radio');
  expect(screen.getByText('1 Nov – 30 Nov · 6h')).toBeOnTheScreen();
  await press('Sun, 8 Nov 2026: 2h');
  expect(await screen.findByRole('button', { name: 'Time grid: 12 of 144 cells filled' })).toBeOnTheScreen();
});

test('the daily goal is set in Settings and shows on Today', async () => {
  await renderApp({ subjects: [ENGLISH], studySessions: [sessionAt('09:00', 18)] });
  await press('Settings');
  await press(/^Daily goal/);
  await type('Hours', '7.5');
  await press('Save');
  await press('Back');
  expect(screen.getByText('Goal 7h 30m')).toBeOnTheScreen();
});

test('a session typed by hand sets the next subject, and says so while its time is still to come', async () => {
  await openTimer();
  await press('Enter times');
  await fireEvent.press(screen.getAllByRole('radio', { name: '수학' }).at(-1)!);
  await type('Start time', '2200');
  await type('End time', '2300');
  await press('Save');

  expect(screen.getByText('22:00–23:00 · That time is still to come')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '수학' })).toBeChecked();
});
