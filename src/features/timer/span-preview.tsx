import type { ReactElement } from 'react';

import { addDays, type Day, readDay } from '@/domain/day';
import { toInstant } from '@/domain/instant';
import { isProblem } from '@/domain/problem';
import { dayOfCell, endOf, isAhead, timesOf } from '@/domain/time/cells';
import { readSpan, type TypedTimes } from '@/domain/time/entry';
import { CELLS_PER_DAY } from '@/domain/time/schema';
import { minutesIn } from '@/domain/time/totals';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useMinute } from '@/store/use-clock';
import { useSetting } from '@/store/use-data';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Text } from '@/ui/text';

interface Props {
  typed: TypedTimes;
  onDate: (day: Day) => void;
}

/** Shows the rounding, and which night a late start falls in, before anything is saved. */
export function SpanPreview({ typed, onDate }: Props): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const now = toInstant(useMinute());
  const span = readSpan(typed, useSetting('dayStartHour'));
  const date = readDay(typed.date);
  if (isProblem(span) || date === null) return null;
  const [start, end] = timesOf(span);
  const last = endOf(span) - 1;
  const day = dayOfCell(span.first);

  return (
    <>
      <Text variant="caption" tone="muted">
        {t(day === dayOfCell(last) ? 'timer.sessions.preview' : 'timer.sessions.previewOvernight', {
          start,
          end,
          day: formats.shortDay(day),
          duration: formats.duration(minutesIn([span])),
        })}
      </Text>
      {isAhead(last, now) && (
        <Callout status="caution" text={t('timer.ahead')}>
          {/* After midnight, the night that has just ended is typed under the new day's date. */}
          {!isAhead(last - CELLS_PER_DAY, now) && (
            <Button small label={t('timer.sessions.dayBefore')} onPress={() => onDate(addDays(date, -1))} />
          )}
        </Callout>
      )}
    </>
  );
}
