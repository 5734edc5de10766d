import type * as native from './tab-lock';

/** On a reload the old page lets go a moment late, which is not worth a message. */
const PATIENCE_MS = 500;

let held: Promise<void> | undefined;

export const holdTabLock: typeof native.holdTabLock = async (onWaiting) => {
  held ??= new Promise((granted, refused) => {
    // The browser releases the lock when the tab closes or crashes.
    navigator.locks.request('transfer-planner', () => new Promise(() => granted())).catch(refused);
  });
  const patience = setTimeout(onWaiting, PATIENCE_MS);
  await held.finally(() => clearTimeout(patience));
};
