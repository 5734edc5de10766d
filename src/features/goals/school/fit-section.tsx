import { type ReactElement, useState } from 'react';

import { zText } from '@/domain/fit/z-score';
import { useT } from '@/i18n';
import { FitBadge } from '@/parts/fit-badge';
import { ReferenceSheet } from '@/parts/reference-sheet';
import { useTargetFits } from '@/store/use-fits';
import { Button } from '@/ui/button';
import { Card, Row, Section } from '@/ui/layout';
import { Text } from '@/ui/text';

export function FitSection({ targetId }: { targetId: string }): ReactElement {
  const t = useT();
  const fit = useTargetFits().get(targetId);
  const headline = fit?.headline;
  const hasDoubts = Boolean(headline?.caveats.length || fit?.dissent.length);
  const [editing, setEditing] = useState(false);
  return (
    <Section title={t('goals.school.fit')}>
      <Card>
        <Row wrap spread>
          <Row wrap>
            <FitBadge label={headline?.label} />
            {headline && <Text variant="strong">{zText(headline.value, headline.scale)}</Text>}
          </Row>
          <Button small label={t('goals.school.figures')} onPress={() => setEditing(true)} />
        </Row>
        {hasDoubts && (
          <Text variant="caption" tone="caution">
            {t('goals.school.fitDoubts')}
          </Text>
        )}
      </Card>
      {editing && <ReferenceSheet targetId={targetId} onClose={() => setEditing(false)} />}
    </Section>
  );
}
