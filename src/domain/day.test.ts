import fc from 'fast-check';

import {
  addDays,
  addMonths,
  admissionCycle,
  daysBetween,
  daysOfMonth,
  isDay,
  readDay,
  weekday,
  weekStart,
} from './day';
import { readTime, studyDay, toInstant, wallDay } from './instant';

test.each([
  '2026-03-05',
  '2026. 3. 5.',
  '2026/03/05',
  '2026년 3월 5일',
  '20260305',
  ' 2026.3.5 (목)',
  '２０２６-３-５',
])('reads the date %p', (typed) => expect(readDay(typed)).toBe('2026-03-05'));

test.each(['', '03/05/2026', '2026-02-30', '2026-13-01', '26-3-5'])('does not guess at %p', (typed) =>
  expect(readDay(typed)).toBeNull(),
);

test('leap days exist only in leap years', () => {
  expect([isDay('2028-02-29'), isDay('2027-02-29')]).toEqual([true, false]);
  expect(daysOfMonth('2028-02')).toHaveLength(29);
  expect(addMonths('2026-12', 2)).toBe('2027-02');
});

test('the admission cycle turns on 1 March', () => {
  expect(['2026-02-28', '2026-03-01', '2026-12-31', '2027-02-28'].map(admissionCycle)).toEqual([
    2026, 2027, 2027, 2027,
  ]);
});

test('days apart undo days added, and each week starts on a Monday', () => {
  expect(weekStart('2026-11-08')).toBe('2026-11-02');
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (count) => {
      const day = addDays('2026-11-10', count);
      expect(daysBetween('2026-11-10', day)).toBe(count);
      expect(weekday(weekStart(day))).toBe(0);
      expect(daysBetween(weekStart(day), day)).toBeLessThan(7);
    }),
  );
});

test('a moment before 09:00 in Seoul belongs to its own day, not to the UTC one', () => {
  const instant = toInstant(Date.parse('2026-11-09T16:30:00Z'));
  expect(instant).toBe('2026-11-10T01:30:00+09:00');
  expect(wallDay(instant)).toBe('2026-11-10');
});

test('the small hours count towards the day before when the day starts later', () => {
  expect(studyDay('2026-11-10T03:59:00+09:00', 4)).toBe('2026-11-09');
  expect(studyDay('2026-11-10T04:00:00+09:00', 4)).toBe('2026-11-10');
});

test.each([
  ['9:30', '09:30'],
  ['930', '09:30'],
  ['1700', '17:00'],
  ['17', '17:00'],
  ['5pm', '17:00'],
  ['12:10 AM', '00:10'],
  ['오후 5시 30분', '17:30'],
  ['24:00', '24:00'],
  ['24:10', null],
  ['9:75', null],
  ['오후 17시', '17:00'],
  ['오전 17시', null],
  ['', null],
])('reads the time %p as %p', (typed, time) => expect(readTime(typed)).toBe(time));
