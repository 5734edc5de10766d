/** A chosen file. It is read in parts, so that one past a limit is refused without ever being in memory. */
export interface BackupFile {
  readonly size: number;
  read(from: number, to: number): Promise<Uint8Array>;
}

const PART_BYTES = 1_000_000;

export function partsOf({ size }: BackupFile): { from: number; to: number }[] {
  return Array.from({ length: Math.ceil(size / PART_BYTES) }, (_, index) => ({
    from: index * PART_BYTES,
    to: Math.min(size, (index + 1) * PART_BYTES),
  }));
}
