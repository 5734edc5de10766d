import type { ReactElement } from 'react';

import type { Change } from '@/domain/data/change';
import { STREAMS } from '@/domain/fit/schema';
import type { TemplateName } from '@/domain/templates/templates';
import { useLanguage, useT } from '@/i18n';
import { commitOrTell } from '@/store/commit';
import { showNotice } from '@/store/notice';
import { Column, RuledList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

/** Offers the 인문 and 자연 syllabus and reasons. Nothing is added until one is tapped. */
export function TemplateOffer({ onApplied }: { onApplied?: () => void }): ReactElement {
  const t = useT();
  const language = useLanguage();

  const apply = async (name: TemplateName): Promise<void> => {
    // The content stays out of the start-up bundle.
    const { applyTemplate } = await import('@/domain/templates/apply-template');
    const change: Change = (data, context) => {
      const outcome = applyTemplate(name, language)(data, context);
      if (outcome === data) showNotice(t('progress.template.nothingNew'));
      return outcome;
    };
    if (commitOrTell(change, t('progress.template.added'))) onApplied?.();
  };

  return (
    <Column gap="sm">
      <RuledList>
        {STREAMS.map((name) => (
          <ListRow
            key={name}
            title={t(`progress.template.${name}`)}
            detail={t(`progress.template.${name}Detail`)}
            onPress={() => void apply(name)}
          />
        ))}
      </RuledList>
      <Text variant="caption" tone="muted" centred>
        {t('progress.template.caption')}
      </Text>
    </Column>
  );
}
