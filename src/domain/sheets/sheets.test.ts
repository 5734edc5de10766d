import fc from 'fast-check';
import Papa from 'papaparse';

import { BUNDLED_SCHOOLS } from '@/catalogue/source';
import { sheets as en } from '@/i18n/en/sheets';
import { sheets as ko } from '@/i18n/ko/sheets';
import { apply, dataWith, ENGLISH, MATHS, NOW, refusalOf } from '@tests/support/data';

import type { Data } from '../data/data';
import { rowById } from '../data/table';
import { examsInOrder } from '../exams/records';
import { isProblem } from '../problem';
import { identifySchool } from '../schools/identity';
import { pasteScores, planPaste } from './paste-scores';
import { mistakesCsv, scoresCsv, studyTimeCsv } from './write-csv';

const EMPTY = dataWith({});
let ids = 0;

function paste(text: string, maximum: number | null = null) {
  return { text, maximum, catalogue: BUNDLED_SCHOOLS };
}

function plan(text: string, data = EMPTY, maximum: number | null = null) {
  const outcome = planPaste(data, paste(text, maximum), {
    now: NOW,
    today: NOW.slice(0, 10),
    newId: () => `new-${++ids}`,
  });
  if (isProblem(outcome)) throw new Error(outcome.code);
  return outcome;
}

function wordsFor(data: Data, language: 'ko' | 'en' = 'ko') {
  const { columns, values } = { ko, en }[language];
  const schoolName = (id: string) =>
    identifySchool(id, rowById(data.targetSchools, id), BUNDLED_SCHOOLS, language).name;
  return { columns, values, schoolName };
}

/** The exams with names in place of ids, which differ between planners. */
function examsOf(data: Data) {
  const named = (byId: object) =>
    Object.fromEntries(Object.entries(byId).map(([id, value]) => [rowById(data.subjects, id)!.name, value]));
  return examsInOrder(data.examRecords).map(({ id: _id, order: _order, ...exam }) => ({
    ...exam,
    schoolId: exam.schoolId && wordsFor(data).schoolName(exam.schoolId),
    subjectScores: named(exam.subjectScores),
    subjectMax: named(exam.subjectMax),
  }));
}

const read = (...input: Parameters<typeof plan>) => examsOf(plan(...input).data);

describe('pasting scores', () => {
  test.each([
    ['tabs', '날짜\t점수\t만점\n2026-03-05\t72.5\t100'],
    ['commas and CRLF', '\uFEFFDate,Score,Max\r\n2026/03/05,72.5,100\r\n'],
    ['semicolons and a decimal comma', 'date;score;maximum\n2026. 3. 5.;72,5;100'],
    [
      'title and empty rows',
      '3월, 4월 성적\n\n\t\t\n\t응시일\t원점수\t만점\n\n\t2026년 3월 5일\t72.5점\t１００\n',
    ],
    ['a Notion table', '| 날짜 | 점수 | 만점 |\n| --- | --- | --- |\n| March 5, 2026 | 72.5 | 100 |'],
    ['a maximum in the cell', 'Date, Score\n5 Mar 2026, 72.5 / 100'],
    ['a maximum in the header', '날짜\t점수 (100점 만점)\n2026. 3. 5 오전 12:00:00\t72.5'],
    ['a date that lost its format', 'Date\tScore/100\n46086\t72.5'],
    ['a fenced block', '```csv\nDate,Score,Max\n2026-03-05,72.5,100\n```'],
    ['decomposed Hangul', '날짜,점수,만점\n2026년 3월 5일,72.5,100'.normalize('NFD')],
    ['a quote that never closes', '날짜\t메모\t점수\t만점\n2026-03-05\t"실전\t72.5\t100'],
  ])('reads %s', (_name, text) => {
    expect(plan(text).rows).toMatchObject([
      { status: 'new', exam: { kind: 'mock', date: '2026-03-05', score: 72.5, maxScore: 100 } },
    ]);
  });

  test('names each row that it cannot read, and adds the rest', () => {
    const { rows, data } = plan(
      [
        'Date,Score,Max,Type',
        '3/5/2026,70,100',
        '3월 5일,70,100',
        '',
        '2026-03-05,110,100',
        '2026-03-05,결시,100',
        '2026-03-05,40%,50',
        '2026-03-05,,100',
        '2026-03-05,70',
        '2026-03-05,70,100,Quiz',
        '2026-03-05,70,100,Past',
        '2026-03-05,7,5,100,Mock',
        '2062-03-05,70,100',
        '2026-03-05,0,100',
      ].join('\n'),
    );
    expect(
      rows.map((row) => [row.number, ...('problem' in row ? [row.problem.code, row.problem.field] : [])]),
    ).toEqual([
      [2, 'unclearDate', 'Date “3/5/2026”'],
      [3, 'unclearDate', 'Date “3월 5일”'],
      [5, 'scoreOverMax', 'Score'],
      [6, 'notANumber', 'Score “결시”'],
      [7, 'notANumber', 'Score “40%”'],
      [8, 'noScore', undefined],
      [9, 'noMaximum', undefined],
      [10, 'unclearKind', 'Type “Quiz”'],
      [11, 'paperNeedsSchoolAndYear', undefined],
      [12, 'extraCells', undefined],
      [13, 'dateInFuture', 'Date'],
      [14],
    ]);
    expect(examsOf(data)).toMatchObject([{ score: 0 }]);
  });

  test.each([
    ['2026-03-05,70,100', 'noHeaderRow'],
    ['날짜,점수,총점\n2026-03-05,70,100', 'twinColumns'],
    ['날짜,점수,만점', 'noScoreRows'],
  ])('refuses %j whole', (text, code) => {
    expect(refusalOf(EMPTY, pasteScores(paste(text))).code).toBe(code);
  });

  test('does not guess at a dot that may separate thousands', () => {
    expect(plan('Date;Score;Max\n2026-03-05;1.200;1.500').rows).toMatchObject([
      { problem: { code: 'unclearNumber', field: 'Score “1.200”' } },
    ]);
  });

  test('reads each of several tables under its own header', () => {
    const text = '날짜,영어\n2026-03-05,80\n\n수학,날짜\n40,2026-03-06\n날짜,등수\n2026-03-07,12';
    expect(read(text, EMPTY, 100).map(({ subjectScores }) => subjectScores)).toEqual([
      { 영어: 80 },
      { 수학: 40 },
    ]);
    expect(plan(text, EMPTY, 100)).toMatchObject({
      rows: [{ number: 2 }, { number: 5 }, { number: 7, problem: { code: 'noScore' } }],
      ignoredColumns: ['등수'],
    });
    expect(read('Date,Name,Score\n2026-03-05,Date,80', EMPTY, 100)).toMatchObject([{ name: 'Date' }]);
  });

  test.each([
    '점수(%)',
    '점수(백분위)',
    '점수(평균)',
    '수학(석차)',
    'Maths (rank)',
    '백분위(상위 %)',
    '시간(초)',
  ])('leaves out %s, which is on another scale, and says so', (header) => {
    expect(plan(`날짜,영어,${header}\n2026-03-05,80,12`, EMPTY, 100)).toMatchObject({
      rows: [{ exam: { score: 80, maxScore: 100, percentile: null, minutes: null } }],
      ignoredColumns: [header],
    });
  });

  test("a number in a subject's name is not its maximum", () => {
    const own = dataWith({ subjects: [{ ...MATHS, name: '미적분(2)' }] });
    expect(read('날짜,미적분(2)\n2026-03-05,1', own, 100)).toMatchObject([{ score: 1, maxScore: 100 }]);
  });

  test('a subject that was not sat does not count as zero', () => {
    const text = '날짜,영어(100),수학(100),총점(200)\n2026-03-05,80,,\n2026-03-06,80,70,';
    expect(read(text)).toMatchObject([
      { score: 80, maxScore: 100 },
      { score: 150, maxScore: 200 },
    ]);
  });

  test("another subject's equal score on the same day is not a repeat", () => {
    const { data } = plan('날짜,과목,점수\n2026-03-05,영어,70', EMPTY, 100);
    const statusOf = (subject: string) =>
      plan(`날짜,과목,점수\n2026-03-05,${subject},70`, data, 100).rows[0].status;
    expect(['수학', '영어', ''].map(statusOf)).toEqual(['new', 'entered', 'entered']);
  });

  test('skips as many equal rows as were already entered', () => {
    const stored = dataWith({
      examRecords: [{ id: 'a', kind: 'mock', date: '2026-03-05', score: 70, maxScore: 100 }],
    });
    const text = 'Date,Score,Max,Name\n2026-03-05,70,100,A\n2026-03-05,70,100,B';
    const first = plan(text, stored);
    expect(first.rows.map(({ status }) => status)).toEqual(['entered', 'new']);
    expect(plan(text, first.data).rows.map(({ status }) => status)).toEqual(['entered', 'entered']);
  });

  test("adds subjects up, under the student's own names for them", () => {
    const own = dataWith({ subjects: [{ ...ENGLISH, name: '편입영어' }] });
    const text = '날짜\t영어\t수학 점수\t수학 만점\t영어 백분위\n2026-03-05\t70.1\t40.2\t50\t92';
    expect(plan(text, own, 100)).toMatchObject({ newSubjects: ['수학'], ignoredColumns: ['영어 백분위'] });
    expect(read(text, own, 100)).toMatchObject([
      {
        score: 110.3,
        maxScore: 150,
        subjectScores: { 편입영어: 70.1, 수학: 40.2 },
        subjectMax: { 편입영어: 100, 수학: 50 },
      },
    ]);
    expect(read('날짜,과목,점수\n2026-03-05,English,70', own, 80)).toMatchObject([
      { maxScore: 80, subjectScores: { 편입영어: 70 } },
    ]);
  });

  test('knows a school by any of its names, and adds an unknown one once', () => {
    const schools = [
      '한양대',
      '한양대학교',
      'Hanyang University',
      '성대',
      'Univ. of Seoul',
      '별빛대',
      '별빛대',
    ];
    const text = [
      '날짜,학교,학년도,점수,만점',
      ...schools.map((name, score) => `2026-09-01,${name},2024학년도,${score},100`),
      '2026-09-01,달빛대,2024,110,100',
    ].join('\n');
    expect(read(text).map(({ schoolId }) => schoolId)).toEqual([
      ...Array(3).fill('한양대학교'),
      '성균관대학교',
      '서울시립대학교',
      '별빛대',
      '별빛대',
    ]);
    expect(plan(text).newSchools).toEqual(['별빛대']);
  });
});

describe('exporting', () => {
  const cellsOf = (csv: string) => Papa.parse<string[]>(csv, { skipEmptyLines: true }).data;

  test('scores paste back whole, in either language, and then count as entered', () => {
    const name = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('=1+1', "'=1", '-', '3-1', 'a,"b"\nc;d\te|f'),
    );
    const exam = fc.record({
      paper: fc.option(
        fc.record({
          schoolId: fc.constantFrom('own', ...BUNDLED_SCHOOLS.map(({ id }) => id)),
          year: fc.constant(2024),
        }),
      ),
      date: fc.constantFrom('2026-03-05', '2026-11-10'),
      score: fc.nat(100_000).map((thousandths) => thousandths / 1000),
      name,
      percentile: fc.option(fc.nat(100)),
      minutes: fc.option(fc.integer({ min: 1, max: 200 })),
      leftOutOfFit: fc.boolean(),
      parts: fc.constantFrom(
        {},
        { subjectScores: { english: 30 } },
        { subjectScores: { english: 30, maths: 0, odd: 1 }, subjectMax: { maths: 50 } },
      ),
    });
    fc.assert(
      fc.property(fc.array(exam, { minLength: 1 }), fc.constantFrom('ko', 'en'), (exams, language) => {
        const data = dataWith({
          subjects: [ENGLISH, MATHS, { ...MATHS, id: 'odd', name: '전공: 경제(미시), 1' }],
          targetSchools: [{ id: 'own', customName: '별빛대', themeColor: '#123456', createdAt: NOW }],
          examRecords: exams.map(({ paper, parts, ...fields }, order) => ({
            id: `e${order}`,
            kind: paper ? 'past' : 'mock',
            maxScore: 100,
            order,
            ...fields,
            ...paper,
            ...parts,
          })),
        });
        const csv = scoresCsv(data, wordsFor(data, language));
        expect(examsOf(apply(EMPTY, pasteScores(paste(csv))))).toEqual(examsOf(data));
        expect(refusalOf(data, pasteScores(paste(csv))).code).toBe('noScoreRows');
      }),
    );
  });

  const notes = ['=1+1', '-ing 용법', '@home', '3-1', '두 줄,\n"메모"'];
  const data = dataWith({
    subjects: [ENGLISH],
    progressNodes: [
      { id: 'grammar', subjectId: ENGLISH.id, title: '문법', createdAt: NOW },
      { id: 'tense', subjectId: ENGLISH.id, parentId: 'grammar', title: '시제', createdAt: NOW },
    ],
    mistakeReasons: [{ id: 'why', label: '+ 부호' }],
    mistakes: notes.map((note, index) => ({
      id: `m${index}`,
      subjectId: ENGLISH.id,
      nodeId: 'tense',
      reasonId: 'why',
      note,
      createdAt: NOW,
    })),
    studySessions: [
      { id: 's', subjectId: ENGLISH.id, start: '2026-11-09T23:10:00+09:00', blocks: 4, note: '=A1' },
    ],
  });

  test('a file starts with a byte order mark, and text stays text', () => {
    const csv = mistakesCsv(data, wordsFor(data));
    expect(csv).toMatch(
      /^\uFEFF날짜,과목,유형,틀린 이유,출처,메모,해결\r\n2026-11-10,영어,문법 > 시제,'\+ 부호,,'=1\+1,아니요\r\n/,
    );
    expect(cellsOf(csv).map((cells) => cells[5])).toEqual([
      '메모',
      "'=1+1",
      "'-ing 용법",
      "'@home",
      "'3-1",
      '두 줄,\n"메모"',
    ]);
  });

  test('study time has a row for each session', () => {
    expect(cellsOf(studyTimeCsv(data, wordsFor(data, 'en')))).toEqual([
      ['Date', 'Start', 'End', 'Minutes', 'Subject', 'Topic', 'Note'],
      ['2026-11-09', '23:10', '23:50', '40', '영어', '', "'=A1"],
    ]);
  });
});
