import type { Data } from '../data/data';
import { type Bucket, perObject } from '../data/table';
import { type Day, monthOf } from '../day';
import { settingsOf } from '../settings/settings';
import { minutesOnDay } from '../time/totals';
import type { Task } from './schema';

const daysWithTicks = perObject((bucket: Bucket<Task>) => {
  const days = new Set<Day>();
  for (const task of bucket.values()) if (task.done) days.add(task.date);
  return days;
});

/** A ticked task counts as well as recorded time, since many students never start the timer. */
export function wasStudied(data: Data, day: Day): boolean {
  const bucket = data.tasks.get(monthOf(day));
  if (bucket && daysWithTicks(bucket).has(day)) return true;
  return minutesOnDay(data.studySessions, day, settingsOf(data).dayStartHour) > 0;
}
