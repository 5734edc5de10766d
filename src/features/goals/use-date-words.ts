import { useMemo } from 'react';

import { admissionCycle, type Day } from '@/domain/day';
import { wallDay } from '@/domain/instant';
import {
  closingTime,
  countdown,
  countsToEnd,
  type Dated,
  isDeadline,
  isRange,
  lastDay,
} from '@/domain/season/when';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { now as currentInstant } from '@/platform/clock';

export function joined(parts: readonly (string | false | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

interface DateWords {
  /** With its year when it is outside the current cycle, so that a mistyped or old year shows. */
  day(day: Day): string;
  name(dated: Dated): string;
  /** From its start to its end. */
  when(dated: Dated): string;
  /** The name and time of one end of it: 원서접수 마감, 12월 4일 (금) 17:00. */
  edge(dated: Dated, atEnd: boolean): { name: string; when: string };
  /** The end that the countdown runs to. */
  due(dated: Dated, now: number): { name: string; when: string };
  countdown(dated: Dated, now: number): string;
}

export function useDateWords(): DateWords {
  const t = useT();
  const formats = useFormats();
  return useMemo(() => {
    const words: DateWords = {
      day: (day) =>
        admissionCycle(day) === admissionCycle(wallDay(currentInstant()))
          ? formats.day(day)
          : formats.fullDay(day),
      name: ({ kind, label }) => {
        const kindName = t(`goals.dates.kinds.${kind}`);
        return kind === 'checklist' || label.includes(kindName) ? label : joined([kindName, label]);
      },
      when: (dated) => {
        const { date, time, endTime } = dated;
        const start = joined([words.day(date), time], ' ');
        if (isRange(dated)) return `${start} – ${joined([words.day(lastDay(dated)), endTime], ' ')}`;
        if (!endTime) return start;
        return time ? `${start}–${endTime}` : `${start} ${t('goals.dates.until', { time: endTime })}`;
      },
      edge: (dated, atEnd) => {
        const name = words.name(dated);
        if (!atEnd) return { name, when: words.when(dated) };
        return {
          name:
            dated.kind === 'checklist'
              ? name
              : t(isDeadline(dated) ? 'goals.dates.closes' : 'goals.dates.ends', { name }),
          when: joined([words.day(lastDay(dated)), closingTime(dated)], ' '),
        };
      },
      due: (dated, now) => words.edge(dated, countsToEnd(dated, now)),
      countdown: (dated, now) => {
        const left = countdown(dated, now);
        if ('count' in left) return t(`goals.dates.countdown.${left.unit}`, { count: left.count });
        return t(
          `goals.dates.countdown.${left.unit === 'today' && isDeadline(dated) ? 'dueToday' : left.unit}`,
        );
      },
    };
    return words;
  }, [t, formats]);
}
