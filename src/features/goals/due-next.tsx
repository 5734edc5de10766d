export function DueNext(): null {
  return null;
}
