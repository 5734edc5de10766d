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

export function ConflictNotes({ conflicts }: { conflicts: readonly Conflict[] }): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const words = useDateWords();
  const nameOf = useTargetName();
  if (conflicts.length === 0) return null;

  const sitting = ({ target, kind, time, endTime }: SeasonEvent): string =>
    joined(
      [
        nameOf(target),
        kind === 'interview' && t('goals.dates.kinds.interview'),
        time && joined([time, endTime], '–'),
      ],
      ' ',
    );

  return (
    <Card role="status">
      {conflicts.map(({ kind, first, second, gap }) => (
        <Column key={`${first.key} ${second.key}`} gap="xs">
          <Row wrap>
            <Badge status={STATUS[kind]} label={t(`goals.season.conflicts.${kind}`)} />
            <Text variant="label">{words.day(second.date)}</Text>
          </Row>
          <Text variant="caption">
            {t(`goals.season.conflictDetails.${kind}`, {
              first: sitting(first),
              second: sitting(second),
              gap: formats.duration(gap ?? 0),
            })}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
