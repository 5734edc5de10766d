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
  const headline = useTargetFits().get(targetId)?.headline;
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
      </Card>
      {editing && <ReferenceSheet targetId={targetId} onClose={() => setEditing(false)} />}
    </Section>
  );
}
