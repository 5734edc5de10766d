import { createContext, useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

const useOpenSheets = create<readonly string[]>()(() => []);

/** False until the surrounding sheet is on screen and can hold the focus. */
export const SheetShownContext = createContext(true);

/** Counts the caller as an open sheet, and says whether it is the one in front. */
export function useIsFrontSheet(): boolean {
  const id = useId();
  useLayoutEffect(() => {
    useOpenSheets.setState((ids) => [...ids, id], true);
    return () => useOpenSheets.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  return useOpenSheets((ids) => ids.at(-1) === id);
}

/** False, and no cause for a redraw, while the answer does not matter to the caller. */
export function useAnySheetOpen(matters: boolean): boolean {
  return useOpenSheets((ids) => matters && ids.length > 0);
}
