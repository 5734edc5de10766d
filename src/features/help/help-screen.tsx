import type { ReactElement } from 'react';

import { useT } from '@/i18n';
import { Screen } from '@/parts/screen';
import { Disclosure } from '@/ui/disclosure';
import { Column, RuledList, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

import { SampleOffer } from './sample-offer';
import { WorkedZScore } from './worked-z-score';

const TOPICS = {
  tabs: ['today', 'timer', 'progress', 'mistakes', 'exams', 'goals'],
  readings: ['mocks', 'papers', 'percentile', 'disagreement', 'figures'],
  records: ['privacy', 'backup'],
} as const;

function Topics({ group }: { group: keyof typeof TOPICS }): ReactElement {
  const t = useT();
  return (
    <Section title={t(`help.groups.${group}`)}>
      <RuledList>
        {TOPICS[group].map((topic) => (
          <Disclosure key={topic} wide label={t(`help.topics.${topic}.title`)}>
            <Column gap="sm" style={{ paddingBottom: space.md }}>
              {t(`help.topics.${topic}.text`)
                .split('\n')
                .map((paragraph) => (
                  <Text key={paragraph} tone="muted">
                    {paragraph}
                  </Text>
                ))}
            </Column>
          </Disclosure>
        ))}
      </RuledList>
    </Section>
  );
}

export default function HelpScreen(): ReactElement {
  const t = useT();
  return (
    <Screen
      title={t('help.title')}
      aside={
        <>
          <Section title={t('help.z.title')} caption={t('help.z.caption')}>
            <WorkedZScore />
          </Section>
          <Topics group="readings" />
          <Topics group="records" />
        </>
      }
    >
      <SampleOffer />
      <Topics group="tabs" />
    </Screen>
  );
}
