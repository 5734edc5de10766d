import { create } from 'zustand';

import { BASE_PATH } from './base-path';
import type * as native from './updates';

// Saving the offline copy downloads every screen, so it waits until the first one is up.
const START_DELAY_MS = 2000;

const useWaitingUpdate = create<native.Update | null>()(() => null);

function wouldLoseTyping(): boolean {
  return [...document.querySelectorAll<HTMLInputElement>('input, textarea')].some(({ value }) =>
    value.trim(),
  );
}

async function startServiceWorker(): Promise<void> {
  const { Workbox } = await import('workbox-window');
  const worker = new Workbox(`${BASE_PATH}/sw.js`);
  worker.addEventListener('waiting', () => {
    useWaitingUpdate.setState({ wouldLoseTyping, apply: () => worker.messageSkipWaiting() }, true);
  });
  await worker.register();

  // Browsers look for a new version on a page load, which an installed app can go days without.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) worker.update().catch(console.warn);
  });
}

export const keepOfflineCopy: typeof native.keepOfflineCopy = () => {
  if (__DEV__ || !('serviceWorker' in navigator)) return;

  // The old version's files go when a new one takes over, so no tab can stay behind.
  const isFirstVisit = navigator.serviceWorker.controller === null;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    if (!isFirstVisit || useWaitingUpdate.getState()) location.reload();
  });
  setTimeout(() => startServiceWorker().catch(console.warn), START_DELAY_MS);
};

export const useUpdate: typeof native.useUpdate = () => useWaitingUpdate();
