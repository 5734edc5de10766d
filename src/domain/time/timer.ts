import { type Change, editRow, inSequence, putRows, removeRows, saveRows } from '../data/change';
import type { Data } from '../data/data';
import { allRows, rowById } from '../data/table';
import { MINUTE_MS } from '../instant';
import { changeSettings, settingsOf } from '../settings/settings';
import { activeSubjects, addSubject, editSubject, subjectNamed } from '../subjects/subjects';
import type { Subject } from '../subjects/schema';
import { BLOCK_MS, type Cell, cellOf, offsetOf } from './cells';
import type { Run, Timer } from './schema';
import { addSessions } from './sessions';

export function timerOf(data: Data): Timer | undefined {
  return allRows(data.timers)[0];
}

export function isRunning(timer: Timer | undefined): boolean {
  return timer?.runs.at(-1)?.end === null;
}

/** The timer's subject, or the one that Start would take: the last used, else the first. */
export function currentSubject(data: Data): Subject | undefined {
  const timer = timerOf(data);
  if (timer) return rowById(data.subjects, timer.subjectId);
  const subjects = activeSubjects(data);
  return subjects.find(({ id }) => id === settingsOf(data).lastSubjectId) ?? subjects[0];
}

/** Never negative, even when the device's clock was set back. */
export function runMs({ start, end }: Run, nowMs: number): number {
  return Math.max(0, (end === null ? nowMs : Date.parse(end)) - Date.parse(start));
}

export function elapsedMs(timer: Timer, nowMs: number): number {
  return timer.runs.reduce((sum, run) => sum + runMs(run, nowMs), 0);
}

export function earnedBlocks(timer: Timer, nowMs: number): number {
  return Math.floor(elapsedMs(timer, nowMs) / BLOCK_MS);
}

/**
 * For each earned block, the cell in which its first minute was studied. The middle of
 * that minute decides, so that pausing a few seconds late puts no block before the break.
 */
export function earnedCells(timer: Timer, blocks: number): Cell[] {
  const cells: Cell[] = [];
  let intoRun = MINUTE_MS / 2;
  for (const run of timer.runs) {
    const length = runMs(run, Infinity);
    for (; intoRun < length && cells.length < blocks; intoRun += BLOCK_MS)
      cells.push(cellOf(run.start, intoRun));
    intoRun -= length;
  }
  return cells;
}

/** Picks the subject for the next start, and moves a running timer's time to it. */
export function chooseSubject(subjectId: string): Change {
  return inSequence(changeSettings({ lastSubjectId: subjectId }), (data) => {
    const timer = timerOf(data);
    return timer ? editRow(data, 'timers', timer.id, { subjectId }) : data;
  });
}

/** Runs a change on the current subject. With none in use, one of the given name is made or unarchived. */
export function onCurrentSubject(defaultName: string, change: (subjectId: string) => Change): Change {
  return (data, context) => {
    const current = currentSubject(data);
    if (current) return change(current.id)(data, context);
    const archived = subjectNamed(data, defaultName);
    const id = archived?.id ?? context.newId();
    const ensure = archived ? editSubject(id, { archived: false }) : addSubject(id, defaultName);
    return inSequence(ensure, change(id))(data, context);
  };
}

export function startTimer(subjectId: string): Change {
  return (data, context) => {
    if (timerOf(data)) return data;
    const timer = { id: context.newId(), subjectId, runs: [{ start: context.now, end: null }] };
    return inSequence(chooseSubject(subjectId), (next) => saveRows(next, 'timers', [timer]))(data, context);
  };
}

export const pauseTimer: Change = (data, { now }) => {
  const timer = timerOf(data);
  if (!timer || !isRunning(timer)) return data;
  const runs = timer.runs.map((run) => ({ ...run, end: run.end ?? now }));
  return putRows(data, 'timers', [{ ...timer, runs }]);
};

export const resumeTimer: Change = (data, { now }) => {
  const timer = timerOf(data);
  if (!timer || isRunning(timer)) return data;
  return putRows(data, 'timers', [{ ...timer, runs: [...timer.runs, { start: now, end: null }] }]);
};

/** Turns the timer into sessions on the given cells, in one step, so that no kill can save them twice. */
export function stopTimer(cells: readonly Cell[]): Change {
  return (data, context) => {
    const timer = timerOf(data);
    if (!timer) return data;
    const offset = timer.runs[0] && offsetOf(timer.runs[0].start);
    return inSequence(addSessions(cells, { subjectId: timer.subjectId }, offset), (next) =>
      removeRows(next, 'timers', [timer.id]),
    )(data, context);
  };
}
