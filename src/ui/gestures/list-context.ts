import { createContext, type ReactNode, type RefObject } from 'react';
import type { ScrollViewInstance } from 'react-native';

export interface ListRow {
  readonly name: string;
  readonly content: ReactNode;
}

export interface ListActions {
  /** Moves a row by a number of places, down when positive. */
  readonly move: (id: string, places: number) => void;
  /** Missing for a list that only reorders. */
  readonly remove?: (id: string) => void;
}

export interface RowsProps {
  ids: readonly string[];
  actions: ListActions;
  /** The scroll view around the list, which then follows a drag to its edges. */
  scrollRef?: RefObject<ScrollViewInstance | null>;
}

/** Rows reach their place by context, so that a changed row redraws none of the gestures around it. */
export const RowsContext = createContext<ReadonlyMap<string, ListRow>>(new Map());
