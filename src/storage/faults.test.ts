import type { Migration } from '@/domain/backup/migrations';
import { UNPACED } from '@/domain/backup/pace';
import { removeRows } from '@/domain/data/change';
import { type Data, EMPTY_DATA } from '@/domain/data/data';
import { allRows, perObject } from '@/domain/data/table';
import { addTask } from '@/domain/tasks/add-task';
import { opened, plannerFrom } from '@tests/support/backups';
import { apply } from '@tests/support/data';
import { type Fault, MemoryDisk, rowsOf, type Stored } from '@tests/support/memory-disk';

import { importInto, listCopies, readCopy } from './kept-copies';
import type { SaveFile } from './save-file';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
const KINDS = ['kill', 'fail', 'doubt'] as const;

const print = perObject((data: Data) => JSON.stringify(rowsOf(data)));
const withTask = (data: Data, title: string) => apply(data, addTask({ date: '2026-11-10', title }));
const shout: Migration = (tables) => ({
  ...tables,
  tasks: (tables.tasks as { title: string }[]).map((task) => ({ ...task, title: `${task.title}!` })),
});

interface Scenario {
  name: string;
  stored: Stored;
  before: Data;
  after: Data;
  migrations?: Migration[];
  act(file: SaveFile): Promise<void>;
}

async function scenarios(seed: number): Promise<Scenario[]> {
  const disk = new MemoryDisk();
  const file = await opened(disk);
  let before = plannerFrom(seed);
  // From none to more kept copies than are offered, and either slot as the latest.
  for (let count = 0; count < seed % 5; count++)
    await importInto(file, withTask(before, `${count}`), before, UNPACED);
  await file.save(before);
  for (const title of ['비밀 하나', '비밀 둘']) await file.save((before = withTask(before, title)));

  const { stored } = disk;
  const ticked = withTask(before, '새 할 일');
  const cascaded = apply(before, (data) => removeRows(data, 'subjects', [allRows(data.subjects)[0].id]));
  const other = plannerFrom(seed + 100, 30);
  const large = plannerFrom(seed + 200, 1500);
  const migrated = (await opened(new MemoryDisk(stored), [shout])).position.data;
  const from = { stored, before };
  return [
    { name: 'first write', stored: {}, before: EMPTY_DATA, after: other, act: (file) => file.save(other) },
    { name: 'commit', ...from, after: ticked, act: (file) => file.save(ticked) },
    { name: 'cascade', ...from, after: cascaded, act: (file) => file.save(cascaded) },
    { name: 'large change', ...from, after: large, act: (file) => file.save(large) },
    { name: 'checkpoint', ...from, after: before, act: (file) => file.checkpoint() },
    { name: 'import', ...from, after: other, act: (file) => importInto(file, before, other, UNPACED) },
    { name: 'erase', ...from, after: EMPTY_DATA, act: (file) => file.erase() },
    {
      name: 'migration',
      stored,
      before: migrated,
      after: migrated,
      migrations: [shout],
      act: (file) => file.save(file.position.data),
    },
  ];
}

async function breakAt({ name, stored, before, after, migrations, act }: Scenario, fault: Fault) {
  const disk = new MemoryDisk(stored, fault);
  const file = await opened(disk, migrations);
  const succeeded = await act(file).then(
    () => true,
    () => false,
  );

  const survivor = new MemoryDisk(disk.stored);
  const reopened = await opened(survivor, migrations);
  const state = print(reopened.position.data);
  const isAfter = state === print(after);
  const faults = [];
  if (!isAfter && state !== print(before)) faults.push('neither the state before nor after');
  if (succeeded && !isAfter) faults.push('reported as saved but lost');

  await reopened.save(reopened.position.data);
  if (name === 'erase' && isAfter && /[가-힣]/.test(JSON.stringify(survivor.stored)))
    faults.push('text outlived the erase');
  if (name === 'import' && isAfter) {
    const [newest] = await listCopies(survivor);
    if (print((await readCopy(survivor, newest)) ?? EMPTY_DATA) !== print(before)) faults.push('no way back');
  }

  if (fault.kind !== 'kill') {
    // The app lives on, and its next save must hold whether or not the broken write landed.
    const next = fault.atWrite % 2 === 0 ? file.position.data : withTask(file.position.data, '다음');
    await file.save(next).catch(() => file.save(next));
    const final = await opened(new MemoryDisk(disk.stored), migrations);
    if (print(final.position.data) !== print(next)) faults.push('the next save was lost');
  }
  return faults.map((text) => `${name}, ${fault.kind} at write ${fault.atWrite}: ${text}`);
}

test('a kill or a failure at any write reopens as exactly the state before or after', async () => {
  const faults: string[] = [];
  let points = 0;
  for (const seed of SEEDS) {
    for (const scenario of await scenarios(seed)) {
      const dryRun = new MemoryDisk(scenario.stored);
      await scenario.act(await opened(dryRun, scenario.migrations));
      expect(dryRun.writes).toBeGreaterThan(1);
      for (let atWrite = 0; atWrite < dryRun.writes; atWrite++) {
        for (const kind of KINDS) faults.push(...(await breakAt(scenario, { atWrite, kind })));
        points += KINDS.length;
      }
    }
  }
  expect(faults).toEqual([]);
  expect(points).toBeGreaterThanOrEqual(2000);
}, 600_000);
