import { sum } from 'd3-array';

import type { ExamFields } from '../exams/changes';
import type { ExamKind } from '../exams/schema';
import { joined } from '../joined';
import { exact, readNumber } from '../numbers';
import { isProblem, Problem, type ProblemCode } from '../problem';
import { type Column, type ScoreField, wordKey } from './columns';
import { readSheetDate } from './read-date';
import type { ScoreTable } from './read-table';

const BLANK = /^(?:[-–—]*|#?n\/a|null|없음)$/i;
const DOT_GROUPED = /[1-9]\d{0,2}\.\d{3}(?!\d)/;
const YES = /^(?:yes|y|true|1|o|예|네|제외)$/i;
const KINDS: Record<ExamKind, RegExp> = { past: /기출|past/, mock: /모의|모고|배치|mock/ };

interface Points {
  readonly score: number | null;
  readonly max: number | null;
}

export interface SubjectPoints {
  readonly name: string;
  readonly score: number;
  readonly max: number | null;
}

/** A row's exam, with its school and subjects still by name. */
export interface ReadScore {
  readonly fields: ExamFields;
  readonly school: string | null;
  readonly subjects: readonly SubjectPoints[];
}

interface Cell {
  readonly column?: Column;
  readonly text: string;
}

/** Its field quotes the column and what stood in it. */
function refusal(code: ProblemCode, { column, text }: Cell): Problem {
  return new Problem(code, joined([column?.header, text && `“${text}”`], ' '));
}

class RowReader {
  /** The first cell that could not be read. */
  problem: Problem | undefined;

  constructor(
    private readonly table: ScoreTable,
    private readonly cells: readonly string[],
  ) {}

  cell(field: ScoreField, subject?: string): Cell {
    const index = this.table.columns.findIndex(
      (column) => column.field === field && column.subject === subject,
    );
    const text = this.cells[index] ?? '';
    return { column: this.table.columns[index], text: field !== 'name' && BLANK.test(text) ? '' : text };
  }

  number(cell: Cell, text = cell.text): number | null {
    const value = readNumber(text);
    if (Number.isNaN(value)) this.problem ??= refusal('notANumber', cell);
    if (this.table.dotMayGroup && DOT_GROUPED.test(text)) this.problem ??= refusal('unclearNumber', cell);
    return value;
  }

  /** A maximum may stand in the score's cell (`80/100`), in its own column, or in the header. */
  points(subject?: string): Points {
    const cell = this.cell('score', subject);
    const [score = '', outOf = '', ...rest] = cell.text.split('/');
    if (rest.length > 0 || cell.text.includes('%')) this.problem ??= refusal('notANumber', cell);
    return {
      score: this.number(cell, score),
      max: this.number(cell, outOf) ?? this.number(this.cell('max', subject)) ?? cell.column?.max ?? null,
    };
  }
}

function kindOf(row: RowReader): ExamKind | Problem {
  const cell = row.cell('kind');
  if (cell.text === '') return row.cell('school').text === '' ? 'mock' : 'past';
  const kinds = (['mock', 'past'] as const).filter((kind) => KINDS[kind].test(wordKey(cell.text)));
  return kinds.length === 1 && kinds[0] ? kinds[0] : refusal('unclearKind', cell);
}

/** With no total, the subjects add up to it. The given maximum fills in only where the row has none. */
function totalled(total: Points, parts: SubjectPoints[], givenMax: number | null): [Points, SubjectPoints[]] {
  const maxIsOpen = total.score === null && total.max === null;
  const subjects = parts.map((part) => ({ ...part, max: part.max ?? (maxIsOpen ? givenMax : null) }));
  const scores = exact(sum(subjects, ({ score }) => score));
  const score = total.score ?? (subjects.length > 0 ? scores : null);
  const maxima = subjects.flatMap(({ max }) => max ?? []);
  const coverTotal = maxima.length > 0 && maxima.length === subjects.length && score === scores;
  const ofSubjects = coverTotal ? exact(sum(maxima)) : null;
  // A sum of subjects is out of their own maxima: the whole exam's would count a subject not sat as zero.
  const max = total.score === null ? (ofSubjects ?? total.max) : (total.max ?? ofSubjects);
  return [{ score, max: max ?? givenMax }, subjects];
}

export function readRow(
  table: ScoreTable,
  cells: readonly string[],
  givenMax: number | null,
): ReadScore | Problem {
  const { columns } = table;
  if (cells.slice(columns.length).some(Boolean)) return new Problem('extraCells');
  const row = new RowReader(table, cells);
  const date = readSheetDate(row.cell('date').text);
  if (date === null) return refusal('unclearDate', row.cell('date'));
  const kind = kindOf(row);
  if (isProblem(kind)) return kind;

  const parts = columns.flatMap(({ field, subject: name }) => {
    if (field !== 'score' || name === undefined) return [];
    const { score, max } = row.points(name);
    return score === null ? [] : [{ name, score, max }];
  });
  const [{ score, max }, subjects] = totalled(row.points(), parts, givenMax);
  const fields = {
    kind,
    date,
    score,
    maxScore: max,
    year: kind === 'past' ? row.number(row.cell('year')) : null,
    name: row.cell('name').text,
    percentile: row.number(row.cell('percentile')),
    minutes: row.number(row.cell('minutes')),
    leftOutOfFit: YES.test(row.cell('leftOut').text),
  };
  if (row.problem) return row.problem;
  if (score === null) return new Problem('noScore');
  if (max === null) return new Problem('noMaximum');

  const onlySubject = subjects.length === 0 && row.cell('subject').text;
  return {
    fields,
    school: (kind === 'past' && row.cell('school').text) || null,
    subjects: onlySubject ? [{ name: onlySubject, score, max }] : subjects,
  };
}
