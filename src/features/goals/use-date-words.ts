import { useMemo } from 'react';

import { admissionCycle, type Day } from '@/domain/day';
import { wallDay } from '@/domain/instant';
import { joined } from '@/domain/joined';
import {
  closingTime,
  countdown,
  countsToEnd,
  type Dated,
  hoursAtMost,
  isDeadline,
  isRange,
  lastDay,
  startOf,
} from '@/domain/season/when';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { now as currentInstant } from '@/platform/clock';

interface DateWords {
  /** With its year when it is outside the current cycle, so that a mistyped or old year shows. */
  day(day: Day): string;
  name(dated: Dated): string;
  /** From its start to its end. */
  when(dated: Dated): string;
  /** The name of its end: 원서접수 마감. */
  endName(dated: Dated): string;
  /** The name of the end that the countdown runs to. */
  dueName(dated: Dated, now: number): string;
  /** The time of that end. A window shows its start too until it has opened. */
  dueWhen(dated: Dated, now: number): string;
  countdown(dated: Dated, now: number): string;
  /** A warning for the last day of a deadline whose closing time is not known. */
  untimed(dated: Dated, now: number): string | null;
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
      endName: (dated) => {
        const name = words.name(dated);
        if (dated.kind === 'checklist') return name;
        return t(isDeadline(dated) ? 'goals.dates.closes' : 'goals.dates.ends', { name });
      },
      dueName: (dated, now) => (countsToEnd(dated, now) ? words.endName(dated) : words.name(dated)),
      dueWhen: (dated, now) => {
        if (!countsToEnd(dated, now)) return words.when(dated);
        const opensLater = isRange(dated) && startOf(dated) > now;
        return joined(
          [
            joined([words.day(lastDay(dated)), closingTime(dated)], ' '),
            opensLater &&
              t('goals.dates.opens', { when: joined([formats.shortDay(dated.date), dated.time], ' ') }),
          ],
          '\n',
        );
      },
      untimed: (dated, now) => {
        const count = hoursAtMost(dated, now);
        return count === null ? null : t('goals.dates.untimed', { count });
      },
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
