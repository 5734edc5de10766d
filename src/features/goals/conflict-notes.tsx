import type { ReactElement } from 'react';

import type { Conflict } from '@/domain/season/conflicts';
import type { SeasonEvent } from '@/domain/season/events';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { Card, Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/marks';
import { Text } from '@/ui/text';

import { joined, useDateWords } from './use-date-words';
import { useTargetName } from './use-target-name';

const STATUS = { clash: 'bad', tight: 'caution', sameDay: 'muted' } as const;
const KINDS = Object.keys(STATUS) as Conflict['kind'][];

export function ConflictNotes({ conflicts }: { conflicts: readonly Conflict[] }): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const words = useDateWords();
  const nameOf = useTargetName();
  if (conflicts.length === 0) return null;

  const hours = ({ time, endTime }: SeasonEvent): string => {
    if (!time) return t('goals.season.timeUnknown');
    return endTime ? `${time}–${endTime}` : t('goals.season.endUnknown', { time });
  };
  const sitting = (event: SeasonEvent): string =>
    joined([nameOf(event.target), event.kind === 'interview' && words.name(event), hours(event)]);
  const gravestFirst = KINDS.flatMap((kind) => conflicts.filter((conflict) => conflict.kind === kind));

  return (
    <Card role="status">
      {gravestFirst.map(({ kind, first, second, gap }) => (
        <Column key={`${first.key} ${second.key}`} gap="xs">
          <Row wrap>
            <Badge status={STATUS[kind]} label={t(`goals.season.conflicts.${kind}`)} />
            <Text variant="label">
              {joined([
                words.day(second.date),
                gap !== null && t('goals.season.gap', { gap: formats.duration(gap) }),
              ])}
            </Text>
          </Row>
          <Text variant="caption">{`${sitting(first)}\n${sitting(second)}`}</Text>
        </Column>
      ))}
    </Card>
  );
}
