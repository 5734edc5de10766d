import type { ReactElement } from 'react';

import {
  addTemplate,
  checklistOf,
  setItemDone,
  type TemplateItem,
  THINGS_TO_BRING,
} from '@/domain/targets/checklist';
import { useT } from '@/i18n';
import { commitOrTell } from '@/store/commit';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { CheckOption } from '@/ui/checkbox';
import { Card, Column, Section } from '@/ui/layout';
import { Text } from '@/ui/text';

/** The checklist's items that are marked to bring. While they are few, the usual things are named too. */
export function BringList({ targetId }: { targetId: string }): ReactElement {
  const t = useT();
  const table = useData((data) => data.checklistItems);
  const items = checklistOf(table, targetId).filter(({ bring }) => bring);
  const textOf = (key: TemplateItem): string => t(`goals.checklist.template.${key}`);
  const usual =
    items.length < THINGS_TO_BRING.length
      ? THINGS_TO_BRING.map(textOf).filter((text) => !items.some((item) => item.text === text))
      : [];

  return (
    <Section title={t('goals.eve.bring')}>
      <Card gap="none">
        {items.map(({ id, text, done }) => (
          <CheckOption
            key={id}
            label={text}
            checked={done}
            onChange={(next) => commitOrTell(setItemDone(id, next))}
          />
        ))}
        {usual.length > 0 && (
          <Column gap="sm">
            <Text>{usual.join(' · ')}</Text>
            <Button
              small
              label={t('goals.eve.addBring')}
              onPress={() => commitOrTell(addTemplate(targetId, THINGS_TO_BRING, textOf), t('common.saved'))}
            />
          </Column>
        )}
      </Card>
    </Section>
  );
}
