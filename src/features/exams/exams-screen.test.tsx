import { fireEvent, screen, within } from '@testing-library/react-native';

import { allRows } from '@/domain/data/table';
import { ENGLISH, MATHS, type Rows } from '@tests/support/data';
import { mock, paper, stat, subjectMock, target, THREE_EIGHTIES } from '@tests/support/exams';
import { currentData, openTab, press, renderApp, type } from '@tests/support/render-app';

const HANYANG = target('hanyang', { yearlyStats: [stat(2026, 70, 10)] });
const shows = (text: string | RegExp) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

async function openExams(rows: Rows) {
  await renderApp(rows);
  await openTab('Exams');
}

test('one percentile gives a humanities student the published lines, with their source', async () => {
  await openExams({});
  await press('Add a score');
  await type('Score', '７２,５점');
  await type('Percentile', '92');
  await press('General', 'radio');
  await press('Humanities', 'radio');
  await press('Save');
  expect(screen.getAllByText('Near the line')).toHaveLength(3);
  shows('Your percentile 92 · line 92.6');
  shows('Kim Young academy, 2018–2022');
  expect(screen.getAllByText(/from 1 mock/)).toHaveLength(1);
  shows('56.3–64.1');
  shows(/No school counts as Safe/);
  expect(allRows(currentData().examRecords)).toMatchObject([{ score: 72.5 }]);
});

test('a mean alone gives the gap, and an estimated SD completes the reading', async () => {
  await openExams({ examRecords: THREE_EIGHTIES.slice(1), targetSchools: [target('hanyang')] });
  await press('Enter its figures: Hanyang');
  await type('Admitted mean', '78');
  await press('Save');
  shows('Not enough data');
  shows(/You are 2 points above the 2026 mean/);

  await press('Add the SD: Hanyang');
  await type('Score that 70% of the admitted reached', '72');
  await press('Use SD 11.44 (estimate)');
  await press('Save');
  shows('z = 0.17');
  shows('3.8 points to Safe');
  shows(/from 2 mocks/);
  shows(/Thin evidence.*The SD is an estimate/);
});

test('a missing weighted subject is named, and the form adds subjects up', async () => {
  await openExams({
    subjects: [ENGLISH, MATHS],
    examRecords: [subjectMock('2026-11-01', 'english', 84)],
    targetSchools: [
      target('konkuk', { yearlyStats: [stat(2026, 66, 8)], weights: { english: 40, maths: 60 } }),
    ],
  });
  shows(/Needs a mock score in 수학/);
  await press('Add subject scores: Konkuk');
  await type('영어 score', '84');
  await type('수학 score', '23');
  await type('수학 maximum', '50');
  expect(screen.getByLabelText('Score')).toHaveDisplayValue('107');
  expect(screen.getByLabelText('Maximum')).toHaveDisplayValue('150');
  await press('Save');
  shows('z = −0.6');

  await press('수학', 'radio');
  expect(await screen.findByRole('img', { name: /: 46%$/ })).toBeOnTheScreen();
});

test('a grid cell enters a paper, and the disagreement is said in words', async () => {
  await openExams({
    examRecords: [...THREE_EIGHTIES, paper('2026-10-10', 2025, 55, { minutes: 70 })],
    targetSchools: [HANYANG],
  });
  shows('Safe');
  await press('Past papers', 'radio');
  await press(/^Hanyang 2025: 55 \/ 100 · 1 attempt · 70m/);
  shows('Attempt 2');
  await type('Score', '90');
  await press('Save');
  // React Native's test window has large text, so the grid has three years.
  shows('2 unseen');
  shows('2025: first attempt 55% · then 90%');
  shows('Its own papers disagree: z = −1.5, Reach');
});

test('a score can be left out, deleted and brought back', async () => {
  await openExams({
    examRecords: [...THREE_EIGHTIES, mock('2026-11-05', 20, { name: 'Flu' })],
    targetSchools: [HANYANG],
  });
  shows('z = −1.0');
  await press(/^Flu/);
  await press('Leave out of fit', 'checkbox');
  await press('Save');
  shows('z = 1.0');
  await press(/^Flu/);
  await press('Delete');
  expect(screen.queryByText('Flu')).toBeNull();
  await press('Undo');
  shows(/left out of fit/);
});

test('the student’s own line ranks a school that is not a target', async () => {
  await openExams({ examRecords: [mock('2026-11-01', 70, { percentile: 90 })] });
  await press('Add my academy’s line');
  await type('Search schools', 'ㅈㅇㄷ');
  await press('Chung-Ang', 'radio');
  await type('Percentile', '80');
  await press('Save');
  shows('Δz = 0.44');
  shows('Above the line');
});

test('a search for a paper’s school finds the student’s own schools too', async () => {
  await openExams({ targetSchools: [target('own', { schoolId: null, customName: '가람대' }), HANYANG] });
  await press('Past papers', 'radio');
  await press('Add a score');
  await press('Another school');
  await type('Search schools', '가람');
  await press('가람대', 'radio');
  await type('Score', '61');
  await press('Save');
  expect(allRows(currentData().examRecords)).toMatchObject([{ schoolId: 'target-own', score: 61 }]);
});

test('a date that has not come is pointed out, in the form and in the fit', async () => {
  await openExams({ examRecords: THREE_EIGHTIES, targetSchools: [HANYANG] });
  await press('Add a score');
  await type('Score', '80');
  await type('Date', '2026-12-10');
  shows('That date has not come yet.');
  await press('Save');
  shows('Includes a result dated in the future');
});

test('a target that lacks data comes before schools that were not chosen, and long lists open in steps', async () => {
  const own = Array.from({ length: 30 }, (_, index) =>
    target(`${index}`, { schoolId: null, customName: `School ${index}` }),
  );
  await openExams({
    settings: [{ id: 'settings', track: 'general', stream: 'humanities' }],
    examRecords: [mock('2026-11-01', 80, { percentile: 92 })],
    targetSchools: [HANYANG, ...own],
  });
  shows('30 more need data.');
  shows(/Your percentile disagrees: Δz = −0.04/);
  expect(screen.getAllByText('Not enough data')).toHaveLength(4);
  await press('Show 20 more');
  expect(screen.getAllByText('Not enough data')).toHaveLength(24);
  await press('Show 8 more');
  shows(/^Sogang University/);
});

test('a percentile with no track or stream leads only to that question', async () => {
  await openExams({ examRecords: [mock('2026-11-01', 80, { percentile: 88 })] });
  expect(screen.queryByText('Choose target schools')).toBeNull();
  await press('General', 'radio');
  await press('Humanities', 'radio');
  shows('Your percentile 88 · line 88.8');
});

test('a paper that is saved from a school’s sheet is then in view', async () => {
  await openExams({ examRecords: THREE_EIGHTIES, targetSchools: [HANYANG] });
  await press(/^Hanyang University/);
  await press('Add a past paper: Hanyang');
  await type('Score', '78');
  await press('Save');
  await press('Close');
  shows(/^2026: first attempt 78%/);
  shows('Its own papers: z = 0.8, Safe');
});

test('months carry their year once the graph spans more than one', async () => {
  await openExams({ examRecords: [mock('2025-03-01', 50), mock('2026-11-01', 80)] });
  shows('Nov ’26');
});

test('the paper grid shows the schools last worked on, in the order of the targets', async () => {
  const ids = 'snu yonsei korea sogang skku cau khu hanyang'.split(' ');
  await openExams({
    targetSchools: ids.map((id, index) => target(id, { createdAt: `2026-03-0${index + 1}T09:00:00+09:00` })),
    examRecords: ids.map((schoolId, index) => paper(`2026-10-1${index}`, 2026, 60, { schoolId })),
  });
  const rows = screen.getAllByRole('button', { name: /2026: 60/ });
  expect(rows.map(({ props }) => String(props.accessibilityLabel).split(' 2026')[0])).toEqual([
    'Sogang',
    'SKKU',
    'Chung-Ang',
    'Kyung Hee',
    'Hanyang',
  ]);
});

test('of a dozen targets, the graph draws the four nearest means until asked for more', async () => {
  const ids = 'snu yonsei korea sogang skku hanyang cau khu hufs uos ewha konkuk'.split(' ');
  const targetSchools = ids.map((id, index) => target(id, { yearlyStats: [stat(2026, 90 - 3 * index, 10)] }));
  await openExams({ examRecords: [mock('2026-11-01', 82)], targetSchools });
  expect(
    await screen.findByRole('img', { name: /82%; Yonsei: 87%; Korea Univ\.: 84%; Sogang: 81%; SKKU: 78%$/ }),
  ).toBeOnTheScreen();
  await press('Admitted means: 4 of 12 drawn');
  await press('Konkuk 57%', 'checkbox');
  expect(await screen.findByRole('img', { name: /Konkuk: 57%$/ })).toBeOnTheScreen();
});

test('a new score starts from the maximum last used for its kind and school', async () => {
  await openExams({
    examRecords: [
      mock('2026-11-01', 150, { maxScore: 200 }),
      paper('2026-11-02', 2025, 40, { maxScore: 50 }),
    ],
  });
  await press('Add a score');
  expect(screen.getByLabelText('Maximum')).toHaveDisplayValue('200');
  await fireEvent.press(
    within(screen.getByLabelText('Type of exam')).getByRole('radio', { name: 'Past papers' }),
  );
  expect(screen.getByLabelText('Maximum')).toHaveDisplayValue('50');
});

test('weights set in a school’s sheet change its reading, and its figures can be deleted', async () => {
  await openExams({
    subjects: [ENGLISH, MATHS],
    examRecords: [subjectMock('2026-11-01', 'english', 84), subjectMock('2026-11-02', 'maths', 46)],
    targetSchools: [target('konkuk', { yearlyStats: [stat(2026, 66, 8)] })],
  });
  await press(/^Konkuk University/);
  await press(/^Subject weights/);
  await type('영어', '40');
  await type('수학', '60');
  await press('Save');
  shows('(61.2 − 66) ÷ 8 = −0.6');
  shows('수학: mean 46%, weight 60%');

  await press(/^2026 entry/);
  await press('Delete');
  shows('Needs the mean and SD of its admitted students.');
});

test('a cut-off beside an empty SD is refused or used, and never dropped', async () => {
  await openExams({
    examRecords: THREE_EIGHTIES,
    targetSchools: [target('hanyang', { yearlyStats: [stat(2026, 78, null)] })],
  });
  await press('Add the SD: Hanyang');
  await type('Score that 70% of the admitted reached', '79');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('A score that 70% reached must be below the mean');
  await type('Score that 70% of the admitted reached', '72');
  await press('Save');
  shows('The SD is an estimate');
});
