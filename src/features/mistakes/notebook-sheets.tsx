import { type ReactElement, type Ref, useImperativeHandle, useState } from 'react';

import type { Mistake } from '@/domain/mistakes/schema';

import { MistakeSheet } from './mistake-sheet';
import { ReasonsSheet } from './reasons-sheet';

type Opened = Mistake | 'add' | 'reasons';
export type OpenSheet = (sheet: Opened) => void;

interface Props {
  ref: Ref<OpenSheet>;
  /** The subject that a new mistake starts in. */
  filteredTo: string | null;
}

/** Knows which sheet is open, so that opening or closing one does not redraw the screen behind it. */
export function NotebookSheets({ ref, filteredTo }: Props): ReactElement | null {
  const [sheet, setSheet] = useState<Opened | null>(null);
  useImperativeHandle(ref, () => setSheet, []);
  const close = (): void => setSheet(null);

  if (sheet === null) return null;
  if (sheet === 'reasons') return <ReasonsSheet onClose={close} />;
  return (
    <MistakeSheet mistake={sheet === 'add' ? undefined : sheet} filteredTo={filteredTo} onClose={close} />
  );
}
