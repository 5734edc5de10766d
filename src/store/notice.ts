import { create } from 'zustand';

export interface Notice {
  readonly text: string;
  readonly kind: 'plain' | 'undoable' | 'refusal';
}

export const useNotice = create<Notice | null>()(() => null);

export function showNotice(text: string, kind: Notice['kind'] = 'plain'): void {
  useNotice.setState({ text, kind }, true);
}

export function dismissNotice(): void {
  useNotice.setState(null, true);
}
