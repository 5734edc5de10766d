import fc from 'fast-check';

import { type Batch, dataFrom } from '@/domain/backup/batches';
import { UNPACED } from '@/domain/backup/pace';
import type { Change } from '@/domain/data/change';
import { EMPTY_DATA } from '@/domain/data/data';
import { studyDay } from '@/domain/instant';
import { isProblem } from '@/domain/problem';
import { settingsOf } from '@/domain/settings/settings';
import { now } from '@/platform/clock';
import { disk } from '@/storage/disk';
import { commit, undo } from '@/store/commit';
import { plannerStore } from '@/store/planner';
import { eraseAllData, replaceData } from '@/store/replace';
import { attachedSaveFile } from '@/store/saving';
import { startPlanner } from '@/store/start';
import { accepted, opened, plannerFrom } from '@tests/support/backups';
import { NOW } from '@tests/support/data';
import { rowsOf } from '@tests/support/memory-disk';

import { backupText } from '../../scripts/backup-text';
import { ACTIONS, diceFor, NothingToActOn } from './actions';

/** The planner as plain text, with no buckets, shared rows, diffs or disk to go wrong. */
interface Model {
  rows: string;
  undoRows: string | null;
  exported: { text: string; rows: string } | null;
}

// Written out here, so that a reference which a schema forgets to declare is still checked.
const TARGETS: Record<string, string> = {
  subjectId: 'subjects',
  lastSubjectId: 'subjects',
  subjectScores: 'subjects',
  subjectMax: 'subjects',
  weights: 'subjects',
  parentId: 'progressNodes',
  nodeId: 'progressNodes',
  reasonId: 'mistakeReasons',
  examId: 'examRecords',
  routineId: 'routines',
  targetSchoolId: 'targetSchools',
};

function danglingIn(rows: string) {
  const tables: Record<string, { id: string }[]> = JSON.parse(rows);
  return Object.values(tables)
    .flat()
    .flatMap((row) =>
      Object.entries(row).filter(([field, value]) => {
        if (!TARGETS[field] || value === null) return false;
        const ids = typeof value === 'string' ? [value] : Object.keys(value);
        return !ids.every((id) => tables[TARGETS[field]].some((other) => other.id === id));
      }),
    );
}

const live = () => plannerStore.getState().data;
const print = (data = live()) => JSON.stringify(rowsOf(data));
const settled = () => attachedSaveFile()!.inTurn(async () => undefined);
const succeeded = new Set<string>();
let step = 0;

function act(model: Model, name: string, numbers: number[]) {
  const modelData = dataFrom(Object.entries(JSON.parse(model.rows)) as Batch[]);
  const today = studyDay(now(), settingsOf(modelData).dayStartHour);
  const changeOn = (data: typeof modelData): Change => {
    const change = ACTIONS[name](diceFor(data, today, [...numbers, step]));
    let ids = 0;
    return (current, context) => change(current, { ...context, newId: () => `id-${step}-${ids++}` });
  };
  const expected = changeOn(modelData)(modelData, { now: now(), today, newId: () => '' });
  expect(commit(changeOn(live()), name)).toEqual(isProblem(expected) ? expected : null);
  if (isProblem(expected) || expected === modelData) return;
  succeeded.add(name);
  Object.assign(model, { rows: print(expected), undoRows: model.rows });
}

const EVENTS: Record<string, (model: Model) => Promise<void>> = {
  async undo(model) {
    undo();
    Object.assign(model, { rows: model.undoRows ?? model.rows, undoRows: null });
  },
  async restart(model) {
    await settled();
    await startPlanner();
    model.undoRows = null;
  },
  checkpoint: () => attachedSaveFile()!.checkpoint(),
  async export(model) {
    model.exported = { text: await backupText(live(), now()), rows: model.rows };
  },
  async import(model) {
    if (!model.exported) return;
    await replaceData((await accepted(model.exported.text)).data, UNPACED);
    Object.assign(model, { rows: model.exported.rows, undoRows: model.rows });
  },
};

const steps = fc.array(
  fc.record({
    name: fc.oneof(
      { weight: 4, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
      { weight: 1, arbitrary: fc.constantFrom(...Object.keys(EVENTS)) },
    ),
    numbers: fc.array(fc.nat(9999), { minLength: 6, maxLength: 6 }),
    minutes: fc.nat(200),
  }),
  { minLength: 60, maxLength: 120 },
);

test('any run of actions, undos, restarts and round trips leaves what the model has', async () => {
  const property = fc.asyncProperty(fc.option(fc.nat(99), { freq: 4 }), steps, async (seed, run) => {
    jest.useFakeTimers({ now: new Date(NOW) });
    await startPlanner();
    await eraseAllData();
    const start = seed === null ? EMPTY_DATA : plannerFrom(seed, 15);
    await replaceData(start, UNPACED);
    const model: Model = { rows: print(start), undoRows: print(EMPTY_DATA), exported: null };

    for (const { name, numbers, minutes } of run) {
      step++;
      jest.setSystemTime(Date.now() + minutes * 60_000);
      try {
        await (EVENTS[name]?.(model) ?? act(model, name, numbers));
      } catch (error) {
        if (!(error instanceof NothingToActOn)) throw error;
      }
      if (print() !== model.rows) expect([name, rowsOf(live())]).toEqual([name, JSON.parse(model.rows)]);
      expect(danglingIn(model.rows)).toEqual([]);
    }

    await settled();
    expect(print((await opened(disk)).position.data)).toBe(model.rows);
    expect(print((await accepted(await backupText(live(), now()))).data)).toBe(model.rows);
  });
  await fc.assert(property, { numRuns: 40, endOnFailure: true });
  expect(Object.keys(ACTIONS).filter((name) => !succeeded.has(name))).toEqual([]);
}, 600_000);
