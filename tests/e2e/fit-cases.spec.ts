import { ENGLISH, MATHS, type Rows } from '../support/data';
import { mock, paper, stat, subjectMock, target, THREE_EIGHTIES } from '../support/exams';
import { button, expect, openApp, test } from './support/app';

const hanyang = (yearlyStats = [stat(2026, 70, 10)], weights = {}) => [
  target('hanyang', { yearlyStats, weights }),
];
const inOctober = (subjectId: string, scores: number[], firstDay: number) =>
  scores.map((score, index) => subjectMock(`2026-10-${firstDay + index}`, subjectId, score));
const english = inOctober('english', [85, 82, 85], 10);
const maths = inOctober('maths', [45, 45, 48], 20);
const weighted = hanyang([stat(2026, 66, 8)], { english: 40, maths: 60 });

const CASES: [name: string, rows: Rows, shown: RegExp][] = [
  [
    'the last three mocks, on any maximum',
    {
      targetSchools: hanyang(),
      examRecords: [
        mock('2026-10-04', 160, { maxScore: 200 }),
        mock('2026-10-01', 10),
        mock('2026-10-02', 40, { maxScore: 50 }),
        mock('2026-10-03', 80),
      ],
    },
    /Safez = 1\.0$/,
  ],
  [
    'z of exactly 0.5',
    { targetSchools: hanyang([stat(2026, 70.2, 0.2)]), examRecords: [mock('2026-11-01', 70.3)] },
    /Safez = 0\.5/,
  ],
  [
    'z of exactly −0.5',
    { targetSchools: hanyang([stat(2026, 70.4, 0.2)]), examRecords: [mock('2026-11-01', 70.3)] },
    /Targetz = −0\.5/,
  ],
  [
    'z just under a threshold',
    { targetSchools: hanyang(), examRecords: [mock('2026-11-01', 74.96)] },
    /Targetz = 0\.49/,
  ],
  ['two mocks', { targetSchools: hanyang(), examRecords: THREE_EIGHTIES.slice(1) }, /z = 1\.0.*from 2 mocks/],
  [
    'a latest year with no spread',
    { targetSchools: hanyang([stat(2026, 70, 0), stat(2025, 72, 8)]), examRecords: THREE_EIGHTIES },
    /z = 1\.0.*Uses 2025/,
  ],
  ['subject weights', { targetSchools: weighted, examRecords: [...maths, ...english] }, /Reachz = −0\.6/],
  [
    'a weighted subject with no result',
    { targetSchools: weighted, examRecords: english },
    /Not enough data.*score in 수학/,
  ],
  [
    'a total alone among subject mocks',
    { targetSchools: hanyang(), examRecords: [...english, ...maths.slice(0, 1), mock('2026-11-01', 50)] },
    /Reachz = −1\.0/,
  ],
  [
    'a paper that disagrees with the mocks',
    {
      targetSchools: hanyang(),
      examRecords: [...THREE_EIGHTIES, paper('2026-10-20', 2025, 90), paper('2026-10-10', 2025, 55)],
    },
    /Safez = 1\.0.*disagree: z = −1\.5, Reach/,
  ],
  [
    'percentiles against the line of the target’s own track',
    {
      targetSchools: [target('hanyang', { track: 'general', stream: 'humanities' })],
      examRecords: [90, 92, 94].map((percentile) => mock('2026-11-01', 80, { percentile })),
    },
    /Near the line.*Δz = −0\.03/,
  ],
  [
    'a mean with no SD',
    { targetSchools: hanyang([stat(2026, 78, null)]), examRecords: THREE_EIGHTIES },
    /Not enough data.*2 points above.*Add the SD/,
  ],
];

for (const [name, rows, shown] of CASES) {
  test(`an imported backup shows its fit: ${name}`, async ({ page }) => {
    await openApp(page, '/exams', { rows: { subjects: [ENGLISH, MATHS], ...rows } });
    await expect(button(page, /^Hanyang University/).locator('..')).toHaveText(shown);
  });
}

test('weeks start on Monday, and average percents', async ({ page }) => {
  const examRecords = [
    mock('2026-11-07', 30, { maxScore: 50 }),
    mock('2026-11-08', 80),
    mock('2026-11-09', 100),
  ];
  await openApp(page, '/exams', { rows: { examRecords } });
  await page.getByRole('radio', { name: 'Week' }).tap();
  await expect(page.getByRole('img', { name: /2 Nov – 8 Nov: 70%; 9 Nov – 15 Nov: 100%$/ })).toBeVisible();
});

test('rows that no form would make can be shown and edited', async ({ page }) => {
  const bare = { schoolId: null, year: null, maxScore: 100, subjectScores: {} };
  const rows: Rows = {
    subjects: [{ ...ENGLISH, id: 'constructor' }, MATHS],
    targetSchools: [target('gone', { id: '__proto__', yearlyStats: [stat(2026, 70, 10)] })],
    examRecords: [
      { ...bare, id: 'z', kind: 'mock', date: '1999-12-31', score: 0, schoolId: 'cau', year: 2020 },
      { ...bare, id: 'y', kind: 'mock', date: '2026-11-01', score: 80, subjectScores: { constructor: 500 } },
      {
        ...bare,
        id: 'x',
        kind: 'mock',
        date: '2026-11-01',
        score: 70,
        subjectScores: { constructor: 9, maths: 9 },
      },
      {
        ...bare,
        id: ' ',
        kind: 'mock',
        date: '2026-11-01',
        score: 90,
        subjectScores: { maths: 60 },
        percentile: 100,
      },
      { ...bare, id: 'toString', kind: 'past', date: '2026-11-02', score: 100, schoolId: 'gone', year: 2000 },
      { ...bare, id: '0', kind: 'past', date: '2030-01-01', score: 0, schoolId: 'gone', year: 2026 },
    ],
  };
  await openApp(page, '/exams', { rows });
  await expect(button(page, /^gone/)).toContainText('z = 1.0');
  await page.getByRole('radio', { name: '수학' }).tap();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /: 60%$/);

  await button(page, /70 \/ 100$/).tap();
  await button(page, 'More').tap();
  await page.getByRole('checkbox', { name: 'Leave out of fit' }).tap();
  await button(page, 'Save').tap();
  await expect(button(page, /^gone/).first()).toContainText('z = −1.33');

  await page.getByRole('radio', { name: 'Past papers' }).tap();
  await expect(
    page.getByRole('img', { name: /2000: first attempt 100%.*2026: first attempt 0%/ }),
  ).toBeVisible();
});
