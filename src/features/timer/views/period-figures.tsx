import type { ReactElement } from 'react';

import type { PeriodSummary } from '@/domain/time/periods';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useSetting } from '@/store/use-data';
import { Column, Row } from '@/ui/layout';
import { Highlight } from '@/ui/marks';
import { Text } from '@/ui/text';

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column gap="none">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="strong">{value}</Text>
    </Column>
  );
}

export function PeriodFigures({ summary }: { summary: PeriodSummary }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const hasGoal = useSetting('dailyGoalMinutes') !== null;
  return (
    <Column gap="sm">
      <Highlight>{formats.duration(summary.minutes)}</Highlight>
      <Row wrap style={{ columnGap: 24 }}>
        <Figure
          label={t('timer.views.daysStudied')}
          value={t('timer.views.days', { count: summary.daysStudied })}
        />
        <Figure label={t('timer.views.average')} value={formats.duration(summary.averageMinutes)} />
        {hasGoal && (
          <Figure
            label={t('timer.views.daysAtGoal')}
            value={t('timer.views.days', { count: summary.daysAtGoal })}
          />
        )}
      </Row>
    </Column>
  );
}
