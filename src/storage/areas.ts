export const SLOTS = ['slot-a', 'slot-b'] as const;
/** One more than are offered, so that a new copy is whole before the oldest goes. */
export const COPY_AREAS = ['copy-0', 'copy-1', 'copy-2', 'copy-3'] as const;
export const AREAS = [...SLOTS, ...COPY_AREAS, 'mark', 'notes'] as const;

export type Slot = (typeof SLOTS)[number];
export type Area = (typeof AREAS)[number];
export type Keys = ReadonlyMap<string, string>;

/** Text by key, in areas that can be wiped apart. Writes land whole and in the order they were made. */
export interface Disk {
  get(area: Area, key: string): Promise<string | undefined>;
  readAll(area: Area): Promise<Keys>;
  set(area: Area, key: string, text: string): Promise<void>;
  wipe(area: Area): Promise<void>;
}

export function otherSlot(slot: Slot): Slot {
  return slot === 'slot-a' ? 'slot-b' : 'slot-a';
}
