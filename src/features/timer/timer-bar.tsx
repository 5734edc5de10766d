export function TimerBar(): null {
  return null;
}
