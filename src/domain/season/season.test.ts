import fc from 'fast-check';

import { BUNDLED_SCHOOLS } from '@/catalogue/source';
import { dataWith, ENGLISH, NOW, type Rows } from '@tests/support/data';
import { HANYANG, SEASON_TARGETS, type SeasonDate } from '@tests/support/season';

import { allRows } from '../data/table';
import { timeOfDay } from '../instant';
import { identifySchool } from '../schools/identity';
import { allTargets } from '../targets/list';
import { DATE_KINDS, type TargetStatus } from '../targets/schema';
import { conflictsAmong } from './conflicts';
import { dueNext } from './due-next';
import { feeTotal, seasonEvents } from './events';
import { unresolvedFromSchool } from './paper-mistakes';
import { missingStep } from './standing';
import { monthStarts, timelineOf } from './timeline';
import { countdown, hoursAtMost } from './when';

function eventsOf(rows: Rows) {
  const data = dataWith(rows);
  return seasonEvents(allTargets(data), allRows(data.checklistItems));
}

/** One target for each date. */
const eventsOn = (...dates: SeasonDate[]) =>
  eventsOf({ targetSchools: dates.map((date, index) => ({ ...HANYANG, id: `t${index}`, dates: [date] })) });
const inKorea = (time: string) => Date.parse(`${time}+09:00`);

describe('the countdown', () => {
  const window = { kind: 'apply', date: '2026-12-01', endDate: '2026-12-04', time: '10:00' } as const;
  const closing = { ...window, endTime: '17:00' };
  const exam = { kind: 'exam', date: '2026-12-13', time: '10:00' } as const;

  test.each<[SeasonDate, string, object]>([
    [closing, '2026-12-03T23:59', { unit: 'days', count: 1 }],
    [closing, '2026-12-04T00:00', { unit: 'hours', count: 17 }],
    [closing, '2026-12-04T11:01', { unit: 'hours', count: 5 }],
    [closing, '2026-12-04T16:01', { unit: 'minutes', count: 59 }],
    [closing, '2026-12-04T17:00', { unit: 'past' }],
    [window, '2026-12-04T23:59', { unit: 'today' }],
    [window, '2026-12-05T00:00', { unit: 'past' }],
    [
      { kind: 'documents', date: '2027-01-08', time: '14:00' },
      '2027-01-08T09:00',
      { unit: 'hours', count: 5 },
    ],
    [exam, '2026-12-10T01:00', { unit: 'days', count: 3 }],
    [exam, '2026-12-13T11:00', { unit: 'today' }],
    [{ ...exam, endTime: '11:40' }, '2026-12-13T11:40', { unit: 'past' }],
    [
      { kind: 'extra', date: '2027-02-06', endDate: '2027-02-19' },
      '2027-02-09T09:00',
      { unit: 'days', count: 10 },
    ],
  ])('of %j at %s is %j', (date, now, expected) => {
    expect(countdown(eventsOn(date)[0]!, inKorea(now))).toEqual(expected);
  });

  test('is in Korea time for a student in New York', () => {
    expect(countdown(eventsOn(closing)[0]!, Date.parse('2026-12-03T22:00-05:00'))).toEqual({
      unit: 'hours',
      count: 5,
    });
  });
});

describe('two exams', () => {
  const exam = (hours: string, date = '2027-01-10'): SeasonDate => {
    const [time, endTime] = hours.split('-');
    return { kind: 'exam', date, time: time || undefined, endTime };
  };
  const kindOf = (...dates: SeasonDate[]) => conflictsAmong(eventsOn(...dates))[0]?.kind ?? 'none';

  test.each([
    ['10:00-12:00', '11:00-13:00', 'clash'],
    ['10:00-12:00', '10:30-11:00', 'clash'],
    ['10:00-12:00', '11:00', 'clash'],
    ['10:00', '10:00', 'clash'],
    ['10:00-12:00', '12:00-13:00', 'tight'],
    ['10:00-12:00', '13:59-15:00', 'tight'],
    ['10:00-12:00', '14:00-15:10', 'none'],
    ['10:00-12:00', '', 'sameDay'],
    ['10:00', '14:00-15:10', 'sameDay'],
    ['', '', 'sameDay'],
  ])('at "%s" and "%s" are: %s', (a, b, expected) => {
    expect([kindOf(exam(a), exam(b)), kindOf(exam(b), exam(a))]).toEqual([expected, expected]);
  });

  test('with full times are judged by the minutes between them', () => {
    const span = fc.tuple(fc.integer({ min: 0, max: 1200 }), fc.integer({ min: 1, max: 200 }));
    const hours = ([start, length]: [number, number]) =>
      exam(`${timeOfDay(start)}-${timeOfDay(start + length)}`);
    fc.assert(
      fc.property(span, span, (a, b) => {
        const gap = Math.max(a[0], b[0]) - Math.min(a[0] + a[1], b[0] + b[1]);
        expect(kindOf(hours(a), hours(b))).toBe(gap < 0 ? 'clash' : gap < 120 ? 'tight' : 'none');
      }),
    );
  });

  test('do not conflict on different days or within one target, and an interview counts as one', () => {
    expect(kindOf(exam(''), exam('', '2027-01-11'))).toBe('none');
    expect(
      conflictsAmong(eventsOf({ targetSchools: [{ ...HANYANG, dates: [exam(''), exam('')] }] })),
    ).toEqual([]);
    expect(kindOf(exam(''), { ...exam(''), kind: 'interview' })).toBe('sameDay');
    expect(kindOf(exam(''), { ...exam(''), kind: 'first' })).toBe('none');
  });
});

test.each<[SeasonDate, string, number | null]>([
  [{ kind: 'apply', date: '2026-12-04' }, '2026-12-04T09:30', 15],
  [{ kind: 'apply', date: '2026-12-04' }, '2026-12-04T23:59', 1],
  [{ kind: 'apply', date: '2026-12-04' }, '2026-12-03T23:59', null],
  [{ kind: 'apply', date: '2026-12-04', endTime: '17:00' }, '2026-12-04T09:30', null],
  [{ kind: 'exam', date: '2026-12-04' }, '2026-12-04T09:30', null],
])('%j at %s has at most %s hours left', (date, now, expected) => {
  expect(hoursAtMost(eventsOn(date)[0]!, inKorea(now))).toBe(expected);
});

describe('a status', () => {
  const left = (status: TargetStatus, kinds: readonly SeasonDate['kind'][] = DATE_KINDS) =>
    eventsOf({
      targetSchools: [
        { ...HANYANG, status, dates: kinds.map((kind, index) => ({ kind, date: `2027-01-1${index}` })) },
      ],
      checklistItems: [
        { id: 'open', targetSchoolId: HANYANG.id, text: '원본', dueDate: '2027-02-20' },
        { id: 'done', targetSchoolId: HANYANG.id, text: '사진', dueDate: '2027-02-21', done: true },
      ],
    })
      .map(({ kind }) => kind)
      .join(' ');

  test.each<[TargetStatus, string]>([
    ['interested', 'apply exam stage1 documents interview first extra register checklist'],
    ['applied', 'exam stage1 documents interview first extra register checklist'],
    ['sat', 'stage1 documents interview first extra register checklist'],
    ['stage1', 'documents interview first extra register checklist'],
    ['waiting', 'documents extra register checklist'],
    ['offer', 'documents register checklist'],
    ['lateOffer', 'documents register checklist'],
    ['registered', 'documents checklist'],
    ['rejected', ''],
    ['withdrawn', ''],
  ])('of %s leaves "%s"', (status, expected) => expect(left(status)).toBe(expected));

  test('of waiting drops the first round’s payment, and keeps one that follows an additional round', () => {
    expect(left('waiting', ['first', 'register', 'extra'])).toBe('extra checklist');
    expect(left('waiting', ['first', 'register', 'extra', 'register'])).toBe('extra register checklist');
  });

  test.each<[TargetStatus, string, string | null]>([
    ['interested', '2025-12-11T16:59', null],
    ['interested', '2025-12-11T17:00', 'application'],
    ['applied', '2025-12-11T17:00', null],
    ['interested', '2026-02-20T09:00', null],
    ['offer', '2026-02-05T09:00', null],
    ['lateOffer', '2026-02-10T09:00', 'payment'],
  ])('of %s at %s lacks %s', (status, now, expected) => {
    const hanyang = SEASON_TARGETS.find(({ id }) => id === 'hanyang')!;
    const [target] = allTargets(dataWith({ targetSchools: [{ ...hanyang, status }] }));
    expect(missingStep(target!, inKorea(now))).toBe(expected);
  });

  test('of stage 1 keeps an exam that comes after that result', () => {
    expect(left('stage1', ['stage1', 'exam'])).toBe('exam checklist');
  });
});

describe('a twelve-school season', () => {
  const targets = allTargets(dataWith({ targetSchools: SEASON_TARGETS }));
  const events = seasonEvents(targets, []);

  test.each([
    ['2025-12-04T17:00', ['sookmyung apply'], ['korea exam'], 2],
    ['2025-12-13T12:00', ['sookmyung exam', 'ewha exam'], ['hufs apply'], 0],
    ['2026-01-19T09:00', [], [], 0],
    ['2026-02-04T09:00', ['hanyang first', 'hanyang register'], [], 0],
    ['2026-02-07T09:00', [], [], 0],
  ])('at %s has %j pressing, %j later and %i more deadlines that day', (now, pressing, later, moreToday) => {
    const due = dueNext(events, inKorea(now));
    const names = (list: typeof due.later) => list.map(({ target, kind }) => `${target.id} ${kind}`);
    expect([names(due.pressing), names(due.later), due.moreToday]).toEqual([pressing, later, moreToday]);
  });

  test('keeps additional offers on Today for as long as the student waits', () => {
    const dates = [
      { id: 'extra', kind: 'extra' as const, label: '', date: '2026-02-06', endDate: '2026-02-19' },
    ];
    const waiting = allTargets(
      dataWith({ targetSchools: [{ ...SEASON_TARGETS[0]!, status: 'waiting', dates }] }),
    );
    const pressingOn = (day: string) =>
      dueNext(seasonEvents(waiting, []), inKorea(`${day}T09:00`)).pressing.length;
    expect(['2026-02-05', '2026-02-12', '2026-02-19', '2026-02-20'].map(pressingOn)).toEqual([0, 1, 1, 0]);
  });

  test('adds up its fees, and counts those not entered', () => {
    expect(feeTotal([...targets, { ...targets[0]!, fee: null }])).toEqual({ won: 950_000, missing: 1 });
  });

  test('has a timeline that reaches back to today only when that is near, and ends with its cycle', () => {
    expect(timelineOf(targets, events, '2025-11-20')).toMatchObject({ from: '2025-11-17', to: '2026-02-22' });
    expect(timelineOf(targets, events, '2025-04-01')?.from).toBe('2025-11-29');
    expect(timelineOf(targets, events, '2026-03-01')).toBeNull();
  });

  test('names no more months than fit, even after a mistyped year', () => {
    expect(monthStarts('2025-11-29', '2026-02-22', 4)).toEqual(['2025-12-01', '2026-01-01', '2026-02-01']);
    expect(monthStarts('2025-11-29', '2926-02-22', 4)).toHaveLength(4);
  });
});

test('a school’s unresolved mistakes are those on its papers, or whose source names it and no other', () => {
  const paper = { kind: 'past', date: '2026-10-01', year: 2025, score: 70, maxScore: 100 } as const;
  const mistake = { subjectId: ENGLISH.id, reasonId: 'r', createdAt: NOW };
  const data = dataWith({
    subjects: [ENGLISH],
    mistakeReasons: [{ id: 'r', label: '단어 모름' }],
    examRecords: ['hanyang', 'skku'].map((id) => ({ ...paper, id, schoolId: id })),
    mistakes: [
      { ...mistake, id: 'paper', examId: 'hanyang' },
      { ...mistake, id: 'resolved', examId: 'hanyang', resolved: true },
      { ...mistake, id: 'other paper', examId: 'skku' },
      ...['2024 한양대 기출 12번', '2024 한양대 ERICA 3번', '23 성대 7번', '한성대 2022'].map((id) => ({
        ...mistake,
        id,
        source: id,
      })),
    ],
  });
  const idsFor = (key: string) =>
    unresolvedFromSchool(
      allRows(data.mistakes),
      allRows(data.examRecords),
      identifySchool(key, undefined, BUNDLED_SCHOOLS, 'ko'),
      BUNDLED_SCHOOLS,
    ).map(({ id }) => id);
  expect(idsFor('hanyang')).toEqual(['paper', '2024 한양대 기출 12번']);
  expect(idsFor('skku')).toEqual(['other paper', '23 성대 7번']);
});
