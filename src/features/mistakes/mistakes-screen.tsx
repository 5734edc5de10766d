import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Tags from 'lucide-react-native/icons/tags';
import { type ReactElement, useMemo, useState } from 'react';

import { NO_FILTER, withoutDeleted } from '@/domain/mistakes/filter';
import type { Mistake } from '@/domain/mistakes/schema';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/parts/routes';
import { Screen } from '@/parts/screen';
import { TemplateOffer } from '@/parts/template-offer';
import { useData } from '@/store/use-data';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';

import { MistakeSheet } from './mistake-sheet';
import { Notebook } from './notebook';
import { ReasonsSheet } from './reasons-sheet';

export default function MistakesScreen(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const empty = useData((data) => data.mistakes.size === 0);
  const subjects = useData((data) => data.subjects);
  const mistakeReasons = useData((data) => data.mistakeReasons);
  const progressNodes = useData((data) => data.progressNodes);
  const [sheet, setSheet] = useState<Mistake | 'add' | 'reasons' | null>(null);
  const [chosen, setFilter] = useState(NO_FILTER);
  const filter = useMemo(
    () => withoutDeleted({ subjects, mistakeReasons, progressNodes }, chosen),
    [subjects, mistakeReasons, progressNodes, chosen],
  );
  const close = (): void => setSheet(null);

  return (
    <Screen
      fill={!empty}
      title={t('mistakes.title')}
      actions={
        <IconButton
          label={t('mistakes.reasons.title')}
          icon={Tags}
          tone="muted"
          onPress={() => setSheet('reasons')}
        />
      }
      footer={
        <Row wrap>
          <Button label={t('review.title')} onPress={() => navigation.navigate('paperReview')} />
          <Button grow kind="primary" label={t('mistakes.add')} onPress={() => setSheet('add')} />
        </Row>
      }
    >
      {empty ? (
        <EmptyState icon={NotebookPen} title={t('mistakes.emptyTitle')} hint={t('mistakes.emptyHint')}>
          {mistakeReasons.size === 0 && <TemplateOffer />}
        </EmptyState>
      ) : (
        <Notebook filter={filter} onFilter={setFilter} onEdit={setSheet} />
      )}
      {sheet === 'reasons' && <ReasonsSheet onClose={close} />}
      {sheet === 'add' && <MistakeSheet filteredTo={filter.subjectId} onClose={close} />}
      {sheet && typeof sheet === 'object' && <MistakeSheet mistake={sheet} onClose={close} />}
    </Screen>
  );
}
