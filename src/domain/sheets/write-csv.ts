import Papa from 'papaparse';

import type { Data } from '../data/data';
import { compareText } from '../data/order';
import { allRows, rowById } from '../data/table';
import { examsInOrder } from '../exams/records';
import { numberFor } from '../fields';
import { wallDay } from '../instant';
import { pathOf } from '../progress/tree';
import { allSubjects } from '../subjects/subjects';
import { cellOf, timeOfCell } from '../time/cells';
import { BLOCK_MINUTES } from '../time/schema';
import type { ScoreField } from './columns';
import { guarded } from './guard';

type ColumnName = ScoreField | 'topic' | 'reason' | 'source' | 'note' | 'resolved' | 'start' | 'end';
type Value = string | number | null | undefined;

/** The file's words, in the student's language. */
export interface SheetWords {
  readonly columns: Readonly<Record<ColumnName, string>>;
  readonly values: Readonly<Record<'mock' | 'past' | 'yes' | 'no', string>>;
  readonly schoolName: (schoolId: string) => string;
}

export type CsvWriter = (data: Data, words: SheetWords) => string;

/** Without the byte order mark, Korean Excel reads the file as CP949. */
function csv(header: string[], rows: Value[][]): string {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([header, ...rows])}\r\n`;
}

function subjectAndTopic(
  data: Data,
  { subjectId, nodeId }: { subjectId: string; nodeId: string | null },
): string[] {
  const topic = pathOf(data.progressNodes, nodeId).map(({ title }) => title);
  return [rowById(data.subjects, subjectId)?.name ?? '', topic.join(' > ')].map(guarded);
}

/** Has every field of an exam, so that it can be pasted back. */
export const scoresCsv: CsvWriter = (data, { columns, values, schoolName }) => {
  const exams = examsInOrder(data.examRecords);
  const subjects = allSubjects(data).filter(({ id }) =>
    exams.some((exam) => Object.hasOwn(exam.subjectScores, id)),
  );
  const names = [
    'date',
    'kind',
    'name',
    'school',
    'year',
    'score',
    'max',
    'percentile',
    'minutes',
    'leftOut',
  ] as const;
  return csv(
    [
      ...names.map((name) => columns[name]),
      ...subjects.flatMap(({ name }) => [`${columns.score}: ${name}`, `${columns.max}: ${name}`]),
    ],
    exams.map((exam) => [
      exam.date,
      values[exam.kind],
      guarded(exam.name),
      exam.schoolId && guarded(schoolName(exam.schoolId)),
      exam.year,
      exam.score,
      exam.maxScore,
      exam.percentile,
      exam.minutes,
      exam.leftOutOfFit ? values.yes : null,
      ...subjects.flatMap(({ id }) => [numberFor(exam.subjectScores, id), numberFor(exam.subjectMax, id)]),
    ]),
  );
};

export const mistakesCsv: CsvWriter = (data, { columns, values }) =>
  csv(
    (['date', 'subject', 'topic', 'reason', 'source', 'note', 'resolved'] as const).map(
      (name) => columns[name],
    ),
    [...allRows(data.mistakes)]
      .sort((a, b) => compareText(a.createdAt, b.createdAt))
      .map((mistake) => [
        wallDay(mistake.createdAt),
        ...subjectAndTopic(data, mistake),
        ...[rowById(data.mistakeReasons, mistake.reasonId)?.label ?? '', mistake.source, mistake.note].map(
          guarded,
        ),
        mistake.resolved ? values.yes : values.no,
      ]),
  );

/** Dates and times are the clock's, whatever "Day starts at" says. */
export const studyTimeCsv: CsvWriter = (data, { columns }) =>
  csv(
    (['date', 'start', 'end', 'minutes', 'subject', 'topic', 'note'] as const).map((name) => columns[name]),
    [...allRows(data.studySessions)]
      .sort((a, b) => compareText(a.start, b.start))
      .map((session) => [
        wallDay(session.start),
        timeOfCell(cellOf(session.start)),
        timeOfCell(cellOf(session.start) + session.blocks),
        session.blocks * BLOCK_MINUTES,
        ...subjectAndTopic(data, session),
        guarded(session.note ?? ''),
      ]),
  );
