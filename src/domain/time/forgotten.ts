import { MINUTE_MS, minutesOf, readTime, type TimeOfDay, timeOfDay, toInstant, wallTime } from '../instant';
import { Problem } from '../problem';
import { DAY_MINUTES, type Run, type Timer } from './schema';
import { runMs } from './timer';

const LONGEST_UNQUESTIONED_MS = 4 * 60 * MINUTE_MS;

/** Stretches so long that the timer may have been left on. The student says when each really ended. */
export function doubtfulRuns(timer: Timer, nowMs: number): Run[] {
  return timer.runs.filter((run) => runMs(run, nowMs) > LONGEST_UNQUESTIONED_MS);
}

export function runMinutes(run: Run, nowMs: number): number {
  return Math.floor(runMs(run, nowMs) / MINUTE_MS);
}

export function timeInto(run: Run, minutes: number): TimeOfDay {
  return timeOfDay((minutesOf(wallTime(run.start)) + minutes) % DAY_MINUTES);
}

/** The run, ended the first time that the clock showed the typed time. */
export function endedAt(run: Run, typed: string, nowMs: number, field: string): Run | Problem {
  const time = readTime(typed);
  if (time === null) return new Problem(typed.trim() === '' ? 'required' : 'badTime', field);
  const minutes = (minutesOf(time) - minutesOf(wallTime(run.start)) + DAY_MINUTES) % DAY_MINUTES;
  const length = runMs(run, nowMs);
  // The last minute on the clock may not have been a whole one.
  if (minutes > Math.ceil(length / MINUTE_MS)) {
    return new Problem('stopOutsideStretch', field, {
      from: wallTime(run.start),
      to: timeInto(run, runMinutes(run, nowMs)),
    });
  }
  return { ...run, end: toInstant(Date.parse(run.start) + Math.min(length, minutes * MINUTE_MS)) };
}
