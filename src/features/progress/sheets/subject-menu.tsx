import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo, useState } from 'react';

import { deleteSubject, type SubjectHistory, subjectHistory } from '@/domain/subjects/delete-subject';
import type { Subject } from '@/domain/subjects/schema';
import { activeSubjects, editSubject, reorderSubjects } from '@/domain/subjects/subjects';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { commitOrTell } from '@/store/commit';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { Confirm } from '@/ui/confirm';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { MenuRow } from './menu-row';
import { ReorderSheet } from './reorder-sheet';
import { SubjectForm } from './subject-form';

function HistoryList({ history }: { history: SubjectHistory }): ReactElement {
  const t = useT();
  const duration = useFormats().duration(history.minutes);
  const kinds = (Object.keys(history) as (keyof SubjectHistory)[]).filter((kind) => history[kind] > 0);
  return (
    <Column gap="xs">
      {kinds.map((kind) => (
        <Text key={kind}>• {t(`progress.subject.history.${kind}`, { count: history[kind], duration })}</Text>
      ))}
    </Column>
  );
}

export function SubjectMenu({ subject, onClose }: { subject: Subject; onClose: () => void }): ReactElement {
  const t = useT();
  const { id, name, archived } = subject;
  const data = useData((all) => all);
  const history = useMemo(() => subjectHistory(data, id), [data, id]);
  const subjects = activeSubjects(data);
  const [step, setStep] = useState<'edit' | 'reorder' | 'delete' | null>(null);

  const remove = (): void => {
    if (commitOrTell(deleteSubject(id), t('common.deleted'))) onClose();
  };
  const turnArchived = (): void => {
    const notice = t(archived ? 'progress.subject.restored' : 'progress.subject.archived', { name });
    if (commitOrTell(editSubject(id, { archived: !archived }), notice)) onClose();
  };

  return (
    <Sheet title={name} onClose={onClose}>
      {step === null && (
        <Column gap="none">
          <MenuRow icon={Pencil} label={t('progress.subject.edit')} onPress={() => setStep('edit')} />
          {!archived && subjects.length > 1 && (
            <MenuRow
              icon={ArrowUpDown}
              label={t('progress.subject.reorder')}
              onPress={() => setStep('reorder')}
            />
          )}
          <MenuRow
            icon={archived ? ArchiveRestore : Archive}
            label={t(archived ? 'progress.subject.restore' : 'progress.subject.archive')}
            hint={archived ? undefined : t('progress.subject.archiveHint')}
            onPress={turnArchived}
          />
          <MenuRow
            danger
            icon={Trash}
            label={t('common.delete')}
            onPress={Object.values(history).some(Boolean) ? () => setStep('delete') : remove}
          />
        </Column>
      )}

      {step === 'edit' && <SubjectForm subject={subject} onClose={onClose} />}
      {step === 'reorder' && (
        <ReorderSheet
          items={subjects}
          chosenId={id}
          nameOf={(item) => item.name}
          reorder={reorderSubjects}
          onClose={onClose}
        />
      )}
      {step === 'delete' && (
        <Confirm
          title={t('progress.deleteTitle', { name })}
          message={t('progress.subject.goesWithIt')}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onCancel={onClose}
        >
          <HistoryList history={history} />
          {!archived && (
            <Button icon={Archive} label={t('progress.subject.archiveInstead')} onPress={turnArchived} />
          )}
        </Confirm>
      )}
    </Sheet>
  );
}
