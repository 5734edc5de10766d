import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { editItem, removeItem, type TypedItem } from '@/domain/targets/checklist';
import type { ChecklistItem } from '@/domain/targets/schema';
import { useT } from '@/i18n';
import { commit, commitOrTell } from '@/store/commit';
import { FormCheck, FormText } from '@/ui/form/fields';
import { FormSheet } from '@/ui/form/form-sheet';

import { SeasonDayField } from './season-day-field';

export function ItemSheet({ item, onClose }: { item: ChecklistItem; onClose: () => void }): ReactElement {
  const t = useT();
  const form = useForm<TypedItem>({
    defaultValues: {
      text: item.text,
      dueDate: item.dueDate ?? '',
      dueTime: item.dueTime ?? '',
      bring: item.bring,
    },
  });
  const { control } = form;

  return (
    <FormSheet
      title={t('goals.checklist.editTitle')}
      form={form}
      onClose={onClose}
      onSave={(typed) => commit(editItem(item.id, typed), t('common.saved'))}
      onDelete={() => commitOrTell(removeItem(item.id), t('common.deleted')) && onClose()}
    >
      <FormText control={control} savesOnEnter name="text" label={t('goals.checklist.text')} />
      <SeasonDayField name="dueDate" label={t('goals.checklist.dueDate')} />
      <FormText
        control={control}
        name="dueTime"
        label={t('goals.checklist.dueTime')}
        placeholder={t('goals.dates.timeHint', { time: '1700' })}
        inputMode="numeric"
      />
      <FormCheck control={control} name="bring" label={t('goals.checklist.bring')} />
    </FormSheet>
  );
}
