import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { numberFor } from '@/domain/fields';
import { setWeights } from '@/domain/fit/changes';
import { readNumber } from '@/domain/numbers';
import { allSubjects } from '@/domain/subjects/subjects';
import type { TargetSchool } from '@/domain/targets/schema';
import { useT } from '@/i18n';
import { commit } from '@/store/commit';
import { useData } from '@/store/use-data';
import { FormNumber } from '@/ui/form/fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { Text } from '@/ui/text';

export function WeightsForm({
  target,
  onClose,
}: {
  target: TargetSchool;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const subjects = useData(allSubjects).filter(
    ({ id, archived }) => !archived || numberFor(target.weights, id) !== undefined,
  );
  const form = useForm({
    defaultValues: { weights: subjects.map(({ id }) => String(numberFor(target.weights, id) ?? '')) },
  });

  return (
    <FormSheet
      title={t('exams.references.weights')}
      form={form}
      onClose={onClose}
      onSave={({ weights }) => {
        const rows = subjects.map(({ id }, index) => ({
          subjectId: id,
          weight: readNumber(weights[index] ?? ''),
        }));
        return commit(setWeights(target.id, rows), t('common.saved'));
      }}
    >
      <Text tone="muted">
        {t(subjects.length > 0 ? 'exams.references.weightsHint' : 'exams.references.noSubjects')}
      </Text>
      {subjects.map(({ id, name }, index) => (
        <FormNumber key={id} control={form.control} name={`weights.${index}`} label={name} />
      ))}
    </FormSheet>
  );
}
