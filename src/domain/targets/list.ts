import type { Data } from '../data/data';
import { compareText } from '../data/order';
import { allRows, perObject, type Table } from '../data/table';
import type { TargetSchool } from './schema';

const sorted = perObject((table: Table<TargetSchool>) =>
  [...allRows(table)].sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || compareText(a.id, b.id),
  ),
);

/** A target without its lists: plain values, which compare equal for as long as only a date or figure changes. */
export type TargetFacts = Omit<TargetSchool, 'dates' | 'yearlyStats' | 'weights'>;

export function factsOf({ dates, yearlyStats, weights, ...facts }: TargetSchool): TargetFacts {
  return facts;
}

/** In the order that they were added. */
export function allTargets(data: Data): readonly TargetSchool[] {
  return sorted(data.targetSchools);
}
