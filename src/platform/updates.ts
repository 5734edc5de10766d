export interface Update {
  /** Whether restarting would empty a field that holds text. */
  readonly wouldLoseTyping: () => boolean;
  /** Restarts every open tab in the new version. */
  readonly apply: () => void;
}

/** Phones hold the whole app already, and get new versions from their store. */
export function keepOfflineCopy(): void {}

export function useUpdate(): Update | null {
  return null;
}
