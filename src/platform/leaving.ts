/** Android's back button reaches a modal by itself, so only the web has work to do here. */
export function useBackCloses(_active: boolean, _close: () => void): void {}

/** A phone app has no tab to close or reload. */
export function useAskBeforeUnload(_active: boolean): void {}
