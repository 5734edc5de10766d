import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { compareText } from '@/domain/data/order';
import { allRows } from '@/domain/data/table';
import { deleteReason, isOfferedFor, mergeReason, renameReason } from '@/domain/mistakes/reasons';
import type { MistakeReason } from '@/domain/mistakes/schema';
import type { Problem } from '@/domain/problem';
import { useT } from '@/i18n';
import { problemText } from '@/i18n/problem-text';
import { commit } from '@/store/commit';
import { useData } from '@/store/use-data';
import { Callout } from '@/ui/callout';
import { ChipGroup } from '@/ui/chips';
import { Disclosure } from '@/ui/disclosure';
import { FormControl, FormText } from '@/ui/form/fields';
import { FormSheet } from '@/ui/form/form-sheet';

import { useReasonName } from './use-names';

interface Values {
  label: string;
  intoId: string | null;
}

/** Renames, merges or deletes one reason. */
export function ReasonSheet({
  reason,
  onClose,
}: {
  reason: MistakeReason;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const nameOf = useReasonName();
  const others = useData((data) => allRows(data.mistakeReasons))
    .filter(({ id }) => id !== reason.id)
    .sort((a, b) => compareText(a.label, b.label));
  const form = useForm<Values>({ defaultValues: { label: reason.label, intoId: null } });
  const { control } = form;
  const intoId = useWatch({ control, name: 'intoId' });
  const into = others.find(({ id }) => id === intoId);
  const [refusal, setRefusal] = useState<Problem | null>(null);

  const save = ({ label }: Values): Problem | null =>
    into
      ? commit(mergeReason(reason.id, into.id), t('mistakes.reasons.merged'))
      : commit(renameReason(reason.id, label), t('common.saved'));

  const remove = (): void => {
    const problem = commit(deleteReason(reason.id), t('common.deleted'));
    if (problem) setRefusal(problem);
    else onClose();
  };

  const becomesShared = into && !isOfferedFor(into, reason.subjectId);
  return (
    <FormSheet
      title={t('mistakes.reasons.edit')}
      form={form}
      saveLabel={into && t('mistakes.reasons.merge')}
      onSave={save}
      onDelete={remove}
      onClose={onClose}
    >
      {refusal && <Callout status="bad" text={problemText(refusal)} />}
      <FormText
        control={control}
        savesOnEnter
        name="label"
        label={t('mistakes.reasons.label')}
        readOnly={Boolean(into)}
      />
      {others.length > 0 && (
        // After a refused delete it opens by itself, since merging is the way to be rid of a reason in use.
        <Disclosure key={refusal?.code} label={t('mistakes.reasons.mergeInto')} startOpen={refusal !== null}>
          <FormControl
            hideLabel
            control={control}
            name="intoId"
            label={t('mistakes.reasons.mergeInto')}
            hint={t(becomesShared ? 'mistakes.reasons.mergeSharedHint' : 'mistakes.reasons.mergeHint')}
          >
            {(value, onChange) => (
              <ChipGroup
                label={t('mistakes.reasons.mergeInto')}
                options={others.map((other) => ({ value: other.id, label: nameOf(other) }))}
                value={value}
                onChange={(id) => onChange(id === value ? null : id)}
              />
            )}
          </FormControl>
        </Disclosure>
      )}
    </FormSheet>
  );
}
