import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';

import type { TargetFacts } from '@/domain/targets/list';
import { joined } from '@/domain/joined';
import { useT } from '@/i18n';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Swatch } from '@/ui/marks';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { statusText } from '../targets/status-badge';
import { StatusSheet } from '../targets/status-sheet';
import { EditTargetSheet } from '../targets/target-sheet';
import { useTargetLine } from '../targets/use-target-line';
import { useWon } from '../use-won';

export function TargetSummary({ target }: { target: TargetFacts }): ReactElement {
  const t = useT();
  const won = useWon();
  const line = useTargetLine()(target);
  const [sheet, setSheet] = useState<'details' | 'status' | null>(null);
  const status = statusText(target, t);
  const details = joined([
    target.fee !== null && t('goals.school.fee', { fee: won(target.fee) }),
    target.applicantNumber && t('goals.school.applicantNumber', { number: target.applicantNumber }),
  ]);

  return (
    <Row wrap>
      <Touchable onPress={() => setSheet('details')} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 170 }}>
        <Row gap="md">
          <Swatch colour={target.themeColor} size={24} />
          <Column gap="none" grow>
            <Text variant={line ? 'strong' : 'body'} tone={line ? 'ink' : 'muted'}>
              {line || t('goals.school.addDetails')}
            </Text>
            {details !== '' && (
              <Text variant="caption" tone="muted">
                {details}
              </Text>
            )}
          </Column>
        </Row>
      </Touchable>
      <Button
        small
        icon={ChevronDown}
        label={status}
        aria-label={t('goals.status.change', { status })}
        onPress={() => setSheet('status')}
      />
      {sheet === 'details' && <EditTargetSheet target={target} onClose={() => setSheet(null)} />}
      {sheet === 'status' && <StatusSheet target={target} onClose={() => setSheet(null)} />}
    </Row>
  );
}
