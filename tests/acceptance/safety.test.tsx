import { act, render, screen, waitFor, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';

import { countRecords } from '@/domain/backup/capacity';
import { removeRows } from '@/domain/data/change';
import { allRows } from '@/domain/data/table';
import { settingsOf } from '@/domain/settings/settings';
import { addTask } from '@/domain/tasks/add-task';
import { App } from '@/shell/app';
import { disk } from '@/storage/disk';
import { rawDump } from '@/storage/recovery';
import { commit } from '@/store/commit';
import { enterSample, leaveSample } from '@/store/planner';
import { accepted, fixture } from '@tests/support/backups';
import { dataWith } from '@tests/support/data';
import { rowsOf } from '@tests/support/memory-disk';
import { currentData, launchApp, passMinutes, press, renderApp, restartApp } from '@tests/support/render-app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
const mockHelp = { broken: true };
jest.mock('@/features/help/help-screen', () => () => {
  if (mockHelp.broken) throw new Error('Help broke');
  return null;
});

const OWN = { tasks: [{ id: 'own', date: '2026-11-10', title: '내 할 일' }] };
const DAY_MINUTES = 24 * 60;
const BACKUP = JSON.parse(fixture('backup-v1.json'));
const share = jest.spyOn(Share, 'share');
const realSet = disk.set;
const set = jest.spyOn(disk, 'set');

const titles = (data = currentData()) =>
  allRows(data.tasks)
    .map(({ title }) => title)
    .sort();
const add = (title: string) => act(async () => void commit(addTask({ date: '2026-11-10', title })));
const fillDisk = () => set.mockRejectedValue(new Error('No space left'));

async function choose(text: string) {
  const file = new File(Paths.cache, 'DocumentPicker', '백업 (1).txt');
  file.create({ intermediates: true, overwrite: true });
  await file.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] } as never);
  await press('Import backup');
}

async function replace() {
  await press('Replace my data');
  await screen.findByText('Records restored');
}

async function sharedFile() {
  await waitFor(() => expect(share).toHaveBeenCalled());
  return new File((share.mock.lastCall![0] as { url: string }).url);
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
  set.mockImplementation(realSet);
  share.mockReset().mockResolvedValue({ action: Share.sharedAction });
});

test('changes, the language and the theme outlast a restart', async () => {
  await renderApp(OWN);
  await add('둘째');
  await press('Settings');
  await press('Dark', 'radio');
  await press('한국어', 'radio');
  await restartApp();
  expect(screen.getByRole('tab', { name: '오늘' })).toBeOnTheScreen();
  expect([titles(), settingsOf(currentData()).theme]).toEqual([['내 할 일', '둘째'], 'dark']);
});

test('Undo brings back a whole cascade, on disk too', async () => {
  await renderApp(BACKUP);
  const before = rowsOf(currentData());
  await act(async () => void commit((data) => removeRows(data, 'subjects', ['english']), 'Deleted'));
  expect(allRows(currentData().progressNodes)).toEqual([]);
  await press('Undo');
  await restartApp();
  expect(rowsOf(currentData())).toEqual(before);
});

describe('import', () => {
  test('shows counts first, keeps the look when the file has no settings, and has a way back', async () => {
    await renderApp({ ...OWN, settings: [{ id: 'settings', theme: 'dark' }] });
    await press('Settings');
    await choose(`\uFEFF${JSON.stringify({ ...BACKUP, settings: undefined })}\r\n`);
    const counts = within(await screen.findByLabelText('Records now and after'));
    expect(counts.getByText('Tasks').parent).toHaveTextContent('Tasks13');
    expect(titles()).toEqual(['내 할 일']);
    await replace();
    await restartApp();
    expect([titles().length, settingsOf(currentData()).theme]).toEqual([3, 'dark']);

    await press('Settings');
    await press(/1 record$/);
    await replace();
    expect(titles()).toEqual(['내 할 일']);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('can be undone, unless that would only empty the planner again', async () => {
    await renderApp();
    await press('Settings');
    await choose(JSON.stringify(BACKUP));
    await replace();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();

    await choose(JSON.stringify({ ...BACKUP, ...OWN }));
    await replace();
    expect(titles()).toEqual(['내 할 일']);
    await press('Undo');
    await restartApp();
    expect(titles()).toHaveLength(3);
  });

  test('refuses a bad row with its cause and place, and changes nothing', async () => {
    await renderApp(OWN);
    await press('Settings');
    await choose(JSON.stringify({ ...BACKUP, examRecords: [{ ...BACKUP.examRecords[1], score: 110 }] }));
    expect(await screen.findByRole('alert')).toHaveTextContent(
      /examRecords, row 1 · id "paper" · score = 110.*maximum/s,
    );
    expect(titles()).toEqual(['내 할 일']);
  });

  test('that cannot be written says so and replaces nothing', async () => {
    await renderApp(OWN);
    await press('Settings');
    await choose(JSON.stringify(BACKUP));
    fillDisk();
    await press('Replace my data');
    expect(await screen.findByRole('alert')).toHaveTextContent(/nothing was replaced/);
    expect(titles()).toEqual(['내 할 일']);
    await restartApp();
    expect(titles()).toEqual(['내 할 일']);
  });
});

describe('export', () => {
  test('is not reported as saved when cancelled or failed', async () => {
    await renderApp(OWN);
    await press('Settings');
    share.mockResolvedValueOnce({ action: Share.dismissedAction }).mockRejectedValueOnce(new Error('Failed'));
    await press('Export backup');
    await sharedFile();
    await press('Export backup');
    expect(await screen.findByRole('alert')).toHaveTextContent(/could not be written/);
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();

    await press('Export backup');
    expect(await screen.findByText('Last backup: Tue, 10 Nov 2026 21:00')).toBeOnTheScreen();
  });

  test('on Android, whose share sheet does not say, counts only once the student confirms it', async () => {
    await renderApp(OWN);
    await press('Settings');
    const os = jest.replaceProperty(Platform, 'OS', 'android');
    await press('Export backup');
    await press('Not yet');
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
    await press('Export backup');
    await press('Yes, I saved it');
    os.restore();
    expect(screen.getByText(/^Last backup/)).toBeOnTheScreen();
  });
});

test('a failed write shows a lasting banner, is in the export, and is saved once there is room', async () => {
  await renderApp(OWN);
  fillDisk();
  await add('저장 안 됨');
  await passMinutes(10);
  await press('Retry');
  expect(await screen.findByRole('alert')).toHaveTextContent(/^Not saved/);
  await press('Export');
  expect(titles((await accepted(await (await sharedFile()).text())).data)).toContain('저장 안 됨');

  set.mockImplementation(realSet);
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(screen.queryByRole('alert')).toBeNull();
  await restartApp();
  expect(titles()).toContain('저장 안 됨');
});

test('a change that is not yet saved outlasts the app being mounted again', async () => {
  await renderApp(OWN);
  fillDisk();
  await add('저장 안 됨');
  await screen.unmount();
  await render(<App />);
  expect(await screen.findByRole('checkbox', { name: '저장 안 됨' })).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/^Not saved/);
});

test('a screen that throws offers Export and another try, and the rest of the app goes on', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await renderApp(OWN);
  await press('Help');
  await press('Export backup');
  expect(await (await sharedFile()).text()).toContain('내 할 일');
  await press('Back');
  await press('Help');
  await screen.findByText('This screen ran into a problem');
  mockHelp.broken = false;
  await press('Try again');
  expect(screen.queryByText('This screen ran into a problem')).toBeNull();
});

test('damaged data opens the recovery screen, which writes nothing until a choice is confirmed', async () => {
  await renderApp(OWN);
  await add('잃은 것');
  await add('남은 것');
  await screen.unmount();
  await disk.set('slot-a', 'log/0', '[["tasks","');
  const stored = await rawDump(disk);
  await launchApp();
  await press('Export raw data');
  expect(await (await sharedFile()).text()).toBe(stored);
  await press('Start fresh');
  await press('Cancel');
  await press(/^Keep what can be read.*2 records$/);
  expect(await rawDump(disk)).toBe(stored);

  await press('Use these records');
  await screen.findByRole('tab', { name: 'Today' });
  await restartApp();
  expect(titles()).toEqual(['남은 것', '내 할 일']);
});

test('records from a newer version are left alone', async () => {
  await renderApp(OWN);
  await screen.unmount();
  await disk.set('slot-b', 'head', '{"version":99}');
  const stored = await rawDump(disk);
  await launchApp();
  await screen.findByRole('heading', { name: 'Update the app' });
  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Export raw data' })]);
  expect(await rawDump(disk)).toBe(stored);
});

test('storage that cannot be opened is never taken for an empty planner', async () => {
  await renderApp(OWN);
  await screen.unmount();
  jest.spyOn(disk, 'readAll').mockRejectedValueOnce(new Error('Locked'));
  await launchApp();
  await screen.findByRole('heading', { name: 'Storage cannot be opened' });
  await press('Try again');
  await screen.findByRole('checkbox', { name: '내 할 일' });
});

test('erase leaves no personal text in storage, kept copies and exported files included', async () => {
  await renderApp(OWN);
  await press('Settings');
  await choose(JSON.stringify(BACKUP));
  await replace();
  await press('Export backup');
  const exported = await sharedFile();
  await press('Erase all data');
  await press('Erase everything');
  await screen.findByText('All data was erased');

  expect(await rawDump(disk)).not.toMatch(/[가-힣]/);
  expect([countRecords(currentData()), exported.exists]).toEqual([0, false]);
  expect(screen.queryByText('Earlier data')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('two weeks of changes with no backup bring a reminder, which can wait a week', async () => {
  const reminder = () => screen.queryByText(/days of records have no backup/);
  const passDays = async (days: number) => {
    await passMinutes(days * DAY_MINUTES);
    await restartApp();
  };
  await renderApp(OWN);
  await passDays(30);
  await add('새 기록');
  await passDays(13);
  expect(reminder()).toBeNull();
  await passDays(1);
  expect(reminder()).toHaveTextContent(/14 days/);
  await press('Later');
  await passDays(6);
  expect(reminder()).toBeNull();
  await passDays(1);
  await press('Back up now');
  await waitFor(() => expect(reminder()).toBeNull());
  await passDays(30);
  expect(reminder()).toBeNull();
});

test('the sample is edited in memory only, with no backup or erase on offer', async () => {
  await renderApp(OWN);
  const own = currentData();
  const stored = await rawDump(disk);
  await act(async () => enterSample(dataWith(BACKUP)));
  await add('예시에서');
  expect(titles()).toContain('예시에서');
  await press('Settings');
  await screen.findByText(/Your own records are untouched/);
  expect(screen.queryByRole('button', { name: /backup|Erase/ })).toBeNull();

  await act(async () => leaveSample());
  expect(currentData()).toBe(own);
  expect(await rawDump(disk)).toBe(stored);
});
