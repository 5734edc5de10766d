import type { Data } from '@/domain/data/data';
import { TABLE_NAMES, tableOf } from '@/domain/data/data';
import { compareText } from '@/domain/data/order';
import { allRows } from '@/domain/data/table';
import type { Area, Disk } from '@/storage/areas';

export type Stored = Partial<Record<Area, Record<string, string>>>;

/** `kill` loses this write and all after it. `fail` loses only this one. `doubt` lands it but reports failure. */
export interface Fault {
  readonly atWrite: number;
  readonly kind: 'kill' | 'fail' | 'doubt';
}

/** A disk that counts its writes and can break at any one of them. */
export class MemoryDisk implements Disk {
  readonly stored: Stored;
  writes = 0;
  bytes = 0;

  constructor(
    stored: Stored = {},
    private readonly fault?: Fault,
  ) {
    this.stored = Object.fromEntries(Object.entries(stored).map(([area, keys]) => [area, { ...keys }]));
  }

  async get(area: Area, key: string) {
    return this.stored[area]?.[key];
  }

  async readAll(area: Area) {
    return new Map(Object.entries(this.stored[area] ?? {}));
  }

  async set(area: Area, key: string, text: string) {
    this.bytes += Buffer.byteLength(key + text);
    this.write(() => ((this.stored[area] ??= {})[key] = text));
  }

  async wipe(area: Area) {
    this.write(() => delete this.stored[area]);
  }

  private write(land: () => void) {
    const { atWrite = Infinity, kind } = this.fault ?? {};
    const index = this.writes++;
    const broken = kind === 'kill' ? index >= atWrite : index === atWrite;
    if (!broken || kind === 'doubt') land();
    if (broken) throw new Error(`Write ${index} broke`);
  }
}

/** Every table's rows by id, for comparing data whatever order it was loaded in. */
export function rowsOf(data: Data) {
  return Object.fromEntries(
    TABLE_NAMES.map((name) => [
      name,
      [...allRows(tableOf(data, name))].sort((a, b) => compareText(a.id, b.id)),
    ]),
  );
}
