import type { Migration } from '@/domain/backup/migrations';
import { UNPACED } from '@/domain/backup/pace';
import { editRow } from '@/domain/data/change';
import { type Data, EMPTY_DATA } from '@/domain/data/data';
import { allRows } from '@/domain/data/table';
import { addTask } from '@/domain/tasks/add-task';
import { accepted, fixture, opened, plannerFrom } from '@tests/support/backups';
import { apply } from '@tests/support/data';
import { MemoryDisk, rowsOf } from '@tests/support/memory-disk';

import { importInto, listCopies, readCopy } from './kept-copies';
import { openSaveFile } from './open';

const withTask = (data: Data, title: string) => apply(data, addTask({ date: '2026-11-10', title }));

async function saved(data: Data) {
  const disk = new MemoryDisk();
  const file = await opened(disk);
  await file.save(data);
  return { disk, file };
}

test('opening, and saving what is already there, write nothing', async () => {
  for (const data of [EMPTY_DATA, plannerFrom(1)]) {
    const disk = new MemoryDisk((await saved(data)).disk.stored);
    const file = await opened(disk);
    await file.save(file.position.data);
    expect(disk.writes).toBe(0);
  }
});

test.each([10, 70_000])('ticking or adding one of %i tasks writes under 2 KB', async (count) => {
  const data = plannerFrom(1, count);
  const { disk, file } = await saved(data);
  const [task] = allRows(data.tasks);
  const ticked = apply(data, (current) => editRow(current, 'tasks', task.id, { done: !task.done }));
  for (const next of [ticked, withTask(ticked, '가'.repeat(200))]) {
    disk.bytes = 0;
    await file.save(next);
    expect(disk.bytes).toBeGreaterThan(0);
    expect(disk.bytes).toBeLessThan(2000);
  }
});

test('a slot never has a key written twice, and asks for a checkpoint after 500 logs', async () => {
  let data = withTask(EMPTY_DATA, 'first');
  const { disk, file } = await saved(data);
  const set = jest.spyOn(disk, 'set');
  for (let count = 0; count < 500; count++) {
    expect(file.wantsCheckpoint).toBe(false);
    await file.save((data = withTask(data, `${count}`)));
  }
  expect(file.wantsCheckpoint).toBe(true);
  await file.checkpoint();
  expect(file.wantsCheckpoint).toBe(false);

  const keys = set.mock.calls.filter(([area]) => area !== 'mark').map(([area, key]) => `${area}/${key}`);
  expect(new Set(keys).size).toBe(keys.length);
  expect(rowsOf((await opened(disk)).position.data)).toEqual(rowsOf(data));
});

test('saves that are not waited for land in order, around a checkpoint too', async () => {
  const first = plannerFrom(1);
  const { disk, file } = await saved(first);
  const second = withTask(first, 'second');
  const third = withTask(second, 'third');
  await Promise.all([file.save(second), file.checkpoint(), file.save(third)]);
  expect(rowsOf((await opened(disk)).position.data)).toEqual(rowsOf(third));
});

test('imports keep the last three planners that they replaced, but never an empty one', async () => {
  const { disk, file } = await saved(EMPTY_DATA);
  for (const title of ['a', 'b', 'c', 'd', null, 'e']) {
    await importInto(file, file.position.data, title ? withTask(EMPTY_DATA, title) : EMPTY_DATA, UNPACED);
  }
  const copies = await Promise.all((await listCopies(disk)).map((copy) => readCopy(disk, copy)));
  expect(copies.map((copy) => allRows(copy!.tasks)[0].title)).toEqual(['d', 'c', 'b']);
  expect(JSON.stringify(disk.stored)).not.toContain('"title\\":\\"a\\"');
});

describe('versions', () => {
  const steps: Migration[] = [
    ({ tasks, ...tables }) => ({ ...tables, todos: tasks }),
    ({ todos, ...tables }) => ({
      ...tables,
      tasks: (todos as object[]).map((todo) => ({ ...todo, subArea: 'moved' })),
    }),
  ];
  const stored = () => new MemoryDisk(JSON.parse(fixture('save-file-v1.json')));

  test('a save file and a backup go through the same steps, in order', async () => {
    const { data } = (await opened(stored(), steps)).position;
    expect(allRows(data.tasks).map(({ subArea }) => subArea)).toEqual(['moved', 'moved', 'moved']);
    expect(rowsOf(data)).toEqual(rowsOf((await accepted(fixture('backup-v1.json'), steps)).data));
  });

  test('an older app refuses a migrated save file and leaves it alone', async () => {
    const disk = stored();
    const file = await opened(disk, steps);
    await file.save(file.position.data);
    disk.writes = 0;
    expect(await openSaveFile(disk, [])).toBe('newer');
    expect(disk.writes).toBe(0);
  });

  test('a migration that breaks a rule leads to recovery with the old data untouched', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const disk = stored();
    expect(await openSaveFile(disk, [(tables) => ({ ...tables, subjects: [] })])).toBe('damaged');
    expect(disk.writes).toBe(0);
  });
});
