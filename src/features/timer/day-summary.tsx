export function DaySummary(_props: { day: string }): null {
  return null;
}
