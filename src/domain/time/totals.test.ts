import fc from 'fast-check';

import { dataWith, ENGLISH, MATHS } from '@tests/support/data';
import { sessionAt, sessionsOf } from '@tests/support/time';

import type { RowInput } from '../data/data';
import { allRows } from '../data/table';
import { timeOfDay } from '../instant';
import { cellOf, cellsOf } from './cells';
import { normaliseSessions } from './normalise';
import { partsOf, periodAround, stepPeriod, summarise } from './periods';
import { minutesBy, minutesOnDay, studiedBetween } from './totals';

const withSessions = (studySessions: RowInput<'studySessions'>[]) =>
  dataWith({ subjects: [ENGLISH, MATHS], studySessions });

describe('totals', () => {
  const { studySessions } = withSessions([
    sessionAt('22:00', 12, { date: 30 }),
    sessionAt('', 18, { start: '2026-12-01T00:00:00+09:00', subjectId: 'maths' }),
  ]);

  test('"Day starts at" moves the boundary, through a session and a month end too', () => {
    const totals = (hour: number) =>
      ['2026-11-30', '2026-12-01'].map((day) => minutesOnDay(studySessions, day, hour));
    expect([0, 2, 6].map(totals)).toEqual([
      [120, 180],
      [240, 60],
      [300, 0],
    ]);
  });

  test('a range adds up by subject', () => {
    const studied = studiedBetween(studySessions, '2026-11-01', '2026-11-30', 2);
    expect(Object.fromEntries(minutesBy(studied, ({ subjectId }) => subjectId))).toEqual({
      english: 120,
      maths: 120,
    });
  });

  test('a session stays on its own wall clock, and one in UTC takes that of the device', () => {
    const data = withSessions([
      sessionAt('abroad', 1, { start: '2026-11-10T23:00:00-08:00' }),
      sessionAt('utc', 2, { start: '2026-11-10T23:00:00Z' }),
    ]);
    expect(['2026-11-10', '2026-11-11'].map((day) => minutesOnDay(data.studySessions, day, 0))).toEqual([
      10, 20,
    ]);
  });

  test('a period averages over the days studied, and counts those at the goal', () => {
    expect(summarise(studySessions, periodAround('2026-12-06', 'week'), 0, 180)).toEqual({
      minutes: 300,
      daysStudied: 2,
      averageMinutes: 150,
      daysAtGoal: 1,
    });
  });

  test('a month is cut into weeks from Monday, and steps from its 31st without skipping one', () => {
    const weeks = partsOf(periodAround('2026-11-10', 'month'), 'month');
    expect(weeks.map(({ from, to }) => `${from.slice(8)}-${to.slice(8)}`)).toEqual([
      '01-01',
      '02-08',
      '09-15',
      '16-22',
      '23-29',
      '30-30',
    ]);
    expect(stepPeriod('2027-01-31', 'month', 1)).toBe('2027-02-01');
  });
});

describe('imported sessions', () => {
  const normalised = (rows: RowInput<'studySessions'>[]) =>
    normaliseSessions(allRows(withSessions(rows).studySessions));

  test('are split at midnight, under an id that no other row has', () => {
    const rows = normalised([sessionAt('23:45', 5, { id: 'a' }), sessionAt('09:00', 1, { id: 'a+' })]);
    expect(sessionsOf(withSessions(rows))).toEqual([
      'english 11-10 09:00 ×1',
      'english 11-10 23:45 ×2',
      'english 11-11 00:00 ×3',
    ]);
  });

  test('give a shared cell to the earlier, and keep the note of one that is wholly covered', () => {
    const rows = normalised([
      sessionAt('09:40', 4, { subjectId: 'maths' }),
      sessionAt('09:10', 1, { note: '단어' }),
      sessionAt('09:00', 6),
    ]);
    expect(sessionsOf(withSessions(rows))).toEqual(['english 11-10 09:00 ×6', 'maths 11-10 10:00 ×2']);
    expect(rows.map(({ note }) => note)).toEqual([null, '단어']);
  });

  test('cover each of their cells exactly once, and are then left as they are', () => {
    const session = fc.record({
      minute: fc.nat(1439),
      blocks: fc.integer({ min: 1, max: 144 }),
      date: fc.integer({ min: 9, max: 12 }),
    });
    const cells = (rows: RowInput<'studySessions'>[]) =>
      rows.flatMap(({ start, blocks }) => cellsOf({ first: cellOf(start), blocks })).sort();
    fc.assert(
      fc.property(fc.array(session, { maxLength: 8 }), (sessions) => {
        const rows = sessions.map(({ minute, blocks, date }, id) =>
          sessionAt(timeOfDay(minute), blocks, { date, id: String(id) }),
        );
        const once = normalised(rows);
        expect(cells(once)).toEqual([...new Set(cells(rows))]);
        expect(normaliseSessions(once)).toEqual(once);
      }),
    );
  });
});
