import type { InferInput } from 'valibot';

import { type Change, type Draft, editRow, removeRows, saveRows } from '../data/change';
import type { Data } from '../data/data';
import { rowById } from '../data/table';
import { admissionCycle } from '../day';
import { amount, parse } from '../fields';
import { isProblem, Problem } from '../problem';
import { FIRST_YEAR, yearlyStat, type YearlyStat } from './schema';

type StatInput = InferInput<typeof yearlyStat>;
export type StatDraft = { readonly [Field in keyof StatInput]: StatInput[Field] | null };

function statsWithout(data: Data, targetId: string, year: number | null): YearlyStat[] {
  return (rowById(data.targetSchools, targetId)?.yearlyStats ?? []).filter((stat) => stat.year !== year);
}

/** Adds one year's figures, or puts them in place of those for `replacedYear`. */
export function saveYearlyStat(
  targetId: string,
  draft: StatDraft,
  replacedYear: number | null = null,
): Change {
  return (data, { today }) => {
    const max = admissionCycle(today);
    if (draft.year !== null && draft.year !== replacedYear && (draft.year < FIRST_YEAR || draft.year > max)) {
      return new Problem('paperYear', 'year', { min: FIRST_YEAR, max });
    }
    const stat = parse(yearlyStat, draft);
    if (isProblem(stat)) return stat;
    const others = statsWithout(data, targetId, replacedYear);
    if (others.some(({ year }) => year === stat.year)) return new Problem('duplicateYear', 'year');
    return editRow(data, 'targetSchools', targetId, {
      yearlyStats: [...others, stat].sort((a, b) => a.year - b.year),
    });
  };
}

export function deleteYearlyStat(targetId: string, year: number): Change {
  return (data) =>
    editRow(data, 'targetSchools', targetId, { yearlyStats: statsWithout(data, targetId, year) });
}

/** A subject with no weight, or 0, does not count. */
export function setWeights(
  targetId: string,
  rows: readonly { subjectId: string; weight: number | null }[],
): Change {
  return (data) => {
    const weights: [string, number][] = [];
    for (const [index, { subjectId, weight }] of rows.entries()) {
      const checked = parse(amount, weight ?? 0);
      if (isProblem(checked)) return new Problem(checked.code, `weights.${index}`);
      if (checked < 0) return new Problem('weightNegative', `weights.${index}`);
      if (checked > 0) weights.push([subjectId, checked]);
    }
    return editRow(data, 'targetSchools', targetId, { weights: Object.fromEntries(weights) });
  };
}

export function saveOwnLine(line: Draft<'percentileLines'>): Change {
  return (data) => saveRows(data, 'percentileLines', [line]);
}

export function deleteOwnLine(schoolKey: string): Change {
  return (data) => removeRows(data, 'percentileLines', [schoolKey]);
}
