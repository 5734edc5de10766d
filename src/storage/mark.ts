import type { Disk } from './areas';

/** How far the save file had got. Kept apart from the slots, it exposes a silent wipe or rollback. */
export interface Mark {
  readonly generation: number;
  readonly logs: number;
}

const KEY = 'mark';

/** Best effort, and not waited for: a mark that is behind or missing raises no alarm. */
export function leaveMark(disk: Disk, { generation, logs }: Mark): void {
  // The one key that is overwritten. Saying it twice keeps a torn write from reading as a later mark.
  disk.set('mark', KEY, `${generation} ${logs} ${generation} ${logs}`).catch(() => undefined);
}

export async function readMark(disk: Disk): Promise<Mark> {
  const match = /^(\d+) (\d+) \1 \2$/.exec((await disk.get('mark', KEY)) ?? '');
  return { generation: Number(match?.[1] ?? 0), logs: Number(match?.[2] ?? 0) };
}
