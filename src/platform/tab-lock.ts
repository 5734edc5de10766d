/** Resolves once this is the only running copy of the app, which on a phone it always is. */
export async function holdTabLock(_onWaiting: () => void): Promise<void> {}
