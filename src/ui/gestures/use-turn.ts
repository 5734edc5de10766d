import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useQueue = create<readonly string[]>()(() => []);

/** Queues the caller for as long as it is waiting, and says whether it has reached the front. */
export function useTurn(waiting: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!waiting) return undefined;
    useQueue.setState((ids) => [...ids, id], true);
    return () => useQueue.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id, waiting]);
  return useQueue((ids) => ids[0] === id) && waiting;
}
