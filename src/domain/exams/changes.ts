import { type Change, type ChangeContext, type Draft, editRow, removeRows, saveRows } from '../data/change';
import { nextOrder } from '../data/order';
import { allRows, rowById } from '../data/table';
import { daysBetween, isDay } from '../day';
import { FIRST_YEAR } from '../fit/schema';
import { wallDay } from '../instant';
import { Problem } from '../problem';
import { latestPaperYear } from './papers';
import type { ExamRecord } from './schema';

export type ExamFields = Omit<Draft<'examRecords'>, 'id' | 'order'>;

// A date nearer than this only gets a warning, since the device's clock or zone may be what is off.
const MOST_DAYS_AHEAD = 366;

/** The rules that depend on today's date. They judge only what was changed, so an old row stays editable. */
function untimely(
  { kind, date, year }: ExamFields,
  { now }: ChangeContext,
  stored?: ExamRecord,
): Problem | null {
  const today = wallDay(now);
  if (date !== null && date !== stored?.date && isDay(date) && daysBetween(today, date) > MOST_DAYS_AHEAD) {
    return new Problem('dateInFuture', 'date');
  }
  if (kind !== 'past') return null;
  if (year === null || year === undefined) return new Problem('paperNeedsSchoolAndYear', 'year');
  const max = latestPaperYear(today);
  const outOfRange = year !== stored?.year && (year < FIRST_YEAR || year > max);
  return outOfRange ? new Problem('paperYear', 'year', { min: FIRST_YEAR, max }) : null;
}

export function addExam(id: string, fields: ExamFields): Change {
  return (data, context) =>
    untimely(fields, context) ??
    saveRows(data, 'examRecords', [{ ...fields, id, order: nextOrder(allRows(data.examRecords)) }]);
}

export function editExam(id: string, fields: ExamFields): Change {
  return (data, context) =>
    untimely(fields, context, rowById(data.examRecords, id)) ?? editRow(data, 'examRecords', id, fields);
}

export function deleteExam(id: string): Change {
  return (data) => removeRows(data, 'examRecords', [id]);
}
