import { type ReactNode, useCallback, useState } from 'react';

import type { Day } from '@/domain/day';

import { PaintSheet } from './paint-sheet';

/** The way to open a day's enlarged grid, and the sheet for the caller to mount. It stays on its day past midnight. */
export function usePaintSheet(): [open: (place: { day: Day; row?: number }) => void, sheet: ReactNode] {
  const [place, setPlace] = useState<{ day: Day; row?: number } | null>(null);
  const close = useCallback(() => setPlace(null), []);
  return [setPlace, place && <PaintSheet {...place} onClose={close} />];
}
