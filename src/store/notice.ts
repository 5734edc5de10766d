import { create } from 'zustand';

export interface Notice {
  readonly text: string;
  readonly kind: 'plain' | 'undoable' | 'refusal';
}

/** An action that also leaves its screen, as deleting a school does, takes its notice along. */
const TRAVELS_FOR_MS = 1000;

export const useNotice = create<Notice | null>()(() => null);

let shownAt = 0;
let undoableText = '';

export function showNotice(text: string, kind: Notice['kind'] = 'plain'): void {
  shownAt = Date.now();
  if (kind === 'undoable') undoableText = text;
  useNotice.setState({ text, kind }, true);
}

export function dismissNotice(): void {
  useNotice.setState(null, true);
}

export function leaveNoticeBehind(): void {
  if (Date.now() - shownAt > TRAVELS_FOR_MS) dismissNotice();
}

/** What Undo would take back, in the words of its notice. */
export function lastUndoableText(): string {
  return undoableText;
}
