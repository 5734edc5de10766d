import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { editNode } from '@/domain/progress/arrange';
import type { ProgressNode } from '@/domain/progress/schema';
import { useT } from '@/i18n';
import { commit } from '@/store/commit';
import { FormText } from '@/ui/form/fields';
import { FormSheet } from '@/ui/form/form-sheet';

export function RenameSheet({ node, onClose }: { node: ProgressNode; onClose: () => void }): ReactElement {
  const t = useT();
  const form = useForm({ defaultValues: { title: node.title } });
  return (
    <FormSheet
      title={t('progress.node.rename')}
      form={form}
      onSave={(fields) => commit(editNode(node.id, fields), t('common.saved'))}
      onClose={onClose}
    >
      <FormText autoFocus savesOnEnter control={form.control} name="title" label={t('progress.node.name')} />
    </FormSheet>
  );
}
