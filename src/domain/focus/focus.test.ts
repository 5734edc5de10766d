import { dataWith, ENGLISH, MATHS } from '@tests/support/data';
import { mistakeOn, nodesOf, SLIP } from '@tests/support/nodes';

import { type FocusLevel, focusOf } from './focus';

type Load = [subjectId: string, nodeId: string | null, blocks: number, mistakes: number, day?: string];

function focusWith(level: FocusLevel, ...loads: Load[]) {
  const at = (index: number, day = `2026-11-0${index + 1}`) => `${day}T06:00:00+09:00`;
  const data = dataWith({
    subjects: [ENGLISH, MATHS],
    progressNodes: [...nodesOf('english', '독해'), ...nodesOf('maths', '선형대수', '선형대수/행렬')],
    mistakeReasons: [SLIP],
    studySessions: loads.map(([subjectId, nodeId, blocks, , day], n) => ({
      id: `s${n}`,
      subjectId,
      nodeId,
      blocks,
      start: at(n, day),
    })),
    mistakes: loads.flatMap(([subjectId, nodeId, , count, day], n) =>
      Array.from({ length: count }, (_, k) => mistakeOn(`m${n}-${k}`, subjectId, nodeId, 'slip', at(n, day))),
    ),
  });
  return focusOf(data, level, '2026-11-10', 0);
}

test('a topic gathers the records of its types, and the most neglected comes first', () => {
  expect(focusWith('topics', ['english', '독해', 92, 9], ['maths', '행렬', 8, 4])).toMatchObject({
    neglected: { name: '선형대수', timePercent: 8, mistakePercent: 31 },
    areas: [{ name: '선형대수' }, { name: '독해' }],
    minutes: 1000,
    mistakes: 13,
  });
});

test('time with no topic counts for its subject, and is not taken as neglect of any topic', () => {
  const loads: Load[] = [
    ['english', '독해', 15, 5],
    ['maths', '행렬', 15, 5],
    ['maths', null, 70, 0],
  ];
  expect(focusWith('topics', ...loads)).toMatchObject({ neglected: null, minutes: 300 });
  expect(focusWith('subjects', ...loads)?.neglected).toMatchObject({
    name: '영어',
    timePercent: 15,
    mistakePercent: 50,
  });
});

test('the period is today and the 29 days before', () => {
  const focus = focusWith(
    'subjects',
    ['english', null, 30, 5, '2026-10-12'],
    ['maths', null, 30, 5],
    ['maths', null, 30, 5, '2026-10-11'],
  );
  expect(focus).toMatchObject({ minutes: 600, mistakes: 10 });
});

test.each<[string, Load[]]>([
  [
    'under five hours',
    [
      ['english', null, 20, 9],
      ['maths', null, 9, 9],
    ],
  ],
  [
    'under ten mistakes',
    [
      ['english', null, 50, 5],
      ['maths', null, 50, 4],
    ],
  ],
  ['nothing to compare with', [['english', null, 50, 50]]],
])('%s gives no figure', (_, loads) => {
  expect(focusWith('subjects', ...loads)).toBeNull();
});
