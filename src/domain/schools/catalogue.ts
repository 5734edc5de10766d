import { admissionCycle, type Day } from '../day';
import type { Schedule, School } from './school';

/** The incoming entries that the list lacks, or holds in an older version. */
export function newerSchools(current: readonly School[], incoming: readonly School[]): School[] {
  const known = new Map(current.map(({ id, updatedAt }) => [id, updatedAt]));
  return incoming.filter(({ id, updatedAt }) => updatedAt > (known.get(id) ?? ''));
}

/** Newer entries replace older ones, and none is dropped. Gives the same list when nothing is newer. */
export function mergeSchools(current: readonly School[], incoming: readonly School[]): readonly School[] {
  const newer = newerSchools(current, incoming);
  if (newer.length === 0) return current;
  return [...new Map([...current, ...newer].map((school) => [school.id, school])).values()];
}

export function namesOf({ name, nameEn, aliases }: School): string[] {
  return [name, nameEn, ...aliases];
}

export function currentSchedule(school: School, today: Day): Schedule | undefined {
  return school.schedules.find(({ year }) => year === admissionCycle(today));
}

/** The latest schedule of a cycle that is over. It is a reference, never a deadline. */
export function pastSchedule(school: School, today: Day): Schedule | undefined {
  return school.schedules
    .filter(({ year }) => year < admissionCycle(today))
    .sort((a, b) => b.year - a.year)[0];
}
