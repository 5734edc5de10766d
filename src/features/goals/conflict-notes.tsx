import type { ReactElement } from 'react';

import type { Conflict } from '@/domain/season/conflicts';
import type { SeasonEvent } from '@/domain/season/events';
import { joined } from '@/domain/joined';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { Card, Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/marks';
import { Text } from '@/ui/text';
import { usePaged } from '@/ui/use-paged';

import { useDateWords } from './use-date-words';
import { useTargetName } from './use-target-name';

const SHOWN_AT_FIRST = 3;
const STATUS = { clash: 'bad', tight: 'caution', sameDay: 'muted' } as const;
const KINDS = Object.keys(STATUS) as Conflict['kind'][];

interface Props {
  conflicts: readonly Conflict[];
}

function Notes({ conflicts }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const words = useDateWords();
  const nameOf = useTargetName();
  const gravestFirst = KINDS.flatMap((kind) => conflicts.filter((conflict) => conflict.kind === kind));
  const [shown, more] = usePaged(gravestFirst, SHOWN_AT_FIRST);

  const hours = ({ time, endTime }: SeasonEvent): string => {
    if (!time) return t('goals.season.timeUnknown');
    return endTime ? `${time}–${endTime}` : t('goals.season.endUnknown', { time });
  };
  const sitting = (event: SeasonEvent): string =>
    joined([nameOf(event.target), event.kind === 'interview' && words.name(event), hours(event)]);

  return (
    <Card role="status">
      {shown.map(({ kind, first, second, gap }) => (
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
      {more}
    </Card>
  );
}

export function ConflictNotes({ conflicts }: Props): ReactElement | null {
  return conflicts.length > 0 ? <Notes conflicts={conflicts} /> : null;
}
