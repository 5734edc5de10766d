import type { ReactElement } from 'react';

import { conflictsWith } from '@/domain/season/conflicts';
import { isImminent } from '@/domain/season/events';
import type { TargetFacts } from '@/domain/targets/list';
import { joined } from '@/domain/joined';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/parts/routes';
import { Screen } from '@/parts/screen';
import { useMinute } from '@/store/use-clock';
import { useTargetIdentity } from '@/store/use-school-identity';
import { Button } from '@/ui/button';
import { Card, Column, Row } from '@/ui/layout';
import { Highlight, Swatch } from '@/ui/marks';
import { Text } from '@/ui/text';

import { ConflictNotes } from './conflict-notes';
import { BringList } from './eve/bring-list';
import { PaperMistakes } from './eve/paper-mistakes';
import { SiteSection } from './site/site-section';
import { WithTarget } from './targets/with-target';
import { useDateWords } from './use-date-words';
import { useSittingsAhead } from './use-season';

function ExamEvePage({ target }: { target: TargetFacts }): ReactElement {
  const t = useT();
  const words = useDateWords();
  const now = useMinute();
  const navigation = useAppNavigation();
  const { name } = useTargetIdentity(target);
  const ahead = useSittingsAhead(now);
  const sittings = ahead
    .filter((event) => event.target.id === target.id)
    .filter((event, index) => index === 0 || isImminent(event, now));

  return (
    <Screen
      title={t('goals.eve.title')}
      aside={
        <>
          <PaperMistakes target={target} />
          <Button
            label={t('goals.eve.toSchool')}
            onPress={() => navigation.navigate('school', { targetId: target.id })}
          />
        </>
      }
    >
      <Column gap="sm">
        <Card>
          <Row>
            <Swatch colour={target.themeColor} size={16} />
            <Text variant="heading">{joined([name, target.department], ' ')}</Text>
          </Row>
          {sittings.length === 0 && <Text tone="muted">{t('goals.eve.none')}</Text>}
          {sittings.map((event) => (
            <Column key={event.key} gap="xs">
              <Highlight>{event.time ?? words.countdown(event, now)}</Highlight>
              <Text variant="strong">
                {joined([words.name(event), event.time && words.countdown(event, now)])}
              </Text>
              <Text>{words.when(event)}</Text>
              {event.time === null && (
                <Text variant="caption" tone="caution">
                  {t('goals.eve.noTime')}
                </Text>
              )}
            </Column>
          ))}
          {target.applicantNumber !== '' && (
            <Text selectable tone="muted">
              {t('goals.school.applicantNumber', { number: target.applicantNumber })}
            </Text>
          )}
        </Card>
        <ConflictNotes conflicts={sittings.flatMap((event) => conflictsWith(event, ahead))} />
      </Column>
      <BringList targetId={target.id} />
      <SiteSection target={target} />
    </Screen>
  );
}

export default function ExamEveScreen(): ReactElement {
  return <WithTarget page={ExamEvePage} />;
}
