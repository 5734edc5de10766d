import fc from 'fast-check';

import { apply, dataWith, ENGLISH, MATHS } from '@tests/support/data';
import { at, sessionAt, sessionsOf } from '@tests/support/time';

import type { Data } from '../data/data';
import { toInstant } from '../instant';
import { Problem } from '../problem';
import { allSubjects } from '../subjects/subjects';
import { doubtfulRuns, endedAt } from './forgotten';
import {
  chooseSubject,
  currentSubject,
  earnedBlocks,
  earnedCells,
  elapsedMs,
  onCurrentSubject,
  pauseTimer,
  resumeTimer,
  startTimer,
  stopTimer,
  timerOf,
} from './timer';

const subjects = [ENGLISH, MATHS];

/** Starts at the first time, then pauses and resumes in turn. */
function timed(times: string[], data = dataWith({ subjects })): Data {
  return times.reduce(
    (next, time, index) =>
      apply(next, index === 0 ? startTimer('english') : index % 2 ? pauseTimer : resumeTimer, time),
    data,
  );
}

function stopped(data: Data, now: string): Data {
  const timer = timerOf(data)!;
  return apply(data, stopTimer(earnedCells(timer, earnedBlocks(timer, Date.parse(now)))), now);
}

test('time adds up across a pause and is rounded down once, and a second Stop saves nothing more', () => {
  const running = timed([at('10:00'), at('10:12'), at('10:30')]);
  expect(elapsedMs(timerOf(running)!, Date.parse(at('10:45')))).toBe(27 * 60_000);
  const data = stopped(running, at('10:45'));
  expect(sessionsOf(data)).toEqual(['english 11-10 10:00 ×2']);
  expect(apply(data, stopTimer([1, 2]))).toBe(data);
});

test.each([
  [
    'a long break stays empty',
    ['13:00', '13:50', '15:00'],
    at('15:50'),
    ['11-10 13:00 ×5', '11-10 15:00 ×5'],
  ],
  [
    'pausing seconds late moves no block',
    ['13:00:02', '13:50:09', '15:00:01'],
    at('15:50:04'),
    ['11-10 13:00 ×5', '11-10 15:00 ×5'],
  ],
  ['midnight splits a session', ['23:40'], at('00:30', 11), ['11-10 23:40 ×2', '11-11 00:00 ×3']],
  ['a block belongs to the day of its first minute', ['23:55'], at('00:07', 11), ['11-10 23:50 ×1']],
  ['47 minutes are 4 blocks', ['09:03'], at('09:50'), ['11-10 09:00 ×4']],
  ['short runs add up to a block', ['09:00', '09:06', '11:00'], at('11:04'), ['11-10 09:00 ×1']],
  ['a second short of a block is none', ['09:00'], at('09:09:59'), []],
])('%s', (_, times, end, saved) => {
  const data = stopped(timed(times.map((time) => at(time))), end);
  expect(sessionsOf(data)).toEqual(saved.map((session) => `english ${session}`));
  expect(timerOf(data)).toBeUndefined();
});

test('a filled cell keeps its subject', () => {
  const data = dataWith({ subjects, studySessions: [sessionAt('10:10', 1, { subjectId: 'maths' })] });
  expect(sessionsOf(stopped(timed([at('10:00')], data), at('10:30')))).toEqual([
    'english 11-10 10:00 ×1',
    'maths 11-10 10:10 ×1',
    'english 11-10 10:20 ×1',
  ]);
});

test('a session keeps the wall clock of the place where it was timed', () => {
  const data = stopped(timed(['2026-11-10T22:00:00-05:00']), '2026-11-11T12:20:00+09:00');
  expect([...data.studySessions.get('2026-11')!.values()]).toMatchObject([
    { start: '2026-11-10T22:00:00-05:00', blocks: 2 },
  ]);
});

test('a clock that is set back takes nothing from earlier runs', () => {
  const timer = timerOf(timed([at('10:00'), at('10:20'), at('11:00')]))!;
  expect(elapsedMs(timer, Date.parse(at('08:00')))).toBe(20 * 60_000);
});

test('however a day is paused, the blocks saved are its running time rounded down', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 9000 }), { minLength: 1, maxLength: 12 }), (seconds) => {
      let moment = Date.parse(at('21:00'));
      const times = [at('21:00'), ...seconds.map((gap) => toInstant((moment += gap * 1000)))];
      const running = seconds.filter((_, index) => index % 2 === 0).reduce((sum, gap) => sum + gap, 0);
      const saved = sessionsOf(stopped(timed(times), times.at(-1)!));
      expect(saved.reduce((sum, text) => sum + Number(text.split('×')[1]), 0)).toBe(
        Math.floor(running / 600),
      );
    }),
  );
});

describe('the subject that Start takes', () => {
  const start = onCurrentSubject('Study', startTimer);

  test('is the last used, else the first that is not archived', () => {
    const data = dataWith({ subjects });
    expect(currentSubject(data)?.id).toBe('english');
    expect(timerOf(apply(apply(data, chooseSubject('maths')), start))?.subjectId).toBe('maths');
    const archived = dataWith({
      subjects: [{ ...ENGLISH, archived: true }, MATHS],
      settings: [{ id: 'settings', lastSubjectId: 'english' }],
    });
    expect(currentSubject(archived)?.id).toBe('maths');
  });

  test('is made when there is none, or brought back from the archive', () => {
    for (const rows of [[], [{ ...ENGLISH, name: 'Study', archived: true }]]) {
      const data = apply(dataWith({ subjects: rows }), start);
      expect(allSubjects(data)).toMatchObject([
        { id: timerOf(data)?.subjectId, name: 'Study', archived: false },
      ]);
    }
  });
});

describe('a timer that may have been left on', () => {
  const run = { start: at('22:00:40'), end: null };
  const morning = Date.parse(at('07:00:10', 11));

  test('is any stretch of over 4 hours, whether or not it was paused later', () => {
    expect(doubtfulRuns(timerOf(timed([at('09:00')]))!, Date.parse(at('13:00')))).toEqual([]);
    expect(
      doubtfulRuns(timerOf(timed([at('09:00'), at('12:00'), at('12:01')]))!, Date.parse(at('16:00'))),
    ).toEqual([]);
    expect(
      doubtfulRuns(timerOf(timed([at('09:00'), at('13:01'), at('14:00')]))!, Date.parse(at('15:00'))),
    ).toEqual([{ start: at('09:00'), end: at('13:01') }]);
  });

  test('ends at the typed time, past midnight too, and loses no block to its seconds', () => {
    expect(endedAt(run, '오전 1시', morning, 'end')).toEqual({ ...run, end: at('01:00:40', 11) });
    expect(endedAt(run, '0700', morning, 'end')).toEqual({ ...run, end: at('07:00:10', 11) });
  });

  test('refuses a time at which it was not running', () => {
    expect(endedAt(run, '12:00', morning, 'end')).toEqual(
      new Problem('stopOutsideStretch', 'end', { from: '22:00', to: '06:59' }),
    );
    expect(endedAt(run, 'late', morning, 'end')).toEqual(new Problem('badTime', 'end'));
  });
});
