import type { ReactElement } from 'react';

import { rowById } from '@/domain/data/table';
import { useT } from '@/i18n';
import { TemplateOffer } from '@/parts/template-offer';
import { useData } from '@/store/use-data';
import { Sheet } from '@/ui/sheet';

import { Insights } from '../insights';
import type { SheetRequest } from '../open-sheet';
import { AddItemsSheet } from './add-items-sheet';
import { NodeMenu } from './node-menu';
import { SubjectForm } from './subject-form';
import { SubjectMenu } from './subject-menu';

interface Props {
  request: SheetRequest;
  onClose: () => void;
}

export default function ProgressSheet({ request, onClose }: Props): ReactElement | null {
  const t = useT();
  const id = 'id' in request ? request.id : null;
  const node = useData((data) => rowById(data.progressNodes, id));
  const subject = useData((data) => rowById(data.subjects, id));

  switch (request.kind) {
    case 'node':
      return node ? <NodeMenu node={node} onClose={onClose} /> : null;
    case 'subject':
      return subject ? <SubjectMenu subject={subject} onClose={onClose} /> : null;
    case 'add':
      return <AddItemsSheet place={request.place} onClose={onClose} />;
    case 'newSubject':
      return <SubjectForm onClose={onClose} />;
    case 'templates':
      return (
        <Sheet title={t('progress.template.title')} onClose={onClose}>
          <TemplateOffer onApplied={onClose} />
        </Sheet>
      );
    case 'insights':
      return (
        <Sheet title={t('progress.insights')} onClose={onClose}>
          <Insights />
        </Sheet>
      );
  }
}
