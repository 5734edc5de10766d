import { act, screen } from '@testing-library/react-native';
import * as keepAwake from 'expo-keep-awake';

import { allSubjects } from '@/domain/subjects/subjects';
import { timerOf } from '@/domain/time/timer';
import * as i18n from '@/i18n';
import * as text from '@/ui/text';
import { ENGLISH, MATHS, type Rows } from '@tests/support/data';
import { currentData, openTab, passMinutes, press, renderApp, type } from '@tests/support/render-app';
import { at, sessionAt, sessionsOf } from '@tests/support/time';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const subjects = [ENGLISH, MATHS];

async function openTimer(rows: Rows, now = at('10:00')) {
  await renderApp(rows, now);
  await press(/Open the timer/);
  await screen.findByRole('heading', { name: 'Timer' });
}

afterEach(() => jest.restoreAllMocks());

test('Start on Today makes a first subject, and the bar follows to other tabs', async () => {
  await renderApp({}, at('10:00'));
  await press('Start');
  expect(allSubjects(currentData())).toMatchObject([{ name: 'Study' }]);
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();

  await openTab('Progress');
  await passMinutes(47);
  expect(screen.getByText('47:00')).toBeOnTheScreen();
  await openTab('Today');
  expect(screen.getByText('+40m on the timer')).toBeOnTheScreen();
  await press('Pause');
  await passMinutes(30);
  await press('Resume');
  await press('Stop');
  expect(screen.getByRole('button', { name: /^Studied today 40m/ })).toBeOnTheScreen();
});

test('a tick writes nothing and redraws only the clock', async () => {
  const texts = jest.spyOn(text, 'Text');
  const translations = jest.spyOn(i18n, 'useT');
  const drawnInThreeTicks = async () => {
    const before = currentData();
    texts.mockClear();
    translations.mockClear();
    for (let tick = 0; tick < 3; tick++) await act(() => jest.advanceTimersByTime(1000));
    expect(currentData()).toBe(before);
    expect(translations).not.toHaveBeenCalled();
    return texts.mock.calls.map(([{ role }]) => role);
  };

  await openTimer({ subjects, studySessions: [sessionAt('07:00', 9)] });
  await press('Start');
  await passMinutes(12);
  expect(await drawnInThreeTicks()).toEqual(['timer', 'timer', 'timer']);
  await press('Back');
  expect(await drawnInThreeTicks()).toEqual(['timer', 'timer', 'timer']);
  await press('Pause');
  expect(await drawnInThreeTicks()).toEqual([]);
});

test('the clock says what rounding will keep, a filled cell is named, and Undo brings the timer back', async () => {
  await openTimer({ subjects, studySessions: [sessionAt('10:10', 1, { subjectId: 'maths' })] });
  await press('Start');
  await passMinutes(27);
  expect(screen.getByText('2 blocks so far · 3 min to the next')).toBeOnTheScreen();
  await press('Stop');
  expect(
    screen.getByText('Saved 10m (1 block). 1 cell was already filled and keeps its subject'),
  ).toBeOnTheScreen();
  await press('Undo');
  expect(screen.getByText('27:00')).toBeOnTheScreen();
});

test('a change of subject mid-run either saves the time so far or takes it along', async () => {
  await openTimer({ subjects });
  await press('Start');
  await passMinutes(30);
  await press('수학', 'radio');
  await press('Save 30m as 영어, then change');
  expect(timerOf(currentData())?.subjectId).toBe('maths');
  await passMinutes(20);
  await press('영어', 'radio');
  await press('Count it all as 영어');
  await press('Stop');
  expect(sessionsOf(currentData())).toEqual(['english 11-10 10:00 ×3', 'english 11-10 10:30 ×2']);
});

describe('a stretch of over 4 hours', () => {
  beforeEach(async () => {
    await renderApp({ subjects }, at('13:00'));
    await press('Start');
    await passMinutes(9 * 60);
    await press('Stop');
    await screen.findByText('The timer ran for 9h with no pause, from 13:00 on Tue, 10 Nov.');
  });

  test('is saved only up to the time that the student gives', async () => {
    expect(sessionsOf(currentData())).toEqual([]);
    await type('Stopped at', '23:00');
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a time from 13:00 to 22:00');
    await type('Stopped at', '15:35');
    await press('Save');
    expect(sessionsOf(currentData())).toEqual(['english 11-10 13:00 ×15']);
  });

  test('can be kept whole', async () => {
    await press('All 9h', 'radio');
    await press('Save');
    expect(sessionsOf(currentData())).toEqual(['english 11-10 13:00 ×54']);
  });

  test('can be thrown away', async () => {
    await press('Delete');
    expect([timerOf(currentData()), sessionsOf(currentData())]).toEqual([undefined, []]);
  });
});

test('the screen is held awake only once the setting is on', async () => {
  await renderApp({ subjects });
  await press('Start');
  expect(keepAwake.useKeepAwake).not.toHaveBeenCalled();
  await press('Settings');
  await press('Keep the screen on', 'checkbox');
  expect(keepAwake.useKeepAwake).toHaveBeenCalled();
});

test('today rolls over at "Day starts at", with the total and the grid', async () => {
  await openTimer(
    {
      subjects,
      settings: [{ id: 'settings', dayStartHour: 2 }],
      studySessions: [sessionAt('01:00', 3, { date: 11 })],
    },
    at('01:58', 11),
  );
  expect(screen.getByText('Tue, 10 Nov')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Time grid: 3 of 144 cells filled' })).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTime(3 * 60_000));
  expect(screen.getByText('Wed, 11 Nov')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Time grid: 0 of 144 cells filled' })).toBeOnTheScreen();
});
