import { createContext, type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, FormProvider, type Path, type UseFormReturn, useFormState } from 'react-hook-form';

import type { Problem } from '@/domain/problem';
import { useT } from '@/i18n';
import { problemText } from '@/i18n/problem-text';
import { feedbackFirst } from '@/platform/feedback-first';
import { useAskBeforeUnload } from '@/platform/leaving';

import { Button } from '../button';
import { Callout } from '../callout';
import { Confirm } from '../confirm';
import { Row } from '../layout';
import { Sheet } from '../sheet';

/** The names of the fields on view. A problem with any other field is shown above Save. */
export const ShownFieldsContext = createContext(new Set<string>());
export const SaveContext = createContext<(() => void) | undefined>(undefined);

interface Props<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  /** The rules judge the values. A problem goes beside the field that it names; otherwise the sheet closes. */
  onSave: (values: Values) => Problem | null;
  onClose: () => void;
  onDelete?: () => void;
  saveLabel?: string;
  children: ReactNode;
}

export function FormSheet<Values extends FieldValues>({
  title,
  form,
  onSave,
  onClose,
  onDelete,
  saveLabel,
  children,
}: Props<Values>): ReactElement {
  const t = useT();
  const { isDirty } = useFormState({ control: form.control });
  const [shownFields] = useState(() => new Set<string>());
  const [refusal, setRefusal] = useState<string | null>(null);
  const [leaving, setLeaving] = useState(false);
  useAskBeforeUnload(isDirty);

  const save = (): void => {
    form.clearErrors();
    setRefusal(null);
    const problem = feedbackFirst(() => onSave(form.getValues()));
    if (!problem) onClose();
    else if (problem.field === undefined || !shownFields.has(problem.field)) setRefusal(problemText(problem));
    else
      form.setError(problem.field as Path<Values>, { message: problemText(problem) }, { shouldFocus: true });
  };

  const footer = (
    <>
      {refusal !== null && <Callout status="bad" text={refusal} />}
      <Row>
        {onDelete && <Button kind="danger" label={t('common.delete')} onPress={onDelete} />}
        <Button grow kind="primary" label={saveLabel ?? t('common.save')} onPress={save} />
      </Row>
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClose={isDirty ? () => setLeaving(true) : onClose}>
      <FormProvider {...form}>
        <ShownFieldsContext value={shownFields}>
          <SaveContext value={save}>{children}</SaveContext>
        </ShownFieldsContext>
      </FormProvider>
      {leaving && (
        <Confirm
          title={t('common.discardTitle')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={onClose}
          onCancel={() => setLeaving(false)}
        />
      )}
    </Sheet>
  );
}
