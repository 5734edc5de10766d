/**
 * Keeps a finger's moves from the system while `held` says so, and gives the way to stop.
 * A phone's responder has them to itself already.
 */
export function holdTouchMoves(_held: () => boolean): () => void {
  return () => {};
}
