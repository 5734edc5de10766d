/** A calendar day, `YYYY-MM-DD`. It has no time and no zone, and sorts as text. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;

export const DAY_MS = 86_400_000;

// Days are counted in UTC only because it has no daylight saving: no instant is converted here.
function dayNumber(day: Day): number {
  return Date.parse(`${day}T00:00:00Z`) / DAY_MS;
}

export function addDays(day: Day, count: number): Day {
  return new Date((dayNumber(day) + count) * DAY_MS).toISOString().slice(0, 10);
}

export function isDay(text: string): boolean {
  if (!/^[12]\d{3}-\d{2}-\d{2}$/.test(text)) return false;
  return new Date(dayNumber(text) * DAY_MS).getUTCDate() === Number(text.slice(8));
}

export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

/** Every day from one to the other, both included. */
export function dayRange(from: Day, to: Day): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** 0 is Monday and 6 is Sunday. */
export function weekday(day: Day): number {
  return (new Date(dayNumber(day) * DAY_MS).getUTCDay() + 6) % 7;
}

export function weekStart(day: Day): Day {
  return addDays(day, -weekday(day));
}

/** The month of a day, or of an instant's wall-clock time. */
export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, count: number): Month {
  const first = new Date(`${month}-01T00:00:00Z`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return first.toISOString().slice(0, 7);
}

export function daysOfMonth(month: Month): Day[] {
  return dayRange(`${month}-01`, addDays(`${addMonths(month, 1)}-01`, -1));
}

/** The 학년도 being applied for: 2027 runs from March 2026 to February 2027. */
export function admissionCycle(day: Day): number {
  return Number(day.slice(0, 4)) + (day.slice(5) >= '03-01' ? 1 : 0);
}

const TYPED_DAY = [
  /^(\d{4})\s*[-./년\s]\s*(\d{1,2})\s*[-./월\s]\s*(\d{1,2})\s*[.일]?\s*(?:\(.{1,3}\)|[월화수목금토일]요일)?$/,
  /^(\d{4})(\d{2})(\d{2})$/,
];

/** Reads a year-first date as people type it: `2026. 3. 5.`, `2026/03/05`, `2026년 3월 5일`, `20260305`. */
export function readDay(typed: string): Day | null {
  const text = typed.normalize('NFKC').trim();
  const [, year, month, date] = TYPED_DAY.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  if (!year || !month || !date) return null;
  const day = `${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return isDay(day) ? day : null;
}
