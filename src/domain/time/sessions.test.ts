import fc from 'fast-check';

import { apply, dataWith, ENGLISH, MATHS, refusalOf } from '@tests/support/data';
import { at, sessionAt, sessionsOf } from '@tests/support/time';

import { allRows } from '../data/table';
import { Problem } from '../problem';
import { settingsOf } from '../settings/settings';
import { cellOf, cellsOf, firstCellOf, type Span } from './cells';
import { enterSession, readSpan, typedTimesOf } from './entry';
import { setDailyGoal } from './goal';
import { eraseCells, paintCells } from './sessions';

const subjects = [ENGLISH, MATHS];
const span = (time: string, blocks: number, date?: number): Span => ({
  first: cellOf(at(time, date)),
  blocks,
});

describe('painting', () => {
  test('cell by cell makes one session, but leaves one with a note alone', () => {
    let data = dataWith({ subjects, studySessions: [sessionAt('08:00', 6, { note: '단어' })] });
    for (const time of ['09:00', '09:20', '09:10']) data = apply(data, paintCells(span(time, 1), 'english'));
    expect(sessionsOf(data)).toEqual(['english 11-10 08:00 ×6', 'english 11-10 09:00 ×3']);
  });

  test('erasing the middle leaves two sessions, each with the note', () => {
    const data = apply(
      dataWith({ subjects, studySessions: [sessionAt('09:00', 6, { note: '단어' })] }),
      eraseCells(span('09:20', 2)),
    );
    expect(sessionsOf(data)).toEqual(['english 11-10 09:00 ×2', 'english 11-10 09:40 ×2']);
    expect(allRows(data.studySessions).map(({ note }) => note)).toEqual(['단어', '단어']);
  });

  test('any strokes leave what they would on paper, with no cell twice and no session across midnight', () => {
    const stroke = fc.record({
      first: fc.integer({ min: 100, max: 180 }).map((index) => firstCellOf('2026-11-30') + index),
      blocks: fc.integer({ min: 1, max: 30 }),
      subjectId: fc.constantFrom('english', 'maths', null),
    });
    fc.assert(
      fc.property(fc.array(stroke, { maxLength: 15 }), (strokes) => {
        const paper = new Map<number, string>();
        let data = dataWith({ subjects });
        for (const { subjectId, ...cells } of strokes) {
          data = apply(data, subjectId ? paintCells(cells, subjectId) : eraseCells(cells));
          for (const cell of cellsOf(cells)) {
            if (subjectId) paper.set(cell, paper.get(cell) ?? subjectId);
            else paper.delete(cell);
          }
        }
        const sessions = allRows(data.studySessions);
        const filled = sessions.flatMap(({ start, blocks, subjectId }) =>
          cellsOf({ first: cellOf(start), blocks }).map((cell) => [cell, subjectId]),
        );
        expect(filled.sort()).toEqual([...paper].sort());
        expect(sessions.filter(({ start, blocks }) => (cellOf(start) % 144) + blocks > 144)).toEqual([]);
      }),
    );
  });
});

describe('typed times', () => {
  const read = (start: string, end: string, dayStartHour = 0) =>
    readSpan({ date: '2026-11-10', start, end }, dayStartHour);

  test.each([
    ['9:00', '1030', 0, span('09:00', 9)],
    ['오후 2시', '3:59pm', 0, span('14:00', 11)],
    ['09:05', '10:30', 0, span('09:00', 8)],
    ['23:00', '01:00', 0, span('23:00', 12)],
    ['22:00', '24:00', 0, span('22:00', 12)],
    ['22:00', '0:00', 0, span('22:00', 12)],
    ['01:00', '02:00', 0, span('01:00', 6)],
    ['01:00', '02:00', 4, span('01:00', 6, 11)],
  ])('%s to %s, with days starting at %d', (start, end, dayStartHour, expected) => {
    expect(read(start, end, dayStartHour)).toEqual(expected);
  });

  test.each([
    ['', '10:00', new Problem('required', 'start')],
    ['9:00', '25:00', new Problem('badTime', 'end')],
    ['9:00', '9:09', new Problem('underOneBlock', 'end')],
    ['11:00', '1:00', new Problem('endBeforeStart', 'end')],
  ])('"%s" to "%s" is refused', (start, end, problem) => {
    expect(read(start, end)).toEqual(problem);
  });

  test('any session reads back as its own cells, so that editing its note never moves it', () => {
    fc.assert(
      fc.property(fc.nat(143), fc.nat(143), fc.nat(6), (one, other, dayStartHour) => {
        const cells = {
          first: firstCellOf('2026-11-10') + Math.min(one, other),
          blocks: Math.abs(one - other) + 1,
        };
        const [session] = allRows(apply(dataWith({ subjects }), paintCells(cells, 'english')).studySessions);
        expect(readSpan(typedTimesOf(session!, dayStartHour), dayStartHour)).toEqual(cells);
      }),
    );
  });

  test('a session can grow over its own cells, but not over another', () => {
    const data = dataWith({
      subjects,
      studySessions: [sessionAt('09:00', 3), sessionAt('10:00', 6, { subjectId: 'maths' })],
    });
    const [first] = allRows(data.studySessions);
    expect(sessionsOf(apply(data, enterSession(span('09:10', 8), { subjectId: 'english' }, first)))).toEqual([
      'english 11-10 09:10 ×5',
      'maths 11-10 10:00 ×6',
    ]);
    expect(refusalOf(data, enterSession(span('10:10', 2), { subjectId: 'english' }, first)).code).toBe(
      'cellsTaken',
    );
  });
});

describe('the daily goal', () => {
  test.each([
    ['8', '', 480],
    ['7,5', '', 450],
    ['7시간', '30분', 450],
    ['', '90', 90],
    ['', '', null],
  ])('"%s" hours and "%s" minutes', (hours, minutes, goal) => {
    expect(settingsOf(apply(dataWith({}), setDailyGoal({ hours, minutes }))).dailyGoalMinutes).toBe(goal);
  });

  test.each([
    ['25', '', 'badGoal'],
    ['', '5', 'badGoal'],
    ['2', '-30', 'badGoal'],
    ['lots', '', 'notANumber'],
  ])('"%s" hours and "%s" minutes is refused', (hours, minutes, code) => {
    expect(refusalOf(dataWith({}), setDailyGoal({ hours, minutes })).code).toBe(code);
  });
});
