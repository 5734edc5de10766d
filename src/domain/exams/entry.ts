import * as v from 'valibot';

import type { Change } from '../data/change';
import { rowById } from '../data/table';
import { numberFor, orNull, parse, refusal } from '../fields';
import { maximum, points } from '../fit/schema';
import { exact } from '../numbers';
import { isProblem, Problem } from '../problem';
import { addExam, editExam, type ExamFields } from './changes';
import type { ExamRecord } from './schema';

export interface SubjectEntry {
  readonly subjectId: string;
  readonly score: number | null;
  readonly max: number | null;
}

/** A score as the form has it. A subject with no score was not sat. */
export interface ScoreEntry extends Omit<ExamFields, 'subjectScores' | 'subjectMax'> {
  readonly subjects: readonly SubjectEntry[];
}

const subjectEntry = v.pipe(
  v.object({ score: points, max: orNull(maximum) }),
  v.forward(
    v.check(({ score, max }) => score <= (max ?? score), refusal('scoreOverMax')),
    ['score'],
  ),
);

function sumOf(values: readonly (number | null)[]): number | null {
  if (values.length === 0 || !values.every((value) => value !== null && Number.isFinite(value))) return null;
  return exact(values.reduce<number>((sum, value) => sum + (value ?? 0), 0));
}

function satOnly(subjects: readonly SubjectEntry[]): SubjectEntry[] {
  return subjects.filter(({ score }) => score !== null);
}

/** What the subjects add up to. A sum is null while a part of it is missing. */
export function subjectTotals(subjects: readonly SubjectEntry[]): Pick<SubjectEntry, 'score' | 'max'> {
  const sat = satOnly(subjects);
  return { score: sumOf(sat.map(({ score }) => score)), max: sumOf(sat.map(({ max }) => max)) };
}

function subjectProblem(subjects: readonly SubjectEntry[]): Problem | null {
  const several = satOnly(subjects).length > 1;
  for (const [index, subject] of subjects.entries()) {
    if (subject.score === null) continue;
    const checked = parse(subjectEntry, subject);
    if (isProblem(checked)) return new Problem(checked.code, `subjects.${index}.${checked.field}`);
    if (several && subject.max === null) return new Problem('required', `subjects.${index}.max`);
  }
  return null;
}

function sumProblem({ score, maxScore, subjects }: ScoreEntry): Problem | null {
  const totals = subjectTotals(subjects);
  const differs = (typed: number | null, sum: number): boolean =>
    typed !== null && !Number.isNaN(typed) && exact(typed) !== sum;
  if (totals.score !== null && differs(score, totals.score)) {
    return new Problem('scoresDontAddUp', 'score', { sum: totals.score });
  }
  if (totals.max !== null && differs(maxScore, totals.max)) {
    return new Problem('maximaDontAddUp', 'maxScore', { sum: totals.max });
  }
  return null;
}

function keepsFigures(entry: ScoreEntry, stored: ExamRecord): boolean {
  const sat = satOnly(entry.subjects);
  return (
    entry.score === stored.score &&
    entry.maxScore === stored.maxScore &&
    sat.length === Object.keys(stored.subjectScores).length &&
    sat.every(
      ({ subjectId, score, max }) =>
        score === numberFor(stored.subjectScores, subjectId) &&
        max === (numberFor(stored.subjectMax, subjectId) ?? null),
    )
  );
}

function byId(subjects: readonly SubjectEntry[], part: 'score' | 'max'): Record<string, number> {
  return Object.fromEntries(
    satOnly(subjects).flatMap(({ subjectId, [part]: value }) => (value === null ? [] : [[subjectId, value]])),
  );
}

/** Adds the score, or replaces the one with this id. A stored row need not add up until its figures are edited. */
export function saveScore(id: string, entry: ScoreEntry): Change {
  return (data, context) => {
    const stored = rowById(data.examRecords, id);
    const { subjects, ...fields } = entry;
    const problem =
      stored && keepsFigures(entry, stored) ? null : (subjectProblem(subjects) ?? sumProblem(entry));
    if (problem) return problem;

    const totals = subjectTotals(subjects);
    return (stored ? editExam : addExam)(id, {
      ...fields,
      ...(entry.kind === 'mock' ? { schoolId: null, year: null } : { percentile: null }),
      score: entry.score ?? totals.score,
      maxScore: entry.maxScore ?? totals.max,
      subjectScores: byId(subjects, 'score'),
      subjectMax: byId(subjects, 'max'),
    })(data, context);
  };
}
