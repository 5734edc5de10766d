import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useState } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';

import { subjectTotals } from '@/domain/exams/entry';
import type { Problem } from '@/domain/problem';
import { addSubject } from '@/domain/subjects/subjects';
import { cleanText } from '@/domain/text';
import { useT } from '@/i18n';
import { newId } from '@/platform/ids';
import { commit } from '@/store/commit';
import { Chip } from '@/ui/chips';
import { FormNumber } from '@/ui/form/fields';
import { Row } from '@/ui/layout';
import { QuickAdd } from '@/ui/quick-add';

import { readSubjects, type ScoreValues, USUAL_MAX } from './score-values';

/** A score and a maximum for each subject. The total follows them as they are typed. */
export function SubjectFields({ form }: { form: UseFormReturn<ScoreValues> }): ReactElement {
  const t = useT();
  const { control } = form;
  const { fields, append } = useFieldArray({ control, name: 'subjects' });
  const [adding, setAdding] = useState(fields.length === 0);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values }) => {
          if (!name?.startsWith('subjects.')) return;
          const { score, max } = subjectTotals(readSubjects(values.subjects));
          if (score !== null) form.setValue('score', String(score));
          if (max !== null) form.setValue('maxScore', String(max));
          form.clearErrors(['score', 'maxScore']);
        },
      }),
    [form],
  );

  const add = (name: string): Problem | null => {
    const subjectId = newId();
    const problem = commit(addSubject(subjectId, name));
    if (problem) return problem;
    append({ subjectId, name: cleanText(name), score: '', max: String(USUAL_MAX) });
    setAdding(false);
    return null;
  };

  return (
    <>
      {fields.map(({ id, name }, index) => (
        <Row key={id} wrap>
          <FormNumber
            grow
            control={control}
            name={`subjects.${index}.score`}
            label={t('exams.form.subjectScore', { name })}
          />
          <FormNumber
            grow
            control={control}
            name={`subjects.${index}.max`}
            label={t('exams.form.subjectMax', { name })}
          />
        </Row>
      ))}
      {adding ? (
        <QuickAdd label={t('common.subjectName')} onAdd={add} />
      ) : (
        <Row>
          <Chip icon={Plus} label={t('common.newSubject')} onPress={() => setAdding(true)} />
        </Row>
      )}
    </>
  );
}
