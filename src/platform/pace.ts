import type { Pace } from '@/domain/backup/pace';

const SLICE_MS = 50;

/** Lets the screen draw between slices of a long job. A short job never waits and reports nothing. */
export function paced(onProgress?: (share: number) => void, sliceMs = SLICE_MS): Pace {
  let sliceStart = Date.now();
  return async (share) => {
    if (Date.now() - sliceStart < sliceMs) return;
    onProgress?.(share);
    await new Promise((resume) => setTimeout(resume));
    sliceStart = Date.now();
  };
}
