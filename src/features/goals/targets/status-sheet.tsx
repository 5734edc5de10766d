import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { readNumber } from '@/domain/numbers';
import { editTarget } from '@/domain/targets/changes';
import type { TargetFacts } from '@/domain/targets/list';
import { STATUSES } from '@/domain/targets/schema';
import { useT } from '@/i18n';
import { commit } from '@/store/commit';
import { FormChips, FormNumber } from '@/ui/form/fields';
import { FormSheet } from '@/ui/form/form-sheet';

export function StatusSheet({ target, onClose }: { target: TargetFacts; onClose: () => void }): ReactElement {
  const t = useT();
  const form = useForm({
    defaultValues: { status: target.status, waitingNumber: String(target.waitingNumber ?? '') },
  });
  const waiting = useWatch({ control: form.control, name: 'status' }) === 'waiting';

  return (
    <FormSheet
      title={t('goals.status.title')}
      form={form}
      onClose={onClose}
      onSave={({ status, waitingNumber }) =>
        commit(
          editTarget(target.id, { status, ...(waiting && { waitingNumber: readNumber(waitingNumber) }) }),
          t('common.saved'),
        )
      }
    >
      <FormChips
        hideLabel
        control={form.control}
        name="status"
        label={t('goals.status.title')}
        hint={t('goals.status.hint')}
        options={STATUSES.map((value) => ({ value, label: t(`goals.status.names.${value}`) }))}
      />
      {waiting && (
        <FormNumber
          control={form.control}
          savesOnEnter
          name="waitingNumber"
          label={t('goals.status.waitingNumber')}
          inputMode="numeric"
        />
      )}
    </FormSheet>
  );
}
