import Papa from 'papaparse';

import { Problem } from '../problem';
import { cleanText } from '../text';
import { type Column, namesDateColumn, readColumn } from './columns';
import { unguarded } from './guard';
import { readSheetDate } from './read-date';

/** The bar is for Notion, which copies a table as Markdown. */
const DELIMITERS = ['\t', ',', ';', '|'];
const ROWS_ABOVE_HEADER = 30;
/** Empty, or one of Markdown's rules and fences. */
const NO_CONTENT = /^(?::?-*:?|```\w*)$/;

export interface SheetRow {
  /** As the spreadsheet numbers it, counted from the first row pasted. */
  readonly number: number;
  readonly cells: readonly string[];
}

export interface ScoreTable {
  readonly columns: readonly Column[];
  readonly rows: readonly SheetRow[];
  /** Semicolons come from regions where a dot separates thousands. */
  readonly dotMayGroup: boolean;
}

function split(text: string, delimiter: string): string[][] {
  const quoted = Papa.parse<string[]>(text, { delimiter });
  // A quote that never closes is part of the text, and must not swallow the rows below it.
  const { data } =
    quoted.errors.length > 0 ? Papa.parse<string[]>(text, { delimiter, fastMode: true }) : quoted;
  return data.map((cells) => cells.map((cell) => unguarded(cleanText(cell))));
}

function isHeader(columns: readonly Column[]): boolean {
  return ['date', 'score'].every((needed) => columns.some(({ field }) => field === needed));
}

function twinColumns(columns: readonly Column[]): Problem | undefined {
  for (const second of columns) {
    const first = columns.find(({ field, subject }) => field === second.field && subject === second.subject);
    if (second.field && first && first !== second) {
      return new Problem('twinColumns', undefined, { first: first.header, second: second.header });
    }
  }
  return undefined;
}

/** Only the first name is read: Notion adds a title column of its own. */
function withOneName(columns: readonly Column[]): Column[] {
  const name = columns.find(({ field }) => field === 'name');
  return columns.map((column) =>
    column.field === 'name' && column !== name ? { header: column.header } : column,
  );
}

/** A row that names a date column, and holds no date, heads the rows below it. */
function startsTable({ cells }: SheetRow): boolean {
  return cells.some(namesDateColumn) && cells.every((cell) => readSheetDate(cell) === null);
}

/** Finds the header, under any title rows, with whichever delimiter gives one. Each later header starts a table. */
export function readScoreTables(pasted: string, subjects: readonly string[]): ScoreTable[] | Problem {
  const text = pasted.replace(/\r\n?/g, '\n');
  const columnsOf = ({ cells }: SheetRow): Column[] =>
    withOneName(cells.map((cell) => readColumn(cell, subjects)));

  for (const delimiter of DELIMITERS) {
    const filled = split(text, delimiter)
      .map((cells, index) => ({ number: index + 1, cells }))
      .filter(({ cells }) => !cells.every((cell) => NO_CONTENT.test(cell)));
    const first = filled.slice(0, ROWS_ABOVE_HEADER).findIndex((row) => isHeader(columnsOf(row)));
    if (first < 0) continue;

    const tables: (ScoreTable & { rows: SheetRow[] })[] = [];
    for (const row of filled.slice(first)) {
      const current = tables.at(-1);
      if (current && !startsTable(row)) current.rows.push(row);
      else tables.push({ columns: columnsOf(row), rows: [], dotMayGroup: delimiter === ';' });
    }
    return tables.map(({ columns }) => twinColumns(columns)).find(Boolean) ?? tables;
  }
  return new Problem('noHeaderRow');
}
