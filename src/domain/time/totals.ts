import { type Bucket, perObject, type Table } from '../data/table';
import { type Day, dayRange, monthOf } from '../day';
import { wallDay } from '../instant';
import { cellOf, dayOfCell, endOf, firstCellOf, type Span } from './cells';
import { BLOCK_MINUTES, CELLS_PER_DAY, type StudySession } from './schema';

/** A session with its cells, or with those of them that lie within some range. */
export interface Studied extends Span {
  readonly session: StudySession;
}

const byWallDay = perObject((bucket: Bucket<StudySession>) => {
  const days = new Map<Day, Studied[]>();
  for (const session of bucket.values()) {
    const day = wallDay(session.start);
    const studied = days.get(day) ?? [];
    studied.push({ session, first: cellOf(session.start), blocks: session.blocks });
    days.set(day, studied);
  }
  days.forEach((studied) => studied.sort((a, b) => a.first - b.first));
  return days;
});

/** The sessions that touch a span, whole and in order of time. Reads only the months concerned. */
export function sessionsTouching(table: Table<StudySession>, span: Span): Studied[] {
  return dayRange(dayOfCell(span.first), dayOfCell(endOf(span) - 1))
    .flatMap((day) => {
      const bucket = table.get(monthOf(day));
      return (bucket && byWallDay(bucket).get(day)) ?? [];
    })
    .filter((studied) => studied.first < endOf(span) && endOf(studied) > span.first);
}

/** What was studied from one day to another, both included. A session on the boundary gives its part. */
export function studiedBetween(
  table: Table<StudySession>,
  from: Day,
  to: Day,
  dayStartHour: number,
): Studied[] {
  const start = firstCellOf(from, dayStartHour);
  const end = firstCellOf(to, dayStartHour) + CELLS_PER_DAY;
  return sessionsTouching(table, { first: start, blocks: end - start }).map((studied) => {
    const first = Math.max(start, studied.first);
    return { session: studied.session, first, blocks: Math.min(end, endOf(studied)) - first };
  });
}

export function minutesIn(spans: readonly Span[]): number {
  return spans.reduce((sum, { blocks }) => sum + blocks * BLOCK_MINUTES, 0);
}

/** Minutes by subject, by node, or by anything else about a session. */
export function minutesBy<Key>(
  studied: readonly Studied[],
  keyOf: (session: StudySession) => Key,
): Map<Key, number> {
  const minutes = new Map<Key, number>();
  for (const { session, blocks } of studied) {
    const key = keyOf(session);
    minutes.set(key, (minutes.get(key) ?? 0) + blocks * BLOCK_MINUTES);
  }
  return minutes;
}

export function minutesOnDay(table: Table<StudySession>, day: Day, dayStartHour: number): number {
  return minutesIn(studiedBetween(table, day, day, dayStartHour));
}
