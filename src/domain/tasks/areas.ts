import type { Data } from '../data/data';
import { compareText } from '../data/order';
import { type Bucket, perObject } from '../data/table';
import { addMonths, type Day, monthOf } from '../day';
import { activeSubjects } from '../subjects/subjects';
import { labelKey } from '../text';
import { activeRoutines } from './routines';
import type { Task } from './schema';

const areasIn = perObject((bucket: Bucket<Task>) => [
  ...new Set([...bucket.values()].map((task) => task.subArea)),
]);

/** Each name once, in its first spelling. */
export function distinctAreas(names: readonly string[]): string[] {
  const byKey = new Map<string, string>();
  for (const name of names) if (!byKey.has(labelKey(name))) byKey.set(labelKey(name), name);
  return [...byKey.values()];
}

/** The default, the areas in use around a day, then the subjects. Sorted, so that chips keep their places. */
export function areasNear(data: Data, day: Day): string[] {
  const used = [-1, 0].flatMap((months) => {
    const bucket = data.tasks.get(addMonths(monthOf(day), months));
    return bucket ? areasIn(bucket) : [];
  });
  return distinctAreas([
    '',
    ...[...used, ...activeRoutines(data).map(({ subArea }) => subArea)].sort(compareText),
    ...activeSubjects(data).map(({ name }) => name),
  ]);
}
