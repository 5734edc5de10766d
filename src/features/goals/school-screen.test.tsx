import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { allRows } from '@/domain/data/table';
import { allTargets } from '@/domain/targets/list';
import type { Rows } from '@tests/support/data';
import { currentData, openTab, press, renderApp, type } from '@tests/support/render-app';
import { CUSTOM, HANYANG } from '@tests/support/season';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function openSchool(name: RegExp, rows: Rows = { targetSchools: [HANYANG] }) {
  await renderApp(rows);
  await openTab('Goals');
  await press(name);
  await screen.findByRole('heading', { name });
}

test('a custom school holds a link and a site, and a refusal keeps what was typed', async () => {
  await renderApp();
  await openTab('Goals');
  await press('Add a school');
  await type('Search schools', '가온대학교');
  await press('Add a custom school');
  await type('Fee (₩)', '칠만');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a number/);
  await type('Fee (₩)', '70,000원');
  await press('Save');

  expect(await screen.findByText('Fee ₩70,000')).toBeOnTheScreen();
  expect(screen.getByText('Location not set')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Show map' })).toBeNull();
  await press('Add a link');
  await type('Guideline link', ' https://example.org/guide ');
  await press('Save');
  await press('Open guideline');
  await press('Copy link');
  expect(openBrowserAsync).toHaveBeenLastCalledWith('https://example.org/guide');
  expect(setStringAsync).toHaveBeenLastCalledWith('https://example.org/guide');

  await press('Set the exam site');
  await type('Coordinates', '127.1, 37.5');
  await press('Save');
  expect(screen.getByText('37.50000, 127.10000')).toBeOnTheScreen();
});

test('a school that is a target already is added again for another department', async () => {
  await renderApp({ targetSchools: [HANYANG] });
  await openTab('Goals');
  await press('Add a school');
  await type('Search schools', '한양대학교');
  await press(/Hanyang University.*Added/);
  await type('Department', '경제금융학부');
  await press('Save');
  expect(allTargets(currentData())).toMatchObject([
    { department: '' },
    { schoolId: 'hanyang', department: '경제금융학부' },
  ]);
});

test('catalogue facts carry their year, and the student’s own replace them', async () => {
  await openSchool(/Hanyang University/);
  expect(screen.getAllByText('2026 entry')).toHaveLength(2);
  await press('Edit school');
  await press('Links, eligibility and selection');
  await type('Eligibility', '토익 700');
  await press('Save');
  expect(screen.getByText('토익 700')).toBeOnTheScreen();
  expect(screen.queryByText(/TOEIC 600/)).toBeNull();
  expect(screen.getByText('General transfer (일반편입)')).toBeOnTheScreen();
});

test('last cycle’s dates are only a reference, and this cycle’s are copied with one tap', async () => {
  await openSchool(/Chonnam/, { targetSchools: [{ ...HANYANG, schoolId: 'jnu' }] });
  await press('For reference: 2026 entry');
  expect(screen.getByText('Mon, 15 Dec 2025 – Wed, 17 Dec 2025')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Date slider')).toBeNull();

  await press('Copy these dates');
  expect(screen.queryByRole('button', { name: 'Copy these dates' })).toBeNull();
  await press('Back');
  await openTab('Today');
  expect(screen.getByRole('button', { name: /Application deadline.*D-35/ })).toBeOnTheScreen();
});

test('a checklist item’s due date reaches Today, until it is ticked', async () => {
  await openSchool(/Hanyang University/);
  await press('Start from the template');
  await press('Edit Photo file');
  await type('Due date', '2026-11-10');
  await type('Due time', '23:30');
  await press('Save');
  await press('Back');
  await openTab('Today');
  await press(/Hanyang · Photo file.*2 hours left/);
  await press('Photo file', 'checkbox');
  await press('Back');
  expect(screen.queryByText(/Hanyang · Photo file/)).toBeNull();
});

test('the map waits for consent, and gives way to text when it does not load', async () => {
  await openSchool(/Hanyang University/);
  expect(screen.getByText('Campus')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Map of/)).toBeNull();
  await press('Show map');
  await screen.findByLabelText(/^Map of Hanyang/);
  await act(() => jest.advanceTimersByTime(8000));
  expect(screen.getByText('The map could not be loaded')).toBeOnTheScreen();
  expect(screen.getByText(/37.55720, 127.04530/)).toBeOnTheScreen();

  await press('Try again');
  await fireEvent(await screen.findByLabelText(/^Map of Hanyang/), 'mapLoaded');
  await act(() => jest.advanceTimersByTime(8000));
  expect(screen.getByLabelText(/^Map of Hanyang/)).toBeOnTheScreen();
});

test('the map app is tried first, then Naver’s web map', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Not installed'));
  await openSchool(/Hanyang University/);
  await press('Open in map app');
  expect(openURL).toHaveBeenCalledWith(
    expect.stringMatching(/^nmap:\/\/place\?lat=37.5572&lng=127.0453&name=Hanyang/),
  );
  expect(openBrowserAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^https:\/\/map.naver.com\/\?lng=127.0453/),
  );
});

test('deleting a custom school says that its papers go too, and can be undone', async () => {
  const paper = {
    id: 'p',
    kind: 'past',
    date: '2026-10-01',
    schoolId: CUSTOM.id,
    year: 2025,
    score: 70,
    maxScore: 100,
  } as const;
  await openSchool(/가온대학교/, { targetSchools: [CUSTOM], examRecords: [paper] });
  await press('Delete school');
  expect(screen.getByText('Its 1 past-paper score is deleted too.')).toBeOnTheScreen();
  await press('Delete');
  expect(await screen.findByText('Add your first target school')).toBeOnTheScreen();
  expect(allRows(currentData().examRecords)).toEqual([]);
  await press('Undo');
  expect(allRows(currentData().examRecords)).toHaveLength(1);
});

test('an imported id that the catalogue lacks is kept and can be renamed', async () => {
  await openSchool(/old-id/, { targetSchools: [{ ...HANYANG, schoolId: 'old-id' }] });
  await press('Edit school');
  await type('School name', '옛 대학교');
  await press('Save');
  expect(screen.getByRole('heading', { name: '옛 대학교' })).toBeOnTheScreen();
  expect(allTargets(currentData())[0]?.schoolId).toBe('old-id');
});

test('a school that only imported past papers name can be given a name', async () => {
  const paper = { kind: 'past', date: '2026-10-01', year: 2025, score: 70, maxScore: 100 } as const;
  await renderApp({ examRecords: ['old-id', 'hanyang'].map((id) => ({ ...paper, id, schoolId: id })) });
  await openTab('Goals');
  await press('Add a school');
  await press(/Tap to name it/);
  await type('School name', '옛 대학교');
  await press('Save');
  expect(allTargets(currentData())).toMatchObject([{ schoolId: 'old-id', customName: '옛 대학교' }]);
  await press('Back');
  await openTab('Exams');
  expect(screen.queryByText(/old-id/)).toBeNull();
});

test('a track can be cleared again', async () => {
  await openSchool(/Hanyang University/, { targetSchools: [{ ...HANYANG, track: 'graduate' }] });
  await press('Edit school');
  await fireEvent.press(screen.getByRole('radio', { name: 'Not set', checked: false }));
  await press('Save');
  expect(allTargets(currentData())[0]?.track).toBeNull();
});

test('Today counts the other deadlines of the day, and bounds one that has no closing time', async () => {
  const dates = [{ kind: 'apply', date: '2026-12-04' } as const];
  await renderApp(
    { targetSchools: [HANYANG, CUSTOM].map((target) => ({ ...target, dates })) },
    '2026-12-04T09:30:00+09:00',
  );
  expect(
    screen.getByRole('button', { name: /No closing time entered: 15 hours at most.*Due today/ }),
  ).toBeOnTheScreen();
  await press('1 more deadline today');
  expect(await screen.findByRole('heading', { name: 'Goals' })).toBeOnTheScreen();
});

test('a very long list of schools is drawn a page at a time', async () => {
  const targetSchools = Array.from({ length: 45 }, (_, index) => ({ ...CUSTOM, id: `t${index}` }));
  await renderApp({ targetSchools });
  await openTab('Goals');
  expect(await screen.findAllByText('가온대학교')).toHaveLength(20);
  await press('Show 20 more');
  await press('Show 5 more');
  expect(screen.getAllByText('가온대학교')).toHaveLength(45);
});

test('a January date typed with December’s year is questioned, and mended with one tap', async () => {
  await openSchool(/Hanyang University/);
  await press('Add a date');
  await type('Date', '2026-01-09');
  await press('Change to Sat, 9 Jan 2027');
  await press('Save');
  expect(allTargets(currentData())[0]?.dates).toMatchObject([{ date: '2027-01-09' }]);
});

test('Today asks for the day to pay an offer, and leads to its school', async () => {
  await renderApp({ targetSchools: [{ ...HANYANG, status: 'lateOffer', dates: [] }] });
  await press(/Add the payment deadline/);
  expect(await screen.findByRole('heading', { name: /Hanyang/ })).toBeOnTheScreen();
});
