import { type Change, editRow } from '../data/change';
import { rowById } from '../data/table';
import { admissionCycle, type Day, isDay, readDay } from '../day';
import { readTime, type TimeOfDay } from '../instant';
import { isProblem, Problem } from '../problem';
import type { Schedule } from '../schools/school';
import type { TargetDate } from './schema';

type TypedWhen = Record<'date' | 'endDate' | 'time' | 'endTime', string>;
export type TypedDate = Pick<TargetDate, 'kind' | 'label'> & TypedWhen;

/** Null when the field is empty. */
export function readOptionalDay(typed: string, field: string): Day | null | Problem {
  return typed.trim() === '' ? null : (readDay(typed) ?? new Problem('badDate', field));
}

export function readOptionalTime(typed: string, field: string): TimeOfDay | null | Problem {
  return typed.trim() === '' ? null : (readTime(typed) ?? new Problem('badTime', field));
}

/** A season spans two years and is named after the second, so the year is easily mistyped. Gives the day meant. */
export function dayInThisCycle(typed: string, today: Day): Day | null {
  const day = readDay(typed);
  const yearsOff = day === null ? 0 : admissionCycle(today) - admissionCycle(day);
  if (day === null || yearsOff === 0) return null;
  const meant = `${Number(day.slice(0, 4)) + yearsOff}${day.slice(4)}`;
  return isDay(meant) ? meant : null;
}

export function readDate(id: string, typed: TypedDate): TargetDate | Problem {
  const date = readOptionalDay(typed.date, 'date') ?? new Problem('required', 'date');
  if (isProblem(date)) return date;
  const time = readOptionalTime(typed.time, 'time');
  if (isProblem(time)) return time;
  const endDate = readOptionalDay(typed.endDate, 'endDate');
  if (isProblem(endDate)) return endDate;
  const endTime = readOptionalTime(typed.endTime, 'endTime');
  if (isProblem(endTime)) return endTime;
  return { ...typed, id, date, time, endDate: endDate === date ? null : endDate, endTime };
}

function changeDates(targetId: string, change: (dates: readonly TargetDate[]) => TargetDate[]): Change {
  return (data) => {
    const dates = change(rowById(data.targetSchools, targetId)?.dates ?? []);
    const outcome = editRow(data, 'targetSchools', targetId, { dates });
    // The form holds one date, so its fields are named without the list: "dates.2.endDate" is "endDate".
    return isProblem(outcome)
      ? new Problem(outcome.code, outcome.field?.split('.').at(-1), outcome.params)
      : outcome;
  };
}

/** Adds the date, or replaces the one with its id. */
export function saveDate(targetId: string, id: string, typed: TypedDate): Change {
  const date = readDate(id, typed);
  if (isProblem(date)) return () => date;
  return changeDates(targetId, (dates) => [...dates.filter((other) => other.id !== id), date]);
}

export function removeDate(targetId: string, id: string): Change {
  return changeDates(targetId, (dates) => dates.filter((other) => other.id !== id));
}

export function datesOfSchedule({ year, dates }: Schedule): TargetDate[] {
  return dates.map(({ kind, date, label = '', endDate = null, time = null, endTime = null }) => ({
    id: `${year}-${kind}-${date}`,
    kind,
    label,
    date,
    endDate,
    time,
    endTime,
  }));
}

/** Leaves out what the student has typed in already, and what they copied and then corrected. */
export function uncopiedDates(own: readonly TargetDate[], schedule: Schedule): TargetDate[] {
  return datesOfSchedule(schedule).filter(
    ({ id, kind, date }) =>
      !own.some((other) => other.id === id || (other.kind === kind && other.date === date)),
  );
}

export function copySchedule(targetId: string, schedule: Schedule): Change {
  return changeDates(targetId, (dates) => [...dates, ...uncopiedDates(dates, schedule)]);
}
