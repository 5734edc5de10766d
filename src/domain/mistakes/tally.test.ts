import fc from 'fast-check';

import { dataWith } from '@tests/support/data';
import { mistake, mistakes, NOTEBOOK } from '@tests/support/mistakes';

import { addDays } from '../day';
import { type Filter, filterTest, NO_FILTER, searchTest } from './filter';
import { newestFirst } from './newest-first';
import { ALL_TIME, PERIODS, spanOf } from './period';
import { byPart, summarise } from './tally';

const TODAY = '2026-11-10';
const notebook = (rows: ReturnType<typeof mistake>[]) => dataWith({ ...NOTEBOOK, mistakes: rows });

test('the last 30 days are today and the 29 before, and resolved mistakes count', () => {
  const data = notebook([
    mistake('out', { createdAt: '2026-10-11T23:59:59+09:00' }),
    mistake('first', { createdAt: '2026-10-12T00:00:00+09:00', resolved: true }),
    mistake('last', { createdAt: '2026-11-10T23:59:59+09:00' }),
    mistake('night', { createdAt: '2026-11-11T01:00:00+09:00' }),
  ]);
  const within = (hour: number) =>
    newestFirst(data.mistakes, { limit: 9, span: spanOf(30, TODAY, hour) }).map(({ id }) => id);
  expect(within(0)).toEqual(['last', 'first']);
  expect(within(4)).toEqual(['night', 'last']);
  expect(summarise(data.mistakes, spanOf(30, TODAY, 0), null).reasons.countOf('word')).toBe(2);
});

test('a tie goes to the reason with the most recent mistake', () => {
  const data = notebook([
    ...mistakes(2, { reasonId: 'rule', createdAt: '2026-11-01T10:00:00+09:00' }),
    mistake('old', { reasonId: 'time', createdAt: '2026-10-20T10:00:00+09:00' }),
    mistake('new', { reasonId: 'time', createdAt: '2026-11-02T10:00:00+09:00' }),
    mistake('newest'),
  ]);
  const ranked = summarise(data.mistakes, ALL_TIME, null).reasons.ranked();
  expect(ranked.map(({ id }) => id)).toEqual(['time', 'rule', 'word']);
});

test('one paper’s questions are listed in number order', () => {
  const sources = newestFirst(notebook(mistakes(11)).mistakes, { limit: 11 }).map(({ source }) => source);
  expect(sources.slice(8)).toEqual(['Workbook Q9', 'Workbook Q10', 'Workbook Q11']);
});

test.each([
  ['ㅎㅇㄷ', ['source']],
  ['한ㅇ', ['source']],
  ['AS IF', ['note']],
  ['ㅅㄱㅂㅈ', ['reason']],
  ['관계사', ['type']],
  ['12 한양대 단어', ['source']],
  ['한양대 시간', []],
  ['.*', []],
])('searching %j finds %j', (query, ids) => {
  const data = notebook([
    mistake('source', { source: '2024 한양대 12번' }),
    mistake('note', { note: 'as if + 과거완료' }),
    mistake('reason', { reasonId: 'time' }),
    mistake('type', { nodeId: 'relative' }),
  ]);
  expect(newestFirst(data.mistakes, { limit: 9, test: searchTest(data, query) }).map(({ id }) => id)).toEqual(
    ids,
  );
});

test('each card and bar counts exactly the mistakes that its tap lists', () => {
  const row = fc.record({
    reasonId: fc.constantFrom('time', 'word', 'rule'),
    nodeId: fc.constantFrom(null, 'grammar', 'tense', 'relative', 'reading'),
    resolved: fc.boolean(),
    createdAt: fc.nat(120).map((back) => `${addDays(TODAY, -back)}T02:00:00+09:00`),
  });
  fc.assert(
    fc.property(
      fc.array(row, { maxLength: 40 }),
      fc.constantFrom(...PERIODS),
      fc.nat(6),
      (rows, period, hour) => {
        const data = notebook(rows.map((fields, index) => mistake(String(index), fields)));
        const span = spanOf(period, TODAY, hour);
        const listed = (part: Partial<Filter>) =>
          newestFirst(data.mistakes, {
            limit: 99,
            span,
            test: filterTest(data.progressNodes, { ...NO_FILTER, ...part }),
          });
        const { reasons, types } = summarise(data.mistakes, span, null);
        for (const { id, count } of reasons.ranked()) expect(listed({ reasonId: id })).toHaveLength(count);
        for (const { id, count } of types.ranked())
          expect(listed({ nodeId: id, nodeAlone: true })).toHaveLength(count);
        for (const { id, count } of byPart(types, data.progressNodes).ranked())
          expect(listed({ nodeId: id })).toHaveLength(count);
      },
    ),
  );
});
