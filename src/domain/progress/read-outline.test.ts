import fc from 'fast-check';

import { apply, dataWith, ENGLISH } from '@tests/support/data';
import { nodesOf } from '@tests/support/nodes';

import { countRows } from '../data/table';
import { isProblem, type Problem } from '../problem';
import { addOutline, matchOutline, type OutlineItem, outlineRows } from './add-nodes';
import { readOutline } from './read-outline';
import { rangeIn, readSeries } from './read-series';

/** Titles in reading order, with a `>` for each level. */
function shape(outline: OutlineItem[] | Problem): string[] {
  if (isProblem(outline)) throw new Error(outline.code);
  return outlineRows(outline).map(({ item, depth }) => '>'.repeat(depth) + item.title);
}

const SAMPLE = ['문법', '>시제', '>>완료', '>수동태', '독해'];

test.each([
  ['tabs', '문법\n\t시제\n\t\t완료\n\t수동태\n독해'],
  ['two spaces', '문법\n  시제\n    완료\n  수동태\n독해'],
  ['tabs mixed with spaces', '문법\n\t시제\n\t    완료\n    수동태\n독해'],
  ['uneven spaces', '문법\n    시제\n       완료\n  수동태\n독해'],
  ['full-width and no-break spaces', '문법\n\u3000시제\n\u3000\u3000완료\n\u00A0\u00A0수동태\n독해'],
  [
    'a margin, a BOM, CRLF and empty lines',
    '\uFEFF  문법 \r\n\r\n    시제\r\n      완료\r\n \r\n    수동태\r\n  독해\r\n',
  ],
  ['decomposed Hangul', '문법\n\t시제\n\t\t완료\n\t수동태\n독해'.normalize('NFD')],
  ['Markdown bullets and checkboxes', '- **문법**\n  * [ ] 시제\n    + [x] 완료\n  * 수동태\n---\n- 독해'],
  ['Markdown headings', '# 문법\n## 시제\n완료\n## 수동태\n# 독해'],
  ['bullets with no indentation', '문법\n-시제\nㄴ 완료\n-수동태\n독해'],
  ['a glyph for each level', '• 문법\n◦ 시제\n▪ 완료\n◦ 수동태\n• 독해'],
  ['Word bullets', '\uF0B7\t문법\no\t시제\n\uF0A7\t완료\no\t수동태\n\uF0B7\t독해'],
  ['a code fence', '```text\n문법\n\t시제\n\t\t완료\n\t수동태\n독해\n```'],
  ['stray spaces and a NUL in cells', '문법\t시제\t완료\n 문법\0 \t 수동태 \n독해'],
  ['quoted cells, one with a line break', '"문법"\t"시제"\t"완료\n"\r\n"문법"\t"수동태"\r\n"독해"'],
  ['spreadsheet columns', '문법\t시제\t완료\n\t수동태\t\n독해\t\t'],
  ['spreadsheet rows that repeat their parents', '문법\t시제\n문법\t시제\t완료\n문법\t수동태\n독해'],
])('an outline with %s', (_, text) => {
  expect(shape(readOutline(text))).toEqual(SAMPLE);
});

test('numbering nests, and stays in the title with its page', () => {
  expect(shape(readOutline('1.\t극한\t12\n1.1 정의\n(1) 예제\n1.2 연속\n2. 미분'))).toEqual([
    '1. 극한 12',
    '>1.1 정의',
    '>>(1) 예제',
    '>1.2 연속',
    '2. 미분',
  ]);
});

test('text that only looks like a bullet is kept', () => {
  const titles = ['-ing 용법', '-1의 제곱근', 'of 용법', '#1 문제', 'ㄴ자 도형', '"It"'];
  expect(shape(readOutline(titles.join('\n')))).toEqual(titles);
});

test('a refusal names its line', () => {
  expect(readOutline(`a\n\n${'가'.repeat(201)}`)).toMatchObject({
    code: 'outlineLineTooLong',
    params: { line: 3 },
  });
  expect(readOutline('a\n\tb\n\t\tc', 10)).toMatchObject({ code: 'outlineLineTooDeep', params: { line: 3 } });
  expect(readOutline(' \n- \n')).toMatchObject({ code: 'emptyOutline' });
  expect(readOutline('a\n'.repeat(1001))).toMatchObject({ code: 'tooManyAtOnce' });
});

test('any outline comes back whatever its indentation and bullet', () => {
  const steps = fc.array(fc.nat(11), { minLength: 1 });
  fc.assert(
    fc.property(
      steps,
      fc.constantFrom('\t', ' ', '   '),
      fc.constantFrom('', '- ', '• '),
      (wanted, unit, bullet) => {
        let above = -1;
        const depths = wanted.map((depth) => (above = Math.min(depth, above + 1)));
        const text = depths.map((depth, n) => `${unit.repeat(depth)}${bullet}항목 ${n}`).join('\n');
        expect(shape(readOutline(text))).toEqual(depths.map((depth, n) => `${'>'.repeat(depth)}항목 ${n}`));
      },
    ),
  );
});

test('a paste adds only what its place lacks', () => {
  const data = dataWith({
    subjects: [ENGLISH],
    progressNodes: nodesOf('english', 'Grammar', 'Grammar/Tenses*'),
  });
  const place = { subjectId: 'english', parentId: null };
  const outline = readOutline('grammar\n\tTenses\n\tModals\nTenses') as OutlineItem[];
  const once = apply(data, addOutline(place, matchOutline(data.progressNodes, place, outline)));
  expect(countRows(once.progressNodes)).toBe(4);
  expect(apply(once, addOutline(place, matchOutline(once.progressNodes, place, outline)))).toBe(once);
});

describe('a numbered series', () => {
  test.each([
    ['Day 1', 'Day 60', 'Day 1', 'Day 60', 60],
    [' Day 1 ', '６０', 'Day 1', 'Day 60', 60],
    ['01강', '12', '01강', '12강', 12],
    ['Day 1 (2회독)', 'Day 30 (2회독)', 'Day 1 (2회독)', 'Day 30 (2회독)', 30],
    ['2026 기출 5', '9', '2026 기출 5', '2026 기출 9', 5],
  ])('from %s to %s', (first, last, firstTitle, lastTitle, count) => {
    const titles = shape(readSeries(first, last));
    expect([titles[0], titles.at(-1), titles.length]).toEqual([firstTitle, lastTitle, count]);
  });

  test.each([
    ['Day', '60', 'seriesNeedsNumber', 'first'],
    ['Day 1', '', 'seriesNeedsNumber', 'last'],
    ['Day 9', 'Day 2', 'seriesRunsBackwards', 'last'],
    ['Day 1', '1001', 'tooManyAtOnce', 'last'],
  ])('from %s to %s is refused', (first, last, code, field) => {
    expect(readSeries(first, last)).toMatchObject({ code, field });
  });
});

test.each([
  ['Day 1 to Day 60', { first: 'Day 1', last: 'Day 60' }],
  ['Day 1 ~ 60', { first: 'Day 1', last: '60' }],
  ['1강부터 30강까지', { first: '1강', last: '30강' }],
  ['to 부정사 2', null],
  ['Day 9~2', null],
])('the range in the title %s', (title, range) => {
  expect(rangeIn(title)).toEqual(range);
});
