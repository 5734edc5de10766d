import type { ReactElement } from 'react';

import type { Period } from '@/domain/time/periods';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { Meter } from '@/ui/charts/meter';
import { Card, Column, Row, Section } from '@/ui/layout';
import { Swatch } from '@/ui/marks';
import { Text } from '@/ui/text';

import { periodName } from './period-name';
import { useSubjectMinutes } from './use-subject-minutes';

/** The chart's legend and its figures in one, the most studied subject first. */
export function SubjectTotals({ period }: { period: Period }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const rows = [...useSubjectMinutes(period)].sort((a, b) => b.minutes - a.minutes);
  const total = rows.reduce((sum, { minutes }) => sum + minutes, 0);

  return (
    <Section
      title={t('timer.views.bySubject')}
      caption={`${periodName(period, formats)} · ${formats.duration(total)}`}
    >
      <Card gap="lg">
        {rows.length === 0 && <Text tone="muted">{t('timer.views.empty')}</Text>}
        {rows.map(({ subject, minutes }) => (
          <Column key={subject.id} gap="xs">
            <Row wrap spread>
              <Row style={{ flexShrink: 1 }}>
                <Swatch colour={subject.colour} />
                <Text>{subject.name}</Text>
              </Row>
              <Text variant="label">
                {formats.duration(minutes)}
                <Text
                  variant="caption"
                  tone="muted"
                >{`  ${formats.number((100 * minutes) / total, 0)}%`}</Text>
              </Text>
            </Row>
            <Meter share={minutes / total} colour={subject.colour} />
          </Column>
        ))}
      </Card>
    </Section>
  );
}
