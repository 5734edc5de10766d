import type { ReactElement } from 'react';

import type { Day } from '@/domain/day';
import { wasStudied } from '@/domain/tasks/studied';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useData } from '@/store/use-data';
import { Calendar } from '@/ui/calendar';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { StudiedMark } from './studied-mark';

interface Props {
  day: Day;
  today: Day;
  onPick: (day: Day) => void;
  onClose: () => void;
}

export function CalendarSheet({ day, today, onPick, onClose }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const data = useData((all) => all);
  return (
    <Sheet title={t('common.pickDate')} onClose={onClose}>
      <Calendar
        value={day}
        today={today}
        onChange={(picked) => {
          onPick(picked);
          onClose();
        }}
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
    </Sheet>
  );
}
