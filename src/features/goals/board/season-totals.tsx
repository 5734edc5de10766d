import type { ReactElement } from 'react';

import type { FitLabel } from '@/domain/fit/z-score';
import { feeTotal } from '@/domain/season/events';
import { isUndecided } from '@/domain/season/standing';
import { useT } from '@/i18n';
import { FIT_STATUS } from '@/parts/fit-badge';
import { Card, Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/marks';
import { Text } from '@/ui/text';

import { useWon } from '../use-won';
import type { BoardProps } from './board-props';

// Percentile readings are on another scale, so they are counted apart, and only where there are any.
const ALWAYS_COUNTED: readonly FitLabel[] = ['safe', 'target', 'reach'];

export function SeasonTotals({ targets, fits }: Pick<BoardProps, 'targets' | 'fits'>): ReactElement | null {
  const t = useT();
  const won = useWon();
  const fees = feeTotal(targets);
  const undecided = targets.filter(isUndecided);
  const labels = undecided.flatMap(({ id }) => fits.get(id)?.headline?.label ?? []);
  const hasFees = fees.missing < targets.length;
  if (!hasFees && labels.length === 0) return null;

  // "Safe 0" is news only once there are enough schools to have one of each.
  const namesGaps = labels.filter((label) => ALWAYS_COUNTED.includes(label)).length >= ALWAYS_COUNTED.length;
  const mix = (Object.keys(FIT_STATUS) as FitLabel[])
    .map((label) => ({ label, count: labels.filter((other) => other === label).length }))
    .filter(({ label, count }) => count > 0 || (namesGaps && ALWAYS_COUNTED.includes(label)));

  return (
    <Card gap="lg">
      {labels.length > 0 && (
        <Column gap="xs">
          <Text variant="label" tone="muted">
            {t('goals.season.mix')}
          </Text>
          <Row wrap gap="xs">
            {mix.map(({ label, count }) => (
              <Badge
                key={label}
                status={FIT_STATUS[label]}
                label={t('goals.season.mixCount', { label: t(`exams.fit.labels.${label}`), schools: count })}
              />
            ))}
            {labels.length < undecided.length && (
              <Badge
                label={t('goals.season.mixCount', {
                  label: t('goals.season.unrated'),
                  schools: undecided.length - labels.length,
                })}
              />
            )}
          </Row>
        </Column>
      )}
      {hasFees && (
        <Column gap="none">
          <Text variant="label" tone="muted">
            {t('goals.season.fees')}
          </Text>
          <Row wrap>
            <Text variant="heading">{won(fees.won)}</Text>
            {fees.missing > 0 && (
              <Text variant="caption" tone="muted">
                {t('goals.season.feesMissing', { count: fees.missing })}
              </Text>
            )}
          </Row>
        </Column>
      )}
    </Card>
  );
}
