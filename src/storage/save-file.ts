import { type Pace, UNPACED } from '@/domain/backup/pace';
import { type Data, EMPTY_DATA } from '@/domain/data/data';
import { entriesBetween, type Entry } from '@/domain/data/entries';

import { COPY_AREAS, type Disk, otherSlot, type Slot } from './areas';
import { leaveMark, type Mark } from './mark';
import { HEAD, logKey, writeSlot } from './slot';

const LOGS_PER_CHECKPOINT = 500;
const LARGE_CHANGE_ROWS = 2000;
/** Written into an erased slot once everything else has been wiped. */
export const SWEPT = 'swept';

export interface Position extends Mark {
  readonly slot: Slot;
  readonly data: Data;
  /** The length of the slot's rows and logs as plain JSON. */
  readonly characters: number;
  /** The format of the slot. Null before the first write. */
  readonly version: number | null;
  /** Whether an erase has yet to wipe the other slot and the kept copies. */
  readonly sweepDue: boolean;
}

export const NOTHING_SAVED: Position = {
  slot: 'slot-b',
  generation: 0,
  logs: 0,
  data: EMPTY_DATA,
  characters: 0,
  version: null,
  sweepDue: false,
};

/** Writes the planner as write-once keys in two slots. Its jobs run one at a time, in the order asked. */
export class SaveFile {
  private queue: Promise<unknown> = Promise.resolve();
  // A write that reported failure may still have landed.
  private logInDoubt = false;
  private spareInDoubt = false;

  constructor(
    readonly disk: Disk,
    readonly version: number,
    private saved: Position,
  ) {}

  /** What the disk holds. It advances only when a write has succeeded. */
  get position(): Position {
    return this.saved;
  }

  get wantsCheckpoint(): boolean {
    return this.saved.logs >= LOGS_PER_CHECKPOINT;
  }

  /** Brings the disk up to the given data, as a rule with one small key. */
  save(data: Data, pace: Pace = UNPACED): Promise<void> {
    return this.inTurn(async () => {
      const current = this.saved.version === this.version;
      const outdated = !current && this.saved.version !== null;
      const entries = entriesBetween(this.saved.data, data);
      if (entries.length === 0 && !this.logInDoubt && !outdated) return;
      if (current && entries.length <= LARGE_CHANGE_ROWS) await this.append(data, entries, pace);
      else await this.fillSpare(data, pace, false);
    });
  }

  /** Writes all of the data into the other slot. The slot that it leaves is the previous copy. */
  checkpoint(data?: Data, pace: Pace = UNPACED): Promise<void> {
    return this.inTurn(() => this.fillSpare(data ?? this.saved.data, pace, false));
  }

  /** Once the empty slot is committed, a kill or a failure only puts off wiping the rest. */
  erase(): Promise<void> {
    return this.inTurn(async () => {
      await this.fillSpare(EMPTY_DATA, UNPACED, true);
      await this.settle();
    });
  }

  /** Runs a job when earlier ones have ended, and what they left half done is finished. */
  inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(async () => {
      await this.settle();
      return job();
    });
    this.queue = result.catch(() => undefined);
    return result;
  }

  private async settle(): Promise<void> {
    const { slot, sweepDue } = this.saved;
    if (this.spareInDoubt || sweepDue) await this.disk.wipe(otherSlot(slot));
    this.spareInDoubt = false;
    if (!sweepDue) return;
    for (const area of [...COPY_AREAS, 'notes'] as const) await this.disk.wipe(area);
    await this.disk.set(slot, SWEPT, 'true');
    this.saved = { ...this.saved, sweepDue: false };
  }

  private async append(data: Data, entries: readonly Entry[], pace: Pace): Promise<void> {
    const { slot, logs, characters } = this.saved;
    const text = JSON.stringify(entries);
    this.logInDoubt = true;
    await this.disk.set(slot, logKey(logs), text);
    // A browser can clear its storage under an open page, whose memory then holds the only copy.
    if ((await this.disk.get(slot, HEAD)) === undefined) {
      await this.fillSpare(data, pace, false);
      return this.disk.wipe(slot);
    }
    this.advance({ ...this.saved, data, logs: logs + 1, characters: characters + text.length });
  }

  private async fillSpare(data: Data, pace: Pace, erased: boolean): Promise<void> {
    const slot = otherSlot(this.saved.slot);
    const generation = this.saved.generation + 1;
    const stamp = { generation, version: this.version, erased };
    try {
      const characters = await writeSlot(this.disk, slot, data, stamp, pace);
      this.advance({ slot, generation, logs: 0, data, characters, version: this.version, sweepDue: erased });
    } catch (error) {
      // Its head would outrank later logs, and its chunks take room that they need.
      this.spareInDoubt = true;
      await this.settle();
      throw error;
    }
  }

  private advance(position: Position): void {
    this.saved = position;
    this.logInDoubt = false;
    leaveMark(this.disk, position);
  }
}
