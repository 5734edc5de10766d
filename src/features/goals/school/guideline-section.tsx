import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactElement, useState } from 'react';

import type { TargetFacts } from '@/domain/targets/list';
import { useT } from '@/i18n';
import { openOrTell } from '@/parts/open-or-tell';
import { openPage } from '@/platform/browser';
import { copyText } from '@/platform/clipboard';
import { showNotice } from '@/store/notice';
import { useTargetIdentity } from '@/store/use-school-identity';
import { Button, IconButton } from '@/ui/button';
import { Card, Column, Row, Section } from '@/ui/layout';
import { Text } from '@/ui/text';

import { EditTargetSheet } from '../targets/target-sheet';

export function GuidelineSection({ target }: { target: TargetFacts }): ReactElement {
  const t = useT();
  const { school } = useTargetIdentity(target);
  const [adding, setAdding] = useState(false);
  const url = target.guidelineUrl ?? school?.guidelineUrl;
  const office = target.admissionHomeUrl ?? school?.admissionHomeUrl;

  const copy = async (text: string): Promise<void> => {
    if (await copyText(text)) showNotice(t('goals.school.copied'));
    else showNotice(t('goals.school.notCopied'), 'refusal');
  };

  return (
    <Section title={t('goals.school.guideline')} caption={t('goals.school.checkGuideline')}>
      <Card gap="sm">
        {url ? (
          <Row>
            <Column grow>
              <Text selectable variant="caption" tone="muted">
                {url}
              </Text>
            </Column>
            <IconButton label={t('goals.school.copyLink')} icon={Copy} onPress={() => void copy(url)} />
          </Row>
        ) : (
          <Text tone="muted">{t('goals.school.noLink')}</Text>
        )}
        <Row wrap>
          <Button
            grow
            small
            icon={url ? ExternalLink : undefined}
            label={t(url ? 'goals.school.openGuideline' : 'goals.school.addLink')}
            onPress={url ? () => openOrTell(openPage(url)) : () => setAdding(true)}
          />
          {office && (
            <Button
              grow
              small
              label={t('goals.school.office')}
              onPress={() => openOrTell(openPage(office))}
            />
          )}
        </Row>
      </Card>
      {adding && <EditTargetSheet factsOpen target={target} onClose={() => setAdding(false)} />}
    </Section>
  );
}
