import type { HostInstance } from 'react-native';

/**
 * Keeps a finger's moves over a view from the system while `held` says so, and gives the way to stop.
 * A phone's responder has them to itself already.
 */
export function holdTouchMoves(_view: HostInstance | null, _held: () => boolean): () => void {
  return () => {};
}
