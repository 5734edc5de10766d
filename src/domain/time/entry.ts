import { type Change, saveRows } from '../data/change';
import { readDay } from '../day';
import { minutesOf, readTime } from '../instant';
import { Problem } from '../problem';
import { cellOf, cellsOf, dayOfCell, firstCellOf, type Span, spansOf, timesOf } from './cells';
import { cutInto } from './normalise';
import { BLOCK_MINUTES, CELLS_PER_DAY, DAY_MINUTES, type StudySession } from './schema';
import { addSessions, freeCells, type SessionDetails } from './sessions';

export interface TypedTimes {
  readonly date: string;
  readonly start: string;
  readonly end: string;
}

// Past this, an end before its start is more likely a 12-hour time or a slip than a night of study.
const LONGEST_OVERNIGHT_MINUTES = 12 * 60;

function unreadable(typed: TypedTimes, field: keyof TypedTimes): Problem {
  if (typed[field].trim() === '') return new Problem('required', field);
  return new Problem(field === 'date' ? 'badDate' : 'badTime', field);
}

/** The cells between two typed times, rounded down. A start before "Day starts at" lies in the night after the date. */
export function readSpan(typed: TypedTimes, dayStartHour: number): Span | Problem {
  const day = readDay(typed.date);
  const start = readTime(typed.start);
  const end = readTime(typed.end);
  if (day === null) return unreadable(typed, 'date');
  if (start === null) return unreadable(typed, 'start');
  if (end === null) return unreadable(typed, 'end');

  const overnight = end < start;
  const minutes = minutesOf(end) - minutesOf(start) + (overnight ? DAY_MINUTES : 0);
  if (overnight && minutes > LONGEST_OVERNIGHT_MINUTES) return new Problem('endBeforeStart', 'end');
  if (minutes < BLOCK_MINUTES) return new Problem('underOneBlock', 'end');

  const cell = firstCellOf(day) + Math.floor(minutesOf(start) / BLOCK_MINUTES);
  const first = cell < firstCellOf(day, dayStartHour) ? cell + CELLS_PER_DAY : cell;
  return { first, blocks: Math.floor(minutes / BLOCK_MINUTES) };
}

/** The times that `readSpan` reads back as the session's own cells. */
export function typedTimesOf(session: StudySession, dayStartHour: number): TypedTimes {
  const first = cellOf(session.start);
  const [start, end] = timesOf({ first, blocks: session.blocks });
  return { date: dayOfCell(first, dayStartHour), start, end };
}

/** Adds a session on a span, or moves the given one there. Cells that others fill are left out. */
export function enterSession(span: Span, details: SessionDetails, edited?: StudySession): Change {
  return (data, context) => {
    const cells = freeCells(data.studySessions, cellsOf(span), edited?.id);
    if (cells.length === 0) return new Problem('cellsTaken', 'start');
    const cleaned = { ...details, note: details.note?.trim() || null };
    if (!edited) return addSessions(cells, cleaned)(data, context);
    return saveRows(data, 'studySessions', cutInto({ ...edited, ...cleaned }, spansOf(cells), context.newId));
  };
}
