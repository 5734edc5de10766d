import { group } from 'd3-array';

import { type Change, type ChangeContext, inSequence, putRows } from '../data/change';
import type { Data } from '../data/data';
import { nextOrder } from '../data/order';
import { allRows, rowById } from '../data/table';
import { addExam } from '../exams/changes';
import type { ExamRecord } from '../exams/schema';
import { isProblem, Problem } from '../problem';
import { namesOf } from '../schools/catalogue';
import { schoolKey } from '../schools/identity';
import type { School } from '../schools/school';
import { addSubject, allSubjects, subjectNamed } from '../subjects/subjects';
import { addCustomTarget } from '../targets/changes';
import { allTargets } from '../targets/list';
import { type Column, subjectCalled, wordKey } from './columns';
import { readRow, type ReadScore } from './read-row';
import { readScoreTables, type ScoreTable, type SheetRow } from './read-table';

export interface Paste {
  readonly text: string;
  /** For rows that state none. */
  readonly maximum: number | null;
  readonly catalogue: readonly School[];
}

export type PastedRow = { readonly number: number } & (
  | { readonly status: 'new' | 'entered'; readonly exam: ExamRecord; readonly school: string | null }
  | { readonly status: 'unreadable'; readonly problem: Problem }
);

export interface PastePlan {
  readonly rows: readonly PastedRow[];
  /** Whether some row states no maximum, and then whether the given one also stands for a subject's. */
  readonly needsMaximum: false | 'total' | 'subjects';
  readonly ignoredColumns: readonly string[];
  readonly newSubjects: readonly string[];
  readonly newSchools: readonly string[];
  /** The planner with the new rows in it. */
  readonly data: Data;
}

function subjectNames(data: Data): string[] {
  return allSubjects(data).map(({ name }) => name);
}

function schoolStem(name: string): string {
  return wordKey(name).replace(/(?:대학교|대학|대|university|univ)$/, '');
}

function schoolNamed(data: Data, catalogue: readonly School[], name: string): string | undefined {
  const names = [
    ...allTargets(data).map((target) => [schoolKey(target), target.customName ?? '']),
    ...catalogue.map((school) => [school.id, school.id, school.shortNameEn, ...namesOf(school)]),
  ];
  const find = (keyOf: (text: string) => string): string | undefined =>
    names.find(([, ...known]) => known.some((other) => other !== '' && keyOf(other) === keyOf(name)))?.[0];
  return find(String) ?? find(schoolStem);
}

/** Adds a row's exam, after any subject or school that it names and the planner lacks. */
function addScore(id: string, { fields, school, subjects }: ReadScore, catalogue: readonly School[]): Change {
  return (data, context) => {
    const openings: Change[] = [];
    const opened = (add: (id: string, name: string) => Change, name: string): string => {
      const newId = context.newId();
      openings.push(add(newId, name));
      return newId;
    };
    const schoolId =
      school === null ? null : (schoolNamed(data, catalogue, school) ?? opened(addCustomTarget, school));
    const parts = subjects.map((part) => {
      const name = subjectCalled(part.name, subjectNames(data)) ?? part.name;
      return { ...part, id: subjectNamed(data, name)?.id ?? opened(addSubject, name) };
    });
    const subjectScores = Object.fromEntries(parts.map((part) => [part.id, part.score]));
    const subjectMax = Object.fromEntries(
      parts.flatMap((part) => (part.max === null ? [] : [[part.id, part.max]])),
    );
    return inSequence(...openings, addExam(id, { ...fields, schoolId, subjectScores, subjectMax }))(
      data,
      context,
    );
  };
}

/** Names a rule's refusal after the column that it is about, where the two share a name. */
function atColumn({ code, field, params }: Problem, columns: readonly Column[]): Problem {
  return new Problem(
    code,
    columns.find((column) => field && column.field === field && !column.subject)?.header,
    params,
  );
}

/** A total alone may be of any subjects. */
function mayBeSameSubjects(a: ExamRecord, b: ExamRecord): boolean {
  const [own, other] = [a, b].map(({ subjectScores }) => Object.keys(subjectScores).sort().join());
  return !own || !other || own === other;
}

/** Each stored exam answers for one pasted row, so two real exams with the same score both come in. */
function enteredMatcher(stored: readonly ExamRecord[]): (exam: ExamRecord) => boolean {
  const keyOf = ({ kind, date, schoolId, year, score, maxScore }: ExamRecord): string =>
    JSON.stringify([date, score, maxScore, kind === 'past' && [schoolId, year]]);
  const unmatched = group(stored, keyOf);
  return (exam) => {
    const alike = unmatched.get(keyOf(exam)) ?? [];
    const index = alike.findIndex((other) => mayBeSameSubjects(exam, other));
    if (index >= 0) alike.splice(index, 1);
    return index >= 0;
  };
}

function maximumNeededBy(table: ScoreTable): PastePlan['needsMaximum'] {
  const lacksOne = table.rows.some(({ cells }) => {
    const score = readRow(table, cells, null);
    return isProblem(score) && score.code === 'noMaximum';
  });
  return lacksOne && (table.columns.some(({ subject }) => subject !== undefined) ? 'subjects' : 'total');
}

/** What a paste would do, row by row. The preview shows it, and `pasteScores` carries it out. */
export function planPaste(
  data: Data,
  { text, maximum, catalogue }: Paste,
  context: ChangeContext,
): PastePlan | Problem {
  const tables = readScoreTables(text, subjectNames(data));
  if (isProblem(tables)) return tables;
  const stored = allRows(data.examRecords);
  const isEntered = enteredMatcher(stored);
  // Rows are tried against an empty exam table, so that a long paste does not copy it for each.
  let base: Data = { ...data, examRecords: new Map() };

  const tryRow = (table: ScoreTable, { number, cells }: SheetRow): PastedRow => {
    const score = readRow(table, cells, maximum);
    if (isProblem(score)) return { number, status: 'unreadable', problem: score };
    const id = context.newId();
    const tried = addScore(id, score, catalogue)(base, context);
    if (isProblem(tried)) return { number, status: 'unreadable', problem: atColumn(tried, table.columns) };
    const exam = rowById(tried.examRecords, id) as ExamRecord;
    if (isEntered(exam)) return { number, status: 'entered', exam, school: score.school };
    base = { ...tried, examRecords: base.examRecords };
    return { number, status: 'new', exam, school: score.school };
  };
  const rows = tables.flatMap((table) => table.rows.map((row) => tryRow(table, row)));
  const needs = tables.map(maximumNeededBy);
  const ignored = tables.flatMap(({ columns }) => columns).filter(({ field, header }) => !field && header);

  const firstOrder = nextOrder(stored);
  const exams = rows
    .flatMap((row) => (row.status === 'new' ? [row.exam] : []))
    .map((exam, index) => ({ ...exam, order: firstOrder + index }));
  return {
    rows,
    needsMaximum: needs.includes('subjects') ? 'subjects' : needs.includes('total') && 'total',
    ignoredColumns: [...new Set(ignored.map(({ header }) => header))],
    newSubjects: allSubjects(base).flatMap(({ id, name }) => (rowById(data.subjects, id) ? [] : [name])),
    newSchools: allTargets(base).flatMap(({ id, customName }) =>
      rowById(data.targetSchools, id) ? [] : (customName ?? []),
    ),
    data: putRows({ ...base, examRecords: data.examRecords }, 'examRecords', exams),
  };
}

export function pasteScores(paste: Paste): Change {
  return (data, context) => {
    const plan = planPaste(data, paste, context);
    if (isProblem(plan)) return plan;
    return plan.rows.some(({ status }) => status === 'new') ? plan.data : new Problem('noScoreRows');
  };
}
