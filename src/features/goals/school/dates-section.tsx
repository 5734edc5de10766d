import { memo, type ReactElement, useState } from 'react';

import { conflictsWith } from '@/domain/season/conflicts';
import { isSettled, upcoming } from '@/domain/season/events';
import { inDateOrder, isPast } from '@/domain/season/when';
import type { TargetDate, TargetSchool } from '@/domain/targets/schema';
import { useT } from '@/i18n';
import { useMinute } from '@/store/use-clock';
import { Card, RuledList, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

import { ConflictNotes } from '../conflict-notes';
import { CountdownText } from '../countdown-text';
import { DateMark } from '../date-mark';
import { useDateWords } from '../use-date-words';
import { useTargetDates } from '../use-season';
import { CatalogueDates } from './catalogue-dates';
import { DateSheet } from './date-sheet';
import { DateSlider } from './date-slider';

export const DatesSection = memo(function DatesSection({ target }: { target: TargetSchool }): ReactElement {
  const t = useT();
  const words = useDateWords();
  const now = useMinute();
  const [editing, setEditing] = useState<TargetDate | null>(null);
  const dates = inDateOrder(target.dates);
  const ahead = upcoming(useTargetDates(), now);
  const conflicts = ahead.flatMap((event) =>
    event.target.id === target.id ? conflictsWith(event, ahead) : [],
  );

  const row = (date: TargetDate): ReactElement => {
    const settled = isSettled(date, target) && !isPast(date, now);
    const over = settled || isPast(date, now);
    return (
      <ListRow
        key={date.id}
        title={words.name(date)}
        detail={words.when(date)}
        tone={over ? 'muted' : 'ink'}
        leading={<DateMark kind={date.kind} colour={over ? null : target.themeColor} />}
        trailing={
          settled ? (
            <Text variant="label" tone="muted">
              {t('goals.dates.settled')}
            </Text>
          ) : (
            <CountdownText dated={date} now={now} />
          )
        }
        onPress={() => setEditing(date)}
      />
    );
  };

  return (
    <Section title={t('goals.dates.title')}>
      <Card>
        {dates.length > 0 ? (
          <DateSlider target={target} dates={dates} now={now} />
        ) : (
          <Text tone="muted">{t('goals.dates.empty')}</Text>
        )}
      </Card>
      <ConflictNotes conflicts={conflicts} />
      {dates.length > 0 && <RuledList>{dates.map(row)}</RuledList>}
      <CatalogueDates target={target} now={now} />
      {editing && <DateSheet target={target} date={editing} onClose={() => setEditing(null)} />}
    </Section>
  );
});
