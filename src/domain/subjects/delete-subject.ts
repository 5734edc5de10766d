import { type Change, inSequence, putRows, removeRows } from '../data/change';
import type { Data } from '../data/data';
import { allRows, bucketRows, type Table } from '../data/table';
import type { ExamRecord } from '../exams/schema';
import { BLOCK_MINUTES } from '../time/schema';
import { borrowedReasons, shareBorrowedReasons } from './borrowed-reasons';

/** What goes with a subject. Exams and targets stay, less its score or weight. */
export interface SubjectHistory {
  readonly nodes: number;
  readonly mistakes: number;
  readonly reasons: number;
  readonly minutes: number;
  readonly timers: number;
  readonly exams: number;
  readonly weights: number;
}

function examsWith(data: Data, id: string): ExamRecord[] {
  return allRows(data.examRecords).filter(({ subjectScores }) => Object.hasOwn(subjectScores, id));
}

export function subjectHistory(data: Data, id: string): SubjectHistory {
  const own = <Row extends { subjectId: string | null }>(table: Table<Row>): Row[] =>
    allRows(table).filter(({ subjectId }) => subjectId === id);
  return {
    nodes: bucketRows(data.progressNodes, id).length,
    mistakes: own(data.mistakes).length,
    reasons: own(data.mistakeReasons).length - borrowedReasons(data, id).length,
    minutes: own(data.studySessions).reduce((sum, { blocks }) => sum + blocks * BLOCK_MINUTES, 0),
    timers: own(data.timers).length,
    exams: examsWith(data, id).length,
    weights: allRows(data.targetSchools).filter(({ weights }) => Object.hasOwn(weights, id)).length,
  };
}

/** A reason of its own that another subject's mistake uses becomes shared, and stays. */
export function deleteSubject(id: string): Change {
  return inSequence(
    shareBorrowedReasons(id),
    (data) =>
      putRows(
        data,
        'examRecords',
        examsWith(data, id).map((exam) => ({ ...exam, lostSubject: true })),
      ),
    (data) => removeRows(data, 'subjects', [id]),
  );
}
