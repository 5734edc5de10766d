import { countRecords } from '@/domain/backup/capacity';
import { MIGRATIONS, versionAfter } from '@/domain/backup/migrations';
import { during, type Pace, UNPACED } from '@/domain/backup/pace';
import type { Data } from '@/domain/data/data';

import { type Area, COPY_AREAS, type Disk } from './areas';
import { readSlot } from './open';
import type { SaveFile } from './save-file';
import { HEAD, type Head, parseHead, writeSlot } from './slot';

const OFFERED = COPY_AREAS.length - 1;

/** Data that an import replaced, kept apart from the two slots. */
export interface KeptCopy extends Head {
  readonly area: Area;
}

async function allCopies(disk: Disk): Promise<KeptCopy[]> {
  const found = await Promise.all(
    COPY_AREAS.map(async (area) => {
      const head = parseHead(await disk.get(area, HEAD));
      return head ? [{ ...head, area }] : [];
    }),
  );
  return found.flat().sort((a, b) => b.generation - a.generation);
}

/** Newest first. */
export async function listCopies(disk: Disk): Promise<KeptCopy[]> {
  return (await allCopies(disk)).slice(0, OFFERED);
}

/** Null when the copy is damaged or from a newer version. */
export async function readCopy(disk: Disk, copy: KeptCopy): Promise<Data | null> {
  if (copy.version > versionAfter(MIGRATIONS)) return null;
  return (await readSlot(await disk.readAll(copy.area), copy, MIGRATIONS))?.data ?? null;
}

/** Keeps the outgoing data for as long as `replace` succeeds, and only then lets the oldest copy go. */
export async function keepCopy(
  file: SaveFile,
  outgoing: Data,
  replace: () => Promise<void>,
  pace: Pace = UNPACED,
): Promise<void> {
  // An empty planner would only push a real copy out.
  if (countRecords(outgoing) === 0) return replace();

  const { disk, version } = file;
  const copies = await file.inTurn(() => listCopies(disk));
  const area = COPY_AREAS.find((free) => !copies.some((copy) => copy.area === free)) ?? COPY_AREAS[0];
  const stamp = { generation: (copies[0]?.generation ?? 0) + 1, version, erased: false };
  // A copy left behind by a failure here is unlisted or harmless, and its area is wiped before reuse.
  const discard = (spent: Area): Promise<void> => disk.wipe(spent).catch(() => undefined);
  try {
    await writeSlot(disk, area, outgoing, stamp, pace);
    await replace();
  } catch (error) {
    await discard(area);
    throw error;
  }
  for (const copy of copies.slice(OFFERED - 1)) await discard(copy.area);
}

/** Replaces the planner with imported data, all or nothing. */
export function importInto(file: SaveFile, outgoing: Data, incoming: Data, pace: Pace): Promise<void> {
  const replace = (): Promise<void> => file.checkpoint(incoming, during(pace, 0.5, 1));
  return keepCopy(file, outgoing, replace, during(pace, 0, 0.5));
}
