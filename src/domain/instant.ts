import { addDays, type Day } from './day';

/** An ISO time that keeps its UTC offset, so that its wall-clock day and hour stay put on travel. */
export type Instant = string;
/** `HH:mm`. */
export type TimeOfDay = string;

export const MINUTE_MS = 60_000;

export function timeOfDay(minutes: number): TimeOfDay {
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

export function minutesOf(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Writes a moment in the device's zone. */
export function toInstant(epochMs: number): Instant {
  const offset = -new Date(epochMs).getTimezoneOffset();
  const wallClock = new Date(epochMs + offset * MINUTE_MS).toISOString().replace(/(\.000)?Z$/, '');
  return `${wallClock}${offset < 0 ? '-' : '+'}${timeOfDay(Math.abs(offset))}`;
}

export function wallDay(instant: Instant): Day {
  return instant.slice(0, 10);
}

export function wallTime(instant: Instant): TimeOfDay {
  return instant.slice(11, 16);
}

/** The day that an instant counts towards when days start at the given hour. */
export function studyDay(instant: Instant, dayStartHour: number): Day {
  return minutesOf(wallTime(instant)) < dayStartHour * 60 ? addDays(wallDay(instant), -1) : wallDay(instant);
}

const TYPED_TIME = /^(오전|오후)?(\d{1,2})(?:[:.시]?(\d{2})|시(\d)|시)?분?(am|pm)?$/i;

/** Reads `9:30`, `0930`, `17`, `5pm` or `오후 5시 30분`. `24:00` is kept, as the end of a day. */
export function readTime(typed: string): TimeOfDay | null {
  const match = TYPED_TIME.exec(typed.normalize('NFKC').replace(/\s+/g, ''));
  if (!match) return null;
  const half = (match[1] ?? match[5])?.toLowerCase();
  const hour = Number(match[2]);
  const minute = Number(match[3] ?? match[4] ?? 0);
  const afternoon = half === '오후' || half === 'pm';
  if (minute > 59 || (half && hour > (afternoon ? 23 : 12))) return null;
  const minutes = (half ? (hour % 12) + (afternoon ? 12 : 0) : hour) * 60 + minute;
  return minutes <= 24 * 60 ? timeOfDay(minutes) : null;
}
