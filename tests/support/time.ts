import type { Data, RowInput } from '@/domain/data/data';
import { allRows } from '@/domain/data/table';

/** A time in Seoul on a day of November 2026. */
export function at(time: string, date = 10) {
  return `2026-11-${String(date).padStart(2, '0')}T${time.length === 5 ? `${time}:00` : time}+09:00`;
}

export function sessionAt(
  time: string,
  blocks: number,
  { date = 10, ...fields }: Partial<RowInput<'studySessions'>> & { date?: number } = {},
): RowInput<'studySessions'> {
  return { id: `${date} ${time}`, subjectId: 'english', start: at(time, date), blocks, ...fields };
}

/** The stored sessions in order of time, each as `english 11-10 13:00 ×5`. */
export function sessionsOf(data: Data) {
  return [...allRows(data.studySessions)]
    .sort((a, b) => a.start.localeCompare(b.start))
    .map(
      ({ subjectId, start, blocks }) =>
        `${subjectId} ${start.slice(5, 10)} ${start.slice(11, 16)} ×${blocks}`,
    );
}
