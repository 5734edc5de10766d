import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';

import { NO_FILTER, withoutDeleted } from '@/domain/mistakes/filter';
import { useT } from '@/i18n';
import { BesidePaperReview } from '@/parts/beside-paper-review';
import { Screen } from '@/parts/screen';
import { TemplateOffer } from '@/parts/template-offer';
import { useData } from '@/store/use-data';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

import { Notebook } from './notebook';
import { NotebookSheets, type OpenSheet } from './notebook-sheets';

export default function MistakesScreen(): ReactElement {
  const t = useT();
  const empty = useData((data) => data.mistakes.size === 0);
  const subjects = useData((data) => data.subjects);
  const mistakeReasons = useData((data) => data.mistakeReasons);
  const progressNodes = useData((data) => data.progressNodes);
  const sheets = useRef<OpenSheet>(null);
  const open = useCallback<OpenSheet>((sheet) => sheets.current?.(sheet), []);
  const [chosen, setFilter] = useState(NO_FILTER);
  const filter = useMemo(
    () => withoutDeleted({ subjects, mistakeReasons, progressNodes }, chosen),
    [subjects, mistakeReasons, progressNodes, chosen],
  );

  return (
    <>
      <Screen
        fill={!empty}
        title={t('mistakes.title')}
        actions={
          <IconButton
            label={t('mistakes.reasons.title')}
            icon={Tags}
            tone="muted"
            onPress={() => open('reasons')}
          />
        }
        footer={
          <BesidePaperReview>
            <Button grow kind="primary" icon={Plus} label={t('mistakes.add')} onPress={() => open('add')} />
          </BesidePaperReview>
        }
      >
        {empty ? (
          <EmptyState icon={NotebookPen} title={t('mistakes.emptyTitle')} hint={t('mistakes.emptyHint')}>
            {mistakeReasons.size === 0 && <TemplateOffer />}
          </EmptyState>
        ) : (
          <Notebook filter={filter} onFilter={setFilter} onEdit={open} />
        )}
      </Screen>
      <NotebookSheets ref={sheets} filteredTo={filter.subjectId} />
    </>
  );
}
