import { mean } from 'd3-array';
import type { ReactElement } from 'react';

import { type ScoreLabel, SCORE_SCALE, zText } from '@/domain/fit/z-score';
import { useT } from '@/i18n';
import { FitBadge } from '@/parts/fit-badge';
import { Card, Column, Row, Rule } from '@/ui/layout';
import { Highlight } from '@/ui/marks';
import { Text } from '@/ui/text';

const EXAMPLE = { mocks: [76, 80, 84], admittedMean: 70, sd: 10 };
const BANDS: Record<ScoreLabel, string> = { safe: 'z ≥ 0.5', target: '−0.5 ≤ z < 0.5', reach: 'z < −0.5' };

export function WorkedZScore(): ReactElement {
  const t = useT();
  const { mocks, admittedMean, sd } = EXAMPLE;
  const mine = mean(mocks) ?? 0;
  const z = (mine - admittedMean) / sd;

  return (
    <Card>
      <Text variant="strong">{t('help.z.formula')}</Text>
      <Text tone="muted">
        {t('help.z.example', { mocks: mocks.join(', '), mine, mean: admittedMean, sd })}
      </Text>
      <Row wrap gap="md">
        <Text>{`(${mine} − ${admittedMean}) ÷ ${sd}  →`}</Text>
        <Row wrap gap="md" style={{ flexShrink: 1 }}>
          <Highlight variant="title">{zText(z)}</Highlight>
          <FitBadge label={SCORE_SCALE.labelOf(z)} />
        </Row>
      </Row>
      <Rule />
      <Column gap="sm">
        {SCORE_SCALE.labels.map((label) => (
          <Row key={label} spread>
            <FitBadge label={label} />
            <Text>{BANDS[label]}</Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
