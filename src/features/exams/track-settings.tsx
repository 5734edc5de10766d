export function TrackSettings(): null {
  return null;
}
