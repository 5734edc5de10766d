import type { Data } from '@/domain/data/data';
import { addTask } from '@/domain/tasks/add-task';
import { AREAS } from '@/storage/areas';
import { opened, plannerFrom } from '@tests/support/backups';
import { apply } from '@tests/support/data';
import { MemoryDisk, rowsOf } from '@tests/support/memory-disk';

import { attachSaveFile, save, useSaveFailed } from './saving';

const withTask = (data: Data) => apply(data, addTask({ date: '2026-11-10', title: '할 일' }));

async function attached(changes: number) {
  jest.useFakeTimers();
  const disk = new MemoryDisk();
  const file = await opened(disk);
  attachSaveFile(file);
  let data = plannerFrom(1, 10);
  await save(data);
  for (let count = 0; count < changes; count++) await save((data = withTask(data)));
  return { disk, file, data };
}

test('a long log is folded into a checkpoint at the first idle moment that no change interrupts', async () => {
  const { disk, file, data } = await attached(500);
  const next = withTask(data);
  jest.spyOn(disk, 'wipe').mockImplementationOnce(async () => void save(next));

  await jest.advanceTimersByTimeAsync(3000);
  expect(file.position).toMatchObject({ generation: 1, logs: 501 });
  await jest.advanceTimersByTimeAsync(3000);
  expect(file.position).toMatchObject({ generation: 2, logs: 0 });
  expect(rowsOf((await opened(disk)).position.data)).toEqual(rowsOf(next));
  expect(useSaveFailed.getState()).toBe(false);
});

test('a failed save is not tried again over a later one', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { disk, data } = await attached(0);
  jest.spyOn(disk, 'set').mockRejectedValueOnce(new Error('No space left'));
  const first = withTask(data);
  const second = withTask(first);
  await Promise.all([save(first), save(second)]);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(rowsOf((await opened(disk)).position.data)).toEqual(rowsOf(second));
  expect(useSaveFailed.getState()).toBe(false);
});

test.each([0, 3])('storage that is cleared after %i changes is filled again by the next', async (changes) => {
  const { disk, data } = await attached(changes);
  for (const area of AREAS) await disk.wipe(area);
  const next = withTask(data);
  await save(next);
  expect(rowsOf((await opened(disk)).position.data)).toEqual(rowsOf(next));
});
