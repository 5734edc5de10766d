import { countRecords } from '@/domain/backup/capacity';
import { type Data, EMPTY_DATA } from '@/domain/data/data';
import { allRows, countRows } from '@/domain/data/table';
import { addTask } from '@/domain/tasks/add-task';
import { accepted, opened, plannerFrom } from '@tests/support/backups';
import { apply, NOW } from '@tests/support/data';
import { MemoryDisk, rowsOf, type Stored } from '@tests/support/memory-disk';

import { backupText } from '../../scripts/backup-text';
import type { Area } from './areas';
import { fromChunk } from './chunk';
import { listCopies, readCopy } from './kept-copies';
import { openSaveFile } from './open';
import { rawDump, rebuild, surveyWreck } from './recovery';

const DAMAGE: Record<string, (text: string) => string | undefined> = {
  missing: () => undefined,
  empty: () => '',
  'cut in half': (text) => text.slice(0, text.length / 2),
  'one short': (text) => text.slice(0, -1),
  garbled: (text) => `\0\uFFFD${text.slice(2)}`,
  null: () => 'null',
  'another value': () => '{}',
};

const survey = (disk: MemoryDisk) => surveyWreck(disk, { standInName: 'Recovered', now: NOW });
const withTask = (data: Data, title: string) => apply(data, addTask({ date: '2026-11-10', title }));

/** A save file with three logs on each of its checkpoints. */
async function history(checkpoints: number) {
  const disk = new MemoryDisk();
  const file = await opened(disk);
  let data = plannerFrom(1);
  let previous = data;
  for (let round = 0; round < checkpoints; round++) {
    previous = data;
    await file.checkpoint(data);
    for (const title of ['a', 'b', 'c']) await file.save((data = withTask(data, `${title}${round}`)));
  }
  return { stored: disk.stored, data, previous, slot: file.position.slot };
}

function damaged(stored: Stored, area: Area, key: string, damage = DAMAGE['cut in half']) {
  const disk = new MemoryDisk(stored);
  const text = damage(stored[area]![key]);
  if (text === undefined) delete disk.stored[area]![key];
  else disk.stored[area]![key] = text;
  return disk;
}

function chunkOf(stored: Stored, area: Area, table: string) {
  return Object.entries(stored[area]!).find(([, text]) => text.startsWith(`["${table}"`))![0];
}

beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation());

test.each([1, 2, 3])(
  'after %i checkpoints, any damaged key gives recovery or the right data',
  async (count) => {
    const { stored, data } = await history(count);
    const right = JSON.stringify(rowsOf(data));
    const outcomes = new Set<string>();
    for (const [area, keys] of Object.entries(stored)) {
      for (const key of Object.keys(keys)) {
        for (const [name, damage] of Object.entries(DAMAGE)) {
          const disk = damaged(stored, area as Area, key, damage);
          const file = await openSaveFile(disk);
          if (typeof file === 'string') outcomes.add(file);
          else
            outcomes.add(
              JSON.stringify(rowsOf(file.position.data)) === right ? 'right' : `${area}/${key} ${name}`,
            );
          expect(disk.writes).toBe(0);
        }
      }
    }
    expect([...outcomes].sort()).toEqual(['damaged', 'right']);
  },
);

test('a slot that was emptied without a word is noticed', async () => {
  for (const count of [1, 2]) {
    const { stored, slot } = await history(count);
    expect(await openSaveFile(new MemoryDisk({ ...stored, [slot]: {} }))).toBe('damaged');
  }
});

test('whichever key is lost, the readable part is a valid planner that lacks at most that key', async () => {
  const { stored, data, slot } = await history(1);
  for (const [key, text] of Object.entries(stored[slot]!)) {
    const disk = damaged(stored, slot, key);
    const { readable, previous } = await survey(disk);
    const lost = key.startsWith('rows/') ? fromChunk(JSON.parse(text))[1].length : Number(key !== 'head');
    expect(countRecords(readable)).toBeGreaterThanOrEqual(countRecords(data) - lost);
    expect(rowsOf((await accepted(await backupText(readable, NOW))).data)).toEqual(rowsOf(readable));
    expect([previous, disk.writes]).toEqual([null, 0]);
  }
});

test('lost subjects come from the previous copy, or else get stand-ins, and their records stay', async () => {
  for (const [count, names] of [
    [2, ['편입수학', '편입영어']],
    [1, ['Recovered 1', 'Recovered 2']],
  ] as const) {
    const { stored, data, slot } = await history(count);
    const { readable } = await survey(damaged(stored, slot, chunkOf(stored, slot, 'subjects')));
    expect(
      allRows(readable.subjects)
        .map(({ name }) => name)
        .sort(),
    ).toEqual(names);
    expect(countRows(readable.mistakes)).toBe(countRows(data.mistakes));
  }
});

test('a slot that lost its head is not written over when the mark is lost too', async () => {
  const { stored, data, slot } = await history(2);
  const disk = damaged({ ...stored, mark: {} }, slot, 'head', DAMAGE.missing);
  expect(await openSaveFile(disk)).toBe('damaged');
  const wreck = await survey(disk);
  await rebuild(disk, wreck, wreck.readable);
  const copies = await Promise.all((await listCopies(disk)).map((copy) => readCopy(disk, copy)));
  expect(copies.map((copy) => rowsOf(copy!))).toEqual([rowsOf(data)]);
});

describe.each(['readable', 'previous', 'fresh'] as const)('choosing %s', (choice) => {
  async function wreckAfter(checkpoints: number, key: string) {
    const { stored, previous, slot } = await history(checkpoints);
    const disk = damaged(stored, slot, key);
    const wreck = await survey(disk);
    expect(rowsOf(wreck.previous!)).toEqual(rowsOf(previous));
    return { disk, wreck, chosen: choice === 'fresh' ? EMPTY_DATA : wreck[choice]! };
  }

  test.each([
    [2, 'log/1'],
    [3, 'head'],
  ])('lasts, and keeps what was not chosen (%i, %s)', async (count, key) => {
    const { disk, wreck, chosen } = await wreckAfter(count, key);
    const file = await rebuild(disk, wreck, chosen);
    const next = withTask(chosen, 'afterwards');
    await file.save(next);
    expect(rowsOf((await opened(disk)).position.data)).toEqual(rowsOf(next));

    const copies = await Promise.all((await listCopies(disk)).map((copy) => readCopy(disk, copy)));
    const others = [wreck.readable, wreck.previous!].filter((data) => data !== chosen);
    expect(copies.map((copy) => rowsOf(copy!))).toEqual(others.map(rowsOf));

    const again = await survey(damaged(disk.stored, file.position.slot, 'head'));
    expect(rowsOf(again.readable)).toEqual(rowsOf(next));
  });

  test('is in place or still on offer after a kill at any write', async () => {
    const { disk, wreck, chosen } = await wreckAfter(2, 'log/1');
    const wanted = JSON.stringify(rowsOf(chosen));
    const dryRun = new MemoryDisk(disk.stored);
    await rebuild(dryRun, wreck, chosen);
    for (let atWrite = 0; atWrite < dryRun.writes; atWrite++) {
      const dying = new MemoryDisk(disk.stored, { atWrite, kind: 'kill' });
      await rebuild(dying, wreck, chosen).catch(() => undefined);
      const file = await openSaveFile(dying);
      const left = typeof file === 'string' ? await survey(dying) : null;
      const offers = left
        ? [left.readable, left.previous, EMPTY_DATA]
        : [(await opened(dying)).position.data];
      expect(offers.some((data) => data && JSON.stringify(rowsOf(data)) === wanted)).toBe(true);
    }
  });
});

test('the raw export holds every key as it is stored', async () => {
  const { stored, slot } = await history(2);
  const disk = damaged(stored, slot, 'rows/0');
  expect(JSON.parse(await rawDump(disk))).toMatchObject(disk.stored);
});
