import { useEffect, useEffectEvent } from 'react';

import type * as native from './leaving';

let closeFrontSheet: (() => void) | null = null;
let entryLeft: string | undefined;
let paddingEntry: string | undefined;
let returning = false;

// A page cannot refuse Back. So the step is hidden from the router and taken again the other way.
function onTraverse(event: PopStateEvent): void {
  if (returning) {
    returning = false;
    event.stopImmediatePropagation();
  } else if (closeFrontSheet && entryLeft !== undefined) {
    returning = true;
    event.stopImmediatePropagation();
    navigation.traverseTo(entryLeft);
    closeFrontSheet();
  } else if (navigation.currentEntry?.key === paddingEntry) {
    history.back();
  }
}

const hasNavigationApi = 'navigation' in window;
if (hasNavigationApi) {
  navigation.addEventListener('currententrychange', ({ from }) => (entryLeft = from.key));
  window.addEventListener('popstate', onTraverse, { capture: true });
}

/** On the app's first page Back would leave it, so that page is entered twice. */
function padHistory(): void {
  const current = navigation.currentEntry;
  if (returning || !current || navigation.entries()[current.index - 1]?.sameDocument) return;
  paddingEntry = current.key;
  history.pushState(history.state, '');
}

export const useBackCloses: typeof native.useBackCloses = (active, close) => {
  const onBack = useEffectEvent(close);
  useEffect(() => {
    if (!active || !hasNavigationApi) return undefined;
    padHistory();
    closeFrontSheet = () => onBack();
    return () => {
      closeFrontSheet = null;
    };
  }, [active]);
};

export const useAskBeforeUnload: typeof native.useAskBeforeUnload = (active) => {
  useEffect(() => {
    if (!active) return undefined;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [active]);
};
