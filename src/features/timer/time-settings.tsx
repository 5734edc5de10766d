export function TimeSettings(): null {
  return null;
}
