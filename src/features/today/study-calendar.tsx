import { type ReactElement, useDeferredValue, useMemo } from 'react';

import type { Day } from '@/domain/day';
import { wasStudied } from '@/domain/tasks/studied';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useData } from '@/store/use-data';
import { Calendar } from '@/ui/calendar';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

import { StudiedMark } from './studied-mark';

interface Props {
  day: Day;
  today: Day;
  onPick: (day: Day) => void;
}

export function StudyCalendar({ day, today, onPick }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  // In a wide window it stands beside the tasks, where a tick must not wait for a month to be redrawn.
  const data = useDeferredValue(useData((all) => all));

  return useMemo(
    () => (
      <Column gap="sm">
        <Calendar
          value={day}
          today={today}
          onChange={onPick}
          renderMark={(other) => <StudiedMark studied={wasStudied(data, other)} />}
          describeDay={(other) =>
            wasStudied(data, other)
              ? t('today.studiedDay', { day: formats.fullDay(other) })
              : formats.fullDay(other)
          }
        />
        <Row>
          <StudiedMark studied />
          <Text variant="caption" tone="muted">
            {t('today.studiedLegend')}
          </Text>
        </Row>
      </Column>
    ),
    [data, day, today, onPick, t, formats],
  );
}
