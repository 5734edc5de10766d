import { writeBackup } from '@/domain/backup/write-backup';
import type { Data } from '@/domain/data/data';
import type { Instant } from '@/domain/instant';

/** A whole backup in memory, for fixtures, tests and the benchmark. */
export async function backupText(data: Data, exportedAt: Instant): Promise<string> {
  const pieces: string[] = [];
  await writeBackup(data, exportedAt, (piece) => pieces.push(piece));
  return pieces.join('');
}
