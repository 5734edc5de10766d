import { useKeepAwake } from 'expo-keep-awake';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Keeps the screen on while it is mounted. */
export function KeepAwake(): null {
  // A browser drops the lock whenever the page is hidden, so each return asks under a new tag.
  const appState = useSyncExternalStore(watchAppState, () => AppState.currentState);
  useKeepAwake(`timer-${appState}`, { suppressDeactivateWarnings: true });
  return null;
}
