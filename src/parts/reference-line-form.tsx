import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { rowById } from '@/domain/data/table';
import { deleteOwnLine, saveOwnLine } from '@/domain/fit/changes';
import { readNumber } from '@/domain/numbers';
import { useT } from '@/i18n';
import { commit, commitOrTell } from '@/store/commit';
import { useData } from '@/store/use-data';
import { useSchoolIdentity } from '@/store/use-school-identity';
import { FormControl, FormNumber, FormText } from '@/ui/form/fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { Text } from '@/ui/text';

import { SchoolPicker } from './school-picker';

interface Props {
  /** The form asks for the school when it is not given. */
  schoolKey?: string;
  onClose: () => void;
}

/** The percentile line that the student's own academy gives for a school. */
export function LineForm({ schoolKey, onClose }: Props): ReactElement {
  const t = useT();
  const identify = useSchoolIdentity();
  const lines = useData((data) => data.percentileLines);
  const stored = rowById(lines, schoolKey ?? null);
  const form = useForm({
    defaultValues: {
      id: schoolKey ?? null,
      percentile: String(stored?.percentile ?? ''),
      source: stored?.source ?? '',
    },
  });
  const { control } = form;
  const picked = rowById(lines, useWatch({ control, name: 'id' }));

  return (
    <FormSheet
      title={
        schoolKey === undefined
          ? t('exams.references.line')
          : t('exams.references.lineOf', { name: identify(schoolKey).shortName })
      }
      form={form}
      onClose={onClose}
      onSave={(values) =>
        commit(saveOwnLine({ ...values, percentile: readNumber(values.percentile) }), t('common.saved'))
      }
      onDelete={stored && (() => commitOrTell(deleteOwnLine(stored.id), t('common.deleted')) && onClose())}
    >
      <Text tone="muted">{t('exams.references.lineHint')}</Text>
      {schoolKey === undefined && (
        <FormControl
          control={control}
          name="id"
          label={t('exams.picker.school')}
          hint={picked && t('exams.references.replacesLine', { percentile: picked.percentile })}
        >
          {(value, onChange) => <SchoolPicker value={value} onChange={onChange} />}
        </FormControl>
      )}
      <FormNumber
        control={control}
        savesOnEnter
        name="percentile"
        label={t('exams.form.percentile')}
        hint={t('exams.form.percentileHint')}
      />
      <FormText control={control} name="source" label={t('exams.references.source')} />
    </FormSheet>
  );
}
