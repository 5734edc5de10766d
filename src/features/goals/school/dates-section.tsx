import { memo, type ReactElement, useState } from 'react';

import { rowById } from '@/domain/data/table';
import { conflictsWith } from '@/domain/season/conflicts';
import { isSettled } from '@/domain/season/standing';
import { inDateOrder, isPast } from '@/domain/season/when';
import type { TargetDate } from '@/domain/targets/schema';
import { useT } from '@/i18n';
import { useMinute } from '@/store/use-clock';
import { useData } from '@/store/use-data';
import { Card, RuledList, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

import { ConflictNotes } from '../conflict-notes';
import { CountdownText } from '../countdown-text';
import { DateMark } from '../date-mark';
import { useDateWords } from '../use-date-words';
import { useSittingsAhead } from '../use-season';
import { CatalogueDates } from './catalogue-dates';
import { DateSheet } from './date-sheet';
import { DateSlider } from './date-slider';

// The date is spread out, since saving one rebuilds them all and only their values stay equal.
interface RowProps extends TargetDate {
  targetId: string;
  colour: string;
  settled: boolean;
  now: number;
}

const DateRow = memo(function DateRow({ targetId, colour, settled, now, ...date }: RowProps): ReactElement {
  const t = useT();
  const words = useDateWords();
  const [editing, setEditing] = useState(false);
  const past = isPast(date, now);
  return (
    <>
      <ListRow
        title={words.name(date)}
        detail={words.when(date)}
        tone={settled || past ? 'muted' : 'ink'}
        leading={<DateMark kind={date.kind} colour={settled || past ? null : colour} />}
        trailing={
          settled && !past ? (
            <Text variant="label" tone="muted">
              {t('goals.dates.settled')}
            </Text>
          ) : (
            <CountdownText dated={date} now={now} />
          )
        }
        onPress={() => setEditing(true)}
      />
      {editing && <DateSheet targetId={targetId} date={date} onClose={() => setEditing(false)} />}
    </>
  );
});

export function DatesSection({ targetId }: { targetId: string }): ReactElement | null {
  const t = useT();
  const now = useMinute();
  const sittings = useSittingsAhead(now);
  const target = useData((data) => rowById(data.targetSchools, targetId));
  if (!target) return null;
  const dates = inDateOrder(target.dates);
  const conflicts = sittings.flatMap((event) =>
    event.target === target ? conflictsWith(event, sittings) : [],
  );

  return (
    <Section title={t('goals.dates.title')}>
      {dates.length > 0 ? (
        <RuledList>
          <DateSlider target={target} dates={dates} now={now} />
          {dates.map((date) => (
            <DateRow
              key={date.id}
              {...date}
              targetId={targetId}
              colour={target.themeColor}
              settled={isSettled(date, target)}
              now={now}
            />
          ))}
        </RuledList>
      ) : (
        <Card>
          <Text tone="muted">{t('goals.dates.empty')}</Text>
        </Card>
      )}
      <ConflictNotes conflicts={conflicts} />
      <CatalogueDates target={target} now={now} />
    </Section>
  );
}
