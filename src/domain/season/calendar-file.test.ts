import fc from 'fast-check';
import ICAL from 'ical.js';

import { apply, dataWith, NOW } from '@tests/support/data';
import { HANYANG, type SeasonDate } from '@tests/support/season';

import type { Data } from '../data/data';
import { removeDate, saveDate } from '../targets/dates';
import { allTargets } from '../targets/list';
import { calendarFile } from './calendar-file';
import { seasonEvents } from './events';

const dataOn = (...dates: SeasonDate[]) => dataWith({ targetSchools: [{ ...HANYANG, dates }] });

function fileOf(data: Data, text = '원서접수', now = Date.parse(NOW)) {
  const wordsOf = () => ({ summary: text, description: text, location: text });
  return calendarFile('편입 일정', seasonEvents(allTargets(data), []), wordsOf, now);
}

function readBack(file: string) {
  return new ICAL.Component(ICAL.parse(file))
    .getAllSubcomponents('vevent')
    .map((event) => new ICAL.Event(event));
}

/** As Korea's clocks show it. The tests run in that zone, which is where an all-day event begins. */
const onClock = (ms: number) => new Date(ms + 9 * 3_600_000).toISOString().slice(5, 16).replace('T', ' ');

test('an all-day range of 1-4 December ends on the 5th', () => {
  const [event] = readBack(fileOf(dataOn({ kind: 'apply', date: '2026-12-01', endDate: '2026-12-04' })));
  expect([event!.startDate.toString(), event!.endDate.toString()]).toEqual(['2026-12-01', '2026-12-05']);
});

test.each<[SeasonDate, string, string, string[]]>([
  [
    { kind: 'apply', date: '2026-12-01', endDate: '2026-12-04', time: '10:00', endTime: '17:00' },
    '12-01 10:00',
    '12-04 17:00',
    ['11-30 20:00', '12-03 20:00', '12-04 14:00'],
  ],
  [
    { kind: 'register', date: '2027-02-05', endDate: '2027-02-06' },
    '02-05 00:00',
    '02-07 00:00',
    ['02-04 20:00', '02-05 20:00', '02-06 09:00'],
  ],
  [
    { kind: 'documents', date: '2027-01-08', endTime: '14:00' },
    '01-08 14:00',
    '01-08 14:00',
    ['01-07 20:00', '01-08 11:00'],
  ],
  [
    { kind: 'exam', date: '2027-01-10', time: '08:30', endTime: '11:40' },
    '01-10 08:30',
    '01-10 11:40',
    ['01-09 20:00', '01-10 05:30'],
  ],
  [{ kind: 'first', date: '2027-02-04' }, '02-04 00:00', '02-05 00:00', ['02-04 09:00']],
])('%j runs from %s to %s in Korea, with alarms at %j', (date, start, end, alarms) => {
  const [event] = readBack(fileOf(dataOn(date)));
  const startMs = event!.startDate.toJSDate().getTime();
  const triggers = event!.component
    .getAllSubcomponents('valarm')
    .map((alarm) => (alarm.getFirstPropertyValue('trigger') as ICAL.Duration).toSeconds());
  expect([onClock(startMs), onClock(event!.endDate.toJSDate().getTime())]).toEqual([start, end]);
  expect(triggers.map((seconds) => onClock(startMs + seconds * 1000))).toEqual(alarms);
});

test('Hangul, commas, line breaks and calendar syntax stay text, in lines of at most 75 bytes', () => {
  const piece = fc.constantFrom('한양대학교 경영학부', ',', ';', '\\', ':', '"', '\n', '😀', 'END:VEVENT');
  fc.assert(
    fc.property(fc.array(piece, { minLength: 1, maxLength: 30 }), (pieces) => {
      const text = pieces.join('');
      const file = fileOf(dataOn({ kind: 'exam', date: '2027-01-10' }), text);
      expect(readBack(file)).toMatchObject([{ summary: text, description: text, location: text }]);
      expect(Math.max(...file.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
    }),
  );
});

test('an imported id cannot break the file', () => {
  const data = dataWith({
    targetSchools: [{ ...HANYANG, id: 'a\r\nEND:VEVENT', dates: [{ kind: 'exam', date: '2027-01-10' }] }],
  });
  expect(readBack(fileOf(data))).toMatchObject([{ summary: '원서접수' }]);
});

test('an event keeps its UID, with a higher sequence, after it is moved and another is deleted', () => {
  const data = dataOn({ kind: 'apply', date: '2026-12-01' }, { kind: 'exam', date: '2027-01-10' });
  const [application, exam] = allTargets(data)[0]!.dates;
  const moved = {
    kind: 'exam',
    label: '오후',
    date: '2027-01-11',
    endDate: '',
    time: '14:00',
    endTime: '',
  } as const;
  const edited = apply(
    apply(data, removeDate(HANYANG.id, application!.id)),
    saveDate(HANYANG.id, exam!.id, moved),
  );
  const before = readBack(fileOf(data));
  const [after] = readBack(fileOf(edited, '필기고사', Date.parse(NOW) + 3_600_000));
  expect(before[0]!.uid).not.toBe(before[1]!.uid);
  expect(after!.uid).toBe(before[1]!.uid);
  expect(after!.sequence).toBeGreaterThan(before[1]!.sequence);
});
