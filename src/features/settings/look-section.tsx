import type { ReactElement } from 'react';

import { changeSettings } from '@/domain/settings/settings';
import { useT } from '@/i18n';
import { commitOrTell } from '@/store/commit';
import { useSetting } from '@/store/use-data';
import type { ChoiceProps } from '@/ui/chips';
import { Card, Column, Section } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';

function Choice<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label" tone="muted">
        {props.label}
      </Text>
      <Segmented {...props} />
    </Column>
  );
}

export function LookSection(): ReactElement {
  const t = useT();
  return (
    <Section title={t('settings.look.title')}>
      <Card gap="lg">
        <Choice
          label={t('settings.look.language')}
          options={(['system', 'ko', 'en'] as const).map((value) => ({
            value,
            label: t(`settings.look.languages.${value}`),
          }))}
          value={useSetting('language')}
          onChange={(language) => commitOrTell(changeSettings({ language }))}
        />
        <Choice
          label={t('settings.look.theme')}
          options={(['system', 'light', 'dark'] as const).map((value) => ({
            value,
            label: t(`settings.look.themes.${value}`),
          }))}
          value={useSetting('theme')}
          onChange={(theme) => commitOrTell(changeSettings({ theme }))}
        />
      </Card>
    </Section>
  );
}
